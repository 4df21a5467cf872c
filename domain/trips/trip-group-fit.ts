import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { addDays } from '@/domain/time/date-value';
import { isJourney } from '@/domain/trips/trip-mode';
import { listNameWords } from '@/domain/updates/names';
import { getFieldValue } from '@/domain/updates/plan-fields';
import { normalizeWords } from '@/domain/words';

const LOCATION_FIELDS = ['venue', 'address', 'originName', 'destinationName', 'providerName'];
/** The assumed duration of a trip that has no return leg. */
export const OPEN_TRIP_DAYS = 14;
/** "Leeds" identifies "Leeds City Station", but "New" does not identify "New York". */
const MIN_CITY_WORD_LENGTH = 4;

/** Where and when a group's trip takes place. */
interface TripExtent {
  firstDate: string;
  lastDate: string;
  /** In lower case. The place where the trip starts is not among them. */
  cityNames: string[];
  timeZones: string[];
}

function getCityName(name: string | null): string {
  const words = listNameWords(name);
  return words.slice(0, (words.at(0) ?? '').length >= MIN_CITY_WORD_LENGTH ? 1 : 2).join(' ');
}

/** Returns every start and end date of `leaves`, in order. */
export function listLeafDates(leaves: readonly LeafSummary[]): string[] {
  return leaves
    .flatMap(({ period }) => (period ? [period.start.date, (period.end ?? period.start).date] : []))
    .sort();
}

/** `leaves` are in timeline order. Returns null when no trip among them has a date. */
export function getTripExtent(leaves: readonly LeafSummary[]): TripExtent | null {
  const legs = leaves.filter(({ kind }) => kind === 'trip');
  const dates = listLeafDates(legs);
  if (dates.length === 0) return null;
  const trips = legs.flatMap(({ details }) => (details?.kind === 'trip' ? details.fields : []));
  const outbound = trips.find(isJourney);
  const originName = getCityName(outbound?.originName ?? null);
  const destinationNames = trips.map(({ destinationName }) => getCityName(destinationName));
  const isOpenEnded = trips.every(isJourney) && !destinationNames.includes(originName);
  return {
    firstDate: addDays(dates[0], -1),
    lastDate: addDays(dates[dates.length - 1], isOpenEnded ? OPEN_TRIP_DAYS : 0),
    cityNames: destinationNames.filter((name) => name !== '' && name !== originName),
    timeZones: trips
      .filter(isJourney)
      .flatMap(({ arriveAt }) => arriveAt?.timeZone ?? [])
      .filter((timeZone) => timeZone !== outbound?.departAt?.timeZone),
  };
}

/** Returns the title and every place name of `leaf`. */
export function getLocationText({ title, details }: LeafSummary): string {
  return [title, ...LOCATION_FIELDS.map((name) => details && getFieldValue(details, name))].join(
    ' ',
  );
}

/** True when `leaf` is at the trip's destination and, if it has a date, within the trip's dates. */
export function isWithinTrip(leaf: LeafSummary, extent: TripExtent | null): boolean {
  if (extent === null || leaf.details === null) return false;
  const start = leaf.period?.start;
  if (start && (start.date < extent.firstDate || start.date > extent.lastDate)) return false;
  if (start && extent.timeZones.includes(start.timeZone)) return true;
  const text = ` ${normalizeWords(getLocationText(leaf))} `;
  return extent.cityNames.some((name) => text.includes(` ${name} `));
}
