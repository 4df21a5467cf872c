import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/domain/pattern';

/** What a date or time means for the trip. A deadline or a booking date is `unrelated`. */
export type ScheduleRole = 'departure' | 'arrival' | 'boarding' | 'unrelated';

/** A status page prints a revised time beside the timetable's. */
export type ScheduleStatus = 'revised' | 'timetable';

const MAX_LABEL_WORD_COUNT = 4;
const DEADLINE = createWordPattern(`
  clos(?:es?|ing|ure), ends?, opens?, (?:bag|baggage) ?drop, check-? ?in, latest, report(?:ing)?,
  (?:at|to) the (?:airport|gate|station|port), expires?, valid (?:until|till|to), cancel(?:lation)?`);
const RECORD_KEEPING = createWordPattern(`
  updated, purchased?, issued?, created, printed, paid, transaction, sent, ordered, as of,
  booked on, (?:booking|reservation|order) (?:date|time), date of (?:booking|change)`);
const DURATION = createWordPattern(`
  duration, layover, (?:flight|flying|travel|journey|connection|total) time,
  (?:boarding|boards|departs|departure|arrives|lands) in(?=\\W*$)`);
const FORMER_VALUE = createWordPattern('was, instead of, original(?:ly)?, previous(?:ly)?, old');
const CHANGED_FROM = /\b(?:changed|moved|delayed|rescheduled|retimed) from\b/;
const UNRELATED_KEYWORD = composePattern`${DEADLINE}|${RECORD_KEEPING}|${DURATION}|${FORMER_VALUE}|${CHANGED_FROM}`;
const LINKING_WORD = createWordPattern(`
  at, on, by, in, from, is, until, before, time, date, scheduled, departure, arrival, off, desk`);
/** Such a keyword describes a value only when nothing but linking words stands between them. */
const UNRELATED = composePattern`${UNRELATED_KEYWORD}(?:\W+${LINKING_WORD})*\W*$`;

const DEPARTURE = createWordPattern(`
  dp, dep, dept, depart\\w*, leav(?:es?|ing), take-? ?off, takes off, sails, [es]td, doj, pick-? ?up,
  boarding (?:point|station|date), (?:delayed|rescheduled|retimed) (?:to|until|till)`);
const ARRIVAL = createWordPattern(
  'arr, arriv\\w*, land(?:s|ing|ed)?, [es]ta, gets? in, drop(?:ping)?',
);
const BOARDING = /\b(?<!on )board(?:s|ing)?\b(?! (?:pass|card|group|zone))/;
const REVISION = createWordPattern(`
  new(?= dep| arr| time| board|:|$), now, estimated, expected, actual, revised, delayed, rescheduled`);
const TIMETABLE_VALUE = createWordPattern('scheduled, sched, planned');
const KEYWORD = createGlobalPattern(composePattern`(${DEPARTURE})|(${ARRIVAL})|${BOARDING}`);
const COLUMN_KEYWORD = createGlobalPattern(composePattern`${DEADLINE}(?: ${DEADLINE})?|${KEYWORD}`);
/** The headings of two columns, which describe no single value. A sentence would join them with "and". */
export const COLUMN_HEADINGS = composePattern`${DEPARTURE}(?: (?!and )[a-z][a-z/-]*){0,6} ${ARRIVAL}`;

/** Returns the role that the last keyword of `text` gives to the value after it. */
export function parseScheduleRole(text: string): ScheduleRole | null {
  if (UNRELATED.test(text)) return 'unrelated';
  const match = findMatches(text, KEYWORD).at(-1);
  if (match === undefined) return null;
  if (match[1]) return 'departure';
  return match[2] ? 'arrival' : 'boarding';
}

export function listScheduleKeywords(text: string): string[] {
  return findMatches(text, COLUMN_KEYWORD).map(([keyword]) => keyword);
}

export function parseScheduleStatus(text: string): ScheduleStatus | null {
  if (TIMETABLE_VALUE.test(text) && !/\bnow\b/i.test(text)) return 'timetable';
  return REVISION.test(text) ? 'revised' : null;
}

export function isScheduleLabel(text: string): boolean {
  const isSentence = text.split(' ').length > MAX_LABEL_WORD_COUNT && !text.endsWith(':');
  // "WAS" alone is a station's code.
  if (isSentence || /\d|^was$/i.test(text)) return false;
  return parseScheduleRole(text) !== null || /^(?:scheduled|estimated|actual)/i.test(text);
}
