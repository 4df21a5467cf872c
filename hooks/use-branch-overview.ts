import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useBranchGroups } from '@/hooks/use-branch-groups';
import { useListedLeaves } from '@/hooks/use-listed-leaves';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export interface BranchOverview {
  /** The active leaves, without the unreviewed notes. */
  leaves: LeafSummary[];
  groups: BranchGroup[];
}

interface BranchOverviewResult {
  /** Undefined until the leaves and the branches have loaded. */
  data: BranchOverview | undefined;
  isError: boolean;
  refetch(): void;
}

export function useBranchOverview(): BranchOverviewResult {
  const { data: activeLeaves, ...leavesQuery } = useListActiveLeavesQuery();
  const leaves = useListedLeaves(activeLeaves);
  const { data: groups, ...groupsQuery } = useBranchGroups(leaves);
  const { isError, refetch } = leavesQuery.isError ? leavesQuery : groupsQuery;
  return { data: activeLeaves && groups && { leaves, groups }, isError, refetch };
}
