import {
  isCancellation,
  type Notice,
  type NoticeChange,
  type NoticeTopic,
  type TimeRole,
} from '@/domain/updates/notice';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import {
  ACCEPTANCE_WORDS,
  ASIDE_WORDS,
  REFUSAL_WORDS,
  WITHDRAWAL_WORDS,
} from '@/extraction/lexicon/notice-words';
import {
  CANCELLATION,
  CHANGE,
  DELIVERY,
  ON_SCHEDULE,
  PARCEL_STATUS,
  REBOOKING,
  REINSTATEMENT,
  REQUEST,
} from '@/extraction/notices/cues';
import type { Sentence } from '@/extraction/notices/sentences';
import { findLastRole, findStatedDates, type StatedDate } from '@/extraction/notices/stated-dates';
import { findDetailChanges, findShift, findVenueChanges } from '@/extraction/notices/stated-values';
import { findIdentifiers, hasJourneyTopic } from '@/extraction/notices/subjects';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

const REFUSAL = createPhrasePattern(REFUSAL_WORDS);
const ACCEPTANCE = createPhrasePattern(ACCEPTANCE_WORDS);
const WITHDRAWAL = createPhrasePattern(WITHDRAWAL_WORDS);
const ASIDE = createPhrasePattern(ASIDE_WORDS);
const MAX_FOLLOW_UP_WORDS = 7;
const FUTURE_STATEMENT = /\bwill\b|'ll\b|\bsee you\b/i;

export interface ReadingContext {
  topics: NoticeTopic[];
  /** True between people, who propose and refuse. False for a company's messages. */
  isConversation: boolean;
  isParcel: boolean;
  /** True for an email or page that was read as a plan. Its extractor reads its tables better. */
  isPlanPage: boolean;
  /** Takes the dates after an announcement of a change as the new ones, even without a cue. */
  isRestated: boolean;
}

/** What the sentences so far have said. */
interface Reading extends Pick<Notice, 'changes' | 'subjectDates'> {
  /** The changes that a question asked for, until the other side answers. */
  proposal: { changes: NoticeChange[]; side: Sentence['side'] } | null;
  isChangeAnnounced: boolean;
  isRebooked: boolean;
  /** The last role that a heading or label named. */
  role: TimeRole | null;
}

export function announcesChange(
  { text }: Sentence,
  { isConversation, isParcel }: ReadingContext,
): boolean {
  return (
    CHANGE.test(text) ||
    (isConversation && REQUEST.test(text)) ||
    (isParcel && PARCEL_STATUS.test(text))
  );
}

/** After a request for a change, a short message or a question gives its time. A longer one is an aside. */
function isFollowUp({ text }: Sentence, reading: Reading): boolean {
  if (ASIDE.test(text)) return false;
  const isShort = text.split(' ').length <= MAX_FOLLOW_UP_WORDS;
  const hasNewTime = reading.changes.some(({ type }) => type === 'time');
  return text.includes('?') ? isShort || !hasNewTime : isShort && !isCancellation(reading);
}

function isNewDate(
  date: StatedDate,
  sentence: Sentence,
  reading: Reading,
  context: ReadingContext,
): boolean {
  const prefix = sentence.text.slice(0, date.index);
  if (context.isParcel && DELIVERY.test(sentence.text)) return true;
  if (date.age !== null) return date.age === 'current';
  if (context.isParcel)
    return date.role === 'arrival' && !/tried|attempted|unable|n't|\bnot\b/i.test(prefix);
  if (CANCELLATION.test(sentence.text)) return false;
  if (reading.isRebooked || REBOOKING.test(prefix))
    return !context.isPlanPage || REBOOKING.test(prefix);
  if (context.isConversation) return reading.isChangeAnnounced && isFollowUp(sentence, reading);
  if (isCancellation(reading)) return false;
  const isAnnounced = reading.isChangeAnnounced || CHANGE.test(prefix);
  if (context.isRestated) return isAnnounced;
  return isAnnounced && FUTURE_STATEMENT.test(prefix) && date.role !== null;
}

function createTimeChange(
  { date, time, timeZone, isWeekday, isMeridiemMissing }: StatedDate,
  role: TimeRole,
): NoticeChange {
  return { type: 'time', role, date, time, timeZone, isWeekday, isMeridiemMissing };
}

