import type { Leaf } from '@/domain/leaves/leaf';
import { getIndexableText } from '@/domain/secrets/indexable-text';
import { extractKeywords, findKeywords, type Keyword } from '@/question/keywords';

const MAX_LINE_COUNT = 500;
const LETTERS = /\p{L}{3}/u;
/** A code or an amount, as opposed to an item of a list. */
const SINGLE_VALUE = /^\S*\d\S*$/;

/** Prefers the fields, which hold the user's edits and no interface text. */
function listTexts(leaf: Leaf): string[] {
  if ('text' in leaf.fields) return [leaf.fields.text];
  const { rawText } = getIndexableText(leaf);
  if (leaf.kind !== 'recipe') return [rawText];
  return [leaf.fields.ingredients.join('\n'), leaf.fields.steps.join('\n'), rawText];
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The value of a label such as "Door code" is on the lines after it. */
function isLabel(line: string, keywords: Keyword[]): boolean {
  if (line.endsWith(':')) return true;
  return !/\d/.test(line) && extractKeywords(line).length <= keywords.length;
}

/** Returns the line at `index` with the label before it, or with the value or list after it. */
function getPassage(leaf: Leaf, lines: string[], index: number, keywords: Keyword[]): string[] {
  const line = lines[index];
  if (!LETTERS.test(line)) return lines.slice(Math.max(0, index - 1), index + 1);
  if (!isLabel(line, keywords)) return [line];
  const followingLines = lines.slice(index + 1);
  const isList = 'text' in leaf.fields && !SINGLE_VALUE.test(followingLines.at(0) ?? '');
  const endIndex = followingLines.findIndex(
    (other, offset) => offset > 0 && (!isList || other.endsWith(':')),
  );
  return [line, ...(endIndex === -1 ? followingLines : followingLines.slice(0, endIndex))];
}

/**
 * Returns every passage that has all `keywords` on one line and matches all `patterns`. Choosing one
 * of several could quote the previous balance of a bill as its amount.
 */
export function findExcerpt(leaf: Leaf, keywords: Keyword[], patterns: RegExp[]): string[] {
  const matchesPatterns = (text: string): boolean =>
    patterns.every((pattern) => pattern.test(text));
  const isMatch = (line: string): boolean =>
    keywords.length > 0
      ? findKeywords(line, keywords).length === keywords.length
      : matchesPatterns(line);
  for (const text of listTexts(leaf)) {
    const lines = splitLines(text).slice(0, MAX_LINE_COUNT);
    const passages = lines
      .flatMap((line, index) => (isMatch(line) ? [getPassage(leaf, lines, index, keywords)] : []))
      .filter((passage) => matchesPatterns(passage.join('\n')));
    if (passages.length > 0) return [...new Set(passages.flat())];
  }
  return [];
}

/** Returns the lines of a note, without the one that repeats `title` unless it is alone. */
export function listBodyLines(text: string, title: string): string[] {
  const lines = splitLines(text);
  return lines.length > 1 ? lines.filter((line) => line !== title) : lines;
}
