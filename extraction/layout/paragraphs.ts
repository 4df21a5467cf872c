import {
  ALIGNMENT_TOLERANCE,
  getCenterX,
  getHeight,
  getSizeRatio,
  getWidth,
} from '@/extraction/layout/box';
import { getCharacterWidth, joinText } from '@/extraction/layout/rows';
import type { Paragraph, TextLine, TextRow } from '@/extraction/layout/screen-document';
import { MONTH_NAME } from '@/extraction/parsers/dates/chrono-dates';
import { WEEKDAY_NAME } from '@/extraction/parsers/dates/weekday';
import { composePattern } from '@/extraction/parsers/pattern';

/** A line wraps when it and the next word would be at least this wide, in image widths. */
const MIN_WRAP_WIDTH = 0.58;
const MAX_GAP_IN_LINE_HEIGHTS = { wrappedText: 0.75, splitDate: 2 };
const MAX_SIZE_RATIO = { equal: 1.08, similar: 1.25, withDescenders: 1.45 };
/** The mean character width of a shorter line depends on its letters more than on its font. */
const MIN_MEASURABLE_LENGTH = 12;
/** Limits the search for the line above, which keeps grouping linear. */
const MAX_LOOKBEHIND_LINES = 4;

const DAY_NUMBER = /\d\d?(?:st|nd|rd|th)?/;
const NAME_OVER_DAY = composePattern`(?:${WEEKDAY_NAME}|${MONTH_NAME})\n${DAY_NUMBER}`;
const DAY_OVER_MONTH = composePattern`(?:${WEEKDAY_NAME} )?${DAY_NUMBER}\n${MONTH_NAME}(?: \d{4})?`;
const SPLIT_DATE = composePattern`^(?:${NAME_OVER_DAY}|${DAY_OVER_MONTH})$`;
const SENTENCE_END = /[.!?:]$/;
/** Two times with only a space between them are cells of a table. */
const TABLE_ROW_END = /:\d\d(?: ?[ap]m)? \d\d?:\d\d(?: ?[ap]m)?$/i;
const LIST_ITEM_OR_LABEL = /^(?:[•·*▪◦☐□✓-] |\d{1,2}[.)] |[a-z][a-z -]{1,18}: )/i;

// Some recognisers fit the frame to the glyphs, so one font can give different heights.
function isSameFont(upper: TextLine, lower: TextLine): boolean {
  const widthRatio = getSizeRatio(getCharacterWidth(upper), getCharacterWidth(lower));
  const heightRatio = getSizeRatio(getHeight(upper), getHeight(lower));
  const isShort = lower.text.length < MIN_MEASURABLE_LENGTH;
  if (heightRatio < MAX_SIZE_RATIO.equal) return isShort || widthRatio < MAX_SIZE_RATIO.similar;
  if (isShort && heightRatio > MAX_SIZE_RATIO.withDescenders) return false;
  // Another font size changes the width as much as the height.
  const isOnlyHeightDifferent = heightRatio > MAX_SIZE_RATIO.equal * widthRatio;
  return isOnlyHeightDifferent && widthRatio < MAX_SIZE_RATIO[isShort ? 'similar' : 'equal'];
}

function isAligned(upper: TextLine, lower: TextLine): boolean {
  const indent = lower.left - upper.left;
  if (Math.abs(indent) < ALIGNMENT_TOLERANCE) return true;
  if (Math.abs(getCenterX(upper) - getCenterX(lower)) < ALIGNMENT_TOLERANCE) return true;
  return indent > 0 && indent < 4 * getCharacterWidth(upper) && LIST_ITEM_OR_LABEL.test(upper.text);
}

/** Posters and calendar badges print the parts of a date on separate lines or in separate columns. */
function isSplitDate(upper: TextLine, lower: TextLine): boolean {
  return (
    upper.text.length + lower.text.length < 24 && SPLIT_DATE.test(`${upper.text}\n${lower.text}`)
  );
}

function isContinuation(upper: TextLine, lower: TextLine): boolean {
  const lineHeight = Math.max(getHeight(upper), getHeight(lower));
  const gap = (lower.top - upper.bottom) / lineHeight;
  if (gap > MAX_GAP_IN_LINE_HEIGHTS.splitDate) return false;
  if (upper.rowIndex === lower.rowIndex) {
    const hasMonth = MONTH_NAME.test(upper.text + lower.text);
    return lower.index === upper.index + 1 && hasMonth && isSplitDate(upper, lower);
  }
  if (!isAligned(upper, lower)) return false;
  if (isSplitDate(upper, lower)) return true;
  const firstWordLength = `${lower.text} `.indexOf(' ');
  const unwrappedWidth = getWidth(upper) + (firstWordLength + 2) * getCharacterWidth(upper);
  return (
    gap <= MAX_GAP_IN_LINE_HEIGHTS.wrappedText &&
    unwrappedWidth > Math.max(MIN_WRAP_WIDTH, getWidth(lower)) &&
    isSameFont(upper, lower) &&
    !SENTENCE_END.test(upper.text.slice(-1)) &&
    !TABLE_ROW_END.test(upper.text) &&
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
