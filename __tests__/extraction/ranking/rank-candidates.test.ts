import { NONE_CANDIDATE, rankCandidates } from '@/extraction/ranking/rank-candidates';

const DECISION = { name: 'test', fieldName: 'venue', priors: { size: 1, isNone: 2 }, weights: {} };

const createCandidate = (value: string, size: number) => ({ value, features: { size } });

describe('rankCandidates', () => {
  it('suggests the three values after the best', () => {
    const candidates = ['a', 'b', 'c', 'd', 'e'].map(createCandidate);
    expect(rankCandidates({}, DECISION, candidates)).toMatchObject({
      best: { value: 'e' },
      suggestions: ['d', 'c', 'b'],
    });
  });

  it('uses a fitted weight instead of the prior', () => {
    const decision = { ...DECISION, weights: { size: -1 } };
    expect(rankCandidates({}, decision, ['a', 'b'].map(createCandidate)).best?.value).toBe('a');
  });

  it('adds the probabilities of equal values', () => {
    const candidates = [
      createCandidate('a', 1.2),
      createCandidate('b', 1),
      createCandidate('B', 1),
    ];
    expect(rankCandidates({}, DECISION, candidates).best?.value).toBe('b');
  });

  it('has no best value when the empty candidate wins', () => {
    const ranking = rankCandidates({}, DECISION, [createCandidate('a', 1), NONE_CANDIDATE]);
    expect(ranking).toMatchObject({ best: null, suggestions: ['a'] });
  });

  it('does not suggest a value that is far less likely than none', () => {
    expect(
      rankCandidates({}, DECISION, [createCandidate('a', -5), NONE_CANDIDATE]).suggestions,
    ).toEqual([]);
  });

  it.each([
    [0.3, true],
    [3, false],
  ])('with a lead of %d, sets isUncertain to %s', (lead, isUncertain) => {
    const candidates = [createCandidate('a', 0), createCandidate('b', lead)];
    expect(rankCandidates({}, DECISION, candidates).isUncertain).toBe(isUncertain);
  });
});
