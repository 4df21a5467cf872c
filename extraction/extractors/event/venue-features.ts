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
/** Such text is usually a label on a map, or part of a logo. */
const MAX_SMALL_PRINT_HEIGHT = 0.7;
const MAX_NAME_WORD_COUNT = 6;
const ROOM_NUMBER = /[a-z] [a-z]?\d[\d.-]{0,4}[a-z]?$/i;
const TOWN_AND_STATE = composePattern`^[a-z .]+, ?${US_STATE}$`;
const DATE_PART = composePattern`\b20\d\d\b|^(?:${MONTH_NAME}|${WEEKDAY_NAME}s?)$`;

const SHARED_PRIORS = {
  isNone: 4,
  isNoneBesideAddress: 2,

  // Wording.
  hasVenueType: 2,
  endsWithVenueType: 1,
  isOnlyVenueType: -2,
  isOnline: 4,
  startsWithThe: 0.7,
  hasInnerArticle: -1,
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
  precedesCity: 1.2,
  isInAddress: -1,
  isRepeated: 0.3,
};
export const PAGE_VENUE_PRIORS = {
  ...SHARED_PRIORS,
  followsDate: 2,
  precedesDate: 0.5,
  distanceFromDate: -1.5,
  isAlignedWithDate: 0.3,
  isLargestText: -2,
  isSmallPrint: -1.5,
  isOnlyText: -3,
  headsTableBooking: 5,
};
export const CONVERSATION_VENUE_PRIORS = {
  ...SHARED_PRIORS,
  isInPlanMessage: 0.7,
  recency: 0.7,
  answersWhere: 3,
  isProposal: 2,
  precedesLocation: 0.7,
  isCommonNoun: -2,
};

type VenueFeatures = Features<
  keyof typeof PAGE_VENUE_PRIORS | keyof typeof CONVERSATION_VENUE_PRIORS
>;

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
    hasInnerArticle: tokens.some(
      ({ word }, index) => word === 'the' && index > 0 && tokens[index - 1].word !== 'of',
    ),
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
    functionWordCount: tokens.filter(({ word }) => word !== 'a' && FUNCTION_WORDS.has(word)).length,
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
    precedesCity:
      isWholePhrase && lineBelow !== null && isCityName(lineBelow.text.split(', ').at(-1) ?? ''),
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
    isSmallPrint: line.relativeHeight < MAX_SMALL_PRINT_HEIGHT,
    isAlignedWithDate: neighbors.some(
      (date) => getAlignmentOffset(line, date) < ALIGNMENT_TOLERANCE,
    ),
    isOnlyText:
      document.paragraphs.every(
        (other) => other === paragraph || document.dates.some(({ text }) => text === other.text),
      ) && !name.cues.includes('at'),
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
    answersWhere:
      (name.index === 0 || name.cues.length > 0) &&
      /\bwhere\b/i.test(paragraphs[paragraphIndex - 1]?.text ?? ''),
    isCommonNoun:
      /\b(?:the|an?|good|nice|great) \w+$/i.test(name.text) &&
      findEventWords(name).has('venueType'),
    precedesLocation: /^ (?:in|located|on|for|at) /i.test(paragraph.text.slice(endIndex)),
    isProposal: isWholePhrase && paragraph.text[endIndex] === '?',
  };
}
