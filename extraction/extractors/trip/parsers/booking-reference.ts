import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';
import { findAirportsByName } from '@/extraction/airports/airport-table';
import { findColumnValues } from '@/extraction/extractors/trip/mentions/table-column';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';

const NOUN = /(?:reference|ref|code|number|no|id)\b\.?(?: (?:number|no|code)\b)?|#/;
const PNR = /\bpnr\b(?: ?(?:number|no)\b)?\)?/;
const PNR_NOTE = /(?: ?[(/] ?pnr\)?)?/;

/** From most to least specific. The airline's own reference comes first, because an agency prints its number beside it. */
const LABELS = [
  composePattern`\b(?:airline|flight) (?:booking |confirmation )?(?:reference|ref|confirmation|pnr)\b(?: ${NOUN})?`,
  composePattern`${PNR}|\b(?:record )?locator\b`,
  composePattern`\b(?:booking|confirmation|conf\.?|reservation) ?${NOUN}${PNR_NOTE}`,
  composePattern`\b(?:confirmation|conf|reference|ref)\b(?: ${NOUN})?`,
  composePattern`\b(?:reservation|booking)\b`,
  composePattern`\b(?:trip|itinerary|order|res) ?${NOUN}`,
].map((label) => composePattern`${label}(?: is\b)?`);
/** On trains and coaches the ticket number is what staff ask for. */
const TICKET_LABEL = composePattern`\bticket(?: ${NOUN})?`;

/** Skips punctuation, and the issuer in "AMADEUS: K2M9QD" or "DL/GH7TY2". */
const VALUE_PREFIX = /[\s:*"]*(?:(?:amadeus|sabre|galileo|airline): |[a-z\d]{2}\/)?#?/;
const DIGIT_GROUPS = /\d{3,4}(?: \d{3,4}){1,3}\b/;
const VALUE = composePattern`^${VALUE_PREFIX}(${DIGIT_GROUPS}|[a-z\d]+(?:[.-][a-z\d]+)*)(?![\w/]|:\d)`;
const VALUE_LENGTH = { min: 5, max: 20 };
const SHORT_FLIGHT_NUMBER = /^[a-z]{2}\d{3}$/i;
/** Many words have eight letters, but almost none has five consecutive consonants. */
const LETTERS_ONLY = /^(?:[a-z]{6,7}|(?=.*[^aeiouy]{5})[a-z]{8})$/i;
const DATE = composePattern`^\d\d?-?${MONTH_NAME}-?\d*$|^\d{1,4}[.-]\d\d?(?:[.-]\d{2,4})?$`;
const WORD_ENDING = createWordPattern('\\w*[aeiou]\\w*(?:ed|ing)');
/** Words of a reference's length that stand next to its label. */
const LABEL_WORDS = createWordSet(`
  ADULTS AIRLINE AIRPORT AMOUNT ARRIVAL ARRIVE ARRIVES BAGGAGE BOARDS CANCEL CHANGE CHANGES DEPART
  DEPARTS DETAIL DETAILS ECONOMY FLIGHT FLIGHTS GUESTS HISTORY MANAGE NUMBER OFFICE ONLINE PAYMENT
  PLEASE POLICY PREMIUM RECEIPT RETURN SINGLE STATUS SUMMARY SYSTEM THANKS TICKET TICKETS TRAVEL`);

/** Parses the text after a reference label. Without a digit, it must be six to eight capitals. */
function parseBookingReference(text: string, hasCapitals: boolean): string | null {
  const value = VALUE.exec(text.slice(0, 60))?.[1] ?? '';
  const reference = value.toUpperCase();
  if (value.length < VALUE_LENGTH.min || value.length > VALUE_LENGTH.max) return null;
  if (/\d/.test(value))
    return DATE.test(value) || SHORT_FLIGHT_NUMBER.test(value) ? null : reference;
  if (!LETTERS_ONLY.test(value) || (hasCapitals && value !== reference)) return null;
  const isCity = findAirportsByName(value, 'major').length > 0;
  return isCity || LABEL_WORDS.has(reference) || WORD_ENDING.test(value) ? null : reference;
}

export function findBookingReference(
  document: ScreenDocument,
  mode: LeafFields<'trip'>['mode'],
): string | null {
  const parseValue = (text: string): string | null =>
    parseBookingReference(text, document.hasCapitals);
  for (const label of mode === 'flight' ? LABELS : [...LABELS, TICKET_LABEL]) {
    if (!label.test(document.text)) continue;
    const query = { label, parseValue };
    const reference =
      findLabelledValue(document, query) ?? findColumnValues(document, query).at(0)?.value;
    if (reference) return reference;
  }
  return null;
}
