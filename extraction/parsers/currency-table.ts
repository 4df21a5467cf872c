import { getLocaleRegion } from '@/extraction/parsers/locale-region';

type CurrencyRow = [code: string, regions: string, markers: string];

/** A marker is a lower-case symbol or word. A shared marker defaults to its first row. */
const CURRENCY_ROWS: CurrencyRow[] = [
  ['USD', 'US', '$ us$ u$s dollar dollars'],
  ['EUR', 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK', '€ euro euros'],
  ['GBP', 'GB', '£'],
  ['INR', 'IN', '₹ ₨ rs rupees'],
  ['AUD', 'AU', '$ a$ au$ dollars'],
  ['CAD', 'CA', '$ c$ ca$ can$ cdn$ dollars'],
  ['NZD', 'NZ', '$ nz$ dollars'],
  ['SGD', 'SG', '$ s$ sg$ dollars'],
  ['HKD', 'HK', '$ hk$'],
  ['JPY', 'JP', '¥ ￥ jp¥ 円 yen'],
  ['CNY', 'CN', '¥ ￥ cn¥ 元 rmb yuan'],
  ['TWD', 'TW', '$ nt$ 元'],
  ['KRW', 'KR', '₩ ￦ 원'],
  ['CHF', 'CH LI', 'fr sfr'],
  ['SEK', 'SE', 'kr kronor'],
  ['NOK', 'NO', 'kr kroner'],
  ['DKK', 'DK', 'kr kroner'],
  ['ISK', 'IS', 'kr'],
  ['PLN', 'PL', 'zł zl'],
  ['CZK', 'CZ', 'kč kc'],
  ['HUF', 'HU', 'ft'],
  ['RON', 'RO', 'lei leu'],
  ['MDL', 'MD', 'lei'],
  ['BGN', '', 'лв'],
  ['HRK', '', 'kn'],
  ['RSD', 'RS', 'din dinar dinara дин'],
  ['BAM', 'BA', 'km'],
  ['MKD', 'MK', 'ден'],
  ['RUB', 'RU', '₽ р руб рублей'],
  ['BYN', 'BY', 'br р руб'],
  ['UAH', 'UA', '₴ грн'],
  ['KZT', 'KZ', '₸ тг тенге'],
  ['GEL', 'GE', '₾'],
  ['AZN', 'AZ', '₼'],
  ['AMD', 'AM', '֏'],
  ['TRY', 'TR', '₺ tl'],
  ['ILS', 'IL', '₪ nis'],
  ['AED', 'AE', 'د.إ dh dhs درهم'],
  ['SAR', 'SA', 'ر.س sr ريال'],
  ['QAR', 'QA', 'ر.ق'],
  ['KWD', 'KW', 'د.ك kd'],
  ['BHD', 'BH', 'د.ب'],
  ['OMR', 'OM', 'ر.ع'],
  ['JOD', 'JO', 'د.ا'],
  ['IRR', 'IR', '﷼ ریال'],
  ['EGP', 'EG', 'e£ ج.م جنيه'],
  ['MAD', 'MA', 'dh dhs درهم'],
  ['TND', 'TN', 'dt'],
  ['ZAR', 'ZA', 'r'],
  ['NGN', 'NG', '₦'],
  ['GHS', 'GH', '₵ gh₵'],
  ['KES', 'KE', 'ksh'],
  ['XOF', 'CI SN', 'cfa fcfa'],
  ['PKR', 'PK', '₨ rs'],
  ['LKR', 'LK', '₨ rs'],
  ['NPR', 'NP', '₨ rs'],
  ['BDT', 'BD', '৳ tk'],
  ['THB', 'TH', '฿ baht บาท'],
  ['VND', 'VN', '₫ đ vnđ'],
  ['IDR', 'ID', 'rp'],
  ['MYR', 'MY', 'rm'],
  ['PHP', 'PH', '₱'],
  ['BRL', 'BR', 'r$'],
  ['MXN', 'MX', '$ mx$ pesos'],
  ['ARS', 'AR', '$ ar$ pesos'],
  ['CLP', 'CL', '$ pesos'],
  ['COP', 'CO', '$ col$ pesos'],
  ['UYU', 'UY', '$ $u pesos'],
  ['DOP', 'DO', 'rd$'],
  ['PEN', 'PE', 's/'],
  ['PYG', 'PY', '₲ gs'],
  ['BOB', 'BO', 'bs'],
  ['GTQ', 'GT', 'q'],
  ['CRC', 'CR', '₡'],
];

/** Markers that are also units, words or model names, as in "6 ft" and "Try 3". */
const AMBIGUOUS_MARKERS = new Set(
  'amd bam bob br bs cop dh din dt fr ft gel gs kd km kn mad pen php q r rm ron rub sr tk try'.split(
    ' ',
  ),
);

const CURRENCIES_BY_MARKER = new Map<string, string[]>();
for (const [code, , markers] of CURRENCY_ROWS) {
  const lowerCaseCode = code.toLowerCase();
  for (const marker of [lowerCaseCode, `${lowerCaseCode}$`, ...markers.split(' ')]) {
    CURRENCIES_BY_MARKER.set(marker, [...(CURRENCIES_BY_MARKER.get(marker) ?? []), code]);
  }
}

export function getLocaleCurrency(locale: string): string {
  const region = getLocaleRegion(locale);
  return CURRENCY_ROWS.find(([, regions]) => regions.includes(region))?.[0] ?? 'USD';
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
    isAmbiguous: !isLocal && AMBIGUOUS_MARKERS.has(marker),
  };
}
