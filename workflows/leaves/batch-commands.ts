import { listLeavesById } from '@/database/leaf-repository';
import { deleteArchiveActions, insertUserAction } from '@/database/user-action-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafState, markLeafOpened } from '@/domain/leaves/lifecycle';
import { authorizeLeavesOnAnyTier, requirePro } from '@/workflows/leaves/leaf-authorization';
import { detachFromDeletedBranch, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export type BatchChange =
  { type: 'keep' } | { type: 'archive' } | { type: 'move'; branchId: string | null };

/** The values that a `BatchChange` can replace. */
type PreviousState = Pick<
  Leaf,
  'id' | 'branchId' | 'isAutoArchiveDisabled' | 'isReviewed' | 'lastOpenedAt' | 'manuallyArchivedAt'
>;

function getPreviousState(leaf: Leaf): PreviousState {
  const { id, branchId, isAutoArchiveDisabled, isReviewed, lastOpenedAt, manuallyArchivedAt } =
    leaf;
  return { id, branchId, isAutoArchiveDisabled, isReviewed, lastOpenedAt, manuallyArchivedAt };
}

function applyChange(leaf: Leaf, change: BatchChange, now: number): Leaf {
  switch (change.type) {
    case 'keep':
      return { ...markLeafOpened(leaf, now), isAutoArchiveDisabled: true };
    case 'archive':
      return { ...leaf, manuallyArchivedAt: now };
    case 'move':
      return { ...markLeafOpened(leaf, now), branchId: change.branchId };
  }
}

/** Changes the active ones of `leafIds` in one transaction. Returns the argument of `revertLeaves`. */
export async function changeLeaves(
  context: WorkflowContext,
  leafIds: string[],
  change: BatchChange,
): Promise<PreviousState[]> {
  if (change.type === 'move') requirePro(context);
  await authorizeLeavesOnAnyTier(context, leafIds);
  return commitChanges(context, async (transaction, now) => {
    const leaves = await listLeavesById(transaction, leafIds);
    const activeLeaves = leaves.filter((leaf) => getLeafState(leaf, now) !== 'archived');
    for (const leaf of activeLeaves) {
      await writeLeaf(transaction, applyChange(leaf, change, now), now);
      if (change.type !== 'archive') continue;
      await insertUserAction(transaction, { type: 'archive', leaf, performedAt: now });
    }
    return activeLeaves.map(getPreviousState);
  });
}

/** Skips a leaf that was deleted meanwhile. */
export function revertLeaves(context: WorkflowContext, states: PreviousState[]): Promise<void> {
  const statesById = new Map(states.map((state) => [state.id, state]));
  return commitChanges(context, async (transaction, now) => {
    const changedLeaves = await listLeavesById(transaction, [...statesById.keys()]);
    for (const changedLeaf of changedLeaves) {
      const leaf = { ...changedLeaf, ...statesById.get(changedLeaf.id) };
      await writeLeaf(transaction, await detachFromDeletedBranch(transaction, leaf), now);
    }
    const archivedLeaves = changedLeaves.filter((leaf) => leaf.manuallyArchivedAt !== null);
    await deleteArchiveActions(transaction, ...archivedLeaves.map(({ id }) => id));
  });
}
