import type { FieldValue } from '@/domain/leaves/draft';

export const MAX_SUGGESTION_COUNT = 3;
/** A best value whose probability leads the next by less than this is marked "Check this". */
const MIN_CERTAIN_MARGIN = 0.4;

/** A value is suggested only at these odds or better against leaving the field empty. */
const MIN_SUGGESTION_ODDS = 0.05;

/** True counts as 1. False and absent features count as 0. */
export type Features<Name extends string = string> = { [Key in Name]?: number | boolean };

export interface Candidate<Name extends string = string> {
  /** Null for the candidate that leaves the field empty. */
  value: FieldValue | null;
  features: Features<Name>;
}

export interface TextCandidate extends Candidate {
  value: string | null;
}

export interface Decision<Name extends string = string> {
  /** `npm run train` writes the weights to extraction/weights/<name>.generated.json. */
  name: string;
  /** The labelled value that training compares candidates with: a field name, "title" or "kind". */
  fieldName: string;
  /** True when the empty candidate stands for any value that is not a candidate. */
  isCheck?: boolean;
  /** The expected weight of each feature. Fitting starts from it and keeps its sign. */
  priors: Record<Name, number>;
  /** The fitted weights. A feature that is not fitted yet has its prior. */
  weights: Record<string, number | undefined>;
}

export interface Ranking<Item extends Candidate> {
  /** One candidate for each distinct value, the most probable first. */
  candidates: (Item & { probability: number })[];
  /** Null when there is no candidate, or when the empty candidate wins. */
  best: Item | null;
  /** The next values after that of `best`. */
  suggestions: NonNullable<Item['value']>[];
  isUncertain: boolean;
}

export type DecisionListener = (decision: Decision, candidates: readonly Candidate[]) => void;

/** Lets a decision leave its field empty. The decision needs a prior for `isNone`. */
export const NONE_CANDIDATE = { value: null, features: { isNone: true } } as const;

export function getWeight({ weights, priors }: Decision, featureName: string): number {
  return weights[featureName] ?? priors[featureName] ?? 0;
}

export function scoreFeatures(decision: Decision, features: Features): number {
  let score = 0;
  for (const name in features) {
    const value = features[name];
    if (value) score += Number(value) * getWeight(decision, name);
  }
  return score;
}

/** Turns `scores` into probabilities that add up to 1. */
export function computeSoftmax(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / totalOdds);
}

/** Values with one key are the same to the user. */
function getValueKey(value: FieldValue | null): string {
  return typeof value === 'string' ? value.toLowerCase() : JSON.stringify(value);
}

export function removeDuplicateValues<Value extends FieldValue>(values: Value[]): Value[] {
  const keys = values.map(getValueKey);
  return values.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Orders `candidates` by the softmax of their weighted features. Equal values add their probabilities. */
export function rankCandidates<Name extends string, Item extends Candidate<NoInfer<Name>>>(
  { onDecision }: { onDecision?: DecisionListener },
  decision: Decision<Name>,
  candidates: readonly Item[],
): Ranking<Item> {
  onDecision?.(decision, candidates);
  const scoredCandidates = candidates
    .map((candidate) => ({ candidate, score: scoreFeatures(decision, candidate.features) }))
    .sort((first, second) => second.score - first.score);
  const probabilities = computeSoftmax(scoredCandidates.map(({ score }) => score));

  const candidatesByKey = new Map<string, Item & { probability: number }>();
  scoredCandidates.forEach(({ candidate }, index) => {
    const key = getValueKey(candidate.value);
    const merged = candidatesByKey.get(key) ?? { ...candidate, probability: 0 };
    merged.probability += probabilities[index];
    candidatesByKey.set(key, merged);
  });
  const ranked = [...candidatesByKey.values()].sort(
    (first, second) => second.probability - first.probability,
  );

  const [best, ...others] = ranked;
  const noneProbability = ranked.find(({ value }) => value === null)?.probability ?? 0;
  return {
    candidates: ranked,
    best: best === undefined || best.value === null ? null : best,
    suggestions: others
      .filter(({ probability }) => probability >= MIN_SUGGESTION_ODDS * noneProbability)
      .flatMap(({ value }) => value ?? [])
      .slice(0, MAX_SUGGESTION_COUNT),
    isUncertain: others.length > 0 && best.probability - others[0].probability < MIN_CERTAIN_MARGIN,
  };
}
