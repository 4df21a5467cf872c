import { composePattern, findMatches } from '@/domain/pattern';
import { isSameIdentifier, type NoticeTopic } from '@/domain/updates/notice';
import { findFlightNumbers } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { CANCELLATION, MOVE, REBOOKING } from '@/extraction/notices/cues';
import type { Sentence } from '@/extraction/notices/sentences';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';

const SERVICE_NUMBER =
  /(?:\b(?:ice|ic|ec|tgv|rjx?) ?|(?<=\b(?:train|flight|bus|service|acela|eurostar):? (?:no\.? |number:? |#)?))\d{2,5}\b(?![:.]\d)/gi;
const TRACKING_NUMBER =
  /(?<!order\W{0,3}(?:number|no)?\W{0,3}|[\w#+-])(?=(?:[a-z]*\d){8})[a-z\d]{10,34}\b/gi;
const CODESHARE_PREFIX = /\b(?:operated|marketed|sold) (?:by|as)\b/i;
const SECTION_HEADING = composePattern`${REBOOKING}|^(?:your )?(?:original|previous|old|cancell?ed) (?:flight|train|itinerary)`;
const CLAUSE_START = /(?:,| and| but| so| as| because| to(?= \S+$))(?= )/gi;

interface Identifier extends TextSpan {
  value: string;
}

/** The consecutive sentences about one flight, train or parcel. */
export interface Subject {
  identifier: string | null;
  sentences: Sentence[];
}

export function findIdentifiers(text: string, topics: readonly NoticeTopic[]): Identifier[] {
  const findByPattern = (pattern: RegExp): Identifier[] =>
    findMatches(text, pattern).map((match) => ({
      ...getSpan(match),
      value: match[0].toUpperCase(),
    }));
  if (topics.includes('parcel') && !hasJourneyTopic(topics)) return findByPattern(TRACKING_NUMBER);
  const flights = findFlightNumbers(text)
    .filter(({ index, endIndex }) => endIndex - index > 3 || !/gate|seat/i.test(text))
    .filter(({ index }) => !CODESHARE_PREFIX.test(text.slice(0, index)))
    .map(({ flightNumber, ...span }) => ({ ...span, value: flightNumber }));
  return flights.length > 0 ? flights : findByPattern(SERVICE_NUMBER);
}

export function hasJourneyTopic(topics: readonly NoticeTopic[]): boolean {
  return topics.some((topic) => ['flight', 'train', 'coach', 'ferry'].includes(topic));
}

/** Splits "BA 1 is cancelled and you are rebooked on BA 2" into a clause for each number. */
function splitByIdentifier(sentence: Sentence, topics: readonly NoticeTopic[]): Sentence[] {
  const { text } = sentence;
  const [first, ...others] = findIdentifiers(text, topics);
  const second = others.find(({ value }) => !isSameIdentifier(value, first.value));
  if (!second || ![CANCELLATION, REBOOKING, MOVE].some((cue) => cue.test(text))) return [sentence];
  const boundary = findMatches(text.slice(0, second.index + 1), CLAUSE_START).at(-1);
  const index = boundary && boundary.index >= first.endIndex ? boundary.index : second.index;
  return [text.slice(0, index), text.slice(index)].map((clause) => ({ ...sentence, text: clause }));
}

/** Groups `sentences` by the number that they are about. A heading goes with the number below it. */
export function groupSubjects(sentences: Sentence[], topics: readonly NoticeTopic[]): Subject[] {
  let current: Subject = { identifier: null, sentences: [] };
  let subjects = [current];
  let lastMentionIndex = 0;
  for (const sentence of sentences.flatMap((whole) => splitByIdentifier(whole, topics))) {
    const identifier = findIdentifiers(sentence.text, topics).at(0)?.value;
    if (identifier && current.identifier && !isSameIdentifier(identifier, current.identifier)) {
      const headingIndex = current.sentences.findIndex(
        ({ text }, index) => index > lastMentionIndex && SECTION_HEADING.test(text),
      );
      const heading = headingIndex === -1 ? [] : current.sentences.splice(headingIndex);
      const earlier = subjects.find((subject) =>
        isSameIdentifier(subject.identifier ?? '', identifier),
      );
      current = { identifier, sentences: [...(earlier?.sentences ?? []), ...heading] };
      subjects = [...subjects.filter((subject) => subject !== earlier), current];
    }
    if (identifier) {
      current.identifier ??= identifier;
      lastMentionIndex = current.sentences.length;
    }
    current.sentences.push(sentence);
  }
  return subjects;
}
