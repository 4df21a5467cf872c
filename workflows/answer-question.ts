import { selectCandidates } from '@/database/question-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { composeAnswer, isAnswerComplete, type Answer } from '@/question/compose-answer';
import { listExampleCandidates } from '@/question/example-questions';
import { parseQuestion } from '@/question/parse-question';
import { listCandidateKinds } from '@/question/question-scope';
import { rankLeaves } from '@/question/rank-leaves';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries, summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const MAX_EXAMPLE_COUNT = 5;

export type QuestionAnswer = Answer<LeafSummary>;

/** Uses the first interpretation of `text` that matches a leaf. It reads no sensitive leaf. */
export async function answerQuestion(
  context: WorkflowContext,
  text: string,
): Promise<QuestionAnswer> {
  requirePro(context);
  const time = getTimeContext(context);
  for (const [index, question] of parseQuestion(text, time).entries()) {
    const kinds = listCandidateKinds(question);
    const candidates = await selectCandidates(context.database, question, kinds, time.now);
    const answer = composeAnswer(question, rankLeaves(candidates, question, time), time);
    // A fallback must answer in full: "when is my train" must not cite a toy train without a date.
    const isAccepted = index === 0 ? answer.type !== 'none' : isAnswerComplete(answer);
    if (isAccepted) return { ...answer, leaves: summarizeLeaves(context, answer.leaves) };
  }
  return { type: 'none', leaves: [] };
}

/** Returns only questions that have a complete answer from an active leaf. */
export async function listExampleQuestions(context: WorkflowContext): Promise<string[]> {
  const activeLeaves = await listActiveSummaries(context);
  const examples: string[] = [];
  for (const question of listExampleCandidates(activeLeaves)) {
    const answer = await answerQuestion(context, question);
    const sourceId = answer.leaves.at(0)?.id;
    if (isAnswerComplete(answer) && activeLeaves.some(({ id }) => id === sourceId))
      examples.push(question);
    if (examples.length === MAX_EXAMPLE_COUNT) break;
  }
  return examples;
}
