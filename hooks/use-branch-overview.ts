import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useBranchGroups } from '@/hooks/use-branch-groups';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export interface BranchOverview {
  /** All active leaves. */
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
  const { data: leaves, ...leavesQuery } = useListActiveLeavesQuery();
  const { data: groups, ...groupsQuery } = useBranchGroups(leaves ?? []);
  const { isError, refetch } = leavesQuery.isError ? leavesQuery : groupsQuery;
  return { data: leaves && groups && { leaves, groups }, isError, refetch };
}
