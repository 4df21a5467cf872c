import { createGlobalPattern } from '@/domain/pattern';
import type { Notice } from '@/domain/updates/notice';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { ACTIVITY } from '@/extraction/lexicon/conversation-words';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import { FORMAL_WORDS, SUGGESTION_WORDS } from '@/extraction/lexicon/notice-words';
import { announcesChange, type ReadingContext } from '@/extraction/notices/reading';
import type { Sentence } from '@/extraction/notices/sentences';

const FORMAL_WORDING = createPhrasePattern(FORMAL_WORDS);
const SUGGESTION = createGlobalPattern(createPhrasePattern(SUGGESTION_WORDS));
/** A reply to a company is a word or two: "YES". */
const MIN_REPLY_WORD_COUNT = 3;

/** True for a chat between people, who propose and refuse. A company's messages only announce. */
export function isConversation(
  { messages, text }: ScreenDocument,
  isAboutJourney: boolean,
): boolean {
  const hasReply = messages.some(
    ({ side, paragraph }) => side === 'outgoing' && paragraph.tokens.length >= MIN_REPLY_WORD_COUNT,
  );
  const isAlert = isAboutJourney && messages.every(({ side }) => side === 'incoming');
  return hasReply || (messages.length > 0 && !isAlert && !FORMAL_WORDING.test(text));
}

/** True for "How about tennis on Sunday?", which names its own activity and day and no earlier plan. */
export function isNewSuggestion(
  sentences: Sentence[],
  { changes }: Pick<Notice, 'changes'>,
  context: ReadingContext,
): boolean {
  return (
    sentences.some(({ text }) => ACTIVITY.test(text) && announcesChange(text, context)) &&
    changes.some((change) => change.type === 'time' && change.date !== null) &&
    !sentences.some(({ text }) => announcesChange(text.replace(SUGGESTION, ''), context))
  );
}
