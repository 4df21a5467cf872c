import { findHeadlineLeaf, getHomeHeadline, type HomeHeadline } from '@/domain/home-headline';
import type { LeafSummary } from '@/domain/leaf-summary';
import { useTimeSelector } from '@/hooks/use-time-selector';

export function useHomeHeadline(
  leaves: readonly LeafSummary[],
): HomeHeadline & { leaf: LeafSummary | null } {
  return useTimeSelector((time) => {
    const leaf = findHeadlineLeaf(leaves, time.now);
    return { leaf, ...getHomeHeadline(leaf, null, time) };
  });
}
