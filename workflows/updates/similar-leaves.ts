import { deleteLeafRow, findLeaf } from '@/database/leaf-repository';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import { applyUpdate } from '@/domain/updates/apply-update';
import { planUpdate } from '@/domain/updates/plan-update';
import { listUpdateCandidates } from '@/database/update-repository';
import type { SqlConnection } from '@/services/sql-connection';
import { authorizeLeafOnAnyTier } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaf } from '@/workflows/leaves/leaf-queries';
import { linkScreenshot, requireLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export interface SimilarLeafView {
  otherLeaf: LeafSummary;
  /** What merging changes in the older of the two. Empty when either is redacted. */
  changeTexts: string[];
}

function removeSimilarLeafId(leaf: Leaf, otherLeafId: string): Leaf {
  return { ...leaf, similarLeafIds: leaf.similarLeafIds.filter((id) => id !== otherLeafId) };
}

async function listSimilarLeaves(connection: SqlConnection, leaf: Leaf): Promise<Leaf[]> {
  const leaves = await Promise.all(leaf.similarLeafIds.map((id) => findLeaf(connection, id)));
  return leaves.filter((other) => other !== null);
}

function sortByCapture(first: Leaf, second: Leaf): [older: Leaf, newer: Leaf] {
  return first.capturedAt <= second.capturedAt ? [first, second] : [second, first];
}

/** Adds each of `leafIds` to the other's `similarLeafIds`. */
export async function linkSimilarLeaves(
  transaction: SqlConnection,
  leafIds: [string, string],
  now: number,
): Promise<void> {
  for (const [index, leafId] of leafIds.entries()) {
    const leaf = await requireLeaf(transaction, leafId);
    await writeLeaf(
      transaction,
      { ...leaf, similarLeafIds: [...leaf.similarLeafIds, leafIds[1 - index]] },
      now,
    );
  }
}

/** Removes `leaf`, which is being deleted, from the `similarLeafIds` of other leaves. */
export async function unlinkSimilarLeaves(
  transaction: SqlConnection,
  leaf: Leaf,
  now: number,
): Promise<void> {
  for (const other of await listSimilarLeaves(transaction, leaf)) {
    await writeLeaf(transaction, removeSimilarLeafId(other, leaf.id), now);
  }
}

/** Removes `leaf`, which has been merged into `targetId`, and gives that leaf its screenshots. */
export async function absorbLeaf(
  transaction: SqlConnection,
  leaf: Leaf,
  targetId: string,
  now: number,
): Promise<void> {
  const screenshots = await listLeafScreenshots(transaction, leaf.id);
  await unlinkSimilarLeaves(transaction, leaf, now);
  for (const screenshot of screenshots)
    await linkScreenshot(transaction, targetId, screenshot, now);
  await deleteLeafRow(transaction, leaf.id);
}

export async function listSimilarLeafViews(
  context: WorkflowContext,
  leafId: string,
): Promise<SimilarLeafView[]> {
  const time = getTimeContext(context);
  const leaf = await findLeaf(context.database, leafId);
  if (leaf === null) return [];
  return (await listSimilarLeaves(context.database, leaf)).map((other) => {
    const otherLeaf = summarizeLeaf(context, other);
    const [older, newer] = sortByCapture(leaf, other);
    const isRedacted = leaf.isSensitive || otherLeaf.details === null;
    const changeTexts = isRedacted
      ? []
      : listChangeTexts(older, applyUpdate(older, newer, time.now), time);
    return { otherLeaf, changeTexts };
  });
}

/** Unlinks two similar leaves without merging them. */
export function keepBothLeaves(
  context: WorkflowContext,
  leafId: string,
  otherLeafId: string,
): Promise<void> {
  return commitChanges(context, async (transaction, now) => {
    const leaf = await requireLeaf(transaction, leafId);
    const otherLeaf = await requireLeaf(transaction, otherLeafId);
    await writeLeaf(transaction, removeSimilarLeafId(leaf, otherLeafId), now);
    await writeLeaf(transaction, removeSimilarLeafId(otherLeaf, leafId), now);
  });
}

/** Updates the older leaf from the newer one, which it deletes. Returns the id of the older. */
export async function mergeSimilarLeaves(
  context: WorkflowContext,
  leafId: string,
  otherLeafId: string,
): Promise<string> {
  await authorizeLeafOnAnyTier(context, leafId);
  await authorizeLeafOnAnyTier(context, otherLeafId);
  return commitChanges(context, async (transaction, now) => {
    const [older, newer] = sortByCapture(
      await requireLeaf(transaction, leafId),
      await requireLeaf(transaction, otherLeafId),
    );
    const plan = planUpdate(await listUpdateCandidates(transaction, newer), newer, older, now);
    for (const leaf of [plan.leaf, ...plan.affectedLeaves]) await writeLeaf(transaction, leaf, now);
    for (const leaf of [newer, ...plan.absorbedLeaves])
      await absorbLeaf(transaction, leaf, older.id, now);
    return older.id;
  });
}
