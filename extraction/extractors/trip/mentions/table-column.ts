import { getHorizontalOverlap } from '@/extraction/layout/box';
import type { LabelledValue, LabelQuery } from '@/extraction/layout/labelled-value';
import { CELL_SEPARATOR } from '@/extraction/layout/line-repair';
import { findLineBelow } from '@/extraction/layout/neighbors';
import { sliceBox } from '@/extraction/layout/rows';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { countWords } from '@/extraction/layout/word-count';

const HEADER = /^[^\d,:!?]{8,100}$/;
const OPTIONAL_COLUMN = /gate|plat|track|bay|stand|term/i;
const SENTENCE_WORD = /\b(?:your?|my|the|an?|not|is|are|choose|select|change|add)\b/i;

/** Returns the cells of the next row that are under `header`. */
function listCells({ rows }: ScreenDocument, header: TextLine): TextLine[] {
  return (rows.at(header.rowIndex + 1)?.lines ?? []).filter(
    (cell) => getHorizontalOverlap(cell, header) > 0,
  );
}

/** Returns the words of `header` that are over `cell`, when it spans several columns. */
export function getColumnHeading(
  document: ScreenDocument,
  header: TextLine,
  cell: TextLine,
): string {
  const cells = listCells(document, header);
  if (cells.length < 2) return header.text;
  const words = [...header.text.matchAll(/\S+/g)].map((match) =>
    sliceBox(header, match.index, match[0]),
  );
  return words
    .filter((word) => [cell, null].includes(findLineBelow(document, word)))
    .map(({ text }) => text)
    .join(' ');
}

/** Reads values that are one line too: by index when each heading has one, else only the first and last. */
function getMergedValue(header: TextLine, label: RegExpExecArray, values: TextLine): string {
  const cells = values.text.split(CELL_SEPARATOR);
  if (cells.length === countWords(header.text))
    return cells[countWords(header.text.slice(0, label.index)) - 1];
  // A gate or terminal is often blank, and the outer word is then another column's.
  if (OPTIONAL_COLUMN.test(label[0])) return '';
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
    const valueLine = findLineBelow(
      document,
      hasColumns ? sliceBox(labelLine, match.index, match[0]) : labelLine,
    );
    if (valueLine === null) return [];
    const text = hasColumns ? valueLine.text : getMergedValue(labelLine, match, valueLine);
    const value = hasColumns || /\d/.test(text) ? parseValue(text, valueLine) : null;
    return value === null ? [] : { value, labelLine, valueLine };
  });
}
