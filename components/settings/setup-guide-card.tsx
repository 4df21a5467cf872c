import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SetupGuide } from '@/components/settings/setup-guides';
import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { ProTag } from '@/components/ui/pro-tag';
import { RADII, SPACING } from '@/constants/theme';
import { useSetting } from '@/hooks/use-setting';
import { createThemedStyles } from '@/hooks/use-theme';

const BADGE_SIZE = 30;

export function SetupGuideCard({ guide }: { guide: SetupGuide }): ReactNode {
  const styles = useStyles();
  const isPro = useSetting('isPro');
  return (
    <View style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <IconBadge icon={guide.icon} color={guide.iconColor} size={BADGE_SIZE} />
        <AppText variant="bodyStrong" accessibilityRole="header" style={styles.text}>
          {guide.title}
        </AppText>
        {guide.isProOnly && !isPro && <ProTag />}
      </View>
      {guide.steps.map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <AppText variant="label" color="primary" align="center" style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText variant="detail" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.gap,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.gap },
  header: { alignItems: 'center' },
  stepNumber: { minWidth: BADGE_SIZE },
  text: { flex: 1 },
}));
