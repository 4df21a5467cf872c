import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';

/** Watches the entitlement, not the purchase call, so a late or approved purchase also counts. */
export function useCloseOnUpgrade(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const { linkOpener } = useServices();
  const purchaseType = useSetting('purchaseType');
  const [initialType] = useState(purchaseType);
  const isUpgraded = purchaseType !== 'none' && purchaseType !== initialType;

  const [offerCancellation] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Pro is yours for life',
      message:
        'Your monthly subscription is not cancelled for you. Cancel it in the store so that you aren’t charged again.',
      confirmLabel: 'Open subscriptions',
      cancelLabel: 'Later',
    });
    if (isConfirmed) await linkOpener.openSubscriptionSettings();
  });

  const handleUpgrade = useEffectEvent(() => {
    navigation.goBack();
    if (initialType === 'monthly') offerCancellation();
    else showToast({ message: 'Welcome to Pro. Every leaf is open.' });
  });

  useEffect(() => {
    if (isUpgraded && isFocused) handleUpgrade();
  }, [isUpgraded, isFocused]);
}
