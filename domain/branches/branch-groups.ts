import {
  BUILT_IN_BRANCH_NAMES,
  MAIN_BRANCH_ID,
  MAIN_BRANCH_NAME,
  type Branch,
} from '@/domain/branches/branch';
import { isCollectionKind } from '@/domain/collections';
import { LEAF_KINDS, type LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

type BranchIdentity = Omit<Branch, 'createdAt'>;

const MAIN_BRANCH: BranchIdentity = { id: MAIN_BRANCH_ID, name: MAIN_BRANCH_NAME, kind: null };

export interface BranchGroup extends BranchIdentity {
  isCustom: boolean;
  leaves: LeafSummary[];
}

/** Returns the branch that holds `leaf` once that branch exists. */
function getAssignedBranchId(leaf: Pick<LeafSummary, 'branchId' | 'kind'>): string {
  return leaf.branchId ?? leaf.kind;
}

function createMainGroup(): BranchGroup {
  return { ...MAIN_BRANCH, isCustom: false, leaves: [] };
}

/** Returns the main branch first, keeps the order of both inputs and omits empty built-in ones. */
export function groupLeavesByBranch(
  leaves: readonly LeafSummary[],
  branches: readonly Branch[],
): BranchGroup[] {
  const mainGroup = createMainGroup();
  const groupsById = new Map<string, BranchGroup>();
  for (const { id, name, kind } of branches) {
    groupsById.set(id, { id, name, kind, isCustom: kind === null, leaves: [] });
  }
  for (const leaf of leaves) {
    (groupsById.get(getAssignedBranchId(leaf)) ?? mainGroup).leaves.push(leaf);
  }
  const groups = [mainGroup, ...groupsById.values()];
  return groups.filter((group) => group.isCustom || group.leaves.length > 0);
}

/**
 * Returns the group of a built-in branch, also before that branch exists. A collection also holds
 * the leaves of its kind that are on other branches.
 */
export function createKindGroup(kind: LeafKind, leaves: readonly LeafSummary[]): BranchGroup {
  const isCollection = isCollectionKind(kind);
  return {
    id: kind,
    name: BUILT_IN_BRANCH_NAMES[kind],
    kind,
    isCustom: false,
    leaves: leaves.filter(
      (leaf) => getAssignedBranchId(leaf) === kind || (isCollection && leaf.kind === kind),
    ),
  };
}

/** Returns null only for a custom branch that does not exist. */
export function findBranchGroup(
  branchId: string,
  leaves: readonly LeafSummary[],
  groups: readonly BranchGroup[],
): BranchGroup | null {
  const kind = LEAF_KINDS.find((candidate) => candidate === branchId);
  if (kind !== undefined) return createKindGroup(kind, leaves);
  const group = groups.find(({ id }) => id === branchId);
  return group ?? (branchId === MAIN_BRANCH_ID ? createMainGroup() : null);
}

interface MoveTarget {
  branch: BranchIdentity;
  /** The value to store in `Leaf.branchId`. */
  branchId: string | null;
  isCurrent: boolean;
}

/** Returns the default branch of the leaf's kind, then the custom branches and the current one. */
export function listMoveTargets(leaf: LeafSummary, branches: readonly Branch[]): MoveTarget[] {
  const currentId = getAssignedBranchId(leaf);
  const defaultBranch = branches.find(({ id }) => id === leaf.kind) ?? MAIN_BRANCH;
  const otherTargets = branches
    .filter(({ id, kind }) => id !== leaf.kind && (kind === null || id === currentId))
    .map((branch) => ({ branch, branchId: branch.id, isCurrent: branch.id === currentId }));
  return [
    { branch: defaultBranch, branchId: null, isCurrent: currentId === leaf.kind },
    ...otherTargets,
  ];
}
