import { useEffect, useState } from 'react';

import type { LeafSummary } from '@/domain/leaf-summary';
import { getLeafState } from '@/domain/lifecycle';
import { useTimeSelector } from '@/hooks/use-time-selector';

export const EXIT_DURATION_MS = 1600;

/** Follows `activeLeaves`, but keeps a leaf that time archives until its exit animation ends. */
export function useDisplayedLeaves(activeLeaves: LeafSummary[]): LeafSummary[] {
  const [displayedLeaves, setDisplayedLeaves] = useState(activeLeaves);
  const hasExitingLeaf = useTimeSelector(({ now }) =>
    displayedLeaves.some((leaf) => getLeafState(leaf, now) === 'archived'),
  );
  if (!hasExitingLeaf && displayedLeaves !== activeLeaves) setDisplayedLeaves(activeLeaves);

  useEffect(() => {
    if (!hasExitingLeaf) return;
    const timeoutId = setTimeout(() => setDisplayedLeaves(activeLeaves), EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hasExitingLeaf, activeLeaves]);

  return displayedLeaves;
}
