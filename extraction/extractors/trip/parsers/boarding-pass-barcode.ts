import { decode } from 'bcbp';

import { countDaysBetween } from '@/domain/time/date-value';
import { findAirport } from '@/extraction/airports/airport-table';
import type { TripFields } from '@/extraction/extractors/trip/choice';
import { formatFlightNumber } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { parsePassengerName } from '@/extraction/extractors/trip/parsers/name-parser';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getYear, MAX_PAST_DAYS } from '@/extraction/parsers/dates/calendar';

/** `date` is YYYY-MM-DD at the origin. */
export type BarcodeLeg = Partial<TripFields> & { date: string | null };

/** Format code, leg count, name, ticket indicator and booking reference, then the two airports. */
const BOARDING_PASS_START = /^M[1-4].{28}[A-Z]{6}/;
const ROUTE_AND_FLIGHT = /^([A-Z]{3}) ([A-Z]{3}) ([A-Z\d]{2,3}) (\d{1,4})[A-Z]?$/;
const SEAT = /^0*([1-9]\d*[A-Z])$/;

/** The barcode holds a day of the year, so this takes its first occurrence that is not long past. */
function resolveDate(payload: string, legIndex: number, referenceDate: string): string | null {
  const dates = [-1, 0, 1]
    .map((offset) => decode(payload, getYear(referenceDate) + offset).data?.legs?.[legIndex])
    .flatMap((leg) => leg?.flightDate?.toJSON()?.slice(0, 10) ?? []);
  return dates.find((date) => countDaysBetween(date, referenceDate) <= MAX_PAST_DAYS) ?? null;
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
      originName: findAirport(match[1])?.city ?? null,
      destinationCode: match[2],
      destinationName: findAirport(match[2])?.city ?? null,
      date: resolveDate(payload, legIndex, referenceDate),
      bookingReference: leg.operatingCarrierPNR?.trim() || null,
      seat: SEAT.exec(leg.seatNumber?.trim() ?? '')?.[1] ?? null,
      passengerName: parsePassengerName(passengerName),
    };
  });
}

export function findBarcodeLegs({ input, dateContext }: ScreenDocument): BarcodeLeg[] {
  return input.barcodes.flatMap((text) =>
    parseBoardingPassBarcode(text, dateContext.referenceDate),
  );
}
