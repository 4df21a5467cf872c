const MISREAD_CLOCK = /\b[\doli]{1,2}:[\doli]{2}(?=\b|[ap]m)/gi;
const DAY_LIST = /\b(\d\d?)((?:, \d\d?){1,5}),? (?:&|and) (\d\d?)\b/gi;

function repairClockDigits(clock: string): string {
  return /\d/.test(clock) ? clock.replace(/o/gi, '0').replace(/[li]/gi, '1') : clock;
}

function convertDayList(
  list: string,
  firstDay: string,
  middleDays: string,
  lastDay: string,
): string {
  const isConsecutive = Number(lastDay) - Number(firstDay) === middleDays.split(',').length;
  return isConsecutive ? `${firstDay}-${lastDay}`.padStart(list.length) : list;
}

/** Rewrites "7:3O" as "7:30" and "9, 10 & 11" as "9-11". The length of `text` does not change. */
export function normalizeDateSpelling(text: string): string {
  if (!/\d/.test(text)) return text;
  return text.replace(MISREAD_CLOCK, repairClockDigits).replace(DAY_LIST, convertDayList);
}
