import type { LeafTone } from '@/constants/theme';
import type { LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import {
  computeLeafSchedule,
  DUE_WINDOW_MS,
  getLeafState,
  type LeafState,
  type ScheduleInput,
} from '@/domain/leaves/lifecycle';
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

function isMidnight(timestamp: number, timeZone: string): boolean {
  return createDateValue(timestamp, timeZone).time === '00:00';
}

/** Returns when a leaf becomes due: "tomorrow at 8:00 PM", or only the day for a whole day. */
export function formatDueWindowStart(dueAt: number, time: TimeContext): string {
  const startAt = dueAt - DUE_WINDOW_MS;
  return isMidnight(startAt, time.timeZone)
    ? formatTimestampDay(startAt, time)
    : formatTimestamp(startAt, time);
}

/** Uses the zone of the leaf's own dates, so the time equals the arrival printed on the ticket. */
function formatArchiveTime(details: LeafDetails, archiveAt: number, time: TimeContext): string {
  const period = getLeafPeriod(details);
  const { timeZone } = period?.end ?? period?.start ?? time;
  if (!isMidnight(archiveAt, timeZone)) return formatTimestamp(archiveAt, time, timeZone);
  // Midnight belongs to the day that it ends: "on Sunday at midnight", not "on Monday at 12:00 AM".
  return `${formatTimestampDay(archiveAt - 1, time, timeZone)} at midnight`;
}

function getDueSentence(details: LeafDetails, schedule: LeafSchedule, time: TimeContext): string {
  if (getLeafState(schedule, time.now) === 'due') return 'Ripe now.';
  if (schedule.dueAt !== null) return `Ripens ${formatDueWindowStart(schedule.dueAt, time)}.`;
  const period = getLeafPeriod(details);
  return isDateMissing({ kind: details.kind, period }) ? 'Needs a date.' : '';
}

function getText(details: LeafDetails, schedule: LeafSchedule, time: TimeContext): string {
  const { archiveAt, archiveReason } = schedule;
  if (archiveAt === null) return 'Stays until you let it fall.';
  const isDated = archiveReason !== 'inactive' && archiveReason !== 'manual';
  const archiveTime = isDated
    ? formatArchiveTime(details, archiveAt, time)
    : formatTimestampDay(archiveAt, time);
  if (getLeafState(schedule, time.now) === 'archived') return `Fell ${archiveTime}.`;
  const exception = archiveReason === 'inactive' ? ' unless you open it again' : '';
  return `${getDueSentence(details, schedule, time)} Falls ${archiveTime}${exception}.`.trimStart();
}

function getReason(
  details: LeafDetails,
  { archiveReason }: LeafSchedule,
  state: LeafState,
): string {
  if (archiveReason === null) return 'It does not ripen or fall by itself.';
  if (archiveReason === 'manual') return 'You let it fall.';
  const isInactivity = archiveReason === 'inactive';
  const tense = state === 'archived' ? 'past' : 'present';
  const condition = isInactivity ? 'after 30 days unopened' : getArchiveCondition(details, tense);
  if (state === 'archived') return `It fell ${condition}.`;
  return isInactivity ? `It falls ${condition}.` : `It ripens a day ahead and falls ${condition}.`;
}

/** Takes a stored leaf, or one spread with the values of an open form. */
export function describeSchedule(leaf: ScheduleInput, time: TimeContext): ScheduleDescription {
  const schedule = computeLeafSchedule(leaf);
  const state = getLeafState(schedule, time.now);
  return {
    state,
    tone: getLeafTone(schedule, time.now),
    text: getText(leaf, schedule, time),
    reason: getReason(leaf, schedule, state),
  };
}

/** Describes a draft as if it were saved now. Its state is "archived" when it is already past. */
export function describeDraftSchedule(draft: LeafDetails, time: TimeContext): ScheduleDescription {
  const history = { lastOpenedAt: time.now, manuallyArchivedAt: null, restoredAt: null };
  const description = describeSchedule({ ...draft, ...history, branchId: null }, time);
  if (description.state !== 'archived') return description;
  return { ...description, text: 'Falls as soon as you save it.', reason: 'Its date has passed.' };
}
