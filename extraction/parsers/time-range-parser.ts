import { composePattern, createGlobalPattern } from '@/domain/pattern';
import {
  formatMinutes,
  MINUTES_PER_DAY,
  NOON_MINUTES,
} from '@/extraction/parsers/dates/clock-time';
import { HOURS_RANGE_SEPARATOR } from '@/extraction/parsers/weekday-set-parser';

export interface TimeRange {
  open: string;
  close: string;
}

/** Without am or pm, "5-10" opens in the afternoon and "6-2" in the morning. */
const EARLIEST_OPENING_MINUTES = 6 * 60;
/** Without am or pm, "9-10" lasts thirteen hours, not one. */
const MIN_INFERRED_DURATION_MINUTES = 61;

const NAMED_TIME = /(?:12(?::00)? ?)?(?:noon|midday|midnight)/;
/** Three digits need am or pm, because "555-0142" is a phone number. */
const CLOCK_TIME = /\d{3}(?= ?[ap]m?\b)|\d{1,2}(?:[:.h]?\d{2}(?::00)?|h)?/;
const CLOCK_SUFFIX = / ?(?:[ap]\.?m\b\.?|[ap]\b|hrs\b)/;
const TIME = composePattern`${NAMED_TIME}|${CLOCK_TIME}${CLOCK_SUFFIX}?`;
/** The lookarounds exclude parts of a price range, a date and a phone number. */
export const TIME_RANGE = composePattern`(?<![\d$£€₹]|\d[-.:])${TIME} ?${HOURS_RANGE_SEPARATOR}\s?${TIME}(?!\d|-\d)`;

const TIME_PATTERN = createGlobalPattern(TIME);
const MERIDIEM_OR_NAME = /[ap]|noon|midnight/;
const CLOCK_PARTS = /^(\d{1,2}?)[:.h]?(\d{2})?(?::00)?(?!\d) ?([ap])?/;

/** Returns each possible reading in minutes after midnight, the morning first. */
function listReadings(time: string): number[] {
  if (time.endsWith('midnight')) return [0];
  if (/noon|midday/.test(time)) return [NOON_MINUTES];
  const [, hourText = '', minuteText = '0', meridiem] = CLOCK_PARTS.exec(time) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour > 24 || minute > 59) return [];
  const isTwentyFourHour = hour > 12 || (meridiem === undefined && hourText.startsWith('0'));
  if (isTwentyFourHour) return [(hour % 24) * 60 + minute];
  const morning = (hour % 12) * 60 + minute;
  if (meridiem === undefined) return [morning, morning + NOON_MINUTES];
  return [meridiem === 'a' ? morning : morning + NOON_MINUTES];
}

/** Lower is more plausible: the shortest duration that reaches the minimum. */
function rankDuration([open, close]: number[]): number {
  return (close - open - MIN_INFERRED_DURATION_MINUTES + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Narrows an opening time without am or pm by how the closing time is written. */
function narrowOpenReadings(readings: number[], closeText: string): number[] {
  if (readings.length < 2 || MERIDIEM_OR_NAME.test(closeText)) return readings;
  const [morning, afternoon] = readings;
  const isTwentyFourHour = listReadings(closeText).length === 1;
  // On a 24-hour clock only "12:xx", whose morning reading is under 60 minutes, is the afternoon.
  return [morning < (isTwentyFourHour ? 60 : EARLIEST_OPENING_MINUTES) ? afternoon : morning];
}

/** Reads a lower-case match of `TIME_RANGE`, and infers a missing am or pm. */
export function parseTimeRange(text: string): TimeRange | null {
  const [openText, closeText] = text.match(TIME_PATTERN) ?? [];
  if (openText === undefined || closeText === undefined) return null;
  const [best] = narrowOpenReadings(listReadings(openText), closeText)
    .flatMap((open) => listReadings(closeText).map((close) => [open, close]))
    .sort((first, second) => rankDuration(first) - rankDuration(second));
  return best ? { open: formatMinutes(best[0]), close: formatMinutes(best[1]) } : null;
}
