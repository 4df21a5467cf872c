import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUTO_IMPORT_PAUSE_MESSAGES } from '@/components/import/import-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SPACING } from '@/constants/theme';
import { useAutoImportStatus } from '@/hooks/use-auto-import-status';

/** Appears while automatic import is enabled but cannot run. */
export function AutoImportNotice(): ReactNode {
  const pauseMessage = AUTO_IMPORT_PAUSE_MESSAGES[useAutoImportStatus()];
  if (pauseMessage === undefined) return null;
  return (
    <View style={styles.notice}>
      <NoticeBanner tone="due" title="Auto-catch is paused" message={pauseMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
