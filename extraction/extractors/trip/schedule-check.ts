import { getDistance } from 'geolib';

import { countDaysBetween, getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { hasLabel } from '@/extraction/entities/labels';
import type { TripChoices } from '@/extraction/extractors/trip/choice';
import type { Leg } from '@/extraction/extractors/trip/legs';
import { isAtEnd, listEnds, SIDES } from '@/extraction/extractors/trip/pairs';
import { getLegOffset } from '@/extraction/extractors/trip/position';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { STOPOVER } from '@/extraction/lexicon/trip/trip-words';

/** The limits of a direct flight. They allow for wind, detours and turboprops. */
const FLIGHT_METERS_PER_MINUTE = { min: 10_500, max: 17_000 };
const MAX_GROUND_MINUTES = 75;
/** The longest leg of unknown distance: at a small airport, and without and with a printed day of arrival. */
const MAX_LEG_MINUTES = { regional: 5 * 60, undated: 16 * 60, dated: 72 * 60 };
const MAX_BOARDING_MINUTES = 180;
const MAX_DURATION_ROW_DISTANCE = 2;
const MAX_CELL_WORD_COUNT = 5;
/** "7:0" and "11:.05". */
const BROKEN_TIME = /\b\d\d?:[.,]?\d\b|\d:[.,]\d/;
const USUAL_STAY_TIMES = {
  start: { min: '10:00', max: '20:00' },
  end: { min: '07:00', max: '13:00' },
};

function countMinutesBetween(start?: DateValue | null, end?: DateValue | null): number | null {
  if (!start?.time || !end?.time) return null;
  return (getStartTimestamp(end) - getStartTimestamp(start)) / MINUTE_MS;
}

/** Compares `minutes` with the leg's printed duration, else with the distance between its airports. */
function isDurationPlausible(document: TripDocument, leg: Leg, minutes: number): boolean {
  const { durations, times, text } = document;
  if (durations.some((duration) => duration.minutes === minutes)) return true;
  // Among several legs, a duration outside the leg's rows can be that of the whole journey.
  const maxOffset = times.length > 3 ? 0 : MAX_DURATION_ROW_DISTANCE;
  const anchors = listEnds(leg.times);
  if (durations.some((item) => Math.abs(getLegOffset(item, anchors)) <= maxOffset)) return false;
  const [origin, destination] = SIDES.map((side) => leg.route[side]?.airports.at(0));
  const { regional, undated, dated } = MAX_LEG_MINUTES;
  if (!origin || !destination) return minutes <= (leg.days.end ? dated : undated);
  if (STOPOVER.test(text)) return minutes <= dated;
  if (!origin.coordinates || !destination.coordinates) return minutes <= regional;
  const meters = getDistance(origin.coordinates, destination.coordinates);
  const { min, max } = FLIGHT_METERS_PER_MINUTE;
  return minutes >= meters / max && minutes <= meters / min + MAX_GROUND_MINUTES;
}

/** True when a leg has at most one time, and neither a label nor a sentence says which end it is. */
function hasUnconfirmedTime(document: TripDocument, { times, days, route }: Leg): boolean {
  if (!times.start)
    return times.end ? !days.end : document.times.length > 0 && document.flightNumbers.length <= 1;
  if (times.end || hasLabel(times.start, 'departure', 'start')) return false;
  const { phrase, line } = times.start;
  const isInCell = line.text.split(' ').length <= MAX_CELL_WORD_COUNT;
  return isInCell && (!phrase.date || !route.start);
}

/** A misread digit, a misplaced value and a wrong zone usually contradict another value of `leg`. */
export function isJourneyUncertain(
  document: TripDocument,
  leg: Leg,
  choices: TripChoices,
): boolean {
  const [departAt, arriveAt] = [choices.departAt?.value, choices.arriveAt?.value];
  const minutes = countMinutesBetween(departAt, arriveAt);
  const boardingMinutes = countMinutesBetween(choices.boardingAt?.value, departAt) ?? 0;
  // The only day of an overnight leg can be that of its arrival.
  const hasDayAtArrival = !!leg.days.start && !leg.days.end && isAtEnd(leg.days.start, leg.times);
  return (
    BROKEN_TIME.test(document.text) ||
    (minutes !== null && !isDurationPlausible(document, leg, minutes)) ||
    (hasDayAtArrival && !!arriveAt && arriveAt.date !== departAt?.date) ||
    boardingMinutes < 0 ||
    boardingMinutes > MAX_BOARDING_MINUTES ||
    (!choices.boardingAt && hasUnconfirmedTime(document, leg))
  );
}

/** True for an unusual hour of check-in or check-out, or days that contradict the printed nights. */
export function isStayUncertain({ days, times }: Leg, nightCounts: number[]): boolean {
  const dayCount = days.start && days.end && countDaysBetween(days.start.value, days.end.value);
  const hasUnusualTime = SIDES.some((side) => {
    const [time, { min, max }] = [times[side]?.value, USUAL_STAY_TIMES[side]];
    return time && (time < min || time > max);
  });
  const hasOtherLength = !!dayCount && nightCounts.length > 0 && !nightCounts.includes(dayCount);
  return hasUnusualTime || hasOtherLength;
}

export function markDatesUncertain(choices: TripChoices): TripChoices {
  const [departAt, arriveAt] = [choices.departAt, choices.arriveAt].map(
    (choice) => choice && { ...choice, isUncertain: true },
  );
  return { ...choices, departAt, arriveAt };
}
