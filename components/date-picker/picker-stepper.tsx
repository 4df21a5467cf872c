import { AddIcon } from '@solar-icons/react-native/linear/add';
import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { MinusIcon } from '@solar-icons/react-native/linear/minus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

interface PickerStepperProps extends PropsWithChildren {
  unit: 'minute' | 'month' | 'year';
  onStep: (step: number) => void;
}

export function PickerStepper({ unit, onStep, children }: PickerStepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={unit === 'minute' ? MinusIcon : AltArrowLeftIcon}
        accessibilityLabel={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon={unit === 'minute' ? AddIcon : AltArrowRightIcon}
        accessibilityLabel={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
