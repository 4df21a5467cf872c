import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceBackupPrompt } from '@/components/backup/device-backup-prompt';
import { BulkProgress } from '@/components/bulk-import/bulk-progress';
import { useBulkStatus } from '@/components/bulk-import/use-bulk-status';
import { useNewScreenshots } from '@/components/bulk-import/use-new-screenshots';
import { StatusRow } from '@/components/home/status-row';
import { SPACING } from '@/constants/theme';
import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatUncertainCount, formatUnreviewedCount } from '@/domain/presentation/import-findings';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** An unfinished bulk import replaces the count of new screenshots, which it is reducing. */
function ImportRows(): ReactNode {
  const navigation = useAppNavigation();
  const status = useBulkStatus();
  const newCount = useNewScreenshots().data?.length ?? 0;
  const openImport = (): void => navigation.navigate('BulkImport');

  if (status === 'running' || status === 'stopped') {
    return (
      <StatusRow onPress={openImport}>
        <BulkProgress isRunning={status === 'running'} />
      </StatusRow>
    );
  }
  return (
    <>
      {status === 'finished' && (
        <StatusRow label="See your catch" tone="pending" onPress={openImport} />
      )}
      {newCount > 0 && (
        <StatusRow
          label={formatCount(newCount, 'new screenshot')}
          onPress={() => navigation.navigate('NewScreenshots')}
        />
      )}
    </>
  );
}

/** Links to uncertain leaves, unreviewed notes and imports. Short rows share a line. */
export function StatusRows({ activeLeaves }: { activeLeaves: readonly LeafSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  const uncertainCount = activeLeaves.filter(LEAF_FILTERS.uncertain).length;
  const unreviewedCount = activeLeaves.filter(LEAF_FILTERS.unreviewed).length;
  return (
    <View style={styles.rows}>
      {uncertainCount > 0 && (
        <StatusRow
          label={formatUncertainCount(uncertainCount)}
          tone="due"
          onPress={() => navigation.navigate('FilteredLeaves', { filterName: 'uncertain' })}
        />
      )}
      {unreviewedCount > 0 && (
        <StatusRow
          label={formatUnreviewedCount(unreviewedCount)}
          onPress={() => navigation.navigate('UnreviewedLeaves')}
        />
      )}
      <ImportRows />
      <DeviceBackupPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
