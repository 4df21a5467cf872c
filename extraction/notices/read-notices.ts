import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { createGlobalPattern } from '@/domain/pattern';
import { countDaysBetween } from '@/domain/time/date-value';
import {
  createNotice,
  isCancellation,
  type Notice,
  type NoticeTopic,
} from '@/domain/updates/notice';
import { PLAN_KINDS } from '@/domain/updates/plan-fields';
import type { ExtractedDraft } from '@/extraction/extractor';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { createLexicon, createPhrasePattern, findCategories } from '@/extraction/lexicon/lexicon';
import {
  GROUP_WORDS,
  TOPIC_WORDS,
  WEAK_MOVE_WORDS,
  WHOLE_BOOKING_WORDS,
} from '@/extraction/lexicon/notice-words';
import { listChangedNouns } from '@/extraction/notices/changed-nouns';
import { isConversation, isNewSuggestion } from '@/extraction/notices/conversation';
import { CANCELLATION, DELAY, hasCueWord, REBOOKING, STATUS } from '@/extraction/notices/cues';
import { readChanges } from '@/extraction/notices/read-changes';
import { announcesChange, type ReadingContext } from '@/extraction/notices/reading';
import { listSentences, type Sentence } from '@/extraction/notices/sentences';
import { groupSubjects, hasJourneyTopic, type Subject } from '@/extraction/notices/subjects';

const NON_NOTICE_KINDS: readonly LeafKind[] = ['product', 'recipe', 'article', 'custom'];
const TOPIC_LEXICON = createLexicon(TOPIC_WORDS);
const WHOLE_BOOKING = createPhrasePattern(WHOLE_BOOKING_WORDS);
const FORMER_SERVICE =
  /^(?:your )?(?:original|previous|old) (?:flight|train|itinerary)|\b(?:from|instead of|replaces)(?: flight| train)? \w{2,3} ?\d+\W*$/i;
const WEAK_MOVE = createGlobalPattern(createPhrasePattern(WEAK_MOVE_WORDS));
const GROUP = createPhrasePattern(GROUP_WORDS);
/** "The 08:15 to York" is a train, without the word. */
const TIMED_SERVICE = /\bthe \d\d:\d\d (?:\w+ ){0,4}to \D/i;
const UNSPACED_FLIGHT_NUMBER = /\b[A-Z]{2}\d{3,4}\b/;
const SINGLE_LEG = /\b(?:flight|train|outbound|return|leg|hotel|stay|room|car|rental)\b/i;

function listTopics({ paragraphs, text }: ScreenDocument, draft: ExtractedDraft): NoticeTopic[] {
  const topics = new Set(
    paragraphs.flatMap(({ tokens }) => [...findCategories(TOPIC_LEXICON, tokens)]),
  );
  // "flight" is also the mode of a trip whose mode was not found.
  if (draft.kind === 'trip' && (draft.fields.mode !== 'flight' || draft.fields.originCode)) {
    topics.add(draft.fields.mode);
  }
  if (draft.kind === 'event' || draft.kind === 'parcel') topics.add(draft.kind);
  if (TIMED_SERVICE.test(text)) topics.add('train');
  return [...topics];
}

/** A thread also shows messages about earlier plans. Those of the last two days are about this one. */
function removeOldMessages(sentences: Sentence[]): Sentence[] {
  const lastDate = sentences.at(-1)?.dateContext.referenceDate;
  return sentences.filter(
    ({ dateContext }) => lastDate && countDaysBetween(dateContext.referenceDate, lastDate) <= 1,
  );
}

