import { useMemo } from 'react';

import { groupLeavesByBranch, type BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useListBranchesQuery } from '@/store/api/leaf-api';

interface BranchGroupsResult {
  /** Undefined until the branches have loaded. */
  data: BranchGroup[] | undefined;
  isError: boolean;
  refetch(): void;
}

export function useBranchGroups(leaves: readonly LeafSummary[]): BranchGroupsResult {
  const { data: branches, isError, refetch } = useListBranchesQuery();
  const data = useMemo(() => branches && groupLeavesByBranch(leaves, branches), [leaves, branches]);
  return { data, isError, refetch };
}
