import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { useAppearance } from '@/hooks/use-appearance';
import { createThemedStyles } from '@/hooks/use-theme';

export function AnswerCard({
  subject,
  children,
}: PropsWithChildren<{ subject: string }>): ReactNode {
  const { outfit } = useAppearance();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <AppText
          accessibilityRole="header"
          variant="bodyStrong"
          color="primary"
          style={styles.subject}
        >
          {subject}
        </AppText>
        <Mascot width={52} outfit={outfit} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.md,
    paddingTop: SPACING.gap,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginBottom: -SPACING.sm,
  },
  subject: { flex: 1 },
}));
