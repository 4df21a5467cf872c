import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/constants/theme';

interface TabHeaderProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function TabHeader({ title, color, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        accessibilityRole="header"
        variant="title"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
});
