import fc from 'fast-check';

import { FIELD_SCHEMAS } from '@/domain/leaves/leaf-fields';
import { getEndTimestamp, getStartTimestamp } from '@/domain/time/date-value';
import { tripExtractor } from '@/extraction/extractors/trip-extractor';
import { buildDocument } from '@/extraction/layout/build-document';
import { loadExtractionFixtures } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const inputs = loadExtractionFixtures()
  .filter(({ name }) => name.startsWith('trip'))
  .map(({ input }) => input);
const rowsArbitrary = fc.array(
  fc.constantFrom(...inputs.flatMap(({ lines }) => lines.map(({ text }) => text))),
  { minLength: 1, maxLength: 30, size: 'max' },
);
const barcodesArbitrary = fc.constantFrom(...inputs.map(({ barcodes }) => barcodes));

// extractDrafts turns an exception or an invalid trip into a note, so this calls the extractor.
it('gives valid legs that never arrive before departure for any mix of ticket rows', () => {
  const property = fc.property(rowsArbitrary, barcodesArbitrary, (rows, barcodes) => {
    const document = buildDocument(createInputFromText(rows.join('\n'), { barcodes }));
    return tripExtractor.extractDrafts(document).every(({ fields }) => {
      const { departAt, arriveAt } = FIELD_SCHEMAS.trip.parse(fields);
      return !departAt || !arriveAt || getStartTimestamp(departAt) <= getEndTimestamp(arriveAt);
    });
  });

  fc.assert(property, { numRuns: 1000 });
});
