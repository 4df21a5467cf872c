import { readFileSync } from 'node:fs';

import { listPhraseTerms, PHRASE_ROLES } from '@/extraction/entities/wording';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import type { TermWeights } from '@/extraction/ranking/term-scores';
import { fitTermWeights } from '@/scripts/training/fit-term-weights';

/** Each <role>.txt holds model-written phrases, separated by " | " or a line feed. */
const EXAMPLE_DIRECTORY = '__tests__/extraction/phrase-examples';

export function trainPhraseRoles(): TermWeights {
  const examples = PHRASE_ROLES.flatMap((role) =>
    readFileSync(`${EXAMPLE_DIRECTORY}/${role}.txt`, 'utf8')
      .trim()
      .split(/\n| \| /)
      .map((phrase) => ({
        className: role,
        terms: listPhraseTerms(tokenizeText(phrase)),
        source: phrase,
        weight: 1,
      })),
  );
  return fitTermWeights(examples, PHRASE_ROLES);
}
