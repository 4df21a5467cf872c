import { showToast } from '@/components/ui/toast';
import {
  formatPriceChange,
  isPriceDrop,
  type PriceCheck,
  type PriceFailure,
} from '@/domain/price-watch/price-check';

const FAILURE_MESSAGES: Record<PriceFailure, string> = {
  offline: 'You’re offline. Connect and check again.',
  unreadable: 'Couldn’t read the price. Open the store page to see it.',
  productNotFound: 'The link doesn’t lead to this product. Edit the leaf to change it.',
  currencyMismatch: 'The store uses another currency, so the prices can’t be compared.',
  ambiguous: 'The store lists several prices. Open its page to see yours.',
};

export function reportPriceCheck(check: PriceCheck, locale: string): void {
  if (check.status !== 'read')
    return showToast({ type: 'error', message: FAILURE_MESSAGES[check.status] });
  showToast({
    type: isPriceDrop(check) ? 'success' : 'info',
    message: formatPriceChange(check, locale),
  });
}
