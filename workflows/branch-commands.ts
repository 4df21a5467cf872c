import {
  deleteBranchRow,
  hasSensitiveBranchLeaf,
  insertBranch,
  listBranches,
  listBranchLeaves,
  updateBranchName,
} from '@/database/branch-repository';
import {
  createBuiltInBranch,
  getBranchNameError,
  isCustomBranchId,
  normalizeBranchName,
  type Branch,
} from '@/domain/branches/branch';
import { markLeafOpened } from '@/domain/leaves/lifecycle';
import type { SqlConnection } from '@/services/sql-connection';
import {
  authorizeLeaf,
  requireAuthentication,
  requirePro,
} from '@/workflows/leaves/leaf-authorization';
import { updateLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

function requireCustomBranchId(branchId: string): void {
  if (!isCustomBranchId(branchId)) throw new RangeError(`branchId "${branchId}" is built in`);
}

async function requireValidName(
  connection: SqlConnection,
  branchId: string,
  name: string,
): Promise<void> {
  const otherBranches = (await listBranches(connection)).filter(({ id }) => id !== branchId);
  if (getBranchNameError(name, otherBranches) !== null) {
    throw new RangeError(`Branch name "${name}" is empty, too long or not unique`);
  }
}

export async function createBranch(context: WorkflowContext, name: string): Promise<Branch> {
  requirePro(context);
  const id = context.services.createUuid();
  return commitChanges(context, async (transaction, now) => {
    await requireValidName(transaction, id, name);
    const branch = { id, name: normalizeBranchName(name), kind: null, createdAt: now };
    await insertBranch(transaction, branch);
    return branch;
  });
}

export async function renameBranch(
  context: WorkflowContext,
  branchId: string,
  name: string,
): Promise<void> {
  requirePro(context);
  requireCustomBranchId(branchId);
  await commitChanges(context, async (transaction) => {
    await requireValidName(transaction, branchId, name);
    await updateBranchName(transaction, branchId, normalizeBranchName(name));
  });
}

/** Moves its leaves to Notes and renews them, because the inactivity timeout applies there. */
export async function deleteBranch(context: WorkflowContext, branchId: string): Promise<void> {
  requirePro(context);
  requireCustomBranchId(branchId);
  if (await hasSensitiveBranchLeaf(context.database, branchId)) {
    await requireAuthentication(context, 'Unlock to move private leaves');
  }
  await commitChanges(context, async (transaction, now) => {
    const leaves = await listBranchLeaves(transaction, branchId);
    const notesBranch = createBuiltInBranch('note', now);
    if (leaves.length > 0) await insertBranch(transaction, notesBranch);
    for (const leaf of leaves) {
      await writeLeaf(transaction, markLeafOpened({ ...leaf, branchId: notesBranch.id }, now), now);
    }
    await deleteBranchRow(transaction, branchId);
  });
}

/** A null `branchId` returns the leaf to the branch of its kind, or to the main branch. */
export async function moveLeaf(
  context: WorkflowContext,
  leafId: string,
  branchId: string | null,
): Promise<void> {
  requirePro(context);
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) => markLeafOpened({ ...leaf, branchId }, now));
}
