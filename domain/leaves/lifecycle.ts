import { isCustomBranchId } from '@/domain/branches/branch';
import type { Leaf, LeafSchedule } from '@/domain/leaves/leaf';
import type { LeafDetails, LeafKind } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getEndTimestamp, getStartTimestamp, shiftDate } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';

export const DUE_WINDOW_MS = DAY_MS;
export const DEFAULT_EVENT_DURATION_MS = 2 * HOUR_MS;
const INACTIVITY_TIMEOUT_MS = 30 * DAY_MS;
const UNKNOWN_ARRIVAL_TIMEOUT_MS = DAY_MS;
const PARCEL_RETENTION_DAYS = 2;

/** Without a date, these kinds are archived after the inactivity timeout. Others never are. */
const INACTIVITY_KINDS: readonly LeafKind[] = ['note', 'event', 'trip', 'parcel'];
const NO_SCHEDULE: LeafSchedule = { dueAt: null, archiveAt: null, archiveReason: null };

export type LeafState = 'pending' | 'due' | 'archived';

export type ScheduleInput = LeafDetails &
  Pick<Leaf, 'branchId' | 'lastOpenedAt' | 'manuallyArchivedAt' | 'restoredAt'>;

type DatedSchedule = LeafSchedule & { archiveAt: number };

function computeDatedSchedule(details: LeafDetails): DatedSchedule | null {
  const period = getLeafPeriod(details);
  if (period === null) return null;
  const { start, end } = period;
  const dueAt = getStartTimestamp(start);
  const endAt = end && getEndTimestamp(end);

  if (details.kind === 'event') {
    const durationMs = start.time === null ? 0 : DEFAULT_EVENT_DURATION_MS;
    const archiveAt = endAt ?? getEndTimestamp(start) + durationMs;
    return { dueAt, archiveAt, archiveReason: 'eventEnded' };
  }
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

function computeInactivitySchedule(leaf: ScheduleInput): LeafSchedule {
  if (isCustomBranchId(leaf.branchId)) return NO_SCHEDULE;
  const lastActivityAt = Math.max(leaf.lastOpenedAt, leaf.restoredAt ?? leaf.lastOpenedAt);
  const archiveAt = lastActivityAt + INACTIVITY_TIMEOUT_MS;
  return { dueAt: null, archiveAt, archiveReason: 'inactive' };
}

function computeAutomaticSchedule(leaf: ScheduleInput): LeafSchedule {
  const schedule = computeDatedSchedule(leaf);
  if (schedule === null) {
    return INACTIVITY_KINDS.includes(leaf.kind) ? computeInactivitySchedule(leaf) : NO_SCHEDULE;
  }
  const isRestoredAfterEnd = leaf.restoredAt !== null && schedule.archiveAt <= leaf.restoredAt;
  return isRestoredAfterEnd ? computeInactivitySchedule(leaf) : schedule;
}

/** Does not read the current time, so the result is stored and stays valid while the app is closed. */
export function computeLeafSchedule(leaf: ScheduleInput): LeafSchedule {
  const schedule = computeAutomaticSchedule(leaf);
  if (leaf.manuallyArchivedAt === null) return schedule;
  return { dueAt: schedule.dueAt, archiveAt: leaf.manuallyArchivedAt, archiveReason: 'manual' };
}

export function getLeafState({ dueAt, archiveAt }: LeafSchedule, now: number): LeafState {
  if (archiveAt !== null && now >= archiveAt) return 'archived';
  return dueAt !== null && now >= dueAt - DUE_WINDOW_MS ? 'due' : 'pending';
}

/** Restarts the inactivity timeout. A clock that is set back must not shorten it. */
export function markLeafOpened(leaf: Leaf, now: number): Leaf {
  return { ...leaf, lastOpenedAt: Math.max(leaf.lastOpenedAt, now) };
}

type UrgencyKey = Pick<Leaf, 'dueAt' | 'importedAt' | 'capturedAt'>;

/** Dated leaves by `dueAt`, which puts those in progress first, then undated ones, newest first. */
export function compareByUrgency(first: UrgencyKey, second: UrgencyKey): number {
  if (first.dueAt === second.dueAt) {
    return second.importedAt - first.importedAt || second.capturedAt - first.capturedAt;
  }
  if (first.dueAt === null) return 1;
  return second.dueAt === null ? -1 : first.dueAt - second.dueAt;
}
