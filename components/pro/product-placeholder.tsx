import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { RADII } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** The height of the product picker, so that nothing moves when the prices arrive. */
const HEIGHT = 96;

interface ProductPlaceholderProps {
  isLoading: boolean;
  onRetry: () => void;
}

/** Replaces the product picker until the store has sent its prices. */
export function ProductPlaceholder({ isLoading, onRetry }: ProductPlaceholderProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return isLoading ? (
    <ActivityIndicator
      accessibilityLabel="Loading prices"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <NoticeBanner
      {...ERROR_MESSAGES.storeUnavailable}
      tone="danger"
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { height: HEIGHT, borderRadius: RADII.md, backgroundColor: colors.surfaceStrong },
}));
