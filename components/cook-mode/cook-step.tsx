import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IngredientsButton } from '@/components/cook-mode/ingredients-button';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';

/** A longer step uses a smaller size, because a cook cannot scroll hands-free. */
const MAX_DISPLAY_LENGTH = 160;

interface CookStepProps {
  leaf: LeafOfKind<'recipe'>;
  stepIndex: number;
  voiceStatus: ReactNode;
}

export function CookStep({ leaf, stepIndex, voiceStatus }: CookStepProps): ReactNode {
  const { steps, ingredients } = leaf.fields;
  const step = steps[stepIndex];
  return (
    <>
      <View style={styles.progress}>
        <View style={styles.progressRow}>
          <AppText variant="heading" color="primary">
            Step {stepIndex + 1} of {steps.length}
          </AppText>
          <IngredientsButton ingredients={ingredients} />
        </View>
        <ProgressBar progress={(stepIndex + 1) / steps.length} accessibilityLabel="Progress" />
      </View>
      <ScrollView key={stepIndex} contentContainerStyle={styles.content}>
        <View style={styles.step}>
          <AppText variant={step.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{step}</AppText>
        </View>
        {leaf.isSensitive && (
          <AppText variant="caption" color="textSecondary" align="center">
            A private leaf isn’t read aloud.
          </AppText>
        )}
        {voiceStatus}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  progressRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  step: { flexGrow: 1, justifyContent: 'center' },
});
