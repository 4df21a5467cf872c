import { CardIcon } from '@solar-icons/react-native/bold/card';
import { CrownIcon } from '@solar-icons/react-native/bold/crown';
import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { useRestorePurchases } from '@/components/pro/use-restore-purchases';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';

export function PurchasesSection(): ReactNode {
  const navigation = useAppNavigation();
  const { linkOpener } = useServices();
  const purchaseType = useSetting('purchaseType');
  const [startRestore, isRestoring] = useRestorePurchases();
  const [openSubscriptions] = useAction(() => linkOpener.openSubscriptionSettings());
  return (
    <SettingsGroup title="Purchases">
      {purchaseType === 'monthly' && (
        <SettingsRow
          label="Switch to Lifetime"
          icon={CrownIcon}
          iconColor={KIND_COLORS.parcel}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {purchaseType !== 'none' && (
        <SettingsRow
          label="Manage subscription"
          description={
            purchaseType === 'lifetime' ? 'If you also subscribed, cancel that yourself' : undefined
          }
          icon={CardIcon}
          iconColor={KIND_COLORS.trip}
          onPress={openSubscriptions}
        />
      )}
      <SettingsRow
        label="Restore purchases"
        icon={RestartIcon}
        iconColor={KIND_COLORS.place}
        isLoading={isRestoring}
        trailing={null}
        onPress={startRestore}
      />
    </SettingsGroup>
  );
}
