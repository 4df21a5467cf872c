import type { LegOutline } from '@/extraction/extractors/trip/leg-outlines';
import {
  compareMentions,
  getRowDistance,
  type Mention,
} from '@/extraction/extractors/trip/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/schedule-mentions';
import { getCenterY } from '@/extraction/layout/box';

export type DateMention = ScheduleMention & { date: string };

export interface LegDates {
  departureDate: DateMention | null;
  arrivalDate: DateMention | null;
}

const MAX_ARRIVAL_ROW_DISTANCE = 3;
/** In image widths. At nearly equal distances, a date heads the time under it. */
const HEADING_TOLERANCE = 0.01;

function hasDate(mention: ScheduleMention | null): mention is DateMention {
  return !!mention?.date;
}

/** "Today" or "Friday" counts only when no calendar date is printed. */
function listDates(schedule: ScheduleMention[]): DateMention[] {
  const dates = schedule.filter(hasDate);
  const calendarDates = dates.filter(
    ({ dateForm }) => dateForm === 'monthName' || dateForm === 'numeric',
  );
  return calendarDates.length > 0 ? calendarDates : dates;
}

function getAnchor({ departure, flight, arrival, origin }: LegOutline): Mention | null {
  return departure ?? flight ?? arrival ?? origin;
}

/** Returns the first date of the nearest row in each direction, between the neighbouring legs. */
function findNearestDates(
  dates: DateMention[],
  anchors: (Mention | null)[],
  legIndex: number,
): Record<'above' | 'below', DateMention | undefined> {
  const [previousRow = -1, row = 0, nextRow = Infinity] = [-1, 0, 1].map(
    (offset) => anchors[legIndex + offset]?.line.rowIndex,
  );
  const datesAbove = dates.filter(
    ({ line }) => line.rowIndex > previousRow && line.rowIndex <= row,
  );
  return {
    above: datesAbove.find(({ line }) => line.rowIndex === datesAbove.at(-1)?.line.rowIndex),
    below: dates.find(({ line }) => line.rowIndex >= row && line.rowIndex < nextRow),
  };
}

/** An itinerary prints every leg the same way, so the first leg shows where the dates stand. */
function areDatesAbove(dates: DateMention[], anchors: (Mention | null)[]): boolean {
  const { above, below } = findNearestDates(dates, anchors, 0);
  const [anchor] = anchors;
  if (!above || !below || !anchor) return above !== undefined;
  if (!findNearestDates(dates, anchors, anchors.length - 1).below) return true;
  const getGap = ({ line }: Mention): number =>
    Math.abs(getCenterY(line) - getCenterY(anchor.line));
  return getGap(above) <= getGap(below) + HEADING_TOLERANCE;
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

/** The arrival's date stands to its time as the departure's date does to the departure time. */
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
      !mention.isRangeEnd &&
      (mention.role === 'arrival' || mention.line.rowIndex - arrival.line.rowIndex === rowOffset),
  );
  return date ?? null;
}

/** Returns the printed dates of each outline. */
export function findLegDates(outlines: LegOutline[], schedule: ScheduleMention[]): LegDates[] {
  const dates = listDates(schedule);
  const candidates = dates.filter(
    (date) => date.role !== 'arrival' && !outlines.some(({ arrival }) => arrival === date),
  );
  const anchors = outlines.map(getAnchor);
  const side = areDatesAbove(candidates, anchors) ? 'above' : 'below';
  const departureDates = outlines.map(({ departure }, index) => {
    if (hasDate(departure)) return departure;
    const date = findNearestDates(candidates, anchors, index)[side] ?? null;
    return date && side === 'above' ? findFirstOfPair(candidates, date, outlines[index]) : date;
  });
  // A trip's heading "25 - 29 Mar" dates its return.
  const rangeEnd = dates.find(({ isRangeEnd, time }) => isRangeEnd && time === null);
  const returnIndex = outlines.findIndex(
    ({ destination }, index) =>
      index > 0 && destination && destination.name === outlines[index - 1].origin?.name,
  );
  if (rangeEnd && returnIndex !== -1) departureDates[returnIndex] ??= rangeEnd;
  const unusedDates = dates.filter((date) => !departureDates.includes(date));
  return outlines.map((outline, index) => ({
    departureDate: departureDates[index],
    arrivalDate: findArrivalDate(outline, departureDates[index], unusedDates),
  }));
}
