import { composePattern, createWordPattern } from '@/domain/pattern';
import type { DateMention, DateRole } from '@/extraction/extractors/event/date-role';
import { EMPTY_PLAN, type EventPlan } from '@/extraction/extractors/event/event-plan';
import { RECOMMENDATION_HEADING } from '@/extraction/extractors/shared-signals';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  isCalendarForm,
  type DateContext,
  type DateForm,
} from '@/extraction/parsers/dates/date-phrase';

const ROLE_WEIGHTS: Record<DateRole, number> = {
  start: 3,
  unknown: 0,
  arrival: -4,
  end: -8,
  unrelated: -Infinity,
};
const FORM_WEIGHTS: Record<DateForm, number> = {
  monthName: 4,
  numeric: 3.5,
  dayOfMonth: 2,
  relative: 1,
  weekday: 0.5,
};
const WEIGHTS = {
  hasTime: 1.5,
  hasEndDate: 2.5,
  isPast: -5,
  perRelativeHeight: 1.5,
  perImageWidth: -1,
};
const MIN_DECISIVE_MARGIN = 1;
const MIN_SIMILAR_HEIGHT_RATIO = 0.85;
const MAX_END_ROW_DISTANCE = 2;

const COUNTDOWN = /^(?:with)?in\b|later$|from now$/i;
const CANCELLATION = createWordPattern(`
  (?:been|was|is|event|booking|reservation|appointment) (?:cancell?ed|called off), (?<=^|\\n)cancell?ed, (?<!be |if )cancell?ed(?=\\n),
  (?:not|won't|no longer)(?: be)? (?:go(?:ing)? ahead|tak(?:e|ing) place), (?:decided|decision|had) to cancel, postponed indefinitely`);
const CANCELLATION_NOTICE = composePattern`${CANCELLATION}(?<!\bif .{0,70})`;

/** Returns the top edge of a section that advertises other events. */
export function findContentBottom({ lines }: ScreenDocument): number {
  return (
    lines.find(({ text, index }) => index > 1 && text.search(RECOMMENDATION_HEADING) === 0)?.top ??
    Infinity
  );
}

/** Returns the mentions that can be the start or end of the page's own event. */
export function filterPageMentions(
  document: ScreenDocument,
  mentions: DateMention[],
): DateMention[] {
  const contentBottom = findContentBottom(document);
  return mentions.filter(
    ({ role, line, text }) =>
      role !== 'unrelated' && line.top < contentBottom && !COUNTDOWN.test(text),
  );
}

function isPastMention(
  { date, endDate, time, endTime }: DateMention,
  { referenceDate, referenceTime }: DateContext,
): boolean {
  return `${endDate ?? date} ${endTime ?? time ?? '24:00'}` <= `${referenceDate} ${referenceTime}`;
}

function scoreDay(mention: DateMention, context: DateContext): number {
  const { role, date, dateForm, time, endDate, line } = mention;
  if (date === null || dateForm === null) return -Infinity;
  return (
    ROLE_WEIGHTS[role] / 2 +
    FORM_WEIGHTS[dateForm] +
    (time === null ? 0 : WEIGHTS.hasTime) +
    (endDate === null || dateForm === 'weekday' ? 0 : WEIGHTS.hasEndDate) +
    (isPastMention(mention, context) ? WEIGHTS.isPast : 0) +
    WEIGHTS.perRelativeHeight * line.relativeHeight +
    WEIGHTS.perImageWidth * line.top
  );
}

function scoreTime({ role, line }: DateMention, day: DateMention): number {
  const distance = line.top - day.line.top;
  // A time is more often printed below its date than above it.
  return ROLE_WEIGHTS[role] + WEIGHTS.perImageWidth * (distance < 0 ? -8 : 4) * distance;
}

/** "Tuesday, 4pm" under "14 December" is that day's time, not the upcoming Tuesday's. */
function canBeOnDay(mention: DateMention, day: DateMention): boolean {
  if (mention === day || mention.date === null) return true;
  const isAdjacent = day.paragraph.lines.some(
    ({ rowIndex }) => Math.abs(mention.line.rowIndex - rowIndex) <= 1,
  );
  const isAdjacentWeekday =
    isAdjacent && mention.dateForm === 'weekday' && isCalendarForm(day.dateForm);
  return day.endDate === null && (mention.date === day.date || isAdjacentWeekday);
}

