import { extractDrafts } from '@/extraction/extract-drafts';
import { loadExtractionFixtures, summarizeDraft } from '@/test/extraction-fixtures';

describe('extractDrafts', () => {
  it.each(loadExtractionFixtures())(
    'returns the expected drafts for $name',
    ({ input, expectedDrafts }) => {
      expect(extractDrafts(input).map(summarizeDraft)).toMatchObject(expectedDrafts);
    },
  );
});
