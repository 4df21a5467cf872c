import { getWeekday } from '@/domain/time/date-value';
import { hasLabel } from '@/extraction/entities/labels';
import {
  createMention,
  getPrefix,
  type DateMention,
  type EventPlan,
  type RankedMention,
} from '@/extraction/extractors/event/event-plan';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { CHANGE_ACTS, FACT_ACTS, hasAct, type Clause } from '@/extraction/statements/clauses';
import { findActivity, getIntent, readAnswer } from '@/extraction/statements/negotiation';
import { listSentences, type Sentence } from '@/extraction/statements/sentences';
import { findShift } from '@/extraction/statements/stated-values';

/** The odds of a mention against the best one before it. */
const ODDS = { settled: 100, proposed: 2.5, undecided: 1, remark: 0.4, declined: 0.05 };
/** On its own, a sentence about the writer's day is the subject and not an aside. */
export const MAX_SHORT_TEXT_PARAGRAPHS = 2;
/** Each sentence is compared with those after it, so only the newest of a long transcript count. */
const MAX_SENTENCE_COUNT = 100;
const OPTION_PREFIX = /(?:\bor|\b(?:or|and) (?:an?|the)|\/) ?$/i;
const PAST_DAY = /\b(?:yesterday|last(?! \w+ (?:of|in) ))\b/i;
/** Without an earlier time, "make it 4" corrects a count. */
const BARE_CORRECTION = /\bmake (?:it|that) \d+$/i;

type Part = 'date' | 'time';

interface Proposal extends DateMention {
  sentence: Sentence;
  clause: Clause;
  intent: ReturnType<typeof getIntent>;
  answer: ReturnType<typeof readAnswer>;
}

/** True for "Saturday" after "the 20th", and for "7" after "7-10pm". */
function isRepeat(earlier: DateMention, later: DateMention, part: Part): boolean {
  const [first, second] = [earlier[part] ?? '', later[part] ?? ''];
  if (part === 'time')
    return first === second || (later.isMeridiemMissing && first === addHalfDay(second));
  const isWeekday = later.dateForm === 'weekday' && !/next|this|week/i.test(later.text);
  return isWeekday ? getWeekday(first) === getWeekday(second) : first === second;
}

/** Neither "is the game on?" nor "my train is cancelled" is about the practice that `topic` names. */
function isOtherTopic(clause: Clause, topic: string | null): boolean {
  if (hasAct(clause, 'errand') && hasAct(clause, ...FACT_ACTS)) return true;
  return topic !== null && (findActivity(clause.tokens) ?? topic) !== topic;
}

function canBeStart(proposal: Proposal, { paragraphs, dates }: ScreenDocument): boolean {
  const { clause, role, text, intent, date, time, endTime } = proposal;
  const isPast = hasAct(clause, 'past') && !hasAct(clause, 'arrangement', ...CHANGE_ACTS);
  if (isPast || PAST_DAY.test(text)) return false;
  const isShortText = paragraphs.length <= MAX_SHORT_TEXT_PARAGRAPHS;
  // "The room is booked on Friday from 2 to 4" and "I'm away until Friday at 5" are calendar entries.
  if (isShortText && dates.length === 1 && date && time && (endTime || role === 'end')) return true;
  // The sentence knows better than a label which value is the former one.
  const isUnrelated = role === 'unrelated' && !hasLabel(proposal, 'former');
  return !isUnrelated && role !== 'end' && (isShortText || intent !== 'aside');
}

/** True for a value that counts only while there is no other. */
function isFallback({ intent, role, answer }: Proposal): boolean {
  return intent === 'aside' || intent === 'refusal' || role === 'entry' || answer === 'refused';
}

function getOdds(proposal: Proposal, best: Proposal, topic: string | null): number {
  const { intent, answer, clause, date, time } = proposal;
  if (isFallback(best)) return isFallback(proposal) ? ODDS.proposed : ODDS.settled;
  if (isFallback(proposal) || answer === 'withdrawn') return ODDS.declined;
  if (answer === 'pending' || OPTION_PREFIX.test(getPrefix(proposal))) return ODDS.undecided;
  if (intent === 'remark') return ODDS.remark;
  if (isOtherTopic(clause, topic)) return date && time ? ODDS.proposed : ODDS.remark;
  return intent === 'change' || answer === 'accepted' ? ODDS.settled : ODDS.proposed;
}

/** Of two mentions of one value, returns the one that says more: "7-10pm" and not "7". */
function selectMoreSpecificMention(earlier: Proposal, later: Proposal, part: Part): Proposal {
  if (part === 'date') return later.dateForm === 'weekday' ? earlier : later;
  return (earlier.isMeridiemMissing && !earlier.endTime) || later.endTime || later.timeZone
    ? later
    : earlier;
}

