import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseButton } from '@/components/ui/base-button';
import type { ButtonProps } from '@/components/ui/button-props';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const HEIGHT = 48;
const SEGMENT_OVERLAP = 2;

interface PrimaryButtonProps extends ButtonProps {
  isDestructive?: boolean;
}

export function PrimaryButton({
  isDestructive,
  style,
  ...buttonProps
}: PrimaryButtonProps): ReactNode {
  const { colors } = useTheme();
  const enabledColor = isDestructive ? colors.danger : colors.primary;
  const fill = { backgroundColor: buttonProps.isDisabled ? colors.border : enabledColor };
  return (
    <BaseButton
      {...buttonProps}
      color="onPrimary"
      style={[styles.button, style]}
      background={
        <View style={[StyleSheet.absoluteFill, styles.segments]}>
          <View style={[styles.cap, styles.startCap, fill]} />
          <View style={[styles.middle, fill]} />
          <View style={[styles.cap, styles.endCap, fill]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: HEIGHT, minWidth: HEIGHT * 3, paddingHorizontal: SPACING.lg },
  segments: { flexDirection: 'row' },
  cap: { width: HEIGHT, borderRadius: RADII.sm },
  startCap: { borderTopStartRadius: HEIGHT / 2, borderBottomStartRadius: HEIGHT / 2 },
  endCap: { borderTopEndRadius: HEIGHT / 2, borderBottomEndRadius: HEIGHT / 2 },
  middle: { flex: 1, marginHorizontal: -SEGMENT_OVERLAP, borderRadius: RADII.sm },
});
