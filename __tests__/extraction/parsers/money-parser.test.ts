import { createMoney, parseAmount } from '@/domain/money';
import { findMoneyMatches } from '@/extraction/parsers/money-parser';

const findAmounts = (text: string, locale = 'en-US') =>
  findMoneyMatches(text, locale).map(({ money }) => money);

describe('findMoneyMatches', () => {
  it.each([
    ['$1,249.50', 1249.5, 'USD'],
    ['Now only £8.', 8, 'GBP'],
    ['1.249,50 €', 1249.5, 'EUR'],
    ['12 480,- Kč', 12480, 'CZK'],
    ["CHF 1'249.50", 1249.5, 'CHF'],
    ['₹1,24,950', 124950, 'INR'],
    ['Rs.850/-', 850, 'INR'],
    ['¥12,800', 12800, 'JPY'],
    ['KWD 4.250', 4.25, 'KWD'],
    ['AU $64', 64, 'AUD'],
    ['$64 cad', 64, 'CAD'],
    ['R$ 89,90', 89.9, 'BRL'],
    ['2 490 руб.', 2490, 'RUB'],
    ['$.45', 0.45, 'USD'],
    ['Size 10 $ 25', 25, 'USD'],
    ['$20 100% cotton', 20, 'USD'],
  ])('reads %j', (text, majorUnits, currency) => {
    expect(findAmounts(text)).toEqual([createMoney(majorUnits, currency)]);
  });

  it.each([
    ['$24 99', 24.99, 'USD'],
    ['$1,024⁹⁹', 1024.99, 'USD'],
    ['24€99', 24.99, 'EUR'],
    ['$2.879/gal', 2.88, 'USD'],
    ['UGX 48,000', 48000, 'UGX'],
    ['24, 99 €', 24.99, 'EUR'],
    ['85p', 0.85, 'GBP'],
    ['79¢', 0.79, 'USD'],
    ['249:-', 249, 'SEK'],
  ])('reads the price tag %j', (text, majorUnits, currency) => {
    expect(findAmounts(text)).toEqual([createMoney(majorUnits, currency)]);
  });

  it.each([
    ['Rs. 8.75 lakh', 875_000, 'INR'],
    ['₹2.125 crore', 21_250_000, 'INR'],
    ['$35k', 35_000, 'USD'],
    ['£1.4M', 1_400_000, 'GBP'],
    ['1,3 Mio. €', 1_300_000, 'EUR'],
    ['2.5万円', 25_000, 'JPY'],
  ])('applies the scale word of %j', (text, majorUnits, currency) => {
    expect(findAmounts(text)).toEqual([createMoney(majorUnits, currency)]);
  });

  it('does not read a clothing size as a scale word', () => {
    expect(findAmounts('$20 M')).toEqual([createMoney(20, 'USD')]);
  });

  it.each([
    ['$5', 'en-AU', 'AUD'],
    ['$5', 'en-GB', 'USD'],
    ['5 kr', 'da-DK', 'DKK'],
  ])('resolves %j in locale %s to %s', (text, locale, currency) => {
    expect(findAmounts(text, locale)).toEqual([createMoney(5, currency)]);
  });

  it.each(['€20 €30', '20 € 30 €', '€ 20 € 30'])('separates the amounts in %j', (text) => {
    expect(findAmounts(text)).toEqual([createMoney(20, 'EUR'), createMoney(30, 'EUR')]);
  });

  it('ignores numbers without a currency', () => {
    expect(findAmounts('4.7 (1,204 reviews), 20% off')).toEqual([]);
  });

  it('marks a currency that is also a unit as ambiguous', () => {
    expect(findMoneyMatches('6 ft cable', 'en-US')).toMatchObject([{ isAmbiguous: true }]);
  });
});

describe('parseAmount', () => {
  it.each(['', 'free', '-5', '1e3', '99999999999999999999'])('returns null for %j', (text) => {
    expect(parseAmount(text, 'USD')).toBeNull();
  });
});
