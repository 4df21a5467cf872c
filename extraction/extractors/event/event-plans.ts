import { createDateValue } from '@/domain/time/date-value';
import {
  findConversationPlan,
  MAX_SHORT_TEXT_PARAGRAPHS,
} from '@/extraction/extractors/event/conversation-plan';
import {
  createMention,
  getUnreadText,
  type DateMention,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { splitEventRows } from '@/extraction/extractors/event/event-rows';
import { addGuessedDates } from '@/extraction/extractors/event/guessed-dates';
import { findPagePlan } from '@/extraction/extractors/event/page-plan';
import { findWeeklyDays } from '@/extraction/extractors/event/weekly-rule';
import { isConversational } from '@/extraction/layout/chat';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findChangedNoun, isExtra } from '@/extraction/notices/changed-nouns';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { hasAct } from '@/extraction/statements/clauses';
import { findActivity } from '@/extraction/statements/negotiation';
import { listSentences, type Sentence } from '@/extraction/statements/sentences';

const MIN_DISPLAY_HEIGHT = 1.7;
const MIN_CONVERSATIONAL_SHARE = { uniformText: 0.4, mixedText: 0.6 };
const REPLY =
  /^(?:yes|yeah|yep|nope|ok|okay|sure|sounds|that(?:'s| is| works| sounds))\b|^(?:no|great|perfect|correct)[,.!]|^(?:\S+ ){1,3}please\W?$/i;
const RECURRENCE_WORD = /\b(?:every|[a-z]{3,6}days)\b/gi;
const CHANGE_HINT =
  /cancel+ed|called off|postponed|go\w* ahead|rescheduled|moved|changed|\b(?:not|won't) tak/i;

/** True when the paragraph names a day, and has no other word beside its dates and times. */
function isDateLine(paragraph: Paragraph, dates: ScreenDocument['dates']): boolean {
  const otherText = getUnreadText({ dates }, paragraph).replace(RECURRENCE_WORD, '');
  return (
    dates.some((item) => item.paragraph === paragraph && item.date) && !/\w{2}|\?/.test(otherText)
  );
}

/** True for a chat, a transcript without bubbles, or a sentence or two on their own. */
function isConversation({ messages, paragraphs, lines, text, dates }: ScreenDocument): boolean {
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
    lines.some((line) => REPLY.test(line.text)) ||
    (text.includes('?') && /\bi (?:can|want|need|would|was|have)\b/i.test(text));
  const minShare = MIN_CONVERSATIONAL_SHARE[isUniform ? 'uniformText' : 'mixedText'];
  return (
    (isUniform && hasDialogue) ||
    paragraphs.filter(isConversational).length >= minShare * paragraphs.length
  );
}

/** Reading every page's sentences would be slow. */
function listChangeSentences(document: ScreenDocument): Sentence[] {
  return CHANGE_HINT.test(document.text) ? listSentences(document) : [];
}

function listPageMentions(document: ScreenDocument): DateMention[] {
  const formerDates = listChangeSentences(document).flatMap(({ dates, section }) =>
    dates.filter(({ stance }) => (stance ?? section) === 'former').map(({ entity }) => entity),
  );
  // A reply quotes the earlier emails under it.
  const quotationTop =
    document.paragraphs.find(({ text }) => / wrote:/i.test(text))?.top ?? Infinity;
  const mentions = document.dates.map<DateMention>((date) =>
    formerDates.includes(date) || date.paragraph.top >= quotationTop
      ? { ...date, role: 'unrelated' }
      : createMention(date),
  );
  return addGuessedDates(document, mentions);
}

/** Returns when the screenshot's event is and, for a list of events, each row with its own plan. */
export function findEventPlans(document: ScreenDocument): {
  plan: EventPlan;
  rows: { document: ScreenDocument; plan: EventPlan }[];
} {
  const isPage = !isConversation(document);
  const mentions = isPage ? listPageMentions(document) : document.dates.map(createMention);
  const plan = isPage ? findPagePlan(document, mentions) : findConversationPlan(document);
  const rows = splitEventRows(document, mentions, plan).map((row) => ({
    document: row,
    plan: findPagePlan(row, row.dates.map(createMention)),
  }));
  return { plan, rows };
}

function computeConversationFeatures(document: ScreenDocument): Features {
  const { paragraphs, input } = document;
  const { day, time, isCancelled } = findConversationPlan(document);
  const today = createDateValue(input.capturedAt, input.timeZone).date;
  const isUpcoming = !isCancelled && (day?.endDate ?? day?.date ?? today) >= today;
  const hasActivity = paragraphs.some(({ tokens }) => findActivity(tokens) !== null);
  return {
    isCancelled,
    hasAgreedDay: isUpcoming && day !== null,
    hasAgreedTime: isUpcoming && time !== null,
    isTimedSentence: paragraphs.length === 1 && isUpcoming && time !== null,
    hasNoAgreedPlan: !isUpcoming || (day ?? time) === null,
    hasDayWithoutPlan: time === null && day !== null && (day.date === today || !hasActivity),
  };
}

/** Returns what the screenshot's dates and statements say about its kind. */
export function computePlanFeatures(document: ScreenDocument): Features {
  const { dates } = document;
  if (dates.length === 0) return {};
  const isWeeklyPlan =
    dates.some(({ time }) => time !== null) && findWeeklyDays(document).length > 0;
  if (isConversation(document)) return { isWeeklyPlan, ...computeConversationFeatures(document) };
  const isCancelled = listChangeSentences(document)
    .flatMap(({ clauses }) => clauses)
    .some((item) => hasAct(item, 'cancellation') && !isExtra(findChangedNoun(item, false, null)));
  return { isWeeklyPlan, isCancelled };
}
