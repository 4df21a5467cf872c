import { createDateValue } from '@/domain/date-value';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { getHeight } from '@/extraction/layout/box';
import { isRecognitionNoise, removeSystemInterface } from '@/extraction/layout/interface-noise';
import { groupParagraphs } from '@/extraction/layout/paragraphs';
import {
  createTextBoxes,
  groupRows,
  joinText,
  normalizeText,
  type TextBox,
} from '@/extraction/layout/rows';
import type { ScreenDocument, TextRow } from '@/extraction/layout/screen-document';

/** Shorter lines are often icons or fragments of a picture. */
const MIN_BODY_TEXT_LENGTH = 5;

function getBodyTextHeight(boxes: TextBox[]): number {
  const bodyBoxes = boxes.filter(({ text }) => text.length >= MIN_BODY_TEXT_LENGTH);
  const heights = (bodyBoxes.length > 0 ? bodyBoxes : boxes).map(getHeight);
  return heights.sort((first, second) => first - second)[(heights.length - 1) >> 1] || 1;
}

function buildRows(input: ExtractionInput): TextRow[] {
  const boxes = createTextBoxes(input)
    .map((box) => ({ ...box, text: normalizeText(box.text) }))
    .filter((box) => !isRecognitionNoise(box));
  const rows = removeSystemInterface(groupRows(boxes), input.height / input.width);
  const bodyTextHeight = getBodyTextHeight(rows.flat());
  let index = 0;
  return rows.map((row, rowIndex) => ({
    text: joinText(row, ' '),
    lines: row.map((box) => ({
      ...box,
      relativeHeight: getHeight(box) / bodyTextHeight,
      index: index++,
      rowIndex,
    })),
  }));
}

export function buildDocument(input: ExtractionInput): ScreenDocument {
  const rows = buildRows(input);
  const paragraphs = groupParagraphs(rows);
  const text = joinText(paragraphs, '\n');
  const { timeZone, locale } = input;
  const capture = createDateValue(input.capturedAt, timeZone);
  return {
    input,
    lines: rows.flatMap(({ lines }) => lines),
    rows,
    paragraphs,
    text,
    words: new Set(text.toLowerCase().match(/[a-z]+/g)),
    messages: [],
    dates: [],
    dateContext: { referenceDate: capture.date, referenceTime: capture.time, timeZone, locale },
  };
}
