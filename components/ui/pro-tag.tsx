import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function ProTag(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.4}>
        Pro
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: 3,
    borderTopRightRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.primary,
  },
}));
