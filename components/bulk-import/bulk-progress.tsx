import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useDisplayOverride } from '@/hooks/use-display-override';
import { useGetBulkProgressQuery } from '@/store/api/bulk-import-api';

/** The import reports its changes far less often, because each report refetches every query. */
const POLLING_INTERVAL_MS = 500;

/** Locking the screen would suspend the import. */
function ScreenWakeLock(): ReactNode {
  useDisplayOverride('keepScreenAwake');
  return null;
}

export function BulkProgress({ isRunning }: { isRunning: boolean }): ReactNode {
  const pollingInterval = isRunning ? POLLING_INTERVAL_MS : 0;
  const { data: progress } = useGetBulkProgressQuery(undefined, { pollingInterval });
  if (progress === undefined) return null;
  const { processedCount, totalCount } = progress;
  return (
    <View style={styles.progress}>
      {isRunning && <ScreenWakeLock />}
      <AppText variant="label">
        {isRunning ? `Catching ${processedCount + 1}` : `Stopped after ${processedCount}`} of{' '}
        {totalCount}
      </AppText>
      <ProgressBar progress={processedCount / totalCount} accessibilityLabel="Catch progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingBottom: SPACING.sm },
});
