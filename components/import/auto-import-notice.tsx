import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUTO_IMPORT_REMEDIES } from '@/components/import/import-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SPACING } from '@/constants/theme';
import { useAutoImportStatus } from '@/hooks/use-auto-import-status';

/** Appears while automatic import is enabled but cannot run. */
export function AutoImportNotice(): ReactNode {
  const remedy = AUTO_IMPORT_REMEDIES[useAutoImportStatus()];
  if (remedy === undefined) return null;
  return (
    <View style={styles.notice}>
      <NoticeBanner tone="due" title="Auto-catch is paused" message={remedy} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
