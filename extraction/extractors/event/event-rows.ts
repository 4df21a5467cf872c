import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { getAlignmentOffset, getHeight, getSizeRatio } from '@/extraction/layout/box';
import { selectRegion } from '@/extraction/layout/document-region';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { isDistantGuess } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';

const MAX_SIZE_RATIO = 1.3;
/** In units of the image width. */
const MAX_ALIGNMENT_OFFSET = 0.03;
/** A gap must be this much larger than another to separate two rows. */
const MIN_GAP_RATIO = 1.2;
const HEADING_GAP_FACTOR = 1.4;
const MIN_CONVERSATION_ROW_COUNT = 3;
const MAX_ROW_COUNT = 30;

/** Allows for a bullet. */
function isAtStart({ index }: DateMention): boolean {
  return index <= 2;
}

function isAtEdge(date: DateMention): boolean {
  const { length } = date.paragraph.lines[0].text;
  return isAtStart(date) || date.endIndex === length || date.endIndex === length - 1;
}

/** True when `other` is printed like `day`, in the same column. */
function isSibling(other: DateMention, day: DateMention): boolean {
  const hasSameForm = other.dateForm === day.dateForm && other.hasYear === day.hasYear;
  return (
    [day.role, 'start', 'unknown'].includes(other.role) &&
    (hasSameForm || other.dateForm === 'relative') &&
    isAtEdge(other) &&
    getSizeRatio(getHeight(other.line), getHeight(day.line)) < MAX_SIZE_RATIO &&
    getAlignmentOffset(other.paragraph, day.paragraph) < MAX_ALIGNMENT_OFFSET &&
    isAtStart(other) === isAtStart(day)
  );
}

/** One event repeats its date, or lists the days within its range. */
function isSameEvent(other: DateMention, { date, endDate, time }: DateMention): boolean {
  if (endDate !== null) return (other.date ?? '') >= (date ?? '') && (other.date ?? '') <= endDate;
  return other.date === date && (other.time ?? time) === (time ?? other.time);
}

/** Returns the dates of a list that `plan.day` is one row of, or none. */
function listRowDates(mentions: DateMention[], { day, end, source }: EventPlan): DateMention[] {
  if (day === null || !isCalendarForm(day.dateForm) || !isAtEdge(day)) return [];
  if (day.role === 'unrelated' || (source === 'conversation' && !isAtStart(day))) return [];
  const siblings = mentions
    .filter((mention) => isSibling(mention, day) && mention.paragraph !== end?.paragraph)
    .filter(
      (mention, index, all) =>
        mention.paragraph.top >= (all[index - 1]?.line.bottom ?? 0) - getHeight(mention.line) / 2,
    );

  const isOneEvent = siblings.every((other) => isSameEvent(other, day));
  const isAlike = siblings.every(
    ({ time, endDate }) => !time === !day.time && !endDate === !day.endDate,
  );
  const needsThirdRow = source === 'conversation' || !isAlike;
  return isOneEvent || (needsThirdRow && siblings.length < MIN_CONVERSATION_ROW_COUNT)
    ? []
    : siblings;
}

/** Returns how far above `date` its row starts: after the widest gap since the previous date. */
function measureRowOffset(
  { paragraphs }: ScreenDocument,
  previous: DateMention,
  date: DateMention,
): number {
  let [bottom, widestGap, rowTop] = [previous.paragraph.bottom, 0, date.paragraph.top];
  for (const paragraph of paragraphs) {
    if (paragraph.top <= previous.paragraph.top || paragraph.top > date.paragraph.top) continue;
    // Of evenly spaced lines, a heading starts the row.
    const gap = (paragraph.top - bottom) * (hasHeadingSize(paragraph) ? HEADING_GAP_FACTOR : 1);
    if (gap * MIN_GAP_RATIO > widestGap)
      [widestGap, rowTop] = [Math.max(gap, widestGap), paragraph.top];
    bottom = Math.max(bottom, paragraph.bottom);
  }
  return date.paragraph.top - rowTop;
}

/** Splits a list of separately dated events into one document for each row that is not past. */
export function splitEventRows(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): ScreenDocument[] {
  const { dateContext } = document;
  const dates = listRowDates(mentions, plan).slice(0, MAX_ROW_COUNT);
  const isUpcoming = (date: DateMention): boolean =>
    (date.endDate ?? date.date ?? '') >= dateContext.referenceDate &&
    !isDistantGuess(date, dateContext);
  // One past date beside one upcoming date is more often that of a post or an order.
  if (dates.length < 2 || (dates.length === 2 && !dates.every(isUpcoming))) return [];
  const rowOffset = Math.min(
    ...dates.slice(1).map((date, index) => measureRowOffset(document, dates[index], date)),
  );
  const tops = dates.map(({ paragraph, line }) => paragraph.top - rowOffset - getHeight(line) / 2);
  const rowHeight = Math.max(...tops.slice(1).map((top, index) => top - tops[index]));
  return dates.flatMap((date, index) =>
    isUpcoming(date)
      ? selectRegion(document, tops[index], tops[index + 1] ?? tops[index] + rowHeight)
      : [],
  );
}
