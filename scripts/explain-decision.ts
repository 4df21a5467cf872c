import {
  getWeight,
  rankCandidates,
  type Candidate,
  type Decision,
} from '@/extraction/ranking/rank-candidates';
import { isDateValue, serializeDateValue } from '@/scripts/serialize-draft';

const MAX_CANDIDATE_COUNT = 5;

function formatContributions(decision: Decision, { features }: Candidate): string {
  return Object.entries(features)
    .map(([name, value]) => ({ name, score: Number(value ?? 0) * getWeight(decision, name) }))
    .filter(({ score }) => score !== 0)
    .sort((first, second) => Math.abs(second.score) - Math.abs(first.score))
    .map(({ name, score }) => `${name} ${score.toFixed(1)}`)
    .join(', ');
}

/** Lists the most probable candidates, each with what its features add to its score. */
export function explainDecision(decision: Decision, candidates: readonly Candidate[]): string {
  const lines = rankCandidates({}, decision, candidates)
    .candidates.slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => {
      const { value, probability } = candidate;
      const text = JSON.stringify(isDateValue(value) ? serializeDateValue(value) : value);
      return `  ${Math.round(100 * probability)}% ${text}: ${formatContributions(decision, candidate)}`;
    });
  return [decision.name, ...lines].join('\n');
}
