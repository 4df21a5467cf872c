import { z } from 'zod';

import { memoizeFunction } from '@/domain/memoize-function';

export const moneySchema = z.object({
  minorUnits: z.int().nonnegative(),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type Money = z.infer<typeof moneySchema>;

// Stored amounts depend on these ISO 4217 exponents, so they must not vary with the phone's Intl data.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getCurrencyExponent(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function createMoney(majorUnits: number, currency: string): Money {
  return { minorUnits: Math.round(majorUnits * 10 ** getCurrencyExponent(currency)), currency };
}

const AMOUNT_TEXT = /^[.,]?\d[\d '’.,]*$/;
/** The last separator of "0.125", "1299.000" and "1,299.000" cannot group thousands. */
const NON_GROUPING_TEXT = /^(?:0?|\d{4,})[.,]\d{3}$|,\d+\.\d+$|\.\d+,\d+$/;
const MAX_MAJOR_UNITS = 1e12;

/** Reads "1,299.00", "1.299,00", "1 299" and "1,29,999". Returns null for any other text. */
export function parseAmount(text: string, currency: string): Money | null {
  if (!AMOUNT_TEXT.test(text)) return null;
  const groups = text.replace(/[ '’]/g, '').split(/[.,]/);
  const lastGroup = groups[groups.length - 1];
  const allowsThreeDecimals = getCurrencyExponent(currency) === 3 || NON_GROUPING_TEXT.test(text);
  const hasFraction = groups.length > 1 && (lastGroup.length !== 3 || allowsThreeDecimals);
  const majorUnits = Number(
    hasFraction ? `${groups.slice(0, -1).join('')}.${lastGroup}` : groups.join(''),
  );
  return majorUnits < MAX_MAJOR_UNITS ? createMoney(majorUnits, currency) : null;
}

export function getMajorUnits({ minorUnits, currency }: Money): number {
  return minorUnits / 10 ** getCurrencyExponent(currency);
}

/** `key` holds the locale, the currency and the number of fraction digits. */
const getFormatter = memoizeFunction((key: string) => {
  const [locale, currency, fractionDigits] = key.split(' ');
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: Number(fractionDigits),
    maximumFractionDigits: Number(fractionDigits),
  });
});

export function formatMoney(money: Money, locale: string): string {
  const majorUnits = getMajorUnits(money);
  const fractionDigits = Number.isInteger(majorUnits) ? 0 : getCurrencyExponent(money.currency);
  return getFormatter(`${locale} ${money.currency} ${fractionDigits}`).format(majorUnits);
}
