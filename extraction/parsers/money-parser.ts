import { parseAmount, type Money } from '@/domain/money';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { parseCurrencyMarker, type CurrencyMarker } from '@/extraction/parsers/currency-table';

interface MoneyMatch {
  money: Money;
  /** The range of the amount together with its currency marker. */
  index: number;
  endIndex: number;
  /** True when the marker may be a unit or a word, as in "6 ft". */
  isAmbiguous: boolean;
}

const SPACE_GROUPED_AMOUNT = /\d{1,3}(?:[ '’]\d{3}(?![\d%+])){1,3}(?:[.,]\d{1,2})?/;
const PUNCTUATED_AMOUNT = /\d+(?:[.,]\d+){0,5}/;
const FRACTION_ONLY_AMOUNT = /(?<=^|[\s$£€])\.\d{2}(?!\d)/;
const AMOUNT = createGlobalPattern(
  composePattern`${SPACE_GROUPED_AMOUNT}|${PUNCTUATED_AMOUNT}|${FRACTION_ONLY_AMOUNT}`,
);

const SYMBOL = /[$£¥฿\u20a0-\u20bf]/;
const WORD = /[^\s\d()*,:;~+-]+?/;
/** Longest form first: "US $", then "Rs.", then a symbol that touches other text. */
const PREFIX_MARKERS = [
  /\b([a-z]{2,3} \$) ?$/i,
  composePattern`(?<=^|[\s(:~+-])(${WORD})\.? ?$`,
  composePattern`(${SYMBOL}) ?$`,
];
const SUFFIX_MARKERS = [
  composePattern`^(?:[.,] ?-{1,2})? ?(${WORD})\.?(?=$|[\s()*,;/!?+-])`,
  composePattern`^ ?(${SYMBOL})(?!\d)`,
];
/** In "Size 10 $ 25" the symbol belongs to the second number. */
const NEXT_AMOUNT = /^ [$£₹] ?\d/;
/** Price-tag spellings: "$24 99", "24€99", "24, 99 €", "99p" and "249:-". */
const PRICE_TAG_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^([$£€] ?[\d,]{1,7})\.? (\d{2})$/, '$1.$2'],
  [/^([\d .]{1,7}?) ?€ ?(\d{2})$|\b(\d{1,6})€(\d{2})\b(?![.,]\d)/, '$1$3,$2$4 €'],
  [/^([\d.]{1,7}), (\d{2})(?= ?\D{1,4}$)/, '$1,$2'],
  [/^(\d{2})p$/i, '£0.$1'],
  [/^([\d ]{1,7}):-$/, '$1 kr'],
];
const MARKER_SEARCH_LENGTH = 12;

type MarkerMatch = CurrencyMarker & { length: number };

function findMarker(text: string, patterns: RegExp[], locale: string): MarkerMatch | null {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    const marker = match && parseCurrencyMarker(match[1], locale);
    if (marker) return { ...marker, length: match[0].length };
  }
  return null;
}

/** The suffix decides in "$20 CAD", but not in "$20 $30", where it starts the next amount. */
function selectMarker(prefix: MarkerMatch | null, suffix: MarkerMatch | null): MarkerMatch | null {
  if (prefix === null || suffix === null) return prefix ?? suffix;
  const isPrefixVague = prefix.isShared || prefix.isAmbiguous;
  return isPrefixVague && !suffix.isShared && !suffix.isAmbiguous ? suffix : prefix;
}

/** Finds each amount that has a currency symbol, code or name. `locale` resolves "$" and "kr". */
export function findMoneyMatches(text: string, locale: string): MoneyMatch[] {
  const matches: MoneyMatch[] = [];
  for (const { 0: amount, index } of findMatches(text, AMOUNT)) {
    const amountEnd = index + amount.length;
    const searchStart = Math.max(matches.at(-1)?.endIndex ?? 0, index - MARKER_SEARCH_LENGTH);
    const followingText = text.slice(amountEnd, amountEnd + MARKER_SEARCH_LENGTH);
    const prefix = findMarker(text.slice(searchStart, index), PREFIX_MARKERS, locale);
    const suffix = NEXT_AMOUNT.test(followingText)
      ? null
      : findMarker(followingText, SUFFIX_MARKERS, locale);
    const marker = selectMarker(prefix, suffix);
    const money = marker && parseAmount(amount, marker.currency);
    if (!money) continue;
    matches.push({
      money,
      index: index - (prefix?.length ?? 0),
      endIndex: amountEnd + (marker === suffix ? marker.length : 0),
      isAmbiguous: marker.isAmbiguous,
    });
  }
  return matches;
}

/** Rewrites a line that holds only a price tag into a form that `findMoneyMatches` reads. */
export function normalizePriceTag(line: string): string {
  const rule = PRICE_TAG_REWRITES.find(([pattern]) => pattern.test(line));
  return rule ? line.replace(...rule) : line;
}

export { parseAmount };
