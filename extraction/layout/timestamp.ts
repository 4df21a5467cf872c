import { addDays, getWeekday } from '@/domain/time/date-value';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { findDateWithSuffix, getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

const MAX_TIMESTAMP_LENGTH = 48;
const MAX_NOISE_LENGTH = 3;
const MAX_HEADER_ROW_DISTANCE = 2;
const RECIPIENT = /^to(?:: ?\S| ?me\b)/i;
const HEADER_LABEL = /^(?:date|sent): ?/i;
const MESSAGE_LIST_HEADING =
  /^\W*(?:(?:all )?inbox(?:es)?|primary|focused|messages|chats|search (?:in )?(?:e?mails?|messages))[\W\d]*$/i;
const MIN_SENDER_COUNT = 3;

interface Timestamp {
  date: string | null;
  time: string | null;
}

/** Text from an earlier day is read from the start of that day. */
export function applyReferenceDate(
  context: DateContext,
  date: string | null | undefined,
): DateContext {
  return !date || date === context.referenceDate
    ? context
    : { ...context, referenceDate: date, referenceTime: '00:00' };
}

/** A timestamp is in the past, while `parseDates` looks ahead. */
function getPastDate(
  { date, dateForm, hasYear }: DatePhrase,
  { referenceDate }: DateContext,
): string | null {
  if (date === null) return null;
  if (dateForm === 'weekday')
    return getUpcomingWeekday(addDays(referenceDate, -7), getWeekday(date));
  return date <= referenceDate || hasYear || dateForm === 'relative'
    ? date
    : findDateWithSuffix(referenceDate, -1, date.slice(4));
}

/** Parses text that is only the time at which a message was sent: "Yesterday 7:05 pm". */
export function parseTimestamp(text: string, context: DateContext): Timestamp | null {
  if (text.length > MAX_TIMESTAMP_LENGTH || text.includes('?')) return null;
  const [phrase] = parseDates(text, context);
  if (!phrase || phrase.endTime || text.length - phrase.text.length > MAX_NOISE_LENGTH) return null;
  const date = getPastDate(phrase, context);
  return date !== null && date > context.referenceDate ? null : { date, time: phrase.time };
}

/** True for an inbox or a list of chats: senders with a timestamp and a preview each, newest first. */
export function isMessageList({ input, rows, dateContext }: ScreenDocument): boolean {
  const hasHeading = input.lines.some(({ text }) => MESSAGE_LIST_HEADING.test(text));
  if (!hasHeading || rows.some(({ text }) => RECIPIENT.test(text))) return false;
  const entries = rows.flatMap(({ lines }, index) => {
    const hasPreview = lines.length > 1 && rows[index + 1]?.lines.length === 1;
    const timestamp = hasPreview && parseTimestamp(lines[lines.length - 1].text, dateContext);
    if (!timestamp) return [];
    const sentAt = `${timestamp.date ?? dateContext.referenceDate} ${timestamp.time ?? ''}`;
    return { sender: lines[lines.length - 2].text, sentAt };
  });
  return (
    new Set(entries.map(({ sender }) => sender)).size >= MIN_SENDER_COUNT &&
    entries.slice(1).every(({ sentAt }, index) => sentAt <= entries[index].sentAt)
  );
}

/** Finds the sent date in an email's header: near the recipient, and labelled or at the right edge. */
export function findEmailTimestamp(
  lines: TextLine[],
  context: DateContext,
): (Timestamp & { line: TextLine }) | null {
  const recipient = lines.find(({ text }) => RECIPIENT.test(text));
  if (recipient === undefined) return null;
  const hasAddress = lines.some(({ text }) => /^(?:from|to):.*@|^subject:/i.test(text));
  for (const line of lines) {
    const rowDistance = line.rowIndex - recipient.rowIndex;
    if (Math.abs(rowDistance) > MAX_HEADER_ROW_DISTANCE) continue;
    const isBesideSender = rowDistance <= 0 && line.left > recipient.left + 0.1;
    if (!isBesideSender && !(hasAddress && HEADER_LABEL.test(line.text))) continue;
    const timestamp = parseTimestamp(line.text.replace(HEADER_LABEL, ''), context);
    if (timestamp !== null) return { ...timestamp, line };
  }
  return null;
}
