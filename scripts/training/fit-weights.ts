import type { Candidate } from '@/extraction/ranking/rank-candidates';

const STEP_COUNT = 150;
const LEARNING_RATE = 0.3;
/** The pull towards the prior. It is stronger for a feature that has none, which is mostly noise. */
const DEFAULT_REGULARIZATION = { withPrior: 2, withoutPrior: 2 };
/** A weight without a prior is omitted below this size. */
const MIN_WEIGHT = 0.05;
/** A required example gains weight at each step until it has this probability. */
const REQUIRED_PROBABILITY = 0.75;
const REQUIRED_WEIGHT_STEP = 0.5;

export interface Example {
  weight: number;
  /** True when a test asserts the example's result. */
  isRequired?: boolean;
  /** `offset` is a part of the score that fitting does not change. */
  candidates: (Candidate & { isCorrect: boolean; offset?: number })[];
}

interface SparseCandidate {
  indexes: number[];
  values: number[];
  isCorrect: boolean;
  offset: number;
}

/** Adds the gradient of minus the log of the total probability of the correct candidates, and returns that probability. */
function addGradient(
  gradient: number[],
  weights: number[],
  candidates: SparseCandidate[],
  exampleWeight: number,
): number {
  const scores = candidates.map(({ indexes, values, offset }) =>
    indexes.reduce(
      (sum, featureIndex, index) => sum + weights[featureIndex] * values[index],
      offset,
    ),
  );
  const maxScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value, 0);
  const correctOdds = odds.reduce(
    (sum, value, index) => sum + (candidates[index].isCorrect ? value : 0),
    0,
  );
  candidates.forEach(({ indexes, values, isCorrect }, candidateIndex) => {
    const target = isCorrect ? odds[candidateIndex] / correctOdds : 0;
    const error = exampleWeight * (odds[candidateIndex] / totalOdds - target);
    for (let index = 0; index < indexes.length; index++) {
      gradient[indexes[index]] += error * values[index];
    }
  });
  return correctOdds / totalOdds;
}

/**
 * Fits a multinomial logistic regression by full-batch AdaGrad, which is deterministic.
 * Each weight is pulled towards its prior, and keeps the sign of a prior that is not 0.
 */
export function fitWeights(
  examples: Example[],
  priorsByName: Record<string, number>,
  regularization = DEFAULT_REGULARIZATION,
): Record<string, number> {
  const indexesByName = new Map(Object.keys(priorsByName).map((name, index) => [name, index]));
  const getFeatureIndex = (name: string): number => {
    const index = indexesByName.get(name) ?? indexesByName.size;
    indexesByName.set(name, index);
    return index;
  };
  const sparseExamples = examples
    .filter(({ candidates }) => candidates.some(({ isCorrect }) => isCorrect))
    .map(({ weight, isRequired, candidates }) => ({
      weight,
      isRequired,
      candidates: candidates.map(({ features, isCorrect, offset = 0 }) => {
        const names = Object.keys(features).filter((name) => features[name]);
        const values = names.map((name) => Number(features[name]));
        return { indexes: names.map(getFeatureIndex), values, isCorrect, offset };
      }),
    }));

  const names = [...indexesByName.keys()];
  const priors = names.map((name) => priorsByName[name] ?? 0);
  const strengths = names.map(
    (name) => regularization[name in priorsByName ? 'withPrior' : 'withoutPrior'],
  );
  const weights = [...priors];
  const squaredGradientSums = names.map(() => 1);
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = weights.map((weight, index) => strengths[index] * (weight - priors[index]));
    for (const example of sparseExamples) {
      const probability = addGradient(gradient, weights, example.candidates, example.weight);
      if (example.isRequired && probability < REQUIRED_PROBABILITY)
        example.weight += REQUIRED_WEIGHT_STEP;
    }
    gradient.forEach((slope, index) => {
      squaredGradientSums[index] += slope ** 2;
      const weight =
        weights[index] - (LEARNING_RATE * slope) / Math.sqrt(squaredGradientSums[index]);
      weights[index] = weight * priors[index] < 0 ? 0 : weight;
    });
  }
  const entries = names
    .map((name, index) => [name, Number(weights[index].toFixed(2))] as const)
    .filter(([name, weight]) => name in priorsByName || Math.abs(weight) >= MIN_WEIGHT);
  return Object.fromEntries(entries);
}
