import { TagPriceIcon } from '@solar-icons/react-native/bold/tag-price';
import type { ReactNode } from 'react';

import { ERROR_MESSAGES, type ErrorMessage } from '@/components/feedback/error-messages';
import { NoticeBanner } from '@/components/ui/notice-banner';
import {
  formatPriceChange,
  isPriceDrop,
  type PriceCheck,
  type PriceFailure,
} from '@/domain/price-check';
import { useTimeSelector } from '@/hooks/use-time-selector';

const FAILURE_MESSAGES: Record<PriceFailure, ErrorMessage> = {
  offline: ERROR_MESSAGES.offline,
  unreadable: {
    title: 'Couldn’t read the price',
    message: 'The store didn’t give one, so the last price stays. Open the store page to see it.',
  },
  currencyMismatch: {
    title: 'The store uses another currency',
    message: 'The two prices can’t be compared, so the last price stays.',
  },
  ambiguous: {
    title: 'The store lists several prices',
    message: 'The last price stays. Open the store page to see yours.',
  },
};

export function PriceCheckNotice({ check }: { check: PriceCheck }): ReactNode {
  const locale = useTimeSelector((time) => time.locale);
  if (check.status !== 'read')
    return <NoticeBanner tone="due" {...FAILURE_MESSAGES[check.status]} />;
  const isDrop = isPriceDrop(check);
  return (
    <NoticeBanner
      icon={TagPriceIcon}
      tone={isDrop ? 'pending' : 'neutral'}
      title={isDrop ? 'Price drop' : 'Price checked'}
      message={formatPriceChange(check, locale)}
    />
  );
}
