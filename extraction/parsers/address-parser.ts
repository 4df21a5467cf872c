import { composePattern } from '@/domain/pattern';
import { findAreaCodes } from '@/domain/time/city-table';
import { splitWords } from '@/domain/words';
import * as words from '@/extraction/lexicon/address-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';

/** The evidence of an address's start and that of its locality add up to this or more. */
const MIN_EVIDENCE = 3;
const UNIT_EVIDENCE = 2;

const NUMBER = /(?<![^\s,])(?:[a-z]-|#)?\d[\do]{0,4}[a-z]?(?:[-/]\d{1,5}[a-z]?){0,2}/;
const NAME = /(?<![^\s,])(?:(?:[a-zß-ɏ][^\s,-]*|\d+(?:st|nd|rd|th| feet| ft))[ -]){1,5}/;
const STREET_DETAIL = composePattern`\.?(?: (?:[nsew]|north|south|east|west){1,2}\b)?(?: (?:#|${words.UNIT_TYPE}) ?[\w-]+)?`;
const STREET = composePattern`${NAME}(?:${words.STREET_TYPE}${STREET_DETAIL}|${words.AMBIGUOUS_STREET_TYPE}${STREET_DETAIL}(?=,|$))`;
const LEADING_STREET = composePattern`(?:${words.LEADING_STREET_TYPE}|^via\b|^[rc][./])\.?(?: [^\s\d,]+){1,4}|(?<![^\s,])[^\s\d,]{3,} ?${words.STREET_SUFFIX}`;
const NUMBERED_STREET = composePattern`${NUMBER},? (?:${STREET}|(?:bis )?(?:${words.LEADING_STREET_TYPE}|[nsew] [a-z]{4})[^,]*)`;

/** Each way in which an address can start, with its evidence, the strongest first. */
const STARTS: [pattern: RegExp, evidence: number][] = [
  [NUMBERED_STREET, 3],
  [composePattern`${LEADING_STREET},? (?:no[.:] ?)?\d{1,4}[a-z]?\b`, 3],
  [composePattern`^${NAME}${words.STREET_TYPE}\.?(?: \d{1,3})?(?=,)`, 3],
  [composePattern`^(?:opp|near)\b|${STREET}|${LEADING_STREET}(?=,)`, 2],
  [composePattern`(?<=^|, )(?:${NUMBER},? [^\s\d,]{2}|${NAME}\d{1,4}[a-z]?(?=,|$))`, 1],
  [/^.*,/, 0],
];
const UNIT = composePattern`${words.UNIT_TYPE}\.? ?(?:no\.? ?)?[a-z]?-?\d{1,4}[a-z]?(?:[,/]| \D)|\b\w+ floor,`;

/** No other number looks like these: the US, the UK, Canada, Australia, and "12, 10119 Berlin". */
const DISTINCTIVE_POSTCODES = [
  /(?<=[a-z,] |\n)(?!id|no)[a-z]{2},? \d{5}(?:-\d{4})?\b|, id \d{5}\b/i,
  /\b[a-z]{1,2}\d[a-z\d]? [\do](?!th|gb|tb|pm)[abd-hjlnp-uw-z]{2}\b/i,
  /\b[a-z]\d[a-z] \d[a-z]\d\b/i,
  /(?<=\s)(?:nsw|vic|qld|wa|sa|tas|act|nt),? [\do]{4}\b/i,
  /(?<=[^\d,\n]{5},? \d{1,3}[a-z]?(?:, ?|\n))(?:\d{4,5}|\d{2,4}[- ]\d{2,3}) [^\d\n]{3,}(?=\n|$)/i,
];
const POSTCODE = /[,\n][^\d,\n#]*(?<!\w)(?:\d{5,6}|\d{2,5}-\d{3,4}|\d{4} [a-z]{3,})(?![\w-])/i;
/** Punctuation, a time, a price, a link or a phone number. */
const BOUNDARY =
  /[·•|!?;()@]|(?:\btel)?: |(?<=[a-z]{5})(?<!str)\.(?= |\n)|\d+(?::\d\d| ?[ap]m\b)|(?<!\S)\S*(?:[$£€₹%]|\.com\b|\d\.\d)\S*|\+\d+|\b\d{3}[-. ]\d{3}[-. ]\d{4}|\b0\d{2,4} \d[\d ]{5,}/i;
/** In "Portland, OR 97204", "OR" is a state and not a word. */
const WORD = /(?<!\S)(?![a-z]{2},? (?:\d{5}\b(?! [a-z])|[a-z]\d[a-z]\b))[a-z']+(?![^\s.,:])/gi;
const BEFORE_STREET_TYPE = composePattern`^\w{4,} ${words.STREET_TYPE}\.?(?:,|\n|$)`;

/** Splits `text` at everything that no address contains. */
function splitClauses(text: string): string[] {
  const markedText = text.replace(WORD, (match, index: number) => {
    const word = match.toLowerCase();
    const isFunctionWord = FUNCTION_WORDS.has(word) && !words.ADDRESS_CONNECTIVES.has(word);
    if (!isFunctionWord && !words.NON_ADDRESS_WORDS.has(word)) return match;
    // Any word can name a street: "March Road".
    return BEFORE_STREET_TYPE.test(text.slice(index)) ? match : '|';
  });
  return markedText.split(BOUNDARY).map((clause) => clause.replace(/^[ ,.:-]+|[ ,:-]+$/g, ''));
}

/** Returns `text` up to the end of its locality, with the evidence that it has one. */
function readLocality(text: string): { address: string; evidence: number } {
  const postcode = DISTINCTIVE_POSTCODES.map((pattern) => pattern.exec(text)).find(Boolean);
  if (postcode) return { address: text.slice(0, postcode.index + postcode[0].length), evidence: 3 };
  const lastPart = /(?:,| - |\n(?=\D{4}))([^\d,\n-]+)(?:\d{5,6})?$/.exec(text)?.[1] ?? '';
  const endsWithStateOrCountry = findAreaCodes(splitWords(lastPart)).length > 0;
  // A number on a later line can belong to something else.
  const postcodeEvidence = [text, text.split('\n')[0]].filter((part) => POSTCODE.test(part)).length;
  return { address: text, evidence: postcodeEvidence + Number(endsWithStateOrCountry) };
}

function readClause(clause: string): string | null {
  const [line, ...otherLines] = clause.split('\n');
  if (!/[\d,]/.test(clause) || !/[a-z]{2}/i.test(line)) return null;
  const unit = UNIT.exec(line);
  const [pattern, streetEvidence = 0] = STARTS.find(([start]) => start.test(line)) ?? [];
  const start = pattern?.exec(line) ?? unit;
  // A name such as "Studio 54" can stand over its address.
  const isName = !unit && streetEvidence < MIN_EVIDENCE;
  if (!start || (isName && otherLines.some((text) => NUMBERED_STREET.test(text)))) return null;

  const startIndex = Math.min(start.index, unit?.index ?? Infinity);
  const lines = [line.slice(startIndex), ...otherLines];
  const [locality] = lines
    .map((_, index) => readLocality(lines.slice(0, index + 1).join('\n')))
    .sort((first, second) => second.evidence - first.evidence);
  const isList = lines[0].split(/,(?=\D)| - /).length > 2;
  const startEvidence = Math.max(streetEvidence, unit ? UNIT_EVIDENCE : 0) + Number(isList);
  if (startEvidence + locality.evidence < MIN_EVIDENCE) return null;
  if (locality.evidence > 0) return locality.address;
  // Without a known locality, only a comma shows that the address goes on after its street.
  const endIndex = start.index + start[0].length;
  if (!isList && line[endIndex] !== ',') return line.slice(startIndex, endIndex);
  return lines.slice(0, line.endsWith(',') ? 2 : 1).join('\n');
}

/** A street can wrap before its type, and in running text also after its number. */
function wrapsInStreet(line: string, nextLine: string): boolean {
  const [start] = nextLine.split(/[,.;]/, 1);
  const canWrap = !start.includes(' ') || (/^\D+$/.test(start) && / (?:at|to|is) \d+$/i.test(line));
  return canWrap && words.STREET_TYPE.test(start);
}

/** Returns the street address that starts in `line`. It may continue on `followingLines`. */
export function readAddress(line: string, followingLines: string[]): string | null {
  const separator = wrapsInStreet(line, followingLines[0] ?? '') ? ' ' : '\n';
  for (const clause of splitClauses(line + separator + followingLines.join('\n'))) {
    const address = readClause(clause)?.replace(/[\s,.-]+$/, '');
    // A long line has wrapped, while a short one is a part of the address.
    if (address)
      return address.replace(/(?<=[,-]|.{30}|, \d{4,5})\n|\n(?=\d+$)/g, ' ').replace(/\n/g, ', ');
    if (clause.includes('\n')) break;
  }
  return null;
}
