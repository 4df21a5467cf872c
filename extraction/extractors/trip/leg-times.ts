import { composePattern } from '@/domain/pattern';
import { countDaysBetween } from '@/domain/time/date-value';
import type { Entity } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import { isSameLocation } from '@/extraction/extractors/trip/locations';
import { listEnds, listPairs, type Side } from '@/extraction/extractors/trip/pairs';
import { getRowOffset, listOnRow, measureDistance } from '@/extraction/extractors/trip/position';
import {
  addSides,
  MAX_CLOCK_ROW_INDEX,
  type ScheduleEntity,
  type SideRoles,
} from '@/extraction/extractors/trip/schedule-entities';
import { splitIntoLegs, type Selection } from '@/extraction/extractors/trip/selection';
import { findContext } from '@/extraction/extractors/trip/ticket-labels';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { getHeight, getHorizontalOverlap } from '@/extraction/layout/box';
import { parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import type { Features } from '@/extraction/ranking/rank-candidates';

export const LEG_ROLES: SideRoles = { start: ['departure'], end: ['arrival'] };
/** A coach has a pick-up and a drop-off. */
const COACH_ROLES: SideRoles = { start: ['departure', 'checkIn'], end: ['arrival', 'checkOut'] };

const MAX_DELAY_MINUTES = 120;
const MIN_LIVE_SIZE_RATIO = 1.3;
const MIN_LEG_MINUTES = 10;
const SUBJECT = /(?: (?:flight|itinerary|schedule|time|departure|detail)s?)*:?$/;
const FORMER_HEADING = composePattern`^(?:your )?(?:was|old|previous|original)${SUBJECT}`;
const CURRENT_HEADING = composePattern`^(?:your )?(?:now|new|updated|revised)${SUBJECT}`;

/** A changed schedule has its former times in a column or section with a heading such as "Was". */
function listFormerTimes({ lines }: TripDocument, times: ScheduleEntity[]): ScheduleEntity[] {
  const former = lines.find(({ text }) => FORMER_HEADING.test(text));
  const current = former && lines.find(({ text }) => CURRENT_HEADING.test(text));
  if (!former || !current) return [];
  const isTable = former.rowIndex === current.rowIndex;
  const endIndex = isTable || current.index < former.index ? Infinity : current.index;
  return times
    .filter(({ line }) => line.index > former.index && line.index < endIndex)
    .filter(({ frame }) => !isTable || getHorizontalOverlap(frame, former) > 0);
}

/** A status page has the timetable's time in small print, directly over or under the live one. */
function isSupersededBy(time: ScheduleEntity, liveTime: ScheduleEntity): boolean {
  return (
    [time, liveTime].every(({ text, line, side }) => text === line.text && !side) &&
    Math.abs(getRowOffset(time, liveTime)) === 1 &&
    getHorizontalOverlap(time.line, liveTime.line) > 0 &&
    getHeight(liveTime.line) > MIN_LIVE_SIZE_RATIO * getHeight(time.line)
  );
}

/** Returns the times that others replace, and deadlines such as "Be there by 21:30". */
function listInapplicableTimes(document: TripDocument, times: ScheduleEntity[]): ScheduleEntity[] {
  const contexts = times.map(({ phrase }) => findContext(document, phrase, 3));
  const [revised, timetable, former] = ['revised', 'timetable', 'former'].map((category) =>
    times.filter((_, index) => contexts[index].includes(category)),
  );
  // A status page prints the timetable's times as well as the revised ones.
  const replaced = [...former, ...(revised.length >= timetable.length ? timetable : [])];
  replaced.push(...listFormerTimes(document, times));
  return times.filter(
    (time) =>
      (replaced.includes(time) && !revised.includes(time) && !time.isRangeEnd) ||
      times.some((other) => isSupersededBy(time, other)) ||
      (!time.side && findContext(document, time, 1).includes('limit')),
  );
}

/** True for "02:05" between "10:15" and "12:20". In small print, it can also span two zones. */
function isDuration(time: ScheduleEntity, start?: ScheduleEntity, end?: ScheduleEntity): boolean {
  if (!start || !end || /m$/i.test(time.text)) return false;
  const error = parseMinutes(start.value) + parseMinutes(time.value) - parseMinutes(end.value);
  const isSmall = getRowOffset(start, end) === 0 && getHeight(time.line) < getHeight(start.line);
  return isSmall ? error % 60 === 0 : error === 0 && time.value < start.value;
}

function listLegTimes(document: TripDocument): ScheduleEntity[] {
  const { flights, locations, mode, dateContext } = document;
  const times = addSides(document.times, mode === 'coach' ? COACH_ROLES : LEG_ROLES);
  const inapplicableTimes = listInapplicableTimes(document, times);
  const boarding = times.find((time) => hasLabel(time, 'boarding'));
  const content = [...flights, ...locations.filter(({ features }) => features.isKnown)];
  return times.map((time, index) => {
    const { line, phrase, paragraph, side, value } = time;
    const isAlone = !side && listOnRow(times, time).length === 1;
    const isAtTop =
      line.rowIndex <= MAX_CLOCK_ROW_INDEX && content.every((item) => getRowOffset(item, time) > 0);
    const hasOtherDay = !!phrase.date && document.days.some((day) => day.value !== phrase.date);
    const isNow = value === dateContext.referenceTime || isNamedForm(phrase.dateForm);
    const followsWord = /[a-z]\w[a-z]\W*$/i.test(paragraph.text.slice(0, phrase.index));
    const isWithRoute = [...flights, ...locations].some((item) => item.paragraph === paragraph);
    const features = {
      hasOtherLabel: time.features.hasOtherLabel || inapplicableTimes.includes(time),
      hasUnknownLabel: !side && !hasLabel(time, 'start') && followsWord && !isWithRoute,
      // A clock over the content, or the time at which a message was sent.
      isTimestamp: isAlone && isAtTop && (line.rowIndex === 0 || isNow),
      // A pass can repeat its boarding time, or say when it was saved.
      isPassNote: !time.label && boarding && (value === boarding.value || (isAlone && hasOtherDay)),
      isDuration: !side && isDuration(time, times[index - 1], times[index + 1]),
    };
    return { ...time, features };
  });
}

function compareTimes(start: ScheduleEntity, end: ScheduleEntity, durations: number[]): Features {
  const [startDate, endDate] = [start.phrase.date, end.phrase.date];
  const dayCount = startDate && endDate ? countDaysBetween(startDate, endDate) : 0;
  const minutes = parseMinutes(end.value) - parseMinutes(start.value);
  const rowOffset = getRowOffset(end, start);
  const isUnderStart = rowOffset > 0 && rowOffset <= 2 && end.text === end.line.text;
  return {
    // A live time is printed under the timetable's.
    isTooShort:
      minutes === 0 || (isUnderStart && minutes > -MAX_DELAY_MINUTES && minutes < MIN_LEG_MINUTES),
    // The zones are not known yet, but most differ by whole hours.
    matchesDuration: durations.some((duration) => (minutes - duration) % 60 === 0),
    // On one row, the heading of a column can seem to be over both times.
    sharesHeading:
      rowOffset === 0 && !!end.side && start.side === end.side && end.label?.position !== 'inline',
    hasOneDay: !startDate !== !endDate && start.paragraph !== end.paragraph,
    spansDays: !end.side && rowOffset > 0 && (dayCount < -1 || dayCount > 3),
  };
}

/** A leg's times are near one flight number and two different locations. */
function computeContextFeatures({ locations, flights }: TripDocument, times: Entity[]): Features {
  const distances = locations.map((location) => measureDistance(location, times));
  const nearest = locations[distances.indexOf(Math.min(...distances))];
  const others = distances.filter((_, index) => !isSameLocation(locations[index], nearest));
  const [flight, otherFlight] = times.map((time) => listOnRow(flights, time).at(0)?.value);
  return {
    spansFlights: !!flight && !!otherFlight && flight !== otherFlight,
    flightDistance: measureDistance(times[0], flights),
    routeDistance: others.length > 0 && Math.min(...others),
  };
}

/** Returns the departure and arrival times of each leg, in reading order. */
export function selectLegTimes(document: TripDocument): Selection<ScheduleEntity>[] {
  const times = listLegTimes(document);
  const durations = document.durations.map(({ minutes }) => minutes);
  const pairs = listPairs(DECISIONS.times, times, (...ends) => compareTimes(...ends, durations));
  for (const pair of pairs)
    Object.assign(pair.features, computeContextFeatures(document, listEnds(pair)));
  const legs = splitIntoLegs(document, DECISIONS.times, pairs, document.flightNumbers.length);
  const isShared = (leg: Selection, side: Side): boolean =>
    legs.some(
      (item) => item.end && item.value !== leg.value && item[side]?.value === leg[side]?.value,
    );
  // The summary of a journey has the departure of one leg and the arrival of another.
  return legs.filter((leg) => !(isShared(leg, 'start') && isShared(leg, 'end')));
}
