import { parseAmount, type Money } from '@/domain/money';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { FACTORS_BY_SCALE_WORD } from '@/extraction/lexicon/money-words';
import { parseCurrencyMarker, type CurrencyMarker } from '@/extraction/parsers/currency-table';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

/** The span includes the currency marker. An ambiguous marker may be a unit, as in "6 ft". */
type MoneyMatch = TextSpan & { money: Money; isAmbiguous: boolean };
type MarkerMatch = CurrencyMarker & { length: number };

const MARKER_SEARCH_LENGTH = 12;
const NUMBER =
  /\d{1,3}(?:[ '’]\d{3}(?![\d%+])){1,3}(?:[.,]\d{1,2})?|\d+(?:[.,]\d+){0,5}|(?<=^|[\s$£€])\.\d\d\b/;
/** Price tags set their cents apart: "$24⁹⁹", "$24 99", "24€99" and "24, 99 €". */
const CENTS =
  /[.,]?[⁰¹²³⁴-⁹]{2}|(?:[.,·'€] ?| [.,]|(?<=(?:^|[$£€] ?)[\d,]+) )\d\d(?=$| ?[$£€(/]| (?:ea|was|list|z[łl]|k[čr]))/;
/** "85p" and "79¢", but not the time "10p". */
const MINOR_UNIT = /(?<=(?:^| )\d\d)(?:(?<!1[0-2])p(?=$| each)|¢)/;
/** In "$20 M" the letter is a size, while in "$1.2 M" it is a scale. */
const SCALE = composePattern`(?: (?![lmb]\b)|(?<=\.\d+) )?${new RegExp([...FACTORS_BY_SCALE_WORD.keys()].join('|'))}(?![a-zà-ž\d&-])(?:\.(?= ))?`;
/** In "₹8 - 12 lakh" the scale applies to both numbers. */
const RANGE_SCALE = composePattern`(?<!\d{3})(?= ?- ?\D{0,4}[\d.]+(?<rangeScale>${SCALE}))`;
const AMOUNT = createGlobalPattern(
  composePattern`(?<number>${NUMBER})(?:(?<cents>${CENTS})|(?<minorUnit>${MINOR_UNIT})|(?<scale>${SCALE})|${RANGE_SCALE}|)`,
);

/** Longest form first: "US $", then "Rs.", then a symbol that touches other text. */
const PREFIX_MARKERS = [
  /\b([a-z]{2,3} \$) ?$/i,
  /(?<=^|[\s(:~+-])([^\s\d(*,:;~+-]+?)\.? ?$/,
  /([$£¥฿₠-₿]) ?$/,
];
/** In "Size 10 $ 25" the symbol belongs to the second number. */
const SUFFIX_MARKERS = [
  /^(?:[.,] ?-{1,2})? ?(?![$£₹] ?\d)([^\s\d（()*,:;~+-]+?|:-)\.?(?=$|[\s（()*,;/!?+-])/,
  /^ ?([$£¥฿₠-₿])(?! ?\d)/,
];

function findMarker(text: string, patterns: RegExp[], locale: string): MarkerMatch | null {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    const marker = match && parseCurrencyMarker(match[1], locale);
    if (marker) return { ...marker, length: match[0].length };
  }
  return null;
}

/** Returns the amount in major units, in a form that `parseAmount` reads. */
function formatAmount({ groups = {} }: RegExpExecArray, followingText: string): string {
  const { number, cents, minorUnit, rangeScale, scale = rangeScale } = groups;
  if (cents) return `${number}.${cents.normalize('NFKC').slice(-2)}`;
  if (minorUnit) return `0.${number}`;
  // In "$3.499/gal" three digits are a fraction, and a fourth makes that unambiguous.
  if (/^\d\.\d{3} ?(?:\/|per )/i.test(number + followingText)) return `${number}0`;
  const factor = FACTORS_BY_SCALE_WORD.get(scale?.toLowerCase().replace(/[ .]/g, ''));
  if (factor === undefined) return number;
  return (factor * Number(number.replace(/,(?=\d{3})| /g, '').replace(',', '.'))).toFixed(0);
}

/** Finds each amount that has a currency symbol, code or name. `locale` resolves "$" and "kr". */
export function findMoneyMatches(text: string, locale: string): MoneyMatch[] {
  const matches: MoneyMatch[] = [];
  for (const match of findMatches(text, AMOUNT)) {
    const { 0: amount, index } = match;
    const amountEnd = index + amount.length;
    const searchStart = Math.max(matches.at(-1)?.endIndex ?? 0, index - MARKER_SEARCH_LENGTH);
    const followingText = text.slice(amountEnd, amountEnd + MARKER_SEARCH_LENGTH);
    const prefix = findMarker(text.slice(searchStart, index), PREFIX_MARKERS, locale);
    const innerSymbol = /[€£$]/.exec(amount.replace(/p$/i, '£').replace('¢', '$'))?.[0];
    const suffix = findMarker(innerSymbol ?? followingText, SUFFIX_MARKERS, locale);
    // The suffix decides in "$20 CAD", but not in "$20 $30", where it starts the next amount.
    const marker = [prefix, suffix].find((item) => item?.isExact) ?? prefix ?? suffix;
    const money = marker && parseAmount(formatAmount(match, followingText), marker.currency);
    if (!money) continue;
    const endIndex = amountEnd + (marker === suffix && !innerSymbol ? marker.length : 0);
    const { isAmbiguous } = marker;
    matches.push({ money, index: index - (prefix?.length ?? 0), endIndex, isAmbiguous });
  }
  return matches;
}
