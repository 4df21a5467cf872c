import { createPhraseSource } from '@/domain/secrets/phrases';

/** A pattern source for the words that join a label to its value, as in "the PIN is 1234". */
export const COPULA = createPhraseSource(`
  is, was, are, it's, its, will be, should be, changed to, set to, reset to, ist, lautet, est, c'est, c'est le,
  est le, es, è, är, er, jest, do * to, je, este`);
