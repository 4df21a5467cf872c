import { getAlignmentOffset, getHeight, getHorizontalOverlap } from '@/extraction/layout/box';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

const MAX_ROW_DISTANCE = 3;
const MAX_GAP_IN_LINE_HEIGHTS = 2.5;
const MAX_COLUMN_COUNT = 12;
/** A label alone on its line may have an icon or punctuation around it. */
const MAX_LABEL_PADDING = 2;
const LEADING_SEPARATOR = /^[\s:#=·•.-]+/;

export interface LabelledValue<Value> {
  value: Value;
  labelLine: TextLine;
  valueLine: TextLine;
}

export interface LabelQuery<Value> {
  /** Without the `g` flag. */
  label: RegExp;
  /** Returns null when `text` is not a value for the label. */
  parseValue: (text: string, line: TextLine) => Value | null;
  /** The lines that may hold the label. The default is every line. */
  lines?: readonly TextLine[];
}

function findVerticalNeighbor(
  document: ScreenDocument,
  line: TextLine,
  direction: 1 | -1,
): TextLine | null {
  for (let distance = 1; distance <= MAX_ROW_DISTANCE; distance++) {
    const cells = document.rows[line.rowIndex + direction * distance]?.lines ?? [];
    const [neighbor] = cells
      .slice(0, MAX_COLUMN_COUNT)
      .filter((cell) => getHorizontalOverlap(cell, line) > 0)
      .sort((first, second) => getAlignmentOffset(first, line) - getAlignmentOffset(second, line));
    if (neighbor === undefined) continue;
    const maxGap = MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(line), getHeight(neighbor));
    return getVerticalGap(line, neighbor) <= maxGap ? neighbor : null;
  }
  return null;
}

function getVerticalGap(first: TextLine, second: TextLine): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

/** Returns the nearby line under `line` in the same column. */
export function findLineBelow(document: ScreenDocument, line: TextLine): TextLine | null {
  return findVerticalNeighbor(document, line, 1);
}

/** Returns the nearby line over `line` in the same column. */
export function findLineAbove(document: ScreenDocument, line: TextLine): TextLine | null {
  return findVerticalNeighbor(document, line, -1);
}

/** Returns the next cell to the right of `line`. */
export function findLineBeside(document: ScreenDocument, line: TextLine): TextLine | null {
  const nextLine = document.lines[line.index + 1];
  return nextLine?.rowIndex === line.rowIndex ? nextLine : null;
}

/** Returns the next cell to the left of `line`. */
export function findLineBefore(document: ScreenDocument, line: TextLine): TextLine | null {
  const previousLine = document.lines[line.index - 1];
  return previousLine?.rowIndex === line.rowIndex ? previousLine : null;
}

/** Returns the lines that can hold the value of a label that stands alone, most likely first. */
function listValueLines(document: ScreenDocument, label: TextLine): TextLine[] {
  const beside = findLineBeside(document, label);
  const below = findLineBelow(document, label);
  const above = findLineAbove(document, label);
  const isCaption =
    above !== null &&
    below !== null &&
    getVerticalGap(label, above) + getHeight(label) / 2 < getVerticalGap(label, below);
  const lines = isCaption ? [beside, above, below] : [beside, below, above];
  return lines.filter((line) => line !== null);
}

function readLabelledValue<Value>(
  document: ScreenDocument,
  labelLine: TextLine,
  { label, parseValue }: LabelQuery<Value>,
): LabelledValue<Value> | null {
  const match = label.exec(labelLine.text);
  if (match === null) return null;
  const suffix = labelLine.text.slice(match.index + match[0].length).replace(LEADING_SEPARATOR, '');
  if (suffix !== '') {
    const value = parseValue(suffix, labelLine);
    return value === null ? null : { value, labelLine, valueLine: labelLine };
  }
  const isAlone = match.index <= MAX_LABEL_PADDING;
  for (const valueLine of listValueLines(document, labelLine)) {
    // A label that ends a sentence is continued after it, never above it.
    if (!isAlone && valueLine.index < labelLine.index) continue;
    const value = parseValue(valueLine.text, valueLine);
    if (value !== null) return { value, labelLine, valueLine };
  }
  return null;
}

/** Returns the value of each occurrence of a label: after it, else beside, below or above it. */
export function findLabelledValues<Value>(
  document: ScreenDocument,
  query: LabelQuery<Value>,
): LabelledValue<Value>[] {
  return (query.lines ?? document.lines)
    .map((line) => readLabelledValue(document, line, query))
    .filter((result) => result !== null);
}

/** Returns the value of the first occurrence of a label that has one. */
export function findLabelledValue<Value>(
  document: ScreenDocument,
  query: LabelQuery<Value>,
): Value | null {
  for (const line of query.lines ?? document.lines) {
    const result = readLabelledValue(document, line, query);
    if (result !== null) return result.value;
  }
  return null;
}
