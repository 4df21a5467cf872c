import type { RecognizedLine, Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import { memoizeByObject } from '@/domain/memoize-function';
import { MINUTE_MS } from '@/domain/time/duration';
import { getFieldValue } from '@/domain/updates/plan-fields';
import { splitWords } from '@/domain/words';

export const MAX_CONTINUATION_GAP_MS = 2 * MINUTE_MS;

// Distances are in units of the image width.
const STATUS_BAR_BOTTOM = 0.12;
const POSITION_TOLERANCE = 0.01;
/** A cut-off line, a floating button or a collapsed header can lie between the repeated lines and the edge. */
const MAX_SKIPPED_LINES = 3;
/** Without a shared header, a shorter repetition can be a coincidence. */
const MIN_REPEATED_LENGTH = 16;
const IDENTITY_FIELDS = ['bookingReference', 'passengerName', 'trackingNumber', 'codeText'];

type Page = Pick<Screenshot, 'width' | 'height' | 'lines' | 'barcodes'>;

interface ComparableLine extends RecognizedLine {
  key: string;
}

/** Line indexes in each screenshot: the first after the repeated lines. */
interface Overlap {
  upperIndex: number;
  lowerIndex: number;
}

const listLines = memoizeByObject(({ lines, width }: Page): ComparableLine[] =>
  lines
    .filter(({ frame }) => frame.top + frame.height > STATUS_BAR_BOTTOM * width)
    .map((line) => ({ ...line, key: splitWords(line.text).join('') }))
    .filter(({ key }) => key !== '')
    .sort(({ frame: first }, { frame: second }) =>
      Math.abs(first.top - second.top) < first.height / 2
        ? first.left - second.left
        : first.top - second.top,
    ),
);

function countMatchingLines(
  first: ComparableLine[],
  second: ComparableLine[],
  isMatch: (line: ComparableLine, other: ComparableLine) => boolean,
): number {
  const index = first.findIndex((line, at) => at >= second.length || !isMatch(line, second[at]));
  return index === -1 ? first.length : index;
}

/** Finds where the first content lines of `lower` repeat the last ones of `upper`. */
function findOverlap(
  upper: ComparableLine[],
  lower: ComparableLine[],
  width: number,
): Overlap | null {
  const tolerance = POSITION_TOLERANCE * width;
  const hasSameText = (line: ComparableLine, other: ComparableLine): boolean =>
    line.key === other.key;
  // Interface text stays where it is while the content scrolls.
  const isFixed = (line: ComparableLine, other: ComparableLine): boolean =>
    hasSameText(line, other) && Math.abs(line.frame.top - other.frame.top) <= tolerance;
  const headerCount = countMatchingLines(upper, lower, isFixed);
  const contentEnd =
    upper.length - countMatchingLines([...upper].reverse(), [...lower].reverse(), isFixed);

  for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_LINES; skippedCount++) {
    const head = lower.slice(headerCount + skippedCount);
    for (let start = headerCount; start < contentEnd && head.length > 0; start++) {
      if (
        !hasSameText(upper[start], head[0]) ||
        upper[start].frame.top - head[0].frame.top <= tolerance
      )
        continue;
      const count = countMatchingLines(upper.slice(start, contentEnd), head, hasSameText);
      const trailingCount = contentEnd - start - count;
      const repeatedLength = head.slice(0, count).reduce((sum, { key }) => sum + key.length, 0);
      const isLong = repeatedLength >= MIN_REPEATED_LENGTH;
      const isOverlap =
        skippedCount + trailingCount === 0
          ? isLong || count >= 2 || headerCount > 0
          : isLong &&
            count >= 2 &&
            trailingCount <= MAX_SKIPPED_LINES &&
            start > headerCount + skippedCount + 1;
      if (isOverlap)
        return { upperIndex: start + count, lowerIndex: headerCount + skippedCount + count };
    }
  }
  return null;
}

/** True when `lower` shows the page of `upper`, scrolled down. */
export function isContinuation(upper: Page, lower: Page): boolean {
  return (
    upper.width === lower.width &&
    findOverlap(listLines(upper), listLines(lower), upper.width) !== null
  );
}

/** Joins screenshots, each of which continues the one before it, into one tall page. */
export function concatenateScreenshots<Part extends Page>(parts: readonly Part[]): Part {
  const [firstPart] = parts;
  const partLines = parts.map(listLines);
  const overlaps = partLines
    .slice(1)
    .map((lower, index) => findOverlap(partLines[index], lower, firstPart.width));
  let offset = 0;
  const lines = partLines.flatMap((ownLines, index) => {
    const overlap = overlaps[index - 1];
    if (overlap) {
      offset +=
        partLines[index - 1][overlap.upperIndex - 1].frame.top -
        ownLines[overlap.lowerIndex - 1].frame.top;
    }
    return ownLines
      .slice(overlap?.lowerIndex, overlaps[index]?.upperIndex)
      .map(({ text, frame }) => ({ text, frame: { ...frame, top: frame.top + offset } }));
  });
  const barcodes = [...new Set(parts.flatMap((part) => part.barcodes))];
  return { ...firstPart, lines, barcodes, height: offset + parts[parts.length - 1].height };
}

/** True when two screenshots, read on their own, give different bookings, passengers or parcels. */
export function hasIdentityConflict(draftsByScreenshot: readonly Draft[][]): boolean {
  return IDENTITY_FIELDS.some((fieldName) => {
    const values = draftsByScreenshot.flatMap(([draft]) => getFieldValue(draft, fieldName) ?? []);
    return new Set(values).size > 1;
  });
}
