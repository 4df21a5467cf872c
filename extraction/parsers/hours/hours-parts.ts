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

const VALUE_RULES: HoursRule[] = [
  createRule(readTimes, ['!Range [24 hours|hrs|hr|h]', '24 /|x 7', 'AllDay']),
  ...CLOCK_RULES,
  createRule(readTime, ['!Infix [Hour #.# Minute] !Infix']),
  createRule(readMeridiemTime, ['Clock Meridiem=#a|p']),
  // "Closed Monday 5 June" is about one date, and "12-14 High Street" has the shape of "9-17".
  createRule('Word', [
    'Weekday ,? DayNumber #Word|th? Month',
    '[Weekday ,? Month DayNumber] !Range',
    '!Range [Month DayNumber Range DayNumber]',
    'DayNumber - DayNumber Month',
    '!Weekday [DayNumber - DayNumber Word]',
  ]),
  createRule('OtherHours', ['Number #st|#nd|#rd']),
  createRule(readTimes, [
    `!#-#|Infix [open=${TIME} '? Range Range? LineBreak? close=${TIME}] !#-#`,
    `Times /|- [open=${TIME} Range close=${TIME}]`,
    `between open=${TIME} and close=${TIME}`,
    `opens|open at|:? open=${TIME} Separator|LineBreak|and* closes|close at|:? close=${TIME}`,
    // Recognition drops a dash that has its own table cell.
    `${DAY}|DayGroup :? LineBreak? [open=Time LineBreak? close=Time] !Range|Time`,
  ]),
  // A holiday's name or a date can follow a day.
  createRule(keepFirstToken, ['Weekday ( !Closed|Times|Weekday|)* )', 'Weekday Number #/# Number']),
  createRule(readDays, [`first=${DAY} .? Range last=${DAY}`]),
  // These are the unit "mi", the word "we", and the end of a range in another language: "Ti-Fr".
  createRule('Word', [
    'Number [ShortWeekday]',
    '[ShortWeekday] Word|Pause|close|are|open',
    'LineBreak Word - [ShortWeekday]',
  ]),
  createRule(readDays, [`first=${DAY}|DayGroup`]),
];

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
