import { extractDrafts } from '@/extraction/extract-drafts';
import { serializeDraft } from '@/scripts/serialize-draft';
import { readSuiteCases } from '@/scripts/training/training-cases';

/** A label omits letter case and a date's UTC offset. */
function createMatcher(expected: unknown): unknown {
  return typeof expected === 'string' ? expect.stringMatching(new RegExp(expected, 'i')) : expected;
}

// Each file holds the lines that one recogniser returned for invented posters and screens.
describe.each(['pp-ocr', 'tesseract'])('the lines that %s recorded', (recognizerName) => {
  const cases = readSuiteCases(`__tests__/extraction/corpus/${recognizerName}.jsonl`);

  it.each(cases)('give the labelled draft for $id', ({ input, leaves: [label] }) => {
    const fieldEntries = Object.entries(label.fields).map(([name, value]) => [
      name,
      createMatcher(value),
    ]);

    expect(extractDrafts(input).map(serializeDraft)).toMatchObject([
      {
        kind: label.kind,
        title: createMatcher(label.titleIncludes?.[0] ?? '.'),
        fields: Object.fromEntries(fieldEntries),
      },
    ]);
  });
});
