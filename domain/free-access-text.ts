import type { TimeContext } from '@/domain/date-value';
import type { Leaf } from '@/domain/leaf';
import { getFreeAccessEndAt } from '@/domain/leaf-access';
import { formatTimestamp } from '@/domain/relative-time';

/** Returns "Locks tomorrow at 10:00 AM", for the free tier. */
export function getFreeAccessText(leaf: Pick<Leaf, 'lastImportedAt'>, time: TimeContext): string {
  const endAt = getFreeAccessEndAt(leaf);
  return time.now < endAt ? `Locks ${formatTimestamp(endAt, time)}` : 'Locked. Opens with Pro';
}
