import type { UncertainField } from '@/domain/leaves/draft';
import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import { findLegDates, isReturnLeg } from '@/extraction/extractors/trip/legs/leg-dates';
import { findLegDetails, findLegIndex } from '@/extraction/extractors/trip/legs/leg-details';
import { listLegModes } from '@/extraction/extractors/trip/legs/leg-modes';
import {
  EMPTY_OUTLINE,
  findLegOutlines,
  type LegOutline,
} from '@/extraction/extractors/trip/legs/leg-outlines';
import { resolveRoute } from '@/extraction/extractors/trip/legs/leg-route';
import {
  resolveLegSchedule,
  type ScheduleSource,
} from '@/extraction/extractors/trip/legs/leg-schedule';
import { removeReplacedLegs } from '@/extraction/extractors/trip/legs/replaced-legs';
import { findUncertainTimes } from '@/extraction/extractors/trip/legs/uncertain-times';
import {
  findTripMentions,
  type TripMentions,
} from '@/extraction/extractors/trip/mentions/trip-mentions';
import {
  findBarcodeLegs,
  type BarcodeLeg,
} from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { findBookingReference } from '@/extraction/extractors/trip/parsers/booking-reference';
import { findPassengerName } from '@/extraction/extractors/trip/parsers/passenger-name';
import type { TransportMode } from '@/extraction/extractors/trip/parsers/transport-mode';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

export interface Leg {
  fields: LeafFields<'trip'>;
  uncertainFields: UncertainField[];
}

/** Pairs each leg of a barcode with the outline that describes it. A pass shows its first leg. */
function matchOutlines(barcodeLegs: BarcodeLeg[], outlines: LegOutline[]): LegOutline[] {
  const matches = barcodeLegs.map(({ flightNumber, originCode }) =>
    outlines.find(
      ({ flight, origin }) =>
        flight?.flightNumber === flightNumber ||
        origin?.airports.some(({ code }) => code === originCode),
    ),
  );
  if (!matches.some(Boolean)) matches[0] = outlines[0];
  return matches.map((outline) => outline ?? EMPTY_OUTLINE);
}

/** Finds the fields that all legs share. */
function findBookingFields(
  document: ScreenDocument,
  mode: TransportMode,
  { flightNumbers }: TripMentions,
): Pick<Leg['fields'], 'bookingReference' | 'passengerName'> {
  const reference = findBookingReference(document, mode);
  const isFlightNumber = flightNumbers.some((value) => value.replace(' ', '') === reference);
  return {
    bookingReference: isFlightNumber ? null : reference,
    passengerName: findPassengerName(document),
  };
}

function findBoardingTime(
  outlines: LegOutline[],
  legIndex: number,
  { schedule, flights }: TripMentions,
): ScheduleSource['boarding'] {
  const times = schedule.filter(({ role, time }) => role === 'boarding' && time !== null);
  return times.find(({ line }) => findLegIndex(outlines, flights, line) === legIndex) ?? null;
}

/** Returns at least one leg, in reading order. A leg that is printed twice occurs twice. */
export function findLegs(document: ScreenDocument): Leg[] {
  const mentions = findTripMentions(document);
  const barcodeLegs = findBarcodeLegs(document);
  const textOutlines = removeReplacedLegs(document, findLegOutlines(mentions));
  const outlines = barcodeLegs.length > 0 ? matchOutlines(barcodeLegs, textOutlines) : textOutlines;
  const documentMode = barcodeLegs.length > 0 ? 'flight' : (mentions.mode ?? 'flight');
  const legModes = barcodeLegs.length > 0 ? [] : listLegModes(document, outlines, documentMode);
  const dates = findLegDates(outlines, mentions.schedule);
  const details = findLegDetails(document, outlines, mentions.flights);
  const { bookingReference, passengerName } = findBookingFields(document, documentMode, mentions);
  const legs: Leg[] = [];
  for (const [index, outline] of outlines.entries()) {
    const barcodeLeg = barcodeLegs.at(index);
    const mode = legModes.at(index) ?? documentMode;
    const previous = isReturnLeg(outlines, index) ? undefined : legs.at(-1)?.fields;
    const { names, timeZones } = resolveRoute(outline, barcodeLeg, mode, document.input.timeZone);
    const source: ScheduleSource = {
      ...outline,
      ...dates[index],
      ...timeZones,
      boarding: findBoardingTime(outlines, index, mentions),
      hasGate: details[index].gate !== null,
      barcodeDate: barcodeLeg?.date ?? null,
      previousEnd: previous?.arriveAt ?? previous?.departAt ?? null,
    };
    const times = resolveLegSchedule(document, source);
    const fields = createFields('trip', {
      ...names,
      ...times,
      ...details[index],
      mode,
      flightNumber: barcodeLeg?.flightNumber ?? outline.flight?.flightNumber ?? null,
      seat: barcodeLeg?.seat ?? details[index].seat,
      bookingReference: barcodeLeg?.bookingReference ?? bookingReference,
      passengerName: barcodeLeg?.passengerName ?? passengerName,
    });
    legs.push({ fields, uncertainFields: findUncertainTimes(document, source, times) });
  }
  return legs;
}
