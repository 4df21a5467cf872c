import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { rankDocumentKinds } from '@/extraction/kind/rank-kinds';
import { buildDocument } from '@/extraction/layout/build-document';
import {
  rankCandidates,
  type Candidate,
  type Decision,
} from '@/extraction/ranking/rank-candidates';
import {
  crossValidate,
  type CaseExample,
  type TrainingResult,
} from '@/scripts/training/cross-validation';
import { fitWeights } from '@/scripts/training/fit-weights';
import { isLabelMatch, listAcceptedValues } from '@/scripts/training/match-label';
import type { TrainingCase } from '@/scripts/training/training-cases';

/** Runs extraction with each case's labelled kind, and records the candidates of every decision. */
function collectExamples(cases: TrainingCase[]): Map<Decision, CaseExample[]> {
  const examplesByDecision = new Map<Decision, CaseExample[]>();
  for (const trainingCase of cases) {
    const { input, leaves } = trainingCase;
    const document = buildDocument(input, (decision, candidates) => {
      const { fieldName } = decision;
      const acceptedValues = leaves.flatMap((leaf) => listAcceptedValues(leaf, fieldName));
      if (acceptedValues.length === 0) return;
      const isAccepted = (value: Candidate['value']): boolean =>
        acceptedValues.some((expected) => isLabelMatch(fieldName, expected, value));
      const isNoneCorrect = decision.isCheck && !candidates.some(({ value }) => isAccepted(value));
      const labelledCandidates = candidates.map(({ value, features }) => ({
        value,
        features,
        isCorrect: (value === null && isNoneCorrect) || isAccepted(value),
      }));
      const examples = examplesByDecision.get(decision) ?? [];
      examples.push({ ...trainingCase, candidates: labelledCandidates });
      examplesByDecision.set(decision, examples);
    });
    EXTRACTORS[leaves[0].kind ?? rankDocumentKinds(document)[0]].extractDrafts(document);
  }
  return examplesByDecision;
}

function trainDecision(decision: Decision, examples: CaseExample[]): TrainingResult {
  const { name, priors } = decision;
  const rankedExamples = crossValidate(examples, (trainingExamples) => {
    const foldDecision = { ...decision, weights: fitWeights(trainingExamples, priors) };
    return ({ candidates }) => rankCandidates({}, foldDecision, candidates).candidates;
  });
  return {
    decisionName: name,
    rankedExamples,
    weightsByFile: { [name]: fitWeights(examples, priors) },
  };
}

/** Fits each field decision whose name starts with `namePrefix`. */
export function trainFields(cases: TrainingCase[], namePrefix: string): TrainingResult[] {
  // A decision such as "event/venue" needs only the cases of its kind.
  const [kind] = namePrefix.split('/');
  const selectedCases =
    kind in EXTRACTORS ? cases.filter(({ leaves }) => (leaves[0].kind ?? kind) === kind) : cases;
  return [...collectExamples(selectedCases)]
    .filter(([{ name }]) => name.startsWith(namePrefix))
    .map(([decision, examples]) => trainDecision(decision, examples));
}
