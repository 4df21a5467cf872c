import { formatMoney, type Money } from '@/domain/money';

const MIN_DROP_PERCENT = 1;

export interface SuccessfulPriceCheck {
  status: 'read';
  price: Money;
  previousPrice: Money | null;
}

export type PriceFailure =
  'offline' | 'unreadable' | 'productNotFound' | 'currencyMismatch' | 'ambiguous';
export type PriceCheck = SuccessfulPriceCheck | { status: PriceFailure };

/** A page lists a price for each variant, so this takes the one nearest to `previousPrice`. */
export function comparePrices(pagePrices: Money[], previousPrice: Money | null): PriceCheck {
  if (pagePrices.length === 0) return { status: 'productNotFound' };
  const { currency, minorUnits: previousAmount } = previousPrice ?? pagePrices[0];
  const amounts = pagePrices
    .filter((price) => price.currency === currency)
    .map(({ minorUnits }) => minorUnits)
    .sort((first, second) => first - second);
  if (amounts.length === 0) return { status: 'currencyMismatch' };
  const minorUnits = Math.min(Math.max(previousAmount, amounts[0]), amounts[amounts.length - 1]);
  // With `previousAmount` between two variants, the direction of the change is unknown.
  if (!amounts.includes(minorUnits)) return { status: 'ambiguous' };
  return { status: 'read', price: { minorUnits, currency }, previousPrice };
}

export function isPriceDrop({ price, previousPrice }: SuccessfulPriceCheck): boolean {
  if (previousPrice === null) return false;
  return price.minorUnits * 100 <= previousPrice.minorUnits * (100 - MIN_DROP_PERCENT);
}

/** Returns "Down to $80 from $100", "Up to $120 from $100" or "Still $100". */
export function formatPriceChange(
  { price, previousPrice }: SuccessfulPriceCheck,
  locale: string,
): string {
  const priceText = formatMoney(price, locale);
  if (previousPrice === null) return `Now ${priceText}`;
  if (price.minorUnits === previousPrice.minorUnits) return `Still ${priceText}`;
  const direction = price.minorUnits < previousPrice.minorUnits ? 'Down' : 'Up';
  return `${direction} to ${priceText} from ${formatMoney(previousPrice, locale)}`;
}
