import { composePattern } from '@/domain/pattern';
import { findCitiesInName } from '@/domain/time/city-search';
import type { Entity } from '@/extraction/entities/entity';
import { isControlText, measureWordShare } from '@/extraction/entities/headings';
import { hasDirectLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords, hasActivityWord } from '@/extraction/extractors/event/event-words';
import { ALIGNMENT_TOLERANCE, getAlignmentOffset, getDistance } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { US_STATE } from '@/extraction/lexicon/address-words';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { findTerms, isNumberToken } from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** In units of the image width. */
const MAX_NEIGHBOR_DISTANCE = 0.1;
const MAX_NAME_WORD_COUNT = 6;
const ROOM_NUMBER = /[a-z] [a-z]?\d[\d.-]{0,4}[a-z]?$/i;
const TOWN_AND_STATE = composePattern`^[a-z .]+, ?${US_STATE}$`;
const DATE_PART = composePattern`\b20\d\d\b|^(?:${MONTH_NAME}|${WEEKDAY_NAME}s?)$`;

export const VENUE_PRIORS = {
  isNone: 4,
  isNoneBesideAddress: 2,
  isNoneInConversation: 1,
  // Wording.
  hasVenueType: 2,
  endsWithVenueType: 1,
  isOnlyVenueType: -2,
  isOnline: 4,
  startsWithThe: 0.7,
  hasRoomNumber: 1.2,
  hasLocality: 0.7,
  isCity: -2.5,
  hasActivity: -2,
  hasDetailWord: -4,
  hasPerformerWord: -3,
  hasDatePart: -2.5,
  isControl: -4,
  startsWithNumber: -1.5,
  functionWordCount: -1.5,
  extraWordCount: -0.5,
  isSingleWord: -0.7,
  isFragment: -1.5,
  wordShare: 1.5,
  isUncapitalized: -1,
  // Context.
  hasVenueLabel: 5,
  hasOtherLabel: -3,
  followsAt: 3.5,
  followsIn: 0.7,
  followsChoice: 2,
  isWholePhrase: 0.7,
  isInterface: -2,
  precedesAddress: 3,
  isInAddress: -1,
  isRepeated: 0.3,
  // Position on a page.
  followsDate: 2,
  precedesDate: 0.5,
  distanceFromDate: -1.5,
  isAlignedWithDate: 0.3,
  isLargestText: -2,
  headsTableBooking: 5,
  // Position in a conversation.
  isInPlanMessage: 0.7,
  recency: 0.7,
  answersWhere: 3,
  isProposal: 2,
  isCommonNoun: -2,
};

type VenueFeatures = Features<keyof typeof VENUE_PRIORS>;

function listPlanParagraphs({ day, time, end }: EventPlan): Paragraph[] {
  return [day, time, end].flatMap((mention) => mention?.paragraph ?? []);
}

export function measureDateDistance({ line }: Entity, plan: EventPlan): number {
  return Math.min(1, ...listPlanParagraphs(plan).map((paragraph) => getDistance(line, paragraph)));
}

function isCityName(text: string): boolean {
  const [town] = text.toLowerCase().split(',');
  return (
    TOWN_AND_STATE.test(text) ||
    findCitiesInName(town).some(({ name }) => name.toLowerCase() === town)
  );
}

export function computeWordingFeatures({
  text,
  tokens,
  paragraph,
  cues,
}: NameEntity): VenueFeatures {
  const words = findEventWords({ tokens });
  const typeTerm = findTerms(EVENT_WORDS, tokens)
    .filter(({ categories }) => categories.includes('venueType'))
    .at(-1);
  const nameTokens = tokens.filter(({ word }) => word !== 'the');
  const isOnlyVenueType = typeTerm !== undefined && nameTokens.length === 1;
  const endsWithVenueType =
    typeTerm !== undefined &&
    !isOnlyVenueType &&
    /^(?:$|,| \w{1,3}$)/.test(text.slice(typeTerm.endIndex - tokens[0].index));
  return {
    hasVenueType: typeTerm !== undefined,
    endsWithVenueType,
    isOnlyVenueType,
    isOnline: words.has('onlineVenue'),
    startsWithThe: tokens[0].word === 'the',
    hasRoomNumber: ROOM_NUMBER.test(text),
    hasLocality: text.includes(','),
    isCity: typeTerm === undefined && isCityName(text),
    hasActivity: hasActivityWord(words) && !endsWithVenueType,
    hasDetailWord:
      (words.has('detail') && !endsWithVenueType && !words.has('onlineVenue')) ||
      words.has('boilerplate'),
    hasPerformerWord: words.has('performer') || words.has('presenter'),
    hasDatePart: DATE_PART.test(text),
    isControl: isControlText(tokens),
    startsWithNumber: isNumberToken(tokens[0]),
    functionWordCount: tokens.filter(({ word }) => word.length > 1 && FUNCTION_WORDS.has(word))
      .length,
    extraWordCount: Math.max(0, tokens.length - MAX_NAME_WORD_COUNT),
    isSingleWord: tokens.length === 1,
    isFragment: tokens.every(({ word }) => word.length <= 3),
    wordShare: measureWordShare(text, tokens),
    isUncapitalized:
      !cues.includes('at') &&
      text === text.toLowerCase() &&
      paragraph.text !== paragraph.text.toLowerCase(),
  };
}

