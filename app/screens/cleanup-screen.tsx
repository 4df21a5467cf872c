import type { ReactNode } from 'react';

import { CleanupFlow } from '@/components/cleanup/cleanup-flow';
import { QueryGate } from '@/components/feedback/query-gate';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function CleanupScreen(): ReactNode {
  const leavesQuery = useListActiveLeavesQuery();
  return (
    <Screen header={<ScreenHeader title="Sunday tidy" />}>
      <ProGate feature="cleanup">
        <QueryGate query={leavesQuery}>
          {(leaves) => <CleanupFlow activeLeaves={leaves} />}
        </QueryGate>
      </ProGate>
    </Screen>
  );
}
