import type { Leaf } from '@/domain/leaves/leaf';
import type { TripFields } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getFieldsText } from '@/domain/leaves/leaf-text';
import { getStartTimestamp } from '@/domain/time/date-value';
import { formatRentalTitle, isJourney } from '@/domain/trips/trip-mode';

export const DEFAULT_TRIP_GROUP_NAME = 'Your trip';

function isRoundTrip(first: TripFields, last: TripFields): boolean {
  const origins = [first.originCode, first.originName].filter((name) => name !== null);
  return origins.some((name) => name === last.destinationCode || name === last.destinationName);
}

function getStopoverMs(leg: TripFields, nextLeg: TripFields): number {
  const [start, end] = [leg.arriveAt ?? leg.departAt, nextLeg.departAt];
  return start && end ? getStartTimestamp(end) - getStartTimestamp(start) : 0;
}

/** Returns the last leg or, for a round trip, the leg before the longest stopover. */
function findDestinationLeg(legs: TripFields[]): TripFields | undefined {
  const lastLeg = legs.at(-1);
  if (lastLeg === undefined || !isRoundTrip(legs[0], lastLeg)) return lastLeg;
  const stopoversMs = legs.slice(1).map((nextLeg, index) => getStopoverMs(legs[index], nextLeg));
  return legs.at(stopoversMs.indexOf(Math.max(...stopoversMs)));
}

/** `leaves` are in timeline order. A sensitive leg has no details, so it cannot affect the name. */
export function deriveTripGroupName(leaves: readonly LeafSummary[]): string {
  const legs = leaves.flatMap(({ details }) => (details?.kind === 'trip' ? details.fields : []));
  // A train that joins the flights is an excursion, or the way to the airport.
  const flights = legs.filter(({ mode }) => mode === 'flight');
  const leg = findDestinationLeg(flights.length > 0 ? flights : legs.filter(isJourney));
  const stay = legs.find(({ mode }) => mode === 'stay');
  const destination = leg?.destinationName ?? leg?.destinationCode ?? stay?.destinationName;
  if (destination) return `Trip to ${destination}`;
  return stay?.providerName ? formatRentalTitle(stay) : DEFAULT_TRIP_GROUP_NAME;
}

/** True when `name` has a form that `deriveTripGroupName` gives, and `leaf` mentions its location. */
export function isNameDerivedFrom(name: string, leaf: Leaf): boolean {
  const location = /^(?:Trip to|Stay at) (.+)$/.exec(name)?.[1];
  const text = `${leaf.rawText}\n${getFieldsText(leaf)}`;
  return location !== undefined && text.toLowerCase().includes(location.toLowerCase());
}
