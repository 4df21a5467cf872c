import { getFreeAccessEndAt } from '@/domain/leaves/leaf-access';
import { getEventEndAt, isMultiDayPeriod } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { DUE_WINDOW_MS } from '@/domain/leaves/lifecycle';
import { DAY_MS } from '@/domain/time/duration';
import { getTicketWindow } from '@/domain/trips/ticket-window';

const LONG_RUNNING_MS = DAY_MS;
/** Lower ranks sort first. */
const RANKS = { inProgress: 0, due: 1, longRunning: 2, overdue: 3, pending: 4, undated: 5 };

type UrgencyKey = Pick<LeafSummary, 'kind' | 'period' | 'dueAt' | 'importedAt' | 'capturedAt'>;

function getUrgencyRank({ kind, period, dueAt }: UrgencyKey, now: number): number {
  if (dueAt === null || period === null) return RANKS.undated;
  if (now < dueAt) return now < dueAt - DUE_WINDOW_MS ? RANKS.pending : RANKS.due;
  if (kind === 'note') return RANKS.overdue;
  if (now - dueAt >= LONG_RUNNING_MS || isMultiDayPeriod(period)) return RANKS.longRunning;
  return period.start.time === null ? RANKS.due : RANKS.inProgress;
}

/** Orders by rank, then by `dueAt`, then newest first. */
export function compareByUrgency(first: UrgencyKey, second: UrgencyKey, now: number): number {
  return (
    getUrgencyRank(first, now) - getUrgencyRank(second, now) ||
    (first.dueAt ?? 0) - (second.dueAt ?? 0) ||
    second.importedAt - first.importedAt ||
    second.capturedAt - first.capturedAt
  );
}

export function sortByUrgency<Key extends UrgencyKey>(leaves: Iterable<Key>, now: number): Key[] {
  return [...leaves].sort((first, second) => compareByUrgency(first, second, now));
}

/**
 * Returns the first timestamp after `now` at which time can change the rank, state, occurrence,
 * free access or ticket of `leaf`, or Infinity.
 */
export function getNextTransitionAt(leaf: LeafSummary, now: number): number {
  const { dueAt, archiveAt, period, recurrence } = leaf;
  const window = getTicketWindow(leaf);
  const timestamps = [archiveAt ?? Infinity, getFreeAccessEndAt(leaf)];
  if (dueAt !== null) timestamps.push(dueAt - DUE_WINDOW_MS, dueAt, dueAt + LONG_RUNNING_MS);
  if (recurrence !== null && period !== null) timestamps.push(getEventEndAt(period));
  if (window !== null) timestamps.push(window.startAt, window.departureAt);
  return Math.min(...timestamps.filter((timestamp) => timestamp > now));
}
