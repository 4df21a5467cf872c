import type { FieldValues } from '@/domain/editing/kind-change';
import type { RecognizedLine } from '@/domain/images/screenshot';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { DateValue } from '@/domain/time/date-value';
import { findAirport } from '@/extraction/airports/airport-table';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { findFlightNumbers } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { buildDocument } from '@/extraction/layout/build-document';
import { normalizeText } from '@/extraction/layout/line-repair';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { applyReferenceDate } from '@/extraction/layout/timestamp';
import { formatTitle } from '@/extraction/layout/title';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { parseDurationMinutes } from '@/extraction/parsers/dates/duration';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { findLinks } from '@/extraction/parsers/link-parser';
import { findMoneyMatches } from '@/extraction/parsers/money-parser';
import { parseOpeningHours } from '@/extraction/parsers/opening-hours-parser';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

/** The lines that the user tapped in one screenshot. */
export interface TextSelection {
  input: ExtractionInput;
  /** Not empty, and in the order in which they are joined. */
  lines: RecognizedLine[];
  /** Supplies the day, time or zone that the lines omit. */
  baseDate: DateValue;
}

type ValueParser = (text: string, selection: TextSelection) => unknown[];

const LEADING_LABEL = /^[\p{L}-]+(?: [\p{L}-]+){0,2}: (?=\S)/u;
const LIST_MARKER = /^(?:[-•*·]|\d{1,2}[.)]) +/;
const CODE_WORD = /[a-z\d]+(?:-[a-z\d]+)*/gi;
const GROUPED_NUMBER = /\b[a-z]*\d[a-z\d]*(?: [a-z]*\d[a-z\d]*)*/gi;
const SERVICE_NUMBER = /\b[A-Z]{1,4} ?\d{1,5}\b(?!:)/g;
const TIME_AFTER_NOON = /\b(?:1[3-9]|2[0-3]):[0-5]\d\b/;
const END_FIELDS = ['end', 'arriveAt', 'repeatUntil', 'deadline', 'expiresAt', 'expectedDate'];
const DATE_FIELDS = ['start', 'departAt', 'boardingAt', ...END_FIELDS];
const DATE_ONLY_FIELDS = ['repeatUntil', 'expectedDate'];
const END_FIELD_BY_START: Partial<Record<string, string>> = { start: 'end', departAt: 'arriveAt' };

function removeLabel(text: string): string {
  return text.replace(LEADING_LABEL, '');
}

function listLineTexts({ lines }: TextSelection): string[] {
  return lines.map(({ text }) => normalizeText(text));
}

/** Returns the words that have a digit, else the upper-case words, else the whole text. */
function parseCodes(text: string): string[] {
  const value = removeLabel(text);
  const words = value.match(CODE_WORD) ?? [];
  const wordLists = [/\d/, /^[A-Z]+$/].map((pattern) => words.filter((word) => pattern.test(word)));
  return wordLists.find(({ length }) => length > 0) ?? [value];
}

const parseAddress: ValueParser = (_text, selection) => [
  removeLabel(
    listLineTexts(selection)
      .map((text) => text.replace(/,$/, ''))
      .join(', '),
  ),
];

const parseHours: ValueParser = (_text, selection) => {
  const { intervals } = parseOpeningHours(listLineTexts(selection).join('\n'));
  return intervals.length > 0 ? [intervals] : [];
};

const parseAirportCodes: ValueParser = (text) =>
  (text.match(/\b[A-Z]{3}\b/g) ?? []).filter((code) => findAirport(code) !== null);

/** Normalising would alter a password. */
const parseVerbatim: ValueParser = (_text, { lines }) => {
  const text = removeLabel(lines.map((line) => line.text.trim()).join(''));
  return text.includes(' ') ? [...parseCodes(text), text] : [text];
};

/** A field that is not listed takes the text without its label. */
const VALUE_PARSERS: Partial<Record<string, ValueParser>> = {
  title: (text) => [formatTitle(text)],
  text: (_text, selection) => [listLineTexts(selection).join('\n')],
  ingredients: (_text, selection) => [
    listLineTexts(selection).map((text) => text.replace(LIST_MARKER, '')),
  ],
  steps: (text) => [[text.replace(LIST_MARKER, '')]],
  address: parseAddress,
  hours: parseHours,
  coordinates: (text) => [parseCoordinates(text)],
  phoneNumber: (text, { input }) => [findPhoneNumber(text, input.locale)],
  price: (text, { input }) => findMoneyMatches(text, input.locale).map(({ money }) => money),
  flightNumber: (text) => findFlightNumbers(text).map(({ flightNumber }) => flightNumber),
  serviceNumber: (text) => text.match(SERVICE_NUMBER) ?? parseCodes(text),
  trackingNumber: (text) =>
    text.match(GROUPED_NUMBER)?.map((code) => code.replaceAll(' ', '')) ?? [],
  codeText: parseVerbatim,
  ...assignParser(['originCode', 'destinationCode'], parseAirportCodes),
  ...assignParser(['bookingReference', 'terminal', 'gate', 'seat'], parseCodes),
  ...assignParser(['minutes', 'travelMinutes'], (text) => [
    parseDurationMinutes(text.replace(/^.*?(?=\b\d+ ?[hm](?:in|ou?r|r|\b))/i, '')),
  ]),
  ...assignParser(['url', 'storeUrl', 'trackingUrl', 'meetingUrl'], (_text, selection) =>
    findLinks(listLineTexts(selection).join('')),
  ),
};

