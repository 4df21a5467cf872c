import type { RecognizedLine } from '@/domain/screenshot';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { getCenterY, getHeight, getHorizontalOverlap, getWidth } from '@/extraction/layout/box';
import type { Box } from '@/extraction/layout/screen-document';

export interface TextBox extends Box {
  text: string;
}

const COORDINATE_PRECISION = 1e6;
/** Shorter lines are often icons or fragments of a picture. */
const MIN_BODY_TEXT_LENGTH = 5;
const IRREGULAR_TEXT = /[^ -{]| {2}/;
/** Recognition reads the pronoun "I" as a bar. */
const MISREAD_PRONOUN =
  /(?<!\S)\|(?='[a-z]| (?:am|was|ha(?:ve|d|ven't)|can|will|do(?:n't)?|think|need|want|g[eo]t|booked|finish)\b)/gi;

export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(MISREAD_PRONOUN, 'I')
    .trim();
}

function createTextBox({ text, frame }: RecognizedLine, imageWidth: number): TextBox {
  // Rounding removes the floating-point error that would make a threshold depend on the scale.
  const normalize = (pixels: number): number =>
    Math.round((pixels / imageWidth) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return {
    text: text.trim(),
    left: normalize(frame.left),
    top: normalize(frame.top),
    right: normalize(frame.left + frame.width),
    bottom: normalize(frame.top + frame.height),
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

/** Returns the median size of the lines, which is taken as the size of body text. */
export function measureBodyText(boxes: TextBox[], getSize: (box: TextBox) => number): number {
  const bodyBoxes = boxes.filter(({ text }) => text.length >= MIN_BODY_TEXT_LENGTH);
  const sizes = (bodyBoxes.length > 0 ? bodyBoxes : boxes).map(getSize);
  return sizes.sort((first, second) => first - second)[Math.floor((sizes.length - 1) / 2)] || 1;
}

export function joinText(items: readonly { text: string }[], separator: string): string {
  return items.map(({ text }) => text).join(separator);
}
