// Fits the weights of each extraction decision on labelled suites and the project's corpus and fixtures.
// Usage: npm run train -- [--decision NAME_PREFIX] [--failures] SUITE.jsonl...

import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { rankDocumentKinds } from '@/extraction/kind/rank-kinds';
import { buildDocument } from '@/extraction/layout/build-document';
import {
  rankCandidates,
  type Candidate,
  type Decision,
} from '@/extraction/ranking/rank-candidates';
import { fitWeights } from '@/scripts/training/fit-weights';
import { isLabelMatch, listAcceptedValues } from '@/scripts/training/match-label';
import {
  createDegradedCopies,
  getSeededFraction,
  readCorpusCases,
  readFixtureCases,
  readSuiteCases,
  type TrainingCase,
} from '@/scripts/training/training-cases';

const FOLD_COUNT = 5;
/** A fitted weight without a prior is omitted below this size. */
const MIN_WEIGHT = 0.05;

interface CaseExample extends TrainingCase {
  candidates: (Candidate & { isCorrect: boolean })[];
}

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
    const [likeliestKind] = rankDocumentKinds(document);
    // A degraded copy keeps its kind, but can have lost the labelled values.
    if (trainingCase.origin === 'degraded') continue;
    EXTRACTORS[leaves[0].kind ?? likeliestKind].extractDrafts(document);
  }
  return examplesByDecision;
}

/** A decision such as "event/venue" needs only the cases of its kind. */
function selectCases(cases: TrainingCase[], namePrefix: string): TrainingCase[] {
  const [kind] = namePrefix.split('/');
  return kind in EXTRACTORS
    ? cases.filter(({ leaves }) => (leaves[0].kind ?? kind) === kind)
    : [...cases, ...cases.flatMap(createDegradedCopies)];
}

function getFold({ foldKey }: CaseExample): number {
  return Math.floor(FOLD_COUNT * getSeededFraction(foldKey));
}

/** Ranks each example with weights that were fitted without its fold. */
function crossValidate(decision: Decision, examples: CaseExample[]): CaseExample[] {
  const weightsByFold = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    fitWeights(
      examples.filter((example) => getFold(example) !== fold),
      decision.priors,
    ),
  );
  return examples.map((example) => {
    const foldDecision = { ...decision, weights: weightsByFold[getFold(example)] };
    return {
      ...example,
      candidates: rankCandidates({}, foldDecision, example.candidates).candidates,
    };
  });
}

function formatAccuracy(rankedExamples: CaseExample[]): string {
  const [best, bestFour, any] = [1, 4, Infinity].map((count) => {
    const hits = rankedExamples.filter(({ candidates }) =>
      candidates.slice(0, count).some(({ isCorrect }) => isCorrect),
    );
    return ((100 * hits.length) / Math.max(1, rankedExamples.length)).toFixed(1);
  });
  return `${rankedExamples.length} examples, best ${best}%, best four ${bestFour}%, any candidate ${any}%`;
}

function printFailures(rankedExamples: CaseExample[]): void {
  for (const { id, candidates } of rankedExamples) {
    const expected = candidates.find(({ isCorrect }) => isCorrect);
    if (expected === undefined || expected === candidates[0]) continue;
    console.log(
      `  ${id}: expected ${JSON.stringify(expected.value)}, actual ${JSON.stringify(candidates[0].value)}`,
    );
  }
}

function writeWeights({ name, priors }: Decision, examples: CaseExample[]): void {
  const entries = Object.entries(fitWeights(examples, priors))
    .filter(([featureName, weight]) => featureName in priors || Math.abs(weight) >= MIN_WEIGHT)
    .sort(([first], [second]) => first.localeCompare(second, 'en'));
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeFileSync(`extraction/weights/${name}.generated.json`, `${json}\n`);
}

const { values: options, positionals: suitePaths } = parseArgs({
  allowPositionals: true,
  options: { decision: { type: 'string', default: '' }, failures: { type: 'boolean' } },
});
if (suitePaths.length === 0) throw new RangeError('expected at least one SUITE.jsonl argument');

const cases = [...suitePaths.flatMap(readSuiteCases), ...readCorpusCases(), ...readFixtureCases()];
for (const [decision, examples] of collectExamples(selectCases(cases, options.decision))) {
  if (!decision.name.startsWith(options.decision)) continue;
  const rankedExamples = crossValidate(decision, examples);
  console.log(`${decision.name}, cross-validated`);
  for (const origin of ['real', 'corpus', 'invented']) {
    const originExamples = rankedExamples.filter((example) => example.origin === origin);
    console.log(`  ${origin}: ${formatAccuracy(originExamples)}`);
  }
  if (options.failures) printFailures(rankedExamples.filter(({ origin }) => origin !== 'degraded'));
  writeWeights(decision, examples);
}
