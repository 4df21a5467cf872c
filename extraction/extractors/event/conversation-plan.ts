import { composePattern } from '@/domain/pattern';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import { EMPTY_PLAN, type EventPlan } from '@/extraction/extractors/event/event-plan';
import { getMentionIntent, REFUSAL } from '@/extraction/extractors/event/mention-intent';
import { updatePlan, type MentionResponse } from '@/extraction/extractors/event/plan-update';
import { parseTimeShiftMinutes } from '@/extraction/extractors/event/time-shift';
import { isConversational } from '@/extraction/layout/chat';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import {
  ACKNOWLEDGEMENT,
  AGREEMENT,
  CANCELLATION,
  CONDITION,
  PAST_TENSE,
  REPLY_OPENING,
} from '@/extraction/lexicon/conversation-words';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

const MAX_REPLY_COUNT = 3;
const MAX_SHORT_TEXT_PARAGRAPHS = 2;
const MIN_DISPLAY_HEIGHT = 1.7;
const MIN_CONVERSATIONAL_SHARE = 0.4;

const REPLY_START = composePattern`^${REPLY_OPENING}|^(?:no|great|perfect|correct)[,.!]`;
const CHOICE = /^(?:\S+ ){1,3}please\W?$/i;
/** Has no subject of its own, unlike "work finishes at 6". */
const END_CLAUSE = /^ ?(?:and )?(?:it )?(?:ends|ending|finish(?:es|ing)|runs|goes)(?: \w+)? $/i;
const CALLED_OFF = /(?: is| are|'s) off\b(?! \w)/i;
const RECONFIRMATION = /\b(?:still|back) on\b(?!.{0,80}\?)/i;
const RECURRENCE_WORD = /\b(?:every|[a-z]{3,6}days)\b/gi;

/** True when the paragraph names a day, and has no other word beside its dates and times. */
function isDateLine(paragraph: Paragraph, dates: ScreenDocument['dates']): boolean {
  const ownDates = dates.filter((date) => date.paragraph === paragraph);
  const otherText = maskSpans(paragraph.text, ownDates).replace(RECURRENCE_WORD, '');
  return ownDates.some(({ date }) => date !== null) && !/\w{2}|\?/.test(otherText);
}

/** True for a chat, a transcript without bubbles, or a sentence or two on their own. */
export function isConversation({
  messages,
  paragraphs,
  lines,
  text,
  dates,
}: ScreenDocument): boolean {
  // A story has a message field under a poster.
  if (messages.length > 0)
    return (
      paragraphs.some(isConversational) ||
      messages.every(({ paragraph }) => paragraph.relativeHeight < MIN_DISPLAY_HEIGHT)
    );
  // A date on a line of its own belongs to a page, such as a title over a date.
  if (paragraphs.length <= MAX_SHORT_TEXT_PARAGRAPHS)
    return paragraphs.length === 1 || !paragraphs.some((item) => isDateLine(item, dates));
  const isUniform = paragraphs.every(({ relativeHeight }) => Math.abs(relativeHeight - 1) < 0.2);
  const hasDialogue =
    lines.some((line) => REPLY_START.test(line.text) || CHOICE.test(line.text)) ||
    (text.includes('?') && /\bi (?:can|want|need|would|was|have)\b/i.test(text));
  if (isUniform && hasDialogue) return true;
  const conversationalCount = paragraphs.filter(isConversational).length;
  return conversationalCount >= (isUniform ? MIN_CONVERSATIONAL_SHARE : 0.6) * paragraphs.length;
}

/** Reads the paragraphs after the one at `paragraphIndex`, up to that of `nextMention`. */
function readResponse(
  paragraphs: Paragraph[],
  paragraphIndex: number,
  nextMention: DateMention | undefined,
): MentionResponse {
  if (paragraphIndex === paragraphs.length - 1) return 'pending';
  const replies = paragraphs
    .slice(paragraphIndex + 1, paragraphIndex + 1 + MAX_REPLY_COUNT)
    .filter(({ top }) => nextMention === undefined || top < nextMention.paragraph.top);
  if (replies.some(({ text }) => AGREEMENT.test(text) && !REFUSAL.test(text))) return 'accepted';
  if (replies.some(({ text }) => REFUSAL.test(text))) return 'refused';
  return replies.some(({ text }) => ACKNOWLEDGEMENT.test(text)) ? 'accepted' : 'unclear';
}

/** Returns the text that can still change the plan: that of its last mention, and all after it. */
function listClosingTexts(paragraphs: Paragraph[], { day, time }: EventPlan): string[] {
  const lastMention = day && time && day.line.index > time.line.index ? day : (time ?? day);
  if (lastMention === null) return [];
  const { paragraph, index, sentence, role } = lastMention;
  // In "postponed to Friday", the words before the date are about the old plan.
  const isReplacement = role === 'start' || /\?$|\binstead\b/i.test(sentence);
  const laterTexts = paragraphs.slice(paragraphs.indexOf(paragraph) + 1).map(({ text }) => text);
  return [isReplacement ? '' : sentence, paragraph.text.slice(index), ...laterTexts];
}

function hasFinalCancellation(texts: string[]): boolean {
  const hasCancellation = texts.some(
    (text) => (CANCELLATION.test(text) || CALLED_OFF.test(text)) && !CONDITION.test(text),
  );
  return hasCancellation && !texts.some((text) => RECONFIRMATION.test(text));
}

function findShiftMinutes(paragraphs: Paragraph[], { time }: EventPlan): number {
  const laterParagraphs = time ? paragraphs.slice(paragraphs.indexOf(time.paragraph) + 1) : [];
  if (laterParagraphs.some(({ text }) => REFUSAL.test(text))) return 0;
  return laterParagraphs.map(({ text }) => parseTimeShiftMinutes(text)).find(Boolean) ?? 0;
}

/** Reads the end in "starts at 6pm and ends at 8pm on Friday", which can also give the day. */
function addEnd(plan: EventPlan, mentions: DateMention[]): EventPlan {
  const end = plan.time && mentions[mentions.indexOf(plan.time) + 1];
  if (end?.role !== 'end' || !END_CLAUSE.test(end.textBefore)) return plan;
  return { ...plan, end, day: plan.day ?? (end.date === null ? null : end) };
}

/** With no proposal to refuse, "I'm away Friday 2-5pm" is an entry for the calendar, unlike "I'm busy". */
function isLoneStatement(paragraphs: Paragraph[], mentions: DateMention[]): boolean {
  if (paragraphs.length !== 1 || mentions.length !== 1) return false;
  const [{ date, time, endTime, role, textBefore }] = mentions;
  return (
    date !== null &&
    time !== null &&
    (endTime !== null || role === 'end') &&
    !PAST_TENSE.test(textBefore)
  );
}

/** Follows the proposals, refusals and corrections in order, and returns what was agreed last. */
export function findConversationPlan(
  { paragraphs }: ScreenDocument,
  mentions: DateMention[],
): EventPlan {
  if (isLoneStatement(paragraphs, mentions)) {
    const [mention] = mentions;
    const isCancelled =
      getMentionIntent(mention) === 'refusal' && !/\baway\b/i.test(mention.textBefore);
    return { ...EMPTY_PLAN, source: 'conversation', day: mention, time: mention, isCancelled };
  }
  const paragraphIndexes = new Map(paragraphs.map((paragraph, index) => [paragraph, index]));
  let history = { plan: EMPTY_PLAN, earlierPlan: EMPTY_PLAN };
  mentions.forEach((mention, index) => {
    // On its own, a sentence about the writer's day is the subject and not an aside.
    if (getMentionIntent(mention) === 'aside' && paragraphs.length > MAX_SHORT_TEXT_PARAGRAPHS)
      return;
    const response = readResponse(
      paragraphs,
      paragraphIndexes.get(mention.paragraph) ?? 0,
      mentions[index + 1],
    );
    history = updatePlan(history, mention, response);
  });
  const plan = addEnd(history.plan, mentions);
  return {
    ...plan,
    source: 'conversation',
    isCancelled: plan.isCancelled || hasFinalCancellation(listClosingTexts(paragraphs, plan)),
    shiftMinutes: findShiftMinutes(paragraphs, plan),
  };
}
