import { LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import { extractDrafts, rankKinds } from '@/extraction/extract-drafts';
import { KIND_DECISION } from '@/extraction/kind/rank-kinds';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';
import { loadKindExamples } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

const MIN_ACCURACY = 0.95;

describe('rankKinds', () => {
  it('returns every kind once', () => {
    expect(rankKinds(createInputFromText('Hello there')).sort()).toEqual([...LEAF_KINDS].sort());
  });

  it('orders the kinds as the candidates that training fits', () => {
    const input = createInputFromText('# Garden Concert\nSaturday 17 April, 7pm\nTickets £12');
    const onDecision = jest.fn();
    extractDrafts(input, { onDecision });
    const [, candidates] = onDecision.mock.calls.find(([decision]) => decision === KIND_DECISION);

    const ranking = rankCandidates({}, KIND_DECISION, candidates);

    expect(rankKinds(input)).toEqual([...ranking.candidates.map(({ value }) => value), 'custom']);
  });

  it('keeps an event whose text mentions the weather', () => {
    const input = createInputFromText(
      '# Garden Concert\nSaturday 17 April, 7pm\nWe move indoors if the forecast is bad',
    );
    expect(rankKinds(input)[0]).toBe('event');
  });

  it('reads a travel search form as a note', () => {
    const input = createInputFromText(
      '## Flights\nFrom\nDublin DUB\nTo\nMalaga AGP\nDeparture\nSat 17 April\n2 adults\n^ Search flights',
    );
    expect(rankKinds(input)[0]).toBe('note');
  });

  it('reads a list of fares as a note', () => {
    const input = createInputFromText(
      `## York to Edinburgh
       Tue 16 Mar · 1 adult
       07:37 - 10:09 | > £31.40
       08:29 - 11:05 | > £47.00
       09:54 - 12:20 | > £28.90`,
    );
    expect(rankKinds(input)[0]).toBe('note');
  });

  // Many examples are near misses of another kind, so each refit can move a few of them.
  it('puts the labelled kind first for most examples', () => {
    const examples = loadKindExamples();
    const hits = examples.filter(({ name, input }) => name.startsWith(rankKinds(input)[0]));
    expect(hits.length / examples.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });
});
