import { createWordSet } from '@/domain/pattern';
import type { NoticeChange, TimeRole } from '@/domain/updates/notice';
import { findTerms, type Token } from '@/extraction/lexicon/lexicon';
import {
  STANCE_PREFIXES,
  STANCE_SUFFIXES,
  TIME_ROLES,
  type Stance,
} from '@/extraction/lexicon/statement-words';
import { MINUTES_PER_DAY } from '@/extraction/parsers/dates/clock-time';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { parseDurationMinutes } from '@/extraction/parsers/dates/duration';
import { isWithin, type Clause } from '@/extraction/statements/clauses';

/** These can stand between a preposition and its value: "to the 4th", "to start at 5", "from gate 2". */
const PREFIX_FILLERS = createWordSet(`the a an about around this start depart at : gate platform
  track seat terminal flight train`);
const SUFFIX_FILLERS = createWordSet('is s was would might be a way');
const TARGET_WORDS = createWordSet('to until till til');
const RESCHEDULING = /\bre(?:sched|arrang|book)/i;
const NON_SHIFT_PREFIXES = createWordSet('in within after than every');
const EXTENSION =
  /\bextended (?:\w+ ){0,6}?(?:by|for) (\w+) (?:\w+ )?(?:night|day)|\b(\w+) (?:more|extra|additional) (?:night|day)/i;
const EARLIER = /earl(?:y|ier)|sooner|forward|\bup (?!to\b)/i;
const WEEK_SHIFT = /\b(?:to|until|time|do|for)(?: the)? (?:next|following) week\b/i;

export interface StatedValue extends TextSpan {
  clause: Clause;
  /** Whether it is the plan's old or new value, or none of the plan's. Null when no word says so. */
  stance: Stance | null;
  role: TimeRole | null;
}

export function findLastRole(tokens: Token[]): TimeRole | null {
  return findTerms(TIME_ROLES, tokens).at(-1)?.categories[0] ?? null;
}

export function findPreviousWord({ tokens }: Clause, { index }: TextSpan): string {
  const words = tokens.filter((token) => token.endIndex <= index && !PREFIX_FILLERS.has(token.key));
  return words.at(-1)?.key ?? '';
}

/** True for the value in "moved to 8" and "rescheduled for Friday". */
function isTarget({ clause, ...span }: TextSpan & { clause: Clause }): boolean {
  const word = findPreviousWord(clause, span);
  if (word === 'for') return RESCHEDULING.test(clause.text.slice(0, span.index - clause.index));
  return word === '→' || (TARGET_WORDS.has(word) && clause.changeIndex < span.index);
}

function readSuffix(tokens: Token[], { endIndex }: TextSpan): Stance | null {
  const suffix = tokens.filter(({ index }) => index >= endIndex);
  const words = suffix.slice(suffix.findIndex(({ key }) => !SUFFIX_FILLERS.has(key)));
  const [term] = findTerms(STANCE_SUFFIXES, words);
  return term && term.index === words[0].index ? term.categories[0] : null;
}

/**
 * Reads what a sentence says about `values`, which are of one type and in order. A value without a cue
 * shares that of the value before it. Only a cue for a new value reaches beyond its clause.
 */
export function readStances<Value extends TextSpan>(
  clauses: Clause[],
  values: Value[],
): (Value & StatedValue)[] {
  const tokens = [...new Set(clauses.flatMap((clause) => clause.tokens))];
  const located = values.map((value) => ({
    ...value,
    clause: clauses.find(({ endIndex }) => value.index < endIndex) ?? clauses[0],
  }));
  const hasTarget = located.some(isTarget);
  let previous: StatedValue | undefined;

  function readStance(value: (typeof located)[number], gap: Token[]): Stance | null {
    const { clause } = value;
    if (value.index >= clause.conditionIndex) return 'unrelated';
    if (isTarget(value)) return 'current';
    if (hasTarget && findPreviousWord(clause, value) === 'from') return 'former';
    const terms = findTerms(STANCE_PREFIXES, [...gap, { ...value, word: '@', key: '@' }]);
    // In "your refund will arrive on", the subject outranks the verb.
    const term =
      terms.find((item) => item.categories[0] === 'unrelated' && isWithin(item, clause)) ??
      terms.at(-1);
    const cue = term ? { ...term, stance: term.categories[0] } : previous;
    const prefix =
      cue && (cue.stance === 'current' || cue.index >= clause.index) ? cue.stance : null;
    return term && prefix === 'former' ? prefix : (readSuffix(tokens, value) ?? prefix);
  }

  return located.map((value) => {
    const gap = tokens.filter(
      ({ index, endIndex }) => index >= (previous?.endIndex ?? 0) && endIndex <= value.index,
    );
    const role = findLastRole(gap) ?? previous?.role ?? null;
    const statedValue = { ...value, stance: readStance(value, gap), role };
    previous = statedValue;
    return statedValue;
  });
}

/** Reads "delayed by 2 hours", "an hour earlier" and "one more night". */
export function findShift(clause: Clause): Extract<NoticeChange, { type: 'shift' }> | null {
  const { text, tokens, durations, changeIndex } = clause;
  const extension = EXTENSION.exec(text);
  const extraMinutes = extension && parseDurationMinutes(`${extension[1] ?? extension[2]} days`);
  if (extraMinutes) return { type: 'shift', role: 'end', minutes: extraMinutes };
  if (changeIndex === Infinity) return null;
  if (WEEK_SHIFT.test(text)) return { type: 'shift', role: 'start', minutes: 7 * MINUTES_PER_DAY };
  const duration = durations.find(
    (span) => !NON_SHIFT_PREFIXES.has(findPreviousWord(clause, span)),
  );
  if (!duration?.minutes || /\b(?:before|prior|ago|notice)\b/i.test(text)) return null;
  const role = findLastRole(tokens.filter(({ index }) => index < duration.index));
  if (role === 'boarding') return null;
  return {
    type: 'shift',
    role: role === 'arrival' ? role : 'start',
    minutes: EARLIER.test(text) ? -duration.minutes : duration.minutes,
    isAdditional: /\b(?:another|further|additional)\b/i.test(text),
  };
}
