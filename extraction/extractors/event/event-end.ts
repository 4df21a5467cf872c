import { countDaysBetween } from '@/domain/time/date-value';
import {
  getPrefix,
  getSuffix,
  MIN_LONG_RUN_DAYS,
  type DateMention,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { getDistance, getHeight, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** In units of the image width. */
const MAX_LABEL_DISTANCE = 0.6;
const RANGE_SEPARATOR = /^ *(?:-|→|to:?) *(?:\S )?$/i;
/** "Your pass ends on" is not about the event. */
const OWN_SUBJECT = /(?!event )\b(?:\w+ ){3}/i;
const LATEST_NIGHT_TIME = '07:00';

/** Gives a day the time that is printed in a cell beside or under it. */
function attachTime(day: DateMention, mentions: DateMention[]): DateMention {
  const time = mentions.find(
    ({ date, line }) =>
      date === null &&
      line.index >= day.line.index &&
      (line.rowIndex === day.line.rowIndex || getDistance(line, day.line) < 2 * getHeight(line)),
  );
  return day.time !== null || !time
    ? day
    : { ...day, time: time.time, isMeridiemMissing: time.isMeridiemMissing };
}

/** A range lacks only the other part of its end, and a time in another zone repeats the start. */
function canBeEnd(end: DateMention, { day, time }: EventPlan): boolean {
  if (['unrelated', 'entry'].includes(end.role) || (end.date && day?.endDate)) return false;
  if (end.date && day?.date && end.date !== day.date) return end.date > day.date;
  if (!end.time || !time?.time || (end.role !== 'end' && (time.endTime || time.role === 'entry')))
    return false;
  const isSameZone = (end.timeZone ?? time.timeZone) === (time.timeZone ?? end.timeZone);
  return (
    isSameZone && (end.time > time.time || end.time <= LATEST_NIGHT_TIME || end.isMeridiemMissing)
  );
}

/** True when no word joins two values, but they are placed like the two ends of a range. */
function isEndByPosition(start: DateMention, end: DateMention, document: ScreenDocument): boolean {
  const { dates, rows, paragraphs } = document;
  const { rowIndex } = end.line;
  const rowDistance = rowIndex - Math.max(...start.paragraph.lines.map((line) => line.rowIndex));
  // The last time of a range can wrap to the next line.
  if (rowDistance <= (start.endDate ? 1 : 0)) return true;
  if (end.date === null) return false;
  if (end.date === start.date && rowDistance <= (start.time ? 1 : 2)) return true;
  if (dates.filter(({ dateForm }) => dateForm === end.dateForm).length > 2) return false;
  // Recognition can lose the dash of a stacked range. Two performances are closer, and repeat the year.
  const isStacked = rowDistance === 1 && !start.time && end.dateForm === start.dateForm;
  const isLongRun = countDaysBetween(start.date ?? end.date, end.date) >= MIN_LONG_RUN_DAYS;
  const sharesYear = end.hasYear && !start.hasYear;
  if (isStacked && (sharesYear || (isLongRun && rows[rowIndex].text === end.text))) return true;
  return findEventWords(...paragraphs).has('calendarEntry');
}

function isEndOf(start: DateMention, end: DateMention, document: ScreenDocument): boolean {
  const { paragraph, line } = end;
  const isInline = paragraph === start.paragraph;
  const gap = isInline
    ? paragraph.text.slice(start.endIndex, end.index)
    : `${getSuffix(start)} ${getPrefix(end)}`;
  const separators = [
    gap,
    findLineBefore(document, line)?.text,
    findLineAbove(document, line)?.text,
  ];
  if (separators.some((text = '') => RANGE_SEPARATOR.test(text))) return true;
  if (gap === ' and ' && end.date === null) return document.words.has('between');
  if (end.role === 'end')
    return (
      isInline ||
      (!OWN_SUBJECT.test(getPrefix(end)) && getVerticalGap(line, start.line) < MAX_LABEL_DISTANCE)
    );
  if (/[a-z]{3}/i.test(gap) || (isInline && /[,&]/.test(gap))) return false;
  return isEndByPosition(start, end, document);
}

/** Finds an end that is printed apart from the start: "Ends 11pm", or a calendar entry's second row. */
export function findEnd(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): DateMention | null {
  const { day, time } = plan;
  const ends = mentions
    .slice(mentions.findIndex((mention) => mention === day || mention === time))
    .filter((mention) => mention !== day && mention !== time)
    .map((mention, _, others) => attachTime(mention, others));
  const isEnd = (end: DateMention): boolean => {
    const start = (end.date && day) || time;
    return start !== null && canBeEnd(end, plan) && isEndOf(start, end, document);
  };
  return ends.find(isEnd) ?? null;
}
