import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { clearArchiveOverrides, computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { getWeekday, type DateValue } from '@/domain/time/date-value';
import { isJourney } from '@/domain/trips/trip-mode';
import { listPossibleTimes } from '@/domain/updates/apply-notice';
import {
  compareLists,
  compareReferences,
  listIdentifiers,
  listKnownStarts,
  type Agreement,
  type ParsedLeaf,
} from '@/domain/updates/matching/match';
import { compareEndpoints } from '@/domain/updates/matching/plan-match';
import { listNameWords } from '@/domain/updates/names';
import { isSameIdentifier, type Notice, type PartialDate } from '@/domain/updates/notice';
import type { Revision } from '@/domain/updates/revision';
import { computeMentionShare, splitWords } from '@/domain/words';

/** A notice, with the leaf that was read from its screenshot. */
export interface NoticeSource {
  leaf: ParsedLeaf;
  revision: Revision;
  notice: Notice;
}

export interface NoticeEvidence {
  identifier: Agreement;
  reference: Agreement;
  topic: Agreement;
  day: Agreement;
  time: Agreement;
}

function isSameDay({ date, isWeekday }: PartialDate, value: DateValue): boolean {
  if (date === null) return false;
  return date === value.date || (isWeekday && getWeekday(date) === getWeekday(value.date));
}

function isSameTime(subject: PartialDate, { time }: DateValue): boolean {
  return time !== null && listPossibleTimes(subject).includes(time);
}

/** Any printed date can agree with the plan, but only an explicit one can conflict with it. */
function compareDates({ notice }: NoticeSource, plan: ParsedLeaf, key: 'date' | 'time'): Agreement {
  const end = plan.kind === 'trip' && isJourney(plan.fields) ? null : getLeafPeriod(plan)?.end;
  const values = [...listKnownStarts(plan), ...(end ? [end] : [])].filter((value) => value[key]);
  const subjects = notice.subjectDates.filter((subject) => subject[key] !== null);
  const newDates = notice.changes.filter((change) => change.type === 'time');
  const explicitDates = subjects.filter(({ isExplicit }) => isExplicit);
  const isSame = key === 'date' ? isSameDay : isSameTime;
  const isMentioned = compareLists([...subjects, ...newDates], values, isSame) > 0;
  return compareLists(explicitDates, values, isSame) || (isMentioned ? 1 : 0);
}

export function compareIdentifier(identifier: string | null, plan: ParsedLeaf): Agreement {
  return identifier === null
    ? 0
    : compareLists([identifier], listIdentifiers(plan), isSameIdentifier);
}

/** "To Leeds" agrees with a journey to Leeds, and conflicts with the journey back. */
export function compareRoutes(
  { leaf, revision }: NoticeSource,
  { fields }: ParsedLeaf<'trip'>,
): Agreement {
  const words = leaf.listWords();
  if (!isJourney(fields)) {
    return computeMentionShare(listNameWords(fields.providerName).slice(0, 2), words) === 1 ? 1 : 0;
  }
  const text = ` ${words.join(' ')} `;
  const isMentioned = (preposition: string, side: 'origin' | 'destination'): boolean =>
    [fields[`${side}Code`], fields[`${side}Name`]]
      .flatMap((name) => listNameWords(name).slice(0, 1))
      .some((word) => text.includes(` ${preposition} ${word} `));
  const isForward =
    isMentioned('to', 'destination') ||
    isMentioned('from', 'origin') ||
    isMentioned('departing', 'origin');
  const isBackward = isMentioned('to', 'origin') || isMentioned('from', 'destination');
  if (isForward !== isBackward) return isForward ? 1 : -1;
  const { content } = revision;
  if (content.kind !== 'trip') return 0;
  const origin = compareEndpoints(fields, content.fields, 'origin');
  return Math.sign(origin + compareEndpoints(fields, content.fields, 'destination')) as Agreement;
}

function getTopic(plan: ParsedLeaf): string {
  return plan.kind === 'trip' ? plan.fields.mode : plan.kind;
}

/** Tells whether what the notice cancels or moves is `plan`, and not its parking or somebody else's. */
export function compareNouns({ changedNouns }: Notice, plan: ParsedLeaf): Agreement {
  // A trip's own text also lists its bags, meals and payment.
  const planWords =
    plan.kind === 'trip'
      ? splitWords([plan.title, plan.fields.providerName, plan.fields.passengerName].join(' '))
      : plan.listWords();
  return compareLists(changedNouns, [[getTopic(plan), ...planWords]], (noun, words) =>
    splitWords(noun).every((nounWord) => words.some((word) => word.startsWith(nounWord))),
  );
}

export function collectEvidence(source: NoticeSource, plan: ParsedLeaf): NoticeEvidence {
  const { identifier, topics } = source.notice;
  const topic = getTopic(plan);
  return {
    identifier: compareIdentifier(identifier, plan),
    reference: compareReferences(source.leaf, plan),
    // The words for an event, such as "booking", are used of every kind of plan.
    topic: compareLists(
      topics.filter((name) => name !== 'event' || topic === 'event'),
      [topic],
      Object.is,
    ),
    day: compareDates(source, plan, 'date'),
    time: compareDates(source, plan, 'time'),
  };
}

/** Judges by the plan's dates, whether or not it was cancelled or archived by hand. */
export function hasEndedBefore(plan: ParsedLeaf, timestamp: number): boolean {
  if (plan.dueAt === null || plan.dueAt >= timestamp) return false;
  const { archiveAt } = computeLeafSchedule(clearArchiveOverrides(plan));
  return archiveAt !== null && archiveAt < timestamp;
}
