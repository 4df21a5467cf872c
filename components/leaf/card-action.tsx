import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardActionProps {
  icon: Icon;
  label: string;
  /** Tells this action apart from those of other cards for a screen reader. */
  leafTitle: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A compact button for the `trailing` slot of a `LeafCard`, or for a selection of leaves. */
export function CardAction({
  icon: ActionIcon,
  label,
  leafTitle,
  color = 'primary',
  isDisabled,
  onPress,
}: CardActionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <AppPressable
      accessibilityLabel={`${label} ${leafTitle}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <ActionIcon size={24} strokeWidth={1.8} color={colors[color]} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disabled: { opacity: 0.4 },
});
