import { AMBIGUOUS_MARKERS, CURRENCIES } from '@/extraction/lexicon/money-words';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

/** The keys are markers in lower case, and regions in upper case. */
const CURRENCIES_BY_KEY = new Map<string, string[]>();
for (const [code, ...keys] of CURRENCIES.split(',').map((row) => row.trim().split(' '))) {
  for (const key of [code.toLowerCase(), `${code.toLowerCase()}$`, ...keys]) {
    CURRENCIES_BY_KEY.set(key, [...(CURRENCIES_BY_KEY.get(key) ?? []), code]);
  }
}

export interface CurrencyMarker {
  currency: string;
  /** True when the marker may not be a currency at all. */
  isAmbiguous: boolean;
  /** False for an ambiguous marker, and for one of several currencies, such as "$". */
  isExact: boolean;
}

export function getLocaleCurrency(locale: string): string {
  return CURRENCIES_BY_KEY.get(getLocaleRegion(locale))?.[0] ?? 'USD';
}

export function parseCurrencyMarker(text: string, locale: string): CurrencyMarker | null {
  const marker = text.toLowerCase().replace(' ', '');
  const currencies = CURRENCIES_BY_KEY.get(marker);
  if (currencies === undefined) return null;
  const localCurrency = currencies.find((code) => code === getLocaleCurrency(locale));
  const isAmbiguous = localCurrency === undefined && AMBIGUOUS_MARKERS.has(marker);
  const isExact = !isAmbiguous && currencies.length === 1;
  return { currency: localCurrency ?? currencies[0], isAmbiguous, isExact };
}