function rankMentions(
  mentions: DateMention[],
  getScore: (mention: DateMention) => number,
): DateMention[] {
  return [...mentions].sort((first, second) => getScore(second) - getScore(first));
}

/** Finds "Ends 11pm", or the second row of a calendar entry's start and end. */
function findEnd(
  mentions: DateMention[],
  day: DateMention,
  time: DateMention | null,
): DateMention | null {
  const startIndex = Math.max(mentions.indexOf(day), time ? mentions.indexOf(time) : 0);
  const start = mentions[startIndex];
  const laterMentions = mentions.slice(startIndex + 1);
  const end = laterMentions.find(({ role }) => role === 'end') ?? laterMentions.at(0);
  if (end === undefined) return null;
  const rowMentions = laterMentions.filter(({ line }) => line.rowIndex === end.line.rowIndex);
  const merged = { ...end, time: rowMentions.find((mention) => mention.time)?.time ?? null };
  if (end.role === 'end') return end.time === null ? merged : end;
  const isStacked =
    end.date !== null &&
    end.line.rowIndex - start.line.rowIndex <= MAX_END_ROW_DISTANCE &&
    end.paragraph.text.length - end.text.length <= 'to: '.length &&
    rowMentions.length === laterMentions.length &&
    (merged.time === null) === (time === null);
  return isStacked ? merged : null;
}

/** Finds the end in a calendar entry with two columns, each a day over a time. */
function findEndColumn(
  mentions: DateMention[],
  day: DateMention,
  time: DateMention | null,
): DateMention | null {
  const [endDay, endTime] = [day, time].map((start) =>
    mentions.find(
      ({ line }) => line.rowIndex === start?.line.rowIndex && line.index > start.line.index,
    ),
  );
  return endDay?.date && endTime?.time ? { ...endTime, date: endDay.date } : null;
}

/** True for the second entry of a list: an upcoming day that is printed like `day`. */
function isOtherEvent(other: DateMention, day: DateMention, context: DateContext): boolean {
  return (
    other.role === day.role &&
    day.endDate === null &&
    (other.time === null
      ? other.dateForm === day.dateForm && day.time === null
      : day.time !== null) &&
    other.line.relativeHeight > MIN_SIMILAR_HEIGHT_RATIO * day.line.relativeHeight &&
    !isPastMention(other, context)
  );
}

/** Selects the most prominent day of a ticket, email, poster or listing, and the time nearest to it. */
export function findPagePlan(document: ScreenDocument, allMentions: DateMention[]): EventPlan {
  const mentions = filterPageMentions(document, allMentions);
  const getDayScore = (mention: DateMention): number => scoreDay(mention, document.dateContext);
  const [day, ...otherDays] = rankMentions(
    mentions.filter(({ date }) => date !== null),
    getDayScore,
  );
  if (day === undefined) return EMPTY_PLAN;
  const timeMentions = mentions.filter(
    (mention) => mention.time !== null && mention.role !== 'end' && canBeOnDay(mention, day),
  );
  const [time = null, ...otherTimes] = rankMentions(timeMentions, (mention) =>
    scoreTime(mention, day),
  );
  const end =
    time?.endTime || day.endDate
      ? null
      : (findEndColumn(mentions, day, time) ?? findEnd(mentions, day, time));
  const competingDays = otherDays.filter(
    (other) =>
      other.date !== day.date &&
      other.date !== end?.date &&
      (getDayScore(day) - getDayScore(other) < MIN_DECISIVE_MARGIN ||
        isOtherEvent(other, day, document.dateContext)),
  );
  const competingTimes = otherTimes.filter(
    (other) =>
      other.line.rowIndex !== end?.line.rowIndex &&
      other.role === time?.role &&
      time !== day &&
      time.endTime === null,
  );
  return {
    ...EMPTY_PLAN,
    day,
    time,
    end,
    competingMentions: [...competingDays.slice(0, 2), ...competingTimes.slice(0, 1)],
    isCancelled: CANCELLATION_NOTICE.test(document.text),
  };
}
