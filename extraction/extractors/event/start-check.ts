import { composePattern } from '@/domain/pattern';
import { countDaysBetween, type DateValue } from '@/domain/time/date-value';
import {
  getPrefix,
  getSuffix,
  getUnreadText,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { getDistance, getHeight } from '@/extraction/layout/box';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { MASK } from '@/extraction/parsers/dates/token-mask';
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
    hasUnreadDigits: 1.5,
    hasUnreadStart: 4,
    hasConfirmedWeekday: -1,
    hasYear: -0.3,
    isPast: 3,
    isDistant: 1.5,
    isDisplayType: 0.5,
    hasUnrelatedLabel: 2.5,
    hasEntryLabel: 1.5,
    hasNoTime: 2,
    isOddTime: 2,
  },
};
/** Low, because the weights are fitted on cases that have fewer errors than unseen ones. */
const MAX_ERROR_PROBABILITY = 0.06;
const MAX_NEAR_DAY_COUNT = 180;
const MIN_DISPLAY_HEIGHT = 1.5;

const TIME_FRAGMENT =
  /(?<![$£€₹\d])\d\d?[:.][0-5][05]\b|\d\S? ?(?:am|hrs)\b|pm\b|\b[ap]\.m\b|\b[01]\d[03]0 ?-/i;
const UNREAD_DIGIT = composePattern`(?:^|${MASK}).{0,5}(?:\d|[ap]m\b)|\d.{0,5}${MASK}`;
/** What was read can be the end of a range, or another time than the start. */
const UNREAD_START = composePattern`(?:\d|\bnoon|[ap]\.?m\.?|hrs) ?(?:-|to) ?(?:${MASK}|$)|pm\b|\d\S? ?am\b`;
const UNREAD_CHANGE =
  /\b(?:next (?:week|month)|week (?:of|commencing)|the (?:day|week) (?:after|before))|\b(?:1[0-2]|\d)(?: [a-z]+)?\?/i;
/** Only the day is read in "the Friday before Easter" and "a month from today". */
const QUALIFIER_PREFIX = /\b(?:following|holiday|black|cyber|(?:month|year)s? (?:from|after)) $/i;
const QUALIFIER_SUFFIX = /^ (?:week|fortnight|(?:before|after) (?:christmas|easter|thanksgiving))/i;
const MONTH_ALONE = composePattern`\b(?![a-z]{3}\b)${MONTH_NAME}\b`;

function computePageFeatures(
  { dates, dateContext, paragraphs }: ScreenDocument,
  { day, time, end }: EventPlan,
  start: DateValue,
): Features {
  const mentions = [day, time].filter((mention) => mention !== null);
  const dayCount = countDaysBetween(
    dateContext.referenceDate,
    end?.date ?? day?.endDate ?? start.date,
  );
  // The rest of a date is in its own paragraph, or in a wordless one beside it.
  const wordlessParagraphs = paragraphs.filter(({ text }) => !/[a-z]{4}|[$£€₹%]|\d\+$/i.test(text));
  const nearbyTexts = mentions
    .flatMap(({ paragraph, line }) => [
      paragraph,
      ...wordlessParagraphs.filter((other) => getDistance(other, line) < getHeight(line)),
    ])
    .map((paragraph) => getUnreadText({ dates: [...dates, ...mentions] }, paragraph));
  return {
    hasUnreadDigits: nearbyTexts.some((text) => UNREAD_DIGIT.test(text)),
    hasUnreadStart: nearbyTexts.some((text) => UNREAD_START.test(text)),
    // A weekday confirms only the day, so it says nothing about a missing time.
    hasConfirmedWeekday: day?.isWeekdayConfirmed && start.time !== null,
    hasYear: day?.hasYear,
    isPast: dayCount < 0,
    isDistant: dayCount > MAX_NEAR_DAY_COUNT && !day?.hasYear,
    isDisplayType: (day?.line.relativeHeight ?? 1) > MIN_DISPLAY_HEIGHT,
    hasUnrelatedLabel: mentions.some(({ role }) => role === 'unrelated' || role === 'end'),
    hasEntryLabel: day?.role === 'entry',
    isOddTime: start.time !== null && (start.time < '05:00' || /[^059]$/.test(start.time)),
  };
}

/** True when recognition or the parser may have changed or lost a part of `start`. */
export function isStartUncertain(
  document: ScreenDocument,
  plan: EventPlan,
  start: DateValue,
): boolean {
  const { day, time, source } = plan;
  const unreadText = document.paragraphs.map((item) => getUnreadText(document, item)).join('\n');
  const isRelative = !isCalendarForm(day?.dateForm);
  const hasQualifier =
    isRelative &&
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
    hasUnreadQualifier: hasQualifier || (source !== 'page' && UNREAD_CHANGE.test(unreadText)),
    hasNoTime: source === 'page' && !time && !(plan.end ?? day?.endDate) && /\d/.test(unreadText),
    hasUnreadTime: time === null && TIME_FRAGMENT.test(unreadText),
    ...(source === 'page' ? computePageFeatures(document, plan, start) : { isConversation: true }),
  };
  const { candidates } = rankCandidates(document, DECISION, [
    { value: start, features: {} },
    { value: null, features },
  ]);
  return candidates.some((item) => !item.value && item.probability > MAX_ERROR_PROBABILITY);
}
