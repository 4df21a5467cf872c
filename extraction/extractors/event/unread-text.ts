import { composePattern, createWordPattern } from '@/domain/pattern';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { MONTH_NAME } from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isNamedForm, type DateContext } from '@/extraction/parsers/dates/date-phrase';

const POSSIBLE_HOUR =
  /(?<![$£€₹\d])(?:1[0-2]|\d)(?: [a-z]+)?\?|\n(?:1[0-2]|\d) (?:and|at|if|is|or)\b/;
const TIME_FRAGMENT = composePattern`${POSSIBLE_HOUR}|(?<![$£€₹\d])\d\d?[:.][0-5][05]\b|\d\S? ?am\b|pm\b`;
const PARTIAL_PHRASE = createWordPattern(
  'next (?:week|weekend|month|year), week (?:of|commencing), the (?:day|week) (?:after|before), (?:half|quarter) past',
);
const MONTH_ALONE = composePattern`\b(?![a-z]{3}\b)${MONTH_NAME}\b`;
const POSSIBLE_CHANGE = composePattern`${POSSIBLE_HOUR}|${PARTIAL_PHRASE}`;
const NEXT_WEEK_QUESTION = /\b(?:next week(?:end)?|the week after)\?/i;
const DAY_QUALIFIER_BEFORE =
  /\b(?:following|holiday|black|cyber|(?:month|year)s? (?:from|after)) $/i;
const SEASON = composePattern`${MONTH_NAME}|christmas|easter|thanksgiving|halloween|half[ -]term`;
const DAY_QUALIFIER_AFTER = composePattern`^ (?:week|fortnight|(?:before|after|in|of) ${SEASON})\b`;

/** True for "the Friday before Easter" and "a month from today", where only the day was read. */
function hasUnreadQualifier({ dateForm, textBefore, textAfter }: DateMention): boolean {
  return (
    isNamedForm(dateForm) &&
    (DAY_QUALIFIER_BEFORE.test(textBefore) || DAY_QUALIFIER_AFTER.test(textAfter))
  );
}

/** True when `maskedText` has wording that no parser read and that could complete or change the plan. */
export function hasUnreadSchedule({ day, time, source }: EventPlan, maskedText: string): boolean {
  if (time === null && TIME_FRAGMENT.test(maskedText)) return true;
  if (day !== null && hasUnreadQualifier(day)) return true;
  if (day?.dateForm === 'dayOfMonth' && MONTH_ALONE.test(maskedText)) return true;
  return source === 'conversation' && POSSIBLE_CHANGE.test(maskedText);
}

/** True for a weekday that was read as this week's, in a conversation that asks "next week?". */
export function isInNextWeek(
  { day }: EventPlan,
  maskedText: string,
  { referenceDate }: DateContext,
): boolean {
  if (day?.dateForm !== 'weekday' || !NEXT_WEEK_QUESTION.test(maskedText)) return false;
  const sunday = getUpcomingWeekday(referenceDate, 0);
  return (day.date ?? '') <= sunday && !/this/i.test(day.text);
}
