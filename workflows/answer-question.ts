import { selectCandidates, selectLabelMatches } from '@/database/question-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  composeAnswer,
  isAnswerComplete,
  MAX_ANSWER_LEAF_COUNT,
  type Answer,
} from '@/question/compose-answer';
import { listExampleCandidates } from '@/question/example-questions';
import { extractKeywords } from '@/question/keywords';
import { addLabelMatches } from '@/question/label-matches';
import { parseQuestion, type Question } from '@/question/parse-question';
import { listCandidateKinds } from '@/question/question-scope';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries, summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { searchLeaves, type SearchResult } from '@/workflows/search-leaves';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const MAX_EXAMPLE_COUNT = 5;

export type QuestionAnswer = Answer<LeafSummary | SearchResult>;

/** Uses the first of `interpretations` that has an answer. It reads no sensitive leaf. */
async function findAnswer(
  context: WorkflowContext,
  interpretations: Question[],
): Promise<Answer<Leaf> | null> {
  const time = getTimeContext(context);
  const answerContext = { ...time, position: context.getSettings().lastPosition };
  for (const [index, question] of interpretations.entries()) {
    const kinds = listCandidateKinds(question);
    const candidates = await selectCandidates(context.database, question, kinds, time.now);
    const answer = composeAnswer(question, candidates, answerContext);
    // A fallback must answer in full: "when is my train" must not cite a toy train without a date.
    if (answer !== null && (index === 0 || isAnswerComplete(answer))) return answer;
  }
  return null;
}

/** Without an answer, it returns the search results for the words of `text`. */
export async function answerQuestion(
  context: WorkflowContext,
  text: string,
): Promise<QuestionAnswer> {
  requirePro(context);
  const time = getTimeContext(context);
  const interpretations = parseQuestion(text, time);
  const keywords = extractKeywords(interpretations[0].text);
  const labelMatches = await selectLabelMatches(context.database, interpretations);
  const answer = addLabelMatches(
    await findAnswer(context, interpretations),
    labelMatches,
    keywords,
    time.now,
  );
  if (answer !== null) {
    return {
      ...answer,
      leaves: summarizeLeaves(context, answer.leaves.slice(0, MAX_ANSWER_LEAF_COUNT)),
    };
  }
  const { leaves } = await searchLeaves(context, keywords.map(([word]) => word).join(' '));
  if (leaves.length === 0) return { type: 'none', leaves };
  return {
    type: 'uncertain',
    leaves: leaves.slice(0, MAX_ANSWER_LEAF_COUNT),
    reason: 'unanswered',
  };
}

/** Returns only questions that have a complete answer from an active leaf. */
export async function listExampleQuestions(context: WorkflowContext): Promise<string[]> {
  const activeLeaves = await listActiveSummaries(context);
  const examples: string[] = [];
  for (const text of listExampleCandidates(activeLeaves)) {
    const answer = await findAnswer(context, parseQuestion(text, getTimeContext(context)));
    if (answer === null || !isAnswerComplete(answer)) continue;
    if (activeLeaves.some(({ id }) => id === answer.leaves[0].id)) examples.push(text);
    if (examples.length === MAX_EXAMPLE_COUNT) break;
  }
  return examples;
}
