import { getMaxBranchSpan } from '@/domain/tree/branch-slots';
import {
  createTaperedShape,
  formatPoint,
  getBoundingFrame,
  movePoint,
  type Frame,
  type Point,
  type Shape,
} from '@/domain/tree/geometry';
import type { TreeMetrics } from '@/domain/tree/tree-metrics';

export const TRUNK_TOP_WIDTH = 9;
const GROUND_HEIGHT = 24;
const GOLDEN_ANGLE = 137.5;
const ACCENT_COUNT = 18;
const MAX_HEADLINE_WIDTH = 240;

/** Everything in the tree view that is not a branch or a leaf. */
export interface TreeScenery {
  trunk: Shape;
  canopy: Frame;
  /** The seasonal dots in the canopy. */
  accents: Frame[];
  /** An ellipse that extends below and beside the layout. */
  ground: Frame;
  mascotBranch: Shape;
  /** `x` is the mascot's centre and `y` is the level of its feet. */
  mascot: Point & { width: number };
  headline: Frame;
}

function createTrunk(top: Point, baseY: number, baseWidth: number): Shape {
  const getEdge = (side: number): Point[] => [
    { x: top.x + (side * TRUNK_TOP_WIDTH) / 2, y: top.y - 1 },
    { x: top.x + side * baseWidth * 0.2, y: (top.y + baseY) / 2 },
    { x: top.x + side * baseWidth * 0.2, y: baseY - baseWidth },
    { x: top.x + side * baseWidth * 0.5, y: baseY },
  ];
  const edges = [getEdge(-1), getEdge(1).reverse()];
  const [left, right] = edges.map((edge) => edge.map(formatPoint));
  const baseControl = formatPoint({ x: top.x, y: baseY + 6 });
  return {
    path: `M${left[0]}C${left.slice(1).join(' ')}Q${baseControl} ${right[0]}C${right.slice(1).join(' ')}Z`,
    frame: getBoundingFrame(edges.flat(), 4),
  };
}

function createCanopy(metrics: TreeMetrics): Frame {
  const { apexTop, rowsBottom, leafSize, isWide } = metrics;
  const width = 2 * (getMaxBranchSpan(metrics) * (isWide ? 1.25 : 1.12) + leafSize * 1.2);
  const top = apexTop + leafSize / 2;
  const bottom = rowsBottom + (isWide ? 70 : 20);
  return { left: (metrics.width - width) / 2, top, width, height: bottom - top };
}

/** Spreads the dots evenly over the canopy with a Fermat spiral. */
function createAccents({ left, top, width, height }: Frame): Frame[] {
  return Array.from({ length: ACCENT_COUNT }, (_, index) => {
    const radius = 0.47 * Math.sqrt((index + 1) / ACCENT_COUNT);
    const { x, y } = movePoint({ x: 0.5, y: 0.5 }, index * GOLDEN_ANGLE, radius);
    const size = 6 + 3 * (index % 3);
    return { left: left + x * width, top: top + y * height, width: size, height: size };
  });
}

export function createTreeScenery(metrics: TreeMetrics, trunkTop: Point): TreeScenery {
  const { width, height, isWide, rowCount, minScale, initialScale } = metrics;
  const centerX = width / 2;
  const groundY = height - GROUND_HEIGHT;
  const trunkWidth = Math.min(46 + 5 * rowCount, 76) * (isWide ? 1.55 : 1);
  const canopy = createCanopy(metrics);
  const groundWidth = (2.2 * width * initialScale) / minScale;
  const mascotWidth = isWide ? 124 : 112;
  const mascotX = centerX + trunkWidth * 0.45 + mascotWidth * 0.6;
  const feetY = groundY - mascotWidth * 0.27;
  const mascotCurve = {
    start: { x: centerX, y: feetY + 18 },
    control: { x: mascotX - mascotWidth * 0.3, y: feetY + 3 },
    end: { x: mascotX + mascotWidth * 0.58, y: feetY - 1 },
  };
  const headlineRight = centerX - trunkWidth * 0.48;
  const headlineWidth = Math.min(headlineRight - 10, MAX_HEADLINE_WIDTH);
  return {
    trunk: createTrunk(trunkTop, groundY + 8, trunkWidth),
    canopy,
    accents: createAccents(canopy),
    ground: {
      left: centerX - groundWidth / 2,
      top: groundY,
      width: groundWidth,
      height: 440 / minScale,
    },
    mascotBranch: createTaperedShape(mascotCurve, 11, 6),
    mascot: { x: mascotX, y: feetY, width: mascotWidth },
    headline: {
      left: headlineRight - headlineWidth,
      top: groundY - 92,
      width: headlineWidth,
      height: 84,
    },
  };
}
