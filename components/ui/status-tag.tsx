import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface StatusTagProps {
  label: string;
  tone?: Tone;
}

export function StatusTag({ label, tone = 'due' }: StatusTagProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.sm },
});
