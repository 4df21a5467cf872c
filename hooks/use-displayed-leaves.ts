import { useEffect, useEffectEvent, useState } from 'react';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { useTimeSelector } from '@/hooks/use-time-selector';

export const EXIT_DURATION_MS = 1600;

/** Follows `activeLeaves`, but keeps a leaf that time archives until its exit animation ends. */
export function useDisplayedLeaves(activeLeaves: LeafSummary[]): LeafSummary[] {
  const [displayedLeaves, setDisplayedLeaves] = useState(activeLeaves);
  const hasExitingLeaf = useTimeSelector(({ now }) =>
    displayedLeaves.some((leaf) => getLeafState(leaf, now) === 'archived'),
  );
  if (!hasExitingLeaf && displayedLeaves !== activeLeaves) setDisplayedLeaves(activeLeaves);

  const finishExit = useEffectEvent(() => setDisplayedLeaves(activeLeaves));
  useEffect(() => {
    if (!hasExitingLeaf) return;
    // It repeats because `activeLeaves` still holds the leaf until the query has refetched.
    const intervalId = setInterval(() => finishExit(), EXIT_DURATION_MS);
    return () => clearInterval(intervalId);
  }, [hasExitingLeaf]);

  return displayedLeaves;
}
