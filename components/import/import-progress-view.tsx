import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportIllustration } from '@/components/import/import-illustration';
import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useDisplayOverride } from '@/hooks/use-display-override';
import type { RequestProgress } from '@/workflows/import/import-request';

const STEPS = {
  locating: { label: 'Fetching your screenshot…', fraction: 0.1 },
  recognizing: { label: 'Reading the text…', fraction: 0.45 },
  classifying: { label: 'Working out what it is…', fraction: 0.85 },
};

interface ImportProgressViewProps {
  /** Null until the image has been found and copied. */
  progress: RequestProgress | null;
  onCancel: () => void;
}

function getStep(progress: RequestProgress | null): { label: string; fraction: number } {
  if (progress?.stage !== 'bulk') return STEPS[progress?.stage ?? 'locating'];
  const { processedCount, totalCount } = progress;
  return {
    label: `Catching ${processedCount + 1} of ${totalCount}`,
    fraction: processedCount / totalCount,
  };
}

export function ImportProgressView({ progress, onCancel }: ImportProgressViewProps): ReactNode {
  const [isCancelling, setIsCancelling] = useState(false);
  const { label, fraction } = getStep(progress);
  // Locking the screen would suspend a long bulk import.
  useDisplayOverride('keepScreenAwake');

  function handleCancel(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <>
      <ImportIllustration>
        <ScreenshotImage imagePath={progress?.imagePath ?? null} />
      </ImportIllustration>
      <View style={styles.status}>
        <AppText aria-live="polite" variant="heading" align="center">
          {label}
        </AppText>
        <ProgressBar progress={fraction} accessibilityLabel="Catch progress" />
        <AppText variant="caption" color="textSecondary" align="center">
          Read on this device. Nothing is uploaded.
        </AppText>
      </View>
      <TextButton
        label={progress?.stage === 'bulk' ? 'Stop' : 'Cancel'}
        color="textSecondary"
        isLoading={isCancelling}
        onPress={handleCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.gap, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
