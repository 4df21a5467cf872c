import { composePattern } from '@/domain/pattern';
import {
  formatMinutes,
  MINUTES_PER_DAY,
  NOON_MINUTES,
  parseClockTime,
} from '@/extraction/parsers/dates/clock-time';
import type { ClockTime } from '@/extraction/parsers/dates/date-token';

export interface TimeRange {
  open: string;
  close: string;
}

/** Without am or pm, "5-10" opens in the afternoon and "6-2" in the morning. */
const EARLIEST_OPENING_MINUTES = 6 * 60;
/** Without am or pm, "9-10" lasts thirteen hours, not one. */
const MIN_INFERRED_DURATION_MINUTES = 61;

/** Unlike in a sentence, a bare number is a time here. Three digits need am or pm: "555-0142" has none. */
const DIGITS = /\d{3}(?= ?[ap]m?\b)|\d{1,2}(?:[:.h]?\d{2}(?::00)?)?/;
const SUFFIX = / ?(?:[ap]\.? ?m\b\.?|(?:p|a(?! \d)|hrs|h|uhr|u|uur)\b)|a\b/;
const TIME = composePattern`(?:12(?::00)? ?)?(?:noon|midday|midnight)|${DIGITS}${SUFFIX}?`;
const SEPARATOR = /[-~]{1,2}|to|through|thru|until|'?till?|bis|[aà]s?|alle|tot/;
/** The lookarounds exclude parts of a price range, a date and a phone number. */
export const TIME_RANGE = composePattern`(?<![\d$£€₹#]|\d[-.:])(?!\d{3}-\d{4})(?<open>${TIME}) ?${SEPARATOR}\s?(?<close>${TIME})(?!\d|-\d)`;

function listCandidateMinutes({ minutes, notation }: ClockTime): number[] {
  const morning = minutes % NOON_MINUTES;
  return notation === 'ambiguous' ? [morning, morning + NOON_MINUTES] : [minutes];
}

/** An opening time without am or pm is read by how the closing time is written. */
function listOpeningCandidates(open: ClockTime, close: ClockTime): number[] {
  if (open.notation !== 'ambiguous' || close.notation === '24Hour') return [open.minutes];
  const candidates = listCandidateMinutes(open);
  return close.notation === 'meridiem'
    ? candidates
    : candidates.filter((minutes) => minutes >= EARLIEST_OPENING_MINUTES).slice(0, 1);
}

/** Lower is more plausible: the shortest duration that reaches the minimum. */
function rankDuration([open, close]: number[]): number {
  return (close - open - MIN_INFERRED_DURATION_MINUTES + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Reads the groups of a `TIME_RANGE` match, and infers a missing am or pm. */
export function parseTimeRange(openText: string, closeText: string): TimeRange | null {
  const [open, close] = [parseClockTime(openText), parseClockTime(closeText)];
  if (open === null || close === null) return null;
  const [best] = listOpeningCandidates(open, close)
    .flatMap((openMinutes) =>
      listCandidateMinutes(close).map((closeMinutes) => [openMinutes, closeMinutes]),
    )
    .sort((first, second) => rankDuration(first) - rankDuration(second));
  return { open: formatMinutes(best[0]), close: formatMinutes(best[1]) };
}
