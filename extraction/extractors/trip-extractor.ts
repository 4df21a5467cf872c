import type { FieldValue } from '@/domain/leaves/draft';
import { createFields } from '@/domain/leaves/leaf-fields';
import { memoizeByObject } from '@/domain/memoize-function';
import { composePattern } from '@/domain/pattern';
import { MODE_NAMES } from '@/domain/presentation/field-labels';
import { getEndTimestamp } from '@/domain/time/date-value';
import { formatRentalTitle } from '@/domain/trips/trip-mode';
import { hasLabel } from '@/extraction/entities/labels';
import { rankTitles } from '@/extraction/entities/titles';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import {
  createChoice,
  type Choice,
  type TripChoices,
  type TripFields,
} from '@/extraction/extractors/trip/choice';
import { chooseIncludedStays } from '@/extraction/extractors/trip/included-stays';
import { chooseJourneys } from '@/extraction/extractors/trip/journeys';
import { findLegs, mergeLegs } from '@/extraction/extractors/trip/legs';
import { isWrittenRoute } from '@/extraction/extractors/trip/locations';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { findFlightCandidates } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { stackCards } from '@/extraction/extractors/trip/side-by-side';
import { chooseStays, findStays } from '@/extraction/extractors/trip/stays';
import {
  buildTripDocument,
  countModeWords,
  hasPeriod,
  isRental,
} from '@/extraction/extractors/trip/trip-document';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { OVERNIGHT, PROPERTY_WORDS } from '@/extraction/lexicon/trip/trip-words';
import type { Features } from '@/extraction/ranking/rank-candidates';

const PASS_LINK = /\b(?:view|get|show|download|print|open)(?: your| my)? (?:boarding pass|ticket)/i;
const TRIP_NOUN =
  /flights?|train|bus|coach|ferry|service|trip|journey|stay|booking|reservation|[a-z]{2} ?\d{3,4}/;
const CANCELLATION = composePattern`\b${TRIP_NOUN}\b[^.]{0,80}\b(?:was|has been) cancell?ed(?<!\b(?:if|in case|when)\b[^.]{0,80})`;
const CANCELLED_STATUS = /^(?:\w+:? )?cancell?ed$/im;
const REPLACEMENT =
  /\b(?:rebooked|(?:moved|booked) you|(?<!a )(?:new|replacement|updated) (?:flight|train|itinerary|departure)|upcoming)\b/i;

/** The kind decision and the drafts share one. */
const getTripDocument = memoizeByObject(buildTripDocument);

function createTitle(fields: TripFields): string | null {
  const { mode, providerName } = fields;
  const modeName = MODE_NAMES[mode];
  const origin = fields.originName ?? fields.originCode;
  const destination = fields.destinationName ?? fields.destinationCode;
  const number = fields.flightNumber ?? fields.serviceNumber;
  if (providerName) return formatRentalTitle(fields);
  if (isRental(fields.mode)) return destination && `${modeName} in ${destination}`;
  if (destination !== null) return `${origin ?? modeName} to ${destination}`;
  if (number !== null) return `${modeName} ${number}`;
  if (origin !== null) return `${modeName} from ${origin}`;
  return fields.bookingReference && `${modeName} booking`;
}

/** A barcode is not always decoded, so the fields of a boarding pass also count. */
function isTicket({ input, text }: ScreenDocument, fields: TripFields): boolean {
  if (isRental(fields.mode)) return false;
  if (input.barcodes.some((payload) => !/^https?:/i.test(payload))) return true;
  if (fields.seat === null) return false;
  const hasPassFields = fields.boardingAt !== null && fields.passengerName !== null;
  return input.barcodes.length > 0 || (hasPassFields && !PASS_LINK.test(text));
}

function createDraft(document: ScreenDocument, choices: TripChoices): ExtractedDraft {
  const entries = Object.entries<Choice<FieldValue> | undefined>(choices).flatMap(
    ([name, choice]) => (choice ? { name, ...choice } : []),
  );
  const fields = createFields(
    'trip',
    Object.fromEntries(entries.map(({ name, value }) => [name, value])),
  );
  const title = createTitle(fields) ?? rankTitles(document, { words: PROPERTY_WORDS }).at(0);
  return {
    kind: 'trip',
    title: title ?? MODE_NAMES[fields.mode],
    fields,
    uncertainFields: entries
      .filter(({ value, isUncertain }) => value !== null && isUncertain)
      .map(({ name, sourceText = null, suggestions }) =>
        createUncertainField(name, sourceText, suggestions.slice(0, 1)),
      ),
    suggestions: Object.fromEntries(entries.map(({ name, suggestions }) => [name, suggestions])),
    isTicket: isTicket(document, fields),
  };
}

