import { isCancellation } from '@/domain/updates/notice';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import { ASIDE_WORDS, PROPOSAL_WORDS } from '@/extraction/lexicon/notice-words';
import { CANCELLATION, CHANGE, DECLINE, DELIVERY, REBOOKING } from '@/extraction/notices/cues';
import type { Reading, ReadingContext } from '@/extraction/notices/reading';
import type { Sentence } from '@/extraction/notices/sentences';
import type { StatedDate } from '@/extraction/notices/stated-dates';

const ASIDE = createPhrasePattern(ASIDE_WORDS);
const PROPOSAL = createPhrasePattern(PROPOSAL_WORDS);
const MAX_FOLLOW_UP_WORDS = 7;
const FUTURE_STATEMENT = /\bwill\b|'ll\b|\bsee you\b/i;
const CLAUSE_BOUNDARY = /,| but /;
const STATED_TIME = /\b(?:is|it's|be|starts?|starting|meet|meeting)(?: at)? $/i;
const ARRIVAL = /^arriv(?:es|ing)\b/i;
const DUE = /\bdue\b(?! to)/i;
const FAILED_DELIVERY = /tried|attempted|unable|n't|\bnot\b/i;

/** After a request for a change, a short message or a question gives its time. A longer one is an aside. */
function isProposedDate(
  date: StatedDate,
  { text }: Sentence,
  reading: Reading,
  { isRestated }: ReadingContext,
): boolean {
  const [prefix, rest] = [text.slice(0, date.index), text.slice(date.index)];
  const clause = `${prefix.split(CLAUSE_BOUNDARY).at(-1)}${rest.split(CLAUSE_BOUNDARY)[0]}`;
  if ([CANCELLATION, DECLINE, ASIDE].some((cue) => cue.test(clause))) return false;
  const isStatedTime = date.time !== null && (isRestated || STATED_TIME.test(prefix));
  if (PROPOSAL.test(text) || (isStatedTime && CHANGE.test(text))) return true;
  if (!reading.isChangeAnnounced && !DECLINE.test(text)) return false;
  const isShort = text.split(' ').length <= MAX_FOLLOW_UP_WORDS;
  const hasNewTime = reading.changes.some(({ type }) => type === 'time');
  return text.includes('?') ? isShort || !hasNewTime : isShort && !isCancellation(reading);
}

/** Decides whether a date is a new value, also when no word beside it says so. */
export function isNewDate(
  date: StatedDate,
  sentence: Sentence,
  reading: Reading,
  context: ReadingContext,
): boolean {
  const { text } = sentence;
  const prefix = text.slice(0, date.index);
  if (context.isParcel && DELIVERY.test(text)) return true;
  if (date.age !== null) return date.age === 'current';
  if (reading.section !== null) return reading.section === 'current';
  if (context.isParcel)
    return (date.role === 'arrival' || DUE.test(prefix)) && !FAILED_DELIVERY.test(prefix);
  if (context.isConversation) return isProposedDate(date, sentence, reading, context);
  if (REBOOKING.test(prefix)) return true;
  if (CANCELLATION.test(text) || isCancellation(reading)) return false;
  if (sentence.side !== null && reading.isChangeAnnounced && ARRIVAL.test(prefix)) return true;
  if (FUTURE_STATEMENT.test(prefix) && date.role !== null) return true;
  return context.isRestated && (reading.isChangeAnnounced || CHANGE.test(prefix));
}
