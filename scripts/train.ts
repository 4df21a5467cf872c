// Fits the weights of each extraction decision on labelled suites and the project's corpus and fixtures.
// Usage: npm run train -- [--decision NAME_PREFIX] [--failures] SUITE.jsonl...
//        npm run train -- --decision roles

import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { CaseExample, TrainingResult } from '@/scripts/training/cross-validation';
import { trainFields } from '@/scripts/training/train-fields';
import { trainKind } from '@/scripts/training/train-kind';
import { trainPhraseRoles } from '@/scripts/training/train-phrase-roles';
import {
  readCorpusCases,
  readFixtureCases,
  readSuiteCases,
} from '@/scripts/training/training-cases';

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

function printAccuracy({ decisionName, rankedExamples }: TrainingResult): void {
  console.log(`${decisionName}, cross-validated`);
  for (const origin of ['real', 'corpus', 'invented', 'fixture']) {
    const originExamples = rankedExamples.filter((example) => example.origin === origin);
    console.log(`  ${origin}: ${formatAccuracy(originExamples)}`);
  }
}

function writeWeights(weightsByFile: TrainingResult['weightsByFile']): void {
  for (const [fileName, weights] of Object.entries(weightsByFile)) {
    const names = Object.keys(weights).sort((first, second) => first.localeCompare(second, 'en'));
    const json = JSON.stringify(weights, names, 2);
    writeFileSync(`extraction/weights/${fileName}.generated.json`, `${json}\n`);
  }
}

function trainDecisions(
  suitePaths: string[],
  namePrefix: string,
  shouldPrintFailures?: boolean,
): void {
  if (suitePaths.length === 0) throw new RangeError('expected at least one SUITE.jsonl argument');

  const cases = [
    ...suitePaths.flatMap(readSuiteCases),
    ...readCorpusCases(),
    ...readFixtureCases(),
  ];
  const results = [
    ...('kind'.startsWith(namePrefix) ? [trainKind(cases)] : []),
    ...(namePrefix === 'kind' ? [] : trainFields(cases, namePrefix)),
  ];
  for (const result of results) {
    printAccuracy(result);
    if (shouldPrintFailures) printFailures(result.rankedExamples);
    writeWeights(result.weightsByFile);
  }
}

const { values: options, positionals: suitePaths } = parseArgs({
  allowPositionals: true,
  options: { decision: { type: 'string', default: '' }, failures: { type: 'boolean' } },
});
if (options.decision === 'roles') writeWeights({ 'role-terms': trainPhraseRoles() });
else trainDecisions(suitePaths, options.decision, options.failures);
