import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { isAnswerComplete, type Answer } from '@/question/compose-answer';
import { findKeywords, type Keyword } from '@/question/keywords';

/**
 * Adds the sensitive leaves whose visible label matches. Their content is not read, so `answer` is
 * returned only when it is complete and current, and no active one has all `keywords`.
 */
export function addLabelMatches(
  answer: Answer<Leaf> | null,
  sensitiveLeaves: Leaf[],
  keywords: Keyword[],
  now: number,
): Answer<Leaf> | null {
  if (sensitiveLeaves.length === 0) return answer;
  const isActive = (leaf: Leaf): boolean => getLeafState(leaf, now) !== 'archived';
  const hasFullMatch = sensitiveLeaves.some(
    (leaf) =>
      isActive(leaf) && findKeywords(leaf.visibleLabel ?? '', keywords).length === keywords.length,
  );
  if (answer !== null && isAnswerComplete(answer) && isActive(answer.leaves[0]) && !hasFullMatch) {
    const [source, ...otherLeaves] = answer.leaves;
    return answer.type === 'detail'
      ? { ...answer, leaves: [source, ...sensitiveLeaves, ...otherLeaves] }
      : answer;
  }
  return {
    type: 'uncertain',
    leaves: [...sensitiveLeaves, ...(answer?.leaves ?? [])],
    reason: 'sensitive',
  };
}
