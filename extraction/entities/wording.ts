import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { CONTROL_LABELS, FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { createLexicon, findTerms, removeTerms, type Token } from '@/extraction/lexicon/lexicon';
import { computeSoftmax, type Features } from '@/extraction/ranking/rank-candidates';
import { listTerms, scoreTerms } from '@/extraction/ranking/term-scores';
import roleWeights from '@/extraction/weights/role-terms.generated.json';

const MAX_NAME_WORD_COUNT = 6;

const CONTROLS = createLexicon({ control: CONTROL_LABELS });
const UNPRONOUNCEABLE_WORD = /^[^aeiouy]*$|[^aeiouy]{5}|(.)\1\1/;
const NON_LATIN_CHARACTER = /[^\0-\u024f]/;
const NOISE_SYMBOL = /[©¢¥§=~_\\[\]{}<>«»]|^\(/;
const LINK_OR_EMAIL = /^\S*(?:[/@]|\.[a-z]{2,})\S*$|https?:|www\.|\.com\b(?!\))/i;

/** What a phrase can name or be. An item is a product or a dish, and a detail is a line such as "Free entry". */
export const PHRASE_ROLES = [
  'event',
  'venue',
  'item',
  'person',
  'organization',
  'locality',
  'detail',
  'interface',
] as const;
const ROLE_FEATURE_NAMES = PHRASE_ROLES.map((role) => `${role}Role`);

/** Adds each listed word's category, so that a rare word counts as the others of its list do. */
export function listPhraseTerms(tokens: readonly Token[]): string[] {
  const terms = listTerms([{ tokens: tokens.filter(({ word }) => word !== 'the') }]);
  for (const { categories, endIndex } of findTerms(EVENT_WORDS, tokens)) {
    for (const category of categories) {
      terms.push(`<${category}>`);
      if (endIndex === tokens[tokens.length - 1].endIndex) terms.push(`<${category}> $`);
    }
  }
  return terms;
}

function isPlausibleWord(word: string): boolean {
  const isPronounceable = word.length > 2 && !UNPRONOUNCEABLE_WORD.test(word);
  return isPronounceable || FUNCTION_WORDS.has(word) || NON_LATIN_CHARACTER.test(word);
}

/** Returns the share of `text` that is in words, as opposed to numbers and the fragments of a picture. */
function measureWordShare(text: string, tokens: readonly Token[]): number {
  const words = tokens.filter(({ word }) => isPlausibleWord(word));
  return words.reduce((sum, { word }) => sum + word.length + 1, 0) / (text.length + 1);
}

/** True for text such as "Event details" or "Get tickets", which has only an interface's words. */
function isControlText(tokens: readonly Token[]): boolean {
  const otherTokens = removeTerms(CONTROLS, tokens);
  return otherTokens.length < tokens.length && otherTokens.every(({ word }) => word.length === 1);
}

/** Describes a phrase by its own text. A feature such as `venueRole` is the probability of that role. */
export function computeWordingFeatures(text: string, tokens: readonly Token[]): Features {
  const features: Features = {
    wordShare: measureWordShare(text, tokens),
    hasSeveralWords: tokens.filter(({ word }) => word.length > 2).length > 1,
    isFragment: text.length < 6 && tokens.every(({ word }) => word.length <= 3),
    extraWordCount: Math.min(MAX_NAME_WORD_COUNT, Math.max(0, tokens.length - MAX_NAME_WORD_COUNT)),
    functionWordCount: text
      .toLowerCase()
      .split(' ')
      .filter((word) => word !== 'a' && FUNCTION_WORDS.has(word)).length,
    isControl: isControlText(tokens),
    isLink: LINK_OR_EMAIL.test(text),
    isOverlong: text.length > MAX_TITLE_LENGTH,
    hasNoiseSymbol: NOISE_SYMBOL.test(text),
    startsWithNumber: /^\d[\d,.]* /.test(text),
  };
  const scores = scoreTerms(listPhraseTerms(tokens), roleWeights, PHRASE_ROLES);
  computeSoftmax(scores).forEach((probability, index) => {
    features[ROLE_FEATURE_NAMES[index]] = probability;
  });
  return features;
}
