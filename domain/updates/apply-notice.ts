import type { LeafContent } from '@/domain/leaves/draft';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import {
  addDays,
  countDaysBetween,
  createDateValue,
  getLocalTimeMs,
  getStartTimestamp,
  moveWithStart,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { isJourney } from '@/domain/trips/trip-mode';
import { setPlanText } from '@/domain/updates/merge-content';
import type { Notice, NoticeChange, PartialDate } from '@/domain/updates/notice';
import {
  getDateFieldName,
  getPlanDate,
  setFieldValues,
  setPlanDate,
} from '@/domain/updates/plan-fields';

/** A delayed time that is earlier than the schedule by more than this is on the next day. */
const MAX_EARLY_DEPARTURE_MS = HOUR_MS;

type TimeChange = Extract<NoticeChange, { type: 'time' }>;
type ShiftChange = Extract<NoticeChange, { type: 'shift' }>;

interface NoticeContext {
  notice: Notice;
  statedAt: number;
  /** The dates before any delay or extension. Null leaves the notice's shifts unapplied. */
  scheduledStart: DateValue | null;
  scheduledEnd: DateValue | null;
}

/** Returns the times that a printed time can mean. */
export function listPossibleTimes({ time, isMeridiemMissing }: PartialDate): string[] {
  if (time === null) return [];
  if (!isMeridiemMissing) return [time];
  const otherHour = (Number(time.slice(0, 2)) + 12) % 24;
  return [time, String(otherHour).padStart(2, '0') + time.slice(2)];
}

function findNearest(values: DateValue[], target: DateValue): DateValue {
  const getDistanceMs = (value: DateValue): number =>
    Math.abs(getStartTimestamp(value) - getStartTimestamp(target));
  return [...values].sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

/** Returns the first instant after `start` that has the time and zone of `value`. */
function findFirstAfter(value: DateValue, start: DateValue): DateValue {
  const startAt = getStartTimestamp(start);
  const sameDayValue = { ...value, date: createDateValue(startAt, value.timeZone).date };
  return getStartTimestamp(sameDayValue) > startAt ? sameDayValue : shiftDate(sameDayValue, 1);
}

/** "Friday", said of a plan in a later week, is the Friday nearest to that plan. */
function resolveDay(change: TimeChange, current: DateValue, statedAt: number): string {
  if (change.date === null) return current.date;
  const isInLaterWeek = getStartTimestamp(current) - statedAt > DAYS_PER_WEEK * DAY_MS;
  if (!change.isWeekday || !isInLaterWeek) return change.date;
  const weekCount = Math.round(countDaysBetween(change.date, current.date) / DAYS_PER_WEEK);
  return addDays(change.date, weekCount * DAYS_PER_WEEK);
}

// A time that is delayed past midnight is printed without a date, or under the scheduled one.
function resolveJourneyDay(
  value: DateValue,
  scheduled: DateValue,
  change: TimeChange,
  { notice, statedAt }: NoticeContext,
): DateValue {
  const timestamp = getStartTimestamp(value);
  const advanceMs = getStartTimestamp(scheduled) - timestamp;
  const isDeparture = change.role === 'start' || change.role === 'departure';
  if (!isDeparture && change.date === null && !notice.isDelay) {
    return findNearest(
      [-1, 0, 1].map((dayCount) => shiftDate(value, dayCount)),
      scheduled,
    );
  }
  if (value.date !== scheduled.date || advanceMs <= MAX_EARLY_DEPARTURE_MS) return value;
  const isNextDay = timestamp < statedAt - MAX_EARLY_DEPARTURE_MS || notice.isDelay;
  return isNextDay ? shiftDate(value, 1) : value;
}

function resolveTime(content: LeafContent, change: TimeChange, context: NoticeContext): DateValue {
  const start = getLeafPeriod(content)?.start;
  const previous = getPlanDate(content, change.role);
  const today = { ...createDateValue(context.statedAt, context.notice.timeZone), time: null };
  const current = previous ?? (start ? { ...start, time: null } : today);
  const isTravel = content.kind === 'trip' && isJourney(content.fields);
  // An earlier delay may have moved the date, but a delayed time is read against the schedule.
  const isDelayed = isTravel && context.notice.isDelay;
  const scheduled =
    (isDelayed && moveWithStart(current, getPlanDate(content, 'start'), context.scheduledStart)) ||
    current;
  const day = { ...current, date: resolveDay(change, scheduled, context.statedAt) };
  if (content.kind === 'parcel')
    return { ...current, date: change.date ?? current.date, time: null };
  if (change.time === null) return day;

  const timeZone = change.timeZone ?? current.timeZone;
  const candidates = listPossibleTimes(change).map((time) => ({ ...day, time, timeZone }));
  const value = findNearest(candidates, { ...day, time: day.time ?? start?.time ?? '15:00' });
  const isEnd = getDateFieldName(content, change.role) === getDateFieldName(content, 'end');
  if (isEnd && start?.time && change.date === null && (isTravel || previous === null)) {
    return findFirstAfter(value, start);
  }
  return isTravel && previous?.time ? resolveJourneyDay(value, scheduled, change, context) : value;
}

function resolveShift(
  content: LeafContent,
  { role, minutes, isAdditional }: ShiftChange,
  { scheduledStart, scheduledEnd }: NoticeContext,
): DateValue | null {
  const isStart = getDateFieldName(content, role) === getDateFieldName(content, 'start');
  const scheduled = isStart ? scheduledStart : scheduledEnd;
  const base = scheduled && isAdditional ? getPlanDate(content, role) : scheduled;
  const shiftMs = minutes * MINUTE_MS;
  if (base === null) return null;
  if (shiftMs % DAY_MS === 0) return shiftDate(base, shiftMs / DAY_MS);
  if (base.time === null) return null;
  return { ...base, ...createDateValue(getStartTimestamp(base) + shiftMs, base.timeZone) };
}

function applyChange(
  content: LeafContent,
  change: NoticeChange,
  context: NoticeContext,
): LeafContent {
  switch (change.type) {
    case 'time':
    case 'shift': {
      const fieldName = getDateFieldName(content, change.role);
      const value =
        change.type === 'time'
          ? resolveTime(content, change, context)
          : resolveShift(content, change, context);
      return fieldName === null || value === null
        ? content
        : setPlanDate(content, fieldName, value);
    }
    case 'text':
      return setPlanText(content, change.fieldName, change.value);
    case 'delivery':
      return content.kind === 'parcel' ? setFieldValues(content, { isDelivered: true }) : content;
    case 'cancellation':
    case 'reinstatement':
      return content;
  }
}

/** Changes only what the notice states, and the dates that move with a new start. */
export function applyNotice(content: LeafContent, context: NoticeContext): LeafContent {
  return context.notice.changes.reduce(
    (current, change) => applyChange(current, change, context),
    content,
  );
}

export function isSameLocalTime(first: DateValue | null, second: DateValue | null): boolean {
  return !!first?.time && !!second?.time && getLocalTimeMs(first) === getLocalTimeMs(second);
}
