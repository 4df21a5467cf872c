import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface StatusRowProps extends PropsWithChildren {
  /** Shown unless there are `children`, which take a whole line. */
  label?: string;
  tone?: Tone;
  onPress: () => void;
}

export function StatusRow({ label, tone, onPress, children }: StatusRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      onPress={onPress}
      style={[
        styles.row,
        tone && { backgroundColor: tones[tone].fill },
        children !== undefined && styles.wholeLine,
      ]}
    >
      <View style={styles.content}>
        {children ?? (
          <AppText variant="label" tone={tone}>
            {label}
          </AppText>
        )}
      </View>
      <AltArrowRightIcon size={16} color={tone ? tones[tone].text : colors.textSecondary} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingStart: SPACING.gap,
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceStrong,
  },
  wholeLine: { width: '100%', gap: SPACING.gap },
  content: { flexGrow: 1, flexShrink: 1 },
}));
