import { extractDrafts } from '@/extraction/extract-drafts';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { loadExtractionFixtures } from '@/test/extraction-fixtures';

function scaleInput(input: ExtractionInput, factor: number): ExtractionInput {
  const lines = input.lines.map(({ text, frame }) => ({
    text,
    frame: {
      left: frame.left * factor,
      top: frame.top * factor,
      width: frame.width * factor,
      height: frame.height * factor,
    },
  }));
  return { ...input, width: input.width * factor, height: input.height * factor, lines };
}

function convertText(input: ExtractionInput, convert: (text: string) => string): ExtractionInput {
  return { ...input, lines: input.lines.map((line) => ({ ...line, text: convert(line.text) })) };
}

/** Names and free text keep their printed case, so values are compared in lower case. */
function extractInLowerCase(input: ExtractionInput): unknown {
  const values = extractDrafts(input).map(({ kind, title, fields }) => ({ kind, title, fields }));
  return JSON.parse(JSON.stringify(values).toLowerCase());
}

describe.each(loadExtractionFixtures())('the drafts of $name', ({ input }) => {
  it('do not depend on line order', () => {
    const lines = [...input.lines].reverse();
    expect(extractDrafts({ ...input, lines })).toEqual(extractDrafts(input));
  });

  it.each([0.41, 1.65])('are the same at %d times the size', (factor) => {
    expect(extractDrafts(scaleInput(input, factor))).toEqual(extractDrafts(input));
  });

  it.each(['toUpperCase', 'toLowerCase'] as const)('are the same after %s', (method) => {
    expect(extractInLowerCase(convertText(input, (text) => text[method]()))).toEqual(
      extractInLowerCase(input),
    );
  });
});
