import type { ReactNode } from 'react';

import { BranchContent } from '@/components/branches/branch-content';
import { BranchMenu } from '@/components/branches/branch-menu';
import { QueryGate } from '@/components/feedback/query-gate';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';
import { findBranchGroup } from '@/domain/branches/branch-groups';
import { useBranchOverview } from '@/hooks/use-branch-overview';

export function BranchScreen({ navigation, route }: RootScreenProps<'Branch'>): ReactNode {
  const query = useBranchOverview();
  const group = query.data
    ? findBranchGroup(route.params.branchId, query.data.leaves, query.data.groups)
    : null;
  const menu = group?.isCustom && <BranchMenu group={group} onDeleted={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader title={group?.name} trailing={menu} />}>
      <ProGate feature="tree">
        <QueryGate query={query}>{() => group && <BranchContent group={group} />}</QueryGate>
      </ProGate>
    </Screen>
  );
}
