import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Fills a `Screen` with scrolling content above a footer that changes with each step. */
export function CleanupPage({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
});
