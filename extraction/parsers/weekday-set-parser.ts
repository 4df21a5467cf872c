/** Sunday first. A day is the first name that starts with the printed abbreviation. */
const WEEKDAY_PREFIXES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const NAMED_SETS: [source: string, days: number[]][] = [
  ['week ?days?', [1, 2, 3, 4, 5]],
  ['week ?ends?', [6, 0]],
  ['daily|nightly|every ?day|all (?:week|days)|(?:7|seven) days(?: a week)?', EVERY_WEEKDAY],
];

const FULL_NAME = '(?:sun|mon|tues|wednes|thurs|fri|satur)days?';
const ABBREVIATION = 'sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat';
const INITIALS = 'su|mo|tu|we|th|fr|sa|m|t|w|f';
const DAY = String.raw`(?:${FULL_NAME}|${ABBREVIATION}|${INITIALS})(?![a-z'’])\.?`;
export const RANGE_SEPARATOR = String.raw`(?:[-–—−~]{1,2}|to|through|thru|until|['’]?till?)`;
const DAY_SEPARATOR = ` ?(?:${RANGE_SEPARATOR}|,? ?(?:and|&)|[,/+])? ?`;

/** Matches lower-case text. Initials alone count only before a time, since "we" is also a word. */
export const WEEKDAY_SET = `(?<![a-z'’\\d]|[ap]\\.)(?:${[
  ...NAMED_SETS.map(([source]) => `(?:${source})(?![a-z])`),
  `${DAY}(?:${DAY_SEPARATOR}${DAY}){1,6}`,
  `(?:${FULL_NAME}|${ABBREVIATION})(?![a-z])`,
  String.raw`(?:${INITIALS})(?=[.: ]{1,3}(?:\d|closed|off))`,
].join('|')})`;

const DAY_WITH_RANGE_SEPARATOR = new RegExp(`(${RANGE_SEPARATOR} ?)?(?<![a-z])(${DAY})`, 'g');

/** Expands a match of `WEEKDAY_SET`, such as "fri-mon" or "tue, thu & sat". 0 is Sunday. */
export function parseWeekdaySet(text: string): number[] {
  const days: number[] = [];
  for (const [, rangeSeparator, name] of text.matchAll(DAY_WITH_RANGE_SEPARATOR)) {
    const prefix = name.replace('.', '').slice(0, 2);
    const day = WEEKDAY_PREFIXES.findIndex((candidate) => candidate.startsWith(prefix));
    const rangeStart = rangeSeparator === undefined ? day : (days.at(-1) ?? day);
    for (let next = rangeStart; next !== day; next = (next + 1) % 7) days.push(next);
    days.push(day);
  }
  if (days.length > 0) return [...new Set(days)];
  return NAMED_SETS.find(([source]) => text.match(source))?.[1] ?? [];
}
