import { getHorizontalOverlap, getWidth } from '@/extraction/layout/box';
import {
  findLineBelow,
  type LabelledValue,
  type LabelQuery,
} from '@/extraction/layout/labelled-value';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

const HEADER = /^[^\d,:!?]{8,100}$/;
const SENTENCE_WORD = /\b(?:your?|my|the|an?|not|is|are|choose|select|change|add)\b/i;

/** Returns the cells of the next row that are under `header`. */
function listCells({ rows }: ScreenDocument, header: TextLine): TextLine[] {
  return (rows.at(header.rowIndex + 1)?.lines ?? []).filter(
    (cell) => getHorizontalOverlap(cell, header) > 0,
  );
}

/** Estimates the frame of the matched words from their offsets in `line`. */
function sliceLine(line: TextLine, { 0: text, index }: RegExpExecArray): TextLine {
  const characterWidth = getWidth(line) / line.text.length;
  const left = line.left + index * characterWidth;
  return { ...line, text, left, right: left + text.length * characterWidth };
}

/** Returns the words of `header` that are over `cell`, when it spans several columns. */
export function getColumnHeading(
  document: ScreenDocument,
  header: TextLine,
  cell: TextLine,
): string {
  const cells = listCells(document, header);
  if (cells.length < 2) return header.text;
  const words = [...header.text.matchAll(/\S+/g)].map((match) => sliceLine(header, match));
  return words
    .filter((word) => [cell, null].includes(findLineBelow(document, word)))
    .map(({ text }) => text)
    .join(' ');
}

/** When the values are one line too, only the first and the last column can be told apart. */
function getOuterWord(header: TextLine, label: RegExpExecArray, values: TextLine): string {
  const words = values.text.split(/[ /]/);
  // "Seat selection" over "1 cabin bag" is no table, so a first value needs a letter.
  if (label.index === 0) return /[a-z]/i.test(words[0]) ? words[0] : '';
  return header.text.endsWith(label[0]) ? words[words.length - 1] : '';
}

/** Reads a table whose headings were recognised as one line: "Passenger Class Seat". */
export function findColumnValues(
  document: ScreenDocument,
  { label, parseValue, lines = document.lines }: LabelQuery<string>,
): LabelledValue<string>[] {
  return lines.flatMap((labelLine) => {
    const match = HEADER.test(labelLine.text) ? label.exec(labelLine.text) : null;
    if (match === null || match[0] === labelLine.text || SENTENCE_WORD.test(labelLine.text))
      return [];
    const hasColumns = listCells(document, labelLine).length > 1;
    const valueLine = findLineBelow(document, hasColumns ? sliceLine(labelLine, match) : labelLine);
    if (valueLine === null) return [];
    const text = hasColumns ? valueLine.text : getOuterWord(labelLine, match, valueLine);
    const value = hasColumns || /\d/.test(text) ? parseValue(text, valueLine) : null;
    return value === null ? [] : { value, labelLine, valueLine };
  });
}
