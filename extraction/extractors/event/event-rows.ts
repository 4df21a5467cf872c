import { DAYS_PER_WEEK } from '@/domain/time/week';
import type { Entity } from '@/extraction/entities/entity';
import {
  countRangeDays,
  isPast,
  type DateMention,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { findWeeklyDays } from '@/extraction/extractors/event/weekly-rule';
import { getAlignmentOffset, getHeight, getSizeRatio } from '@/extraction/layout/box';
import { isConversational } from '@/extraction/layout/chat';
import { selectRegion } from '@/extraction/layout/document-region';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { isDistantGuess } from '@/extraction/parsers/dates/calendar';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';

const MAX_SIZE_RATIO = 1.3;
/** In units of the image width. */
const MAX_ALIGNMENT_OFFSET = 0.03;
/** A gap must be this much larger than another to separate two rows. */
const MIN_GAP_RATIO = 1.2;
const HEADING_GAP_FACTOR = 1.4;
const MAX_ROW_COUNT = 30;
const MILESTONE = /deadline|submission|notification|registration|early.?bird|rain date|on sale/i;
const SHARED_TIME_CUE = /\b(?:all|both|each|every)\b/i;

/** Allows for a bullet before it, or a full stop after it. */
function getEdge({ frame, line }: Entity): 'start' | 'end' | null {
  const margin = 1.5 * getHeight(line);
  if (frame.left - line.left < margin) return 'start';
  return line.right - frame.right < margin ? 'end' : null;
}

export function isAligned(first: Entity, second: Entity): boolean {
  return (
    getSizeRatio(getHeight(first.line), getHeight(second.line)) < MAX_SIZE_RATIO &&
    getAlignmentOffset(first.paragraph, second.paragraph) < MAX_ALIGNMENT_OFFSET
  );
}

function isWholeParagraph({ text, paragraph }: Entity): boolean {
  return paragraph.text.length - text.length < 4;
}

/** True when two values are printed alike, in the same column. */
function isSibling(first: Entity, second: Entity): boolean {
  return (
    first.line.rowIndex !== second.line.rowIndex &&
    getEdge(first) !== null &&
    getEdge(first) === getEdge(second) &&
    isAligned(first, second)
  );
}

function getShape({ dateForm, hasYear, time, endDate }: DateMention): string {
  return [dateForm, hasYear, time === null, endDate === null].join();
}

/** One event repeats its date, or lists the days within its range. */
function isSameEvent(first: DateMention, { date, endDate, time }: DateMention): boolean {
  if (endDate !== null) return (first.date ?? '') >= (date ?? '') && (first.date ?? '') <= endDate;
  return first.date === date && (first.time ?? time) === (time ?? first.time);
}

/** True for a deadline, an end or another date that belongs to an event without being one. */
function isSecondary({ role, line }: DateMention, { rows }: ScreenDocument): boolean {
  return role === 'unrelated' || role === 'end' || MILESTONE.test(rows[line.rowIndex].text);
}

function isUpcoming(date: DateMention, { dateContext }: ScreenDocument): boolean {
  return !isPast(date, dateContext) && !isDistantGuess(date, dateContext);
}

/** Returns the dates of a list that `best` is a row or the heading of. */
function listRowDates(
  document: ScreenDocument,
  days: DateMention[],
  best: DateMention,
): DateMention[] {
  const isSeason = countRangeDays(best) > DAYS_PER_WEEK;
  const columns = days.filter(({ line }) => line.rowIndex === best.line.rowIndex);
  const ownDays = days.filter((day) => !isSecondary(day, document));
  // Three dates of one size make a list wherever they are in their lines, also in sentences.
  const listed = ownDays
    .filter((day) => columns.some((column) => isAligned(day, column)))
    .filter((day) => isWholeParagraph(day) === isWholeParagraph(best))
    .filter((day) => !isNamedForm(day.dateForm) && isUpcoming(day, document));
  const isLongList = new Set(listed.map(({ date }) => date)).size > 2;
  const others = days.filter((day) => {
    if (day === best || (isSameEvent(day, best) && !isSeason)) return false;
    const siblings = ownDays.filter((other) => isSibling(day, other) && !isSameEvent(day, other));
    if (isLongList && (listed.includes(day) || siblings.includes(best))) return true;
    if (!ownDays.includes(day)) return false;
    if (siblings.length > 1) return siblings.includes(best) || isSeason;
    return siblings[0] === best && getShape(day) === getShape(best) && !isNamedForm(day.dateForm);
  });
  const isHeading = others.some((other) => isSameEvent(other, best));
  return days.filter((day) => others.includes(day) || (day === best && !isHeading));
}

/** Replaces each date heading with the timed entries under it, when one heading has several. */
function listAnchors(days: DateMention[], mentions: DateMention[]): DateMention[] {
  const entriesByDay = days.map((day, index) =>
    mentions
      .slice(mentions.indexOf(day) + 1, days[index + 1] && mentions.indexOf(days[index + 1]))
      .filter(({ date, role }) => date === null && role === 'unknown' && day.time === null)
      .map((time) => ({ ...time, date: day.date, dateForm: day.dateForm })),
  );
  const isAgenda = entriesByDay.some(([first, second]) => second && isSibling(first, second));
  return isAgenda
    ? entriesByDay.flatMap((entries, index) => (entries[0] ? entries : days[index]))
    : days;
}

/** Returns how far above `anchor` its row starts: after the widest gap since the previous anchor. */
function measureRowOffset(
  { paragraphs }: ScreenDocument,
  previous: Entity,
  anchor: Entity,
): number {
  let [bottom, widestGap, rowTop] = [previous.paragraph.bottom, 0, anchor.paragraph.top];
  for (const paragraph of paragraphs) {
    if (paragraph.top <= previous.paragraph.top || paragraph.top > anchor.paragraph.top) continue;
    // Of evenly spaced lines, a heading starts the row.
    const gap = (paragraph.top - bottom) * (hasHeadingSize(paragraph) ? HEADING_GAP_FACTOR : 1);
    if (gap * MIN_GAP_RATIO > widestGap)
      [widestGap, rowTop] = [Math.max(gap, widestGap), paragraph.top];
    bottom = Math.max(bottom, paragraph.bottom);
  }
  return anchor.paragraph.top - rowTop;
}

/** Returns the region from `offset` above each anchor. Anchors in one paragraph, or side by side, share theirs. */
function selectRows(document: ScreenDocument, anchors: Entity[], offset: number): ScreenDocument[] {
  const margin = getHeight(anchors[0].line) / 2;
  const tops = anchors.map(({ paragraph }) => paragraph.top - offset - margin);
  const height = Math.max(2 * margin, ...tops.slice(1).map((top, index) => top - tops[index]));
  return tops.map((top) =>
    selectRegion(document, top, tops.find((other) => other > top + margin) ?? top + height),
  );
}

/** A row starts after the widest gap, or at its anchor if more rows then have a time. */
function splitRegions(document: ScreenDocument, anchors: Entity[]): ScreenDocument[] {
  const offset = Math.min(
    ...anchors.slice(1).map((anchor, index) => measureRowOffset(document, anchors[index], anchor)),
  );
  const [rows, anchoredRows] = [offset, 0].map((value) => selectRows(document, anchors, value));
  const countTimedRows = (regions: ScreenDocument[]): number =>
    regions.filter(({ dates }) => dates.some(({ time }) => time)).length;
  return countTimedRows(anchoredRows) > countTimedRows(rows) ? anchoredRows : rows;
}

/** Splits a list of dated events, or a timetable of weekly ones, into a document for each row that is not past. */
export function splitEventRows(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): ScreenDocument[] {
  const weeklyDays = findWeeklyDays(document);
  const best = mentions.find(
    ({ line, index }) => line === plan.day?.line && index === plan.day.index,
  );
  const candidates = mentions
    .filter(({ date, line }) => date !== null && line !== plan.end?.line)
    // Beside calendar dates, a weekday alone is part of one of them.
    .filter(
      ({ dateForm }) =>
        dateForm !== 'weekday' || (plan.source === 'page' && isNamedForm(best?.dateForm)),
    )
    .filter(({ paragraph }) => plan.source === 'page' || !isConversational(paragraph))
    .slice(0, MAX_ROW_COUNT);
  const days = best && candidates.includes(best) ? listRowDates(document, candidates, best) : [];
  // Two dates are more often a post's and its event's, a chat's two options, or the limits of a course.
  const isPair =
    days.length === 2 &&
    weeklyDays.length === 0 &&
    days.every(
      (day) => isUpcoming(day, document) && (plan.source === 'page' || isWholeParagraph(day)),
    );
  if (days.length <= 2 && !isPair) {
    const rows = weeklyDays.length > 1 ? splitRegions(document, weeklyDays) : [];
    const times = rows.map(({ dates }) => dates.find(({ time }) => time)?.time);
    return times.every(Boolean) && new Set(times).size > 1 ? rows : [];
  }
  const anchors = listAnchors(days, mentions);
  const isOneParagraph = anchors.every(({ paragraph }) => paragraph === anchors[0].paragraph);
  const regions = splitRegions(document, anchors);
  const hasRowTimes = regions.some(({ dates }) => dates.some(({ time }) => time));
  const sharedTimes = mentions.flatMap((time) => {
    // In "May 4, May 11 and May 18 at 7pm", the last date has the time of all.
    if (isOneParagraph && time === anchors.find((anchor) => anchor.time) && time === anchors.at(-1))
      return { ...time, date: null };
    if (time.date) return [];
    if (isOneParagraph || SHARED_TIME_CUE.test(time.paragraph.text)) return time;
    // When no row has its own time, one above or below the list is a guess for every row.
    return hasRowTimes || time.line.rowIndex === 0 ? [] : { ...time, isGarbled: true };
  });
  return regions.flatMap((row, rowIndex) => {
    const anchor = anchors[rowIndex];
    const isShared = anchors.some(
      (other) => other !== anchor && row.paragraphs.includes(other.paragraph),
    );
    const ownDates = row.dates.filter(
      ({ line, index }) =>
        (!isShared || line === anchor.line) &&
        ![...days, ...anchors].some((other) => other.line === line && other.index === index),
    );
    return isUpcoming(anchor, document)
      ? { ...row, dates: [anchor, ...ownDates, ...sharedTimes] }
      : [];
  });
}
