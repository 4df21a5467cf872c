import {
  findItemSpacing,
  formatItems,
  getLineSpacing,
  groupItems,
  isAdjacent,
  isBulleted,
  isFullLine,
  isUnfinished,
  removeSubheadings,
  SENTENCE_END,
  type ContinuationTest,
  type ListLine,
} from '@/extraction/extractors/recipe/list-items';
import { BULLET, INSTRUCTION, STEP_NUMBER } from '@/extraction/extractors/recipe/recipe-patterns';
import { COOKING_VERB } from '@/extraction/lexicon/recipe-words';

const MIN_STEP_WORD_COUNT = 4;
const INLINE_STEP_NUMBER = /(?<=[a-z]{3}[.!]) \d[.)] (?=[a-z])/i;

/** Returns the lines whose numbers count upwards, which excludes a wrapped "5 minutes". */
function findNumberedLines(lines: ListLine[]): Set<ListLine> {
  const numberedLines = new Set<ListLine>();
  let previousNumber: number | null = null;
  let firstStyle: string | null = null;
  for (const [index, line] of lines.entries()) {
    const match = STEP_NUMBER.exec(line.text);
    if (match === null) continue;
    const number = Number(match[1] ?? match[2]);
    const style = match[0].replace(/[\d ]/g, '').slice(0, 1).toLowerCase();
    const isMidSentence = index > 0 && isUnfinished(lines[index - 1], line);
    const isNext = number === (previousNumber ?? 0) + 1;
    const hasSameStyle = style === (firstStyle ?? style);
    // Recognition can lose a number or its full stop, so two of the three signs are enough.
    if ([isNext, hasSameStyle, !isMidSentence].filter(Boolean).length < 2) continue;
    if (firstStyle === 's' && !hasSameStyle) continue;
    numberedLines.add(line);
    previousNumber = number;
    firstStyle ??= style;
  }
  return numberedLines;
}

/** False for a name, a reply or a button below the last step. */
function isStepText(text: string): boolean {
  return (
    text.endsWith('.') || text.split(' ').length >= MIN_STEP_WORD_COUNT || COOKING_VERB.test(text)
  );
}

/** A number in a badge is often not recognised, so a wide gap also starts a step. */
function readNumberedSteps(lines: ListLine[], numberedLines: Set<ListLine>): string[] {
  const numbers = [...numberedLines].map(({ text }) => parseInt(text.replace(/^\D+/, ''), 10));
  const hasLostNumbers =
    numbers.length === 1 || numbers.some((number, index) => number > numbers[index - 1] + 1);
  const itemSpacing = (hasLostNumbers && findItemSpacing(lines)) || Infinity;
  const isContinuation: ContinuationTest = (previous, line) => {
    if (numberedLines.has(line)) return false;
    if (numberedLines.has(previous) && previous.text.replace(STEP_NUMBER, '') === '') return true;
    return isAdjacent(previous, line) && getLineSpacing(previous, line) < itemSpacing;
  };
  const items = groupItems(lines, isContinuation).filter(
    ([line]) => numberedLines.has(line) || INSTRUCTION.test(line.text),
  );
  return formatItems(items, STEP_NUMBER).flatMap((step) => step.split(INLINE_STEP_NUMBER));
}

function readUnnumberedSteps(lines: ListLine[]): string[] {
  const hasBullets = isBulleted(lines);
  const itemSpacing = findItemSpacing(lines) ?? Infinity;
  const isContinuation: ContinuationTest = (previous, line) => {
    if (BULLET.test(line.text) || !isAdjacent(previous, line)) return false;
    if (hasBullets) return true;
    if (getLineSpacing(previous, line) >= itemSpacing) return false;
    if (SENTENCE_END.test(previous.text))
      return itemSpacing !== Infinity && isFullLine(previous, line);
    return isUnfinished(previous, line);
  };
  const items = groupItems(lines, isContinuation).filter(
    ([{ text }]) => !hasBullets || BULLET.test(text) || INSTRUCTION.test(text),
  );
  return formatItems(items, BULLET).filter(isStepText);
}

export function readSteps(sectionLines: ListLine[]): string[] {
  const lines = removeSubheadings(sectionLines);
  const numberedLines = findNumberedLines(lines);
  const isNumbered = numberedLines.size > 1 || numberedLines.has(lines[0]);
  return isNumbered ? readNumberedSteps(lines, numberedLines) : readUnnumberedSteps(lines);
}
