import { composePattern } from '@/domain/pattern';
import { countDaysBetween } from '@/domain/time/date-value';
import { collectEntities } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  MONTH_NAME,
  MONTH_NAMES,
  MONTH_PREFIXES,
  WEEKDAY_NAME,
} from '@/extraction/lexicon/date-words';
import { isCalendarForm, type DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { repairDigits } from '@/extraction/parsers/digit-repair';

const MAX_TEXT_LENGTH = 40;
const MAX_DAYS_AHEAD = 120;

const SPACED_MONTHS = MONTH_NAMES.map((name) => [...name].join(' ?')).join('|');
const LETTER_SPACED_TEXT = new RegExp(`${SPACED_MONTHS}|2 0 \\d \\d|u ?h ?r\\b`, 'gi');
const MISREAD_HOUR = /\b(?:[\doils]{2}(?=[ap]m\b)|\d[oil](?=[ap]\b))/gi;
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [composePattern`(?<=\d)(?:t\b|[a-z']{1,2}(?= ${MONTH_NAME}))`, 'th'], // "29T", "11h July"
  [/(\d{4})年(\d\d?)月(\d\d?)日/, '$1-$2-$3 '],
  [/(?<=\d)(?:, ?00|°°) ?(?=[ap]m)/i, ''], // "7,00 PM"
  [/(?<=\d ?[ap])n\b/gi, 'm'], // "7PN"
  [/^(9|1[01]) ?- ?([1-6])$/, '$1am-$2pm'], // "10 - 4"
  [/^([01]\d)([03]0) ?- ?([012]\d)([03]0)$/, '$1:$2-$3:$4'], // "1900-2200"
  [/(?<=\d)to(?=\d)/i, '-'], // "7to10pm"
  [/(\d[ap]) ?- ?(\d+[ap])\b/i, '$1m-$2m'], // "11a - 2p"
  [/(\d[ap]m)(?=\d)/gi, '$1 '], // "4AM5"
  [composePattern`(?<=${MONTH_NAME} \d\d)[1l](?= |\d-)`, ' '], // A bar after the day.
  [/^(\d\d)1(\d\d)1(2\d)$/, '$1/$2/$3'], // Two slashes.
  [/^\d(?=\d\d:\d\d)/, ''], // A clock icon.
  [/(?<![$£€₹\d.]|[$£€₹] )(\d\d?)[.h](00|15|30|45)\b(?!\.\d| ?€)/gi, '$1:$2'], // "22.00", "09h00"
  [/(\d\d)(?= ?- ?\d\d ?h\b)|(?<=[,-] ?)(1[3-9]|2[0-3]) ?h\b/gi, '$1$2:00'], // "14-18h"
  [/^(\d\d)\.(\d\d)$/, '$1/$2'], // "07.02"
  [/(?<![\d./])(\d\d?)(?:\/(\d\d?)|\.(\d\d?)\.)(?![\d./])/, 'on $1/$2$3'], // "4/22", "25.4."
];

/** True when `word` is `name` with at most one character replaced, or lost from a long name. */
function isMisspelling(word: string, name: string): boolean {
  const lostCount = name.length - word.length;
  return (
    (lostCount === 0 || (lostCount === 1 && word.length > 3)) &&
    [...name].some(
      (_, index) => word.startsWith(name.slice(0, index)) && word.endsWith(name.slice(index + 1)),
    )
  );
}

/** Many words are one character from a short month name, so such a name needs a weekday with it. */
function repairMonth(word: string, text: string): string {
  if (WEEKDAY_NAME.test(word) || word.replace(MONTH_NAME, '') === '' || /^match$/i.test(word))
    return word;
  const names = WEEKDAY_NAME.test(text)
    ? [...MONTH_NAMES, ...MONTH_PREFIXES]
    : MONTH_NAMES.filter(({ length }) => length > 4);
  return names.find((name) => isMisspelling(word.toLowerCase(), name)) ?? word;
}

/** Reads each ambiguous character as part of a date or a time, which would corrupt text in general. */
function repairDateText(text: string): string {
  const spelledText = text
    .replace(LETTER_SPACED_TEXT, (spacedText) => spacedText.replaceAll(' ', ''))
    .replace(/[a-z]{3,}/gi, (word) => repairMonth(word, text))
    .replace(MISREAD_HOUR, repairDigits);
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    spelledText,
  );
}

/** Reads the short lines of a page again, for the day or the time that the date parser did not find. */
export function findGarbledDates(document: ScreenDocument): DateEntity[] {
  const { dates, dateContext } = document;
  const hasDay = dates.some(
    ({ date, endDate, dateForm, time }) =>
      dateForm !== 'weekday' &&
      date !== null &&
      (time !== null || (endDate ?? date) >= dateContext.referenceDate),
  );
  const hasTime = dates.some(({ time }) => time !== null);
  const isMissingValue = ({ date, dateForm, time }: DatePhrase): boolean => {
    const dayCount =
      date && isCalendarForm(dateForm) ? countDaysBetween(dateContext.referenceDate, date) : -1;
    return (!hasDay && dayCount >= 0 && dayCount <= MAX_DAYS_AHEAD) || (!hasTime && time !== null);
  };
  return collectEntities(document, ({ text, lines }) =>
    (hasDay && hasTime) || text.length > MAX_TEXT_LENGTH || lines[0] === document.emailTimestampLine
      ? []
      : parseDates(repairDateText(text), dateContext)
          .filter(isMissingValue)
          .map((phrase) => ({ ...phrase, text, isGarbled: true })),
  );
}
