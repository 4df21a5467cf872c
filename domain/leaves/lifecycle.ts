import { isCustomBranchId } from '@/domain/branches/branch';
import type { Leaf, LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafDetails, LeafKind } from '@/domain/leaves/leaf-fields';
import { getEventEndAt, getLeafPeriod, type LeafPeriod } from '@/domain/leaves/leaf-period';
import { getCurrentOccurrence, getLastOccurrence, getRecurrence } from '@/domain/leaves/recurrence';
import { getEndTimestamp, getStartTimestamp, shiftDate } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';

export const DUE_WINDOW_MS = DAY_MS;
const INACTIVITY_TIMEOUT_MS = 30 * DAY_MS;
const UNKNOWN_ARRIVAL_TIMEOUT_MS = DAY_MS;
const PARCEL_RETENTION_DAYS = 2;

/** Without a date, these kinds are archived after the inactivity timeout. Others never are. */
const INACTIVITY_KINDS: readonly LeafKind[] = ['note', 'event', 'trip', 'parcel'];
export const NO_SCHEDULE: LeafSchedule = { dueAt: null, archiveAt: null, archiveReason: null };

/** Each timestamp, when set, archives the leaf at that time whatever its dates are. */
const ARCHIVE_OVERRIDES = [
  ['cancelledAt', 'cancelled'],
  ['completedAt', 'completed'],
  ['outdatedAt', 'outdated'],
  ['manuallyArchivedAt', 'manual'],
] as const;

export type LeafState = 'pending' | 'due' | 'archived';

type OptionalScheduleKey =
  | (typeof ARCHIVE_OVERRIDES)[number][0]
  | 'restoredAt'
  | 'customReminderAt'
  | 'isAutoArchiveDisabled';

export type ScheduleInput = LeafDetails &
  Pick<Leaf, 'branchId' | 'lastOpenedAt'> &
  Partial<Pick<Leaf, OptionalScheduleKey>>;

function computeEventSchedule(details: LeafDetails, period: LeafPeriod): LeafSchedule {
  const recurrence = getRecurrence(details);
  const dueAt = getStartTimestamp((recurrence?.firstPeriod ?? period).start);
  const lastPeriod = recurrence === null ? period : getLastOccurrence(recurrence);
  if (lastPeriod === null) return { ...NO_SCHEDULE, dueAt };
  return { dueAt, archiveAt: getEventEndAt(lastPeriod), archiveReason: 'eventEnded' };
}

function computeDatedSchedule(details: LeafDetails, period: LeafPeriod): LeafSchedule {
  if (details.kind === 'event') return computeEventSchedule(details, period);
  const { start, end } = period;
  const dueAt = getStartTimestamp(start);
  const endAt = end && getEndTimestamp(end);

  if (details.kind === 'trip') {
    // A boarding time is not a departure time, so only its day counts here.
    const departure = details.fields.departAt ?? { ...start, time: null };
    const archiveAt = endAt ?? getEndTimestamp(departure) + UNKNOWN_ARRIVAL_TIMEOUT_MS;
    return { dueAt, archiveAt, archiveReason: 'tripEnded' };
  }
  if (details.kind === 'parcel') {
    const archiveAt = getEndTimestamp(shiftDate(start, PARCEL_RETENTION_DAYS));
    return { dueAt, archiveAt, archiveReason: 'parcelDelivered' };
  }
  const expiresAt = getEndTimestamp(start);
  return { dueAt: expiresAt, archiveAt: expiresAt, archiveReason: 'codeExpired' };
}

/** The timeout counts from the latest of an opening, a restore, the reminder and the deadline. */
function computeInactivitySchedule(leaf: ScheduleInput, dueAt: number | null = null): LeafSchedule {
  if (leaf.isAutoArchiveDisabled || isCustomBranchId(leaf.branchId)) {
    return { ...NO_SCHEDULE, dueAt };
  }
  const { lastOpenedAt, restoredAt, customReminderAt } = leaf;
  const startAt = Math.max(lastOpenedAt, restoredAt ?? 0, customReminderAt ?? 0, dueAt ?? 0);
  return { dueAt, archiveAt: startAt + INACTIVITY_TIMEOUT_MS, archiveReason: 'inactive' };
}

function isRestoredSince({ restoredAt = null }: ScheduleInput, timestamp: number | null): boolean {
  return restoredAt !== null && timestamp !== null && timestamp <= restoredAt;
}

function computeAutomaticSchedule(leaf: ScheduleInput): LeafSchedule {
  const period = getLeafPeriod(leaf);
  if (period === null) {
    return INACTIVITY_KINDS.includes(leaf.kind) ? computeInactivitySchedule(leaf) : NO_SCHEDULE;
  }
  if (leaf.kind === 'note') {
    const deadlineAt = getEndTimestamp(period.start);
    return computeInactivitySchedule(leaf, isRestoredSince(leaf, deadlineAt) ? null : deadlineAt);
  }
  const schedule = computeDatedSchedule(leaf, period);
  return isRestoredSince(leaf, schedule.archiveAt) ? computeInactivitySchedule(leaf) : schedule;
}

/** Does not read the current time, so the result is stored and stays valid while the app is closed. */
export function computeLeafSchedule(leaf: ScheduleInput): LeafSchedule {
  const schedule = computeAutomaticSchedule(leaf);
  for (const [key, archiveReason] of ARCHIVE_OVERRIDES) {
    const archiveAt = leaf[key] ?? null;
    if (archiveAt !== null) return { dueAt: schedule.dueAt, archiveAt, archiveReason };
  }
  return schedule;
}

/**
 * Returns a weekly event with the `start`, `end` and `dueAt` of its current occurrence, and any
 * other leaf itself. The result is for display: storing it would drop the earlier occurrences.
 */
export function resolveOccurrence<Value extends LeafDetails & LeafSchedule>(
  leaf: Value,
  now: number,
): Value {
  const recurrence = getRecurrence(leaf);
  if (recurrence === null) return leaf;
  const period = getCurrentOccurrence(recurrence, Math.min(now, leaf.archiveAt ?? now));
  const dueAt = leaf.dueAt === null ? null : getStartTimestamp(period.start);
  return { ...leaf, fields: { ...leaf.fields, ...period }, dueAt };
}

export function getLeafState({ dueAt, archiveAt }: LeafSchedule, now: number): LeafState {
  if (archiveAt !== null && now >= archiveAt) return 'archived';
  return dueAt !== null && now >= dueAt - DUE_WINDOW_MS ? 'due' : 'pending';
}

/** Restarts the inactivity timeout. A clock that is set back must not shorten it. */
export function markLeafOpened(leaf: Leaf, now: number): Leaf {
  return { ...leaf, isReviewed: true, lastOpenedAt: Math.max(leaf.lastOpenedAt, now) };
}

/** True from a note's deadline until the note is archived. */
export function isOverdue(leaf: LeafSchedule & Pick<Leaf, 'kind'>, now: number): boolean {
  if (leaf.kind !== 'note' || leaf.dueAt === null) return false;
  return now >= leaf.dueAt && getLeafState(leaf, now) !== 'archived';
}

/** Returns `leaf` to the schedule that its dates give. */
export function clearArchiveOverrides(leaf: Leaf): Leaf {
  return { ...leaf, ...Object.fromEntries(ARCHIVE_OVERRIDES.map(([key]) => [key, null])) };
}
