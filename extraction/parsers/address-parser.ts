import { composePattern } from '@/domain/pattern';
import {
  AMBIGUOUS_STREET_TYPE,
  AUSTRALIAN_STATE,
  CONTACT_LABEL,
  LEADING_STREET_TYPE,
  NON_STREET_WORD,
  STREET_SUFFIX,
  STREET_TYPE,
  UNIT_TYPE,
  US_STATE,
} from '@/extraction/lexicon/address-words';

const FLOOR = /\b(?:ground|first|\d{1,2}(?:st|nd|rd|th)) floor/;

const HOUSE_NUMBER = /(?<![\w$£€₹:.,/-])#?\d[\do]{0,4}[a-z]?(?:[-/]\d{1,5}[a-z]?)?,?/;
const NAME_WORD = composePattern`(?!${NON_STREET_WORD})[a-zà-ÿ][a-zà-ÿ'.-]{0,20}|\d{1,3}(?:st|nd|rd|th| feet| ft)`;
const COMPASS_POINT = /\b(?:[ns][ew]?|[ew])\b/;
const STREET_END = composePattern`${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE}\.?(?: ${COMPASS_POINT})?(?=,|$| #| ${UNIT_TYPE}\b)`;
/** The order of continental Europe, confirmed by a postcode: "Torstraße 12, 10119 Berlin". */
const STREET_THEN_NUMBER = /^[a-zß-ÿ][a-zß-ÿ' .-]{4,40} \d{1,3}[a-z]?(?=, \d{4,5} [a-z])/;
/** "Torstraße 12" and "Rue des Lilas, 2". */
const TYPED_STREET = composePattern`\b[a-zß-ÿ-]{3,30}${STREET_SUFFIX}|^(?:${NAME_WORD} ){1,3}${STREET_TYPE}(?=, \d+$)|(?:${LEADING_STREET_TYPE}|^via)\.?(?: ${NAME_WORD}){1,4}`;
const COMPOUND_STREET = composePattern`${TYPED_STREET},? \d{1,4}[a-z]?\b(?![:.]\d)`;
const NUMBER_THEN_STREET = composePattern`${HOUSE_NUMBER} (?:(?:${NAME_WORD} ){1,4}${STREET_END}|${LEADING_STREET_TYPE}(?: ${NAME_WORD}){0,4}|[nsew]\.? [a-z]{4,20}(?=,|$))`;
const STREET = composePattern`${STREET_THEN_NUMBER}|${COMPOUND_STREET}|${NUMBER_THEN_STREET}`;
const WRAPPED_STREET = composePattern`^${HOUSE_NUMBER}(?: ${NAME_WORD}){1,3}\n${STREET_TYPE}\.?(?:,|$)`;
const UNIT_PREFIX = composePattern`(?:${UNIT_TYPE}\.? ?(?:no\.? ?)?[a-z]?-?\d{1,5}[a-z]?|${FLOOR})[,/ ]`;
/** Starts that need a postcode to confirm them: "Mill Road", "4 Kingsway" or a list of localities. */
const UNNUMBERED_STREET = composePattern`(?:${NAME_WORD},? ){1,5}${STREET_END}\.?(?:,|$)`;
const UNTYPED_STREET = composePattern`${HOUSE_NUMBER}(?: ${NAME_WORD}){1,3}(?:,|$)`;
const LOCALITY_LIST = /^[^,]{3,40},[^,]{3,40},/;
const POSSIBLE_START = composePattern`^(?:${UNNUMBERED_STREET}|${UNTYPED_STREET})|${LOCALITY_LIST}`;

const US_POSTCODE = composePattern`(?:^|, ?|[a-z] (?!id|in|or|me))${US_STATE},? \d{5}(?:-\d{4})?`;
const UK_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? \d(?!th|gb|tb)[abd-hjlnp-uw-z]{2}/;
const AUSTRALIAN_POSTCODE = composePattern`${AUSTRALIAN_STATE},? \d{4}`;
const CANADIAN_POSTCODE = /\b[a-z]\d[a-z] \d[a-z]\d/;
/** A state or city in full, then an Indian PIN or a ZIP code. */
const REGION_AND_POSTCODE =
  /(?:, ?|^)(?!order|code|otp|ref|call|phone)[a-z][a-z ]{2,25}[,-]? ?(?:[1-8]\d{2} ?\d{3}|\d{5}(?! \d))/;
/** The town in "Rue de Rivoli, 75001 Paris". */
const TOWN_AFTER_POSTCODE = /(?<=[a-zà-ÿ]{3}, \d{5})(?: [a-zà-ÿ-]{3,20}){1,2}(?=,|$)/;
const POSTCODE_FORMAT = composePattern`${US_POSTCODE}|${UK_POSTCODE}|${AUSTRALIAN_POSTCODE}|${CANADIAN_POSTCODE}|${REGION_AND_POSTCODE}`;
const POSTCODE = composePattern`${POSTCODE_FORMAT}\b${TOWN_AFTER_POSTCODE}?`;
/** A last line without one of the postcodes above: "Austin, TX", "60622" or "75011 Paris". */
const LOCALITY_LINE = composePattern`^(?:[a-z .]{3,30}, (?:${US_STATE}|${AUSTRALIAN_STATE})|\d{4,6}(?: ${NAME_WORD}){0,2})$`;

const NON_ADDRESS_TEXT = composePattern`\d ?[ap]m\b|\d:\d\d|[$£€₹@!?]|\.com\b|${CONTACT_LABEL}`;
const FIELD_SEPARATOR = / [·•|] /;
const SENTENCE_END = composePattern`(?<=[a-z]{5})\. |[!?(]| (?:at|on|for|from|and|if|so|but|-|${CONTACT_LABEL})[ :]`;

function cutAfterPostcode(text: string): string | null {
  const match = POSTCODE.exec(text);
  return match && text.slice(0, match.index + match[0].length);
}

/** Joins `firstLine` with the following lines up to a postcode. Returns null without one. */
function completeAddress(firstLine: string, followingLines: string[]): string | null {
  const singleLineAddress = cutAfterPostcode(firstLine);
  if (singleLineAddress !== null) return singleLineAddress.split(FIELD_SEPARATOR).join(', ');
  let address = firstLine;
  for (const line of followingLines) {
    const lastPart = LOCALITY_LINE.test(line) ? line : cutAfterPostcode(line);
    if (NON_ADDRESS_TEXT.test(`${address} ${lastPart ?? line}`)) return null;
    address += `${/[,-]$/.test(address) || /^\d+$/.test(line) ? '' : ','} ${lastPart ?? line}`;
    if (lastPart !== null) return address;
  }
  return null;
}

/** Keeps the street and the localities after it, but not the rest of a sentence. */
function cutAfterLocality(text: string, streetEndIndex: number): string {
  const [remainder] = text.slice(streetEndIndex).split(FIELD_SEPARATOR)[0].split(SENTENCE_END);
  const isLocality =
    /^\.?(?:,| (?:[ns][ew]?|[ew])\b)/i.test(remainder) && !NON_ADDRESS_TEXT.test(remainder);
  return (text.slice(0, streetEndIndex) + (isLocality ? remainder : '')).replace(/[,. ]{1,3}$/, '');
}

/** Returns the street address that starts in `line`. It may continue on `followingLines`. */
export function readAddress(line: string, followingLines: string[]): string | null {
  const [nextLine = '', ...laterLines] = followingLines;
  if (WRAPPED_STREET.test(`${line}\n${nextLine}`))
    return readAddress(`${line} ${nextLine}`, laterLines);
  const street = STREET.exec(line);
  const unit = UNIT_PREFIX.exec(line);
  if (street === null && unit === null) {
    if (STREET.test(nextLine)) return null;
    if (POSSIBLE_START.test(line)) return completeAddress(line, followingLines);
    return line.includes(',') ? completeAddress(line, []) : null;
  }
  const startIndex = Math.min(street?.index ?? Infinity, unit?.index ?? Infinity);
  const text = line.slice(startIndex);
  const address = completeAddress(text, followingLines);
  if (address !== null) return address;
  if (street === null)
    return LOCALITY_LIST.test(text) && !NON_ADDRESS_TEXT.test(text) ? text : null;
  const wrappedText = text.endsWith(',') ? `${text} ${nextLine}` : text;
  return cutAfterLocality(wrappedText, street.index + street[0].length - startIndex);
}
