import type { FlightMention } from '@/extraction/extractors/trip/mentions/flight-mentions';
import { findLabelText, type Mention } from '@/extraction/extractors/trip/mentions/mention';
import {
  findSchedulePhrases,
  type SchedulePhrase,
} from '@/extraction/extractors/trip/mentions/schedule-phrases';
import {
  COLUMN_HEADINGS,
  isScheduleLabel,
  listScheduleKeywords,
  parseScheduleRole,
  parseScheduleStatus,
  type ScheduleRole,
  type ScheduleStatus,
} from '@/extraction/extractors/trip/parsers/schedule-role';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

type PhraseMention = SchedulePhrase & Mention;

export interface ScheduleMention extends PhraseMention {
  role: ScheduleRole | null;
  status: ScheduleStatus | null;
}

const SENTENCE_START = /^.*(?:[!?;]|[a-z\d]{2}(?<!\b(?:dep|arr|dept))\.) /i;
const TRAILING_LABEL = /^ (?:departure|arrival|boarding)\b(?!:| time| date| at| \d)/i;

/** Returns the words that describe `mention`: before it in its sentence, else in a label. */
function getDescription(document: ScreenDocument, mention: Mention, previous?: Mention): string {
  const isFirst = previous?.paragraph !== mention.paragraph;
  const gapLength = isFirst ? mention.index : Math.max(0, mention.index - previous.endIndex);
  const prefix = mention.prefix.slice(Math.max(0, mention.prefix.length - gapLength));
  const sentence = prefix.replace(SENTENCE_START, '');
  // On the value's own line, the same words are a label: "Departed late now arriving 11:05".
  const isOnOwnLine = COLUMN_HEADINGS.test(mention.line.text);
  const clause = isOnOwnLine ? sentence : sentence.replace(COLUMN_HEADINGS, '');
  if (parseScheduleRole(clause) !== null || !isFirst) return clause;
  const trailingLabel = TRAILING_LABEL.exec(mention.suffix)?.[0];
  return `${trailingLabel ?? findLabelText(document, mention.line, isScheduleLabel)} ${clause}`;
}

/** Pairs "Boards Departs" with "9:10 9:50" when each row was recognised as one line. */
function findMergedLabel(
  document: ScreenDocument,
  phrase: PhraseMention,
  phrases: PhraseMention[],
): string | undefined {
  const times = phrases.filter(({ line, time }) => line === phrase.line && time !== null);
  if (times.length < 2 || parseScheduleRole(phrase.line.text) !== null) return undefined;
  const keywords = listScheduleKeywords(findLineAbove(document, phrase.line)?.text ?? '');
  return keywords.length === times.length ? keywords[times.indexOf(phrase)] : undefined;
}

/** Finds the dates and times that can belong to a leg, in reading order. */
export function findScheduleMentions(
  document: ScreenDocument,
  flights: FlightMention[],
): ScheduleMention[] {
  return findSchedulePhrases(document, flights)
    .map((phrase, index, phrases): ScheduleMention => {
      const previous = phrases[index - (phrase.isRangeEnd ? 2 : 1)];
      const description =
        findMergedLabel(document, phrase, phrases) ??
        getDescription(document, phrase, previous).trim();
      const role = parseScheduleRole(description);
      const isArrival = phrase.isRangeEnd && (role === null || role === 'departure');
      return {
        ...phrase,
        role: isArrival ? 'arrival' : role,
        status: parseScheduleStatus(description),
      };
    })
    .filter(({ role }) => role !== 'unrelated');
}
