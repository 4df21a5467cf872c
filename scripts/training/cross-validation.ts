import { createHash } from 'node:crypto';

import type { Example } from '@/scripts/training/fit-weights';
import type { TrainingCase } from '@/scripts/training/training-cases';

const FOLD_COUNT = 5;

export type CaseExample = TrainingCase & Example;

export interface TrainingResult {
  decisionName: string;
  /** Each example's candidates, ranked by weights that were fitted without its fold. */
  rankedExamples: CaseExample[];
  /** The keys are the names of files in extraction/weights/. */
  weightsByFile: Record<string, object>;
}

function getFold({ foldKey }: TrainingCase): number {
  return createHash('sha256').update(foldKey).digest().readUInt32BE() % FOLD_COUNT;
}

/** `fitRanker` fits on the other folds, and returns the function that ranks a held-out example. */
export function crossValidate<Item extends TrainingCase>(
  examples: Item[],
  fitRanker: (trainingExamples: Item[]) => (example: Item) => Example['candidates'],
): CaseExample[] {
  const rankers = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    fitRanker(examples.filter((example) => getFold(example) !== fold)),
  );
  return examples.map((example) => ({
    ...example,
    candidates: rankers[getFold(example)](example),
  }));
}
