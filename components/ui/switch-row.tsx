import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { RowContent, type RowContentProps } from '@/components/ui/row-content';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'isDestructive'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself receives no touch or focus. */
export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <AppPressable
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...contentProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={FIXED_COLORS.white}
            trackColor={{ false: colors.borderStrong, true: tones.pending.outline }}
          />
        </View>
      </RowContent>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
