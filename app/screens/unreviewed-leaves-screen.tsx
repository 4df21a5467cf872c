import type { ReactNode } from 'react';

import { QueryGate } from '@/components/feedback/query-gate';
import { UnreviewedGrid } from '@/components/selection/unreviewed-grid';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';
import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function UnreviewedLeavesScreen({
  navigation,
}: RootScreenProps<'UnreviewedLeaves'>): ReactNode {
  const query = useListActiveLeavesQuery();
  return (
    <Screen header={<ScreenHeader title="Other screenshots" />}>
      <QueryGate query={query}>
        {(activeLeaves) => {
          const leaves = activeLeaves
            .filter(LEAF_FILTERS.unreviewed)
            .sort((first, second) => second.capturedAt - first.capturedAt);
          return <UnreviewedGrid leaves={leaves} onDone={navigation.goBack} />;
        }}
      </QueryGate>
    </Screen>
  );
}
