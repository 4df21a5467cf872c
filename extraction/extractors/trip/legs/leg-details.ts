import { listRowIndexes, type LegOutline } from '@/extraction/extractors/trip/legs/leg-outlines';
import type { FlightMention } from '@/extraction/extractors/trip/mentions/flight-mentions';
import { isCaption } from '@/extraction/extractors/trip/mentions/mention';
import { findColumnValues } from '@/extraction/extractors/trip/mentions/table-column';
import {
  DETAIL_QUERIES,
  type DetailName,
} from '@/extraction/extractors/trip/parsers/detail-parsers';
import { getCenterX } from '@/extraction/layout/box';
import { findLabelledValues, type LabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

type LegDetails = Record<DetailName, string | null>;

const ARRIVAL_HEADING = /^arriv\w+/i;
/** "Heathrow T5" has no label. */
const TERMINAL_SUFFIX = /^[ ,()-]{1,3}T(\d)\b/i;
const UNLABELLED_FORMS = { gate: /^[a-h]\d\d$/i, seat: /^[1-6]\d[a-f]$/i };
/** Smaller text of that form is a road's number on a map. */
const MIN_VALUE_HEIGHT = 0.75;
const MAX_ARRIVAL_ROW_DISTANCE = 2;

/** Returns the index of the leg whose flight is named on the row of `line`, else of the leg above. */
export function findLegIndex(
  outlines: LegOutline[],
  flights: FlightMention[],
  line: TextLine,
): number {
  const rowFlight = flights.find((flight) => flight.line.rowIndex === line.rowIndex);
  const namedIndex = outlines.findIndex(
    ({ flight }) => flight && flight.flightNumber === rowFlight?.flightNumber,
  );
  if (namedIndex !== -1) return namedIndex;
  const startedLegs = outlines.filter(
    (outline) => Math.min(...listRowIndexes(outline)) <= line.rowIndex,
  );
  return Math.max(0, startedLegs.length - 1);
}

/** True for a gate or terminal in the destination's column or just under the destination. */
function isAtDestination(
  document: ScreenDocument,
  outline: LegOutline,
  name: DetailName,
  { labelLine, valueLine }: LabelledValue<string>,
): boolean {
  if (name === 'seat') return false;
  if (ARRIVAL_HEADING.test(labelLine.text)) return true;
  const [start, end] = [
    outline.origin ?? outline.departure,
    outline.destination ?? outline.arrival,
  ];
  if (!start || !end || start.paragraph === end.paragraph) return false;
  const rowLines = document.rows[labelLine.rowIndex].lines;
  const rowOffset = labelLine.rowIndex - end.line.rowIndex;
  if (start.line.rowIndex === end.line.rowIndex) {
    const isRepeated =
      rowLines.find(({ text }) => DETAIL_QUERIES[name].label.test(text)) !== labelLine;
    const isAlone = rowLines.length === 1 && labelLine === valueLine && rowOffset > 0;
    return getCenterX(labelLine) > 0.6 && (isRepeated || isAlone);
  }
  const isUnderDestination = rowOffset >= 0 && rowOffset <= MAX_ARRIVAL_ROW_DISTANCE;
  return (
    isUnderDestination &&
    labelLine === valueLine &&
    /terminal|plat/i.test(labelLine.text) &&
    !/seat|board/i.test(document.rows[labelLine.rowIndex].text)
  );
}

function findValues(document: ScreenDocument, name: DetailName): LabelledValue<string>[] {
  const { label, parseValue, parseSentence } = DETAIL_QUERIES[name];
  const paragraphs = document.paragraphs.filter(({ text }) => label.test(text));
  const sentenceValues = paragraphs.flatMap(({ text, lines }) => {
    const value = parseSentence?.(text) ?? null;
    const line = lines.find((candidate) => label.test(candidate.text)) ?? lines[0];
    return value === null ? [] : { value, labelLine: line, valueLine: line };
  });
  const lines = paragraphs.flatMap((paragraph) => paragraph.lines);
  const query = { label, parseValue, lines };

  // A gate that is not announced yet is blank, and the value over its label is another field's.
  const labelledValues = findLabelledValues(document, query).filter(
    ({ labelLine, valueLine }) =>
      valueLine.rowIndex >= labelLine.rowIndex || isCaption(document, valueLine, labelLine),
  );
  return [...sentenceValues, ...labelledValues, ...findColumnValues(document, query)];
}

/** Recognition often loses a pass's small labels, but a flight's gate and seat have distinct forms. */
function findUnlabelledValue(
  { lines, text }: ScreenDocument,
  name: 'gate' | 'seat',
  details: LegDetails,
): string | null {
  if (DETAIL_QUERIES[name].label.test(text)) return null;
  const values = lines
    .filter(
      (line) => UNLABELLED_FORMS[name].test(line.text) && line.relativeHeight >= MIN_VALUE_HEIGHT,
    )
    .map((line) => line.text.toUpperCase())
    .filter((value) => !Object.values(details).includes(value));
  return values.length === 1 ? values[0] : null;
}

/** Returns the departure gate, the departure terminal and the seat of each outline. */
export function findLegDetails(
  document: ScreenDocument,
  outlines: LegOutline[],
  flights: FlightMention[],
): LegDetails[] {
  const details = outlines.map(({ origin }): LegDetails => ({
    gate: null,
    seat: null,
    terminal: TERMINAL_SUFFIX.exec(origin?.suffix ?? '')?.[1] ?? null,
  }));
  for (const name of ['gate', 'seat', 'terminal'] as const) {
    for (const result of findValues(document, name)) {
      const legIndex = findLegIndex(outlines, flights, result.valueLine);
      if (isAtDestination(document, outlines[legIndex], name, result)) continue;
      details[legIndex][name] ??= result.value;
    }
  }
  if (outlines.length === 1 && flights.length > 0) {
    details[0].seat ??= findUnlabelledValue(document, 'seat', details[0]);
    if (details[0].seat !== null)
      details[0].gate ??= findUnlabelledValue(document, 'gate', details[0]);
  }
  return details;
}
