import type { Curve, Frame } from '@/domain/tree/geometry';
import type { TreeMetrics } from '@/domain/tree/tree-metrics';

export const LABEL_HEIGHT = 44;
const LABEL_WIDTH = 168;
const MAX_BRANCH_SPAN = 420;
/** Repeats down the tree, so that its two sides are not mirror images. */
const SPAN_RATIOS = [1, 0.95, 0.96, 1, 0.99];
const EDGE_MARGIN = 12;
/** Keeps a label clear of the trunk. */
const TRUNK_MARGIN = 22;
/** In a wide layout, branches start this much lower on the trunk, so that they still rise. */
const WIDE_START_OFFSET = 62;

/** The space for a label, which is as wide as its text and touches the `alignment` edge. */
export interface LabelSlot {
  frame: Frame;
  alignment: 'left' | 'right';
  /** A line to the branch, for a label that lies between two branches. */
  connector?: Frame;
}

interface BranchSlot {
  curve: Curve;
  label: LabelSlot;
}

/** The label is aligned to `anchorX`, and can extend as far as `limitX`. */
export function createLabelSlot(
  anchorX: number,
  limitX: number,
  centerY: number,
  height = LABEL_HEIGHT,
): LabelSlot {
  const left = Math.min(anchorX, limitX);
  const width = Math.abs(limitX - anchorX);
  return {
    frame: { left, top: centerY - height / 2, width, height },
    alignment: anchorX < limitX ? 'left' : 'right',
  };
}

/** Returns the horizontal distance from the trunk to the tip of the longest branch. */
export function getMaxBranchSpan({ width, isWide, leafSize, rowCount }: TreeMetrics): number {
  const availableSpan = width / 2 - EDGE_MARGIN - leafSize - (isWide ? LABEL_WIDTH : 0);
  return Math.min(availableSpan, 130 + 85 * rowCount, MAX_BRANCH_SPAN);
}

export function createApexSlot(metrics: TreeMetrics): BranchSlot {
  const { width, isWide, apexTop, rowsTop, rowHeight, leafSize } = metrics;
  const x = width / 2;
  const start = { x, y: rowsTop + rowHeight * 0.42 + (isWide ? WIDE_START_OFFSET / 2 : 0) };
  const end = { x: x + 3, y: apexTop + leafSize + 4 };
  return {
    curve: { start, control: { x: x - 2, y: (start.y + end.y) / 2 }, end },
    label: createLabelSlot(x + leafSize * 0.75, width - EDGE_MARGIN / 2, end.y - leafSize * 0.4),
  };
}

/** `rowIndex` is fractional for a branch between two rows. */
function createSideSlot(metrics: TreeMetrics, slotIndex: number, rowIndex: number): BranchSlot {
  const { width, isWide, rowsTop, rowCount, rowHeight, leafSize } = metrics;
  const side = slotIndex % 2 === 0 ? -1 : 1;
  const getX = (distance: number): number => width / 2 + side * distance;
  // Tips lie on an ellipse whose widest point is below the middle row.
  const ellipseY = ((rowIndex + 0.5) / rowCount - 0.66) * (isWide ? 1.42 : 1.05);
  const spanRatio = SPAN_RATIOS[slotIndex % SPAN_RATIOS.length];
  const span = getMaxBranchSpan(metrics) * spanRatio * Math.sqrt(1 - ellipseY ** 2);
  const rise = rowHeight * 0.6 + (isWide ? WIDE_START_OFFSET : 0);
  const end = { x: getX(span), y: rowsTop + rowIndex * rowHeight + leafSize * 0.75 };
  const control = { x: getX(span * 0.3), y: end.y + rise * 0.34 };
  const edgeX = getX(width / 2 - EDGE_MARGIN);
  const curve = { start: { x: getX(0), y: end.y + rise }, control, end };
  if (isWide) return { curve, label: createLabelSlot(getX(span + leafSize + 6), edgeX, end.y - 6) };

  const labelOffset = rowHeight * 0.46 + 12;
  const label = createLabelSlot(edgeX, getX(TRUNK_MARGIN), end.y + labelOffset);
  const connector = {
    left: getX(span - 5) - 0.75,
    top: end.y + 1,
    width: 1.5,
    height: labelOffset,
  };
  return { curve, label: { ...label, connector } };
}

/** Returns the apex, then the other slots from the top down on alternating sides. */
export function createBranchSlots(metrics: TreeMetrics, slotCount: number): BranchSlot[] {
  const sideSlotCount = slotCount - 1;
  const isStaggered = sideSlotCount % 2 === 1;
  const sideSlots = Array.from({ length: sideSlotCount }, (_, index) =>
    createSideSlot(metrics, index, isStaggered ? index / 2 : Math.floor(index / 2)),
  );
  return [createApexSlot(metrics), ...sideSlots];
}