function assignParser(fieldNames: string[], parser: ValueParser): Record<string, ValueParser> {
  return Object.fromEntries(fieldNames.map((name) => [name, parser]));
}

/** A relative date in a chat is resolved against the day of its own message. */
function getDateContext(
  { input, dateContext, messages }: ScreenDocument,
  { frame }: RecognizedLine,
): DateContext {
  const centerY = (frame.top + frame.height / 2) / input.width;
  const message = messages.find(
    ({ paragraph }) => paragraph.top <= centerY && centerY <= paragraph.bottom,
  );
  return applyReferenceDate(dateContext, message?.sentDate);
}

/** Pairs each phrase that has only a day with each one that has only a time. */
function combinePhrases(phrases: DatePhrase[]): DatePhrase[] {
  const days = phrases.filter(({ date }) => date !== null);
  const hasTimeOnlyPhrase = days.length < phrases.length;
  return phrases.flatMap((phrase) => {
    if (phrase.date !== null) return phrase.time === null && hasTimeOnlyPhrase ? [] : phrase;
    return days.length === 0
      ? phrase
      : days.map(({ date, endDate }) => ({ ...phrase, date, endDate }));
  });
}

/** Returns `phrase`, followed by its other half of the day when it has no AM or PM. */
function expandMeridiem(phrase: DatePhrase): DatePhrase[] {
  const { time, endTime, isMeridiemMissing } = phrase;
  if (time === null || !isMeridiemMissing) return [phrase];
  return [phrase, { ...phrase, time: addHalfDay(time), endTime: endTime && addHalfDay(endTime) }];
}

function createDateValues(fieldName: string, phrase: DatePhrase, baseDate: DateValue): FieldValues {
  const start = {
    date: phrase.date ?? baseDate.date,
    time: phrase.time ?? baseDate.time,
    timeZone: phrase.timeZone ?? baseDate.timeZone,
  };
  const end = { ...start, date: phrase.endDate ?? start.date, time: phrase.endTime };
  if (DATE_ONLY_FIELDS.includes(fieldName)) return { [fieldName]: { ...end, time: null } };
  if (END_FIELDS.includes(fieldName))
    return { [fieldName]: { ...end, time: end.time ?? start.time } };
  const endName = END_FIELD_BY_START[fieldName];
  const isRange = (phrase.endDate ?? phrase.endTime) !== null;
  return { [fieldName]: start, ...(isRange && endName && { [endName]: end }) };
}

function parseDateOptions(
  fieldName: string,
  text: string,
  selection: TextSelection,
): FieldValues[] {
  const document = buildDocument(selection.input);
  // The participants of a chat can use different clocks.
  const has24HourClock = document.messages.length === 0 && TIME_AFTER_NOON.test(document.text);
  return combinePhrases(parseDates(text, getDateContext(document, selection.lines[0])))
    .filter(({ date }) => date !== null || !DATE_ONLY_FIELDS.includes(fieldName))
    .flatMap((phrase) => (has24HourClock ? phrase : expandMeridiem(phrase)))
    .map((phrase) => createDateValues(fieldName, phrase, selection.baseDate));
}

/**
 * Returns each distinct way in which `selection` can fill `fieldName`, and none when it holds no
 * such value. A range that fills a start also fills the matching end.
 */
export function parseSelectedText(fieldName: string, selection: TextSelection): FieldValues[] {
  const text = listLineTexts(selection).join(' ');
  const options = DATE_FIELDS.includes(fieldName)
    ? parseDateOptions(fieldName, text, selection)
    : (VALUE_PARSERS[fieldName]?.(text, selection) ?? [removeLabel(text)])
        .filter(Boolean)
        .map((value) => ({ [fieldName]: value }));
  return options.filter(
    (option, index) => options.findIndex((other) => isSameValue(other, option)) === index,
  );
}
