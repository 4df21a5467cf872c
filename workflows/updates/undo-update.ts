import { deleteLeafRow } from '@/database/leaf-repository';
import { deleteUnusedScreenshots, listLeafScreenshots } from '@/database/screenshot-repository';
import { detachScreenshot, listRevisedLeaves } from '@/database/update-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { revertUpdate } from '@/domain/updates/apply-update';
import { isNoticeOnly } from '@/domain/updates/find-update-target';
import { getReadingOrderText } from '@/extraction/extract-drafts';
import type { SqlConnection } from '@/services/sql-connection';
import { authorizeLeafOnAnyTier } from '@/workflows/leaves/leaf-authorization';
import { writeLeaf } from '@/workflows/leaves/write-leaf';
import { unlinkSimilarLeaves } from '@/workflows/updates/similar-leaves';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

/** True for the leg that a rebooking added, while nothing else is known about it. */
function isOnlyFromNotice(leaf: Leaf, imagePath: string): boolean {
  return (
    isNoticeOnly(leaf) &&
    leaf.revisions.every((revision) => revision.imagePath === imagePath && !revision.isEdit)
  );
}

async function removeScreenshot(
  transaction: SqlConnection,
  leaf: Leaf,
  imagePath: string,
  now: number,
): Promise<void> {
  const screenshots = await listLeafScreenshots(transaction, leaf.id);
  const screenshot = screenshots.find((candidate) => candidate.imagePath === imagePath);
  if (leaf.imagePath === imagePath) {
    await unlinkSimilarLeaves(transaction, leaf, now);
    await deleteLeafRow(transaction, leaf.id);
  } else {
    if (screenshot) await detachScreenshot(transaction, leaf.id, screenshot.id);
    const texts = screenshots.filter((other) => other !== screenshot).map(getReadingOrderText);
    await writeLeaf(
      transaction,
      { ...revertUpdate(leaf, imagePath, now), rawText: texts.join('\n\n') },
      now,
    );
  }
  if (screenshot) await deleteUnusedScreenshots(transaction, [screenshot], now);
}

/**
 * Takes the screenshot at `imagePath` out of every leaf that it updated. It can then be imported
 * again on request, but not automatically.
 */
export async function undoUpdate(context: WorkflowContext, imagePath: string): Promise<void> {
  const listLeaves = async (connection: SqlConnection): Promise<Leaf[]> =>
    (await listRevisedLeaves(connection, imagePath)).filter(
      (leaf) => leaf.imagePath !== imagePath || isOnlyFromNotice(leaf, imagePath),
    );
  for (const { id } of await listLeaves(context.database))
    await authorizeLeafOnAnyTier(context, id);
  await commitChanges(context, async (transaction, now) => {
    for (const leaf of await listLeaves(transaction))
      await removeScreenshot(transaction, leaf, imagePath, now);
  });
}
