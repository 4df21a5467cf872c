import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { usePrimaryAction } from '@/components/leaf-detail/use-primary-action';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { CleanupDecision } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useWorkflow } from '@/hooks/use-workflow';
import { archiveLeaf, openLeaf } from '@/workflows/leaves/leaf-commands';

interface DecisionFooterProps {
  leaf: LeafSummary;
  onDecision: (decision: CleanupDecision) => void;
}

export function DecisionFooter({ leaf, onDecision }: DecisionFooterProps): ReactNode {
  const runArchive = useWorkflow(archiveLeaf);
  const renewLeaf = useWorkflow(openLeaf);
  const [applyDecision] = useAction(async (decision: CleanupDecision) => {
    await (decision === 'archived' ? runArchive(leaf.id) : renewLeaf(leaf.id));
    onDecision(decision);
  });
  const primaryAction = usePrimaryAction(leaf, () => applyDecision('acted'));
  return (
    <ScreenFooter>
      <TextButton {...primaryAction} style={styles.action} />
      <View style={styles.buttons}>
        <SecondaryButton
          label="Drop"
          onPress={() => applyDecision('archived')}
          style={styles.button}
        />
        <PrimaryButton label="Keep" onPress={() => applyDecision('kept')} style={styles.button} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: -SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
