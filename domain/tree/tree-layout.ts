import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createBranchSlots } from '@/domain/tree/branch-slots';
import {
  clampValue,
  createTaperedShape,
  evaluateCurve,
  getBoundingFrame,
  getDistance,
  movePoint,
  sampleCurve,
  type Curve,
  type Point,
  type Size,
} from '@/domain/tree/geometry';
import { computeSmallTreeLayout, isSmallTree } from '@/domain/tree/small-tree-layout';
import { computeTreeMetrics } from '@/domain/tree/tree-metrics';
import {
  BRANCH_TIP_WIDTH,
  type BranchNode,
  type Offshoot,
  type TreeLayout,
} from '@/domain/tree/tree-nodes';
import { createTreeScenery, TRUNK_TOP_WIDTH } from '@/domain/tree/tree-scenery';

const MAX_LEAVES_PER_SLOT = 16;
/** The outer fraction of a branch that has leaves. */
const FOLIAGE_FRACTION = 0.7;
/** Keeps titles apart when the tree is magnified. */
const MIN_LEAF_SPACING = 15;
/** Anchors without a leaf get an offshoot, so that a sparse branch is more than a line. */
const MIN_ANCHOR_COUNT = 4;
const LEAF_ANGLE = 52;
/** The curve parameter of the overflow count, between the trunk and the foliage. */
const OVERFLOW_PARAMETER = 0.27;
/** A first group with more leaves than this makes a tree of at least five slots instead of three. */
const THREE_SLOT_LEAF_COUNT = 9;

interface SlotContent {
  group: BranchGroup;
  partIndex: number;
  leaves: LeafSummary[];
}

/** Gives each group a slot. The first group also fills the slots that a small tree would lack. */
function assignSlots([firstGroup, ...otherGroups]: readonly BranchGroup[]): SlotContent[] {
  const minSlotCount = firstGroup.leaves.length > THREE_SLOT_LEAF_COUNT ? 5 : 3;
  const partCount = Math.max(1, minSlotCount - otherGroups.length);
  const firstLeaves = firstGroup.leaves.slice(0, partCount * MAX_LEAVES_PER_SLOT);
  const parts = Array.from({ length: partCount }, (_, partIndex) => ({
    group: firstGroup,
    partIndex,
    leaves: firstLeaves.filter((_leaf, index) => index % partCount === partIndex),
  }));
  return [...parts, ...otherGroups.map((group) => ({ group, partIndex: 0, leaves: group.leaves }))];
}

function createOffshoot(
  start: Point & { angle: number },
  rotation: number,
  length: number,
): Offshoot {
  const control = movePoint(start, (start.angle + rotation) / 2, length / 2);
  const end = movePoint(control, rotation, length / 2);
  return {
    shape: createTaperedShape({ start, control, end }, 4, 2),
    tip: getBoundingFrame([end], 3.5),
  };
}

/** Positions as many of `leaves` as fit: one at the tip, then on alternating sides. */
function createFoliage(
  leaves: LeafSummary[],
  curve: Curve,
  leafSize: number,
): Pick<BranchNode, 'leaves' | 'offshoots'> {
  const foliageLength = getDistance(curve.start, curve.end) * FOLIAGE_FRACTION;
  const minSpacing = Math.max(MIN_LEAF_SPACING, leafSize * 0.42);
  const capacity = Math.min(1 + Math.floor(foliageLength / minSpacing), MAX_LEAVES_PER_SLOT);
  const anchorCount = Math.min(Math.max(leaves.length, MIN_ANCHOR_COUNT), capacity);
  const spacing = clampValue(foliageLength / anchorCount, minSpacing, leafSize);
  const anchors = sampleCurve(curve, spacing, anchorCount).map((point, index) => {
    const side = index === 0 ? 0 : (-1) ** index * Math.sign(curve.end.x - curve.start.x);
    return { point, rotation: point.angle + side * LEAF_ANGLE };
  });
  return {
    leaves: anchors.slice(0, leaves.length).map(({ point, rotation }, index) => ({
      ...movePoint(point, rotation, leafSize * 0.48),
      leaf: leaves[index],
      rotation,
    })),
    offshoots: anchors
      .slice(Math.max(leaves.length, 1))
      .map(({ point, rotation }) => createOffshoot(point, rotation, leafSize * 0.75)),
  };
}

function countUndrawnLeaves(group: BranchGroup, branches: BranchNode[]): number {
  const drawnLeaves = branches.flatMap((branch) => (branch.group === group ? branch.leaves : []));
  return group.leaves.length - drawnLeaves.length;
}

function computeLargeTreeLayout(groups: readonly BranchGroup[], viewport: Size): TreeLayout {
  const contents = assignSlots(groups);
  const metrics = computeTreeMetrics(Math.floor(contents.length / 2), viewport);
  const slots = createBranchSlots(metrics, contents.length);
  const sideBranchWidth = metrics.isWide ? 15 : 10;
  const branches = contents.map(({ group, partIndex, leaves }, index): BranchNode => {
    const { curve, label } = slots[index];
    const startWidth = index === 0 ? TRUNK_TOP_WIDTH : sideBranchWidth;
    return {
      key: `${group.id} ${partIndex}`,
      group,
      shape: createTaperedShape(curve, startWidth, BRANCH_TIP_WIDTH),
      label: partIndex === 0 ? label : null,
      overflow: null,
      ...createFoliage(leaves, curve, metrics.leafSize),
    };
  });
  for (const [index, branch] of branches.entries()) {
    const leafCount = countUndrawnLeaves(branch.group, branches);
    if (branch.label === null || leafCount === 0) continue;
    branch.overflow = { ...evaluateCurve(slots[index].curve, OVERFLOW_PARAMETER), leafCount };
  }
  return { metrics, scenery: createTreeScenery(metrics, slots[0].curve.start), branches };
}

/**
 * `groups` must not be empty. In a tree that is taller than `viewport`, those of `dueGroupIds` move
 * to the top, so that they are visible together. The cost does not depend on the number of leaves.
 */
export function computeTreeLayout(
  groups: readonly BranchGroup[],
  viewport: Size,
  dueGroupIds: readonly string[] = [],
): TreeLayout {
  if (isSmallTree(groups)) return computeSmallTreeLayout(groups, viewport);
  const layout = computeLargeTreeLayout(groups, viewport);
  if (layout.metrics.initialScale === layout.metrics.minScale) return layout;
  const dueGroups = groups.filter(({ id }) => dueGroupIds.includes(id));
  const otherGroups = groups.filter((group) => !dueGroups.includes(group));
  return computeLargeTreeLayout([...dueGroups, ...otherGroups], viewport);
}
