import { useCallback, useMemo } from 'react';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  createSectionRows,
  type SectionRow,
  type SectionTitleGetter,
} from '@/domain/presentation/leaf-sections';
import type { TimeContext } from '@/domain/time/date-value';
import { useTimeSelector } from '@/hooks/use-time-selector';

/** A clock tick changes the result only when a leaf moves to another section. */
export function useSectionRows(
  leaves: readonly LeafSummary[],
  getSectionTitle: SectionTitleGetter,
): SectionRow[] {
  const selectTitles = useCallback(
    (time: TimeContext) => leaves.map((leaf) => getSectionTitle(leaf, time)),
    [leaves, getSectionTitle],
  );
  const titles = useTimeSelector(selectTitles);
  return useMemo(() => createSectionRows(leaves, titles), [leaves, titles]);
}
