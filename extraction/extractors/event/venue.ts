import { hasLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import {
  computePhraseFeatures,
  measureDateDistance,
} from '@/extraction/extractors/event/phrase-features';
import type { PrintedTitle } from '@/extraction/extractors/event/printed-titles';
import { getHeight, getSizeRatio, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { findTerms } from '@/extraction/lexicon/lexicon';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';
import { repairName } from '@/extraction/parsers/digit-repair';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Decision,
  type Ranking,
} from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import addressWeights from '@/extraction/weights/event/address.generated.json';
import conversationVenueWeights from '@/extraction/weights/event/conversation-venue.generated.json';
import venueWeights from '@/extraction/weights/event/venue.generated.json';

const MAX_WRAPPED_SIZE_RATIO = 1.15;

const SHARED_PRIORS = {
  isNone: 4,
  isNoneBesideAddress: 2,
  isNoneForWebinar: 2,
  hasVenueType: 2,
  endsWithVenueType: 1.5,
  isOnlyVenueType: -2,
  isOnline: 4,
  startsWithThe: 0.7,
  hasRoomNumber: 1.2,
  hasComma: 0.7,
  isCity: -2.5,
  hasActivity: -2,
  hasDetailWord: -4,
  isBoilerplate: -4,
  isCommand: -2.5,
  hasPerformerWord: -3,
  hasDatePart: -2.5,
  controlShare: -4,
  startsWithNumber: -1.5,
  functionWordCount: -1.5,
  extraWordCount: -0.5,
  isSingleWord: -0.7,
  isFragment: -1.5,
  wordShare: 1.5,
  hasVenueLabel: 5,
  hasTitleLabel: -3,
  hasOtherLabel: -3,
  followsAt: 3.5,
  followsIn: 0.7,
  followsChoice: 2,
  isWholePhrase: 0.7,
  precedesAddress: 3,
  isInAddress: -1.5,
  isStreet: -3,
  isFieldName: -4,
};

const VENUE_DECISIONS: Record<EventPlan['source'], Decision> = {
  page: {
    name: 'event/venue',
    fieldName: 'venue',
    weights: venueWeights,
    priors: {
      ...SHARED_PRIORS,
      isWholePhrase: 1.5,
      isOrganization: -1,
      isUncapitalized: -1,
      isInterface: -2,
      isBesidePrice: -1.5,
      isInGrid: -1.2,
      precedesLocality: 1.5,
      followsDate: 1.5,
      isBesideDate: 1,
      isBelowDate: 0.3,
      isBesideOtherDate: -2,
      distanceFromDate: -1.5,
      smallness: -3,
      isTitle: -4,
      isAboveTitle: -1,
      followsTitle: 1,
      isAuthor: -1,
      isRoomAlone: -1.5,
      precedesVenueName: -1,
      isOpponent: -2.5,
      headsTableBooking: 7,
    },
  },
  conversation: {
    name: 'event/conversation-venue',
    fieldName: 'venue',
    weights: conversationVenueWeights,
    priors: {
      ...SHARED_PRIORS,
      isChatHeader: -3,
      isUncapitalized: -0.7,
      isSubject: 2,
      isInPlanMessage: 0.7,
      recency: 0.7,
      answersWhere: 3,
      isProposal: 2,
      precedesLocation: 0.7,
      isCommonNoun: -2,
    },
  },
};
const ADDRESS_DECISION = {
  name: 'event/address',
  fieldName: 'address',
  weights: addressWeights,
  priors: {
    isNone: -2,
    hasAddressLabel: 2,
    hasOtherLabel: -5,
    distanceFromDate: -1.5,
    hasNumber: 1,
  },
};

/** Returns the first line of a name that wraps onto `name`: "Harbor Performing" over "Arts Center". */
function findNameStart(
  document: ScreenDocument,
  name: NameEntity,
  names: NameEntity[],
): NameEntity | undefined {
  const { line, text, tokens, label } = name;
  const wordCount = text.split(',')[0].split(' ').length;
  const isTail = line.text.indexOf(text) <= 1 && wordCount <= 2 && label?.position !== 'above';
  if (!isTail || !findEventWords({ tokens: tokens.slice(0, 2) }).has('venueType')) return undefined;
  const above = findLineAbove(document, line);
  if (above === null || getVerticalGap(above, line) > getHeight(line)) return undefined;
  const isSameSize = getSizeRatio(getHeight(above), getHeight(line)) < MAX_WRAPPED_SIZE_RATIO;
  if (wordCount > 1 && (!isSameSize || tokens[0].word === 'the')) return undefined;
  return names.find(
    (other) =>
      other.line === above &&
      other.paragraph !== name.paragraph &&
      above.text.endsWith(other.text) &&
      !findEventWords(other).has('activity') &&
      !/\d|\w{15}/.test(other.text),
  );
}

/** True for "PVR: City Mall" and "Elm Clinic - Midtown". */
function isBranchName(paragraph: Paragraph): boolean {
  const [term, ...otherTerms] = findTerms(EVENT_WORDS, paragraph.tokens);
  if (/^(?!date|time|rsvp|when|host|note|from)[a-z]{3,4}: .{5,40}$/i.test(paragraph.text))
    return /^[A-Z]{3}.*[a-z]/.test(paragraph.text);
  return (
    otherTerms.length === 0 &&
    Boolean(term?.categories.includes('venueType')) &&
    /^ - [a-z ,]{3,20}$/i.test(getTextAfter(paragraph.text, term))
  );
}

/** Returns the full name for each part of a wrapped name, and of a chain with its branch. */
function joinNameParts(document: ScreenDocument, names: NameEntity[]): Map<NameEntity, string> {
  const fullNames = new Map<NameEntity, string>();
  for (const name of names) {
    const start = findNameStart(document, name, names);

    if (start) for (const part of [start, name]) fullNames.set(part, `${start.text} ${name.text}`);
    else if (isBranchName(name.paragraph) && name.label === null)
      fullNames.set(name, name.paragraph.text);
  }
  return fullNames;
}

/** Returns "Zoom" for "Join Zoom Meeting". */
function findOnlineVenue({ tokens, paragraph }: NameEntity): string | undefined {
  const term = findTerms(EVENT_WORDS, tokens).find(({ categories }) =>
    categories.includes('onlineVenue'),
  );
  return term && paragraph.text.slice(term.index, term.endIndex);
}

export function rankVenues(
  document: ScreenDocument,
  plan: EventPlan,
  names: NameEntity[],
  title: PrintedTitle | null,
): Ranking<FieldCandidate<string>> {
  const words = findEventWords(...document.paragraphs);
  const fullNames = joinNameParts(document, names);
  // On a page, words from within a phrase need a cue, a number, a comma or a type of venue.
  const canBeVenue = (name: NameEntity): boolean =>
    plan.source !== 'page' ||
    name.isWholePhrase ||
    name.cues.length > 0 ||
    /\d|,$/.test(name.paragraph.text.slice(name.index, name.endIndex + 1)) ||
    findEventWords(name).has('venueType');
  const candidates = names.filter(canBeVenue).map((name) => {
    const features = computePhraseFeatures(document, name, plan);

    features.isTitle =
      title?.paragraphs.includes(name.paragraph) &&
      title.value.includes(name.text) &&
      name.cues.length === 0;
    features.isAboveTitle = title !== null && name.line.bottom < title.paragraphs[0].top;
    features.followsTitle =
      !features.isTitle &&
      !features.isBelowDate &&
      title?.paragraphs.at(-1)?.lines.at(-1) === findLineAbove(document, name.line) &&
      Number(features.distanceFromDate) < 0.1;
    features.headsTableBooking =
      features.isTitle && words.has('tableBooking') && !features.hasActivity && !features.isStreet;
    if (fullNames.has(name))
      Object.assign(features, {
        isOnlyVenueType: false,
        isSingleWord: false,
        endsWithVenueType: true,
      });
    const text = findOnlineVenue(name) ?? fullNames.get(name) ?? name.text;
    return { value: repairName(text), sourceText: name.line.text, features };
  });
  const isNoneBesideAddress =
    plan.source === 'page' &&
    document.addresses.length > 0 &&
    !candidates.some(
      ({ features }) =>
        features.precedesAddress && !features.hasDetailWord && !features.hasPerformerWord,
    );
  const none = {
    value: null,
    features: { isNone: true, isNoneBesideAddress, isNoneForWebinar: words.has('webinar') },
  };
  return rankCandidates(document, VENUE_DECISIONS[plan.source], [...candidates, none]);
}

export function rankAddresses(
  document: ScreenDocument,
  plan: EventPlan,
): Ranking<FieldCandidate<string>> {
  const candidates = document.addresses.map((entity) => ({
    value: repairName(entity.address),
    features: {
      hasAddressLabel: hasLabel(entity, 'venue', 'address'),
      hasOtherLabel: hasLabel(entity, 'otherAddress'),
      distanceFromDate: measureDateDistance(entity, plan),
      hasNumber: /\d/.test(entity.address),
    },
  }));
  return rankCandidates(document, ADDRESS_DECISION, [...candidates, NONE_CANDIDATE]);
}
