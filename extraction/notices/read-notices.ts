import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { countDaysBetween } from '@/domain/time/date-value';
import {
  createNotice,
  isCancellation,
  type Notice,
  type NoticeTopic,
} from '@/domain/updates/notice';
import { PLAN_KINDS } from '@/domain/updates/plan-fields';
import { splitWords } from '@/domain/words';
import type { ExtractedDraft } from '@/extraction/extractor';
import { findContactName } from '@/extraction/layout/chat';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findCategories, type Token } from '@/extraction/lexicon/lexicon';
import { FORMAL_WORDS, NOTICE_TOPICS, PARTIAL_CUES } from '@/extraction/lexicon/notice-words';
import { ACTS, CONVERSATION_ACTS, type Act } from '@/extraction/lexicon/statement-words';
import { isExtra } from '@/extraction/notices/changed-nouns';
import { readChanges, type NoticeContext } from '@/extraction/notices/read-changes';
import { groupSubjects, hasJourneyTopic, type Subject } from '@/extraction/notices/subjects';
import { applySynonym, CHANGE_ACTS, FACT_ACTS, hasAct } from '@/extraction/statements/clauses';
import { findActivity } from '@/extraction/statements/negotiation';
import { listSentences } from '@/extraction/statements/sentences';

const NON_NOTICE_KINDS: readonly LeafKind[] = ['product', 'recipe', 'article', 'custom'];
const PARCEL_ACTS: readonly Act[] = ['delivery', 'outForDelivery'];
const STATUS_ACTS: readonly Act[] = ['status', 'reconfirmation'];
/** A reply to a company is a word or two: "YES". */
const MIN_REPLY_WORD_COUNT = 3;
/** "The 08:15 to York" is a train, without the word. */
const TIMED_SERVICE = /\bthe \d\d:\d\d (?:\w+ ){0,4}to \D/i;
const UNSPACED_FLIGHT_NUMBER = /\b[A-Z]{2}\d{3,4}\b/;
const WHOLE_BOOKING = /\b(?:booking|trip|reservation|itinerary|flights|tickets|order)\b/i;
const SINGLE_LEG = /\b(?:flight|train|outbound|return|leg|hotel|stay|room|car|rental)\b/i;

function listTopics(text: string, tokens: Token[], draft: ExtractedDraft): NoticeTopic[] {
  const topics = findCategories(NOTICE_TOPICS, tokens);
  // Without a route or both dates, a trip's mode is a guess.
  if (draft.kind === 'trip' && (draft.fields.originName ?? draft.fields.arriveAt))
    topics.add(draft.fields.mode);
  if (draft.kind === 'event' || draft.kind === 'parcel') topics.add(draft.kind);
  if (TIMED_SERVICE.test(text)) topics.add('train');
  return [...topics];
}

/** True for a chat between people, who propose and refuse. A company's messages only announce. */
function isPersonalConversation(
  { messages }: ScreenDocument,
  tokens: Token[],
  topics: NoticeTopic[],
): boolean {
  const replies = messages.filter(({ side }) => side === 'outgoing');
  if (replies.some(({ paragraph }) => paragraph.tokens.length >= MIN_REPLY_WORD_COUNT)) return true;
  const isAlert = hasJourneyTopic(topics) && replies.length === 0;
  return messages.length > 0 && !isAlert && findCategories(FORMAL_WORDS, tokens).size === 0;
}

/** True when a page that prints `draft` cancels only something that goes with it. */
function isAboutOtherPurchase(nouns: string[], { kind, title }: ExtractedDraft): boolean {
  const isOther = (noun: string): boolean =>
    isExtra(noun) && (kind === 'trip' || !splitWords(title).includes(noun));
  return nouns.length > 0 && nouns.every(isOther);
}

