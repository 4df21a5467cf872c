import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TimedRows } from '@/components/home/next-rows';
import { listFailureNotices } from '@/components/import/import-text';
import { AppText } from '@/components/ui/app-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { BulkResults } from '@/database/bulk-import-repository';
import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  formatFindingsTitle,
  listFindings,
  type Finding,
} from '@/domain/presentation/import-findings';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';

const MAX_ROW_COUNT = 3;

interface BulkFindingsProps {
  results: BulkResults;
  activeLeaves: LeafSummary[];
  isRunning: boolean;
}

export function BulkFindings({ results, activeLeaves, isRunning }: BulkFindingsProps): ReactNode {
  const navigation = useAppNavigation();
  const failureNotices = listFailureNotices(results.failures, useCurrentTime());
  const { savedCount, updateCount, duplicateCount } = results;
  const createdIds = new Set(results.leafIds);
  const leaves = activeLeaves.filter(({ id }) => createdIds.has(id));
  const nextLeaves = leaves.filter(LEAF_FILTERS.upcoming).slice(0, MAX_ROW_COUNT);
  const archivedCount = createdIds.size - leaves.length;

  function openFinding({ filterName, leafIds }: Finding): void {
    if (filterName === 'unreviewed') navigation.navigate('UnreviewedLeaves');
    else if (leafIds.length === 1) navigation.navigate('Leaf', { leafId: leafIds[0] });
    else navigation.navigate('FilteredLeaves', { filterName, leafIds });
  }

  return (
    <>
      <View aria-live="polite">
        <AppText accessibilityRole="header" variant="title" align="center">
          {isRunning && nextLeaves.length === 0
            ? 'Looking for what’s coming up'
            : formatFindingsTitle(leaves)}
        </AppText>
        <AppText variant="detail" color="textSecondary" align="center">
          {isRunning
            ? 'You can keep using Nableaf meanwhile.'
            : `${formatCount(savedCount, 'screenshot')} caught`}
        </AppText>
      </View>
      <TimedRows leaves={nextLeaves} />
      <SettingsGroup>
        {listFindings(leaves).map((finding) => (
          <SettingsRow
            key={finding.label}
            label={finding.label}
            onPress={() => openFinding(finding)}
          />
        ))}
        {archivedCount > 0 && (
          <SettingsRow
            label={`${archivedCount} on the ground`}
            onPress={() => navigation.navigate('Tabs', { screen: 'Archive' }, { pop: true })}
          />
        )}
        {updateCount > 0 && <SettingsRow label={`${updateCount} added to other leaves`} />}
        {duplicateCount > 0 && <SettingsRow label={`${duplicateCount} already caught`} />}
      </SettingsGroup>
      {failureNotices.map((notice) => (
        <NoticeBanner key={notice.title} {...notice} tone="danger" icon={DangerCircleIcon} />
      ))}
    </>
  );
}
