import { composePattern } from '@/domain/pattern';
import { countDaysBetween, type DateValue } from '@/domain/time/date-value';
import {
  getPrefix,
  getSuffix,
  type DateMention,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { getDistance, getHeight } from '@/extraction/layout/box';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';
import { rankCandidates, type Features } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/event/start-check.generated.json';

const DECISION = {
  name: 'event/start-check',
  fieldName: 'start',
  isCheck: true,
  weights,
  priors: {
    isNone: -3,
    isConversation: -1,
    isRelativeToUnknown: 5,
    isGarbled: 4,
    hasUnreadQualifier: 4,
    hasUnreadTime: 3,
    hasUnreadValue: 3.5,
    hasUnreadDigits: 1.5,
    hasUnreadStart: 3,
    hasConfirmedWeekday: -1,
    hasYear: -0.3,
    isPast: 2,
    isDistant: 1.5,
    isDisplayType: 0.5,
    hasUnrelatedLabel: 2.5,
    hasEntryLabel: 1.5,
    hasNoTime: 0.5,
    isOddTime: 2,
    noiseShare: 1.5,
  },
};
const MAX_NEAR_DAY_COUNT = 180;

const TIME_FRAGMENT =
  /(?<![$£€₹\d])\d\d?[:.][0-5][05]\b|\d\S? ?(?:am|hrs)\b|pm\b|\b[ap]\.m\b|\b[01]\d[03]0 ?-/i;
const UNREAD_DIGIT = composePattern`(?:^|${MASK}).{0,5}(?:\d|[ap]m\b)|\d.{0,5}${MASK}`;
/** What was read can be the end of a range, or another time than the start. */
const UNREAD_START = composePattern`(?:\d|\bnoon|[ap]\.m\.?) ?(?:-|to) ?${MASK}|pm\b|\d\S? ?am\b`;
/** A line that is only "14.03", or the first half of a range. */
const UNREAD_VALUE = /^(?:[0-3]?\d[./][01]\d\.?|\d\d\S{0,6} ?-)$/m;
const UNREAD_CHANGE =
  /\b(?:next (?:week|month)|week (?:of|commencing)|the (?:day|week) (?:after|before))|\b(?:1[0-2]|\d)(?: [a-z]+)?\?/i;
/** Only the day is read in "the Friday before Easter" and "a month from today". */
const QUALIFIER_PREFIX = /\b(?:following|holiday|black|cyber|(?:month|year)s? (?:from|after)) $/i;
const QUALIFIER_SUFFIX = /^ (?:week|fortnight|(?:before|after) (?:christmas|easter|thanksgiving))/i;
const MONTH_ALONE = composePattern`\b(?![a-z]{3}\b)${MONTH_NAME}\b`;

/** Returns the text of `paragraph` that the date parser did not read. */
export function getUnreadText({ dates }: ScreenDocument, paragraph: Paragraph): string {
  const ownDates = dates.filter((date) => date.paragraph === paragraph);
  return maskSpans(paragraph.text, ownDates);
}

/** True for the mention's own paragraph, and for a wordless one beside it. */
function isAround(other: Paragraph, { paragraph, line }: DateMention): boolean {
  return (
    other === paragraph ||
    (!/[a-z]{4}/i.test(other.text) && getDistance(other, line) < getHeight(line))
  );
}

function computePageFeatures(
  document: ScreenDocument,
  plan: EventPlan,
  start: DateValue,
): Features {
  const { day, time } = plan;
  const { dateContext, paragraphs } = document;
  const mentions = [day, time].filter((mention) => mention !== null);
  const roles = mentions.map(({ role }) => role);
  const dayCount = countDaysBetween(dateContext.referenceDate, day?.endDate ?? start.date);
  const nearbyTexts = paragraphs
    .filter((paragraph) => mentions.some((mention) => isAround(paragraph, mention)))
    .map((paragraph) => getUnreadText(document, paragraph));
  return {
    hasUnreadDigits: nearbyTexts.some((text) => UNREAD_DIGIT.test(text)),
    hasUnreadStart: nearbyTexts.some((text) => UNREAD_START.test(text)),
    hasConfirmedWeekday: day?.isWeekdayConfirmed,
    hasYear: day?.hasYear,
    isPast: dayCount < 0,
    isDistant: dayCount > MAX_NEAR_DAY_COUNT,
    isDisplayType: (day?.line.relativeHeight ?? 1) > 1.5,
    hasUnrelatedLabel: roles.includes('unrelated') || roles.includes('end'),
    hasEntryLabel: day?.role === 'entry',
    hasNoTime: start.time === null && !day?.endDate,
    isOddTime: start.time !== null && (start.time < '05:00' || /[^05]$/.test(start.time)),
    noiseShare: paragraphs.filter(({ text }) => text.length <= 3).length / paragraphs.length,
  };
}

/** Returns the probability that the text of `plan` was recognised and parsed rightly and wholly. */
export function checkStart(document: ScreenDocument, plan: EventPlan, start: DateValue): number {
  const { day, time, source } = plan;
  const unreadText = document.paragraphs.map((item) => getUnreadText(document, item)).join('\n');
  const isRelative = !isCalendarForm(day?.dateForm);
  const hasQualifier =
    day !== null &&
    (QUALIFIER_PREFIX.test(getPrefix(day)) ||
      QUALIFIER_SUFFIX.test(getSuffix(day)) ||
      MONTH_ALONE.test(unreadText));
  const features = {
    isNone: true,
    // The words that qualify a day, such as "next", are read only in English.
    isRelativeToUnknown:
      isRelative && (document.input.isCaptureTimeEstimated || document.dateContext.isForeignText),
    isGarbled: day?.isGarbled || time?.isGarbled,
    hasUnreadQualifier:
      (isRelative && hasQualifier) || (source === 'conversation' && UNREAD_CHANGE.test(unreadText)),
    hasUnreadValue: source === 'page' && UNREAD_VALUE.test(unreadText),
    hasUnreadTime: time === null && TIME_FRAGMENT.test(unreadText),
    ...(source === 'page' ? computePageFeatures(document, plan, start) : { isConversation: true }),
  };
  const { candidates } = rankCandidates(document, DECISION, [
    { value: start, features: {} },
    { value: null, features },
  ]);
  return candidates.find(({ value }) => value !== null)?.probability ?? 0;
}
