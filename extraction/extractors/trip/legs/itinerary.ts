import { countDaysBetween, getStartTimestamp } from '@/domain/time/date-value';
import { createUncertainField } from '@/extraction/extractor';
import type { Leg } from '@/extraction/extractors/trip/legs/legs';

/** A repetition that prints no date is dated after the first occurrence's arrival. */
const MAX_REPETITION_DAY_COUNT = 2;

function isCompatible(
  first: string | null | undefined,
  second: string | null | undefined,
): boolean {
  return !first || !second || first === second;
}

function isSameLeg({ fields: first }: Leg, { fields: second }: Leg): boolean {
  if (!isCompatible(first.flightNumber, second.flightNumber)) return false;
  const dayCount =
    first.departAt &&
    second.departAt &&
    countDaysBetween(first.departAt.date, second.departAt.date);
  if (Math.abs(dayCount ?? 0) > MAX_REPETITION_DAY_COUNT) return false;
  const isRouteCompatible =
    isCompatible(first.originName, second.originName) &&
    isCompatible(first.destinationName, second.destinationName);
  const isSameTime = !!first.departAt?.time && first.departAt.time === second.departAt?.time;
  return isRouteCompatible || (isSameTime && dayCount === 0);
}

/** Keeps the first occurrence that has a departure time, and fills its empty fields from the other. */
function mergeLegs(first: Leg, second: Leg): Leg {
  const prefersSecond = !first.fields.departAt?.time && !!second.fields.departAt?.time;
  const [leg, repetition] = prefersSecond ? [second, first] : [first, second];
  const knownEntries = Object.entries(leg.fields).filter(([, value]) => value !== null);
  const fields = { ...repetition.fields, ...Object.fromEntries(knownEntries) };
  const { departAt, arriveAt } = fields;
  const isOrdered =
    !departAt || !arriveAt || getStartTimestamp(departAt) <= getStartTimestamp(arriveAt);
  return { ...leg, fields: { ...fields, arriveAt: isOrdered ? arriveAt : null } };
}

/** When one flight's number is unreadable, each of the others may belong to a neighbouring leg. */
export function markUncertainFlightNumbers(legs: Leg[]): Leg[] {
  const hasMissingNumber = legs.some(
    ({ fields }) => fields.mode === 'flight' && fields.flightNumber === null,
  );
  return legs.map((leg) => {
    const sourceText = leg.fields.flightNumber;
    if (!hasMissingNumber || sourceText === null) return leg;
    const uncertainField = createUncertainField('flightNumber', sourceText);
    return { ...leg, uncertainFields: [...leg.uncertainFields, uncertainField] };
  });
}

/** Merges a leg's summary with its details, and sorts the legs by departure. */
export function buildItinerary(legs: Leg[]): Leg[] {
  const itinerary: Leg[] = [];
  for (const leg of legs) {
    const index = itinerary.findIndex((other) => isSameLeg(other, leg));
    if (index === -1) itinerary.push(leg);
    else itinerary[index] = mergeLegs(itinerary[index], leg);
  }
  const departures = itinerary.flatMap((leg) =>
    leg.fields.departAt?.time ? { leg, timestamp: getStartTimestamp(leg.fields.departAt) } : [],
  );
  // Without a time for every leg, the printed order is the better evidence.
  if (departures.length < itinerary.length) return itinerary;
  return departures
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ leg }) => leg);
}
