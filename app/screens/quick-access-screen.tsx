import type { ReactNode } from 'react';

import { BranchEmptyState } from '@/components/branches/branch-empty-state';
import { CodeList } from '@/components/collections/code-list';
import { QueryGate } from '@/components/feedback/query-gate';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

/** Unlike the branch of that kind, this lists the codes on every branch. */
export function QuickAccessScreen(): ReactNode {
  const leavesQuery = useListActiveLeavesQuery();
  return (
    <Screen header={<ScreenHeader title="Codes and Wi-Fi" />}>
      <ProGate feature="quickAccess">
        <QueryGate query={leavesQuery}>
          {(leaves) => (
            <CodeList
              leaves={leaves.filter((leaf) => leaf.kind === 'code')}
              empty={<BranchEmptyState branch={{ id: 'code', kind: 'code' }} />}
            />
          )}
        </QueryGate>
      </ProGate>
    </Screen>
  );
}
