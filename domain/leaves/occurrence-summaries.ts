import { getEventEndAt } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { listUpcomingOccurrences } from '@/domain/leaves/recurrence';
import { getStartTimestamp } from '@/domain/time/date-value';

/**
 * Returns a summary with the `period`, `dueAt` and `archiveAt` of each of the next `maxCount`
 * occurrences of a weekly event, and `[leaf]` for any other leaf.
 */
export function expandOccurrences(leaf: LeafSummary, now: number, maxCount: number): LeafSummary[] {
  if (leaf.recurrence === null || leaf.dueAt === null) return [leaf];
  return listUpcomingOccurrences(leaf.recurrence, now, maxCount).map((period) => ({
    ...leaf,
    period,
    dueAt: getStartTimestamp(period.start),
    archiveAt: getEventEndAt(period),
  }));
}
