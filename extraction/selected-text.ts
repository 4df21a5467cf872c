import type { FieldValues } from '@/domain/editing/kind-change';
import type { RecognizedLine } from '@/domain/images/screenshot';
import type { DateValue } from '@/domain/time/date-value';
import { findAirport } from '@/extraction/airports/airport-table';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { findFlightNumbers } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { buildDocument } from '@/extraction/layout/build-document';
import { normalizeText } from '@/extraction/layout/line-repair';
import { applyReferenceDate } from '@/extraction/layout/timestamp';
import { formatTitle } from '@/extraction/layout/title';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import type { DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { findDurations } from '@/extraction/parsers/dates/duration';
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

const LEADING_LABEL = /^[\p{L}-]+(?: [\p{L}-]+){0,2}: (?=\S)/u;
const LIST_MARKER = /^(?:[-•*·]|\d{1,2}[.)]) +/;
const GROUPED_NUMBER = /\b\w*\d\w*(?: \w*\d\w*)*/g;
const SERVICE_NUMBER = /\b[A-Z]{1,4} ?\d{1,5}\b(?!:)/g;
const TIME_AFTER_NOON = /\b(?:1[3-9]|2[0-3]):[0-5]\d\b/;
const DATE_ONLY_FIELDS = ['repeatUntil', 'expectedDate'];
const END_FIELDS = ['end', 'arriveAt', 'deadline', 'expiresAt'];
const DATE_FIELDS = ['start', 'departAt', 'boardingAt', ...END_FIELDS, ...DATE_ONLY_FIELDS];
const END_FIELD_BY_START: Partial<Record<string, string>> = { start: 'end', departAt: 'arriveAt' };

/** Returns the words that have a digit, else the upper-case words, else the whole text. */
function parseCodes(text: string): string[] {
  const words = text.match(/[a-z\d]+(?:-[a-z\d]+)*/gi) ?? [];
  const wordLists = [/\d/, /^[A-Z]+$/].map((pattern) => words.filter((word) => pattern.test(word)));
  return wordLists.find(({ length }) => length > 0) ?? [text];
}

function parseValues(fieldName: string, { lines, input }: TextSelection): unknown[] {
  const texts = lines.map(({ text }) => normalizeText(text));
  const text = texts.join(' ');
  const value = text.replace(LEADING_LABEL, '');
  // Normalising would alter a password.
  const code = lines.map((line) => line.text.trim().replace(LEADING_LABEL, '')).join('');
  if (/url$/i.test(fieldName)) return findLinks(texts.join(''));
  if (/minutes$/i.test(fieldName)) return findDurations(text).map(({ minutes }) => minutes);
  if (fieldName.endsWith('Code')) return (text.match(/\b[A-Z]{3}\b/g) ?? []).filter(findAirport);
  if (['bookingReference', 'terminal', 'gate', 'seat'].includes(fieldName))
    return parseCodes(value);
  const parsers: Partial<Record<string, () => unknown[]>> = {
    title: () => [formatTitle(text)],
    text: () => [texts.join('\n')],
    ingredients: () => [texts.map((item) => item.replace(LIST_MARKER, ''))],
    steps: () => [[text.replace(LIST_MARKER, '')]],
    address: () => [texts.join(', ').replaceAll(',,', ',').replace(LEADING_LABEL, '')],
    hours: () => [parseOpeningHours(texts.join('\n')).intervals].filter(({ length }) => length > 0),
    coordinates: () => [parseCoordinates(text)],
    phoneNumber: () => [findPhoneNumber(text, input.locale)],
    price: () => findMoneyMatches(text, input.locale).map(({ money }) => money),
    flightNumber: () => findFlightNumbers(text).map(({ flightNumber }) => flightNumber),
    serviceNumber: () => text.match(SERVICE_NUMBER) ?? parseCodes(value),
    trackingNumber: () => text.match(GROUPED_NUMBER)?.map((item) => item.replaceAll(' ', '')) ?? [],
    codeText: () => (code.includes(' ') ? [...parseCodes(code), code] : [code]),
  };
  return parsers[fieldName]?.() ?? [value];
}

/** Pairs each day with each separate time, and gives a time without AM or PM in both halves of the day. */
function parseDatePhrases({ input, lines }: TextSelection): DatePhrase[] {
  const { messages, dateContext, text: pageText } = buildDocument(input);
  // A relative date in a chat is resolved against the day of its own message.
  const centerY = (lines[0].frame.top + lines[0].frame.height / 2) / input.width;
  const { sentDate } = messages.find(({ paragraph }) => centerY <= paragraph.bottom) ?? {};
  const text = lines.map((line) => normalizeText(line.text)).join(' ');
  const phrases = parseDates(text, applyReferenceDate(dateContext, sentDate));
  const days = phrases.filter(({ date }) => date !== null);
  // The participants of a chat can use different clocks.
  const has24HourClock = messages.length === 0 && TIME_AFTER_NOON.test(pageText);
  return phrases
    .filter(({ time }) => time !== null || days.length === phrases.length)
    .flatMap((phrase) =>
      phrase.date || !days.length
        ? phrase
        : days.map(({ date, endDate }) => ({ ...phrase, date, endDate })),
    )
    .flatMap((phrase) => {
      const { time, endTime, isMeridiemMissing } = phrase;
      if (time === null || !isMeridiemMissing || has24HourClock) return phrase;
      return [
        phrase,
        { ...phrase, time: addHalfDay(time), endTime: endTime && addHalfDay(endTime) },
      ];
    });
}

function createDateValues(name: string, phrase: DatePhrase, baseDate: DateValue): FieldValues {
  const start = {
    date: phrase.date ?? baseDate.date,
    time: phrase.time ?? baseDate.time,
    timeZone: phrase.timeZone ?? baseDate.timeZone,
  };
  const end = { ...start, date: phrase.endDate ?? start.date, time: phrase.endTime };
  if (DATE_ONLY_FIELDS.includes(name)) return { [name]: phrase.date && { ...end, time: null } };
  if (END_FIELDS.includes(name)) return { [name]: { ...end, time: end.time ?? start.time } };
  const endName = (phrase.endDate ?? phrase.endTime) && END_FIELD_BY_START[name];
  return { [name]: start, ...(endName && { [endName]: end }) };
}

/**
 * Returns each distinct way in which `selection` can fill `fieldName`, and none when it holds no
 * such value. A range that fills a start also fills the matching end.
 */
export function parseSelectedText(fieldName: string, selection: TextSelection): FieldValues[] {
  const { baseDate } = selection;
  const options = DATE_FIELDS.includes(fieldName)
    ? parseDatePhrases(selection).map((phrase) => createDateValues(fieldName, phrase, baseDate))
    : parseValues(fieldName, selection).map((value) => ({ [fieldName]: value }));
  const optionsByKey = new Map(options.map((option) => [JSON.stringify(option), option]));
  return [...optionsByKey.values()].filter((option) => option[fieldName]);
}
