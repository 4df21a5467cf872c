import { findMatches } from '@/domain/pattern';
import type { FlightMention } from '@/extraction/extractors/trip/mentions/flight-mentions';
import {
  collectMentions,
  findLabelText,
  type Mention,
} from '@/extraction/extractors/trip/mentions/mention';
import { findCompactTimes } from '@/extraction/extractors/trip/parsers/compact-time';
import { isScheduleLabel } from '@/extraction/extractors/trip/parsers/schedule-role';
import { findLineBelow, findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import type { DatePhrase, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

/** One date, time or both. A range is two phrases. */
export type SchedulePhrase = DatePhrase & { isRangeEnd: boolean };

const MAX_PARAGRAPH_LENGTH = 2000;
const LABELLED_NUMBER =
  /\b(?:terminal|gate|seat|platform|coach|car|group|zone):? \d+\b(?![:./]\d)/gi;
/** On a ticket a number alone is a count or a code, never an hour. */
const CLOCK_NOTATION = /\d[:.]\d\d(?!\.\d)|\d ?(?:[ap]\.?m|hrs)|noon|midday|midnight/i;
const COLON_TIME = /\d:\d\d/;
/** "14.20" and "14h20" can also be a price and a duration. */
const OTHER_SEPARATOR_TIME =
  /(?<![\w.,]|[$£€₹] ?)([01]\d|2[0-3])[.h]([0-5]\d)\b(?![.,]\d| ?(?:€|m\b|min))/gi;
const MERIDIEM = /^[ap]\.?m\.?$/i;

function isOverlapping(first: TextSpan, second: TextSpan): boolean {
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

/** True for the second time of "7:50pm / 19:50". */
function isRepeatedTime(
  phrase: DatePhrase,
  previous: DatePhrase | undefined,
  text: string,
): boolean {
  if (phrase.date !== null || phrase.time !== previous?.time) return false;
  return /^ ?[/(] ?$/.test(text.slice(previous.endIndex, phrase.index));
}

function groupByParagraph<Item extends { paragraph: Paragraph }>(
  items: Item[],
): Map<Paragraph, Item[]> {
  const groups = new Map<Paragraph, Item[]>(items.map(({ paragraph }) => [paragraph, []]));
  for (const item of items) groups.get(item.paragraph)?.push(item);
  return groups;
}

/** Appends a "PM" that was recognised as a line of its own. */
function appendMeridiem(document: ScreenDocument, text: string, { lines }: Paragraph): string {
  if (!/:\d\d$/.test(text)) return text;
  const neighbors = [findLineBeside(document, lines[0]), findLineBelow(document, lines[0])];
  const meridiem = neighbors.find((line) => line && MERIDIEM.test(line.text));
  return meridiem ? `${text} ${meridiem.text}` : text;
}

/** Returns the document's dates and times, read with the conventions of tickets. */
export function findSchedulePhrases(
  document: ScreenDocument,
  flights: FlightMention[],
): (SchedulePhrase & Mention)[] {
  const phrasesByParagraph = groupByParagraph(document.dates);
  const flightsByParagraph = groupByParagraph(flights);
  const usesColons = document.dates.some(({ text }) => COLON_TIME.test(text));
  return collectMentions(document, (paragraph) => {
    let phrases: DatePhrase[] = phrasesByParagraph.get(paragraph) ?? [];
    const printedText = paragraph.text.slice(0, MAX_PARAGRAPH_LENGTH);
    if (!/\d/.test(printedText)) return phrases.flatMap(splitRange);
    const colonText = usesColons ? printedText : printedText.replace(OTHER_SEPARATOR_TIME, '$1:$2');
    const text = appendMeridiem(document, colonText, paragraph);
    const flightSpans = flightsByParagraph.get(paragraph) ?? [];
    const compactTimes = findCompactTimes(maskSpans(text, flightSpans), {
      hasFlightNumber: flightSpans.length > 0,
      label: /^\d{4}$/.test(text)
        ? findLabelText(document, paragraph.lines[0], isScheduleLabel)
        : '',
    });
    // "QF 12 - 14 May" and "Terminal 2 - 10 Jun" are not ranges of days.
    const spans = [
      ...flightSpans,
      ...compactTimes,
      ...findMatches(text, LABELLED_NUMBER).map(getSpan),
    ];
    if (
      text !== printedText ||
      phrases.some((phrase) => spans.some((span) => isOverlapping(span, phrase)))
    ) {
      phrases = parseDates(maskSpans(text, spans), document.dateContext);
    }
    return [...phrases, ...compactTimes]
      .filter((phrase, index, all) => !isRepeatedTime(phrase, all[index - 1], text))
      .flatMap(splitRange);
  });
}
