import type { ReactNode } from 'react';

import { CollectionSummary } from '@/components/collections/collection-summary';
import { formatTotals, getCountedPrice, sumProductPrices } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useLocale } from '@/hooks/use-locale';
import { useGetSavedTotalsQuery } from '@/store/api/leaf-api';

function getFootnote(products: readonly LeafSummary[]): string {
  const excludedCount = products.filter((leaf) => getCountedPrice(leaf) === null).length;
  const sentences = [
    'Saved is what you decided not to buy.',
    excludedCount > 0 && `Not counted: ${excludedCount} private or without a price.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ProductTotals({ products }: { products: readonly LeafSummary[] }): ReactNode {
  const locale = useLocale();
  const { data: savedTotals } = useGetSavedTotalsQuery();
  const totals = sumProductPrices(products);
  const currency = (totals.at(0) ?? savedTotals?.at(0))?.currency ?? null;
  const figures = [
    { label: 'Total', value: formatTotals(totals, currency, locale) },
    { label: 'Saved', value: savedTotals ? formatTotals(savedTotals, currency, locale) : '–' },
  ];
  return <CollectionSummary kind="product" figures={figures} footnote={getFootnote(products)} />;
}
