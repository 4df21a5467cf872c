import type { ProductId } from '@/services/billing';

interface ProductText {
  name: string;
  /** Follows the price. */
  period: string;
  getActionLabel(displayPrice: string): string;
  terms: string;
}

export const PRODUCT_TEXT: Record<ProductId, ProductText> = {
  monthly: {
    name: 'Monthly',
    period: 'a month',
    getActionLabel: (displayPrice) => `Subscribe for ${displayPrice} a month`,
    terms: 'Renews every month until you cancel.',
  },
  lifetime: {
    name: 'Lifetime',
    period: 'paid once',
    getActionLabel: (displayPrice) => `Buy once for ${displayPrice}`,
    terms: 'One payment. Nothing renews.',
  },
};
