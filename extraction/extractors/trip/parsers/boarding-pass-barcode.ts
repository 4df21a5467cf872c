import { decode } from 'bcbp';

import { countDaysBetween } from '@/domain/time/date-value';
import { formatFlightNumber } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { parsePassengerName } from '@/extraction/extractors/trip/parsers/name-parser';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getYear, MAX_PAST_DAYS } from '@/extraction/parsers/dates/calendar';

export interface BarcodeLeg {
  flightNumber: string;
  originCode: string;
  destinationCode: string;
  /** YYYY-MM-DD at the origin. */
  date: string | null;
  bookingReference: string | null;
  seat: string | null;
  passengerName: string | null;
}

type DecodedLeg = NonNullable<NonNullable<ReturnType<typeof decode>['data']>['legs']>[number];

/** Format code, leg count, name, ticket indicator and booking reference, then the two airports. */
const BOARDING_PASS_START = /^M[1-4].{28}[A-Z]{6}/;
const ROUTE_AND_FLIGHT = /^([A-Z]{3}) ([A-Z]{3}) ([A-Z\d]{2,3}) (\d{1,4})[A-Z]?$/;
const SEAT = /^0*([1-9]\d*[A-Z])$/;

function decodeLegs(payload: string, year: number): DecodedLeg[] {
  return decode(payload, year).data?.legs ?? [];
}

/** The barcode holds a day of the year, so this takes its first occurrence that is not long past. */
function resolveDate(payload: string, legIndex: number, referenceDate: string): string | null {
  const referenceYear = getYear(referenceDate);
  const dates = [-1, 0, 1]
    .map((yearOffset) => decodeLegs(payload, referenceYear + yearOffset)[legIndex].flightDate)
    .flatMap((date) => (date && !Number.isNaN(date.getTime()) ? [date.toISOString()] : []))
    .map((timestamp) => timestamp.slice(0, 10));
  const date = dates.find((value) => countDaysBetween(value, referenceDate) <= MAX_PAST_DAYS);
  return date ?? dates.at(-1) ?? null;
}

/** Returns the legs of an IATA boarding-pass barcode, or none for any other payload. */
export function parseBoardingPassBarcode(payload: string, referenceDate: string): BarcodeLeg[] {
  // bcbp splits any text into fields by position, without validation.
  if (!BOARDING_PASS_START.test(payload)) return [];
  const { legs = [], passengerName = '' } = decode(payload).data ?? {};
  return legs.flatMap((leg, legIndex) => {
    const { departureAirport, arrivalAirport, operatingCarrierDesignator, flightNumber } = leg;
    const values = [departureAirport, arrivalAirport, operatingCarrierDesignator, flightNumber];
    const match = ROUTE_AND_FLIGHT.exec(values.map((value) => value?.trim()).join(' '));
    if (match === null) return [];
    return {
      flightNumber: formatFlightNumber(match[3], match[4]),
      originCode: match[1],
      destinationCode: match[2],
      date: resolveDate(payload, legIndex, referenceDate),
      bookingReference: leg.operatingCarrierPNR?.trim() ?? null,
      seat: SEAT.exec(leg.seatNumber?.trim() ?? '')?.[1] ?? null,
      passengerName: parsePassengerName(passengerName),
    };
  });
}

export function findBarcodeLegs({ input, dateContext }: ScreenDocument): BarcodeLeg[] {
  return input.barcodes.flatMap((payload) =>
    parseBoardingPassBarcode(payload, dateContext.referenceDate),
  );
}
