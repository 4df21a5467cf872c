import { composePattern } from '@/domain/pattern';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { createLexicon, createPhrasePattern, findCategories } from '@/extraction/lexicon/lexicon';
import * as words from '@/extraction/lexicon/notice-words';

export const CANCELLATION = createPhrasePattern(words.CANCELLATION_WORDS);
export const REINSTATEMENT = createPhrasePattern(words.REINSTATEMENT_WORDS);
export const MOVE = createPhrasePattern(words.MOVE_WORDS);
export const REQUEST = createPhrasePattern(words.REQUEST_WORDS);
export const DELAY = createPhrasePattern(words.DELAY_WORDS);
export const REBOOKING = createPhrasePattern(words.REBOOKING_WORDS);
export const STATUS = createPhrasePattern(words.STATUS_WORDS);
export const DELIVERY = createPhrasePattern(words.DELIVERY_WORDS);
export const OUT_FOR_DELIVERY = createPhrasePattern(words.OUT_FOR_DELIVERY_WORDS);

export const CHANGE = composePattern`${CANCELLATION}|${REINSTATEMENT}|${MOVE}|${DELAY}|${REBOOKING}|${DELIVERY}|${OUT_FOR_DELIVERY}`;

const CUE_LEXICON = createLexicon({
  statement: [
    words.CANCELLATION_WORDS,
    words.REINSTATEMENT_WORDS,
    words.MOVE_WORDS,
    words.DELAY_WORDS,
    words.REBOOKING_WORDS,
    words.STATUS_WORDS,
    words.DELIVERY_WORDS,
    words.OUT_FOR_DELIVERY_WORDS,
  ].join(', '),
  request: words.REQUEST_WORDS,
});

/** A cheap test that every notice passes. */
export function hasCueWord({ paragraphs, messages }: ScreenDocument): boolean {
  return paragraphs.some(({ tokens }) => {
    const categories = findCategories(CUE_LEXICON, tokens);
    return categories.has('statement') || (messages.length > 0 && categories.has('request'));
  });
}
