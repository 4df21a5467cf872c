import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import { memo, type ReactNode } from 'react';

import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { formatProductPrice, getVisibleFields } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatTimeSince } from '@/domain/time/relative-time';
import { useLocale } from '@/hooks/use-locale';
import { useTimeSelector } from '@/hooks/use-time-selector';

interface ProductCardProps {
  leaf: LeafSummary;
  onResolve(leaf: LeafSummary): void;
}

export const ProductCard = memo(function ProductCard({
  leaf,
  onResolve,
}: ProductCardProps): ReactNode {
  const locale = useLocale();
  const ageText = useTimeSelector((time) => formatTimeSince(leaf.importedAt, time));
  const fields = getVisibleFields(leaf, 'product');
  if (fields === null) return <LeafCard leaf={leaf} />;
  return (
    <LeafCard
      leaf={leaf}
      subtitle={`Caught ${ageText}`}
      status={formatProductPrice(fields, locale)}
      trailing={
        <CardAction
          icon={CheckCircleIcon}
          label="Decide"
          leafTitle={leaf.title}
          onPress={() => onResolve(leaf)}
        />
      }
    />
  );
});
