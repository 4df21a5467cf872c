import fc from 'fast-check';

import { draftSchema } from '@/domain/leaves/draft';
import { LEAF_KINDS, leafDetailsSchema } from '@/domain/leaves/leaf-fields';
import { extractDrafts } from '@/extraction/extract-drafts';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { EXTRACTORS } from '@/extraction/extractors/extractors';
import { buildDocument } from '@/extraction/layout/build-document';
import { loadExtractionFixtures } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const PARAMETERS = { numRuns: 300 };
const FIXTURE_LINES = loadExtractionFixtures().flatMap(({ input }) =>
  input.lines.map(({ text }) => text),
);
const BOUNDARY_TOKENS =
  '0 00 12 24 31 99 24:00 00:00 29/02 31.04.2027 Feb am pm to - at in half quarter past midnight GMT+99 9999 weeks'.split(
    ' ',
  );

const tokenArbitrary = fc.oneof(
  fc.constantFrom(...FIXTURE_LINES.flatMap((line) => line.split(' '))),
  fc.constantFrom(...BOUNDARY_TOKENS),
);
const textArbitrary = fc.oneof(
  fc.constantFrom(...FIXTURE_LINES),
  fc.array(tokenArbitrary, { maxLength: 10 }).map((tokens) => tokens.join(' ')),
  fc.string({ unit: 'binary' }),
);
const frameArbitrary = fc.record({
  left: fc.integer({ min: -50, max: 800 }),
  top: fc.integer({ min: -50, max: 1700 }),
  width: fc.nat(800),
  height: fc.nat(120),
});
const linesArbitrary = fc.oneof(
  fc.array(fc.record({ text: textArbitrary, frame: frameArbitrary }), { maxLength: 30 }),
  fc
    .array(textArbitrary, { maxLength: 30 })
    .map((texts) => createInputFromText(texts.map((text) => `~ ${text}`).join('\n')).lines),
);
const inputArbitrary: fc.Arbitrary<ExtractionInput> = fc.record({
  width: fc.constantFrom(780, 1, 0),
  height: fc.nat(4000),
  lines: linesArbitrary,
  barcodes: fc.array(textArbitrary, { maxLength: 1 }),
  capturedAt: fc.integer({ min: 0, max: Date.UTC(2040, 0) }),
  isCaptureTimeEstimated: fc.boolean(),
  timeZone: fc.constantFrom(
    'America/Los_Angeles',
    'Europe/London',
    'Asia/Kolkata',
    'Pacific/Auckland',
  ),
  locale: fc.constantFrom('en-US', 'en-GB', 'en-IN', 'de', ''),
});

describe('for any recognised lines', () => {
  it('extractDrafts returns at least one draft, and only valid ones', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(draftSchema.array().min(1).safeParse(extractDrafts(input)).error).toBeUndefined();
      }),
      PARAMETERS,
    );
  });

  it.each(LEAF_KINDS)('the %s extractor returns valid fields', (kind) => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const document = buildDocument(input);
        const drafts = EXTRACTORS[kind].extractDrafts(document);

        expect(leafDetailsSchema.array().min(1).safeParse(drafts).error).toBeUndefined();
      }),
      PARAMETERS,
    );
  });
});
