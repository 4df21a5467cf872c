import { UndoLeftRoundIcon } from '@solar-icons/react-native/linear/undo-left-round';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { showToast } from '@/components/ui/toast';
import type { LeafSummary } from '@/domain/leaf-summary';
import { getLeafState } from '@/domain/lifecycle';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';

function RestoreButton({ leaf }: { leaf: LeafSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const runRestore = useWorkflow(restoreLeaf);
  const [startRestore] = useAction(async () => {
    await runRestore(leaf.id);
    showToast({
      message: 'Back on your tree',
      action: { label: 'Open', onPress: () => navigation.navigate('Leaf', { leafId: leaf.id }) },
    });
  });
  return (
    <AppPressable
      accessibilityLabel={`Restore ${leaf.title}`}
      onPress={startRestore}
      style={styles.button}
    >
      <UndoLeftRoundIcon size={20} strokeWidth={1.8} color={colors.primary} />
      <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
        Restore
      </AppText>
    </AppPressable>
  );
}

/** A search result may be active, and then has nothing to restore. */
export const ArchiveRow = memo(function ArchiveRow({ leaf }: { leaf: LeafSummary }): ReactNode {
  const isArchived = useTimeSelector(({ now }) => getLeafState(leaf, now) === 'archived');
  return <LeafCard leaf={leaf} trailing={isArchived && <RestoreButton leaf={leaf} />} />;
});

const styles = StyleSheet.create({
  button: { minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
