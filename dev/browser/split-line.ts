import type { Word } from 'tesseract.js';

import type { RecognizedLine } from '@/domain/images/screenshot';

/** A gap wider than this multiple of the text height separates two columns. */
const MAX_WORD_GAP_RATIO = 1.2;
/** Tesseract reads icons and barcodes as text with a mean confidence below this, out of 100. */
const MIN_CONFIDENCE = 45;
/** Dates, flight numbers and references have low confidence even when they are read correctly. */
const TWO_DIGITS_PATTERN = /\d\D*\d/;
const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;

type RecognizedWord = Pick<Word, 'text' | 'bbox' | 'confidence'>;

function joinWords(words: RecognizedWord[], scale: number): RecognizedLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0)) / scale;
  const top = Math.min(...words.map(({ bbox }) => bbox.y0)) / scale;
  const right = Math.max(...words.map(({ bbox }) => bbox.x1)) / scale;
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1)) / scale;
  return {
    text: words.map(({ text }) => text).join(' '),
    frame: { left, top, width: right - left, height: bottom - top },
  };
}

function isText(words: RecognizedWord[]): boolean {
  const text = words.map((word) => word.text).join(' ');
  const confidence = words.reduce((total, word) => total + word.confidence, 0) / words.length;
  return (confidence >= MIN_CONFIDENCE ? ALPHANUMERIC_PATTERN : TWO_DIGITS_PATTERN).test(text);
}

/**
 * Splits a Tesseract line at wide gaps, as the phones' engines do. `scale` is the size of the
 * recognised image relative to the original, whose pixels the returned frames use.
 */
export function splitLine(words: RecognizedWord[], scale: number): RecognizedLine[] {
  const maxGap = MAX_WORD_GAP_RATIO * Math.max(...words.map(({ bbox }) => bbox.y1 - bbox.y0));
  const groups: RecognizedWord[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || word.bbox.x0 - words[index - 1].bbox.x1 > maxGap) groups.push([]);
    groups[groups.length - 1].push(word);
  });
  return groups.filter(isText).map((group) => joinWords(group, scale));
}
