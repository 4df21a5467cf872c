import { splitWords } from '@/domain/words';
import { getSizeRatio } from '@/extraction/layout/box';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { rankCandidates, type Decision, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';

const MAX_COMPARED_VALUE_COUNT = 10;
const MIN_SUGGESTED_PROBABILITY = 0.002;
/** A part of the best name, or a name with a date in it, is suggested only from this probability. */
const MIN_PART_PROBABILITY = 0.1;
const MAX_SIMILAR_LENGTH_RATIO = 1.4;
const MIN_CERTAIN_PROBABILITY = 0.65;

function getKey(name: string): string {
  return splitWords(name).join('');
}

function isOverlapping(firstKey: string, secondKey: string): boolean {
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

function isSimilar(firstKey: string, secondKey: string): boolean {
  return (
    isOverlapping(firstKey, secondKey) &&
    getSizeRatio(firstKey.length, secondKey.length) < MAX_SIMILAR_LENGTH_RATIO
  );
}

/** A longer or shorter form of the best name does not make it uncertain, and a near copy is no suggestion. */
export function rankNames(
  document: ScreenDocument,
  decision: Decision,
  candidates: FieldCandidate<string>[],
): Ranking<FieldCandidate<string>> {
  const ranking = rankCandidates(document, decision, candidates);
  const names = ranking.candidates
    .filter(
      ({ probability, features }) =>
        probability > (features.hasDate ? MIN_PART_PROBABILITY : MIN_SUGGESTED_PROBABILITY),
    )
    .slice(0, MAX_COMPARED_VALUE_COUNT)
    .flatMap(({ value, probability }) =>
      value === null ? [] : { value, probability, key: getKey(value) },
    );
  const suggestions = names
    .filter(({ key }, index) => !names.slice(0, index).some((other) => isSimilar(other.key, key)))
    .filter(
      ({ key, probability }) => probability > MIN_PART_PROBABILITY || !names[0].key.includes(key),
    )
    .map(({ value }) => value)
    .filter((value) => value !== ranking.best?.value);
  const bestProbability = names
    .filter(({ key }) => isOverlapping(key, names[0].key))
    .reduce((sum, { probability }) => sum + probability, 0);
  return { ...ranking, suggestions, isUncertain: bestProbability < MIN_CERTAIN_PROBABILITY };
}
