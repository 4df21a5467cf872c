import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { memoizeFunction } from '@/domain/memoize-function';
import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { computeDocumentFeatures } from '@/extraction/kind/document-features';
import { DETECTED_KINDS, PRIORS_BY_KIND } from '@/extraction/kind/kind-priors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getWeight, type Decision, type Features } from '@/extraction/ranking/rank-candidates';
import { listTerms, scoreTerms } from '@/extraction/ranking/term-scores';
import termWeights from '@/extraction/weights/kind-terms.generated.json';
import weights from '@/extraction/weights/kind.generated.json';

/** Each kind has its own weight for each feature, under a name such as "event.hasTimeRange". */
function prefixNames<Value>(kind: LeafKind, entries: [string, Value][]): Record<string, Value> {
  const values: Record<string, Value> = {};
  for (const entry of entries) values[`${kind}.${entry[0]}`] = entry[1];
  return values;
}

export const KIND_DECISION: Decision = {
  name: 'kind',
  fieldName: 'kind',
  priors: Object.assign(
    { termScore: 0.5 },
    ...DETECTED_KINDS.map((kind) => prefixNames(kind, Object.entries(PRIORS_BY_KIND[kind]))),
  ),
  weights,
};

export function computeKindFeatures(document: ScreenDocument): Features {
  return Object.assign(
    computeDocumentFeatures(document),
    ...DETECTED_KINDS.map((kind) => EXTRACTORS[kind].computeKindFeatures?.(document)),
  );
}

export function createKindCandidates(
  features: Features,
  termScores: number[],
): { value: LeafKind; features: Features }[] {
  const entries = Object.entries(features).filter(([, value]) => value);
  return DETECTED_KINDS.map((kind, index) => ({
    value: kind,
    features: Object.assign(prefixNames(kind, entries), { termScore: termScores[index] }),
  }));
}

const listKindWeights = memoizeFunction((featureName: string) =>
  DETECTED_KINDS.map((kind) => getWeight(KIND_DECISION, `${kind}.${featureName}`)),
);

/** Returns the scores of `createKindCandidates`, whose prefixed names are slow to build. */
function scoreKinds(features: Features, termScores: number[]): number[] {
  const scores = termScores.map((score) => score * getWeight(KIND_DECISION, 'termScore'));
  for (const name in features) {
    const value = Number(features[name]);
    if (value) listKindWeights(name).forEach((weight, index) => (scores[index] += value * weight));
  }
  return scores;
}

/** Returns every kind, the most likely first. Only the user chooses "custom", so it is last. */
export function rankDocumentKinds(document: ScreenDocument): LeafKind[] {
  const features = computeKindFeatures(document);
  const termScores = scoreTerms(listTerms(document.paragraphs), termWeights, DETECTED_KINDS);
  document.onDecision?.(KIND_DECISION, createKindCandidates(features, termScores));
  const kinds = scoreKinds(features, termScores)
    .map((score, index) => ({ score, kind: DETECTED_KINDS[index] }))
    .sort((first, second) => second.score - first.score)
    .map(({ kind }) => kind);
  return [...kinds, 'custom'];
}
