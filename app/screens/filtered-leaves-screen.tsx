import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import type { ReactNode } from 'react';

import { QueryGate } from '@/components/feedback/query-gate';
import { LeafList } from '@/components/leaf/leaf-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';
import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

const TITLES = { upcoming: 'Coming up', uncertain: 'To check', undated: 'Any time' };

export function FilteredLeavesScreen({
  navigation,
  route,
}: RootScreenProps<'FilteredLeaves'>): ReactNode {
  const { filterName, leafIds } = route.params;
  const query = useListActiveLeavesQuery();
  const includedIds = leafIds && new Set(leafIds);
  const isListed = (leaf: LeafSummary): boolean =>
    LEAF_FILTERS[filterName](leaf) && (includedIds?.has(leaf.id) ?? true);
  const empty = (
    <EmptyState
      icon={CheckCircleIcon}
      title="Nothing left here"
      action={{ label: 'Done', onPress: navigation.goBack }}
    />
  );
  return (
    <Screen header={<ScreenHeader title={TITLES[filterName]} />}>
      <QueryGate query={query}>
        {(leaves) => <LeafList leaves={leaves.filter(isListed)} empty={empty} />}
      </QueryGate>
    </Screen>
  );
}
