import { AMBIGUOUS_MARKERS, CURRENCIES } from '@/extraction/lexicon/money-words';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const CURRENCY_ROWS = CURRENCIES.split(',').map((row) => row.trim().split(' '));

const CURRENCIES_BY_MARKER = new Map<string, string[]>();
for (const [code, ...markers] of CURRENCY_ROWS) {
  const lowerCaseCode = code.toLowerCase();
  for (const marker of [lowerCaseCode, `${lowerCaseCode}$`, ...markers]) {
    CURRENCIES_BY_MARKER.set(marker, [...(CURRENCIES_BY_MARKER.get(marker) ?? []), code]);
  }
}

export function getLocaleCurrency(locale: string): string {
  const region = getLocaleRegion(locale);
  return CURRENCY_ROWS.find((row) => row.includes(region))?.[0] ?? 'USD';
}

export interface CurrencyMarker {
  currency: string;
  /** True for a marker of several currencies, such as "$". */
  isShared: boolean;
  /** True when the marker may not be a currency at all. */
  isAmbiguous: boolean;
}

export function parseCurrencyMarker(text: string, locale: string): CurrencyMarker | null {
  const marker = text.toLowerCase().replace(' ', '');
  const currencies = CURRENCIES_BY_MARKER.get(marker);
  if (currencies === undefined) return null;
  const localeCurrency = getLocaleCurrency(locale);
  const isLocal = currencies.includes(localeCurrency);
  return {
    currency: isLocal ? localeCurrency : currencies[0],
    isShared: currencies.length > 1,
    isAmbiguous: !isLocal && AMBIGUOUS_MARKERS.split(' ').includes(marker),
  };
}
