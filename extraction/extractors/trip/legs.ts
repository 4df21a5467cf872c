import { chooseBookingReferences, choosePassengerName } from '@/extraction/extractors/trip/booking';
import { choosePart, createChoice, type TripChoices } from '@/extraction/extractors/trip/choice';
import { markForeignTimes } from '@/extraction/extractors/trip/foreign-zone';
import { chooseDetails } from '@/extraction/extractors/trip/leg-details';
import {
  resolveAirport,
  resolveAirportCode,
  resolveStation,
} from '@/extraction/extractors/trip/leg-endpoints';
import {
  EMPTY_OUTLINE,
  findLegOutlines,
  findOwningLeg,
  type LegOutline,
} from '@/extraction/extractors/trip/leg-outlines';
import { chooseSchedule } from '@/extraction/extractors/trip/leg-schedule';
import { isSameLocation } from '@/extraction/extractors/trip/locations';
import {
  findBarcodeLegs,
  type BarcodeLeg,
} from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { getRowOffset } from '@/extraction/extractors/trip/position';
import {
  createModeWordCounter,
  type TripDocument,
} from '@/extraction/extractors/trip/trip-document';

/** Pairs each leg of a barcode with the outline that describes it. A pass shows its first leg. */
function matchOutlines(barcodeLegs: BarcodeLeg[], outlines: LegOutline[]): LegOutline[] {
  const matches = barcodeLegs.map(({ flightNumber, originCode }) =>
    outlines.find(
      ({ flight, route }) =>
        flight.selected?.value === flightNumber || route.selected?.origin?.code === originCode,
    ),
  );
  if (!matches.some(Boolean)) matches[0] = outlines[0];
  return matches.map((outline) => outline ?? EMPTY_OUTLINE);
}

/** Among flights, a leg without a flight number is a train, coach or ferry if the rows at its start say so. */
function chooseLegMode(
  { mode, paragraphs, flightNumbers }: TripDocument,
  { flight, startRows }: LegOutline,
): TripDocument['mode'] {
  if (flightNumbers.length === 0 || flight.selected) return mode;
  const countWords = createModeWordCounter(
    paragraphs.filter(({ lines }) => Math.abs(lines[0].rowIndex - startRows[0]) <= 1),
  );
  return (
    (['train', 'coach', 'ferry'] as const).find((name) => countWords(name) > countWords(mode)) ??
    mode
  );
}

function isReturnLeg({ route }: LegOutline, previous?: LegOutline): boolean {
  const [destination, origin] = [route.selected?.destination, previous?.route.selected?.origin];
  return !!destination && !!origin && isSameLocation(destination, origin);
}

/** A summary of connecting flights times only the whole journey, so its arrival is a later leg's. */
function hasFinalArrival(
  { locations }: TripDocument,
  { times, route }: LegOutline,
  next?: LegOutline,
): boolean {
  const [end, destination] = [times.selected?.end, route.selected?.destination];
  if (!end || !destination || next?.times.selected !== null) return false;
  return !locations.some(
    (other) => Math.abs(getRowOffset(other, end)) <= 1 && isSameLocation(other, destination),
  );
}

/** Returns at least one leg, in reading order. A barcode outranks text for the fields that it holds. */
export function chooseLegs(document: TripDocument): TripChoices[] {
  const { timeZone } = document.input;
  const barcodeLegs = findBarcodeLegs(document);
  const textOutlines = findLegOutlines(document);
  const outlines = barcodeLegs.length > 0 ? matchOutlines(barcodeLegs, textOutlines) : textOutlines;
  const modes = outlines.map((outline) => chooseLegMode(document, outline));
  const startRows = outlines.map((outline) => outline.startRows[0]);
  const references = chooseBookingReferences(document, startRows);
  const passengerName = choosePassengerName(document);
  // When one flight's number is unreadable, each of the others may belong to a neighbouring leg.
  const hasMissingNumber = outlines.some(
    ({ flight }, index) => !flight.selected && modes[index] === 'flight',
  );

  const legs: TripChoices[] = [];
  for (const [index, outline] of outlines.entries()) {
    const [mode, barcode] = [modes[index], barcodeLegs.at(index)];
    const resolveEnd = mode === 'flight' ? resolveAirport : resolveStation;
    const [origin, destination] = (['origin', 'destination'] as const).map((end) =>
      barcode
        ? resolveAirportCode(barcode[`${end}Code`])
        : resolveEnd(outline.route, end, timeZone),
    );
    const { start, end } = outline.times.selected ?? {};
    const overlandTimeZone = mode === 'flight' ? null : destination.timeZone;
    const knownTimeZone = origin.timeZone ?? start?.phrase.timeZone ?? overlandTimeZone;
    const originTimeZone = knownTimeZone ?? timeZone;
    const previous = isReturnLeg(outline, outlines[index - 1]) ? undefined : legs.at(-1);
    const details = chooseDetails({ ...document, mode }, outlines, outline);
    const schedule = chooseSchedule(document, {
      ...outline,
      boarding: document.times.find(
        (time) => time.role === 'boarding' && findOwningLeg(document, outlines, time) === outline,
      ),
      barcodeDate: barcode?.date,
      hasGate: !!details.gate?.value,
      originTimeZone,
      destinationTimeZone: destination.timeZone ?? end?.phrase.timeZone ?? originTimeZone,
      previousEnd: previous?.arriveAt?.value ?? previous?.departAt?.value,
    });
    const flightNumber = choosePart(outline.flight, ({ flight }) => flight?.flightNumber);
    flightNumber.isUncertain ||= hasMissingNumber;
    legs.push({
      ...details,
      ...(knownTimeZone ? schedule : markForeignTimes(document, schedule)),
      ...(hasFinalArrival(document, outline, outlines[index + 1]) && { arriveAt: undefined }),
      mode: createChoice(mode, document.isModeUncertain),
      originCode: origin.code,
      originName: origin.name,
      destinationCode: destination.code,
      destinationName: destination.name,
      flightNumber: barcode ? createChoice(barcode.flightNumber) : flightNumber,
      seat: barcode?.seat ? createChoice(barcode.seat) : details.seat,
      bookingReference: barcode?.bookingReference
        ? createChoice(barcode.bookingReference)
        : references[index],
      passengerName: barcode ? choosePassengerName(document, barcode.passengerName) : passengerName,
    });
  }
  return legs;
}
