import { composePattern } from '@/domain/pattern';
import { getHeight, getSizeRatio } from '@/extraction/layout/box';
import { getCharacterWidth, sliceBox, type TextBox } from '@/extraction/layout/rows';

/** Recognition reads "ß" as "B". */
const MISREAD_STREET = /traBB?e/g;
/** In a label of capitals, recognition reads "I" as "l". A value keeps its letters, since it can be a password. */
const CAPITAL_LABEL = /^(?=\w*[A-Z]{2})[A-Z]*l[A-Zl -]*:/;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const IRREGULAR_TEXT = /[^ -{]| {2}/;
/** Recognition reads the pronoun "I" as a bar. */
const MISREAD_PRONOUN =
  /(?<!\S)\|(?='[a-z]| (?:am|was|ha(?:ve|d|ven't)|can|will|do(?:n't)?|think|need|want|g[eo]t|booked|finish)\b)/gi;

/** What recognition returns for a pin, a clock, a chevron or the edge of a button. */
const ICON = /[([]?[©®¢§|][)\]]?|\[[jl1]?\]|\[[jl]|\(@|@\)|\\/;
const LEADING_ICON = composePattern`^(?:${ICON}|[q=([]) (?=[^\s&]{2}|\d)`;
const TRAILING_ICON = composePattern` (?:${ICON}|>)$`;
const MAX_HEIGHT_IN_CHARACTER_WIDTHS = 2.1;
const MAX_WORD_GAP_IN_CHARACTER_WIDTHS = 1.1;
const MAX_FRAGMENT_HEIGHT_RATIO = 1.15;

const MEANINGFUL_CHARACTER = /[a-z\d&$£¥€₹→✈]|\p{L}/iu;
/** Icons and dots are recognised as a bracket or a bar with at most one character. */
const ICON_FRAGMENT = /^(?:[[\]{}|\\] ?\w?|\w ?[[\]{}|\\])[[\]{}|\\]?$/;

export function isRecognitionNoise({ text }: TextBox): boolean {
  return !MEANINGFUL_CHARACTER.test(text) || ICON_FRAGMENT.test(text);
}

export function normalizeText(text: string): string {
  const repairedText = (/\d/.test(text) ? text.replace(MISREAD_STREET, 'traße') : text).replace(
    CAPITAL_LABEL,
    (label) => label.replaceAll('l', 'I'),
  );
  if (!IRREGULAR_TEXT.test(text)) return repairedText.trim();
  return repairedText
    .normalize('NFC')
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(MISREAD_PRONOUN, 'I')
    .trim();
}

/** Removes an icon at either end of a line, and the height that it adds to the frame. */
export function removeIcons(box: TextBox): TextBox {
  const startIndex = LEADING_ICON.exec(box.text)?.[0].length ?? 0;
  const text = box.text.slice(startIndex).replace(TRAILING_ICON, '');
  if (text === box.text) return box;
  const inset =
    Math.max(0, getHeight(box) - MAX_HEIGHT_IN_CHARACTER_WIDTHS * getCharacterWidth(box)) / 2;
  return { ...sliceBox(box, startIndex, text), top: box.top + inset, bottom: box.bottom - inset };
}

function isSameLine(first: TextBox, second: TextBox): boolean {
  const characterWidth = Math.min(getCharacterWidth(first), getCharacterWidth(second));
  return (
    second.left - first.right < MAX_WORD_GAP_IN_CHARACTER_WIDTHS * characterWidth &&
    getSizeRatio(getHeight(first), getHeight(second)) < MAX_FRAGMENT_HEIGHT_RATIO
  );
}

/** Joins the cells of `row` that are only a space apart, which recognition can return separately. */
export function joinLineFragments(row: TextBox[]): TextBox[] {
  const lines: TextBox[] = [];
  for (const box of row) {
    const line = lines.at(-1);
    if (!line || !isSameLine(line, box)) lines.push(box);
    else lines.splice(-1, 1, { ...line, text: `${line.text} ${box.text}`, right: box.right });
  }
  return lines;
}
