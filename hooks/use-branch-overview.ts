import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { QueryResult } from '@/hooks/query-result';
import { useBranchGroups } from '@/hooks/use-branch-groups';
import { useListedLeaves } from '@/hooks/use-listed-leaves';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export interface BranchOverview {
  /** The active leaves, without the unreviewed notes. */
  leaves: LeafSummary[];
  groups: BranchGroup[];
}

export function useBranchOverview(): QueryResult<BranchOverview> {
  const { data: activeLeaves, ...leavesQuery } = useListActiveLeavesQuery();
  const leaves = useListedLeaves(activeLeaves);
  const { data: groups, ...groupsQuery } = useBranchGroups(leaves);
  const { isError, refetch } = leavesQuery.isError ? leavesQuery : groupsQuery;
  return { data: activeLeaves && groups && { leaves, groups }, isError, refetch };
}
