import type { LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatMoney, type Money } from '@/domain/money';

/** The kinds whose branch has its own view, which can be opened before the branch exists. */
export const COLLECTION_KINDS = ['recipe', 'place', 'product', 'article'] as const;

export function isCollectionKind(value: string): boolean {
  return COLLECTION_KINDS.some((kind) => kind === value);
}

/** Returns null for a leaf of another kind, and for one whose details are redacted. */
export function getVisibleFields<Kind extends LeafKind>(
  { details }: LeafSummary,
  kind: Kind,
): LeafFields<Kind> | null {
  return details?.kind === kind ? (details.fields as LeafFields<Kind>) : null;
}

export function getMadeCount(leaf: LeafSummary): number {
  return getVisibleFields(leaf, 'recipe')?.madeCount ?? 0;
}

export function formatMadeCount(madeCount: number): string {
  return ['Not made yet', 'Made once', 'Made twice'][madeCount] ?? `Made ${madeCount} times`;
}

export function getReadingMinutes(leaf: LeafSummary): number | null {
  return getVisibleFields(leaf, 'article')?.minutes ?? null;
}

/** Returns a copy with the shortest article first, and those of unknown length last. */
export function sortByReadingTime(leaves: readonly LeafSummary[]): LeafSummary[] {
  const getKey = (leaf: LeafSummary): number => getReadingMinutes(leaf) ?? Number.MAX_SAFE_INTEGER;
  return [...leaves].sort((first, second) => getKey(first) - getKey(second));
}

/** Returns the price that the totals count: the imported one, else the checked one. */
export function getCountedPrice(leaf: LeafSummary): Money | null {
  const fields = getVisibleFields(leaf, 'product');
  return fields && (fields.price ?? fields.lastPrice);
}

/** Returns one total for each currency, in order of currency code. */
export function sumProductPrices(leaves: readonly LeafSummary[]): Money[] {
  const totals = new Map<string, number>();
  for (const leaf of leaves) {
    const price = getCountedPrice(leaf);
    if (price) totals.set(price.currency, (totals.get(price.currency) ?? 0) + price.minorUnits);
  }
  return Array.from(totals, ([currency, minorUnits]) => ({ currency, minorUnits })).sort(
    (first, second) => (first.currency < second.currency ? -1 : 1),
  );
}

/** Returns "$50 + €20". Without totals it returns zero, in `defaultCurrency` if there is one. */
export function formatTotals(
  totals: readonly Money[],
  defaultCurrency: string | null,
  locale: string,
): string {
  if (totals.length > 0) return totals.map((total) => formatMoney(total, locale)).join(' + ');
  return defaultCurrency ? formatMoney({ minorUnits: 0, currency: defaultCurrency }, locale) : '0';
}

/** Leads with the price that the total counts: "$20", or "$20 · now $15" after a price check. */
export function formatProductPrice(
  { price, lastPrice }: LeafFields<'product'>,
  locale: string,
): string {
  if (price === null) return lastPrice === null ? 'No price' : formatMoney(lastPrice, locale);
  const text = formatMoney(price, locale);
  const hasChanged = lastPrice !== null && lastPrice.minorUnits !== price.minorUnits;
  return hasChanged ? `${text} · now ${formatMoney(lastPrice, locale)}` : text;
}
