import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportIllustration } from '@/components/import/import-illustration';
import { ScreenshotImage } from '@/components/import/screenshot-image';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { ImportProgress } from '@/workflows/import/prepare-import';

const STEPS = {
  locating: { label: 'Fetching your screenshot…', fraction: 0.1 },
  recognizing: { label: 'Reading the text…', fraction: 0.45 },
  classifying: { label: 'Working out what it is…', fraction: 0.85 },
};

interface ImportProgressViewProps {
  /** Null until the image has been found and copied. */
  progress: ImportProgress | null;
  onCancel: () => void;
}

export function ImportProgressView({ progress, onCancel }: ImportProgressViewProps): ReactNode {
  const [isCancelling, setIsCancelling] = useState(false);
  const { label, fraction } = STEPS[progress?.stage ?? 'locating'];
  // Until its text has been read, any image may hold a secret.
  useContentProtection(progress !== null);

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
        label="Cancel"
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
