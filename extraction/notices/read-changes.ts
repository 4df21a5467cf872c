import { isCancellation, type Notice, type NoticeChange } from '@/domain/updates/notice';
import type { Act } from '@/extraction/lexicon/statement-words';
import { findChangedNoun } from '@/extraction/notices/changed-nouns';
import { findIdentifiers, hasJourneyTopic } from '@/extraction/notices/subjects';
import { findDetailChanges, findVenueChanges } from '@/extraction/notices/text-changes';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { hasAct, type Clause } from '@/extraction/statements/clauses';
import { getIntent, readAnswer } from '@/extraction/statements/negotiation';
import type { Sentence, StatedDate } from '@/extraction/statements/sentences';
import { findShift } from '@/extraction/statements/stated-values';

type TimeChange = Extract<NoticeChange, { type: 'time' }>;

const ARRIVAL: TimeChange = {
  type: 'time',
  role: 'arrival',
  date: null,
  time: null,
  timeZone: null,
  isWeekday: false,
  isMeridiemMissing: false,
};
const DUE = /\bdue\b(?! to\b)/i;
const FAILED_DELIVERY = /tried|attempted|unable/i;

export interface NoticeContext extends Pick<Notice, 'topics' | 'correspondent' | 'timeZone'> {
  /** The acts that announce a change in this screenshot. */
  changeActs: readonly Act[];
  /** True between people, who propose and refuse. False for a company's messages. */
  isConversation: boolean;
  /** False when the plan goes ahead without someone who declines: in a group, or once a time is agreed. */
  canDeclineCancel: boolean;
  isParcel: boolean;
  /** True for an email or page that was read as a plan. Its extractor reads its tables better. */
  isPlanPage: boolean;
  /** Takes the dates after an announcement of a change as the new ones, even without a cue. */
  isRestated?: boolean;
}

/** What the clauses so far have said. Each `noun` is a result of `findChangedNoun`. */
interface NoticeState extends NoticeContext, Pick<Notice, 'subjectDates'> {
  changes: (NoticeChange & { noun: string })[];
  noun: string;
  isAnnounced?: boolean;
}

function addChanges(state: NoticeState, changes: NoticeChange[]): void {
  state.changes.push(...changes.map((change) => ({ ...change, noun: state.noun })));
}

/** Decides whether a date is a new value, also when no word beside it says so. */
function isNewDate(state: NoticeState, sentence: Sentence, date: StatedDate): boolean {
  const { clause, role, entity } = date;
  const { changeActs, isAnnounced = false } = state;
  const stance = date.stance ?? sentence.section;
  const isLabelledTime = entity.time !== null && role !== null;
  if (state.isConversation) {
    const intent = getIntent(sentence, date);
    if (intent !== 'proposal') return intent === 'change';
    if (isCancellation(state)) return sentence.isQuestion;
    // In "can we move Friday's lunch?", the day only says which plan is meant.
    const followsCue = hasAct(clause, ...changeActs) ? hasAct(clause, 'suggestion') : isAnnounced;
    return followsCue || (isLabelledTime && hasAct(sentence, ...changeActs));
  }
  if (state.isParcel && hasAct(sentence, 'delivery')) return true;
  if (stance !== null || isCancellation(state)) return stance === 'current';
  if (state.isParcel)
    return (role === 'arrival' || DUE.test(clause.text)) && !FAILED_DELIVERY.test(sentence.text);
  if (state.isRestated) return isAnnounced || clause.changeIndex < date.index;
  // "Now departs at 18:40. Arrives 20:05."
  const followsNewTime =
    sentence.side !== null && state.changes.some(({ type }) => type === 'time');
  return followsNewTime && isLabelledTime && role !== 'start';
}

/** Returns the value of `date`, and the end of its range. */
function listTimeChanges(
  { changes }: NoticeState,
  sentence: Sentence,
  date: StatedDate,
): TimeChange[] {
  const { time, endDate, endTime, dateForm, text } = date.entity;
  // In a section's table, the first value without a label is the start and the second is the end.
  const isSecond = changes.some((other) => other.type === 'time' && other[time ? 'time' : 'date']);
  const tableRole = sentence.section ? isSecond && 'end' : sentence.isCell && sentence.headingRole;
  const isWeekday = dateForm === 'weekday' && !/this|next/i.test(text);
  const role = date.role ?? (tableRole || 'start');
  const start: TimeChange = { ...date.entity, type: 'time', role, isWeekday };
  const end: TimeChange = { ...start, role: 'end', date: endDate, time: endTime };
  return (endDate ?? endTime) ? [start, end] : [start];
}

