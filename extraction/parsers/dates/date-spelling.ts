import { MONTH_NAME } from '@/extraction/parsers/dates/chrono-dates';
import { translateMonthNames } from '@/extraction/parsers/dates/locale-months';
import { repairClockDigits, repairDigits } from '@/extraction/parsers/digit-repair';
import { composePattern, createGlobalPattern } from '@/extraction/parsers/pattern';

const DAY = /[123][oils]|[oil]\d/;
const MISREAD_DAY = composePattern`${DAY}(?=(?:st|nd|rd|th)?\b)(?:(?=(?:\w\w)? ${MONTH_NAME}\b)|(?<=\b(?:${MONTH_NAME}|at) ..))`;
const MISREAD_YEAR = /2o[\doils]{2}\b/;
const NUMERIC_DATE = /[\doil]{1,2}[/.][\doil]{1,2}[/.][\do]{2,4}\b/;
const MISREAD_NUMBER = createGlobalPattern(
  composePattern`\b(?:${MISREAD_DAY}|${MISREAD_YEAR}|${NUMERIC_DATE})`,
);
const DAY_LIST = /\b(\d\d?)((?:, \d\d?){1,5}),? (?:&|and) (\d\d?)\b/gi;

function convertDayList(
  list: string,
  firstDay: string,
  middleDays: string,
  lastDay: string,
): string {
  const isConsecutive = Number(lastDay) - Number(firstDay) === middleDays.split(',').length;
  return isConsecutive ? `${firstDay}-${lastDay}`.padStart(list.length) : list;
}

/** Rewrites "1O May" as "10 May" and "9, 10 & 11" as "9-11". The length of `text` does not change. */
export function normalizeDateSpelling(text: string, locale: string): string {
  if (!/\d/.test(text)) return text;
  const repairedText = repairClockDigits(text).replace(MISREAD_NUMBER, repairDigits);
  return translateMonthNames(repairedText, locale).replace(DAY_LIST, convertDayList);
}
