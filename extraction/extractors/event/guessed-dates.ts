import { composePattern } from '@/domain/pattern';
import { addDays, getWeekday } from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { collectEntities, isOverlapping } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import {
  createMention,
  getUnreadText,
  isPast,
  type DateMention,
} from '@/extraction/extractors/event/event-plan';
import { isAligned } from '@/extraction/extractors/event/event-rows';
import { getVerticalGap } from '@/extraction/layout/box';
import { findLineBeside } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { isUpcoming } from '@/extraction/parsers/dates/resolve-day';

const MAX_TEXT_LENGTH = 40;
/** In units of the image width. */
const MAX_PART_DISTANCE = 0.08;
const MIN_LIST_LENGTH = 3;
/** "MARCH", "March events" or "What's on in March". */
const MONTH_HEADING = composePattern`(?:^\W*| in )(${MONTH_NAME})(?![a-z])(?: \d{4}| \D+|\S*)$`;
/** Ends before the day number that starts a row: "Fri 5 Quiz night". */
const DAY_PREFIX = composePattern`^(?:${WEEKDAY_NAME}\W+)?(?=\d\d?(?:st|[nr]d|th)?,? (?!\d\d?(?: |$)|(?:[ap]\.?m|of|${MONTH_NAME})\b)\S)`;
/** Recognition reads the bars of "14|03|27" and "MAY 14|7PM" as ones. */
const MISREAD_BAR = /(?<=\b(?!201\d\b)\d\d|^\d\d1\d\d)1/g;

/** Restores "14. 1 1 .2027", "MAY IST" and misread bars. */
function repairGuessText(text: string): string {
  const joinedText = /^[\d ./]{8,}$/.test(text) ? text.replaceAll(' ', '') : text;
  return joinedText.replace(MISREAD_BAR, '|').replace(/\b[il]st\b/i, '1st');
}

function readMonthHeading({ text }: TextLine): string | undefined {
  return MONTH_HEADING.exec(text)?.[1];
}

/**
 * A weekday alone on a page is often the only part of a date that was read. Returns its five dates
 * from `nextDate` or in a printed month. One whose day number is printed nearby is first.
 */
export function listWeekdayDates(
  document: ScreenDocument,
  weekday: DateEntity,
  nextDate: string,
): string[] {
  const month = document.lines.map(readMonthHeading).find(Boolean) ?? '';
  const monthStart = parseDates(`1 ${month}`, document.dateContext).at(0)?.date ?? nextDate;
  const firstDate =
    monthStart > nextDate ? getUpcomingWeekday(monthStart, getWeekday(nextDate)) : nextDate;
  const numbers = document.paragraphs
    .filter((paragraph) => getVerticalGap(paragraph, weekday.line) < MAX_PART_DISTANCE)
    .flatMap((paragraph) => getUnreadText(document, paragraph).match(/\d+/g)?.map(Number) ?? []);
  const countPrinted = (date: string): number => Number(numbers.includes(Number(date.slice(8))));
  return [0, 1, 2, 3, 4]
    .map((weekCount) => addDays(firstDate, DAYS_PER_WEEK * weekCount))
    .sort((first, second) => countPrinted(second) - countPrinted(first));
}

/** Reads a column of ascending day numbers as days of the month in the heading above them. */
function listDaysUnderHeadings(document: ScreenDocument): DateEntity[] {
  const headings = document.lines.filter(readMonthHeading);
  if (headings.length === 0) return [];
  const days = collectEntities(document, ({ lines: [line] }) => {
    const { text } = line;
    const heading = headings.filter(({ index }) => index < line.index).at(-1);
    const [prefix] = DAY_PREFIX.exec(`${text} ${findLineBeside(document, line)?.text ?? ''}`) ?? [];
    if (!heading || prefix === undefined) return [];
    const month = `${readMonthHeading(heading)} `;
    const [phrase] = parseDates(text.replace(prefix, prefix + month), document.dateContext);
    if (phrase?.index !== 0 || phrase.dateForm !== 'monthName') return [];
    return [{ ...phrase, endIndex: phrase.endIndex - month.length }];
  }).filter(
    (day, index, all) => isAligned(day, all[0]) && (day.date ?? '') > (all[index - 1]?.date ?? ''),
  );
  // Calendar tiles have a month for each day.
  return days.length >= Math.max(MIN_LIST_LENGTH, headings.length + 1) ? days : [];
}

/** Reads the short lines again with the rules that guess, for a day or time that `mentions` lack. */
function guessMissingValues(document: ScreenDocument, mentions: DateMention[]): DateEntity[] {
  const context = { ...document.dateContext, allowsGuesses: true };
  const ownMentions = mentions.filter(({ role }) => role !== 'unrelated');
  const hasTime = ownMentions.some((item) => item.time && !(item.date && isPast(item, context)));
  const day = ownMentions.find(
    (item) => item.date && item.dateForm !== 'weekday' && (item.time || !isPast(item, context)),
  );
  // "14.03" before "07.06.2027" starts a range.
  const rangeEnd = day?.dateForm === 'numeric' && day.text === day.paragraph.text ? day : null;
  if (day && hasTime && !rangeEnd) return [];

  function isMissingValue(guess: DateEntity): boolean {
    const { date, dateForm, line } = guess;
    if (mentions.some(({ text }) => text === guess.text)) return false;
    if (!hasTime && guess.time !== null) return true;
    const isRangeStart = rangeEnd && [0, 1].includes(rangeEnd.line.rowIndex - line.rowIndex);
    if (!date || (day && !(isRangeStart && line.index < rangeEnd.line.index))) return false;
    return isCalendarForm(dateForm) && isUpcoming(date, context) && !isPast(guess, context);
  }

  return collectEntities(document, ({ text, lines: [line] }) => {
    const isContent = !line.interfaceRole && line !== document.emailTimestampLine;
    const repairedText = isContent && text.length <= MAX_TEXT_LENGTH ? repairGuessText(text) : '';
    return /\d/.test(repairedText) ? parseDates(repairedText, context) : [];
  })
    .filter(isMissingValue)
    .map((guess) => ({ ...guess, isGarbled: guess.date !== null && guess.date !== day?.date }));
}

/** Returns the `mentions` of a page with the dates that only a second pass finds, in order. */
export function addGuessedDates(document: ScreenDocument, mentions: DateMention[]): DateMention[] {
  const listedDays = listDaysUnderHeadings(document);
  const guesses = listedDays.length > 0 ? listedDays : guessMissingValues(document, mentions);
  const getOrder = ({ paragraph }: DateEntity): number => document.paragraphs.indexOf(paragraph);
  return mentions
    .filter((mention) => !guesses.some((guess) => isOverlapping(guess, mention)))
    .concat(guesses.map(createMention))
    .sort((first, second) => getOrder(first) - getOrder(second) || first.index - second.index);
}
