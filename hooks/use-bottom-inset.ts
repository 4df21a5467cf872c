import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** Returns the distance that controls keep from the bottom edge of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
