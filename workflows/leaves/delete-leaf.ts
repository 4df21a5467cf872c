import { hasBranch } from '@/database/branch-repository';
import { deleteLeafRow } from '@/database/leaf-repository';
import { deleteUnusedScreenshot, listLeafScreenshots } from '@/database/screenshot-repository';
import { AppError } from '@/domain/app-error';
import { getFilePaths } from '@/domain/images/screenshot';
import { MINUTE_MS } from '@/domain/time/duration';
import { authorizeLeafOnAnyTier } from '@/workflows/leaves/leaf-authorization';
import { linkScreenshot, requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import { keepTripGroupName } from '@/workflows/trips/trip-groups';
import { closeQuestions } from '@/workflows/updates/update-questions';
import {
  commitChanges,
  type DeletedLeaf,
  type WorkflowContext,
} from '@/workflows/workflow-context';

const UNDO_TIMEOUT_MS = MINUTE_MS;

/** Removes the rows at once. The files stay until undo has expired. */
export async function deleteLeaf(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeafOnAnyTier(context, leafId);
  const deletedLeaf = await commitChanges(context, async (transaction, now) => {
    const leaf = await requireLeaf(transaction, leafId);
    const screenshots = await listLeafScreenshots(transaction, leafId);
    await keepTripGroupName(context, transaction, leaf);
    await closeQuestions(transaction, leaf, now);
    await deleteLeafRow(transaction, leafId);
    for (const screenshot of screenshots)
      await deleteUnusedScreenshot(transaction, screenshot, now);
    return { leaf: { ...leaf, similarLeafIds: [] }, screenshots, deletedAt: now };
  });
  context.deletedLeaves.set(leafId, deletedLeaf);
}

export async function undoLeafDeletion(context: WorkflowContext, leafId: string): Promise<void> {
  const deletedLeaf = context.deletedLeaves.get(leafId);
  if (deletedLeaf === undefined) {
    throw new AppError('leafNotFound', `Undo has expired for leafId "${leafId}"`);
  }
  // Renewing the deadline keeps a clock tick from removing the files during the transaction.
  deletedLeaf.deletedAt = context.services.clock.getTime();
  const { leaf, screenshots } = deletedLeaf;
  await commitChanges(context, async (transaction, now) => {
    const isBranchPresent = leaf.branchId !== null && (await hasBranch(transaction, leaf.branchId));
    await writeLeaf(
      transaction,
      { ...leaf, branchId: isBranchPresent ? leaf.branchId : null },
      now,
    );
    for (const screenshot of screenshots) {
      await linkScreenshot(transaction, leafId, screenshot, now);
    }
  });
  context.deletedLeaves.delete(leafId);
}

function listFilePaths(deletedLeaves: Iterable<DeletedLeaf>): string[] {
  return [...deletedLeaves].flatMap(({ screenshots }) => screenshots.flatMap(getFilePaths));
}

export function finalizeExpiredDeletions(context: WorkflowContext): Promise<void> {
  const { deletedLeaves, services } = context;
  const cutoffAt = services.clock.getTime() - UNDO_TIMEOUT_MS;
  const expiredLeaves = [...deletedLeaves.values()].filter(
    ({ deletedAt }) => deletedAt <= cutoffAt,
  );
  for (const { leaf } of expiredLeaves) deletedLeaves.delete(leaf.id);
  // Legs share one image, which a more recent deletion may still restore.
  const retainedPaths = new Set(listFilePaths(deletedLeaves.values()));
  const expiredPaths = listFilePaths(expiredLeaves).filter((path) => !retainedPaths.has(path));
  return deleteTemporaryFiles(context, expiredPaths);
}