function readNotice(
  document: ScreenDocument,
  draft: ExtractedDraft,
  { identifier, sentences }: Subject,
  context: ReadingContext,
): Notice | null {
  const hasPhrase = (pattern: RegExp): boolean => sentences.some(({ text }) => pattern.test(text));
  const isAnnounced = sentences.some(({ text }) => announcesChange(text, context));
  // A page with a plan on it is read as that plan, unless it announces a change.
  const { isPlanPage } = context;
  const hasStatus = !isPlanPage && sentences.some(({ printedText }) => STATUS.test(printedText));
  if (!isAnnounced && !hasStatus) return null;

  const stated = readChanges(sentences, context);
  if (isNewSuggestion(sentences, stated, context)) return null;
  const isRestated = isAnnounced && stated.changes.length === 0;
  const hasOnlyWeakCues = !sentences.some(({ text }) =>
    announcesChange(text.replace(WEAK_MOVE, ''), context),
  );
  if (isRestated && isPlanPage && hasOnlyWeakCues) return null;
  const reading =
    isRestated && !isPlanPage ? readChanges(sentences, { ...context, isRestated }) : stated;
  const hasWholePlan = isPlanPage && (isRestated || draft.isTicket || draft.kind === 'parcel');
  const changedNouns = listChangedNouns(sentences, context);
  const isRebooking = !context.isConversation && hasPhrase(REBOOKING);
  return createNotice({
    ...reading,
    identifier,
    topics: context.topics,
    isDelay: hasPhrase(DELAY),
    isRestatement: !isCancellation(reading) && (hasWholePlan || isRebooking),
    isWholeBooking:
      changedNouns.length === 0 &&
      sentences.some(
        ({ text }) => CANCELLATION.test(text) && WHOLE_BOOKING.test(text) && !SINGLE_LEG.test(text),
      ),
    changedNouns,
    correspondent: findContactName(document),
    timeZone: document.input.timeZone,
  });
}

/** Returns the notice of a new flight or train that replaces another of `subjects`. */
function findRebooking(subjects: Subject[], notices: (Notice | null)[]): Notice | null {
  const isReplaced = ({ sentences }: Subject, index: number): boolean =>
    isCancellation(notices[index] ?? { changes: [] }) ||
    sentences.some(({ text }) => FORMER_SERVICE.test(text));
  const replacedIdentifier = subjects.find(isReplaced)?.identifier;
  const replacementIndex = subjects.findIndex(
    (subject, index) =>
      !isReplaced(subject, index) && subject.sentences.some(({ text }) => REBOOKING.test(text)),
  );
  const replacement = notices[replacementIndex];
  return replacedIdentifier && replacement
    ? { ...replacement, isRestatement: true, replacedIdentifier }
    : null;
}

/** Returns what the screenshot states about each plan that it names. `draft` is its first draft. */
export function readNotices(document: ScreenDocument, draft: ExtractedDraft): Notice[] {
  if (NON_NOTICE_KINDS.includes(draft.kind) || !hasCueWord(document)) return [];
  const sentences = removeOldMessages(listSentences(document));
  const topics = listTopics(document, draft);
  // A name such as "PS 12" has the form of a flight number.
  const hasNoNumbers =
    draft.kind === 'event' &&
    topics.every((topic) => topic === 'event') &&
    !UNSPACED_FLIGHT_NUMBER.test(document.text);
  const subjects = hasNoNumbers
    ? [{ identifier: null, sentences }]
    : groupSubjects(sentences, topics);
  if (subjects[0].identifier && !topics.includes('parcel') && !hasJourneyTopic(topics))
    topics.push('flight');
  const isBetweenPeople =
    subjects[0].identifier === null && isConversation(document, hasJourneyTopic(topics));
  if (isBetweenPeople && !topics.includes('event')) topics.push('event');
  const hasAgreedTime = draft.kind === 'event' && !!draft.fields.start?.time;
  const context: ReadingContext = {
    topics,
    isConversation: isBetweenPeople,
    isParcel:
      draft.kind === 'parcel' ||
      (topics.includes('parcel') &&
        /parcel|package|deliver|shipment/i.test(document.text) &&
        !topics.includes('flight')),
    isPlanPage:
      getLeafPeriod(draft) !== null &&
      PLAN_KINDS.includes(draft.kind) &&
      document.messages.length === 0,
    canDeclineCancel: isBetweenPeople && !hasAgreedTime && !GROUP.test(document.text),
    isRestated: false,
  };
  const notices = subjects.map((subject) => readNotice(document, draft, subject, context));
  const rebooking = findRebooking(subjects, notices);
  return rebooking ? [rebooking] : notices.filter((notice) => notice !== null);
}
