import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createBranchSlots, type LabelSlot } from '@/domain/tree/branch-slots';
import {
  clampValue,
  createTaperedShape,
  getBoundingFrame,
  getDistance,
  movePoint,
  sampleCurve,
  type Curve,
  type Frame,
  type Point,
  type Shape,
  type Size,
} from '@/domain/tree/geometry';
import { computeTreeMetrics, type TreeMetrics } from '@/domain/tree/tree-metrics';
import { createTreeScenery, TRUNK_TOP_WIDTH, type TreeScenery } from '@/domain/tree/tree-scenery';

const MAX_LEAVES_PER_SLOT = 16;
/** The outer fraction of a branch that has leaves. */
const FOLIAGE_FRACTION = 0.7;
/** Keeps titles apart when the tree is magnified. */
const MIN_LEAF_SPACING = 15;
/** Anchors without a leaf get an offshoot, so that a sparse branch is more than a line. */
const MIN_ANCHOR_COUNT = 4;
const LEAF_ANGLE = 52;
const BRANCH_TIP_WIDTH = 3.5;
/** A first group with more leaves than this makes a tree of at least five slots instead of three. */
const SMALL_TREE_LEAF_COUNT = 9;

/** `x` and `y` are the centre of the leaf. */
export interface LeafNode extends Point {
  leaf: LeafSummary;
  rotation: number;
}

interface Offshoot {
  shape: Shape;
  /** A dot in the season's foliage colour. */
  tip: Frame;
}

interface BranchNode {
  key: string;
  group: BranchGroup;
  shape: Shape;
  offshoots: Offshoot[];
  /** Null on the additional slots of a group that has several. */
  label: LabelSlot | null;
  /** The most urgent leaf is first, at the tip. */
  leaves: LeafNode[];
}

export interface TreeLayout {
  metrics: TreeMetrics;
  scenery: TreeScenery;
  branches: BranchNode[];
}

interface SlotContent {
  group: BranchGroup;
  partIndex: number;
  leaves: LeafSummary[];
}

/** Gives each group a slot. The first group also fills the slots that a small tree would lack. */
function assignSlots([firstGroup, ...otherGroups]: readonly BranchGroup[]): SlotContent[] {
  const minSlotCount = firstGroup.leaves.length > SMALL_TREE_LEAF_COUNT ? 5 : 3;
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

/** `groups` must not be empty. The cost depends on the number of groups, not of leaves. */
export function computeTreeLayout(groups: readonly BranchGroup[], viewport: Size): TreeLayout {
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
      ...createFoliage(leaves, curve, metrics.leafSize),
    };
  });
  return { metrics, scenery: createTreeScenery(metrics, slots[0].curve.start), branches };
}
