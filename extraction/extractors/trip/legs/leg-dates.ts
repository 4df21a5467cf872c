import type { LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import { getRowDistance, type Mention } from '@/extraction/extractors/trip/mentions/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/mentions/schedule-mentions';
import { getCenterY } from '@/extraction/layout/box';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';

type DateMention = ScheduleMention & { date: string };
type Side = 'above' | 'below';

export interface LegDates {
  departureDate: DateMention | null;
  arrivalDate: DateMention | null;
}

/** The nearest dates on each side of a leg's departure. */
interface NearestDates extends Record<Side, DateMention | undefined> {
  anchor: Mention | null;
}

const MAX_ARRIVAL_ROW_DISTANCE = 3;
/** In image widths. At nearly equal distances, a date heads the time under it. */
const HEADING_TOLERANCE = 0.01;

function hasDate(mention: ScheduleMention | null): mention is DateMention {
  return !!mention?.date;
}

/** Returns the dates that pass `isPreferred`, or all of them when none does. */
function preferDates(
  dates: DateMention[],
  isPreferred: (date: DateMention) => boolean,
): DateMention[] {
  return dates.some(isPreferred) ? dates.filter(isPreferred) : dates;
}

/** Searches between the neighbouring legs. Of two dates on one row, the first is the departure's. */
function findNearestDates(dates: DateMention[], outlines: LegOutline[]): NearestDates[] {
  const anchors = outlines.map(
    ({ departure, flight, arrival, origin }) => departure ?? flight ?? arrival ?? origin,
  );
  return anchors.map((anchor, index) => {
    const [previousRow = -1, row = 0, nextRow = Infinity] = [-1, 0, 1].map(
      (offset) => anchors[index + offset]?.line.rowIndex,
    );
    const datesAbove = dates.filter(
      ({ line }) => line.rowIndex > previousRow && line.rowIndex <= row,
    );
    return {
      anchor,
      above: datesAbove.find(({ line }) => line.rowIndex === datesAbove.at(-1)?.line.rowIndex),
      below: dates.find(({ line }) => line.rowIndex >= row && line.rowIndex < nextRow),
    };
  });
}

/** True when every leg has a date on `side`, at the same distance. */
function isRegular(legs: NearestDates[], side: Side): boolean {
  const distances = legs.map(
    (leg) => leg.anchor && leg[side] && getRowDistance(leg.anchor, leg[side]),
  );
  return distances.every((distance) => typeof distance === 'number' && distance === distances[0]);
}

/** An itinerary prints every leg the same way, so one side holds the dates of all departures. */
function findDateSide(legs: NearestDates[], hasTrailingDate: boolean): Side {
  const [{ anchor, above, below }] = legs;
  if (!anchor || !above) return 'below';
  if (!below || !hasTrailingDate) return 'above';
  const regularSides = (['above', 'below'] as const).filter((side) => isRegular(legs, side));
  if (regularSides.length === 1) return regularSides[0];
  const getGap = ({ line }: Mention): number =>
    Math.abs(getCenterY(line) - getCenterY(anchor.line));
  return getGap(above) <= getGap(below) + HEADING_TOLERANCE ? 'above' : 'below';
}

/** Two dates over two times are a table that was read cell by cell, so the first is the departure's. */
function findFirstOfPair(
  dates: DateMention[],
  date: DateMention,
  { departure, arrival }: LegOutline,
): DateMention {
  const previous = dates[dates.indexOf(date) - 1];
  if (!previous || !departure || !arrival) return date;
  const isTable = [previous, date, departure].every(
    (mention, index) => getRowDistance(mention, arrival) === 3 - index,
  );
  return isTable ? previous : date;
}

/** True when `outlines[index]` goes back to where the leg before it started. */
export function isReturnLeg(outlines: LegOutline[], index: number): boolean {
  const { destination } = outlines[index];
  return destination !== null && destination.name === outlines[index - 1]?.origin?.name;
}

function findDepartureDates(outlines: LegOutline[], dates: DateMention[]): (DateMention | null)[] {
  const candidates = preferDates(
    dates.filter(
      (date) => date.role !== 'arrival' && !outlines.some(({ arrival }) => arrival === date),
    ),
    ({ endDate }) => endDate === null,
  );
  const lastTime = outlines.at(-1)?.arrival ?? outlines.at(-1)?.departure;
  const hasTrailingDate = dates.some(({ line }) => line.rowIndex >= (lastTime?.line.rowIndex ?? 0));
  const nearestDates = findNearestDates(candidates, outlines);
  const side = findDateSide(nearestDates, hasTrailingDate);
  // A heading such as "25 - 29 Mar" dates a return that prints no date.
  const rangeEnd = dates.find(({ isRangeEnd, time }) => isRangeEnd && time === null) ?? null;
  return outlines.map((outline, index) => {
    if (hasDate(outline.departure)) return outline.departure;
    const date = nearestDates[index][side];
    if (date) return findFirstOfPair(candidates, date, outline);
    return isReturnLeg(outlines, index) ? rangeEnd : null;
  });
}

/** The arrival's date has the same row offset from its time as the departure's date has. */
function findArrivalDate(
  { departure, arrival }: LegOutline,
  departureDate: DateMention | null,
  unusedDates: DateMention[],
): DateMention | null {
  if (arrival === null || hasDate(arrival)) return arrival;
  const rowOffset =
    departure && departureDate && departureDate.line.rowIndex - departure.line.rowIndex;
  const date = unusedDates.find(
    (mention) =>
      getRowDistance(mention, arrival) <= MAX_ARRIVAL_ROW_DISTANCE &&
      mention.endDate === null &&
      (mention.role === 'arrival' || mention.line.rowIndex - arrival.line.rowIndex === rowOffset),
  );
  return date ?? null;
}

/** Returns the printed dates of each outline. */
export function findLegDates(outlines: LegOutline[], schedule: ScheduleMention[]): LegDates[] {
  // "Today" or "Friday" counts only when no calendar date is printed.
  const dates = preferDates(schedule.filter(hasDate), ({ dateForm }) => isCalendarForm(dateForm));
  const departureDates = findDepartureDates(outlines, dates);
  const unusedDates = dates.filter((date) => !departureDates.includes(date));
  return outlines.map((outline, index) => ({
    departureDate: departureDates[index],
    arrivalDate: findArrivalDate(outline, departureDates[index], unusedDates),
  }));
}
