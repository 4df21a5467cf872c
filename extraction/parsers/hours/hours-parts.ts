import { HOURS_LEXICON } from '@/extraction/lexicon/hours-words';
import { getClockTime } from '@/extraction/parsers/dates/clock-time';
import { hasTag, type DateToken } from '@/extraction/parsers/dates/date-token';
import { lexText } from '@/extraction/parsers/dates/lexer';
import {
  applyRules,
  createRule,
  keepFirstToken,
  type Rule,
} from '@/extraction/parsers/dates/rule-engine';
import { CLOCK_RULES, readMeridiemTime, readTime } from '@/extraction/parsers/dates/time-rules';
import { createTimeRange, type TimeRange } from '@/extraction/parsers/hours/time-range';

/** Days, times or both. Empty `ranges` mean "closed". */
export interface HoursToken extends DateToken {
  days?: number[];
  ranges?: TimeRange[];
}

export type HoursRule = Rule<unknown, HoursToken>;
export type HoursReader = HoursRule['read'];

const ALL_DAY = { open: '00:00', close: '00:00' };
const DAY = 'Weekday|PluralWeekday|ShortWeekday';
/** Unlike in a sentence, a bare number is a time here. Three digits are not: "555-0142". */
const TIME = 'Time|LikelyTime|Hour|FourDigitClock';

const readTimes: HoursReader = ({ open, close }) => ({
  tags: ['Times'],
  ranges: [open ? createTimeRange(getClockTime(open), getClockTime(close)) : ALL_DAY],
});

const readDays: HoursReader = ({ first, last }) => {
  if (!last) return { tags: ['Days'], days: [...String(first.value)].map(Number) };
  const length = ((last.value - first.value + 7) % 7) + 1;
  const days = Array.from({ length }, (_, offset) => (first.value + offset) % 7);
  return { tags: ['Days'], days };
};

export const PART_RULES: HoursRule[] = [
  createRule(readTime, { 'Mon 9.30-17.30': '!Infix [Hour InnerDot Minute] !Infix' }),
  createRule(readMeridiemTime, { 'Mon 5a-3p': 'Clock Meridiem=AmLetter|p' }),
  // Dates and house numbers have the shape of hours.
  createRule('Word', {
    'Daily 9-5, closed Monday 5th June': 'Weekday ,? DayNumber WordSuffix|th? Month',
    'Daily 9-5, closed Monday, June 5': '[Weekday ,? Month DayNumber] !Range',
    'Open June 5-7': '!Range [Month DayNumber Range DayNumber]',
    'Sat 5-7 June': 'DayNumber - DayNumber Month',
    'Sunday\n12-14 Mill Lane': '!Weekday [DayNumber - DayNumber Word]',
  }),
  createRule('OtherHours', { '1st Saturday 10-2': '[Number st|nd|rd] !Word' }),
  createRule(readTimes, {
    'Mon 9-5': `!InnerHyphen|Infix [open=${TIME} '? Range Range? LineBreak? close=${TIME}] !InnerHyphen`,
    'Mon 9-12/1-5': `Times /|- [open=${TIME} Range close=${TIME}]`,
    'Mon between 9 and 5': `between open=${TIME} and close=${TIME}`,
    'Mon opens 9am, closes 5pm': `opens|open at|:? open=${TIME} Separator|LineBreak|and* closes|close at|:? close=${TIME}`,
    // Recognition drops a dash that has its own table cell.
    'Mon 9am 5pm': `${DAY}|DayGroup :? LineBreak? [open=Time LineBreak? close=Time] !Range|Time`,
  }),
  createRule(keepFirstToken, {
    'Monday (Labor Day) 9-5': 'Weekday ( !Closed|Times|Weekday|)* )',
    'Monday 9/6 10-5': 'Weekday Number InnerSlash Number',
  }),
  createRule(readDays, { 'Mon-Fri 9-5': `first=${DAY} .? Range last=${DAY}` }),
  // These are a unit, a word, and the end of a range in an unknown language.
  createRule('Word', {
    '2 mi 9-5': 'Number [ShortWeekday]',
    'We are open 9-5': '[ShortWeekday] Word|Pause|close|are|open',
    'Ti-Fr 9-5': 'LineBreak Word - [ShortWeekday]',
  }),
  createRule(readDays, { 'Weekends 9-5': `first=${DAY}|DayGroup` }),
];

export const ALL_DAY_RULE: HoursRule = createRule(readTimes, {
  'Mon 24 hours': '!Range [24 hours|hrs|hr|h]',
  'Open 24/7': '24 /|x 7',
  'Mon open all day': 'AllDay',
});
const VALUE_RULES: HoursRule[] = [ALL_DAY_RULE, ...CLOCK_RULES, ...PART_RULES];

function isFiller(token: DateToken): boolean {
  return hasTag(token, 'Filler', 'Symbol', 'OClock') && !hasTag(token, ',', 'and', 'LineBreak');
}

/** Returns the `Days`, `Times` and other words of `text`. */
export function findHoursParts(text: string): HoursToken[] {
  const words: HoursToken[] = lexText(text, HOURS_LEXICON, { isForeignText: true });
  // One token for consecutive unknown words keeps matching cheap on a whole page.
  const tokens = words.filter(
    (word, index) => !hasTag(word, 'Word') || !hasTag(words[index - 1], 'Word'),
  );
  return applyRules(tokens, VALUE_RULES, null).filter((token) => !isFiller(token));
}
