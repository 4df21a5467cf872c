import type { Heading } from '@/extraction/entities/headings';
import { hasLabel } from '@/extraction/entities/labels';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { measureDateDistance } from '@/extraction/extractors/event/name-features';
import { rankNames } from '@/extraction/extractors/event/name-ranking';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { repairName } from '@/extraction/parsers/digit-repair';
import type { Decision, Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import addressWeights from '@/extraction/weights/event/address.generated.json';
import conversationVenueWeights from '@/extraction/weights/event/conversation-venue.generated.json';
import venueWeights from '@/extraction/weights/event/venue.generated.json';

/** Any other feature of a name starts at 0. */
const PRIORS = {
  isNone: 5,
  isNoneBesideAddress: 2,
  isNoneForWebinar: 2,
  venueRole: 3,
  personRole: -2,
  detailRole: -3,
  interfaceRole: -3,
  hasVenueType: 1,
  isCity: -2.5,
  isControl: -3,
  isGeneric: -2,
  isCommonNoun: -3,
  isParenthesized: -2,
  functionWordCount: -1.5,
  startsWithFunctionWord: -2,
  wordShare: 1.5,
  hasVenueLabel: 5,
  hasTitleLabel: -3,
  hasOtherLabel: -3,
  followsAt: 3.5,
  followsChoice: 2,
  precedesAddress: 3,
  isStreet: -3,
  isClause: -2,
  followsPartySize: -4,
  hasRoomNumber: 1.2,
  followsOtherCue: -2,
  isLink: -3,
  hasVenueSuffix: 2,
  hasVerb: -3,
  isLabelCell: -1.5,
  precedesLocation: 2,
  isOnlyName: -2,
  isBranch: 3,
  hasDate: -3,
  isOpponent: -5,
  localityRole: -1,
  followsAtInLowerCase: -1.5,
  isCredit: -1.5,
  hasActivity: -1.5,
  isBoilerplate: -2,
  isCommand: -2,
  isPartOfStack: -1,
  extraWordCount: -0.5,
  startsWithNumber: -1.5,
  hasDetailWord: -3,
  hasPerformerWord: -2,
  hasDatePart: -2.5,
  hasNoCue: -1.5,
  isMeetingService: 6,
  isLabelAlone: -4,
  isTitle: -4,
  headsTableBooking: 7,
  isChatHeader: -3,
  answersWhere: 3,
  isProposal: 2,
  isUncapitalized: -1,
};

const VENUE_DECISIONS: Record<EventPlan['source'], Decision> = {
  page: { name: 'event/venue', fieldName: 'venue', priors: PRIORS, weights: venueWeights },
  conversation: {
    name: 'event/conversation-venue',
    fieldName: 'venue',
    priors: PRIORS,
    weights: conversationVenueWeights,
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

/** Reads "Zoom" from "Join Zoom Meeting". The word "online" counts only on its own. */
function createOnlineVenue({ value, features }: Heading): FieldCandidate<string> {
  const [term] = findTerms(EVENT_WORDS, tokenizeText(value)).filter(({ categories }) =>
    categories.includes('onlineVenue'),
  );
  const service = value.slice(term?.index, term?.endIndex);
  const isMeetingService = service === value || service.toLowerCase() !== 'online';
  const { hasVenueLabel, followsDate } = features;
  return { value: service, features: { isMeetingService, hasVenueLabel, followsDate } };
}

export function rankVenues(
  document: ScreenDocument,
  plan: EventPlan,
  names: Heading[],
  title: Heading | null,
): Ranking<FieldCandidate<string>> {
  const words = findEventWords(...document.paragraphs);
  const onlineVenues = names.filter(({ features }) => features.isOnline).map(createOnlineVenue);
  const otherNames = names.filter(({ features }) => !features.isOnline);
  const candidates = otherNames.map(({ value, paragraphs: [paragraph], features }) => {
    const isTitle =
      title?.paragraphs.includes(paragraph) && title.value.includes(value) && !features.followsAt;
    return {
      value,
      sourceText: paragraph.lines[0].text,
      features: {
        ...features,
        isTitle,
        isOnlyName: isTitle && names.length === 1,
        headsTableBooking: isTitle && words.has('tableBooking') && !features.hasActivity,
      },
    };
  });
  const noneFeatures = {
    isNone: true,
    isNoneBesideAddress:
      document.addresses.length > 0 && !names.some(({ features }) => features.precedesAddress),
    isNoneForWebinar: words.has('webinar'),
  };
  const none = { value: null, features: noneFeatures };
  return rankNames(document, VENUE_DECISIONS[plan.source], [...candidates, ...onlineVenues, none]);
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
  return rankField(document, ADDRESS_DECISION, candidates);
}
