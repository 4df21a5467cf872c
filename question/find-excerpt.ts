import type { Leaf } from '@/domain/leaves/leaf';
import { extractKeywords, findKeywords, type Keyword } from '@/question/keywords';

const MAX_LINE_COUNT = 500;
const OPENING_LINE_COUNT = 6;

/** Prefers the fields, which hold the user's edits and no interface text. */
function listLineGroups(leaf: Leaf): string[][] {
  if ('text' in leaf.fields) return [leaf.fields.text.split('\n')];
  const recognizedLines = leaf.rawText.split('\n');
  if (leaf.kind !== 'recipe') return [recognizedLines];
  return [[...leaf.fields.ingredients, ...leaf.fields.steps], recognizedLines];
}

function findBestLine(lines: string[], keywords: Keyword[], patterns: RegExp[]): string | null {
  const scores = lines.map(
    (line) =>
      findKeywords(line, keywords).length +
      Number(patterns.some((pattern) => pattern.test(line))) / 2,
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore < (keywords.length > 0 ? 1 : 0.5)) return null;
  const index = scores.indexOf(bestScore);
  return lines.slice(index, isLabel(lines[index], keywords) ? index + 2 : index + 1).join('\n');
}

/** The value of a label such as "Door code" is on the line after it. */
function isLabel(line: string, keywords: Keyword[]): boolean {
  if (line.endsWith(':')) return true;
  return (
    !/\d/.test(line) &&
    extractKeywords(line).length <= Math.max(1, findKeywords(line, keywords).length)
  );
}

/** Returns the line with the most `keywords`. `patterns` break ties, or decide without keywords. */
export function findExcerpt(leaf: Leaf, keywords: Keyword[], patterns: RegExp[]): string | null {
  for (const group of listLineGroups(leaf)) {
    const lines = group.slice(0, MAX_LINE_COUNT).map((line) => line.trim());
    const excerpt = findBestLine(lines.filter(Boolean), keywords, patterns);
    if (excerpt !== null) return excerpt;
  }
  return null;
}

/** Returns the first lines of a note, without the one that repeats `title` unless it is alone. */
export function getOpeningLines(text: string, title: string): string | null {
  const lines = text.split('\n').map((line) => line.trim());
  const bodyLines = lines.filter((line) => line !== '' && line !== title);
  return bodyLines.slice(0, OPENING_LINE_COUNT).join('\n') || text.trim() || null;
}