function listStatusChanges(state: NoticeState, sentence: Sentence, clause: Clause): NoticeChange[] {
  const types = state.changes.map(({ type }) => type);
  if (hasAct(clause, 'onSchedule')) return [{ type: 'shift', role: 'start', minutes: 0 }];
  if (hasAct(clause, 'reinstatement')) return [{ type: 'reinstatement' }];
  const isCancelled =
    hasAct(clause, 'cancellation') ||
    (hasAct(clause, 'postponement') && !types.includes('time')) ||
    // "Ben can't come" has Ben as its noun.
    (hasAct(clause, 'decline') && state.canDeclineCancel && clause.tokens[1].word !== state.noun);
  if (isCancelled) return [{ type: 'cancellation' }];
  if (!state.isParcel || types.includes('delivery')) return [];
  const arrival = { ...ARRIVAL, date: sentence.sentDate };
  if (hasAct(clause, 'delivery')) return [arrival, { type: 'delivery' }];
  return hasAct(clause, 'outForDelivery') ? [arrival] : [];
}

function addClause(state: NoticeState, sentence: Sentence, clause: Clause): void {
  const { isConversation, changeActs } = state;
  if (hasAct(clause, ...changeActs)) {
    const writer = sentence.side === 'incoming' ? (state.correspondent ?? 'their') : null;
    // "My train is late" is the reason for the request that follows it, and not its subject.
    const isReason = state.noun.includes(' ') && hasAct(clause, 'request', 'suggestion');
    state.noun = findChangedNoun(clause, isConversation, writer) ?? (isReason ? '' : state.noun);
  }
  addChanges(state, listStatusChanges(state, sentence, clause));

  const hasCue = hasAct(sentence, ...changeActs);
  const dates = sentence.dates.filter(({ isOffset }) => !isOffset);
  const newDates = dates.filter((date) => isNewDate(state, sentence, date));
  // A person who runs late does not move the plan.
  const isLate = isConversation && hasAct(clause, 'delay') && state.noun === '';
  const hasNewTime = dates.some(
    (date) => date.entity.time && (newDates.includes(date) || date.index > clause.endIndex),
  );
  const shift = hasCue && !isLate && !hasNewTime && findShift(clause);
  if (shift) addChanges(state, [shift]);

  const isInvitation = isConversation && sentence.isQuestion && !state.isAnnounced;
  const isCancelledPage = sentence.side === null && isCancellation(state);
  const isAboutPlan = (hasCue && !sentence.isCell) || isInvitation || isCancelledPage;
  for (const date of dates.filter((item) => item.clause === clause)) {
    const values = listTimeChanges(state, sentence, date);
    const isFormer = !isConversation && (date.stance ?? sentence.section) === 'former';
    const isExplicit = (isAboutPlan || isFormer) && date.role !== 'boarding';
    // In "an hour earlier tomorrow", the day only says which plan is meant.
    if (newDates.includes(date) && !shift) addChanges(state, values);
    else if (date.stance !== 'unrelated')
      state.subjectDates.push(...values.map((value) => ({ ...value, isExplicit })));
  }
  state.isAnnounced ||= hasAct(clause, ...changeActs);
}

function addSentence(state: NoticeState, sentence: Sentence): void {
  const { text, dates, clauses, headingRole } = sentence;
  const { isConversation, isPlanPage, topics, changes } = state;
  const changeCount = changes.length;
  for (const clause of clauses) addClause(state, sentence, clause);
  const hasCue = hasAct(sentence, ...state.changeActs);
  const durations = clauses.flatMap((clause) => clause.durations);
  const maskedText = maskSpans(text, [...dates, ...durations, ...findIdentifiers(text, topics)]);
  const isNewPlan = isConversation && !hasCue && changes.length > changeCount;
  if (hasCue || (!isPlanPage && headingRole !== 'arrival'))
    addChanges(state, findDetailChanges(sentence, maskedText));
  if (isNewPlan || (hasCue && (isConversation || !hasJourneyTopic(topics))))
    addChanges(state, findVenueChanges(maskedText, isNewPlan));
}

/** Reads what `sentences` state about one plan. A request that is refused or unanswered changes nothing. */
export function readChanges(
  sentences: Sentence[],
  context: NoticeContext,
): Pick<Notice, 'changes' | 'subjectDates' | 'changedNouns'> {
  const state: NoticeState = { ...context, changes: [], subjectDates: [], noun: '' };
  for (const sentence of sentences) {
    const changeCount = state.changes.length;
    addSentence(state, sentence);
    const answer = context.isConversation ? readAnswer(sentences, sentence) : 'accepted';
    if (answer !== 'accepted' && answer !== 'unclear')
      state.changes = state.changes.filter(
        ({ type }, index) => index < changeCount || type === 'cancellation',
      );
  }
  const { changes, subjectDates } = state;
  const last = changes.at(-1);
  // In a thread, a delivery above a parcel that is still to come was that of an earlier parcel.
  const isExpected = sentences.every(
    ({ isCell, sentDate }) => !isCell && last?.type === 'time' && (last.date ?? '') > sentDate,
  );
  const nouns = changes.filter(({ type }) => type === last?.type).map(({ noun }) => noun);
  return {
    changes: changes.filter(({ type }) => type !== 'delivery' || !isExpected),
    subjectDates,
    changedNouns: nouns.includes('') ? [] : nouns,
  };
}
