/** What a date phrase is resolved against. */
export interface DateContext {
  /** YYYY-MM-DD on which the text was written. */
  referenceDate: string;
  /** HH:mm at which the text was written. */
  referenceTime: string;
  timeZone: string;
  locale: string;
  /** True when the text is not in English. Its dates are then day-first, on the 24-hour clock. */
  isForeignText?: boolean;
  /** True to apply the rules for ambiguous text too: "19.00", "4/22", "SAT AFR 24". */
  allowsGuesses?: boolean;
}

/** In order: "14 March", "14/03/2027", "the 14th", "Friday", "tomorrow". */
export type DateForm = 'monthName' | 'numeric' | 'dayOfMonth' | 'weekday' | 'relative';

/** Offsets in the parsed text. `endIndex` is exclusive. */
export interface TextSpan {
  index: number;
  endIndex: number;
}

/** A date, a time or both, or a range of them: "Fri 14 March, 7-9pm ET". */
export interface DatePhrase extends TextSpan {
  text: string;
  /** YYYY-MM-DD, or null for a time alone. */
  date: string | null;
  dateForm: DateForm | null;
  hasYear: boolean;
  /** True when a printed weekday agrees with the day and month. */
  isWeekdayConfirmed?: boolean;
  /** True for a guess, or a phrase with a misspelled word. */
  isGarbled?: boolean;
  /** Other plausible values of `date`. */
  alternativeDates: string[];
  endDate: string | null;
  /** HH:mm, or null for a date alone. */
  time: string | null;
  endTime: string | null;
  /** True for "7:30", which gives "07:30" as printed. False for "7:30pm", "07:30" and "19:30". */
  isMeridiemMissing: boolean;
  /** The IANA zone, when one is printed. */
  timeZone: string | null;
}

/** True for "14 March" and "14/03", which do not depend on when they were written. */
export function isCalendarForm(form: DateForm | null | undefined): boolean {
  return form === 'monthName' || form === 'numeric';
}

/** True for "Friday" and "tomorrow", which have no day number. */
export function isNamedForm(form: DateForm | null | undefined): boolean {
  return form === 'weekday' || form === 'relative';
}