function extractDrafts(screenDocument: ScreenDocument): ExtractedDraft[] {
  const document = stackCards(getTripDocument(screenDocument));
  const legs = isRental(document.mode) ? chooseStays(document) : chooseJourneys(document);
  legs.push(...chooseIncludedStays(document, legs));
  const getStart = ({ departAt }: TripChoices): number =>
    departAt?.value ? getEndTimestamp(departAt.value) : 0;
  // Without a certain time for every leg, the printed order is the better evidence.
  const isDated = legs.every(
    ({ departAt, mode }) => (departAt?.value?.time || mode) && !departAt?.isUncertain,
  );
  if (isDated || isRental(document.mode))
    legs.sort((first, second) => getStart(first) - getStart(second));
  const mode = createChoice(document.mode, [], document.isModeUncertain);
  return legs.map((choices) => createDraft(document, { mode, ...choices }));
}

/** A screenshot that fails this cheap test is not parsed as a trip. */
function hasTripEvidence(document: ScreenDocument): boolean {
  const { paragraphs, airports, dates } = document;
  return (
    airports.length > 1 ||
    hasPeriod(document) ||
    (dates.length > 0 && Math.max(...Object.values(countModeWords(paragraphs))) > 1) ||
    dates.some((date) => hasLabel(date, 'departure', 'checkIn')) ||
    paragraphs.flatMap(findFlightCandidates).some(({ isCertain }) => isCertain)
  );
}

function computeKindFeatures(screenDocument: ScreenDocument): Features {
  if (findBarcodeLegs(screenDocument).length > 0) return { hasBoardingPass: true };
  const { text } = screenDocument;
  const isLikelyTrip = hasTripEvidence(screenDocument);
  const isTripCancelled =
    (CANCELLATION.test(text) || (isLikelyTrip && CANCELLED_STATUS.test(text))) &&
    !REPLACEMENT.test(text);
  if (!isLikelyTrip) return { isTripCancelled };
  const document = getTripDocument(screenDocument);
  if (isRental(document.mode)) {
    const stays = findStays(document).filter(
      ({ days }) =>
        days.start && days.end && (!document.isModeUncertain || days.features.isSameRow),
    );
    const isCar = document.mode === 'car';
    return {
      isTripCancelled,
      hasStayDates: stays.length > 0 && (isCar || OVERNIGHT.test(text)),
      hasStayHoursOrNights: stays.some(
        ({ days, times }) =>
          days.features.matchesDuration ||
          times.features.hasStayHours ||
          (isCar && times.start && times.end),
      ),
    };
  }
  const occurrences = findLegs(document);
  const legs = mergeLegs(occurrences);
  const routes = legs.map(({ route }) => route).filter(({ start, end }) => start && end);
  const hasCodeRoute = routes.some(({ features }) => features.isCode === 2);
  const hasRoute = routes.some(
    ({ features: { isMirrored, labelCount, isKnown }, start, end }) =>
      isWrittenRoute(start, end) || isMirrored || labelCount === 2 || isKnown === 2,
  );
  return {
    isTripCancelled: isTripCancelled && document.flightNumbers.length <= 1,
    hasFlightNumber: document.flights.length > 0 || (hasCodeRoute && !!legs[0].flight.value),
    hasCodeRoute,
    hasNamedRoute: hasRoute && !hasCodeRoute,
    hasTimedLeg: legs.some(
      ({ times, route }) =>
        times.end && route.end && (!document.isModeUncertain || times.features.labelCount === 2),
    ),
    // A timetable offers one route at several times.
    hasAlternativeDepartures:
      occurrences.length > legs.length + 1 ||
      new Set(routes.map(({ value }) => value)).size < routes.length,
  };
}

export const tripExtractor: Extractor = { computeKindFeatures, extractDrafts };
