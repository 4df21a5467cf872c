import { createPhraseSource } from '@/domain/secrets/phrases';

/** A pattern source for the words that join a label to its value, as in "the PIN is 1234". */
export const COPULA = createPhraseSource(`
  is, was, are, it's, its, will be, should be, changed to, set to, reset to, ist, lautet, est, c'est, c'est le,
  est le, es, es el, è, è il, é o, är, er, jest, do * to, je, este`);
