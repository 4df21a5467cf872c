import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';

export function PurchaseTerms(): ReactNode {
  const navigation = useAppNavigation();
  const { linkOpener } = useServices();
  const [openTermsOfUse] = useAction(() => linkOpener.openTermsOfUse());
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        Payment is taken from your store account. The monthly plan renews automatically unless you
        cancel it in the store at least 24 hours before it ends. If Pro ends, no leaf is deleted.
      </AppText>
      <View style={styles.links}>
        <TextButton label="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
        <TextButton label="Terms of Use" onPress={openTermsOfUse} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
