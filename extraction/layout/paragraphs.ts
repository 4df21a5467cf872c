import { getCenterX, getHeight, getWidth } from '@/extraction/layout/box';
import { getCharacterWidth, joinText } from '@/extraction/layout/rows';
import type { Paragraph, TextLine, TextRow } from '@/extraction/layout/screen-document';
import { MONTH_NAME } from '@/extraction/parsers/dates/chrono-dates';
import { WEEKDAY_NAME } from '@/extraction/parsers/dates/weekday';
import { composePattern } from '@/extraction/parsers/pattern';

/** A line wraps when it and the next word would be at least this wide, in image widths. */
const MIN_WRAP_WIDTH = 0.58;
const MAX_GAP_IN_LINE_HEIGHTS = { wrappedText: 0.75, stackedDate: 1.6 };
const MAX_CHARACTER_WIDTH_RATIO = 1.25;
const MAX_HEIGHT_RATIO = 1.08;
const ALIGNMENT_TOLERANCE = 0.015;
/** Limits the search for the line above, which keeps grouping linear. */
const MAX_LOOKBEHIND_LINES = 4;

const DAY_NUMBER = /\d\d?(?:st|nd|rd|th)?/;
const NAME_OVER_DAY = composePattern`(?:${WEEKDAY_NAME}|${MONTH_NAME})\n${DAY_NUMBER}`;
const DAY_OVER_MONTH = composePattern`(?:${WEEKDAY_NAME} )?${DAY_NUMBER}\n${MONTH_NAME}(?: \d{4})?`;
const STACKED_DATE = composePattern`^(?:${NAME_OVER_DAY}|${DAY_OVER_MONTH})$`;
const SENTENCE_END = /[.!?:]$/;
const LIST_ITEM_OR_LABEL = /^(?:[•·*▪◦☐□✓-] |\d{1,2}[.)] |[a-z][a-z -]{1,18}: )/i;

function getRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}

// Some recognisers fit the frame to the glyphs, so one font can give different heights.
function isSameFont(upper: TextLine, lower: TextLine): boolean {
  const widthRatio = getRatio(getCharacterWidth(upper), getCharacterWidth(lower));
  const heightRatio = getRatio(getHeight(upper), getHeight(lower));
  if (heightRatio < MAX_HEIGHT_RATIO)
    return widthRatio < MAX_CHARACTER_WIDTH_RATIO || lower.text.length < 12;
  return (
    widthRatio < (lower.text.length < 12 ? MAX_CHARACTER_WIDTH_RATIO : MAX_HEIGHT_RATIO) &&
    heightRatio > 1.2
  );
}

function isAligned(upper: TextLine, lower: TextLine): boolean {
  const indent = lower.left - upper.left;
  if (Math.abs(indent) < ALIGNMENT_TOLERANCE) return true;
  if (Math.abs(getCenterX(upper) - getCenterX(lower)) < ALIGNMENT_TOLERANCE) return true;
  return indent > 0 && indent < 4 * getCharacterWidth(upper) && LIST_ITEM_OR_LABEL.test(upper.text);
}

/** Posters and calendar badges print the parts of a date on separate lines. */
function isStackedDate(upper: TextLine, lower: TextLine): boolean {
  return (
    upper.text.length + lower.text.length < 24 && STACKED_DATE.test(`${upper.text}\n${lower.text}`)
  );
}

function isContinuation(upper: TextLine, lower: TextLine): boolean {
  const lineHeight = Math.max(getHeight(upper), getHeight(lower));
  const gap = (lower.top - upper.bottom) / lineHeight;
  if (gap > MAX_GAP_IN_LINE_HEIGHTS.stackedDate) return false;
  if (upper.rowIndex === lower.rowIndex || !isAligned(upper, lower)) return false;
  if (isStackedDate(upper, lower)) return true;
  const firstWordLength = `${lower.text} `.indexOf(' ');
  const unwrappedWidth = getWidth(upper) + (firstWordLength + 2) * getCharacterWidth(upper);
  return (
    gap <= MAX_GAP_IN_LINE_HEIGHTS.wrappedText &&
    unwrappedWidth > Math.max(MIN_WRAP_WIDTH, getWidth(lower)) &&
    isSameFont(upper, lower) &&
    !SENTENCE_END.test(upper.text.slice(-1)) &&
    !LIST_ITEM_OR_LABEL.test(lower.text)
  );
}

function createParagraph(lines: TextLine[]): Paragraph {
  const { left, top, right, bottom, relativeHeight } = lines[0];
  const paragraph = { text: joinText(lines, ' '), lines, left, top, right, bottom, relativeHeight };
  for (const line of lines) {
    paragraph.left = Math.min(paragraph.left, line.left);
    paragraph.right = Math.max(paragraph.right, line.right);
    paragraph.bottom = line.bottom;
  }
  return paragraph;
}

/** Joins wrapped lines. A line that ends a sentence also ends its paragraph. */
export function groupParagraphs(rows: TextRow[]): Paragraph[] {
  const groups: TextLine[][] = [];
  for (const line of rows.flatMap(({ lines }) => lines)) {
    const group = groups
      .slice(-MAX_LOOKBEHIND_LINES)
      .find((lines) => isContinuation(lines[lines.length - 1], line));
    if (group) group.push(line);
    else groups.push([line]);
  }
  return groups.map(createParagraph);
}

/** Returns the line that holds the character at `offset` in the paragraph's text. */
export function findLineAtOffset({ lines }: Paragraph, offset: number): TextLine {
  let endOffset = 0;
  return lines.find(({ text }) => (endOffset += text.length + 1) > offset) ?? lines[0];
}
