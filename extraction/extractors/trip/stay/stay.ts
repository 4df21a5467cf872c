import { createFields } from '@/domain/leaves/leaf-fields';
import type { DateValue } from '@/domain/time/date-value';
import { createUncertainField } from '@/extraction/extractor';
import type { Leg } from '@/extraction/extractors/trip/legs/legs';
import {
  findAirportMentions,
  findCityAirports,
  type LocationMention,
} from '@/extraction/extractors/trip/mentions/location-mentions';
import { findBookingReference } from '@/extraction/extractors/trip/parsers/booking-reference';
import { findPassengerName } from '@/extraction/extractors/trip/parsers/passenger-name';
import { parseStateTimeZone } from '@/extraction/extractors/trip/parsers/state-time-zone';
import { findPropertyName } from '@/extraction/extractors/trip/stay/property-name';
import { findStayDates, type StayDate } from '@/extraction/extractors/trip/stay/stay-dates';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

const STATE_AND_ZIP_CODE = /, [a-z]{2} \d{5}\b/i;

function findTimeZone({ text, input }: ScreenDocument, city?: LocationMention): string {
  const stateTimeZone = parseStateTimeZone(
    city?.suffix ?? STATE_AND_ZIP_CODE.exec(text)?.[0] ?? '',
  );
  const airports = city ? findCityAirports(city.name, input.timeZone) : [];
  return stateTimeZone ?? airports.at(0)?.timeZone ?? input.timeZone;
}

/** Reads a hotel or rental booking as one leg from check-in to check-out. */
export function findStay(document: ScreenDocument): Leg {
  const { checkIn, checkOut } = findStayDates(document);
  const propertyName = findPropertyName(document);
  const cities = findAirportMentions(document).filter(({ isCode }) => !isCode);
  // "Hotel Bristol, Vienna" is in Vienna, and an address names its city last.
  const city = cities.find(({ prefix }) => /(?:,|\d|\bin) $/i.test(prefix)) ?? cities.at(0);
  const timeZone = findTimeZone(document, city);
  const createValue = ({ date, time }: StayDate): DateValue | null =>
    date === null ? null : { date, time, timeZone };
  const alternatives = checkIn.alternativeDates.map((date) => ({
    date,
    time: checkIn.time,
    timeZone,
  }));
  return {
    fields: createFields('trip', {
      mode: 'stay',
      bookingReference: findBookingReference(document, 'stay'),
      destinationName: propertyName ?? city?.name ?? null,
      departAt: createValue(checkIn),
      arriveAt: createValue(checkOut),
      passengerName: findPassengerName(document),
    }),
    uncertainFields:
      alternatives.length > 0 ? [createUncertainField('departAt', checkIn.text, alternatives)] : [],
  };
}