/** Follows the day or the time through a conversation. A refusal restores the value before it. */
function rankPart(proposals: Proposal[], part: Part, topic: string | null): RankedMention[] {
  let ranked: { mention: Proposal; odds: number }[] = [];
  for (const proposal of proposals.filter((item) => item[part] !== null)) {
    const best = ranked.at(0);
    const repeated = ranked.find(({ mention }) => isRepeat(mention, proposal, part));
    if (!best && BARE_CORRECTION.test(getPrefix(proposal) + proposal.text)) continue;
    ranked = ranked.filter((item) => item !== repeated);
    // "Can't do Friday at 7" leaves Friday open.
    const isDayOpen = part === 'date' && proposal.time && !proposal.endTime;
    if (proposal.intent === 'refusal' && !isDayOpen) continue;
    const odds =
      (best ? best.odds * getOdds(proposal, best.mention, topic) : 1) + (repeated?.odds ?? 0);
    ranked.push({
      mention: repeated ? selectMoreSpecificMention(repeated.mention, proposal, part) : proposal,
      odds,
    });
    ranked.sort((first, second) => second.odds - first.odds);
  }
  const totalOdds = ranked.reduce((sum, { odds }) => sum + odds, 0);
  const mentions = ranked.map(({ mention, odds }) => ({ mention, probability: odds / totalOdds }));
  return mentions.length > 0 ? mentions : [{ mention: null, probability: 1 }];
}

/** Reads the cancellations and shifts from `proposal`, the plan's last, to the end of the conversation. */
function readOutcome(
  sentences: Sentence[],
  proposal: Proposal,
  topic: string | null,
): Partial<EventPlan> {
  let [isDeclined, isCancelled, shiftMinutes] = [proposal.answer === 'refused', false, 0];
  // In "tonight is off, Monday instead?", the cancellation is that of the former plan.
  const isReplacement = proposal.intent === 'change' || proposal.sentence.isQuestion;
  const firstIndex = sentences.indexOf(proposal.sentence) + Number(isReplacement);
  for (const sentence of sentences.slice(firstIndex)) {
    for (const clause of sentence.clauses.filter((item) => !isOtherTopic(item, topic))) {
      if (hasAct(clause, 'agreement')) isDeclined = false;
      if (hasAct(clause, 'cancellation', 'postponement')) isCancelled = true;
      if (hasAct(clause, 'reinstatement', 'reconfirmation')) isCancelled = false;
      const shift = sentence !== proposal.sentence && !hasAct(clause, 'delay') && findShift(clause);
      if (shift && readAnswer(sentences, sentence) === 'accepted') shiftMinutes = shift.minutes;
    }
  }
  return { isCancelled: isCancelled || isDeclined, shiftMinutes };
}

/** Chooses the day and the time that stand after a conversation's proposals, refusals and corrections. */
export function findConversationPlan(document: ScreenDocument): EventPlan {
  const sentences = listSentences(document).slice(-MAX_SENTENCE_COUNT);
  const mentions = sentences.flatMap((sentence) =>
    sentence.dates.map((date) => ({
      ...createMention(date.entity),
      sentence,
      clause: date.clause,
      intent: getIntent(sentence, date),
      answer: readAnswer(sentences, sentence),
    })),
  );
  const proposals = mentions.filter((item) => canBeStart(item, document));
  const firstClauses = proposals.at(0)?.sentence.clauses ?? [];
  const topic = findActivity(firstClauses.flatMap(({ tokens }) => tokens));
  const [days, times] = [rankPart(proposals, 'date', topic), rankPart(proposals, 'time', topic)];
  const [day, time] = [days[0].mention, times[0].mention];
  const last = proposals.filter((item) => item === day || item === time).at(-1);
  const [own, next] = mentions.slice(mentions.findIndex((item) => item === time));
  const isEnd = next?.role === 'end' && next.paragraph === time?.paragraph;
  const end = isEnd && (next.intent !== 'aside' || own.intent === 'aside') ? next : null;
  const isDayRefused = !day && proposals.some(({ intent, date }) => intent === 'refusal' && date);
  const outcome = isDayRefused
    ? { isCancelled: true }
    : last && readOutcome(sentences, last, topic);
  // "Starts at 6pm and ends at 8pm on Friday" gives the day with the end.
  const planDay = day ?? (end?.date ? end : null);
  return { source: 'conversation', day: planDay, time, end, days, times, ...outcome };
}
