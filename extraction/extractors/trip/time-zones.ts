import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { findCitiesInName, selectCity } from '@/domain/time/city-search';
import { listAreaTimeZones } from '@/domain/time/city-table';
import { findStateTimeZone, type LocationEntity } from '@/extraction/extractors/trip/locations';
import type { Pair, Side } from '@/extraction/extractors/trip/pairs';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { CONTINENTAL_RAIL_WORD } from '@/extraction/lexicon/trip/trip-words';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';

const CENTRAL_EUROPEAN_TIME_ZONE = 'Europe/Paris';
/** In thousands. Outside Europe, a smaller city often has the name of a European town that the table lacks. */
const MIN_UNCONFIRMED_POPULATION = 300;

/** Both ends of an overland leg are usually in one country, which decides between cities with one name. */
export function findRouteTimeZone(
  route: Pair<LocationEntity>,
  side: Side,
  phoneTimeZone: string,
): string | undefined {
  const [station, otherStation] = [route[side], route[side === 'start' ? 'end' : 'start']];
  if (!station || station.airports.length > 0) return station?.airports[0].timeZone;
  const cities = findCitiesInName(station.name);
  const countries = findCitiesInName(otherStation?.name ?? '').map(({ areaCode }) =>
    areaCode.slice(0, 2),
  );
  const confirmed = cities.filter(({ areaCode }) => countries.includes(areaCode.slice(0, 2)));
  const likely = cities.filter(
    ({ population, timeZone }) =>
      population >= MIN_UNCONFIRMED_POPULATION ||
      timeZone === phoneTimeZone ||
      timeZone.startsWith('Europe'),
  );
  const city = selectCity(confirmed.length > 0 ? confirmed : likely, phoneTimeZone);
  return findStateTimeZone(station) ?? city?.timeZone;
}

/** Estimates the zone of a booking from a dialling code, a foreign currency or the language. */
export function estimateTimeZone(document: ScreenDocument): string | undefined {
  const { amounts, phoneNumbers, dateContext, text, input } = document;
  const currencies = amounts
    .flatMap(({ money, isAmbiguous }) => (isAmbiguous ? [] : money.currency))
    .filter((currency) => currency !== getLocaleCurrency(input.locale));
  const countries = [
    ...phoneNumbers.flatMap((number) => parsePhoneNumberFromString(number.text)?.country ?? []),
    // An ISO 4217 code starts with its country's code.
    ...currencies.map((currency) => currency.slice(0, 2)),
  ];
  const hasForeignWords = dateContext.isForeignText || CONTINENTAL_RAIL_WORD.test(text);
  const isContinental =
    currencies.includes('EUR') || (hasForeignWords && input.locale.startsWith('en'));
  const timeZone = countries.flatMap(listAreaTimeZones).at(0)?.timeZone;
  return timeZone ?? (isContinental ? CENTRAL_EUROPEAN_TIME_ZONE : undefined);
}
