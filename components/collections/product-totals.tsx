import type { ReactNode } from 'react';

import { CollectionSummary } from '@/components/collections/collection-summary';
import { formatTotals, getVisibleFields, sumProductPrices } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useGetSavedTotalsQuery } from '@/store/api/leaf-api';

interface ProductTotalsProps {
  /** All active products. */
  products: readonly LeafSummary[];
  /** How many of them are in the list below. */
  listedCount: number;
}

function getFootnote({ products, listedCount }: ProductTotalsProps): string {
  const unlistedCount = products.length - listedCount;
  const excludedCount = products.filter((leaf) => !getVisibleFields(leaf, 'product')?.price).length;
  const sentences = [
    'Saved is what you decided not to buy.',
    unlistedCount > 0 && `The total includes ${unlistedCount} on other branches.`,
    excludedCount > 0 && `Not counted: ${excludedCount} private or without a price.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ProductTotals(props: ProductTotalsProps): ReactNode {
  const locale = useTimeSelector((time) => time.locale);
  const { data: savedTotals } = useGetSavedTotalsQuery();
  const totals = sumProductPrices(props.products);
  const currency = (totals.at(0) ?? savedTotals?.at(0))?.currency ?? null;
  const figures = [
    { label: 'Total', value: formatTotals(totals, currency, locale) },
    { label: 'Saved', value: savedTotals ? formatTotals(savedTotals, currency, locale) : '–' },
  ];
  return <CollectionSummary kind="product" figures={figures} footnote={getFootnote(props)} />;
}
