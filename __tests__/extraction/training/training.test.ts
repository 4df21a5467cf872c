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
  it('returns the priors without examples', () => {
    expect(fitWeights([], { hasLabel: 2 })).toEqual({ hasLabel: 2 });
  });

  it('raises the weight of a feature that correct candidates have', () => {
    expect(fitWeights([EXAMPLE], {}).hasLabel).toBeGreaterThan(0.5);
  });

  it('does not reverse the sign of a prior', () => {
    expect(fitWeights([EXAMPLE], { isLarge: 0.1 }).isLarge).toBe(0);
  });
});

describe('readSuiteCases', () => {
  it('refuses a validation suite', () => {
    expect(() => readSuiteCases('suites/validation.jsonl')).toThrow('must not be fitted');
  });
});
