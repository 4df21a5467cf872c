import { hasBranch, insertBranch } from '@/database/branch-repository';
import { countActiveLeaves, findLeaf, upsertLeaf } from '@/database/leaf-repository';
import {
  attachScreenshot,
  listLeavesByContentHash,
  listLinkedLeaves,
} from '@/database/screenshot-repository';
import { findTripGroup, insertTripGroup, updateTripGroup } from '@/database/trip-group-repository';
import { listUpdateCandidates } from '@/database/update-repository';
import { deleteArchiveActions, insertUserAction } from '@/database/user-action-repository';
import { AppError } from '@/domain/app-error';
import { AUTOMATIC_BRANCH_THRESHOLD, createBuiltInBranch } from '@/domain/branches/branch';
import type { Screenshot } from '@/domain/images/screenshot';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { isNameDerivedFrom } from '@/domain/trips/trip-group-name';
import { recordEdit } from '@/domain/updates/apply-update';
import { shareEdit } from '@/domain/updates/plan-update';
import type { UserActionType } from '@/domain/user-action';
import type { SqlConnection } from '@/services/sql-connection';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

export type LeafUpdater = (leaf: Leaf, now: number) => Leaf;

export async function requireLeaf(connection: SqlConnection, leafId: string): Promise<Leaf> {
  const leaf = await findLeaf(connection, leafId);
  if (leaf === null) throw new AppError('leafNotFound', `No leaf has leafId "${leafId}"`);
  return leaf;
}

/** For an undo, whose copy of the leaf can name a branch that has been deleted since. */
export async function detachFromDeletedBranch(
  connection: SqlConnection,
  leaf: Leaf,
): Promise<Leaf> {
  if (leaf.branchId === null || (await hasBranch(connection, leaf.branchId))) return leaf;
  return { ...leaf, branchId: null };
}

async function createAutomaticBranch(
  transaction: SqlConnection,
  kind: LeafKind,
  now: number,
): Promise<void> {
  if (await hasBranch(transaction, kind)) return;
  if ((await countActiveLeaves(transaction, kind, now)) < AUTOMATIC_BRANCH_THRESHOLD) return;
  await insertBranch(transaction, createBuiltInBranch(kind, now));
}

/** A leaf that shares an image with a sensitive leaf would show that image and index its text. */
async function markLeavesSensitive(
  transaction: SqlConnection,
  leaves: Leaf[],
  now: number,
): Promise<void> {
  for (const leaf of leaves) {
    if (!leaf.isSensitive) await writeLeaf(transaction, { ...leaf, isSensitive: true }, now);
  }
}

/** A group stores its derived name when a leg leaves it, and that name can quote `leaf`. */
async function clearDerivedGroupName(transaction: SqlConnection, leaf: Leaf): Promise<void> {
  const group =
    leaf.tripGroupId === null ? null : await findTripGroup(transaction, leaf.tripGroupId);
  if (group?.name && isNameDerivedFrom(group.name, leaf)) {
    await updateTripGroup(transaction, { ...group, name: null });
  }
}

/**
 * The only way to store a leaf: it validates it and derives its schedule, group and branch. When
 * the leaf becomes sensitive, so do the leaves that share an image with it.
 */
export async function writeLeaf(
  transaction: SqlConnection,
  leaf: Leaf,
  now: number,
): Promise<void> {
  // A trip without a group starts one, which takes the id of that first leg.
  const tripGroupId = leaf.tripGroupId ?? (leaf.kind === 'trip' ? leaf.id : null);
  if (tripGroupId !== null) await insertTripGroup(transaction, { id: tripGroupId, name: null });
  const validLeaf = leafSchema.parse({ ...leaf, tripGroupId });
  const becomesSensitive =
    leaf.isSensitive && (await findLeaf(transaction, leaf.id))?.isSensitive === false;
  await upsertLeaf(transaction, { ...validLeaf, ...computeLeafSchedule(validLeaf) });
  await createAutomaticBranch(transaction, leaf.kind, now);
  if (!becomesSensitive) return;
  await clearDerivedGroupName(transaction, validLeaf);
  await markLeavesSensitive(transaction, await listLinkedLeaves(transaction, leaf.id), now);
}

/** The only way to give a stored leaf a screenshot. If one leaf of the image is sensitive, all are. */
export async function linkScreenshot(
  transaction: SqlConnection,
  leafId: string,
  screenshot: Screenshot,
  now: number,
): Promise<void> {
  await attachScreenshot(transaction, leafId, screenshot);
  const leaves = await listLeavesByContentHash(transaction, screenshot.contentHash);
  if (leaves.some((leaf) => leaf.isSensitive)) await markLeavesSensitive(transaction, leaves, now);
}

async function updateFellowPassengers(
  transaction: SqlConnection,
  previous: Leaf,
  edited: Leaf,
  now: number,
): Promise<void> {
  if (edited.kind !== 'trip' || edited.revisions === previous.revisions) return;
  const candidates = await listUpdateCandidates(transaction, previous);
  for (const leaf of shareEdit(candidates, previous, edited, now)) {
    await writeLeaf(transaction, leaf, now);
  }
}

/** Reads, changes and writes a leaf in one transaction. It does not check access. */
export function updateLeaf(
  context: WorkflowContext,
  leafId: string,
  update: LeafUpdater,
  actionType?: UserActionType,
): Promise<void> {
  return commitChanges(context, async (transaction, now) => {
    const leaf = await requireLeaf(transaction, leafId);
    const updatedLeaf = recordEdit(leaf, update(leaf, now), now);
    if (updatedLeaf === leaf) return;
    await writeLeaf(transaction, updatedLeaf, now);
    await updateFellowPassengers(transaction, leaf, updatedLeaf, now);
    const isArchiveUndone =
      leaf.manuallyArchivedAt !== null && updatedLeaf.manuallyArchivedAt === null;
    if (isArchiveUndone) await deleteArchiveActions(transaction, leafId);
    if (actionType === undefined) return;
    await insertUserAction(transaction, { type: actionType, leaf, performedAt: now });
  });
}
