import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SPACING } from '@/constants/theme';
import type { CookCommand } from '@/domain/cook-mode';

interface CookControlsProps {
  stepIndex: number;
  stepCount: number;
  canRepeat: boolean;
  onCommand: (command: CookCommand) => void;
}

export function CookControls({
  stepIndex,
  stepCount,
  canRepeat,
  onCommand,
}: CookControlsProps): ReactNode {
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <SecondaryButton
          label="Back"
          isDisabled={stepIndex === 0}
          onPress={() => onCommand('back')}
          style={styles.button}
        />
        <SecondaryButton
          label="Repeat"
          isDisabled={!canRepeat}
          onPress={() => onCommand('repeat')}
          style={styles.button}
        />
      </View>
      <PrimaryButton
        label={stepIndex === stepCount - 1 ? 'Finish' : 'Next'}
        onPress={() => onCommand('next')}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
  button: { flex: 1 },
});
