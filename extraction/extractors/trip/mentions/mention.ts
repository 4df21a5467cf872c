import { getColumnHeading } from '@/extraction/extractors/trip/mentions/table-column';
import { getHeight } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore, findLineBelow } from '@/extraction/layout/neighbors';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

/** More than any itinerary has of one type. The limit keeps matching linear in the text length. */
export const MAX_MENTION_COUNT = 120;
const CONTEXT_LENGTH = 80;
const MAX_LABEL_LENGTH = 60;

/** The position of a value in the document. The span is in `paragraph.text`. */
export interface Mention extends TextSpan {
  paragraph: Paragraph;
  /** The line on which the value starts. */
  line: TextLine;
  /** The text just before and just after the value, in its paragraph. */
  prefix: string;
  suffix: string;
}

function createMention(paragraph: Paragraph, { index, endIndex }: TextSpan): Mention {
  return {
    paragraph,
    index,
    endIndex,
    line: locateOffset(paragraph, index).line,
    prefix: getPrefix(paragraph.text, index),
    suffix: paragraph.text.slice(endIndex, endIndex + CONTEXT_LENGTH),
  };
}

export function getPrefix(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

export function compareMentions(first: Mention, second: Mention): number {
  return first.line.index - second.line.index || first.index - second.index;
}

export function getRowDistance(first: Mention, second: Mention): number {
  return Math.abs(first.line.rowIndex - second.line.rowIndex);
}

/** Runs `parseParagraph` on each paragraph, and returns its results in reading order. */
export function collectMentions<Value extends TextSpan>(
  document: ScreenDocument,
  parseParagraph: (paragraph: Paragraph) => Value[],
): (Value & Mention)[] {
  const mentions: (Value & Mention)[] = [];
  for (const paragraph of document.paragraphs) {
    if (mentions.length === MAX_MENTION_COUNT) break;
    for (const value of parseParagraph(paragraph).slice(0, MAX_MENTION_COUNT - mentions.length)) {
      mentions.push({ ...value, ...createMention(paragraph, value) });
    }
  }
  return mentions.sort(compareMentions);
}

/** True when `label` is under `line` in a grid, and the next row is clearly further away or not in columns. */
export function isCaption({ rows }: ScreenDocument, line: TextLine, label: TextLine): boolean {
  const [valueCount, labelCount, nextCount] = [-1, 0, 1].map(
    (offset) => rows[label.rowIndex + offset]?.lines.length,
  );
  if (labelCount === 1) return false;
  if (labelCount > 2 && valueCount === labelCount && nextCount === 1) return true;
  const nextTop = rows.at(label.rowIndex + 1)?.lines[0].top ?? Infinity;
  return label.top - line.bottom + getHeight(label) / 2 < nextTop - label.bottom;
}

/** Returns the text of the label left of, under or over the value on `line`, or "" without one. */
export function findLabelText(
  document: ScreenDocument,
  line: TextLine,
  isLabelText: (text: string) => boolean,
): string {
  const isLabel = (label?: TextLine | null): label is TextLine =>
    !!label && label.text.length <= MAX_LABEL_LENGTH && isLabelText(label.text);
  const before = findLineBefore(document, line);
  if (isLabel(before)) return before.text;
  const below = findLineBelow(document, line);
  if (isLabel(below) && isCaption(document, line, below)) return below.text;
  const above = findLineAbove(document, line);
  return isLabel(above) ? getColumnHeading(document, above, line) : '';
}
