const createAlternation = (...groups: string[]): string =>
  `(?:${groups.join(' ').replaceAll(' ', '|')})`;

const STREET_TYPE = createAlternation(
  'street st road rd avenue ave boulevard blvd lane ln highway hwy parkway pkwy broadway',
  'terrace tce crescent cres parade pde esplanade mews plaza marg salai',
);
/** Street types that are also everyday words, so they need a comma or the line's end after them. */
const AMBIGUOUS_STREET_TYPE = createAlternation(
  'drive dr way court ct place pl square sq close circle cir circuit trail loop pike alley',
  'row walk hill green grove gardens gate yard wharf quay market arcade embankment',
);
const LEADING_STREET_TYPE = createAlternation('jalan rue calle carrer avenida rua piazza viale');
const UNIT = createAlternation('unit suite ste shop flat apt level floor plot lot sublot sco no');
const US_STATE = createAlternation(
  'al ak az ar ca co ct dc de fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj',
  'nm ny nc nd oh ok or pa pr ri sc sd tn tx ut vt va wa wv wi wy',
);
const AUSTRALIAN_STATE = createAlternation('nsw vic qld wa sa tas act nt');
const INDIAN_LOCALITY = createAlternation(
  'road rd nagar marg sector block stage layout colony cross phase floor opp near',
);
const QUANTITY_UNIT = createAlternation(
  'am pm min mins minute minutes hour hours hr km mi mile miles m ft people reviews',
  'at on in to for of and or',
);

const HOUSE_NUMBER = String.raw`(?<![\w$£€₹:.,/–-])#?\d{1,5}[a-z]?(?:[-–/]\d{1,5}[a-z]?)?,?`;
const NAME_WORD = String.raw`(?!${QUANTITY_UNIT}\b)(?:[a-zà-ÿ][a-zà-ÿ'’.-]{0,20}|\d{1,3}(?:st|nd|rd|th| feet| ft))`;
const STREET = new RegExp(
  [
    String.raw`${HOUSE_NUMBER} (?:${NAME_WORD} ){1,4}${STREET_TYPE}\b`,
    String.raw`${HOUSE_NUMBER} (?:${NAME_WORD} ){1,3}${AMBIGUOUS_STREET_TYPE}\.?(?: [ns]?[ew]?)?(?=,|$)`,
    String.raw`${HOUSE_NUMBER} (?:broadway|${LEADING_STREET_TYPE})\b`,
  ].join('|'),
  'i',
);
const UNIT_PREFIX = new RegExp(
  String.raw`\b(?:${UNIT}\.? ?(?:no\.? ?)?[a-z]?-?\d{1,5}[a-z]?|(?:ground|first|\d{1,2}(?:st|nd|rd|th)) floor)[,/ ]`,
  'i',
);
const UNNUMBERED_STREET = new RegExp(
  String.raw`^(?:${NAME_WORD},? ){1,5}(?:${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})\.?(?:,|$)`,
  'i',
);
const POSTCODES = {
  unitedStates: String.raw`[a-z.](?:, ?${US_STATE}| (?!id|in|or|me)${US_STATE}),? \d{5}(?:-\d{4})?|^${US_STATE} \d{5}$`,
  unitedKingdom: String.raw`\b[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th|gb|tb|hr|lb|ft)[abd-hjlnp-uw-z]{2}`,
  australia: String.raw`\b${AUSTRALIAN_STATE},? \d{4}`,
  canada: String.raw`\b[a-z]\d[a-z] \d[a-z]\d`,
  india: String.raw`(?:,|\b${INDIAN_LOCALITY}|^(?!order|code|otp|ref|pin))[a-z ]{4,30}[,–-]? ?[1-8]\d{2} ?\d{3}`,
};
const POSTCODE = new RegExp(`(?:${Object.values(POSTCODES).join('|')})\\b`, 'i');
/** A last line without one of the postcodes above: "Austin, TX", "60622" or "75011 Paris". */
const LOCALITY_LINE = new RegExp(
  String.raw`^(?:[a-z .]{3,30}, (?:${US_STATE}|${AUSTRALIAN_STATE})|\d{5,6}(?: (?!reviews)[a-zà-ÿ ]{3,20})?)$`,
  'i',
);
const NON_ADDRESS_TEXT =
  /\d ?[ap]m\b|\d:\d\d|[$£€₹@!?]|\.com\b|\b(?:open|closed|hours|directions|phone|tel|call|website)\b/i;
const FIELD_SEPARATOR = / [·•|] /;
const SENTENCE_END =
  /(?<=[a-z]{5})\. |[!?(]| (?:at|on|for|from|and|if|so|but|tel|phone|call|open|[-–—])[ :]/i;
const MAX_LINE_LENGTH = 200;
const MAX_CONTINUATION_LINE_COUNT = 3;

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

function readAddress(line: string, followingLines: string[]): string | null {
  const street = STREET.exec(line);
  const unit = UNIT_PREFIX.exec(line);
  if (street === null && unit === null) {
    const isAddressLike = UNNUMBERED_STREET.test(line) || line.split(',').length > 2;
    const startsNextLine = STREET.test(followingLines[0] ?? '');
    return isAddressLike && !startsNextLine ? completeAddress(line, followingLines) : null;
  }
  const startIndex = Math.min(street?.index ?? Infinity, unit?.index ?? Infinity);
  const text = line.slice(startIndex);
  const address = completeAddress(text, followingLines);
  if (address !== null || street === null) return address;
  const wrappedText = text.endsWith(',') ? `${text} ${followingLines[0] ?? ''}` : text;
  return cutAfterLocality(wrappedText, street.index + street[0].length - startIndex);
}

/** Returns the first street address in `lines`, which are in reading order. It may span several. */
export function findAddress(lines: string[]): string | null {
  const candidates = lines
    .filter((line) => line.length > 2 && line.length <= MAX_LINE_LENGTH)
    .map((line) => line.replace(/^(?:address|location|find us(?: at)?)\b:? ?/i, ''));
  for (const [index, line] of candidates.entries()) {
    const followingLines = candidates.slice(index + 1, index + 1 + MAX_CONTINUATION_LINE_COUNT);
    const address = readAddress(line, followingLines);
    if (address !== null) return address;
  }
  return null;
}
