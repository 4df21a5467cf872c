import { MONTH_NAME } from '@/extraction/parsers/dates/chrono-dates';
import { translateMonthNames } from '@/extraction/parsers/dates/locale-months';
import { repairClockDigits, repairDigits } from '@/extraction/parsers/digit-repair';
import { composePattern, createGlobalPattern } from '@/extraction/parsers/pattern';

const MISREAD_DAY = /[123][oil]|[oil]\d|[12]s/;
const MISREAD_NUMBER = createGlobalPattern(
  composePattern`\b(?:${MISREAD_DAY}\b(?:(?= ${MONTH_NAME}\b| ?[ap]m\b)|(?<=\b(?:${MONTH_NAME}|at) ..))|2o[\doils]{2}\b)`,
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
