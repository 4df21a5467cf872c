import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { LIGHT_THEME, RADII, SPACING } from '@/constants/theme';
import { serializeError } from '@/domain/app-error';
import type { Logger } from '@/services/logger';

interface RootErrorBoundaryProps extends PropsWithChildren {
  logger: Logger;
}

interface RootErrorBoundaryState {
  errorMessage: string | null;
}

/** Uses no context, custom font or shared component, because any of them may be what failed. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
  state: RootErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): RootErrorBoundaryState {
    return { errorMessage: serializeError(error).message };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('renderApp', error);
  }

  render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) return this.props.children;
    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <Text accessibilityRole="header" style={styles.title}>
          Something went wrong
        </Text>
        <Text style={styles.message}>Your saved leaves are still on this device.</Text>
        <Text selectable style={styles.details}>
          {errorMessage}
        </Text>
        <Pressable
          accessibilityRole="button"
          onPress={() => this.setState({ errorMessage: null })}
          style={styles.button}
        >
          <Text style={styles.buttonLabel}>Try again</Text>
        </Pressable>
      </ScrollView>
    );
  }
}

const { colors } = LIGHT_THEME;

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xl,
  },
  title: { fontSize: 22, fontWeight: '600', textAlign: 'center', color: colors.text },
  message: { fontSize: 16, textAlign: 'center', color: colors.text },
  details: { fontSize: 13, textAlign: 'center', color: colors.textSecondary },
  button: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  buttonLabel: { fontSize: 16, fontWeight: '600', color: colors.onPrimary },
});
