import { isMultiDayPeriod } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { DUE_WINDOW_MS } from '@/domain/leaves/lifecycle';
import { getCurrentOccurrence } from '@/domain/leaves/recurrence';
import { DAY_MS } from '@/domain/time/duration';

/** Lower ranks sort first. */
const RANKS = { inProgress: 0, due: 1, longRunning: 2, overdue: 3, pending: 4, undated: 5 };

type UrgencyKey = Pick<LeafSummary, 'kind' | 'period' | 'dueAt' | 'importedAt' | 'capturedAt'>;

function getUrgencyRank({ kind, period, dueAt }: UrgencyKey, now: number): number {
  if (dueAt === null || period === null) return RANKS.undated;
  if (now < dueAt) return now < dueAt - DUE_WINDOW_MS ? RANKS.pending : RANKS.due;
  if (kind === 'note') return RANKS.overdue;
  if (now - dueAt >= DAY_MS || isMultiDayPeriod(period)) return RANKS.longRunning;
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

/** True when `leaf` has another rank or another occurrence at `endAt` than at `startAt`. */
export function hasUrgencyChange(leaf: LeafSummary, startAt: number, endAt: number): boolean {
  if (getUrgencyRank(leaf, startAt) !== getUrgencyRank(leaf, endAt)) return true;
  const { recurrence } = leaf;
  if (recurrence === null) return false;
  const [previous, current] = [startAt, endAt].map((now) => getCurrentOccurrence(recurrence, now));
  return previous.start.date !== current.start.date;
}
