import { composePattern } from '@/domain/pattern';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { ACTIVITY } from '@/extraction/lexicon/conversation-words';
import {
  createLexicon,
  createPhrasePattern,
  findCategories,
  tokenizeText,
} from '@/extraction/lexicon/lexicon';
import * as words from '@/extraction/lexicon/notice-words';

const { before, after } = words.CANCELLED_CONTEXT;
const CANCELLED = composePattern`${createPhrasePattern(before)} (?:\w+ly |now |just )?cancell?ed\b|\bcancell?ed(?: ${createPhrasePattern(after)}| ?[^\w ]|$)`;
const ACTIVITY_IS_OFF = composePattern`${ACTIVITY}'s off\b`;
/** "Make dinner 8" and "it's on Sunday now". */
const INFORMAL_REQUEST = composePattern`\bmake ${ACTIVITY} (?:\d|\w+day)|(?:\d|[ap]m|day|tomorrow) now\b`;

export const CANCELLATION = composePattern`${CANCELLED}|${ACTIVITY_IS_OFF}|${createPhrasePattern(words.CANCELLATION_WORDS)}`;
export const REINSTATEMENT = createPhrasePattern(words.REINSTATEMENT_WORDS);
export const ON_SCHEDULE = createPhrasePattern(words.ON_SCHEDULE_WORDS);
export const MOVE = createPhrasePattern(words.MOVE_WORDS);
export const REQUEST = composePattern`${createPhrasePattern(words.REQUEST_WORDS)}|${INFORMAL_REQUEST}`;
export const DECLINE = createPhrasePattern(words.DECLINE_WORDS);
export const DELAY = createPhrasePattern(words.DELAY_WORDS);
/** Also matches the second clause of "changed from BA 1 to BA 2", as `groupSubjects` splits it. */
export const REBOOKING = composePattern`${createPhrasePattern(words.REBOOKING_WORDS)}|^ to `;
export const STATUS = createPhrasePattern(words.STATUS_WORDS);
/** A carrier's text can also list it after the number: "1234, Delivered, Front door". */
export const DELIVERY = composePattern`(?<!\b(?:be|being|get|it) )${createPhrasePattern(words.DELIVERY_WORDS)}|\d{6}[,:] delivered`;
const OUT_FOR_DELIVERY = createPhrasePattern(words.OUT_FOR_DELIVERY_WORDS);

export const ARROW = /→|[-=]>|»/;
export const DETAIL_LABEL = createPhrasePattern(Object.values(words.DETAIL_LABELS).join(', '));

export const CHANGE = composePattern`${CANCELLATION}|${REINSTATEMENT}|${ON_SCHEDULE}|${MOVE}|${DELAY}|${REBOOKING}`;
export const PARCEL_STATUS = composePattern`${DELIVERY}|${OUT_FOR_DELIVERY}`;

const CUE_LEXICON = createLexicon({
  statement: [
    'cancelled, canceled',
    words.CANCELLATION_WORDS,
    words.REINSTATEMENT_WORDS,
    words.ON_SCHEDULE_WORDS,
    words.MOVE_WORDS,
    words.DELAY_WORDS,
    words.REBOOKING_WORDS,
    words.STATUS_WORDS,
    words.DELIVERY_WORDS,
    words.OUT_FOR_DELIVERY_WORDS,
  ].join(', '),
  request: `${words.REQUEST_WORDS}, make, now, off`,
});

/** A cheap test that every notice passes. */
export function hasCueWord({ text, messages }: ScreenDocument): boolean {
  const categories = findCategories(CUE_LEXICON, tokenizeText(text));
  return categories.has('statement') || (messages.length > 0 && categories.has('request'));
}
