import {
  getAlignmentOffset,
  getHeight,
  getHorizontalOverlap,
  getVerticalGap,
} from '@/extraction/layout/box';
import type { ScreenLayout, TextLine } from '@/extraction/layout/screen-document';

const MAX_ROW_DISTANCE = 3;
const MAX_GAP_IN_LINE_HEIGHTS = 2.5;
const MAX_COLUMN_COUNT = 12;

/** Returns the best aligned of the `cells` that overlap `line` horizontally. */
function findAlignedCell(cells: TextLine[], line: TextLine): TextLine | undefined {
  let bestCell: TextLine | undefined;
  for (let index = 0; index < cells.length && index < MAX_COLUMN_COUNT; index++) {
    const cell = cells[index];
    if (getHorizontalOverlap(cell, line) <= 0) continue;
    if (!bestCell || getAlignmentOffset(cell, line) < getAlignmentOffset(bestCell, line)) {
      bestCell = cell;
    }
  }
  return bestCell;
}

function findVerticalNeighbor(
  layout: ScreenLayout,
  line: TextLine,
  direction: 1 | -1,
): TextLine | null {
  for (let distance = 1; distance <= MAX_ROW_DISTANCE; distance++) {
    const cells = layout.rows[line.rowIndex + direction * distance]?.lines ?? [];
    const neighbor = findAlignedCell(cells, line);
    if (neighbor === undefined) continue;
    const maxGap = MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(line), getHeight(neighbor));
    return getVerticalGap(line, neighbor) <= maxGap ? neighbor : null;
  }
  return null;
}

/** Returns the nearby line under `line` in the same column. */
export function findLineBelow(layout: ScreenLayout, line: TextLine): TextLine | null {
  return findVerticalNeighbor(layout, line, 1);
}

/** Returns the nearby line over `line` in the same column. */
export function findLineAbove(layout: ScreenLayout, line: TextLine): TextLine | null {
  return findVerticalNeighbor(layout, line, -1);
}

/** Returns the next cell to the right of `line`. */
export function findLineBeside(layout: ScreenLayout, line: TextLine): TextLine | null {
  const nextLine = layout.lines[line.index + 1];
  return nextLine?.rowIndex === line.rowIndex ? nextLine : null;
}

/** Returns the next cell to the left of `line`. */
export function findLineBefore(layout: ScreenLayout, line: TextLine): TextLine | null {
  const previousLine = layout.lines[line.index - 1];
  return previousLine?.rowIndex === line.rowIndex ? previousLine : null;
}
