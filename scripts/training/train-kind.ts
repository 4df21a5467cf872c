import { DETECTED_KINDS } from '@/extraction/kind/kind-priors';
import {
  computeKindFeatures,
  createKindCandidates,
  KIND_DECISION,
} from '@/extraction/kind/rank-kinds';
import { buildDocument } from '@/extraction/layout/build-document';
import { rankCandidates, type Features } from '@/extraction/ranking/rank-candidates';
import { listTerms, scoreTerms, type TermWeights } from '@/extraction/ranking/term-scores';
import { crossValidate, type TrainingResult } from '@/scripts/training/cross-validation';
import { fitTermWeights, type TermExample } from '@/scripts/training/fit-term-weights';
import { fitWeights, type Example } from '@/scripts/training/fit-weights';
import { listAcceptedValues } from '@/scripts/training/match-label';
import type { TrainingCase } from '@/scripts/training/training-cases';

/** The kind has many more examples than a field, so it needs a weaker pull towards its priors. */
const REGULARIZATION = { withPrior: 1.5, withoutPrior: 2 };

/** Most invented notes without a deadline are near misses of another kind, which few real ones are. */
const INVENTED_NOTE_WEIGHT = 0.5;

interface KindModel {
  weights: Record<string, number>;
  termWeights: TermWeights;
}

type KindExample = TrainingCase & TermExample & { features: Features };

function createExamples(cases: TrainingCase[]): KindExample[] {
  return cases.flatMap((trainingCase) => {
    const { kind } = trainingCase.leaves[0];
    if (kind === undefined) return [];
    const document = buildDocument(trainingCase.input);
    return {
      ...trainingCase,
      className: kind,
      features: computeKindFeatures(document),
      terms: listTerms(document.paragraphs),
    };
  });
}

function listCandidates(
  { features, leaves }: KindExample,
  termScores: number[],
): Example['candidates'] {
  const acceptedKinds = listAcceptedValues(leaves[0], 'kind');
  return createKindCandidates(features, termScores).map((candidate) => ({
    ...candidate,
    isCorrect: acceptedKinds.includes(candidate.value),
  }));
}

function getExampleWeight({ className, origin, features, weight }: KindExample): number {
  const isInventedNote = className === 'note' && (origin === 'kindExample' || origin === 'corpus');
  return isInventedNote && !features.hasDeadline ? INVENTED_NOTE_WEIGHT * weight : weight;
}

/**
 * Most examples get no offset, because two models that are fitted apart make fewer errors together
 * than one joint fit. The features must overrule the words of a fixture, and those of a deadline
 * notice, which reads like the parcel or event that it is about.
 */
function computeOffsets(
  { origin, features, terms }: KindExample,
  termWeights: TermWeights,
): number[] {
  if (origin !== 'fixture' && !features.hasDeadline) return [];
  return scoreTerms(terms, termWeights, DETECTED_KINDS).map(
    (score) => KIND_DECISION.priors.termScore * score,
  );
}

function fitModel(examples: KindExample[]): KindModel {
  const termWeights = fitTermWeights(examples, DETECTED_KINDS);
  const featureExamples = examples.map((example) => {
    const offsets = computeOffsets(example, termWeights);
    const candidates = listCandidates(example, []).map((candidate, index) => ({
      ...candidate,
      offset: offsets[index],
    }));
    return {
      weight: getExampleWeight(example),
      isRequired: example.origin === 'fixture',
      candidates,
    };
  });
  return {
    termWeights,
    weights: fitWeights(featureExamples, KIND_DECISION.priors, REGULARIZATION),
  };
}

export function trainKind(cases: TrainingCase[]): TrainingResult {
  const examples = createExamples(cases);
  const rankedExamples = crossValidate(examples, (trainingExamples) => {
    const { weights, termWeights } = fitModel(trainingExamples);
    return (example) => {
      const candidates = listCandidates(
        example,
        scoreTerms(example.terms, termWeights, DETECTED_KINDS),
      );
      return rankCandidates({}, { ...KIND_DECISION, weights }, candidates).candidates;
    };
  });
  const model = fitModel(examples);
  return {
    decisionName: KIND_DECISION.name,
    rankedExamples,
    weightsByFile: { kind: model.weights, 'kind-terms': model.termWeights },
  };
}
