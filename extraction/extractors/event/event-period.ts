import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import {
  addDays,
  createDateValue,
  getStartTimestamp,
  type DateValue,
} from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { findLabelledTexts } from '@/extraction/entities/entity';
import {
  countRangeDays,
  getPrefix,
  getSuffix,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { listTimeInterpretations } from '@/extraction/extractors/event/meridiem';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { addHalfDay, MINUTES_PER_DAY } from '@/extraction/parsers/dates/clock-time';
import { findDurations, parseDurationMinutes } from '@/extraction/parsers/dates/duration';

/** Stands between a date and its duration: "2pm for an hour", "2pm (45 min)". */
const DURATION_PREFIX = /^ (?:\(|(?:and )?(?:it )?(?:will )?(?:last\w*(?: for)?|(?:runs? )?for) )/i;
/** Stands between a duration and its date: "two hours from 2pm", "a 30-minute call on Friday". */
const DURATION_SUFFIX =
  /^ (?:(?!late|earl|before|after|away)\w+ (?:with \w+ )?)?(?:at |on |from )?$/i;

export function addMinutes(value: DateValue, minutes = 0): DateValue {
  if (minutes === 0 || value.time === null) return value;
  return createDateValue(getStartTimestamp(value) + minutes * MINUTE_MS, value.timeZone);
}

function findDurationMinutes({ day, time }: EventPlan, document: ScreenDocument): number | null {
  const durations = [time, day].flatMap((mention) => {
    const [prefix, suffix] = mention ? [getPrefix(mention), getSuffix(mention)] : ['', ''];
    const before = findDurations(prefix).find((item) =>
      DURATION_SUFFIX.test(prefix.slice(item.endIndex)),
    );
    return parseDurationMinutes(suffix.replace(DURATION_PREFIX, '')) ?? before?.minutes ?? [];
  });
  const labelledText = findLabelledTexts(document, 'duration').at(0)?.text ?? '';
  const minutes = durations.at(0) ?? parseDurationMinutes(labelledText);
  // "For 6 weeks" is the length of a course, not of one session.
  return minutes && minutes < MINUTES_PER_DAY ? minutes : null;
}

function getEndTime({ time, end }: EventPlan, startTime: string): string | null {
  const endTime = end?.endTime ?? end?.time;
  // The end of "7-9" moves to the evening with its start.
  if (!endTime && time?.endTime && time.time !== startTime) return addHalfDay(time.endTime);
  if (!endTime) return time?.endTime ?? null;
  const isSameHalfDay =
    end?.isMeridiemMissing && endTime < startTime && addHalfDay(endTime) > startTime;
  return isSameHalfDay ? addHalfDay(endTime) : endTime;
}

function resolveEnd(plan: EventPlan, start: DateValue, document: ScreenDocument): DateValue | null {
  const lastDate = plan.end?.date ?? addDays(start.date, countRangeDays(plan.day));
  const time = start.time === null ? null : getEndTime(plan, start.time);
  if (lastDate > start.date) return { ...start, date: lastDate, time };
  if (start.time === null || time === start.time) return null;
  if (time !== null)
    return { ...start, date: addDays(start.date, Number(time < start.time)), time };
  const durationMinutes = findDurationMinutes(plan, document);
  return durationMinutes === null ? null : addMinutes(start, durationMinutes);
}

/** A time without a day is on the day that its message was sent. */
export function getPlanDay({ day, time }: EventPlan, document: ScreenDocument): string {
  const message = document.messages.find(({ paragraph }) => paragraph === time?.paragraph);
  return day?.date ?? message?.sentDate ?? document.dateContext.referenceDate;
}

/** Converts the mentions of `plan` to a start and an end. `date` and `time` select other interpretations of them. */
export function resolvePeriod(
  plan: EventPlan,
  document: ScreenDocument,
  date = getPlanDay(plan, document),
  time = listTimeInterpretations(plan, document).at(0) ?? null,
): LeafPeriod {
  const timeZone =
    plan.time?.timeZone ?? plan.end?.timeZone ?? plan.localTimeZone ?? document.input.timeZone;
  const start = { date, time, timeZone };
  const end = resolveEnd(plan, start, document);
  return {
    start: addMinutes(start, plan.shiftMinutes),
    end: end && addMinutes(end, plan.shiftMinutes),
  };
}
