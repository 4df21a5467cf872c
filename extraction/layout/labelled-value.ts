import { getHeight, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow, findLineBeside } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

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
