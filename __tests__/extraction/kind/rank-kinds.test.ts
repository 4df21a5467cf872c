import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import { rankKinds } from '@/extraction/extract-drafts';
import { loadKindExamples } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const MIN_ACCURACY = 0.95;

describe('rankKinds', () => {
  it('returns every kind once', () => {
    expect(rankKinds(createInputFromText('Hello there')).sort()).toEqual([...LEAF_KINDS].sort());
  });

  it('keeps an event whose text mentions the weather', () => {
    const input = createInputFromText(
      '# Garden Concert\nSaturday 17 April, 7pm\nWe move indoors if the forecast is bad',
    );
    expect(rankKinds(input)[0]).toBe('event');
  });

  // Many examples are near misses of another kind, so each refit can move a few of them.
  it('puts the labelled kind first for most examples', () => {
    const examples = loadKindExamples();
    const hits = examples.filter(({ name, input }) => name.startsWith(rankKinds(input)[0]));
    expect(hits.length / examples.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });
});
