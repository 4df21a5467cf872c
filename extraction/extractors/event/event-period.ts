import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { composePattern } from '@/domain/pattern';
import {
  addDays,
  createDateValue,
  getStartTimestamp,
  type DateValue,
} from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { findLabelledTexts } from '@/extraction/entities/entity';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { listCandidateTimes } from '@/extraction/extractors/event/meridiem';
import { isInNextWeek } from '@/extraction/extractors/event/unread-text';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { ANY_ACTIVITY } from '@/extraction/lexicon/conversation-words';
import { addHalfDay, MINUTES_PER_DAY } from '@/extraction/parsers/dates/clock-time';
import { findDurations, parseDurationMinutes } from '@/extraction/parsers/dates/duration';

/** Stands between a date and its duration. */
const DURATION_PREFIX =
  /^ (?:and )?(?:it )?(?:will )?(?:last(?:s|ing)?(?: for)?|(?:runs? )?for) $/i;
const DURATION_SUBJECT = composePattern`slot|block|break|chat|demo|review|${ANY_ACTIVITY}(?: with \w+)?`;
/** "two hours from" and "a 30-minute call on". */
const DURATION_SUFFIX = composePattern`^ (?:from|starting|${DURATION_SUBJECT})(?: at| on)? $`;

export function addMinutes(value: DateValue, minutes: number): DateValue {
  if (minutes === 0 || value.time === null) return value;
  return createDateValue(getStartTimestamp(value) + minutes * MINUTE_MS, value.timeZone);
}

function findDurationMinutes({ day, time }: EventPlan, document: ScreenDocument): number | null {
  const durations = [time, day].flatMap((mention) => [
    ...findDurations(mention?.textAfter ?? '').filter(({ textBefore }) =>
      DURATION_PREFIX.test(textBefore),
    ),
    ...findDurations(mention?.textBefore ?? '').filter(({ textAfter }) =>
      DURATION_SUFFIX.test(textAfter),
    ),
  ]);
  const minutes =
    durations.at(0)?.minutes ??
    parseDurationMinutes(findLabelledTexts(document, 'duration').at(0)?.text ?? '');
  // "For 6 weeks" is the length of a course, not of one session.
  return minutes !== null && minutes < MINUTES_PER_DAY ? minutes : null;
}

function getEndTime({ time, end }: EventPlan, startTime: string): string | null {
  if (time?.endTime) return time.time === startTime ? time.endTime : addHalfDay(time.endTime);
  if (!end?.time) return null;
  const isSameHalfDay =
    end.isMeridiemMissing && end.time < startTime && addHalfDay(end.time) > startTime;
  return isSameHalfDay ? addHalfDay(end.time) : end.time;
}

function resolveEnd(plan: EventPlan, start: DateValue, document: ScreenDocument): DateValue | null {
  const lastDate = plan.day?.endDate ?? plan.end?.date ?? start.date;
  const time = start.time === null ? null : getEndTime(plan, start.time);
  if (lastDate > start.date) return { ...start, date: lastDate, time };
  if (start.time === null || time === start.time) return null;
  if (time !== null)
    return { ...start, date: addDays(start.date, Number(time < start.time)), time };
  const durationMinutes = findDurationMinutes(plan, document);
  return durationMinutes === null ? null : addMinutes(start, durationMinutes);
}

/** A time without a day is on the day that its message was sent. */
function getDefaultDate({ time }: EventPlan, { messages, dateContext }: ScreenDocument): string {
  return (
    messages.find(({ paragraph }) => paragraph === time?.paragraph)?.sentDate ??
    dateContext.referenceDate
  );
}

/** Converts the mentions of a plan to a start and an end. */
export function resolvePeriod(
  plan: EventPlan,
  document: ScreenDocument,
  date = plan.day?.date ?? getDefaultDate(plan, document),
): LeafPeriod {
  const start = {
    date: addDays(date, isInNextWeek(plan, document) ? 7 : 0),
    time: listCandidateTimes(plan.time, plan, document).at(0) ?? null,
    timeZone:
      plan.time?.timeZone ?? plan.end?.timeZone ?? plan.localTimeZone ?? document.input.timeZone,
  };
  const end = resolveEnd(plan, start, document);
  return {
    start: addMinutes(start, plan.shiftMinutes),
    end: end && addMinutes(end, plan.shiftMinutes),
  };
}
