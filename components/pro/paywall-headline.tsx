import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MascotScene } from '@/components/mascot/mascot-scene';
import { PRO_FEATURES } from '@/components/pro/pro-features';
import { AppText } from '@/components/ui/app-text';
import { CenteredHeading } from '@/components/ui/centered-heading';
import type { ProFeature } from '@/constants/routes';
import { SPACING } from '@/constants/theme';

const DEFAULT_HEADLINE = {
  title: 'Keep everything you catch',
  message: 'Every leaf stays open, and the right one finds you at the right moment.',
};

export function PaywallHeadline({ feature }: { feature?: ProFeature }): ReactNode {
  const { title, message } = feature ? PRO_FEATURES[feature] : DEFAULT_HEADLINE;
  return (
    <View style={styles.headline}>
      <MascotScene season="summer" outfit={feature === 'cookMode' ? 'chefHat' : 'partyHat'} />
      <AppText variant="button" color="primary" align="center" style={styles.productName}>
        Nableaf Pro
      </AppText>
      <CenteredHeading title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
  productName: { marginTop: SPACING.sm },
});
