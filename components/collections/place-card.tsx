import { MapPointIcon } from '@solar-icons/react-native/linear/map-point';
import { memo, type ReactNode } from 'react';

import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { getVisibleFields } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getOpeningStatusText, isOpenNow } from '@/domain/opening-hours';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';

export const PlaceCard = memo(function PlaceCard({ leaf }: { leaf: LeafSummary }): ReactNode {
  const navigation = useAppNavigation();
  const fields = getVisibleFields(leaf, 'place');
  const hours = fields?.hours ?? [];
  const status = useTimeSelector((time) => getOpeningStatusText(hours, time));
  const isOpen = useTimeSelector((time) => isOpenNow(hours, time));
  if (fields === null) return <LeafCard leaf={leaf} />;
  const pinAction = fields.coordinates === null && (
    <CardAction
      icon={MapPointIcon}
      label="Pin"
      leafTitle={leaf.title}
      onPress={() => navigation.navigate('PinPlacement', { leafId: leaf.id })}
    />
  );
  return (
    <LeafCard
      leaf={leaf}
      status={status}
      tone={isOpen ? 'pending' : 'neutral'}
      trailing={pinAction}
    />
  );
});
