import { getWeekday } from '@/domain/date-value';
import type { DateMention } from '@/extraction/event/date-role';
import { EMPTY_PLAN, type EventPlan } from '@/extraction/event/event-plan';
import {
  AGREEMENT,
  getMentionIntent,
  isBareCorrection,
  REFUSAL,
} from '@/extraction/event/mention-intent';
import { isConversational } from '@/extraction/layout/chat';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { createWordPattern } from '@/extraction/parsers/pattern';

const MAX_REPLY_COUNT = 3;
const MAX_SHORT_TEXT_PARAGRAPHS = 2;
const MIN_CONVERSATIONAL_SHARE = 0.4;

const CANCELLATION = createWordPattern(`
  cancell?ed, cancell?ing, (?:have|had|need|got|going) to (?:cancel|bail|postpone|reschedule), gotta (?:cancel|bail),
  let'?s (?:cancel|skip|postpone|reschedule|leave it), call(?:ed|ing)? (?:\\w+ )?off, (?:is|it's|are|\\w+'s) off(?! \\w), rain ?check,
  (?:another|some other) (?:time|week), postponed, not happening, no longer (?:on|happening|going), (?:maybe|worries,?) next time`);
const REPLY_START =
  /^(?:yes|yeah|yep|nope|ok|okay|sure|sounds|that(?:'s| is| works| sounds))\b|^(?:no|great|perfect|correct)[,.!]/i;
const CONDITION =
  /\b(?:if|unless|in case|not cancell?ed|be cancell?ed|(?:like|try|prefer) \w* ?another)\b/i;

/** True for a chat, a transcript without bubbles, or a sentence or two on their own. */
export function isConversation({ messages, paragraphs }: ScreenDocument): boolean {
  if (messages.length > 0 || paragraphs.length <= MAX_SHORT_TEXT_PARAGRAPHS) return true;
  const isUniform = paragraphs.every(({ relativeHeight }) => Math.abs(relativeHeight - 1) < 0.2);
  if (isUniform && paragraphs.some(({ text }) => REPLY_START.test(text))) return true;
  const conversationalCount = paragraphs.filter(isConversational).length;
  return conversationalCount >= (isUniform ? MIN_CONVERSATIONAL_SHARE : 0.6) * paragraphs.length;
}

/** Returns the paragraphs after that of `mention`, up to the next one that has a date. */
function listReplies(
  paragraphs: Paragraph[],
  paragraphIndex: number,
  nextMention: DateMention | undefined,
): Paragraph[] {
  const replies = paragraphs.slice(paragraphIndex + 1, paragraphIndex + 1 + MAX_REPLY_COUNT);
  return replies.filter(({ top }) => nextMention === undefined || top < nextMention.paragraph.top);
}

function changesPlan({ day, time }: EventPlan, mention: DateMention): boolean {
  const changesDay = day !== null && mention.date !== null && mention.date !== day.date;
  return changesDay || (time !== null && mention.time !== null && mention.time !== time.time);
}

/** "Saturday works" after "next Saturday" or "the 20th" confirms that day. */
function repeatsDay({ day }: EventPlan, mention: DateMention): boolean {
  if (!day?.date || !mention.date) return false;
  if (mention.dateForm !== 'weekday' || /next|this|week/i.test(mention.text)) return false;
  return getWeekday(mention.date) === getWeekday(day.date);
}

/** "See you at 7" after "7-10pm" confirms that time, and keeps its end and zone. */
function repeatsTime({ time }: EventPlan, mention: DateMention): boolean {
  if (!time?.time || !mention.time || mention.endTime || mention.timeZone) return false;
  const differenceMinutes = parseMinutes(mention.time) - parseMinutes(time.time);
  return mention.isMeridiemMissing
    ? differenceMinutes % NOON_MINUTES === 0
    : differenceMinutes === 0 && !time.isMeridiemMissing;
}

/** A correction replaces only the parts that it states. */
function applyMention(plan: EventPlan, mention: DateMention): EventPlan {
  const hasExplicitTime = plan.time !== null && !plan.time.isMeridiemMissing;
  return {
    ...plan,
    day: mention.date === null || repeatsDay(plan, mention) ? plan.day : mention,
    time: mention.time === null || repeatsTime(plan, mention) ? plan.time : mention,
    previousTime: hasExplicitTime ? (plan.time?.time ?? null) : plan.previousTime,
    competingMentions: plan.competingMentions.filter((other) =>
      other.time === null ? mention.date === null : mention.time === null,
    ),
  };
}

function addCompetingMention(plan: EventPlan, mention: DateMention): EventPlan {
  return { ...plan, competingMentions: [...plan.competingMentions.slice(-2), mention] };
}

/** "Can't do Friday" withdraws Friday, in favour of another option if one was offered. */
function withdrawMention(plan: EventPlan, mention: DateMention, earlierPlan: EventPlan): EventPlan {
  const otherOptions = plan.competingMentions.filter(
    (other) => other.date !== mention.date || other.time !== mention.time,
  );
  if (repeatsTime(plan, mention)) {
    const time = otherOptions.find((other) => other.time) ?? earlierPlan.time;
    return { ...plan, time: time === plan.time ? null : time, competingMentions: [] };
  }
  if (mention.time === null && (mention.date === plan.day?.date || repeatsDay(plan, mention))) {
    const day = otherOptions.find((other) => other.date) ?? earlierPlan.day;
    return day === null || day === plan.day
      ? { ...plan, isCancelled: true }
      : { ...plan, day, competingMentions: [] };
  }
  return { ...plan, competingMentions: otherOptions };
}

function isCalledOff(paragraphs: Paragraph[], { day, time }: EventPlan): boolean {
  const [lastMention] = [day, time]
    .filter((mention) => mention !== null)
    .sort((first, second) => second.line.index - first.line.index);
  if (lastMention === undefined) return false;
  const { paragraph, index, sentence, role } = lastMention;
  const laterTexts = paragraphs.slice(paragraphs.indexOf(paragraph) + 1).map(({ text }) => text);
  const ownText =
    role === 'start' || sentence.endsWith('?')
      ? paragraph.text.slice(index)
      : `${sentence} ${paragraph.text.slice(index)}`;
  const texts = [ownText, ...laterTexts];
  return (
    texts.some((text) => CANCELLATION.test(text) && !CONDITION.test(text)) &&
    !texts.some((text) => /\b(?:still|back) on\b(?!.*\?)/i.test(text))
  );
}

/** Follows the proposals, refusals and corrections in order, and returns what was agreed last. */
export function findConversationPlan(
  { paragraphs }: ScreenDocument,
  mentions: DateMention[],
): EventPlan {
  const paragraphIndexes = new Map(paragraphs.map((paragraph, index) => [paragraph, index]));
  let plan = EMPTY_PLAN;
  let earlierPlan = EMPTY_PLAN;
  mentions.forEach((mention, index) => {
    const intent = getMentionIntent(mention);
    // Without an earlier time, "make it 4" corrects a count.
    const isCountCorrection = plan.time === null && isBareCorrection(mention);
    if (intent === 'ignored' || isCountCorrection) return;
    if (intent === 'aside' && paragraphs.length > MAX_SHORT_TEXT_PARAGRAPHS) return;
    if (intent === 'refusal') {
      plan = withdrawMention(plan, mention, earlierPlan);
      return;
    }
    const replies = listReplies(
      paragraphs,
      paragraphIndexes.get(mention.paragraph) ?? 0,
      mentions[index + 1],
    );
    const isRefused =
      replies.some(({ text }) => REFUSAL.test(text)) &&
      !replies.some(({ text }) => AGREEMENT.test(text) && !REFUSAL.test(text));
    const isUnanswered = mention.paragraph === paragraphs.at(-1) && mention.sentence.endsWith('?');
    const isChange =
      changesPlan(plan, mention) && !plan.isCancelled && plan.time?.role !== 'arrival';
    if (isChange && isRefused) return;
    if (isChange && (intent !== 'proposal' || isUnanswered)) {
      plan = addCompetingMention(plan, mention);
      return;
    }
    if (isChange) earlierPlan = plan;
    plan = { ...applyMention(plan, mention), isCancelled: isRefused };
  });
  return {
    ...plan,
    source: 'conversation',
    isCancelled: plan.isCancelled || isCalledOff(paragraphs, plan),
  };
}
