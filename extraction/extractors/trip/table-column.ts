import {
  findLineBelow,
  type LabelledValue,
  type LabelQuery,
} from '@/extraction/layout/labelled-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

const HEADER_ROW = /^[^\d,:!?]{12,100}$/;

/**
 * Reads a table whose narrow columns were recognised as one line: "Passenger Class Seat" over
 * "Ann Lee Economy 23A". Only the first and the last column can be told apart.
 */
export function findOuterColumnValues(
  document: ScreenDocument,
  { label, parseValue, lines = document.lines }: LabelQuery<string>,
): LabelledValue<string>[] {
  return lines.flatMap((labelLine) => {
    const match = HEADER_ROW.test(labelLine.text) ? label.exec(labelLine.text) : null;
    const valueLine = match && findLineBelow(document, labelLine);
    if (match === null || valueLine === null) return [];
    const isFirst = match.index === 0;
    const isLast = labelLine.text.endsWith(match[0]);
    if (isFirst === isLast) return [];
    const cells = valueLine.text.split(/[ /]/);
    const value = parseValue(cells[isFirst ? 0 : cells.length - 1], valueLine);
    return value !== null && /\d/.test(value) ? { value, labelLine, valueLine } : [];
  });
}
