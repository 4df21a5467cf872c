import { findCompactTimes } from '@/extraction/extractors/trip/compact-time';
import type { FlightMention } from '@/extraction/extractors/trip/flight-mentions';
import { collectMentions, findLabelText, type Mention } from '@/extraction/extractors/trip/mention';
import {
  parseScheduleRole,
  REVISION,
  TIMETABLE_VALUE,
  type ScheduleRole,
} from '@/extraction/extractors/trip/schedule-role';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import type { DatePhrase, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { findMatches } from '@/extraction/parsers/pattern';

/** One date, time or both. A range is two mentions. */
export interface ScheduleMention extends DatePhrase, Mention {
  role: ScheduleRole | null;
  /** A status page prints a revised time beside the timetable's. */
  status: 'revised' | 'timetable' | null;
  isRangeEnd: boolean;
}

type SchedulePhrase = DatePhrase & { isRangeEnd: boolean };

const MAX_PARAGRAPH_LENGTH = 2000;
const LABELLED_NUMBER = /\b(?:terminal|gate|seat|platform|coach|car|group|zone):? \d+\b/gi;
/** On a ticket a number alone is a count or a code, never an hour. */
const CLOCK_NOTATION = /\d[:.]\d\d|\d ?(?:[ap]\.?m|hrs)|noon|midday|midnight/i;
const SENTENCE_START = /^.*(?:[!?;]|[a-z\d]{3}(?<!\b(?:dep|arr|dept))\.) /i;
const TRAILING_LABEL = /^ (?:departure|arrival|boarding)\b(?!:)/i;

function overlaps(first: TextSpan, second: TextSpan): boolean {
  return first.index < second.endIndex && second.index < first.endIndex;
}

function splitRange(phrase: DatePhrase): SchedulePhrase[] {
  const hasClock = CLOCK_NOTATION.test(phrase.text);
  const start = { ...phrase, time: hasClock ? phrase.time : null, isRangeEnd: false };
  const end = {
    ...phrase,
    date: phrase.endDate,
    alternativeDates: [],
    time: hasClock ? phrase.endTime : null,
    isRangeEnd: true,
  };
  return [start, end].filter(({ date, time }) => date !== null || time !== null);
}

function groupByParagraph<Item extends { paragraph: Paragraph }>(
  items: Item[],
): Map<Paragraph, Item[]> {
  const groups = new Map<Paragraph, Item[]>(items.map(({ paragraph }) => [paragraph, []]));
  for (const item of items) groups.get(item.paragraph)?.push(item);
  return groups;
}

function findPhrases(
  document: ScreenDocument,
  flights: FlightMention[],
): (SchedulePhrase & Mention)[] {
  const phrasesByParagraph = groupByParagraph(document.dates);
  const flightsByParagraph = groupByParagraph(flights);
  return collectMentions(document, (paragraph) => {
    const text = paragraph.text.slice(0, MAX_PARAGRAPH_LENGTH);
    const flightSpans = flightsByParagraph.get(paragraph) ?? [];
    const compactTimes = findCompactTimes(maskSpans(text, flightSpans), flightSpans.length > 0);
    let phrases: DatePhrase[] = phrasesByParagraph.get(paragraph) ?? [];
    if (phrases.length > 0) {
      // "QF 12 - 14 May" and "Terminal 2 - 10 Jun" are not ranges of days.
      const labelledNumbers = findMatches(text, LABELLED_NUMBER).map(getSpan);
      const spans = [...flightSpans, ...compactTimes, ...labelledNumbers];
      const isMisread = phrases.some((phrase) => spans.some((span) => overlaps(span, phrase)));
      if (isMisread) phrases = parseDates(maskSpans(text, spans), document.dateContext);
    }
    return [...phrases, ...compactTimes].flatMap(splitRange);
  });
}

function isScheduleLabel(text: string): boolean {
  const isKeyword =
    parseScheduleRole(text) !== null || /^(?:scheduled|estimated|actual)/i.test(text);
  return isKeyword && !/\d/.test(text);
}

/** Returns the words that describe `mention`: before it in its sentence, else in a label. */
function getDescription(document: ScreenDocument, mention: Mention, previous?: Mention): string {
  const isFirst = previous?.paragraph !== mention.paragraph;
  const gapLength = isFirst ? mention.index : Math.max(0, mention.index - previous.endIndex);
  const prefix = mention.prefix.slice(Math.max(0, mention.prefix.length - gapLength));
  const clause = prefix.replace(SENTENCE_START, '');
  if (parseScheduleRole(clause) !== null || !isFirst) return clause;
  const trailingLabel = TRAILING_LABEL.exec(mention.suffix)?.[0];
  return `${trailingLabel ?? findLabelText(document, mention.line, isScheduleLabel)} ${clause}`;
}

function parseStatus(description: string): ScheduleMention['status'] {
  if (REVISION.test(description.replace(/\bnew (?!dep|arr|time|board)/gi, ''))) return 'revised';
  return TIMETABLE_VALUE.test(description) ? 'timetable' : null;
}

/** Finds the dates and times that can belong to a leg, in reading order. */
export function findScheduleMentions(
  document: ScreenDocument,
  flights: FlightMention[],
): ScheduleMention[] {
  return findPhrases(document, flights)
    .map((phrase, index, phrases): ScheduleMention => {
      const previous = phrases[index - (phrase.isRangeEnd ? 2 : 1)];
      const description = getDescription(document, phrase, previous).trim();
      const role = parseScheduleRole(description);
      const isArrival = phrase.isRangeEnd && (role === null || role === 'departure');
      return { ...phrase, role: isArrival ? 'arrival' : role, status: parseStatus(description) };
    })
    .filter(({ role }) => role !== 'unrelated');
}
