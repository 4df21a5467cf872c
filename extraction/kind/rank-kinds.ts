import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { computeDocumentFeatures } from '@/extraction/kind/document-features';
import { PRIORS_BY_KIND } from '@/extraction/kind/kind-priors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { rankCandidates, type Decision, type Features } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/kind.generated.json';

type DetectedKind = keyof typeof PRIORS_BY_KIND;

const DETECTED_KINDS = Object.keys(PRIORS_BY_KIND) as DetectedKind[];

/** Each kind has its own weight for each feature, under a name such as "event.hasTimeRange". */
function prefixNames<Value>(kind: DetectedKind, entries: [string, Value][]): Record<string, Value> {
  const values: Record<string, Value> = {};
  for (const entry of entries) values[`${kind}.${entry[0]}`] = entry[1];
  return values;
}

const KIND_DECISION: Decision = {
  name: 'kind',
  fieldName: 'kind',
  priors: Object.assign(
    {},
    ...DETECTED_KINDS.map((kind) => prefixNames(kind, Object.entries(PRIORS_BY_KIND[kind]))),
  ),
  weights,
};

/** Returns every kind, the most likely first. Only the user chooses "custom", so it is last. */
export function rankDocumentKinds(document: ScreenDocument): LeafKind[] {
  const features: Features = Object.assign(
    computeDocumentFeatures(document),
    ...DETECTED_KINDS.map((kind) => EXTRACTORS[kind].computeKindFeatures?.(document)),
  );
  const presentFeatures = Object.entries(features).filter(([, value]) => value);
  const candidates = DETECTED_KINDS.map((kind) => ({
    value: kind,
    features: prefixNames(kind, presentFeatures),
  }));
  const ranking = rankCandidates(document, KIND_DECISION, candidates);
  return [...ranking.candidates.map(({ value }) => value), 'custom'];
}
