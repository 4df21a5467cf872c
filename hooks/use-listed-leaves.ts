import { useMemo } from 'react';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';

/** Returns the leaves that Home and the branches show one by one. */
export function useListedLeaves(activeLeaves: readonly LeafSummary[] | undefined): LeafSummary[] {
  return useMemo(
    () => (activeLeaves ?? []).filter((leaf) => !leaf.isUnreviewedNote),
    [activeLeaves],
  );
}
