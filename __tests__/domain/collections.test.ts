import {
  formatProductPrice,
  formatTotals,
  sortByReadingTime,
  sumProductPrices,
} from '@/domain/collections';
import { createFields } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createMoney } from '@/domain/money';
import { buildSummary } from '@/test/leaf-builders';

function buildProduct(amount: number, currency: string, isSensitive = false): LeafSummary {
  return buildSummary({
    kind: 'product',
    isSensitive,
    fields: { price: createMoney(amount, currency) },
  });
}

describe('sumProductPrices', () => {
  it('keeps an exact total for each currency', () => {
    const leaves = [buildProduct(0.1, 'USD'), buildProduct(15, 'EUR'), buildProduct(0.2, 'USD')];
    expect(formatTotals(sumProductPrices(leaves), null, 'en-US')).toBe('€15 + $0.30');
  });

  it('counts the checked price of a product without an imported one', () => {
    const lastPrice = createMoney(15, 'USD');
    expect(sumProductPrices([buildSummary({ kind: 'product', fields: { lastPrice } })])).toEqual([
      lastPrice,
    ]);
  });

  it('omits a sensitive product', () => {
    expect(sumProductPrices([buildProduct(20, 'USD', true)])).toEqual([]);
  });

  it('omits a product without a price', () => {
    expect(sumProductPrices([buildSummary({ kind: 'product' })])).toEqual([]);
  });
});

describe('formatProductPrice', () => {
  it('shows the checked price of a product without an imported one', () => {
    const fields = createFields('product', { lastPrice: createMoney(15, 'USD') });
    expect(formatProductPrice(fields, 'en-US')).toBe('$15');
  });

  it('appends a price that has changed', () => {
    const fields = createFields('product', {
      price: createMoney(20, 'USD'),
      lastPrice: createMoney(15, 'USD'),
    });
    expect(formatProductPrice(fields, 'en-US')).toBe('$20 · now $15');
  });
});

describe('sortByReadingTime', () => {
  it('sorts ascending, with unknown lengths last', () => {
    const leaves = [null, 12, 3].map((minutes) =>
      buildSummary({ kind: 'article', title: String(minutes), fields: { minutes } }),
    );
    expect(sortByReadingTime(leaves).map(({ title }) => title)).toEqual(['3', '12', 'null']);
  });
});
