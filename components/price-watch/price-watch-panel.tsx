import { RefreshIcon } from '@solar-icons/react-native/bold/refresh';
import { TagPriceIcon } from '@solar-icons/react-native/bold/tag-price';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { reportPriceCheck } from '@/components/price-watch/report-price-check';
import { ReminderOffNotice } from '@/components/reminders/reminder-off-notice';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { isWebUrl } from '@/domain/leaves/primary-action';
import { formatMoney } from '@/domain/money';
import { isHomePageUrl } from '@/domain/price-watch/product-match';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { checkPrice, setPriceWatched } from '@/workflows/price-watch';

/** Renders nothing for a product without a store link. */
export function PriceWatchPanel({ leaf }: { leaf: LeafOfKind<'product'> }): ReactNode {
  const { storeUrl, isPriceWatched, price, lastPrice } = leaf.fields;
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  const locale = useLocale();
  const requirePro = useRequirePro();
  const runCheck = useWorkflow(checkPrice);
  const saveWatched = useWorkflow(setPriceWatched);
  const [startCheck, isChecking] = useAction(async () => {
    if (requirePro('priceWatch')) reportPriceCheck(await runCheck(leaf.id), locale);
  });
  const [changeWatched] = useAction(async (isWatched: boolean) => {
    if (requirePro('priceWatch')) await saveWatched(leaf.id, isWatched);
  });
  if (storeUrl === null || !isWebUrl(storeUrl)) return null;
  if (isPro && isHomePageUrl(storeUrl)) {
    return (
      <NoticeBanner
        message="This link is only the shop’s home page. To watch the price, add the product’s own link."
        action={{
          label: 'Change the link',
          onPress: () => navigation.navigate('EditLeaf', { leafId: leaf.id }),
        }}
      />
    );
  }

  const hasPriceChanged =
    price !== null && lastPrice !== null && price.minorUnits !== lastPrice.minorUnits;
  return (
    <>
      <SettingsGroup>
        <SwitchRow
          label="Watch price"
          description="Looks for a drop each time you open the store page"
          icon={TagPriceIcon}
          iconColor={KIND_COLORS.product}
          hasProTag={!isPro}
          value={isPro && isPriceWatched}
          onValueChange={changeWatched}
        />
        <SettingsRow
          label="Check price"
          description={
            hasPriceChanged
              ? `${formatMoney(price, locale)} when you caught it`
              : 'Reads it from the store page now'
          }
          icon={RefreshIcon}
          iconColor={KIND_COLORS.product}
          hasProTag={!isPro}
          isLoading={isChecking}
          trailing={null}
          onPress={startCheck}
        />
      </SettingsGroup>
      {isPro && isPriceWatched && (
        <ReminderOffNotice
          type="priceDrop"
          message="Price drop alerts are off, so you won’t hear of a drop."
        />
      )}
    </>
  );
}
