import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/domain/pattern';
import { addDays } from '@/domain/time/date-value';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { getPrefix, MAX_MENTION_COUNT } from '@/extraction/extractors/trip/mentions/mention';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';

export interface StayDate {
  date: string | null;
  time: string | null;
  alternativeDates: string[];
  text: string | null;
}

type StayRole = 'checkIn' | 'checkOut' | 'unrelated';
type StayMention = DateEntity & { role: StayRole | null };

export const NIGHT_COUNT = /\b(\d{1,2})[ -]nights?\b/i;
const CHECK_IN = createWordPattern('check(?:ing)?[ -]?in, arriv(?:al|e|es|ing)');
const CHECK_OUT = createWordPattern('check(?:ing)?[ -]?out, depart(?:ure|s|ing)?');
const UNRELATED = createWordPattern('cancel\\w*, refund\\w*, booked on, paid, payment, charged');
const KEYWORD = createGlobalPattern(composePattern`(${CHECK_IN})|(${CHECK_OUT})|${UNRELATED}`);
/** A label's column can hold a weekday, a date and a time. */
const MAX_COLUMN_LINE_COUNT = 3;

function parseRole(text: string): StayRole | null {
  const matches = findMatches(text, KEYWORD);
  const match = matches.at(-1);
  // "Check-in Check-out" is the heading of two columns, recognised as one line.
  if (match === undefined || (matches[0][1] && match[2] && !/\d/.test(text))) return null;
  if (match[1]) return 'checkIn';
  return match[2] ? 'checkOut' : 'unrelated';
}

function findRowLabelRole({ rows }: ScreenDocument, line: TextLine): StayRole | null {
  const labels = rows[line.rowIndex].lines.filter(({ index }) => index < line.index);
  return labels.flatMap(({ text }) => parseRole(text) ?? []).at(-1) ?? null;
}

/** Looks for a keyword in the date's line, then left of it, then up its column. */
function findRole(document: ScreenDocument, date: DateEntity): StayRole | null {
  let line: TextLine | null = date.line;
  const { paragraph, index } = date;
  let role =
    parseRole(getPrefix(paragraph.text, index) || getTextAfter(paragraph.text, date)) ??
    findRowLabelRole(document, line);
  for (let count = 0; role === null && count < MAX_COLUMN_LINE_COUNT; count++) {
    line = findLineAbove(document, line);
    if (line === null) break;
    role = parseRole(line.text) ?? findRowLabelRole(document, line);
  }
  return role;
}

/** Finds the check-in day when each label is under its day, so that no day follows "Check-out". */
function findCheckInAboveLabel(document: ScreenDocument, days: StayMention[]): StayMention[] {
  if (days.some(({ role }) => role === 'checkOut')) return [];
  const rolesBelow = days.map(({ line }) =>
    parseRole(line.text) ? null : parseRole(findLineBelow(document, line)?.text ?? ''),
  );
  return days.filter(
    (_, index) => rolesBelow[index] === 'checkIn' && rolesBelow[index + 1] === 'checkOut',
  );
}

function combineDates(phrases: DateEntity[]): StayDate {
  const datedPhrases = phrases.filter(({ date }) => date !== null);
  const day = datedPhrases.find(({ dateForm }) => dateForm !== 'weekday') ?? datedPhrases.at(0);
  return {
    date: day?.date ?? null,
    time: phrases.find(({ time }) => time !== null)?.time ?? null,
    alternativeDates: day?.alternativeDates ?? [],
    text: day?.text ?? null,
  };
}

/** Finds check-in and check-out by their labels, else as a range of days or the first two dates. */
export function findStayDates(document: ScreenDocument): Record<'checkIn' | 'checkOut', StayDate> {
  const dates = document.dates
    .slice(0, MAX_MENTION_COUNT)
    .map((date) => ({ ...date, role: findRole(document, date) }))
    .filter(({ role }) => role !== 'unrelated');
  const days = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const ranges = days.filter(({ endDate }) => endDate !== null);
  // Two columns can be recognised as one line: "4:00 PM 10:00 AM".
  const times = dates.filter(({ role, date }) => role === null && date === null);
  const columnTimes = times.length === 2 && times[0].line === times[1].line ? times : [];
  const starts = [
    ...findCheckInAboveLabel(document, days),
    ...dates.filter(({ role }) => role === 'checkIn'),
    ...ranges,
    ...days.slice(0, 1),
    ...columnTimes.slice(0, 1),
  ];
  // Check-out "07:00 - 11:00" ends the stay at 11:00.
  const ends = [
    ...dates.filter(({ role }) => role === 'checkOut'),
    ...ranges,
    ...days.slice(1, 2),
    ...columnTimes.slice(1),
  ].map((phrase) => ({
    ...phrase,
    date: phrase.endDate ?? phrase.date,
    time: phrase.endTime ?? (phrase.endDate ? null : phrase.time),
  }));
  const [checkIn, checkOut] = [combineDates(starts), combineDates(ends)];
  if ((checkOut.date ?? '') > (checkIn.date ?? '')) return { checkIn, checkOut };
  const nightCount = Number(NIGHT_COUNT.exec(document.text)?.[1]);
  const date = checkIn.date && nightCount ? addDays(checkIn.date, nightCount) : null;
  return { checkIn, checkOut: { ...checkOut, date } };
}