function readNotice(
  { identifier, replacedIdentifier, sentences }: Subject,
  draft: ExtractedDraft,
  context: NoticeContext,
): Notice | null {
  const { isPlanPage, isConversation } = context;
  const clauses = sentences.flatMap((sentence) => sentence.clauses);
  const hasAnyAct = (...acts: Act[]): boolean => clauses.some((item) => hasAct(item, ...acts));
  const acts = context.changeActs.filter((act) => hasAnyAct(act));
  const isOnlyAct = (act: Act): boolean => acts.length === 1 && acts[0] === act;
  // A page with a plan on it is read as that plan, unless it announces a change.
  if (acts.length === 0 && (isPlanPage || !hasAnyAct(...STATUS_ACTS))) return null;

  const stated = readChanges(sentences, context);
  // "How about tennis on Sunday?" names its own activity and day, and no earlier plan.
  const isNewPlan =
    isOnlyAct('suggestion') &&
    stated.changes.some((change) => change.type === 'time' && change.date !== null) &&
    clauses.some((clause) => hasAct(clause, 'suggestion') && findActivity(clause.tokens));
  const isRestated = acts.length > 0 && stated.changes.length === 0;
  if (isNewPlan || (isRestated && isPlanPage && isOnlyAct('weakMove'))) return null;
  const result =
    isRestated && !isPlanPage ? readChanges(sentences, { ...context, isRestated }) : stated;
  const isRebooking = !isConversation && (hasAnyAct('rebooking') || !!replacedIdentifier);
  // The cancellation beside a rebooking is that of the former service.
  const last = clauses.filter((item) => hasAct(item, 'rebooking', 'cancellation')).at(-1);
  if (isCancellation(result) && last?.acts.has('rebooking') && /\d/.test(last.text))
    result.changes.push({ type: 'reinstatement' });
  if (isPlanPage && isCancellation(result) && isAboutOtherPurchase(result.changedNouns, draft))
    result.changes = [];
  const hasWholePlan = isPlanPage && (isRestated || draft.isTicket || draft.kind === 'parcel');
  const isWholeBooking = sentences.some(
    ({ acts, text }) =>
      acts.has('cancellation') && WHOLE_BOOKING.test(text) && !SINGLE_LEG.test(text),
  );
  return createNotice({
    ...context,
    ...result,
    identifier,
    replacedIdentifier,
    isDelay: hasAnyAct('delay'),
    isRestatement: !isCancellation(result) && (hasWholePlan || isRebooking),
    isWholeBooking: isWholeBooking && result.changedNouns.length === 0,
  });
}

/** Returns the notice of a new flight or train that replaces another of `subjects`. */
function findRebooking(subjects: Subject[], notices: (Notice | null)[]): Notice | undefined {
  const isReplaced = ({ isFormer = false }: Subject, index: number): boolean =>
    isFormer || isCancellation(notices[index] ?? { changes: [] });
  const replacedIdentifier = subjects.find(isReplaced)?.identifier;
  const replacement = notices.find(
    (_, index) =>
      !isReplaced(subjects[index], index) &&
      subjects[index].sentences.some((sentence) => hasAct(sentence, 'rebooking')),
  );
  return replacedIdentifier && replacement
    ? { ...replacement, isRestatement: true, replacedIdentifier }
    : undefined;
}

/** Returns what the screenshot states about each plan that it names. `draft` is its first draft. */
export function readNotices(document: ScreenDocument, draft: ExtractedDraft): Notice[] {
  const { text, messages } = document;
  if (NON_NOTICE_KINDS.includes(draft.kind)) return [];
  const tokens = document.paragraphs.flatMap((paragraph) => paragraph.tokens).map(applySynonym);
  const acts = findCategories(ACTS, tokens);
  const isPlanPage =
    messages.length === 0 && PLAN_KINDS.includes(draft.kind) && !!getLeafPeriod(draft);
  // Most pages fail this test, which is cheaper than reading their sentences.
  const hasCue =
    hasAct({ acts }, ...FACT_ACTS, ...PARCEL_ACTS, ...(isPlanPage ? [] : STATUS_ACTS)) ||
    findCategories(PARTIAL_CUES, tokens).size > 0;
  if (!hasCue && messages.length === 0) return [];

  // A thread also shows messages about earlier plans. Those of the last two days are about this one.
  const sentences = listSentences(document).filter(
    ({ sentDate }, _, all) => countDaysBetween(sentDate, all[all.length - 1].sentDate) <= 1,
  );
  const topics = listTopics(text, tokens, draft);
  // On an event's page, a name such as "PS 12" has the form of a flight number.
  const hasNoNumbers =
    draft.kind === 'event' &&
    topics.length === 1 &&
    messages.length === 0 &&
    !UNSPACED_FLIGHT_NUMBER.test(text);
  const subjects = hasNoNumbers
    ? [{ identifier: null, sentences }]
    : groupSubjects(sentences, topics);
  const [{ identifier }] = subjects;
  if (identifier && !topics.includes('parcel') && !hasJourneyTopic(topics)) topics.push('flight');
  const isConversation = identifier === null && isPersonalConversation(document, tokens, topics);
  if (isConversation && !topics.includes('event')) topics.push('event');
  const isParcel =
    draft.kind === 'parcel' ||
    (/parcel|package|deliver|shipment/i.test(text) && !topics.includes('flight'));
  const context: NoticeContext = {
    topics,
    changeActs: [...(isConversation ? CHANGE_ACTS : FACT_ACTS), ...(isParcel ? PARCEL_ACTS : [])],
    isConversation,
    correspondent: findContactName(document),
    canDeclineCancel:
      isConversation &&
      !findCategories(CONVERSATION_ACTS, tokens).has('group') &&
      !(draft.kind === 'event' && draft.fields.start?.time),
    isParcel,
    isPlanPage,
    timeZone: document.input.timeZone,
  };
  const notices = subjects.map((subject) => readNotice(subject, draft, context));
  const rebooking = findRebooking(subjects, notices);
  return rebooking ? [rebooking] : notices.filter((notice) => notice !== null);
}
