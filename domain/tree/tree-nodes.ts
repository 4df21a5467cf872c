import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { LabelSlot } from '@/domain/tree/branch-slots';
import type { Frame, Point, Shape } from '@/domain/tree/geometry';
import type { TreeMetrics } from '@/domain/tree/tree-metrics';
import type { TreeScenery } from '@/domain/tree/tree-scenery';

export const BRANCH_TIP_WIDTH = 3.5;

/** `x` and `y` are the centre of the leaf. */
export interface LeafNode extends Point {
  leaf: LeafSummary;
  rotation: number;
  /** Only a small tree has space for titles. */
  title?: LabelSlot;
}

export interface Offshoot {
  shape: Shape;
  /** A dot in the season's foliage colour. */
  tip: Frame;
}

export interface BranchNode {
  key: string;
  group: BranchGroup;
  shape: Shape;
  offshoots: Offshoot[];
  /** Null on the additional slots of a group that has several. */
  label: LabelSlot | null;
  /** The most urgent leaf is first, at the tip. */
  leaves: LeafNode[];
  /** The number of the group's leaves that are not drawn, and the position of that number. */
  overflow: (Point & { leafCount: number }) | null;
}

export interface TreeLayout {
  metrics: TreeMetrics;
  scenery: TreeScenery;
  branches: BranchNode[];
}
