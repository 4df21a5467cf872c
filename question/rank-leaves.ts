import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { countPeriodDays } from '@/domain/presentation/leaf-status';
import type { TimeContext } from '@/domain/time/date-value';
import { hasIntentField } from '@/question/answer-facts';
import type { DateRange } from '@/question/date-range';
import { findKeywords, type Keyword } from '@/question/keywords';
import type { Question } from '@/question/parse-question';

type RouteSide = 'origin' | 'destination';

const SIDES_BY_PREPOSITION = new Map<string, RouteSide>([
  ['from', 'origin'],
  ['leave', 'origin'],
  ['to', 'destination'],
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

function isInRange(leaf: Leaf, { startDate, endDate }: DateRange): boolean {
  const period = getLeafPeriod(leaf);
  const isCancelled = leaf.dueAt !== null && (leaf.manuallyArchivedAt ?? Infinity) < leaf.dueAt;
  if (period === null || isCancelled) return false;
  // An evening event that ends after midnight is not on the next day. An overnight flight is.
  const isMultiDay = leaf.kind === 'trip' || countPeriodDays(period) > 1;
  const lastDay = isMultiDay ? (period.end ?? period.start) : period.start;
  return period.start.date <= endDate && lastDay.date >= startDate;
}

function findRouteKeywords(leaf: Leaf, keywords: Keyword[]): Record<RouteSide, Keyword[]> {
  if (leaf.kind !== 'trip') return { origin: [], destination: [] };
  const { originName, originCode, destinationName, destinationCode } = leaf.fields;
  return {
    origin: findKeywords([originName, originCode].join(' '), keywords),
    destination: findKeywords([destinationName, destinationCode].join(' '), keywords),
  };
}

function getRequestedSide({ text }: Question, [word]: Keyword): RouteSide | undefined {
  const words = text.split(' ');
  return SIDES_BY_PREPOSITION.get(words[words.indexOf(word) - 1]);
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

function isEligible(leaf: Leaf, question: Question): boolean {
  const { range, keywords, intents } = question;
  if (range !== null && leaf.kind !== 'place' && !isInRange(leaf, range)) return false;
  if (keywords.length > 0) return true;
  // Without keywords or a topic, only the requested details say which leaf is meant.
  return intents.every((intent) => intent.isGeneric || hasIntentField(leaf, intent));
}

/** Each criterion outweighs all later ones together. */
function scoreLeaf(leaf: Leaf, { keywords, intents, order }: Question, now: number): number {
  const isArchived = getLeafState(leaf, now) === 'archived';
  const nameKeywordCount = findNameKeywords(leaf, keywords).length;
  const criteria = [
    nameKeywordCount === keywords.length,
    nameKeywordCount > 0,
    isArchived === (order === 'previous' && leaf.dueAt !== null),
    intents.some((intent) => !intent.isGeneric && hasIntentField(leaf, intent)),
    intents.some((intent) => hasIntentField(leaf, intent)),
    order === 'next' && leaf.dueAt !== null && leaf.dueAt > now,
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

/** Returns the leaves that fit `question`, best first. Equal ones keep their order. */
export function rankLeaves(leaves: Leaf[], question: Question, { now }: TimeContext): Leaf[] {
  return filterByRoute(leaves, question)
    .filter((leaf) => isEligible(leaf, question))
    .filter((leaf) => !question.isReturnTrip || isReturnLeg(leaf, leaves))
    .map((leaf) => ({ leaf, score: scoreLeaf(leaf, question, now) }))
    .sort((first, second) => second.score - first.score)
    .map(({ leaf }) => leaf);
}
