import { getPrefix, MAX_MENTION_COUNT } from '@/extraction/extractors/trip/mention';
import { findLineAbove } from '@/extraction/layout/labelled-value';
import type { DateCandidate, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/extraction/parsers/pattern';

export interface StayDate {
  date: string | null;
  time: string | null;
  alternativeDates: string[];
  text: string | null;
}

type StayRole = 'checkIn' | 'checkOut' | 'unrelated';

const CHECK_IN = createWordPattern('check(?:ing)?[ -]?in, arriv(?:al|e|es|ing)');
const CHECK_OUT = createWordPattern('check(?:ing)?[ -]?out, depart(?:ure|s|ing)?');
const UNRELATED = createWordPattern('cancel\\w*, refund\\w*, booked on, paid, payment, charged');
const KEYWORD = createGlobalPattern(composePattern`(${CHECK_IN})|(${CHECK_OUT})|${UNRELATED}`);
/** A label's column can hold a weekday, a date and a time. */
const MAX_COLUMN_LINE_COUNT = 3;

function parseRole(text: string): StayRole | null {
  const match = findMatches(text, KEYWORD).at(-1);
  if (match === undefined) return null;
  if (match[1]) return 'checkIn';
  return match[2] ? 'checkOut' : 'unrelated';
}

/** Looks for a keyword before the date, then left of it, then up its column. */
function findRole(document: ScreenDocument, date: DateCandidate): StayRole | null {
  let role = parseRole(getPrefix(date.paragraph.text, date.index));
  let line: TextLine | null = date.line;
  for (let count = 0; role === null && line !== null && count <= MAX_COLUMN_LINE_COUNT; count++) {
    const previous = document.lines[line.index - 1];
    const isLabelBeside = previous?.rowIndex === line.rowIndex && !/\d/.test(previous.text);
    role =
      (count > 0 ? parseRole(line.text) : null) ??
      (isLabelBeside ? parseRole(previous.text) : null);
    line = findLineAbove(document, line);
  }
  return role;
}

function combineDates(phrases: DateCandidate[]): StayDate {
  const datedPhrases = phrases.filter(({ date }) => date !== null);
  const day = datedPhrases.find(({ dateForm }) => dateForm !== 'weekday') ?? datedPhrases.at(0);
  return {
    date: day?.date ?? null,
    time: phrases.find(({ time }) => time !== null)?.time ?? null,
    alternativeDates: day?.alternativeDates ?? [],
    text: day?.text ?? null,
  };
}

/** Finds labelled check-in and check-out dates, else a range of days. */
export function findStayDates(document: ScreenDocument): Record<'checkIn' | 'checkOut', StayDate> {
  const dates = document.dates.slice(0, MAX_MENTION_COUNT);
  const roles = dates.map((date) => findRole(document, date));
  const ranges = dates.filter(({ endDate }, index) => endDate && roles[index] !== 'unrelated');
  const checkInPhrases = dates.filter((_, index) => roles[index] === 'checkIn');
  const checkOutPhrases = dates.filter((_, index) => roles[index] === 'checkOut');
  // Check-out "07:00 - 11:00" ends the stay at 11:00.
  const ends = [...checkOutPhrases, ...ranges].map((phrase) => ({
    ...phrase,
    date: phrase.endDate ?? phrase.date,
    time: phrase.endTime ?? (phrase.endDate ? null : phrase.time),
  }));
  return { checkIn: combineDates([...checkInPhrases, ...ranges]), checkOut: combineDates(ends) };
}
