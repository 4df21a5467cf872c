import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { isOpenNow } from '@/domain/opening-hours';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { describeLeaf, type LeafDescription } from '@/question/describe-leaf';
import type { Question } from '@/question/parse-question';
import { isHoursQuestion, listSpecificIntents } from '@/question/question-scope';

const MAX_DETAIL_LEAF_COUNT = 4;
const MAX_LIST_LEAF_COUNT = 20;

/** The first of `leaves` is the source. The others are further matches. */
export type DetailAnswer<Item> = { type: 'detail'; leaves: Item[] } & LeafDescription;

export type Answer<Item> =
  | DetailAnswer<Item>
  | { type: 'list'; leaves: Item[]; label: string; isTruncated: boolean }
  | { type: 'none'; leaves: Item[] };

export function isAnswerComplete(answer: Answer<unknown>): boolean {
  return answer.type === 'detail' ? answer.missingDetails.length === 0 : answer.type === 'list';
}

function createListAnswer(label: string, leaves: Leaf[]): Answer<Leaf> {
  if (leaves.length === 0) return { type: 'none', leaves };
  const isTruncated = leaves.length > MAX_LIST_LEAF_COUNT;
  return { type: 'list', leaves: leaves.slice(0, MAX_LIST_LEAF_COUNT), label, isTruncated };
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

/** `leaves` are the ranked matches of `question`. */
export function composeAnswer(question: Question, leaves: Leaf[], time: TimeContext): Answer<Leaf> {
  const { range, order } = question;
  const activeLeaves = leaves.filter((leaf) => getLeafState(leaf, time.now) !== 'archived');
  if (isOpenPlacesQuestion(question)) {
    const openPlaces = activeLeaves.filter(
      (leaf) => leaf.kind === 'place' && isOpenNow(leaf.fields.hours, time),
    );
    return createListAnswer('Open now', openPlaces);
  }

  const matches = order === 'next' ? activeLeaves : leaves;
  if (matches.length === 0) return { type: 'none', leaves: [] };
  if (isListQuestion(question) && (matches.length > 1 || question.intents.length === 0)) {
    if (range !== null) {
      const days = [...new Set([range.startDate, range.endDate])];
      return createListAnswer(
        days.map((date) => formatCalendarDay(date, time)).join(' – '),
        matches,
      );
    }
    const hasActiveAnswer = activeLeaves.length > 0 && order !== 'previous';
    return hasActiveAnswer
      ? createListAnswer(order === 'next' ? 'Coming up' : 'On your tree', activeLeaves)
      : createListAnswer(
          'On the ground',
          matches.filter((leaf) => !activeLeaves.includes(leaf)),
        );
  }
  const description = describeLeaf(matches[0], question, time);
  return { type: 'detail', leaves: matches.slice(0, MAX_DETAIL_LEAF_COUNT), ...description };
}
