import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

/** What a date or time means for the trip. A deadline or a booking date is `unrelated`. */
export type ScheduleRole = 'departure' | 'arrival' | 'boarding' | 'unrelated';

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
/** These words describe a value only when it follows closely. */
const UNRELATED = composePattern`(?:${DEADLINE}|${RECORD_KEEPING}|${DURATION}|${FORMER_VALUE}|${CHANGED_FROM})(?:\W+(?:at|on|by|in|from|is|until|before|time|date|scheduled|departure|arrival|off|desk))*\W*$`;

const ROLE_KEYWORDS: readonly { role: ScheduleRole; pattern: RegExp }[] = [
  {
    role: 'departure',
    pattern: createWordPattern(`
      dep, dept, depart\\w*, leav(?:es?|ing), take-? ?off, takes off, sails, [es]td, doj, pick-? ?up,
      boarding (?:point|station|date), (?:delayed|rescheduled|retimed) (?:to|until|till)`),
  },
  {
    role: 'arrival',
    pattern: createWordPattern(
      'arr, arriv\\w*, land(?:s|ing|ed)?, [es]ta, gets? in, drop(?:ping)?',
    ),
  },
  {
    role: 'boarding',
    pattern: /\b(?<!on )board(?:s|ing)?\b(?! (?:pass|card|point|station|date))/i,
  },
];

export const REVISION = createWordPattern(
  'new, now, estimated, expected, actual, revised, delayed',
);
export const TIMETABLE_VALUE = createWordPattern('scheduled, sched, planned');

/** Returns the role that the last keyword of `text` gives to the value after it. */
export function parseScheduleRole(text: string): ScheduleRole | null {
  if (text === '') return null;
  if (UNRELATED.test(text)) return 'unrelated';
  let role: ScheduleRole | null = null;
  let remainingText = text;
  for (;;) {
    const keyword = ROLE_KEYWORDS.find(({ pattern }) => pattern.test(remainingText));
    const match = keyword?.pattern.exec(remainingText);
    if (!keyword || !match) return role;
    role = keyword.role;
    remainingText = remainingText.slice(match.index + match[0].length);
  }
}
