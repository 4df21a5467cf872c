import type { LeafSchedule } from '@/domain/leaves/leaf';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getMorningTimestamp } from '@/domain/reminders/leaf-reminders';
import {
  createDateValue,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK } from '@/domain/time/week';

/** A date in a leaf's text, with the line that it is on. */
export interface MentionedDate {
  value: DateValue;
  sourceText: string;
}

interface ReminderOption {
  label: string;
  fireAt: number;
}

/** Returns why a custom reminder cannot fire at `fireAt`, for the user, or null when it can. */
export function findReminderError(leaf: LeafSchedule, fireAt: number, now: number): string | null {
  if (fireAt <= now) return 'That time has passed. Choose a later one.';
  // A custom reminder postpones only the inactivity timeout.
  const isArchivedFirst =
    leaf.archiveReason !== 'inactive' && getLeafState(leaf, fireAt) === 'archived';
  return isArchivedFirst ? 'This leaf falls before then. Choose an earlier time.' : null;
}

/** A mentioned time gives a reminder an hour ahead, and a mentioned day one on its morning. */
export function listReminderOptions(
  leaf: LeafSchedule,
  mentionedDates: readonly MentionedDate[],
  { now, timeZone }: TimeContext,
): ReminderOption[] {
  const today = createDateValue(now, timeZone);
  const dateOptions = mentionedDates.map(({ value, sourceText }) => ({
    label: sourceText,
    fireAt:
      value.time === null ? getMorningTimestamp(value, 0) : getStartTimestamp(value) - HOUR_MS,
  }));
  const isDue = getLeafState(leaf, now) === 'due';
  return [
    ...dateOptions,
    ...(isDue ? [{ label: 'In 10 minutes', fireAt: now + 10 * MINUTE_MS }] : []),
    { label: 'In an hour', fireAt: now + HOUR_MS },
    { label: 'Tomorrow', fireAt: getMorningTimestamp(today, 1) },
    { label: 'Next week', fireAt: getMorningTimestamp(today, DAYS_PER_WEEK) },
  ].filter(({ fireAt }) => findReminderError(leaf, fireAt, now) === null);
}
