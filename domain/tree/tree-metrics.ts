import { clampValue, type Size } from '@/domain/tree/geometry';

/** From this viewport width, a label fits beyond the tip of its branch instead of below it. */
const WIDE_VIEWPORT_WIDTH = 700;
const MIN_LAYOUT_WIDTH = 370;
/** Labels are hard to read below this scale, so a taller tree starts partly off screen. */
const MIN_INITIAL_SCALE = 0.72;
const TALL_TREE_SCALE = 0.85;
const MAX_APEX_HEIGHT = 170;
const APEX_TO_ROW_RATIO = 0.85;

const NARROW_PRESET = {
  minApexHeight: 84,
  minRowHeight: 104,
  maxRowHeight: 190,
  leafRatio: 0.25,
  minLeafSize: 30,
};
const WIDE_PRESET = { ...NARROW_PRESET, minRowHeight: 66, leafRatio: 0.36, minLeafSize: 36 };
/** A row holds one titled leaf on each side. */
const TITLED_PRESET = {
  minApexHeight: 56,
  minRowHeight: 44,
  maxRowHeight: 84,
  leafRatio: 0.5,
  minLeafSize: 34,
};
const MAX_LEAF_SIZE = 54;

/** From the top: the apex, rows of two branches, then the base with the mascot and the ground. */
export interface TreeMetrics extends Size {
  isWide: boolean;
  /** The scale at which the whole tree fits the viewport. */
  minScale: number;
  initialScale: number;
  apexTop: number;
  rowsTop: number;
  rowsBottom: number;
  rowCount: number;
  rowHeight: number;
  leafSize: number;
}

export function computeTreeMetrics(
  rowCount: number,
  viewport: Size,
  { hasTitles = false } = {},
): TreeMetrics {
  const isWide = viewport.width >= WIDE_VIEWPORT_WIDTH;
  const untitledPreset = isWide ? WIDE_PRESET : NARROW_PRESET;
  const preset = hasTitles ? TITLED_PRESET : untitledPreset;
  const { minApexHeight, minRowHeight, maxRowHeight, leafRatio, minLeafSize } = preset;
  const baseHeight = isWide && !hasTitles ? 190 : 120;
  const fixedHeight = minApexHeight + baseHeight;
  const rowsHeight = rowCount * minRowHeight;
  const widthScale = Math.min(1, viewport.width / MIN_LAYOUT_WIDTH);
  // A titled row is a touch target, so it keeps its height on screen while the rest is scaled.
  const heightScale = hasTitles
    ? (viewport.height - rowsHeight) / fixedHeight
    : viewport.height / (fixedHeight + rowsHeight);
  const fitScale = Math.min(widthScale, heightScale);
  const isTall = fitScale < MIN_INITIAL_SCALE;
  const initialScale = isTall ? TALL_TREE_SCALE : fitScale;
  const minHeight = fixedHeight + (hasTitles ? rowsHeight / initialScale : rowsHeight);
  const minScale = isTall ? Math.min(widthScale, viewport.height / minHeight) : fitScale;
  const height = Math.max(viewport.height / initialScale, minHeight);

  const rowsBottom = height - baseHeight;
  const proportionalApexHeight = (rowsBottom * APEX_TO_ROW_RATIO) / (rowCount + APEX_TO_ROW_RATIO);
  const apexHeight = clampValue(proportionalApexHeight, minApexHeight, MAX_APEX_HEIGHT);
  const rowHeight = Math.min((rowsBottom - apexHeight) / rowCount, maxRowHeight);
  const rowsTop = rowsBottom - rowCount * rowHeight;
  return {
    width: viewport.width / initialScale,
    height,
    isWide,
    minScale,
    initialScale,
    apexTop: rowsTop - apexHeight,
    rowsTop,
    rowsBottom,
    rowCount,
    rowHeight,
    leafSize: clampValue(rowHeight * leafRatio, minLeafSize, MAX_LEAF_SIZE),
  };
}
