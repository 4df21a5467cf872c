import { deleteLeafRows, listLeavesById } from '@/database/leaf-repository';
import { deleteUnusedScreenshots, listScreenshotsByLeafId } from '@/database/screenshot-repository';
import { AppError } from '@/domain/app-error';
import { getFilePaths } from '@/domain/images/screenshot';
import { MINUTE_MS } from '@/domain/time/duration';
import { authorizeLeavesOnAnyTier } from '@/workflows/leaves/leaf-authorization';
import { detachFromDeletedBranch, linkScreenshot, writeLeaf } from '@/workflows/leaves/write-leaf';
import type { DeletedLeaf } from '@/workflows/process-state';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import { persistTripGroupName } from '@/workflows/trips/trip-groups';
import { unlinkSimilarLeaves } from '@/workflows/updates/similar-leaves';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

const UNDO_TIMEOUT_MS = MINUTE_MS;

/** Removes the rows at once, in one transaction. The files stay until undo has expired. */
export async function deleteLeaves(context: WorkflowContext, leafIds: string[]): Promise<void> {
  await authorizeLeavesOnAnyTier(context, leafIds);
  const deletedLeaves = await commitChanges(context, async (transaction, now) => {
    const leaves = await listLeavesById(transaction, leafIds);
    const screenshotsByLeafId = await listScreenshotsByLeafId(transaction, leafIds);
    for (const leaf of leaves) {
      await persistTripGroupName(context, transaction, leaf);
      await unlinkSimilarLeaves(transaction, leaf, now);
    }
    await deleteLeafRows(transaction, leafIds);
    await deleteUnusedScreenshots(transaction, [...screenshotsByLeafId.values()].flat(), now);
    return leaves.map((leaf) => ({
      leaf: { ...leaf, similarLeafIds: [] },
      screenshots: screenshotsByLeafId.get(leaf.id) ?? [],
      deletedAt: now,
    }));
  });
  for (const deletedLeaf of deletedLeaves)
    context.state.deletedLeaves.set(deletedLeaf.leaf.id, deletedLeaf);
}

function requireDeletedLeaf({ state }: WorkflowContext, leafId: string): DeletedLeaf {
  const deletedLeaf = state.deletedLeaves.get(leafId);
  if (deletedLeaf !== undefined) return deletedLeaf;
  throw new AppError('leafNotFound', `Undo has expired for leafId "${leafId}"`);
}

export async function undoDeletion(context: WorkflowContext, leafIds: string[]): Promise<void> {
  const deletedLeaves = leafIds.map((leafId) => requireDeletedLeaf(context, leafId));
  // Renewing the deadline keeps a clock tick from removing the files during the transaction.
  for (const deletedLeaf of deletedLeaves) deletedLeaf.deletedAt = context.services.clock.getTime();
  await commitChanges(context, async (transaction, now) => {
    for (const { leaf, screenshots } of deletedLeaves) {
      await writeLeaf(transaction, await detachFromDeletedBranch(transaction, leaf), now);
      for (const screenshot of screenshots) {
        await linkScreenshot(transaction, leaf.id, screenshot, now);
      }
    }
  });
  for (const leafId of leafIds) context.state.deletedLeaves.delete(leafId);
}

function listFilePaths(deletedLeaves: Iterable<DeletedLeaf>): string[] {
  return [...deletedLeaves].flatMap(({ screenshots }) => screenshots.flatMap(getFilePaths));
}

export function finalizeExpiredDeletions(context: WorkflowContext): Promise<void> {
  const { deletedLeaves } = context.state;
  const cutoffAt = context.services.clock.getTime() - UNDO_TIMEOUT_MS;
  const expiredLeaves = [...deletedLeaves.values()].filter(
    ({ deletedAt }) => deletedAt <= cutoffAt,
  );
  for (const { leaf } of expiredLeaves) deletedLeaves.delete(leaf.id);
  // Legs share one image, which a more recent deletion may still restore.
  const retainedPaths = new Set(listFilePaths(deletedLeaves.values()));
  const expiredPaths = listFilePaths(expiredLeaves).filter((path) => !retainedPaths.has(path));
  return deleteTemporaryFiles(context, expiredPaths);
}
