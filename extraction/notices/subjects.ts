import { findMatches } from '@/domain/pattern';
import { isSameIdentifier, type NoticeTopic } from '@/domain/updates/notice';
import { findFlightNumbers } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { hasAct } from '@/extraction/statements/clauses';
import type { Sentence } from '@/extraction/statements/sentences';
import { readStances } from '@/extraction/statements/stated-values';

const SERVICE_NUMBER =
  /(?:\b(?:ice|ic|ec|tgv|rjx?) ?|(?<=\b(?:train|flight|bus|service|acela|eurostar):? (?:no\.? |number:? |#)?))\d{2,5}\b(?![:.]\d)/gi;
const TRACKING_NUMBER =
  /(?<!order\W{0,3}(?:number|no)?\W{0,3}|[\w#+-])(?=(?:[a-z]*\d){8})[a-z\d]{10,34}\b/gi;
const CODESHARE_PREFIX = /\b(?:operated|marketed|sold) (?:by|as)\b/i;

/** The sentences about one flight, train or parcel. */
export interface Subject {
  identifier: string | null;
  /** The number that a sentence names as the former one of this. */
  replacedIdentifier?: string;
  /** True when the page prints it as the plan that was. */
  isFormer?: boolean;
  sentences: Sentence[];
}

export function hasJourneyTopic(topics: readonly NoticeTopic[]): boolean {
  return topics.some((topic) => ['flight', 'train', 'coach', 'ferry'].includes(topic));
}

export function findIdentifiers(
  text: string,
  topics: readonly NoticeTopic[],
): (TextSpan & { value: string })[] {
  const isParcel = topics.includes('parcel') && !hasJourneyTopic(topics);
  const flights = (isParcel ? [] : findFlightNumbers(text))
    .filter(({ index, endIndex }) => endIndex - index > 3 || !/gate|seat/i.test(text))
    .filter(({ index }) => !CODESHARE_PREFIX.test(text.slice(0, index)))
    .map(({ flightNumber, ...span }) => ({ ...span, value: flightNumber }));
  if (flights.length > 0) return flights;
  return findMatches(text, isParcel ? TRACKING_NUMBER : SERVICE_NUMBER).map((match) => ({
    ...getSpan(match),
    value: match[0].toUpperCase(),
  }));
}

/** Groups `sentences` by the number that they are about. A heading goes with the number below it. */
export function groupSubjects(sentences: Sentence[], topics: readonly NoticeTopic[]): Subject[] {
  let current: Subject = { identifier: null, sentences: [] };
  let subjects = [current];
  let lastMentionIndex = 0;
  for (const sentence of sentences) {
    const numbers = readStances(sentence.clauses, findIdentifiers(sentence.text, topics));
    // "BA 1 is cancelled and you are rebooked on BA 2" is about the second.
    const identifier = (numbers.find(({ stance }) => stance === 'current') ?? numbers.at(0))?.value;
    if (identifier && current.identifier && !isSameIdentifier(identifier, current.identifier)) {
      const headingIndex = current.sentences.findIndex(
        (other, index) =>
          index > lastMentionIndex &&
          (hasAct(other, 'rebooking') || (other.section && other.section === sentence.section)),
      );
      const heading = headingIndex === -1 ? [] : current.sentences.splice(headingIndex);
      const earlier = subjects.find((other) =>
        isSameIdentifier(other.identifier ?? '', identifier),
      );
      current = { ...earlier, identifier, sentences: [...(earlier?.sentences ?? []), ...heading] };
      subjects = [...subjects.filter((other) => other !== earlier), current];
    }
    if (identifier) {
      const other = numbers.find(({ value }) => !isSameIdentifier(value, identifier));
      if (numbers.some(({ stance }) => stance === 'current') && other?.stance !== 'current')
        current.replacedIdentifier ??= other?.value;
      current.identifier ??= identifier;
      current.isFormer ||= sentence.section === 'former';
      lastMentionIndex = current.sentences.length;
    }
    current.sentences.push(sentence);
  }
  return subjects;
}
