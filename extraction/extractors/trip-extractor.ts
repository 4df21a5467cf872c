import type { FieldValue } from '@/domain/leaves/draft';
import { createFields } from '@/domain/leaves/leaf-fields';
import { MODE_NAMES } from '@/domain/presentation/field-labels';
import { getEndTimestamp } from '@/domain/time/date-value';
import { formatRentalTitle } from '@/domain/trips/trip-mode';
import { HEADING_PRIORS, listHeadings } from '@/extraction/entities/headings';
import { hasLabel } from '@/extraction/entities/labels';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import {
  chooseValue,
  type Choice,
  type TripChoices,
  type TripFields,
} from '@/extraction/extractors/trip/choice';
import { findLegOutlines } from '@/extraction/extractors/trip/leg-outlines';
import { chooseLegs } from '@/extraction/extractors/trip/legs';
import { isWrittenRoute } from '@/extraction/extractors/trip/locations';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { findFlightCandidates } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { stackCards } from '@/extraction/extractors/trip/side-by-side';
import { selectStayDays } from '@/extraction/extractors/trip/stay-dates';
import { chooseIncludedStays, chooseStays } from '@/extraction/extractors/trip/stays';
import {
  buildTripDocument,
  createModeWordCounter,
  MODES,
} from '@/extraction/extractors/trip/trip-document';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { OVERNIGHT } from '@/extraction/lexicon/trip/trip-words';
import type { Features } from '@/extraction/ranking/rank-candidates';

const TITLE_DECISION = {
  name: 'trip/title',
  fieldName: 'title',
  priors: HEADING_PRIORS,
  weights: {},
};
const PASS_LINK = /\b(?:view|get|show|download|print|open)(?: your| my)? (?:boarding pass|ticket)/i;
const CANCELLATION =
  /\b(?:was|has been) cancell?ed(?<!\b(?:if|in case|when)\b[^.]{0,80})|^(?:\w+:? )?cancell?ed$/im;
const REPLACEMENT =
  /\b(?:rebooked|(?:moved|booked) you|(?<!a )(?:new|replacement|updated) (?:flight|train|itinerary|departure)|upcoming)\b/i;

function isRental({ mode }: Pick<TripFields, 'mode'>): boolean {
  return mode === 'stay' || mode === 'car';
}

function createTitle(fields: TripFields): string | null {
  const { mode, providerName } = fields;
  const modeName = MODE_NAMES[mode];
  const origin = fields.originName ?? fields.originCode;
  const destination = fields.destinationName ?? fields.destinationCode;
  const number = fields.flightNumber ?? fields.serviceNumber;
  if (providerName) return formatRentalTitle(fields);
  if (isRental(fields)) return destination && `${modeName} in ${destination}`;
  if (destination !== null) return `${origin ?? modeName} to ${destination}`;
  if (number !== null) return `${modeName} ${number}`;
  if (origin !== null) return `${modeName} from ${origin}`;
  return fields.bookingReference && `${modeName} booking`;
}

/** A barcode is not always decoded, so the fields of a boarding pass also count. */
function isTicket({ input, text }: ScreenDocument, fields: TripFields): boolean {
  if (isRental(fields)) return false;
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
  const title =
    createTitle(fields) ?? chooseValue({}, TITLE_DECISION, listHeadings(document)).value;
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
  const document = stackCards(buildTripDocument(screenDocument));
  const legs = isRental(document)
    ? chooseStays(document)
    : [...chooseLegs(document), ...chooseIncludedStays(document)];
  const getStart = ({ departAt }: TripChoices): number =>
    departAt?.value ? getEndTimestamp(departAt.value) : 0;
  // Without a time for every leg, the printed order is the better evidence.
  if (legs.every(({ departAt, mode }) => departAt?.value?.time || mode?.value === 'stay')) {
    legs.sort((first, second) => getStart(first) - getStart(second));
  }
  return legs.map((choices) => createDraft(document, choices));
}

/** A screenshot that fails this cheap test is not parsed as a trip. */
function hasTripEvidence({ paragraphs, airports, dates }: ScreenDocument): boolean {
  const hasModeWords = (): boolean => {
    const countWords = createModeWordCounter(paragraphs);
    return MODES.some((mode) => countWords(mode) > 1);
  };
  return (
    airports.length > 1 ||
    (dates.length > 0 && hasModeWords()) ||
    dates.some((date) => hasLabel(date, 'departure', 'checkIn')) ||
    paragraphs.flatMap(findFlightCandidates).some(({ isCertain }) => isCertain)
  );
}

function computeKindFeatures(screenDocument: ScreenDocument): Features {
  if (findBarcodeLegs(screenDocument).length > 0) return { hasBoardingPass: true };
  const { text } = screenDocument;
  const isTripCancelled = CANCELLATION.test(text) && !REPLACEMENT.test(text);
  if (!hasTripEvidence(screenDocument)) return { isTripCancelled };
  const document = buildTripDocument({ ...screenDocument, onDecision: undefined });
  if (isRental(document))
    return {
      isTripCancelled,
      hasStayDates:
        (document.mode === 'car' || OVERNIGHT.test(text)) &&
        !!selectStayDays(document)[0].selected?.end,
    };
  const outlines = findLegOutlines(document);
  const routes = outlines.flatMap(({ route }) => route.selected ?? []);
  const hasCodeRoute = routes.some(({ features }) => features.codeCount === 2);
  const hasRoute = routes.some(
    ({ features, origin, destination }) =>
      isWrittenRoute(origin, destination) ||
      features.mirrorsTimes ||
      features.roleCount === 2 ||
      features.knownCount === 2,
  );
  const hasRepeatedRoute = new Set(routes.map(({ value }) => value)).size < routes.length;
  return {
    isTripCancelled: isTripCancelled && document.flightNumbers.length <= 1,
    hasFlightNumber:
      document.flightNumbers.length > 0 || (hasCodeRoute && !!outlines[0].flight.selected),
    hasCodeRoute,
    hasNamedRoute: hasRoute && !hasCodeRoute,
    hasTimedLeg:
      !document.isModeUncertain &&
      outlines.some(({ times, route }) => times.selected?.end && route.selected?.destination),
    // A timetable offers one route at several times.
    hasAlternativeDepartures:
      hasRepeatedRoute || outlines.some(({ startRows }) => startRows.length > 2),
  };
}

export const tripExtractor: Extractor = { computeKindFeatures, extractDrafts };
