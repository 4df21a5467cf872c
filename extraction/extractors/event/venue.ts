import { hasLabel } from '@/extraction/entities/labels';
import type { NameEntity } from '@/extraction/entities/names';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import {
  computeContextFeatures,
  computeConversationFeatures,
  computePageFeatures,
  computeWordingFeatures,
  CONVERSATION_VENUE_PRIORS,
  measureDateDistance,
  PAGE_VENUE_PRIORS,
} from '@/extraction/extractors/event/venue-features';
import { getHeight, getSizeRatio, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { EVENT_WORDS } from '@/extraction/lexicon/event-words';
import { findTerms } from '@/extraction/lexicon/lexicon';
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

const VENUE_DECISIONS: Record<EventPlan['source'], Decision> = {
  page: {
    name: 'event/venue',
    fieldName: 'venue',
    weights: venueWeights,
    priors: PAGE_VENUE_PRIORS,
  },
  conversation: {
    name: 'event/conversation-venue',
    fieldName: 'venue',
    weights: conversationVenueWeights,
    priors: CONVERSATION_VENUE_PRIORS,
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

/** Returns the name that wraps onto the line of `name`: "Harbor Performing" over "Arts Center". */
function findWrappedName(
  document: ScreenDocument,
  name: NameEntity,
  names: NameEntity[],
): string | null {
  const { line, text, tokens } = name;
  const isTail = text.length >= line.text.length - 1 && tokens.length <= 2;
  const above =
    isTail && findEventWords(name).has('venueType') ? findLineAbove(document, line) : null;
  const head = names.find((other) => other.line === above && other.text === above.text);
  if (head === undefined || getVerticalGap(head.line, line) > getHeight(line)) return null;
  const isSameSize = getSizeRatio(getHeight(head.line), getHeight(line)) < MAX_WRAPPED_SIZE_RATIO;
  return (isSameSize || tokens.length === 1) && name.label === null ? `${head.text} ${text}` : null;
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
): Ranking<FieldCandidate<string>> {
  const isTableBooking = findEventWords(...document.paragraphs).has('tableBooking');
  const [largestName] = names
    .filter((name) => name.text.length > 3 && !findEventWords(name.paragraph).has('boilerplate'))
    .sort(
      (first, second) =>
        Math.round(20 * second.line.relativeHeight) - Math.round(20 * first.line.relativeHeight),
    );
  const candidates = names.map((name) => ({
    value: findOnlineVenue(name) ?? findWrappedName(document, name, names) ?? name.text,
    sourceText: name.line.text,
    features: {
      ...computeWordingFeatures(name),
      ...computeContextFeatures(document, name),
      ...(plan.source === 'page'
        ? computePageFeatures(document, name, plan, largestName, isTableBooking)
        : computeConversationFeatures(document, name, plan)),
    },
  }));
  const none = {
    value: null,
    features: {
      isNone: true,

      isNoneBesideAddress:
        document.addresses.length > 0 &&
        !candidates.some(({ features }) => features.precedesAddress && !features.hasDetailWord),
    },
  };
  return rankCandidates(document, VENUE_DECISIONS[plan.source], [...candidates, none]);
}

export function rankAddresses(
  document: ScreenDocument,
  plan: EventPlan,
): Ranking<FieldCandidate<string>> {
  const candidates = document.addresses.map((entity) => ({
    value: entity.address,
    features: {
      hasAddressLabel: hasLabel(entity, 'venue', 'address'),
      hasOtherLabel: hasLabel(entity, 'otherAddress'),
      distanceFromDate: measureDateDistance(entity, plan),
      hasNumber: /\d/.test(entity.address),
    },
  }));
  return rankCandidates(document, ADDRESS_DECISION, [...candidates, NONE_CANDIDATE]);
}
