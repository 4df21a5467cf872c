import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const WEEKDAY_PREFIXES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

const WORKING_DAYS = /week ?days?/;
const WEEKEND = /week ?ends?/;
const WHOLE_WEEK = /daily|nightly|every ?day|all (?:week|days)|(?:7|seven) days(?: a week)?/;

const FULL_NAME = /(?:sun|mon|tues|wednes|thurs|fri|satur)days?/;
const ABBREVIATION = /sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat/;
const INITIALS = /su|mo|tu|we|th|fr|sa|m|t|w|f/;
const DAY = composePattern`(?:${FULL_NAME}|${ABBREVIATION}|${INITIALS})(?![a-z'])\.?`;
export const HOURS_RANGE_SEPARATOR = /[-–—~]{1,2}|to|through|thru|until|'?till?/;
const DAY_SEPARATOR = composePattern` ?(?:${HOURS_RANGE_SEPARATOR}|(?:, )?(?:and|&)|[,/+]) ?| `;
const DAY_LIST = composePattern`${DAY}(?:${DAY_SEPARATOR}${DAY}){1,6}`;
const SINGLE_WORD = composePattern`(?:${WORKING_DAYS}|${WEEKEND}|${WHOLE_WEEK}|${FULL_NAME}|${ABBREVIATION})(?![a-z])`;
/** Initials alone count only before a time, since "we" is also a word. */
const INITIALS_BEFORE_TIME = composePattern`${INITIALS}(?=[.: ]{1,3}(?:\d|closed|off))`;
// The lookbehind excludes the "m" of "I'm" and of "p.m.".
export const WEEKDAY_SET = composePattern`\b(?<!'|[ap]\.)(?:${DAY_LIST}|${SINGLE_WORD}|${INITIALS_BEFORE_TIME})`;

const DAY_IN_LIST = createGlobalPattern(composePattern`(${HOURS_RANGE_SEPARATOR} ?)?\b(${DAY})`);

/** Expands a lower-case match of `WEEKDAY_SET`, such as "fri-mon" or "tue & thu". 0 is Sunday. */
export function parseWeekdaySet(text: string): number[] {
  if (WORKING_DAYS.test(text)) return [1, 2, 3, 4, 5];
  if (WEEKEND.test(text)) return [6, 0];
  if (WHOLE_WEEK.test(text)) return EVERY_WEEKDAY;
  const days: number[] = [];
  for (const [, rangeSeparator, name] of findMatches(text, DAY_IN_LIST)) {
    const prefix = name.replace('.', '').slice(0, 2);
    const day = WEEKDAY_PREFIXES.findIndex((candidate) => candidate.startsWith(prefix));
    const rangeStart = rangeSeparator === undefined ? day : (days.at(-1) ?? day);
    for (let next = rangeStart; next !== day; next = (next + 1) % 7) days.push(next);
    days.push(day);
  }
  return [...new Set(days)];
}
