import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { Leaf } from '@/domain/leaves/leaf';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import { joinTextParts } from '@/domain/presentation/text-format';
import { formatTimestamp } from '@/domain/time/relative-time';
import { findLastUpdate, revertUpdate } from '@/domain/updates/apply-update';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { undoUpdate } from '@/workflows/updates/undo-update';

export function LastUpdateNote({ leaf }: { leaf: Leaf }): ReactNode {
  const time = useCurrentTime();
  const requestConfirmation = useConfirmation();
  const runUndo = useWorkflow(undoUpdate);
  // After a photo clean-up, the leaf can hold the only copy of the screenshot.
  const [startUndo] = useAction(async (imagePath: string) => {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this update?',
      message:
        'Its changes and Nableaf’s copy of that screenshot are removed. Your photos aren’t touched.',
      confirmLabel: 'Undo update',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await runUndo(imagePath);
  });
  const update = findLastUpdate(leaf);
  if (update === null) return null;
  const changeTexts = listChangeTexts(revertUpdate(leaf, update.imagePath, time.now), leaf, time);
  // Another passenger's screenshot is reported only when it changed this leaf.
  if (changeTexts.length === 0 && update.fieldNames !== null) return null;

  return (
    <View style={styles.note}>
      <View accessible style={styles.text}>
        <AppText variant="captionStrong">
          {joinTextParts(changeTexts) || 'Another screenshot added'}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`From a screenshot taken ${formatTimestamp(update.statedAt, time)}`}</AppText>
      </View>
      <TextButton
        label="Undo"
        accessibilityLabel="Undo this update"
        onPress={() => startUndo(update.imagePath)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  text: { flex: 1 },
  button: { flexShrink: 0, marginVertical: -SPACING.md, marginEnd: -SPACING.sm },
});
