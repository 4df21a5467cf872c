import type { Leaf } from '@/domain/leaves/leaf';
import { applyEdit, type LeafEdit } from '@/domain/leaves/leaf-edit';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { clearArchiveOverrides, getLeafState, markLeafOpened } from '@/domain/leaves/lifecycle';
import {
  authorizeLeaf,
  authorizeLeafOnAnyTier,
  requirePro,
} from '@/workflows/leaves/leaf-authorization';
import { requireLeaf, updateLeaf, type LeafUpdater } from '@/workflows/leaves/write-leaf';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Prompts where needed and renews `lastOpenedAt`. Viewing an archived leaf does not restore it. */
export async function openLeaf(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) =>
    getLeafState(leaf, now) === 'archived' ? leaf : markLeafOpened(leaf, now),
  );
}

export async function editLeaf(
  context: WorkflowContext,
  leafId: string,
  edit: LeafEdit,
): Promise<void> {
  await authorizeLeaf(context, leafId);
  // The edit can make the leaf sensitive while it is on screen.
  context.markLeafUnlocked(leafId);
  await updateLeaf(context, leafId, (leaf, now) => applyEdit(leaf, edit, now));
}

export async function archiveLeaf(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeafOnAnyTier(context, leafId);
  const markArchived: LeafUpdater = (leaf, now) =>
    getLeafState(leaf, now) === 'archived' ? leaf : { ...leaf, manuallyArchivedAt: now };
  await updateLeaf(context, leafId, markArchived, 'archive');
}

/** Works on any tier, because it also undoes `resolveProduct`. */
export async function restoreLeaf(context: WorkflowContext, leafId: string): Promise<void> {
  await authorizeLeafOnAnyTier(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) => {
    const restoredLeaf = { ...clearArchiveOverrides(leaf), restoredAt: now };
    if (restoredLeaf.kind !== 'product') return restoredLeaf;
    return { ...restoredLeaf, fields: { ...restoredLeaf.fields, isPurchased: false } };
  });
}

export async function setLeafPrivacy(
  context: WorkflowContext,
  leafId: string,
  privacy: Pick<Leaf, 'isSensitive' | 'visibleLabel'>,
): Promise<void> {
  await authorizeLeafOnAnyTier(context, leafId);
  // The leaf is on screen, so it stays unlocked until the app enters the background.
  context.markLeafUnlocked(leafId);
  await updateLeaf(context, leafId, (leaf) => ({ ...leaf, ...privacy }));
}

/** Does not check access, because the watch reports this while the app is unattended. */
export function markRecipeMade(context: WorkflowContext, leafId: string): Promise<void> {
  const incrementMadeCount: LeafUpdater = (leaf) =>
    leaf.kind === 'recipe'
      ? { ...leaf, fields: { ...leaf.fields, madeCount: leaf.fields.madeCount + 1 } }
      : leaf;
  return updateLeaf(context, leafId, incrementMadeCount, 'recipeMade');
}

/** Sets the position of a place or an event. Null `coordinates` removes it. */
export async function setLeafCoordinates(
  context: WorkflowContext,
  leafId: string,
  coordinates: Coordinates | null,
): Promise<void> {
  requirePro(context);
  const original = await requireLeaf(context.database, leafId);
  const edited = { ...original, fields: { ...original.fields, coordinates } } as Leaf;
  await editLeaf(context, leafId, { original, edited });
}
