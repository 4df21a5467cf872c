import type { DateForm, TextSpan } from '@/extraction/parsers/dates/date-phrase';

export interface DayToken extends TextSpan {
  type: 'day';
  form: DateForm;
  date: string;
  hasYear: boolean;
  /** Interpretations that are about as plausible as `date`. */
  alternativeDates: string[];
  /** Interpretations that only a printed weekday can select, most plausible first. */
  fallbackDates: string[];
  /** The days after the first in a range within one month: 2 for "23-25 July". */
  extraDayCount: number;
  isWeekdayConfirmed: boolean;
}

export interface ClockTime {
  /** Since midnight. An ambiguous time is as printed, so "7:30" is in the morning. */
  minutes: number;
  notation: 'meridiem' | '24Hour' | 'ambiguous';
}

export interface TimeToken extends TextSpan, ClockTime {
  type: 'time';
  /** The IANA zone that is printed after the time. */
  timeZone?: string;
}

/** A number that is a day or an hour only if its neighbours say so: "Friday 23", "at 8". */
export interface NumberToken extends TextSpan {
  type: 'number';
  value: number;
  /** The digits after the dot in "6.45". */
  minute: number | null;
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export interface PeriodToken extends TextSpan {
  type: 'period';
  period: DayPeriod;
}

export type DateToken = DayToken | TimeToken | NumberToken | PeriodToken;

export const RANGE_SEPARATOR = /^[,.]? ?(?:--?|→|~|to|'?till?|until|through|thru) ?(?:the )?$/i;
const CONTEXT_LENGTH = 40;

export function getSpan(match: RegExpExecArray): TextSpan {
  return { index: match.index, endIndex: match.index + match[0].length };
}

export function getTextBefore(text: string, { index }: TextSpan): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

export function getTextAfter(text: string, { endIndex }: TextSpan): string {
  return text.slice(endIndex, endIndex + CONTEXT_LENGTH);
}

export function getTextBetween(text: string, first: TextSpan, second: TextSpan): string {
  return text.slice(first.endIndex, second.index);
}

export function createDayToken(
  { index, endIndex }: TextSpan,
  form: DateForm,
  date: string,
  details: Partial<DayToken> = {},
): DayToken {
  const defaults = {
    hasYear: false,
    alternativeDates: [],
    fallbackDates: [],
    extraDayCount: 0,
    isWeekdayConfirmed: false,
  };
  return { type: 'day', index, endIndex, form, date, ...defaults, ...details };
}
