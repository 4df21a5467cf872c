import { scoreTerms } from '@/extraction/ranking/term-scores';
import { fitTermWeights, type TermExample } from '@/scripts/training/fit-term-weights';
import { fitWeights, type Example } from '@/scripts/training/fit-weights';
import { readSuiteCases } from '@/scripts/training/training-cases';

const EXAMPLE: Example = {
  weight: 50,
  candidates: [
    { value: 'Elm Hall', features: { hasLabel: true }, isCorrect: true },
    { value: 'Book now', features: { isLarge: true }, isCorrect: false },
  ],
};

describe('fitWeights', () => {
  it('overrules a prior for a required example', () => {
    const weights = fitWeights([{ ...EXAMPLE, weight: 1, isRequired: true }], { isLarge: 3 });

    expect(weights.hasLabel).toBeGreaterThan(weights.isLarge);
  });

  it('returns the priors without examples', () => {
    expect(fitWeights([], { hasLabel: 2 })).toEqual({ hasLabel: 2 });
  });

  it('raises the weight of a feature that correct candidates have', () => {
    expect(fitWeights([EXAMPLE], {}).hasLabel).toBeGreaterThan(0.5);
  });

  it('does not reverse the sign of a prior', () => {
    expect(fitWeights([EXAMPLE], { isLarge: 0.1 }).isLarge).toBe(0);
  });

  it('fits no weight when an offset already ranks the correct candidate first', () => {
    const [correct, incorrect] = EXAMPLE.candidates;
    const example = { weight: 1, candidates: [{ ...correct, offset: 20 }, incorrect] };

    expect(fitWeights([example], {})).toEqual({});
  });
});

describe('fitTermWeights', () => {
  const classes = ['trip', 'recipe'];

  function createExamples(className: string, term: string, sources: string[]): TermExample[] {
    return sources.map((source) => ({ className, terms: [term], source, weight: 1 }));
  }

  it('scores a term highest for the class that uses it', () => {
    const weights = fitTermWeights(
      [
        ...createExamples('recipe', 'simmer', ['a', 'b', 'c']),
        ...createExamples('trip', 'gate', ['a', 'b', 'c']),
      ],
      classes,
    );
    const scores = scoreTerms(['simmer'], weights, classes);

    expect(classes.filter((_, index) => scores[index] === 0)).toEqual(['recipe']);
  });

  it('omits a term that fewer than three sources use', () => {
    expect(fitTermWeights(createExamples('trip', 'gate', ['a', 'a', 'b']), classes)).toEqual({});
  });
});

describe('readSuiteCases', () => {
  it('refuses a validation suite', () => {
    expect(() => readSuiteCases('suites/validation.jsonl')).toThrow('must not be fitted');
  });
});
