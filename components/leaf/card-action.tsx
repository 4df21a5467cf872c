import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { useTheme } from '@/hooks/use-theme';

interface CardActionProps {
  icon: Icon;
  label: string;
  /** Tells this action apart from those of other cards for a screen reader. */
  leafTitle: string;
  onPress: () => void;
}

/** A compact button for the `trailing` slot of a `LeafCard`. */
export function CardAction({
  icon: ActionIcon,
  label,
  leafTitle,
  onPress,
}: CardActionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <AppPressable
      accessibilityLabel={`${label} ${leafTitle}`}
      onPress={onPress}
      style={styles.action}
    >
      <ActionIcon size={24} strokeWidth={1.8} color={colors.primary} />
      <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
