import type { Leaf } from '@/domain/leaves/leaf';
import { getFreeAccessEndAt } from '@/domain/leaves/leaf-access';
import type { TimeContext } from '@/domain/time/date-value';
import { formatTimestamp } from '@/domain/time/relative-time';

/** Returns "Locks tomorrow at 10:00 AM", for the free tier. */
export function getFreeAccessText(leaf: Pick<Leaf, 'lastImportedAt'>, time: TimeContext): string {
  const endAt = getFreeAccessEndAt(leaf);
  return time.now < endAt ? `Locks ${formatTimestamp(endAt, time)}` : 'Locked. Opens with Pro';
}
