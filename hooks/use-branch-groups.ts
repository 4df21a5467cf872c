import { useMemo } from 'react';

import { groupLeavesByBranch, type BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { QueryResult } from '@/hooks/query-result';
import { useListBranchesQuery } from '@/store/api/leaf-api';

export function useBranchGroups(leaves: readonly LeafSummary[]): QueryResult<BranchGroup[]> {
  const { data: branches, isError, refetch } = useListBranchesQuery();
  const data = useMemo(() => branches && groupLeavesByBranch(leaves, branches), [leaves, branches]);
  return { data, isError, refetch };
}
