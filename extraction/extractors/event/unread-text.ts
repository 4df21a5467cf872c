import { composePattern } from '@/domain/pattern';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { getDistance, getHeight } from '@/extraction/layout/box';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PARTIAL_DATE } from '@/extraction/lexicon/conversation-words';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';

const POSSIBLE_HOUR =
  /(?<![$£€₹\d])(?:1[0-2]|\d)(?: [a-z]+)?\?|\n(?:1[0-2]|\d) (?:and|at|if|is|or)\b/;
const TIME_FRAGMENT = composePattern`${POSSIBLE_HOUR}|(?<![$£€₹\d])\d\d?[:.][0-5][05]\b|\d\S? ?am\b|pm\b`;
const UNREAD_DIGIT = composePattern`(?:^|\n|${MASK}).{0,5}(?:\d|[ap]m\b)|\d.{0,5}${MASK}`;
const MONTH_ALONE = composePattern`\b(?![a-z]{3}\b)${MONTH_NAME}\b`;
const POSSIBLE_CHANGE = composePattern`${POSSIBLE_HOUR}|${PARTIAL_DATE}`;
const NEXT_WEEK_QUESTION = /\b(?:next week(?:end)?|the week after)\?/i;
const DAY_QUALIFIER_BEFORE =
  /\b(?:following|holiday|black|cyber|(?:month|year)s? (?:from|after)) $/i;
const SEASON = composePattern`${MONTH_NAME}|christmas|easter|thanksgiving|halloween|half[ -]term`;
const DAY_QUALIFIER_AFTER = composePattern`^ (?:week|fortnight|(?:before|after|in|of) ${SEASON})\b`;

function maskDates({ paragraphs, dates }: ScreenDocument): string {
  return paragraphs
    .map((paragraph) =>
      maskSpans(
        paragraph.text,
        dates.filter((date) => date.paragraph === paragraph),
      ),
    )
    .join('\n');
}

/** True for "the Friday before Easter" and "a month from today", where only the day was read. */
function hasUnreadQualifier({ dateForm, textBefore, textAfter }: DateMention): boolean {
  return (
    isNamedForm(dateForm) &&
    (DAY_QUALIFIER_BEFORE.test(textBefore) || DAY_QUALIFIER_AFTER.test(textAfter))
  );
}

/** True when a short number or a part of a time lies in or beside the phrase of `day` or `time`. */
export function hasUnreadDigits(
  { day, time }: Pick<EventPlan, 'day' | 'time'>,
  document: ScreenDocument,
): boolean {
  const paragraphs = document.paragraphs.filter((paragraph) =>
    [day, time].some(
      (mention) =>
        mention?.paragraph === paragraph ||
        (mention &&
          !/[a-z]{4}/i.test(paragraph.text) &&
          getDistance(paragraph, mention.line) < getHeight(mention.line)),
    ),
  );
  return UNREAD_DIGIT.test(maskDates({ ...document, paragraphs }));
}

/** True when `document` has wording that no parser read and that could complete or change the plan. */
export function hasUnreadSchedule(
  { day, time, source }: EventPlan,
  document: ScreenDocument,
): boolean {
  const maskedText = maskDates(document);
  if (time === null && TIME_FRAGMENT.test(maskedText)) return true;
  if (day !== null && hasUnreadQualifier(day)) return true;
  if (day?.dateForm === 'dayOfMonth' && MONTH_ALONE.test(maskedText)) return true;
  return source === 'conversation' && POSSIBLE_CHANGE.test(maskedText);
}

/** True for a weekday that was read as this week's, in a conversation that asks "next week?". */
export function isInNextWeek({ day }: EventPlan, document: ScreenDocument): boolean {
  if (day?.dateForm !== 'weekday' || !NEXT_WEEK_QUESTION.test(maskDates(document))) return false;
  const sunday = getUpcomingWeekday(document.dateContext.referenceDate, 0);
  return (day.date ?? '') <= sunday && !/this/i.test(day.text);
}
