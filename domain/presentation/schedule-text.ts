import type { LeafTone } from '@/constants/theme';
import type { ArchiveReason, LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import {
  computeLeafSchedule,
  DUE_WINDOW_MS,
  getLeafState,
  isOverdue,
  resolveOccurrence,
  type LeafState,
  type ScheduleInput,
} from '@/domain/leaves/lifecycle';
import { getRecurrence } from '@/domain/leaves/recurrence';
import { getLeafTone, isDateMissing, TRIP_WORDING } from '@/domain/presentation/leaf-status';
import { createDateValue, type TimeContext } from '@/domain/time/date-value';
import { formatTimestamp, formatTimestampDay } from '@/domain/time/relative-time';

export interface ScheduleDescription {
  state: LeafState;
  tone: LeafTone;
  /** When: "Ripe now. Falls tonight at 10:00 PM." */
  text: string;
  /** Why: "It ripens a day ahead and falls on landing." */
  reason: string;
}

const OVERRIDE_REASONS: Partial<Record<ArchiveReason, string>> = {
  manual: 'You let it fall.',
  completed: 'You marked it as done.',
  cancelled: 'It was cancelled.',
  outdated: 'It was already out of date when it was caught.',
};

const VERBS = {
  present: { start: 'starts', end: 'ends', expire: 'expires' },
  past: { start: 'started', end: 'ended', expire: 'expired' },
};

/** Returns what archives a dated leaf: "when it ends", "on landing". */
export function getArchiveCondition(
  details: LeafDetails,
  tense: keyof typeof VERBS = 'present',
): string {
  const period = getLeafPeriod(details);
  const verbs = VERBS[tense];
  if (details.kind === 'note') return 'when you mark it as done';
  if (getRecurrence(details) !== null) return 'after the last one';
  if (details.kind === 'code') return `when it ${verbs.expire}`;
  if (details.kind === 'parcel') return '2 days after delivery';
  if (period?.end?.time) {
    return details.kind === 'trip'
      ? TRIP_WORDING[details.fields.mode].atEnd
      : `when it ${verbs.end}`;
  }
  if (period?.end) return 'after its last day';
  if (details.kind === 'trip')
    return period?.start.time ? `a day after it ${verbs.start}` : `when the next day ${verbs.end}`;
  return period?.start.time ? `2 hours after it ${verbs.start}` : `when its day ${verbs.end}`;
}

/** Returns "today" or "Tue 16 Mar". */
function formatDayName(timestamp: number, time: TimeContext, timeZone?: string): string {
  return formatTimestampDay(timestamp, time, timeZone).replace(/^on /, '');
}

function isMidnight(timestamp: number, timeZone: string): boolean {
  return createDateValue(timestamp, timeZone).time === '00:00';
}

/** Returns when a leaf becomes due: "tomorrow at 8:00 PM", or only the day for a whole day. */
export function formatDueWindowStart(dueAt: number, time: TimeContext): string {
  return isMidnight(dueAt, time.timeZone)
    ? formatTimestampDay(dueAt - 1, time)
    : formatTimestamp(dueAt - DUE_WINDOW_MS, time);
}

/** Uses the zone of the leaf's own dates, so the time equals the arrival printed on the ticket. */
function formatArchiveTime(details: LeafDetails, archiveAt: number, time: TimeContext): string {
  const period = getLeafPeriod(details);
  const zone = period?.end ?? period?.start ?? time;
  const { timeZone } = zone;
  if (!isMidnight(archiveAt, timeZone)) return formatTimestamp(archiveAt, time, zone);
  // "Sunday at midnight" could be either end of Sunday.
  return `at the end of ${formatDayName(archiveAt - 1, time, timeZone)}`;
}

function getDueSentence(details: LeafDetails, schedule: LeafSchedule, time: TimeContext): string {
  if (isOverdue({ ...schedule, kind: details.kind }, time.now)) return 'Overdue.';
  if (getLeafState(schedule, time.now) === 'due') return 'Ripe now.';
  if (schedule.dueAt !== null) return `Ripens ${formatDueWindowStart(schedule.dueAt, time)}.`;
  const period = getLeafPeriod(details);
  return isDateMissing({ kind: details.kind, period }) ? 'Needs a date.' : '';
}

function getArchiveSentence(
  details: LeafDetails,
  schedule: LeafSchedule,
  time: TimeContext,
): string {
  const { dueAt, archiveAt, archiveReason } = schedule;
  if (archiveAt === null || archiveReason === null) return 'Stays until you let it fall.';
  const isDated = archiveReason !== 'inactive' && !(archiveReason in OVERRIDE_REASONS);
  const archiveTime = isDated
    ? formatArchiveTime(details, archiveAt, time)
    : formatTimestampDay(archiveAt, time);
  if (getLeafState(schedule, time.now) === 'archived') return `Fell ${archiveTime}.`;
  if (archiveReason !== 'inactive') return `Falls ${archiveTime}.`;
  return dueAt === null
    ? `Falls ${archiveTime} unless you open it again.`
    : `Falls ${getArchiveCondition(details)}.`;
}

function formatScheduleText(
  details: LeafDetails,
  schedule: LeafSchedule,
  time: TimeContext,
): string {
  const archiveSentence = getArchiveSentence(details, schedule, time);
  if (getLeafState(schedule, time.now) === 'archived') return archiveSentence;
  return `${getDueSentence(details, schedule, time)} ${archiveSentence}`.trimStart();
}

function formatScheduleReason(
  details: LeafDetails,
  { dueAt, archiveReason }: LeafSchedule,
  state: LeafState,
): string {
  if (archiveReason === null) {
    return `It does not ${dueAt === null ? 'ripen or fall' : 'fall'} by itself.`;
  }
  const overrideReason = OVERRIDE_REASONS[archiveReason];
  if (overrideReason !== undefined) return overrideReason;
  const isInactivity = archiveReason === 'inactive' && (dueAt === null || state === 'archived');
  const tense = state === 'archived' ? 'past' : 'present';
  const condition = isInactivity ? 'after 30 days unopened' : getArchiveCondition(details, tense);
  if (state === 'archived') return `It fell ${condition}.`;
  return isInactivity ? `It falls ${condition}.` : `It ripens a day ahead and falls ${condition}.`;
}

/** Takes a stored leaf, or one spread with the values of an open form. */
export function describeSchedule(leaf: ScheduleInput, time: TimeContext): ScheduleDescription {
  const schedule = resolveOccurrence({ ...leaf, ...computeLeafSchedule(leaf) }, time.now);
  const state = getLeafState(schedule, time.now);
  return {
    state,
    tone: getLeafTone(schedule, time.now),
    text: formatScheduleText(leaf, schedule, time),
    reason: formatScheduleReason(leaf, schedule, state),
  };
}

/** Describes a draft as if it were saved now. Its state is "archived" when it is already past. */
export function describeDraftSchedule(draft: LeafDetails, time: TimeContext): ScheduleDescription {
  const description = describeSchedule({ ...draft, lastOpenedAt: time.now, branchId: null }, time);
  if (description.state !== 'archived') return description;
  return { ...description, text: 'Falls as soon as you save it.', reason: 'Its date has passed.' };
}
