import type { DateForm, TextSpan } from '@/extraction/parsers/dates/date-phrase';

const CONTEXT_LENGTH = 40;

/** The parts of a day that the text states. */
export interface PrintedDay {
  form: DateForm;
  year?: number;
  month?: number;
  dayNumber?: number;
  weekday?: number;
  /** True for "04/05", whose day and month can be in the other order. */
  isSwappable?: boolean;
  /** The plausible dates of a day that has no numbers, such as "next Friday". */
  dates?: string[];
}

export interface ClockTime {
  /** Since midnight. An ambiguous time is as printed, so "7:30" is in the morning. */
  minutes: number;
  notation: 'meridiem' | '24Hour' | 'ambiguous';
}

/** A word, number or symbol from the lexer, or several that a rule has merged. */
export interface DateToken extends TextSpan {
  /** The types, which are capitalised, and the words that a pattern can match this token by. */
  tags: readonly string[];
  /** The first word, repaired and in lower case. */
  word: string;
  /** The number, month, weekday or count of minutes that the token stands for. */
  value: number;
  day?: PrintedDay;
  time?: ClockTime;
}

/** True when `token` has one of `tags`. */
export function hasTag(token: DateToken | undefined, ...tags: string[]): boolean {
  return token !== undefined && tags.some((tag) => token.tags.includes(tag));
}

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
