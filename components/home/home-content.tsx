import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BranchChipRow } from '@/components/branches/branch-chip-row';
import { WeeklyLinks } from '@/components/cleanup/weekly-links';
import { ArchiveNoticeBanner } from '@/components/home/archive-notice-banner';
import { BranchList } from '@/components/home/branch-list';
import { EmptyBranch } from '@/components/home/empty-branch';
import { FreeArchivedLeaves } from '@/components/home/free-archived-leaves';
import { ExpandingView } from '@/components/home/height-transitions';
import { HomeHeader } from '@/components/home/home-header';
import { NextRows } from '@/components/home/next-rows';
import { StatusRows } from '@/components/home/status-rows';
import { TicketCards } from '@/components/home/ticket-cards';
import { AutoImportNotice } from '@/components/import/auto-import-notice';
import { TreeView } from '@/components/tree/tree-view';
import { Screen } from '@/components/ui/screen';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { CONTENT_COLUMN } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useArchiveNotice } from '@/hooks/use-archive-notice';
import { useDisplayedLeaves } from '@/hooks/use-displayed-leaves';
import { useListedLeaves } from '@/hooks/use-listed-leaves';
import { useSetting } from '@/hooks/use-setting';

export function HomeContent({ activeLeaves }: { activeLeaves: LeafSummary[] }): ReactNode {
  const isPro = useSetting('isPro');
  const isTreeView = useSetting('homeView') === 'tree' && isPro;
  const leaves = useDisplayedLeaves(useListedLeaves(activeLeaves));
  const [notice, dismissNotice] = useArchiveNotice();
  // The notice waits for the exit animation, which it would otherwise push down the screen.
  const isNoticeShown = notice !== null && !leaves.some(({ id }) => id === notice.latestLeaf.id);
  const noticeBanner = isNoticeShown && (
    <ArchiveNoticeBanner notice={notice} onDismiss={dismissNotice} />
  );

  if (leaves.length === 0) {
    return (
      <ScrollScreen hasTabBar isFullWidth header={<HomeHeader hasLeaves={false} />}>
        <View style={CONTENT_COLUMN}>
          <AutoImportNotice />
          {noticeBanner}
          <StatusRows activeLeaves={activeLeaves} />
          {!isPro && <FreeArchivedLeaves />}
        </View>
        <EmptyBranch />
      </ScrollScreen>
    );
  }

  const banners = (
    <>
      {isPro && <TicketCards leaves={leaves} />}
      {isTreeView && <NextRows leaves={leaves} />}
      <StatusRows activeLeaves={activeLeaves} />
      <AutoImportNotice />
      {isTreeView ? noticeBanner : <ExpandingView>{noticeBanner}</ExpandingView>}
      {isPro && !isTreeView && <BranchChipRow leaves={leaves} leading={<WeeklyLinks />} />}
    </>
  );
  return (
    <Screen isFullWidth header={<HomeHeader hasLeaves />}>
      {isTreeView ? (
        <TreeView leaves={leaves} banners={banners} />
      ) : (
        <BranchList leaves={leaves} banners={banners} footer={!isPro && <FreeArchivedLeaves />} />
      )}
    </Screen>
  );
}
