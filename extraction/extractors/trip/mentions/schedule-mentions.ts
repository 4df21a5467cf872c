import type { FlightMention } from '@/extraction/extractors/trip/mentions/flight-mentions';
import { findLabelText, type Mention } from '@/extraction/extractors/trip/mentions/mention';
import {
  findSchedulePhrases,
  type SchedulePhrase,
} from '@/extraction/extractors/trip/mentions/schedule-phrases';
import {
  isScheduleLabel,
  parseScheduleRole,
  parseScheduleStatus,
  type ScheduleRole,
  type ScheduleStatus,
} from '@/extraction/extractors/trip/parsers/schedule-role';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

export interface ScheduleMention extends SchedulePhrase, Mention {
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
  const clause = prefix.replace(SENTENCE_START, '');
  if (parseScheduleRole(clause) !== null || !isFirst) return clause;
  const trailingLabel = TRAILING_LABEL.exec(mention.suffix)?.[0];
  return `${trailingLabel ?? findLabelText(document, mention.line, isScheduleLabel)} ${clause}`;
}

/** Finds the dates and times that can belong to a leg, in reading order. */
export function findScheduleMentions(
  document: ScreenDocument,
  flights: FlightMention[],
): ScheduleMention[] {
  return findSchedulePhrases(document, flights)
    .map((phrase, index, phrases): ScheduleMention => {
      const previous = phrases[index - (phrase.isRangeEnd ? 2 : 1)];
      const description = getDescription(document, phrase, previous).trim();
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
