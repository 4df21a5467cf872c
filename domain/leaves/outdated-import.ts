import type { Leaf } from '@/domain/leaves/leaf';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { getRecurrence } from '@/domain/leaves/recurrence';
import { getEndTimestamp } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';

const MAX_UNBOUNDED_RECURRENCE_AGE_MS = 90 * DAY_MS;

function hasPassedDeadline({ kind, fields, importedAt }: Leaf): boolean {
  if (kind !== 'note' || fields.deadline === null) return false;
  return getEndTimestamp(fields.deadline) <= importedAt;
}

function hasOldUnboundedRecurrence(leaf: Leaf): boolean {
  const isUnbounded = getRecurrence(leaf)?.lastDate === null;
  return isUnbounded && leaf.importedAt - leaf.capturedAt > MAX_UNBOUNDED_RECURRENCE_AGE_MS;
}

/** For a new leaf of a bulk import. Without this, an old bill or timetable would become due. */
export function archiveIfOutdated(leaf: Leaf): Leaf {
  if (!hasPassedDeadline(leaf) && !hasOldUnboundedRecurrence(leaf)) return leaf;
  const outdatedLeaf = { ...leaf, outdatedAt: leaf.importedAt };
  return { ...outdatedLeaf, ...computeLeafSchedule(outdatedLeaf) };
}
