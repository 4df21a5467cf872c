import type { ReactNode } from 'react';

import { BranchEmptyState } from '@/components/branches/branch-empty-state';
import { CodeList } from '@/components/collections/code-list';
import { QueryGate } from '@/components/feedback/query-gate';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

/** Unlike the branch of that kind, this lists the codes on every branch. */
export function QuickAccessScreen({ navigation }: RootScreenProps<'QuickAccess'>): ReactNode {
  const leavesQuery = useListActiveLeavesQuery();
  return (
    <Screen header={<ScreenHeader title="Codes and Wi-Fi" onBack={navigation.goBack} />}>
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
