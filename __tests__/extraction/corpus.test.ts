import type { FieldValue } from '@/domain/leaves/draft';
import { extractDraftsAsKind, rankKinds } from '@/extraction/extract-drafts';
import { isLabelMatch, listAcceptedValues } from '@/scripts/training/match-label';
import { readCorpusCases, type TrainingCase } from '@/scripts/training/training-cases';

function computeAccuracy(results: boolean[]): number {
  return results.filter(Boolean).length / results.length;
}

function hasLabelledKind({ input, leaves: [label] }: TrainingCase): boolean {
  return listAcceptedValues(label, 'kind').includes(rankKinds(input)[0]);
}

/** Returns, for each labelled value of the first leaf, whether its draft has that value. */
function compareLabelledValues({ input, leaves: [label] }: TrainingCase): boolean[] {
  const [{ title, fields }] = extractDraftsAsKind(input, label.kind ?? 'note');
  return Object.entries({ title, ...fields }).flatMap(([name, actual]) =>
    listAcceptedValues(label, name).map((expected) =>
      isLabelMatch(name, expected, actual as FieldValue | null),
    ),
  );
}

// The images and labels are model-written. Recognition has made some labelled values unreadable.
describe.each([
  { fileName: 'pp-ocr.jsonl', minKindAccuracy: 0.95, minValueAccuracy: 0.88 },
  { fileName: 'tesseract.jsonl', minKindAccuracy: 0.94, minValueAccuracy: 0.82 },
  { fileName: 'exact-lines.jsonl', minKindAccuracy: 0.95, minValueAccuracy: 0.88 },
])('the corpus in $fileName', ({ fileName, minKindAccuracy, minValueAccuracy }) => {
  const cases = readCorpusCases([fileName]);

  it(`has a kind accuracy of at least ${minKindAccuracy}`, () => {
    expect(computeAccuracy(cases.map(hasLabelledKind))).toBeGreaterThanOrEqual(minKindAccuracy);
  });

  it(`has a value accuracy of at least ${minValueAccuracy}`, () => {
    const results = cases.flatMap(compareLabelledValues);

    expect(computeAccuracy(results)).toBeGreaterThanOrEqual(minValueAccuracy);
  });
});
