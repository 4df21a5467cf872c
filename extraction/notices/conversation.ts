import { createGlobalPattern, findMatches } from '@/domain/pattern';
import type { Notice } from '@/domain/updates/notice';
import { splitWords } from '@/domain/words';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import { FORMAL_WORDS, SUGGESTION_WORDS } from '@/extraction/lexicon/notice-words';
import { ACTIVITY } from '@/extraction/notices/cues';
import { announcesChange, type ReadingContext } from '@/extraction/notices/reading';
import type { Sentence } from '@/extraction/notices/sentences';

const ACTIVITIES = createGlobalPattern(ACTIVITY);
/** Any kind of plan can be called one of these. */
const GENERIC_ACTIVITY = /^(?:appointment|appt|meeting)$/;
const FORMAL_WORDING = createPhrasePattern(FORMAL_WORDS);
const SUGGESTION = createGlobalPattern(createPhrasePattern(SUGGESTION_WORDS));
const CLAUSE_BOUNDARY = /, | so | but | because | - /i;
/** "My shift got cancelled" and "I cancelled the subscription" say what they are about. */
const CANCELLED_THING =
  /\b(?:my|his|her|their) (\w+) (?:\w+ ){1,2}cancel|\bcancell?ed (?:the |my |his |her )?(?!our\b|table|reserv|book|it\b|on\b|and\b|due|because|sorry|again|though|for\b|but\b|th|to|\w+day)(\w{3,})/i;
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

function findActivities({ text }: Sentence): string[] {
  const activities = findMatches(text, ACTIVITIES).map(([words]) => splitWords(words).join(' '));
  return activities.filter((activity) => !GENERIC_ACTIVITY.test(activity));
}

/** Returns what the changes and questions of a conversation are about, without their reasons. */
export function listActivities(sentences: Sentence[], context: ReadingContext): string[] {
  if (!context.isConversation) return [];
  const clauses = sentences
    .flatMap((sentence) =>
      sentence.text.split(CLAUSE_BOUNDARY).map((text) => ({ ...sentence, text })),
    )
    .filter((clause) => announcesChange(clause, context) || clause.text.includes('?'));
  const thing = clauses.length === 1 ? CANCELLED_THING.exec(clauses[0].text) : null;
  return [...clauses.flatMap(findActivities), ...splitWords(thing?.[1] ?? thing?.[2] ?? '')];
}

/** True for "How about tennis on Sunday?", which names its own activity and day and no earlier plan. */
export function isNewSuggestion(
  sentences: Sentence[],
  { changes }: Pick<Notice, 'changes'>,
  context: ReadingContext,
): boolean {
  return (
    listActivities(sentences, context).length > 0 &&
    changes.some((change) => change.type === 'time' && change.date !== null) &&
    !sentences.some((sentence) =>
      announcesChange({ ...sentence, text: sentence.text.replace(SUGGESTION, '') }, context),
    )
  );
}
