import { composePattern } from '@/domain/pattern';
import {
  ALIGNMENT_TOLERANCE,
  getCenterX,
  getHeight,
  getSizeRatio,
  getWidth,
} from '@/extraction/layout/box';
import { groupDateFragments } from '@/extraction/layout/date-fragments';
import { getCharacterWidth, joinText } from '@/extraction/layout/rows';
import type { Paragraph, TextLine } from '@/extraction/layout/screen-document';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { LABELS } from '@/extraction/lexicon/labels';
import { removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';

/** A line wraps when it and the next word would be at least this wide, in image widths. */
const MIN_WRAP_WIDTH = 0.58;
const MIN_CLAUSE_WORD_COUNT = 7;
const MAX_GAP_IN_LINE_HEIGHTS = 0.85;
const MAX_SIZE_RATIO = { equal: 1.08, running: 1.13, similar: 1.25, withDescenders: 1.45 };
/** The mean character width of a shorter line depends on its letters more than on its font. */
const MIN_MEASURABLE_LENGTH = 12;
/** Limits the search for the line above, which keeps grouping linear. */
const MAX_LOOKBEHIND_LINES = 5;

const DATED_ROW = composePattern`^(?:${WEEKDAY_NAME},? )?(?:${MONTH_NAME}\.? \d|\d\w{0,3} ${MONTH_NAME}\b|\d\d?/\d)`;
const OPEN_SENTENCE = / (?:the|an?|at|on|in|of|to|from|by|and)$/i;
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

/** Running text wraps in a column of any width, and its ascenders and descenders vary its height. */
function isRunningText(upper: TextLine, lower: TextLine): boolean {
  const words = upper.text.toLowerCase().split(' ');
  const isLongClause =
    words.length >= MIN_CLAUSE_WORD_COUNT &&
    words.filter((word) => FUNCTION_WORDS.has(word)).length > 1 &&
    !/\d/.test(upper.text) &&
    getSizeRatio(getCharacterWidth(upper), getCharacterWidth(lower)) < MAX_SIZE_RATIO.running;
  return (
    (isLongClause || (words.length > 3 && OPEN_SENTENCE.test(upper.text))) &&
    getSizeRatio(getHeight(upper), getHeight(lower)) < MAX_SIZE_RATIO.withDescenders
  );
}

function isAligned(upper: TextLine, lower: TextLine): boolean {
  const indent = lower.left - upper.left;
  if (Math.abs(indent) < ALIGNMENT_TOLERANCE) return true;
  if (Math.abs(getCenterX(upper) - getCenterX(lower)) < ALIGNMENT_TOLERANCE) return true;
  return indent > 0 && indent < 4 * getCharacterWidth(upper) && LIST_ITEM_OR_LABEL.test(upper.text);
}

function isContinuation(upper: TextLine, lower: TextLine): boolean {
  const lineHeight = Math.max(getHeight(upper), getHeight(lower));
  const gap = (lower.top - upper.bottom) / lineHeight;
  if (gap > MAX_GAP_IN_LINE_HEIGHTS || upper.rowIndex === lower.rowIndex) return false;
  const firstWordLength = `${lower.text} `.indexOf(' ');
  const unwrappedWidth = getWidth(upper) + (firstWordLength + 2) * getCharacterWidth(upper);
  return (
    isAligned(upper, lower) &&
    unwrappedWidth > getWidth(lower) &&
    ((unwrappedWidth > MIN_WRAP_WIDTH && isSameFont(upper, lower)) ||
      isRunningText(upper, lower)) &&
    !SENTENCE_END.test(upper.text.slice(-1)) &&
    !TABLE_ROW_END.test(upper.text) &&
    !LIST_ITEM_OR_LABEL.test(lower.text)
  );
}

/** In a table of labels and values, each value starts a paragraph. */
function followsLabelCell(lines: TextLine[], line: TextLine): boolean {
  const cell = lines[lines.indexOf(line) - 1];
  if (cell?.rowIndex !== line.rowIndex) return false;
  const tokens = tokenizeText(cell.text);
  return tokens.length > 0 && removeTerms(LABELS, tokens).length === 0;
}

export function createParagraph(lines: TextLine[]): Paragraph {
  const { left, top, right, bottom, relativeHeight } = lines[0];
  const text = joinText(lines, ' ');
  const paragraph = {
    text,
    tokens: tokenizeText(text),
    lines,
    left,
    top,
    right,
    bottom,
    relativeHeight,
  };
  for (const line of lines) {
    paragraph.left = Math.min(paragraph.left, line.left);
    paragraph.right = Math.max(paragraph.right, line.right);
    paragraph.top = Math.min(paragraph.top, line.top);
    paragraph.bottom = Math.max(paragraph.bottom, line.bottom);
  }
  return paragraph;
}

/** Joins wrapped lines and the parts of a date. A line that ends a sentence also ends its paragraph. */
export function groupParagraphs(lines: TextLine[]): Paragraph[] {
  const dateGroups = groupDateFragments(lines);
  const dateLines = new Set(dateGroups.flat());
  const groups: TextLine[][] = [];
  for (const [index, line] of lines.entries()) {
    if (dateLines.has(line)) continue;
    const isAboveDatedRow = DATED_ROW.test(lines[index + 1]?.text ?? '');
    const group = groups
      .slice(-MAX_LOOKBEHIND_LINES)
      .find(
        (groupLines) =>
          isContinuation(groupLines[groupLines.length - 1], line) &&
          !(DATED_ROW.test(line.text) && (isAboveDatedRow || DATED_ROW.test(groupLines[0].text))),
      );
    if (group && !followsLabelCell(lines, line)) group.push(line);
    else groups.push([line]);
  }
  const getFirstIndex = (group: TextLine[]): number => Math.min(...group.map(({ index }) => index));
  return [...groups, ...dateGroups]
    .sort((first, second) => getFirstIndex(first) - getFirstIndex(second))
    .map(createParagraph);
}

/** Converts an offset in the paragraph's text to a line and an offset in that line. */
export function locateOffset(
  { lines }: Paragraph,
  offset: number,
): { line: TextLine; lineOffset: number } {
  let lineOffset = offset;
  for (const line of lines) {
    if (lineOffset <= line.text.length) return { line, lineOffset };
    lineOffset -= line.text.length + 1;
  }
  return { line: lines[0], lineOffset: 0 };
}