function findStatusChanges(
  { text, dateContext }: Sentence,
  { isParcel }: ReadingContext,
): NoticeChange[] {
  if (ON_SCHEDULE.test(text)) return [{ type: 'shift', role: 'start', minutes: 0 }];
  if (REINSTATEMENT.test(text)) return [{ type: 'reinstatement' }];
  // "Is it cancelled?" only asks, but "Rain check?" cancels.
  const isQuestion = text.endsWith('?') && /^(?:is|was|has|are|did)\b|cancell?ed\?$/i.test(text);
  if (CANCELLATION.test(text) && !isQuestion) return [{ type: 'cancellation' }];
  if (!isParcel || !PARCEL_STATUS.test(text)) return [];
  const sentDay = {
    date: dateContext.referenceDate,
    time: null,
    timeZone: null,
    isWeekday: false,
    isMeridiemMissing: false,
  };
  const dayChange: NoticeChange = { type: 'time', role: 'arrival', ...sentDay };
  return DELIVERY.test(text) ? [dayChange, { type: 'delivery' }] : [dayChange];
}

/** Returns the changes that `sentence` states, and its other dates. */
function readSentence(
  sentence: Sentence,
  reading: Reading,
  context: ReadingContext,
): Pick<Notice, 'changes' | 'subjectDates'> {
  const { text, isCell } = sentence;
  const hasCue = announcesChange(sentence, context);
  const dates = findStatedDates(sentence);
  const newDates = dates.filter((date) => isNewDate(date, sentence, reading, context));
  const identifiers = findIdentifiers(text, context.topics);
  const maskedText = maskSpans(text, [...dates, ...identifiers]);
  const isJourney = hasJourneyTopic(context.topics);
  const defaultRole = (isCell ? reading.role : null) ?? 'start';
  const isReplacement = identifiers.length > 0 && (reading.isRebooked || REBOOKING.test(text));
  const changes: NoticeChange[] = [
    ...(isReplacement && isCancellation(reading) ? [{ type: 'reinstatement' } as const] : []),
    ...findStatusChanges(sentence, context),
    ...(hasCue && newDates.length === 0
      ? findShift(text, isJourney && !context.isConversation)
      : []),
    ...newDates.map((date) => createTimeChange(date, date.role ?? defaultRole)),
    ...(isJourney && (hasCue || (!context.isPlanPage && reading.role !== 'arrival'))
      ? findDetailChanges(maskedText)
      : []),
    ...(hasCue && (context.isConversation || !isJourney) ? findVenueChanges(maskedText) : []),
  ];
  const isAboutPlan = hasCue || (sentence.side === null && isCancellation(reading));
  const subjectDates = dates
    .filter((date) => !newDates.includes(date))
    .map((date) => ({
      ...date,
      isExplicit:
        (isAboutPlan || (date.age === 'former' && !context.isConversation)) &&
        date.role !== 'boarding',
    }));
  return { changes, subjectDates };
}

/** Settles an open proposal by the other side's answer, and drops changes that are taken back. */
function applyAnswer(reading: Reading, { text, side }: Sentence): Reading {
  if (WITHDRAWAL.test(text))
    return { ...reading, changes: [], proposal: null, isChangeAnnounced: false };
  const { proposal, changes } = reading;
  if (proposal === null || proposal.side === side) return reading;
  const [refusalIndex, acceptanceIndex] = [text.search(REFUSAL), text.search(ACCEPTANCE)];
  const isRefused =
    refusalIndex !== -1 && (acceptanceIndex === -1 || refusalIndex < acceptanceIndex);
  return {
    ...reading,
    proposal: null,
    changes: isRefused ? changes : [...changes, ...proposal.changes],
  };
}

function addSentence(previous: Reading, sentence: Sentence, context: ReadingContext): Reading {
  const { text, side } = sentence;
  const reading = context.isConversation ? applyAnswer(previous, sentence) : previous;
  const { changes, subjectDates } = readSentence(sentence, reading, context);
  const isProposal = context.isConversation && sentence.printedText.includes('?');
  const proposed = changes.filter(({ type }) => isProposal && type !== 'cancellation');
  return {
    changes: [...reading.changes, ...changes.filter((change) => !proposed.includes(change))],
    subjectDates: [...reading.subjectDates, ...subjectDates],
    proposal:
      proposed.length > 0
        ? { side, changes: [...(reading.proposal?.changes ?? []), ...proposed] }
        : reading.proposal,
    isChangeAnnounced: reading.isChangeAnnounced || announcesChange(sentence, context),
    isRebooked: reading.isRebooked || REBOOKING.test(text),
    role: findLastRole(text) ?? reading.role,
  };
}

/** Reads what `sentences` state about one plan. A proposal that nobody answered changes nothing. */
export function readChanges(
  sentences: Sentence[],
  context: ReadingContext,
): Pick<Notice, 'changes' | 'subjectDates'> {
  const { changes, subjectDates } = sentences.reduce<Reading>(
    (reading, sentence) => addSentence(reading, sentence, context),
    {
      changes: [],
      subjectDates: [],
      proposal: null,
      isChangeAnnounced: false,
      isRebooked: false,
      role: null,
    },
  );
  return { changes, subjectDates };
}
