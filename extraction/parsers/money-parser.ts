import { parseAmount, type Money } from '@/domain/money';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { FACTORS_BY_SCALE_WORD } from '@/extraction/lexicon/money-words';
import { parseCurrencyMarker, type CurrencyMarker } from '@/extraction/parsers/currency-table';
import { getSpan } from '@/extraction/parsers/dates/date-token';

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
const SCALE_WORD = new RegExp([...FACTORS_BY_SCALE_WORD.keys()].join('|'));
/** In "$20 M" the letter is a size, while in "$1.2 M" it is a scale. */
const SCALE = composePattern`(?: (?![lmb]\b)|(?<=\.\d|₹ ?[\d.]{1,5}) )?${SCALE_WORD}(?![a-zà-ž\d&-])(?:\.(?= ))?`;
/** In "₹8 - 12 lakh" the word applies to both numbers. */
const RANGE_SCALE = composePattern`(?<!\d{3})(?= ?- ?\D{0,4}[\d.]+(?<rangeScale>${SCALE}))`;
const AMOUNT = createGlobalPattern(
  composePattern`(?<number>${SPACE_GROUPED_AMOUNT}|${PUNCTUATED_AMOUNT}|${FRACTION_ONLY_AMOUNT})(?:(?<scale>${SCALE})|${RANGE_SCALE}|)`,
);

const SYMBOL = /[$£¥฿\u20a0-\u20bf]/;
const WORD = /[^\s\d（()*,:;~+-]+?/;
/** Longest form first: "US $", then "Rs.", then a symbol that touches other text. */
const PREFIX_MARKERS = [
  /\b([a-z]{2,3} \$) ?$/i,
  composePattern`(?<=^|[\s(:~+-])(${WORD})\.? ?$`,
  composePattern`(${SYMBOL}) ?$`,
];
const SUFFIX_MARKERS = [
  composePattern`^(?:[.,] ?-{1,2})? ?(${WORD})\.?(?=$|[\s（()*,;/!?+-])`,
  composePattern`^ ?(${SYMBOL})(?!\d)`,
];
/** In "Size 10 $ 25" the symbol belongs to the second number. */
const NEXT_AMOUNT = /^ [$£₹] ?\d/;
/** The spellings of price tags, each with its plain form. "{1}" is the first group. */
const PRICE_TAG_REWRITES: [pattern: RegExp, replacement: string][] = [
  // "$24 99", "$24. 99", "$24 .99" and "£24·99"
  [
    /([a-z]{0,2}[$£€]) ?(\d+(?:,\d{3})?)(?:[.,]? | \. ?|·|(?<=,\d{3}))(\d\d)[p¢]?(?=$| ?[$£€(/]| (?:each|ea|was|list)\b)/gi,
    '{1}{2}.{3}',
  ],
  // "$24⁹⁹" and "24⁹⁹ €"
  [
    /((?:[a-z]{0,2}[$£€] ?)?)(\d[\d.,]{0,9}?)[.,]? ?([⁰¹²³⁴-⁹]{2})((?: ?[^\s\d]{1,3})?)/gi,
    '{1}{2}.{3}{4}',
  ],
  // "24€99" and "24 euros 99"
  [
    /(?<![\d.,€] ?)(\d{1,3}(?:[ .]?\d{3})?) ?(?:€ ?(?=\d\d$)|€|euros? (?=\d\d$))(\d\d)\b(?![.,]\d| ?[€%])/gi,
    '{1},{2} €',
  ],
  // "24, 99 €", "24'99 €" and "24 99 €"
  [/(?<![\d.,])([\d.]{1,7})(?:, | ,|'|(?<=^[\d.]+) )(\d\d) ?(€|zł|kč|kr|lei)/gi, '{1},{2} {3}'],
  // In "$3.499/gal" three digits are a fraction, and a fourth makes that unambiguous.
  [/([$£]) ?(\d\.\d{3})(?= ?(?:\/|per |each))/gi, '{1}{2}0'],
  [/(\d+) dollars?(?: and)? (\d\d) cents/gi, '$ {1}.{2}'],
  [/(?<![\w.:-]|\d )(\d\d)p(?=$| each)(?<!1[0-2]p)/gi, '£0.{1}'],
  [/(?<![\w.]|(?:\d|dollars?|and) )(\d\d) ?(?:¢|cents\b)/gi, '$0.{1}'],
  [/(?<![\d.,])(\d{1,3}(?: ?\d{3})?):-/g, '{1} kr'],
];
const PRICE_TAG_HINT = /[$£€¢⁰¹²³⁴-⁹]|\d(?:p|:-|[ ,']+\d| euro| cents)/i;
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

function parseScaledAmount(number: string, scaleWord: string, currency: string): Money | null {
  const factor = FACTORS_BY_SCALE_WORD.get(scaleWord.toLowerCase().replace(/[ .]/g, '')) ?? 1;
  const majorUnits = factor * Number(number.replace(/,(?=\d{3})| /g, '').replace(',', '.'));
  return parseAmount(majorUnits.toFixed(0), currency);
}

function findMarkedAmounts(text: string, locale: string): MoneyMatch[] {
  const matches: MoneyMatch[] = [];
  for (const { 0: amount, index, groups = {} } of findMatches(text, AMOUNT)) {
    const { number, rangeScale, scale = rangeScale } = groups;
    const amountEnd = index + amount.length;
    const searchStart = Math.max(matches.at(-1)?.endIndex ?? 0, index - MARKER_SEARCH_LENGTH);
    const followingText = text.slice(amountEnd, amountEnd + MARKER_SEARCH_LENGTH);
    const prefix = findMarker(text.slice(searchStart, index), PREFIX_MARKERS, locale);
    const suffix = NEXT_AMOUNT.test(followingText)
      ? null
      : findMarker(followingText, SUFFIX_MARKERS, locale);
    const marker = selectMarker(prefix, suffix);
    if (marker === null) continue;
    const { currency, isAmbiguous } = marker;
    const money = scale
      ? parseScaledAmount(number, scale, currency)
      : parseAmount(number, currency);
    const endIndex = amountEnd + (marker === suffix ? marker.length : 0);
    if (money) matches.push({ money, index: index - (prefix?.length ?? 0), endIndex, isAmbiguous });
  }
  return matches;
}

function findPriceTags(text: string, locale: string): MoneyMatch[] {
  return PRICE_TAG_REWRITES.flatMap(([pattern, replacement]) =>
    findMatches(text, pattern).flatMap((match) => {
      const plainText = replacement.replace(/\{(\d)\}/g, (_, group) =>
        match[group].normalize('NFKC'),
      );
      return findMarkedAmounts(plainText, locale).map((amount) => ({
        ...amount,
        ...getSpan(match),
      }));
    }),
  );
}

/** Finds each amount that has a currency symbol, code or name. `locale` resolves "$" and "kr". */
export function findMoneyMatches(text: string, locale: string): MoneyMatch[] {
  const tags = PRICE_TAG_HINT.test(text) ? findPriceTags(text, locale) : [];
  const amounts = findMarkedAmounts(text, locale).filter(
    ({ index, endIndex }) => !tags.some((tag) => tag.index < endIndex && index < tag.endIndex),
  );
  return [...tags, ...amounts].sort((first, second) => first.index - second.index);
}
