import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createApexSlot, createLabelSlot, LABEL_HEIGHT } from '@/domain/tree/branch-slots';
import {
  createTaperedShape,
  evaluateCurve,
  movePoint,
  type Point,
  type Size,
} from '@/domain/tree/geometry';
import { computeTreeMetrics, type TreeMetrics } from '@/domain/tree/tree-metrics';
import {
  BRANCH_TIP_WIDTH,
  type BranchNode,
  type LeafNode,
  type TreeLayout,
} from '@/domain/tree/tree-nodes';
import { createTreeScenery, TRUNK_TOP_WIDTH } from '@/domain/tree/tree-scenery';

/** Each leaf and each branch label takes one cell of two columns. */
const MAX_CELL_COUNT = 18;
const MIN_ROW_COUNT = 2;
const EDGE_MARGIN = 8;
const LABEL_OFFSET = 20;
const LEAF_ANGLE = 62;
/** The distance from the trunk to the tip of a branch. It repeats down the rows. */
const BRANCH_SPANS = [30, 42, 36, 46];

/** A branch beside the trunk. `side` is -1 for the left and 1 for the right. */
interface SideBranch {
  group: BranchGroup;
  leaves: LeafSummary[];
  hasLabel: boolean;
  side: number;
}

export function isSmallTree(groups: readonly BranchGroup[]): boolean {
  return groups.reduce((total, { leaves }) => total + leaves.length + 1, 0) <= MAX_CELL_COUNT;
}

function countRows(branches: SideBranch[], side: number): number {
  return branches
    .filter((branch) => branch.side === side)
    .reduce((total, { leaves, hasLabel }) => total + leaves.length + Number(hasLabel), 0);
}

/** Puts each branch on the shorter side. Those of `trunkGroup` have one leaf each, and come first. */
function assignSides(trunkGroup: BranchGroup, otherGroups: BranchGroup[]): SideBranch[] {
  const contents = [
    ...otherGroups.map((group) => ({ group, leaves: group.leaves, hasLabel: true })),
    ...trunkGroup.leaves
      .slice(1)
      .map((leaf) => ({ group: trunkGroup, leaves: [leaf], hasLabel: false })),
  ];
  const branches: SideBranch[] = [];
  for (const content of contents) {
    branches.push({ ...content, side: countRows(branches, 1) <= countRows(branches, -1) ? 1 : -1 });
  }
  return [...branches.slice(otherGroups.length), ...branches.slice(0, otherGroups.length)];
}

function getEdgeX({ width }: TreeMetrics, side: number): number {
  return side < 0 ? EDGE_MARGIN : width - EDGE_MARGIN;
}

/** The title is on the side to which the leaf is rotated. */
function createLeafNode(
  leaf: LeafSummary,
  stem: Point,
  rotation: number,
  metrics: TreeMetrics,
): LeafNode {
  const side = Math.sign(rotation);
  const { x, y } = movePoint(stem, rotation, metrics.leafSize * 0.48);
  const titleX = x + (side * metrics.leafSize) / 2;
  const titleHeight = LABEL_HEIGHT / metrics.initialScale;
  const title = createLabelSlot(titleX, getEdgeX(metrics, side), y, titleHeight);
  return { leaf, x, y, rotation, title };
}

function createSideBranch(
  { group, leaves, hasLabel, side }: SideBranch,
  rowIndex: number,
  metrics: TreeMetrics,
): BranchNode {
  const { width, isWide, rowsTop, rowHeight, leafSize } = metrics;
  const getX = (distance: number): number => width / 2 + side * distance * (isWide ? 2.4 : 1);
  const span = BRANCH_SPANS[rowIndex % BRANCH_SPANS.length];
  const topRowY = rowsTop + (rowIndex + 0.5) * rowHeight;
  const tipY = topRowY + leafSize / 4 + (hasLabel && leaves.length > 0 ? rowHeight : 0);
  const rise = (Math.max(leaves.length, 1) - (hasLabel ? 0 : 0.35)) * rowHeight;
  // With the control point at half the height, y is linear in the curve's parameter.
  const curve = {
    start: { x: getX(0), y: tipY + rise },
    control: { x: getX(hasLabel ? span * 1.2 : span * 0.25), y: tipY + rise / 2 },
    end: { x: getX(span), y: tipY },
  };
  return {
    key: `${side} ${rowIndex}`,
    group,
    shape: createTaperedShape(curve, hasLabel ? 10 : 7, BRANCH_TIP_WIDTH),
    offshoots: [],
    label: hasLabel ? createLabelSlot(getX(LABEL_OFFSET), getEdgeX(metrics, side), topRowY) : null,
    leaves: leaves.map((leaf, index) => {
      const stem = evaluateCurve(curve, 1 - (index * rowHeight) / rise);
      return createLeafNode(leaf, stem, side * LEAF_ANGLE, metrics);
    }),
    overflow: null,
  };
}

/** Gives each leaf a row of its own with its title. The largest group grows on the trunk. */
export function computeSmallTreeLayout(groups: readonly BranchGroup[], viewport: Size): TreeLayout {
  const [group, ...otherGroups] = [...groups].sort(
    (first, second) => second.leaves.length - first.leaves.length,
  );
  const sideBranches = assignSides(group, otherGroups);
  const rowCount = Math.max(countRows(sideBranches, -1), countRows(sideBranches, 1), MIN_ROW_COUNT);
  const metrics = computeTreeMetrics(rowCount, viewport, { hasTitles: true });
  const { curve, label } = createApexSlot(metrics);
  const apex: BranchNode = {
    key: 'apex',
    group,
    shape: createTaperedShape(curve, TRUNK_TOP_WIDTH, BRANCH_TIP_WIDTH),
    offshoots: [],
    label,
    leaves: group.leaves.slice(0, 1).map((leaf) => createLeafNode(leaf, curve.end, -12, metrics)),
    overflow: null,
  };
  const branches = sideBranches.map((branch, index) =>
    createSideBranch(branch, countRows(sideBranches.slice(0, index), branch.side), metrics),
  );
  return {
    metrics,
    scenery: createTreeScenery(metrics, curve.start),
    branches: [apex, ...branches],
  };
}
