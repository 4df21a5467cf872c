import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import { getEndTimestamp, type TimeContext } from '@/domain/time/date-value';
import { hasIntentField } from '@/question/answer-facts';
import type { Intent } from '@/question/intents';
import { extractKeywords, findKeywords, getPrecedingWord, type Keyword } from '@/question/keywords';
import { findOccurrence, isArchivedEarly, isPastLeaf } from '@/question/leaf-timing';
import type { Question } from '@/question/parse-question';

export interface RankedLeaves {
  /** Best first. */
  leaves: Leaf[];
  /** The first leaves, which differ only in how soon they are. */
  bestLeaves: Leaf[];
}

type RouteSide = 'origin' | 'destination';

const SIDES_BY_PREPOSITION = new Map<string, RouteSide>([
  ['from', 'origin'],
  ['leave', 'origin'],
  ['to', 'destination'],
  ['for', 'destination'],
  ['in', 'destination'],
  ['into', 'destination'],
]);

/** Returns the keywords that name the leaf, as opposed to occurring somewhere in its text. */
export function findNameKeywords(leaf: Leaf, keywords: Keyword[]): Keyword[] {
  const hasProseFields = 'text' in leaf.fields || leaf.kind === 'recipe';
  return findKeywords(
    hasProseFields ? leaf.title : `${leaf.title} ${getFieldsText(leaf)}`,
    keywords,
  );
}

function findRouteKeywords(leaf: Leaf, keywords: Keyword[]): Record<RouteSide, Keyword[]> {
  if (leaf.kind !== 'trip' || leaf.fields.mode === 'car') return { origin: [], destination: [] };
  const { originName, originCode, destinationName, destinationCode } = leaf.fields;
  return {
    origin: findKeywords([originName, originCode].join(' '), keywords),
    destination: findKeywords([destinationName, destinationCode].join(' '), keywords),
  };
}

export function getRequestedSide({ text }: Question, keyword: Keyword): RouteSide | undefined {
  return SIDES_BY_PREPOSITION.get(getPrecedingWord(text, keyword));
}

/** Legs share the text of their confirmation, so only the route tells which one is "to London". */
function filterByRoute(leaves: Leaf[], question: Question): Leaf[] {
  const keywords = question.keywords.filter((keyword) => getRequestedSide(question, keyword));
  const routes = leaves.map((leaf) => findRouteKeywords(leaf, keywords));
  const locations = [
    ...new Set(routes.flatMap((route) => [...route.origin, ...route.destination])),
  ];
  return leaves.filter(
    (leaf, index) =>
      leaf.kind !== 'trip' ||
      locations.every((keyword) =>
        routes[index][getRequestedSide(question, keyword) ?? 'destination'].includes(keyword),
      ),
  );
}

/** True when `leaf` ends where an earlier leg of its trip group started. */
function isReturnLeg(leaf: Leaf, leaves: Leaf[]): boolean {
  if (leaf.kind !== 'trip' || leaf.dueAt === null) return false;
  const { dueAt, tripGroupId, fields } = leaf;
  return leaves.some(
    (other) =>
      other.kind === 'trip' &&
      other.tripGroupId === tripGroupId &&
      (other.dueAt ?? Infinity) < dueAt &&
      other.fields.originName !== null &&
      other.fields.originName === fields.destinationName,
  );
}

function matchesTense(leaf: Leaf, { order, range, keywords }: Question, now: number): boolean {
  if (range !== null) return true;
  const isPast = isPastLeaf(leaf, now);
  if (order === 'previous')
    return getLeafPeriod(leaf) === null || (isPast && !isArchivedEarly(leaf));
  // A past leaf answers a question in the present tense only when the question names it.
  return !isPast || (order === null && keywords.length > 0);
}

function isEligible(leaf: Leaf, question: Question, now: number): boolean {
  const { keywords, intents, topic } = question;
  if (!matchesTense(leaf, question, now) || topic?.isMatch?.(leaf, now) === false) return false;
  if (keywords.length > 0 || topic !== null) return true;
  if (leaf.kind === 'note' && leaf.fields.deadline === null) return false;
  // Without keywords or a topic, only the requested details say which leaf is meant.
  return intents.every((intent) => intent.isGeneric || hasIntentField(leaf, intent));
}

/** Each criterion outweighs all later ones together. */
function scoreLeaf(leaf: Leaf, { keywords, intents, order, range }: Question, now: number): number {
  const nameKeywordCount = findNameKeywords(leaf, keywords).length;
  const period = getLeafPeriod(leaf);
  const isDated = period !== null;
  // Every note has a deadline field, and few have a deadline.
  const hasField = (intent: Intent): boolean =>
    hasIntentField(leaf, intent) && (leaf.kind !== 'note' || isDated);
  const isInFuture = leaf.dueAt !== null && leaf.dueAt > now;
  const needsLeaveTime = intents.some(({ fieldNames }) => fieldNames.includes('leaveAt'));
  const criteria = [
    nameKeywordCount === keywords.length,
    nameKeywordCount > 0,
    isPastLeaf(leaf, now) === (order === 'previous' && isDated),
    intents.some((intent) => !intent.isGeneric && hasField(intent)),
    findKeywords(leaf.title, keywords).length === keywords.length,
    intents.some(hasField),
    leaf.kind === 'place' && extractKeywords(leaf.title).length === keywords.length,
    order === 'next' && range === null && isInFuture,
    needsLeaveTime && isInFuture && Boolean(period?.start.time),
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

/** Sorts current leaves by their start, past ones latest first, and undated ones last. */
function getTimeOrder(leaf: Leaf, now: number): number {
  const period = getLeafPeriod(leaf);
  if (period === null) return Number.MAX_SAFE_INTEGER;
  // A check-in without a time comes after the flight of the same day.
  const startAt = getEndTimestamp(period.start);
  return isPastLeaf(leaf, now) ? -startAt : startAt;
}

/** Returns the `candidates` that fit `question`. A weekly event has the dates of one occurrence. */
export function rankLeaves(
  candidates: Leaf[],
  question: Question,
  time: TimeContext,
): RankedLeaves {
  const { now } = time;
  const entries = filterByRoute(candidates, question)
    .flatMap((leaf) => findOccurrence(leaf, question, time) ?? [])
    .filter((leaf) => isEligible(leaf, question, now))
    .filter((leaf) => !question.isReturnTrip || isReturnLeg(leaf, candidates))
    .map((leaf) => ({
      leaf,
      score: scoreLeaf(leaf, question, now),
      timeOrder: getTimeOrder(leaf, now),
    }))
    .sort((first, second) => second.score - first.score || first.timeOrder - second.timeOrder);
  return {
    leaves: entries.map(({ leaf }) => leaf),
    bestLeaves: entries.filter(({ score }) => score === entries[0].score).map(({ leaf }) => leaf),
  };
}
