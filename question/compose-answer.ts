import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { isOpenNow } from '@/domain/opening-hours';
import { joinTextParts } from '@/domain/presentation/text-format';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { hasIntentField, type AnswerContext } from '@/question/answer-facts';
import { describeLeaf, type LeafDescription } from '@/question/describe-leaf';
import { isPastLeaf } from '@/question/leaf-timing';
import type { Question } from '@/question/parse-question';
import { isHoursQuestion, listSpecificIntents } from '@/question/question-scope';
import { rankLeaves, type RankedLeaves } from '@/question/rank-leaves';

export const MAX_ANSWER_LEAF_COUNT = 20;

/** The first of `leaves` is the source. The others are further matches. */
export type DetailAnswer<Item> = { type: 'detail'; leaves: Item[] } & LeafDescription;

/** Several leaves fit equally, the answer may be in a sensitive leaf, or only the words match. */
export type UncertaintyReason = 'ambiguous' | 'sensitive' | 'unanswered';

export type Answer<Item> =
  | DetailAnswer<Item>
  | { type: 'list'; leaves: Item[]; label: string; isTruncated: boolean }
  | { type: 'uncertain'; leaves: Item[]; reason: UncertaintyReason }
  | { type: 'none'; leaves: Item[] };

export function isAnswerComplete(answer: Answer<unknown>): boolean {
  return answer.type === 'detail' ? answer.missingDetails.length === 0 : answer.type === 'list';
}

function createListAnswer(label: string, leaves: Leaf[]): Answer<Leaf> | null {
  if (leaves.length === 0) return null;
  return { type: 'list', leaves, label, isTruncated: leaves.length > MAX_ANSWER_LEAF_COUNT };
}

function getListLabel({ range, window, order }: Question, time: TimeContext): string {
  if (range === null)
    return order ? { next: 'Coming up', previous: 'In the past' }[order] : 'On your tree';
  const days = [...new Set([range.startDate, range.endDate])].map((date) =>
    formatCalendarDay(date, time),
  );
  return joinTextParts([days.join(' – '), window?.text]);
}

function isListQuestion(question: Question): boolean {
  if (listSpecificIntents(question).length > 0) return false;
  return question.keywords.length === 0 && (question.isPlural || question.range !== null);
}

function isOpenPlacesQuestion(question: Question): boolean {
  const { keywords, range, intents, text } = question;
  const isUnqualified = keywords.length === 0 && range === null && intents.length === 1;
  return (
    isHoursQuestion(question) && isUnqualified && /\b(?:what|which|any\w*)\b.*\bopen\b/.test(text)
  );
}

/** Returns the leaves that `question` could equally mean. "My flight" is the next one, but "my parcel" is any. */
function listAlternatives(
  { leaves, bestLeaves }: RankedLeaves,
  question: Question,
  now: number,
): Leaf[] {
  const [leaf] = leaves;
  if (question.isPlural) return leaves;
  if (getLeafPeriod(leaf) === null) return bestLeaves;
  if (question.order !== null) return [leaf];
  if (isPastLeaf(leaf, now)) {
    const upcomingLeaves = leaves.filter(
      (other) => other.dueAt !== null && !isPastLeaf(other, now),
    );
    return [...upcomingLeaves, ...bestLeaves];
  }
  const hasPluralKeyword = question.keywords.some(([word]) => /[^s]s$/.test(word));
  return (leaf.kind === 'event' || leaf.kind === 'trip') && !hasPluralKeyword ? [leaf] : bestLeaves;
}

/** Returns null when none of `candidates` answers `question`. */
export function composeAnswer(
  question: Question,
  candidates: Leaf[],
  context: AnswerContext,
): Answer<Leaf> | null {
  const rankedLeaves = rankLeaves(candidates, question, context);
  const { leaves } = rankedLeaves;
  if (leaves.length === 0) return null;
  if (isOpenPlacesQuestion(question)) {
    const openPlaces = leaves.filter(
      (leaf) => leaf.kind === 'place' && isOpenNow(leaf.fields.hours, context),
    );
    return createListAnswer('Open now', openPlaces);
  }
  if (isListQuestion(question) && (leaves.length > 1 || question.intents.length === 0)) {
    return createListAnswer(getListLabel(question, context), leaves);
  }
  const alternatives = listAlternatives(rankedLeaves, question, context.now);
  if (alternatives.length > 1)
    return { type: 'uncertain', leaves: alternatives, reason: 'ambiguous' };
  const description = describeLeaf(leaves[0], question, context);
  if (description === null) return null;
  // A leaf whose kind cannot have the detail is probably not the one of several that was meant.
  const hasField = listSpecificIntents(question).every((intent) =>
    hasIntentField(leaves[0], intent),
  );
  const hasOtherKinds = leaves.some(({ kind }) => kind !== leaves[0].kind);
  if (description.missingDetails.length > 0 && !hasField && hasOtherKinds) return null;
  // `openingStatus` applies only to the current time, not to `question.range`.
  const facts = description.facts.filter(
    ({ fieldName }) => question.range === null || fieldName !== 'openingStatus',
  );
  return { type: 'detail', leaves, ...description, facts };
}
