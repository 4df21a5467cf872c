import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/ui/notice-banner';
import type { Leaf } from '@/domain/leaves/leaf';
import { getFreeAccessEndAt } from '@/domain/leaves/leaf-access';
import { formatTimestamp } from '@/domain/time/relative-time';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';

export function FreeAccessNotice({ leaf }: { leaf: Leaf }): ReactNode {
  const navigation = useAppNavigation();
  const endText = useTimeSelector((time) => formatTimestamp(getFreeAccessEndAt(leaf), time));
  return (
    <NoticeBanner
      icon={ClockCircleIcon}
      message={`This leaf locks ${endText}.`}
      action={{
        label: 'Keep it open with Pro',
        onPress: () => navigation.navigate('Paywall', { feature: 'leafAccess' }),
      }}
    />
  );
}
