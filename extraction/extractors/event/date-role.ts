import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';

/** What its label says that a date is. `entry` is a time such as "Doors 7pm". */
export type DateRole = 'start' | 'end' | 'entry' | 'unrelated' | 'unknown';

export interface DateMention extends DateEntity {
  role: DateRole;
  /** The clause around the phrase, up to any neighbouring phrase. */
  textBefore: string;
  textAfter: string;
  /** The whole sentence, with its closing punctuation. */
  sentence: string;
}

const MAX_CONTEXT_LENGTH = 160;
const SENTENCE_BREAK = /(?<!\b(?:dr|mr|mrs|ms|st|approx))\. |[!?;]/i;
const CLAUSE_BREAK = /,| - |[·•|]|\b(?:but|so)\b/i;
/** "Booked for Friday" gives the day of the event, unlike "booked on Friday". */
const OCCASION_CUE = /\b(?:valid on|(?:valid|booked)(?: it)? (?:for|at|the)) $/i;
/** Follows the first time in "6pm doors" and in "6pm for 6.30pm". */
const TRAILING_ENTRY_LABEL = /^ doors(?:$| ?[,/|·•])|^ for (?:an? )?\d\d?(?:[:.]\d\d| ?[ap]m)/i;

function getDateRole(date: DateEntity, textBefore: string): DateRole {
  const isDeadline = (date.date === null ? /\bbefore $/i : /\b(?:by|before) $/i).test(textBefore);
  const isUnrelated =
    hasLabel(date, 'onSale', 'openingHours') ||
    (hasDirectLabel(date, 'deadline', 'record', 'former', 'expiry') &&
      !OCCASION_CUE.test(textBefore));
  if (isDeadline || isUnrelated) return 'unrelated';
  const hasTrailingLabel = TRAILING_ENTRY_LABEL.test(getTextAfter(date.paragraph.text, date));
  if (hasDirectLabel(date, 'entry') || hasTrailingLabel) return 'entry';
  if (hasDirectLabel(date, 'end')) return 'end';
  return hasDirectLabel(date, 'start') ? 'start' : 'unknown';
}

function getLastPart(text: string, separator: RegExp): string {
  return text.split(separator).at(-1) ?? '';
}

/** Returns the sentence around `dates[dateIndex]`, and its clause up to the neighbouring dates. */
function readContext(
  dates: DateEntity[],
  dateIndex: number,
): Pick<DateMention, 'textBefore' | 'textAfter' | 'sentence'> {
  const { paragraph, index, endIndex } = dates[dateIndex];
  const { text } = paragraph;
  const [previous, next] = [dates[dateIndex - 1], dates[dateIndex + 1]];
  const precedingText = text.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index);
  const followingText = text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
  const sentenceStart = index - getLastPart(precedingText, SENTENCE_BREAK).length;
  const sentenceEnd = endIndex + followingText.split(SENTENCE_BREAK)[0].length;
  const start = Math.max(sentenceStart, previous?.paragraph === paragraph ? previous.endIndex : 0);
  const end = Math.min(sentenceEnd, next?.paragraph === paragraph ? next.index : Infinity);
  return {
    textBefore: getLastPart(text.slice(start, index), CLAUSE_BREAK),
    textAfter: text.slice(endIndex, end).split(CLAUSE_BREAK)[0],
    sentence: text.slice(sentenceStart, sentenceEnd + 1),
  };
}

export function listDateMentions({ dates }: ScreenDocument): DateMention[] {
  return dates.map((date, dateIndex) => {
    const context = readContext(dates, dateIndex);
    return { ...date, ...context, role: getDateRole(date, context.textBefore) };
  });
}