export function computeContextFeatures(document: ScreenDocument, name: NameEntity): VenueFeatures {
  const { cues, line, paragraph, endIndex, isWholePhrase } = name;
  const lineBelow = findLineBelow(document, line);
  const followsAtAbove =
    name.index === 0 && /(?:\bat(?: the)?|@)\W*$/i.test(findLineAbove(document, line)?.text ?? '');
  return {
    hasVenueLabel: hasDirectLabel(name, 'venue', 'address') && isWholePhrase,
    hasOtherLabel: hasDirectLabel(name, 'person', 'category', 'title'),
    followsAt: cues.includes('at') || followsAtAbove,
    followsIn: cues.includes('in'),
    followsChoice: cues.includes('choice'),
    isWholePhrase,
    isInterface: line.interfaceRole !== undefined,
    precedesAddress: document.addresses.some((address) =>
      address.paragraph === paragraph
        ? address.index >= endIndex && address.index <= endIndex + 3
        : address.line === lineBelow &&
          address.index === 0 &&
          /\d/.test(address.text.split(',')[0]),
    ),
    isInAddress: document.addresses.some(({ address }) => address.includes(name.text, 1)),
    isRepeated: document.text.toLowerCase().split(name.text.toLowerCase()).length > 2,
  };
}

export function computePageFeatures(
  document: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
  largestName: NameEntity | undefined,
  isTableBooking: boolean,
): VenueFeatures {
  const { line, paragraph } = name;
  const neighbors = listPlanParagraphs(plan).filter(
    (date) => getDistance(line, date) < MAX_NEIGHBOR_DISTANCE,
  );
  const isNeighbor = (other: TextLine | null): boolean =>
    other !== null && listPlanParagraphs(plan).some(({ lines }) => lines.includes(other));
  const isLargestText = paragraph === largestName?.paragraph && name.isWholePhrase;
  const previous = document.paragraphs[document.paragraphs.indexOf(paragraph) - 1];
  return {
    followsDate:
      isNeighbor(findLineAbove(document, line)) ||
      neighbors.includes(previous) ||
      [plan.day, plan.time].some(
        (date) => date?.paragraph === paragraph && date.index < name.index,
      ),
    precedesDate: isNeighbor(findLineBelow(document, line)),
    distanceFromDate: measureDateDistance(name, plan),
    isAlignedWithDate: neighbors.some(
      (date) => getAlignmentOffset(line, date) < ALIGNMENT_TOLERANCE,
    ),
    isLargestText: paragraph === largestName?.paragraph,
    headsTableBooking: isLargestText && isTableBooking && !hasActivityWord(findEventWords(name)),
  };
}

export function computeConversationFeatures(
  { paragraphs }: ScreenDocument,
  name: NameEntity,
  plan: EventPlan,
): VenueFeatures {
  const { paragraph, isWholePhrase, endIndex } = name;
  const paragraphIndex = paragraphs.indexOf(paragraph);
  return {
    isInPlanMessage: listPlanParagraphs(plan).includes(paragraph),
    recency: paragraphIndex / paragraphs.length,
    answersWhere: name.index === 0 && /\bwhere\b/i.test(paragraphs[paragraphIndex - 1]?.text ?? ''),
    isCommonNoun: /^the \w+$/i.test(name.text) && findEventWords(name).has('venueType'),
    isProposal: isWholePhrase && paragraph.text[endIndex] === '?',
  };
}
