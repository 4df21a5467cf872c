import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';

/** Scrolls horizontally through the page gutter. Gesture Handler's view also scrolls in a sheet. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
