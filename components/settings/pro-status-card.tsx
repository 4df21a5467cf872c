import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot, MASCOT_GEOMETRY } from '@/components/mascot/mascot';
import { PendingPurchaseNotice } from '@/components/pro/pending-purchase-notice';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { LEAF_CORNERS, RADII, SPACING } from '@/constants/theme';
import type { PurchaseType } from '@/domain/settings';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-setting';
import { createThemedStyles } from '@/hooks/use-theme';

const MASCOT_WIDTH = 92;

const STATUS_TEXT: Record<PurchaseType, { title: string; message: string }> = {
  none: { title: 'Nableaf Free', message: 'Each leaf opens for a day. Pro keeps them all open.' },
  monthly: { title: 'Nableaf Pro', message: 'Monthly subscription. Thank you!' },
  lifetime: { title: 'Nableaf Pro', message: 'Yours for life. Thank you!' },
};

export function ProStatusCard(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { outfit } = useAppearance();
  const isPro = useSetting('isPro');
  const { title, message } = STATUS_TEXT[useSetting('purchaseType')];
  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <View>
          <View style={styles.branch} />
          <Mascot width={MASCOT_WIDTH} pose={isPro ? 'pleased' : 'idle'} outfit={outfit} />
        </View>
        <View style={styles.text}>
          <AppText accessibilityRole="header" variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <PendingPurchaseNotice />
      {!isPro && (
        <PrimaryButton label="Get Nableaf Pro" onPress={() => navigation.navigate('Paywall')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    ...LEAF_CORNERS,
    gap: SPACING.gap,
    padding: SPACING.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: tones.pending.outline,
    backgroundColor: tones.pending.fill,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  branch: {
    position: 'absolute',
    top: MASCOT_WIDTH * MASCOT_GEOMETRY.feetY - 2,
    left: -SPACING.lg,
    right: 0,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.branch,
  },
  text: { flex: 1 },
}));
