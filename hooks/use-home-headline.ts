import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  findHeadlineLeaf,
  getHomeHeadline,
  type HomeHeadline,
} from '@/domain/presentation/home-headline';
import { useLeaveAt } from '@/hooks/use-leave-at';
import { useSetting } from '@/hooks/use-setting';
import { useTimeSelector } from '@/hooks/use-time-selector';

export function useHomeHeadline(
  leaves: readonly LeafSummary[],
): HomeHeadline & { leaf: LeafSummary | null } {
  const isPro = useSetting('isPro');
  const leaf = useTimeSelector(({ now }) => findHeadlineLeaf(leaves, now));
  const leaveAt = useLeaveAt(isPro ? leaf : null);
  return { leaf, ...useTimeSelector((time) => getHomeHeadline(leaf, leaveAt, time)) };
}
