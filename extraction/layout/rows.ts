import type { RecognizedLine } from '@/domain/images/screenshot';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { getCenterY, getHeight, getHorizontalOverlap, getWidth } from '@/extraction/layout/box';
import type { Box, InterfaceRole } from '@/extraction/layout/screen-document';

export interface TextBox extends Box {
  text: string;
  interfaceRole?: InterfaceRole;
}

const COORDINATE_PRECISION = 1e6;
/** Shorter lines are often icons or fragments of a picture. */
const MIN_BODY_TEXT_LENGTH = 5;

function createTextBox({ text, frame }: RecognizedLine, imageWidth: number): TextBox {
  // Rounding removes the floating-point error that would make a threshold depend on the scale.
  const scalePixels = (pixels: number): number =>
    Math.round((pixels / imageWidth) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return {
    text: text.trim(),
    left: scalePixels(frame.left),
    top: scalePixels(frame.top),
    right: scalePixels(frame.left + frame.width),
    bottom: scalePixels(frame.top + frame.height),
  };
}

function compareHorizontally(first: TextBox, second: TextBox): number {
  const difference =
    first.left - second.left || first.top - second.top || first.right - second.right;
  return difference || Number(first.text > second.text) - Number(first.text < second.text);
}

function isSameRow(first: Box, second: Box): boolean {
  const smallerHeight = Math.min(getHeight(first), getHeight(second));
  const verticalOverlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return verticalOverlap > smallerHeight / 2 && getHorizontalOverlap(first, second) < smallerHeight;
}

export function createTextBoxes({ lines, width }: ExtractionInput): TextBox[] {
  return lines.map((line) => createTextBox(line, width || 1)).filter(({ text }) => text !== '');
}

/** Returns rows from top to bottom, each from left to right, whatever the order of `boxes`. */
export function groupRows(boxes: TextBox[]): TextBox[][] {
  const sortedBoxes = [...boxes].sort(
    (first, second) => getCenterY(first) - getCenterY(second) || compareHorizontally(first, second),
  );
  const rows: TextBox[][] = [];
  for (const box of sortedBoxes) {
    const row = rows.at(-1);
    if (row && isSameRow(row[0], box) && isSameRow(row[row.length - 1], box)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort(compareHorizontally));
}

export function getCharacterWidth(box: TextBox): number {
  return getWidth(box) / box.text.length;
}

/** Estimates the frame of `text`, which starts at `index` in the text of `box`. */
export function sliceBox<Line extends TextBox>(box: Line, index: number, text: string): Line {
  const left = box.left + index * getCharacterWidth(box);
  return { ...box, text, left, right: left + text.length * getCharacterWidth(box) };
}

/** Returns the median size of the lines, which is taken as the size of body text. */
export function measureBodyText<Line extends TextBox>(
  boxes: Line[],
  getSize: (box: Line) => number,
): number {
  const bodyBoxes = boxes.filter(({ text }) => text.length >= MIN_BODY_TEXT_LENGTH);
  const sizes = (bodyBoxes.length > 0 ? bodyBoxes : boxes).map(getSize);
  return sizes.sort((first, second) => first - second)[Math.floor((sizes.length - 1) / 2)] || 1;
}

export function joinText(items: readonly { text: string }[], separator: string): string {
  return items.map(({ text }) => text).join(separator);
}
