import type { ReactNode } from 'react';

import { CleanupFlow } from '@/components/cleanup/cleanup-flow';
import { QueryGate } from '@/components/feedback/query-gate';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function CleanupScreen({ navigation }: RootScreenProps<'Cleanup'>): ReactNode {
  const leavesQuery = useListActiveLeavesQuery();
  return (
    <Screen header={<ScreenHeader title="Sunday tidy" onBack={navigation.goBack} />}>
      <ProGate feature="cleanup">
        <QueryGate query={leavesQuery}>
          {(leaves) => <CleanupFlow activeLeaves={leaves} />}
        </QueryGate>
      </ProGate>
    </Screen>
  );
}
