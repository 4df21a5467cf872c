import { addDays } from '@/domain/time/date-value';
import { DATE_LEXICON } from '@/extraction/lexicon/date-words';
import { findTerms, tokenizeText, type Token } from '@/extraction/lexicon/lexicon';
import { CALENDAR_RULES, NUMBER_RULES } from '@/extraction/parsers/dates/calendar-rules';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { hasTag, type DateToken } from '@/extraction/parsers/dates/date-token';
import { DURATION_RULES } from '@/extraction/parsers/dates/duration';
import { lexText } from '@/extraction/parsers/dates/lexer';
import { ORDINAL_DAY_RULE, RELATIVE_RULES } from '@/extraction/parsers/dates/relative-rules';
import { listDates } from '@/extraction/parsers/dates/resolve-day';
import { resolvePhrase } from '@/extraction/parsers/dates/resolve-phrase';
import { applyRules, createRule, keepFirstToken } from '@/extraction/parsers/dates/rule-engine';
import type { Reader } from '@/extraction/parsers/dates/rule-engine';
import { BARE_HOUR_RULES, CLOCK_RULES, SPOKEN_RULE } from '@/extraction/parsers/dates/time-rules';

/** No real paragraph is longer. */
const MAX_TEXT_LENGTH = 2000;
/** Numbers can form a phrase without any whole word: "14/3", "10N0V", "7?". */
const NUMBER_HINT =
  /(?<![$£€₹\d,])\d+ ?[-:./|·•_ ] ?\d|\d[a-z]\w|[a-z]{2}\d|\d:|[?*@]|like\b|make/i;
/** The lexer finds a word in "Friday's" and a number in "Spm". */
const REPAIR_HINT = /'s|[ilos][ap]m\b/i;
/** What can stand between a day and its time. Recognition reads a bar as "I" or "l". */
const LINK = 'Separator|Connector|at|from|of|the|i|l*';
const RANGE = ",|.|'? Range Range? the|about|around?";
const PHRASE_TAGS = ['Day', 'DayRange', 'Time', 'TimeRange', 'Moment', 'MomentRange'];

/** These turn words into days and times. A rule sees only what those before it have left. */
export const VALUE_RULES = [
  ...NUMBER_RULES,
  ...CLOCK_RULES,
  SPOKEN_RULE,
  createRule('Range', { 'between 2 and 4pm': 'between !and|Range|SentenceEnd* [and]' }),
  ORDINAL_DAY_RULE,
  ...DURATION_RULES,
  ...CALENDAR_RULES,
  ...RELATIVE_RULES,
  ...BARE_HOUR_RULES,
];

/** "Sat & Sun" and "9, 10, 11 May" are ranges, but "Sat, Sun" is a list of options. */
const joinConsecutiveDays: Reader = ({ first, and, Day }, context) => {
  const [[date], [nextDate]] = [first, Day].map(({ day }) => (day ? listDates(day, context) : []));
  if (!date || addDays(date, 1).slice(8) !== nextDate?.slice(8)) return null;
  return and || !hasTag(Day, 'NamedDay') ? { tags: ['DayRange'], day: Day.day } : null;
};

/** An old and a new value are no range, but "my shift is from 9 to 5" is one. */
const excludeRescheduling: Reader = ({ ChangeVerb, last }) =>
  hasTag(ChangeVerb, 'PlanWord') && hasTag(last, 'Day', 'Period', 'is', 'runs')
    ? null
    : { tags: ['Word'] };

/** These join the days and times of one phrase. A `Moment` is a day with its time. */
export const PHRASE_RULES = [
  createRule(excludeRescheduling, {
    'moved from 6pm to 7pm': 'ChangeVerb !to|SentenceEnd* last=!to? from !to|SentenceEnd* [to]',
  }),
  createRule(keepFirstToken, {
    '7pm PT': 'Time PrintedZone',
    '8 til late': `Time ${RANGE} late`,
    'Friday evening': `Day|Time ${LINK} in? the? Period`,
  }),
  createRule(({ Day }) => ({ tags: Day.tags, day: Day.day }), {
    'evening at 7': `Period ${LINK} Day|Time`,
  }),
  createRule('Word', { '8pm - May 5, 1am': 'Start Time [Range] Day ,|at? Time' }),
  createRule('TimeRange', { '7pm - 9pm': `Time ${RANGE} Time` }),
  createRule(joinConsecutiveDays, { 'Sat & Sun': 'first=Day|DayRange Separator|.* and? Day' }),
  createRule('DayRange', { 'May 4 - June 2': `Day ${RANGE} Day` }),
  createRule('MomentRange', { '2pm today until Friday at 8am': `Time ${LINK} DayRange at? Time` }),
  createRule('Moment', {
    'Friday at 7pm': `Day|DayRange ${LINK} Time|TimeRange`,
    '7pm on Friday': `Time|TimeRange ${LINK} Day|DayRange`,
    'May 4. 7pm': '[Day|DayRange . Time|TimeRange] End',
  }),
  createRule('MomentRange', { 'Fri 9am - Sun 6pm': `Moment ${RANGE} Moment|Day|Time` }),
];

/** A cheap test that every text with a phrase passes. */
function hasHint(text: string, tokens: readonly Token[]): boolean {
  if (REPAIR_HINT.test(text)) return true;
  const terms = findTerms(DATE_LEXICON, tokens);
  if (/\d/.test(text)) return terms.length > 0 || NUMBER_HINT.test(text);
  return terms.some(({ categories: [tags] }) => /\d|Period/.test(tags) && !tags.includes('Short'));
}

/** Returns the dates, times and ranges in `text`, in order. Dashes must be hyphens. */
export function parseDates(
  text: string,
  dateContext: DateContext,
  tokens: readonly Token[] = tokenizeText(text),
): DatePhrase[] {
  if (text.length > MAX_TEXT_LENGTH) return parseDates(text.slice(0, MAX_TEXT_LENGTH), dateContext);
  if (!dateContext.allowsGuesses && !hasHint(text, tokens)) return [];
  const words = lexText(text, DATE_LEXICON, dateContext, tokens);
  const isForeignText = dateContext.isForeignText || words.some((word) => hasTag(word, 'Foreign'));
  const context = { ...dateContext, isForeignText };
  const values = applyRules(words, VALUE_RULES, context);
  if (!values.some(({ day, time }) => day ?? time)) return [];
  return applyRules(values, PHRASE_RULES, context)
    .filter(({ tags }) => PHRASE_TAGS.includes(tags[0]))
    .map(({ index, endIndex }) => {
      const isInside = (token: DateToken): boolean =>
        token.endIndex > index && token.index < endIndex;
      return resolvePhrase(values.filter(isInside), words.filter(isInside), text, context);
    })
    .filter(({ date, time }) => date !== null || time !== null);
}
