import { findAirport } from '@/extraction/airports/airport-table';
import { hasLabel } from '@/extraction/entities/labels';
import { chooseSide, createChoice, type TripChoices } from '@/extraction/extractors/trip/choice';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import { chooseDetails } from '@/extraction/extractors/trip/details';
import { EMPTY_LEG, findLegs, mergeLegs, type Leg } from '@/extraction/extractors/trip/legs';
import { createSingle, listEnds, SIDES, type Side } from '@/extraction/extractors/trip/pairs';
import {
  findBarcodeLegs,
  type BarcodeLeg,
} from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { chooseSchedule } from '@/extraction/extractors/trip/schedule';
import {
  isJourneyUncertain,
  markDatesUncertain,
} from '@/extraction/extractors/trip/schedule-check';
import { assignToLegs } from '@/extraction/extractors/trip/selection';
import { findRouteTimeZone } from '@/extraction/extractors/trip/time-zones';
import {
  countModeWords,
  type Mode,
  type TripDocument,
} from '@/extraction/extractors/trip/trip-document';

const MAX_SCORE_GAP = 6;

/** Pairs each leg of a barcode with the printed leg that describes it. A pass shows its first leg. */
function matchBarcodes(barcodes: BarcodeLeg[], legs: Leg[]): Leg[] {
  const matches = barcodes.map(({ flightNumber, originCode }) =>
    legs.find(
      ({ flight, route }) => flight.value === flightNumber || route.start?.code === originCode,
    ),
  );
  if (!matches.some(Boolean)) matches[0] = legs[0];
  return barcodes.length > 0 ? matches.map((leg) => leg ?? EMPTY_LEG) : legs;
}

/** A barcode outranks text for the fields that it holds, but has only 20 characters of a name. */
function applyBarcode(choices: TripChoices, { date: _, ...fields }: BarcodeLeg): TripChoices {
  const printedName = choices.passengerName?.value?.toLowerCase();
  if (fields.passengerName?.split(' ').every((word) => printedName?.includes(word.toLowerCase())))
    fields.passengerName = null;
  const entries = Object.entries(fields).flatMap(([name, value]) =>
    value ? [[name, createChoice(value)]] : [],
  );
  return { ...choices, ...Object.fromEntries(entries) };
}

/** Among flights, a leg without a flight number is a train, coach or ferry if its route says so. */
function findOverlandMode({ flights }: TripDocument, { flight, route }: Leg): Mode | undefined {
  if (flights.length === 0 || flight.start || !route.start) return;
  const wordCounts = countModeWords([route.start.paragraph]);
  return (['train', 'coach', 'ferry'] as const).find((mode) => wordCounts[mode] > 0);
}

function chooseRoute(selection: Leg['route']): TripChoices {
  // Any proper name is a candidate, so only the close competitors are worth suggesting.
  const candidates = selection.candidates.filter(
    ({ score }) => score > selection.score - MAX_SCORE_GAP,
  );
  const route = { ...selection, candidates };
  const [origin, destination] = SIDES.map((side) => {
    const name = chooseSide(route, side, (end) => end.name);
    const code = chooseSide(route, side, (end) =>
      end.airports.length === 1 ? end.value : end.code,
    );
    if (code.value === null)
      code.suggestions.unshift(...(route[side]?.airports ?? []).map((item) => item.code));
    else name.isUncertain = false;
    return { name, code };
  });
  return {
    originName: origin.name,
    originCode: origin.code,
    destinationName: destination.name,
    destinationCode: destination.code,
  };
}

/** Returns at least one leg, in reading order. */
export function chooseJourneys(document: TripDocument): TripChoices[] {
  const barcodes = findBarcodeLegs(document);
  const legs = matchBarcodes(barcodes, mergeLegs(findLegs(document)));
  const anchors = legs.map(({ times, flight, route }) => [times, flight, route].flatMap(listEnds));
  const details = chooseDetails(document, legs);
  const boardingTimes = document.times.filter((time) => hasLabel(time, 'boarding'));
  const boardings = assignToLegs({}, DECISIONS.boarding, anchors, boardingTimes.map(createSingle));
  // When one flight's number is unreadable, each of the others may belong to a neighbouring leg.
  const lacksNumber = legs.some((leg) => !leg.flight.value && !findOverlandMode(document, leg));

  const journeys: TripChoices[] = [];
  for (const [index, { times, days, flight, route }] of legs.entries()) {
    const barcode = barcodes.at(index);
    const flightNumber = { ...chooseSide(flight), ...(lacksNumber && { isUncertain: true }) };
    const printed = { ...details[index], ...chooseRoute(route), flightNumber };
    const choices: TripChoices = barcode ? applyBarcode(printed, barcode) : printed;
    const findTimeZone = (side: Side, code?: string | null): string | undefined =>
      findAirport(code ?? '')?.timeZone ?? findRouteTimeZone(route, side, document.input.timeZone);
    const isReturn = route.end && route.end.value === legs[index - 1]?.route.start?.value;
    const previous = isReturn ? undefined : journeys.at(-1);
    const schedule = chooseSchedule(document, {
      times,
      days,
      startTimeZone: findTimeZone('start', choices.originCode?.value),
      endTimeZone: findTimeZone('end', choices.destinationCode?.value),
      boarding: boardings[index].start,
      barcodeDate: barcode?.date,
      hasGate: !!choices.gate?.value,
      previousEnd: previous?.arriveAt?.value ?? previous?.departAt?.value,
    });
    // A summary of connecting flights times only the whole journey, so its arrival is a later leg's.
    if (legs[index + 1]?.times.value === null && Number(route.features.endDistance) > 1)
      delete schedule.arriveAt;
    const mode = findOverlandMode(document, legs[index]);
    const overland = mode && {
      mode: createChoice(mode),
      originCode: undefined,
      destinationCode: undefined,
    };
    journeys.push({ ...choices, ...schedule, ...overland });
  }
  // Likewise for an unreadable day.
  const lacksDay = journeys.some(
    ({ departAt }, index) => legs[index].times.start && !departAt?.value,
  );
  return journeys.map((choices, index) =>
    lacksDay || isJourneyUncertain(document, legs[index], choices)
      ? markDatesUncertain(choices)
      : choices,
  );
}
