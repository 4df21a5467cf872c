import type { Leaf } from '@/domain/leaves/leaf';
import { isDeliveredParcel } from '@/domain/leaves/leaf-fields';
import { getEventEndAt, getLeafPeriod, isMultiDayPeriod } from '@/domain/leaves/leaf-period';
import { getLeafState, resolveOccurrence } from '@/domain/leaves/lifecycle';
import {
  createDateValue,
  getLocalTimeMs,
  getStartTimestamp,
  type TimeContext,
} from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import type { DateRange } from '@/question/date-range';
import type { Question } from '@/question/parse-question';
import type { TimeWindow } from '@/question/time-window';

/** True when a leaf is archived or its moment is over, as for a restored event or a delivered parcel. */
export function isPastLeaf(leaf: Leaf, now: number): boolean {
  if (getLeafState(leaf, now) === 'archived') return true;
  if (isDeliveredParcel(leaf)) return true;
  const period = getLeafPeriod(leaf);
  // An overdue deadline is still outstanding.
  return period !== null && leaf.kind !== 'note' && getEventEndAt(period) <= now;
}

/** True when a leaf was archived before its moment, so it did not or will not take place. */
export function isArchivedEarly({ dueAt, archiveAt }: Leaf): boolean {
  return dueAt !== null && archiveAt !== null && archiveAt < dueAt;
}

/** Compares local times, because the user will be in the zone of a plan when it takes place. */
function isInRange(
  leaf: Leaf,
  { startDate, endDate }: DateRange,
  window: TimeWindow | null,
): boolean {
  const period = getLeafPeriod(leaf);
  if (period === null || isArchivedEarly(leaf)) return false;
  if (window !== null) {
    const startMs = getLocalTimeMs(period.start);
    const endMs = startMs + getEventEndAt(period) - getStartTimestamp(period.start);
    return (
      startMs < Date.parse(endDate) + window.endHour * HOUR_MS &&
      endMs > Date.parse(startDate) + window.startHour * HOUR_MS
    );
  }
  // An evening event that ends after midnight is not on the next day. An overnight flight is.
  const isMultiDay = leaf.kind === 'trip' || isMultiDayPeriod(period);
  const lastDay = isMultiDay ? (period.end ?? period.start) : period.start;
  return period.start.date <= endDate && lastDay.date >= startDate;
}

/** Returns `leaf`, or its occurrence when it is weekly. Returns null when it is outside the range. */
export function findOccurrence(
  leaf: Leaf,
  { range, window, isCaptureRange }: Question,
  time: TimeContext,
): Leaf | null {
  const currentOccurrence = resolveOccurrence(leaf, time.now);
  if (range !== null && isCaptureRange) {
    const { date } = createDateValue(leaf.capturedAt, time.timeZone);
    return date >= range.startDate && date <= range.endDate ? currentOccurrence : null;
  }
  // The day of a question about a place selects opening hours.
  if (range === null || leaf.kind === 'place') return currentOccurrence;
  const startAt = getStartTimestamp({ date: range.startDate, time: null, timeZone: time.timeZone });
  const occurrences = [currentOccurrence, resolveOccurrence(leaf, startAt)];
  return occurrences.find((occurrence) => isInRange(occurrence, range, window)) ?? null;
}
