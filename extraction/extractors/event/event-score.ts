import { createDateValue } from '@/domain/time/date-value';
import { SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import {
  CONVERSATION_SIGNALS,
  EVENT_LISTING,
  PAGE_SIGNALS,
} from '@/extraction/extractors/event/event-signals';
import { getMentionIntent } from '@/extraction/extractors/event/mention-intent';
import { filterPageMentions } from '@/extraction/extractors/event/page-plan';
import { ANY_ACTIVITY } from '@/extraction/extractors/event/vocabulary';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';

const MAX_SCORE = SCORES.certain - 10;
const MIN_PROSE_LINE_COUNT = 4;
const MIN_LIST_LENGTH = { days: 3, times: 7, timesUnderDay: 4 };
const PAGE_WEIGHTS = {
  calendarDate: 19,
  namedDay: 6,
  time: 14,
  barcode: 16,
  timeRange: 5,
  dateRange: 16,
  past: -24,
  list: -45,
  insideProse: -10,
};
const CONVERSATION_WEIGHTS = {
  day: 10,
  time: 10,
  wholeDays: 10,
  dayAndTime: 12,
  proposal: 6,
  vague: -12,
};
const VAGUE_TIME = /\b(?:some ?time|one of these days)\b/i;

function isPast({ day }: EventPlan, { input }: ScreenDocument): boolean {
  const lastDate = day?.endDate ?? day?.date;
  return Boolean(lastDate && lastDate < createDateValue(input.capturedAt, input.timeZone).date);
}

/** Today's date without a time is in most headers and greetings, so it is weak evidence. */
function isOnlyToday({ day, time }: EventPlan, { dateContext }: ScreenDocument): boolean {
  return time === null && day?.endDate === null && day.date === dateContext.referenceDate;
}

function isEarlierToday({ day, time }: EventPlan, { dateContext }: ScreenDocument): boolean {
  const lastTime = time?.endTime ?? time?.time;
  if (day?.date !== dateContext.referenceDate || !lastTime) return false;
  const elapsedMinutes = parseMinutes(dateContext.referenceTime) - parseMinutes(lastTime);
  // A time without am or pm is past for certain only when it is the phone's own clock.
  return time?.isMeridiemMissing
    ? Math.abs(elapsedMinutes % NOON_MINUTES) <= 1
    : elapsedMinutes >= 0;
}

/** True for search results, an inbox or a timetable, where no date is the subject. */
function isList(mentions: DateMention[], { day, time, end }: EventPlan): boolean {
  const lastDate = day?.endDate ?? end?.date ?? day?.date ?? '';
  const isOutsideEvent = ({ date, dateForm }: DateMention): boolean =>
    date !== null &&
    !(dateForm === 'weekday' && day?.endDate) &&
    (date < (day?.date ?? '') || date > lastDate);
  const items = mentions.filter(
    ({ role, paragraph }) => role === 'unknown' && paragraph.lines.length === 1,
  );
  const otherDates = new Set(
    items
      .filter(
        (item) =>
          isOutsideEvent(item) && item.line.relativeHeight > 0.85 * (day?.line.relativeHeight ?? 0),
      )
      .map(({ date }) => date),
  );
  const times = new Set(items.flatMap(({ time }) => time ?? []));
  const dayCount = otherDates.size + 1;
  const minTimeCount =
    day?.time || time?.endTime ? MIN_LIST_LENGTH.times : MIN_LIST_LENGTH.timesUnderDay;
  return (
    dayCount >= MIN_LIST_LENGTH.days ||
    times.size >= minTimeCount ||
    dayCount * times.size >= MIN_LIST_LENGTH.times
  );
}

function scorePage(document: ScreenDocument, plan: EventPlan, mentions: DateMention[]): number {
  const { day, time, end } = plan;
  if (day === null || (day.dateForm === 'weekday' && day.endDate !== null)) return 0;
  // A range that ends today is usually the period of a report.
  const endsToday = day.endDate === document.dateContext.referenceDate;
  const isOver = isPast(plan, document) || isEarlierToday(plan, document) || endsToday;
  // A past date without a range of times is a timestamp, unless the page is a ticket or a listing.
  const canBeTimestamp = isOver && !(time?.endTime && day.endDate === null);
  const isListing = day.line.index > 0 && EVENT_LISTING.test(document.text);
  if (canBeTimestamp && !isListing) return 0;
  return (
    (isNamedForm(day.dateForm) || isOnlyToday(plan, document)
      ? PAGE_WEIGHTS.namedDay
      : PAGE_WEIGHTS.calendarDate) +
    (time === null ? 0 : PAGE_WEIGHTS.time) +
    (document.input.barcodes.length > 0 ? PAGE_WEIGHTS.barcode : 0) +
    (time?.endTime || end ? PAGE_WEIGHTS.timeRange : 0) +
    (day.endDate ? PAGE_WEIGHTS.dateRange : 0) +
    (day.paragraph.lines.length >= MIN_PROSE_LINE_COUNT ? PAGE_WEIGHTS.insideProse : 0) +
    (canBeTimestamp ? PAGE_WEIGHTS.past : 0) +
    (isList(filterPageMentions(document, mentions), plan) ? PAGE_WEIGHTS.list : 0) +
    sumSignalWeights(PAGE_SIGNALS, document.text)
  );
}

/** An activity with a calendar date or a range of days needs no time: "The wedding is on 12 June". */
function isWholeDayPlan({ day, time }: EventPlan): boolean {
  if (day === null || time !== null) return false;
  return (day.dateForm === 'monthName' || day.endDate !== null) && ANY_ACTIVITY.test(day.sentence);
}

function scoreConversation(document: ScreenDocument, plan: EventPlan): number {
  const { day, time } = plan;
  if ((day === null && time === null) || isPast(plan, document)) return 0;
  const proposals = [day, time].filter(
    (mention) => mention && ['decision', 'suggestion'].includes(getMentionIntent(mention)),
  );
  const isComplete = proposals.length === 2 || (day !== null && day.paragraph === time?.paragraph);
  // "Sometime after 7" has a time in its own sentence.
  const isVague = VAGUE_TIME.test(document.text) && !VAGUE_TIME.test(time?.sentence ?? '');
  return (
    (day === null || isOnlyToday(plan, document) ? 0 : CONVERSATION_WEIGHTS.day) +
    (time === null ? 0 : CONVERSATION_WEIGHTS.time) +
    (isWholeDayPlan(plan) ? CONVERSATION_WEIGHTS.wholeDays : 0) +
    (isComplete ? CONVERSATION_WEIGHTS.dayAndTime : 0) +
    (isVague ? CONVERSATION_WEIGHTS.vague : 0) +
    (proposals.length > 0 ? CONVERSATION_WEIGHTS.proposal : 0) +
    sumSignalWeights(CONVERSATION_SIGNALS, document.text)
  );
}

export function scoreEvent(
  document: ScreenDocument,
  plan: EventPlan,
  mentions: DateMention[],
): number {
  if (plan.isCancelled) return 0;
  return Math.min(
    MAX_SCORE,
    plan.source === 'page'
      ? scorePage(document, plan, mentions)
      : scoreConversation(document, plan),
  );
}
