import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';

interface ChipRowProps extends PropsWithChildren {
  /** Stays within the parent's width. By default the row extends through the page gutter. */
  isInset?: boolean;
}

/** Scrolls horizontally. Gesture Handler's view also scrolls in a sheet. */
export function ChipRow({ isInset = false, children }: ChipRowProps): ReactNode {
  const gutter = isInset ? 0 : SPACING.md;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});
