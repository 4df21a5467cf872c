import { insertBranch, listBranches } from '@/database/branch-repository';
import { findLeaf } from '@/database/leaf-repository';
import { insertTripGroup } from '@/database/trip-group-repository';
import type { BackupPage } from '@/domain/backup/backup-format';
import { mergeCopies, replaceFilePaths } from '@/domain/backup/leaf-copies';
import type { Branch } from '@/domain/branches/branch';
import type { Leaf } from '@/domain/leaves/leaf';
import { isSameValue, listChangedFields } from '@/domain/leaves/leaf-edit';
import type { SqlConnection } from '@/services/sql-connection';
import type { StagedImage } from '@/workflows/backup/restore-images';
import { linkScreenshot, writeLeaf } from '@/workflows/leaves/write-leaf';
import { mergeTripGroups } from '@/workflows/trips/group-imported-legs';

export interface RestorePlan {
  /** For every leaf of the backup, the id of its stored copy, or else its own. */
  leafIdsByBackupId: ReadonlyMap<string, string>;
  tripGroupIds: ReadonlySet<string | null>;
}

type LeafOutcome = 'added' | 'updated' | 'unchanged';

/** Inserts each branch whose id and name are both new. Returns the stored ids by backup id. */
async function mergeBranches(
  transaction: SqlConnection,
  branches: Branch[],
): Promise<Map<string, string>> {
  const storedBranches = await listBranches(transaction);
  const storedIds = new Map<string, string>();
  for (const branch of branches) {
    const storedBranch =
      storedBranches.find(({ id }) => id === branch.id) ??
      storedBranches.find(({ name }) => name.toLowerCase() === branch.name.toLowerCase());
    if (storedBranch === undefined) await insertBranch(transaction, branch);
    storedIds.set(branch.id, (storedBranch ?? branch).id);
  }
  return storedIds;
}

function mapFilePaths(images: StagedImage[]): Map<string, string> {
  const paths = new Map<string, string>();
  for (const { backupScreenshot, screenshot } of images) {
    if (backupScreenshot.id === screenshot.id) continue;
    paths.set(backupScreenshot.imagePath, screenshot.imagePath);
    paths.set(backupScreenshot.thumbnailPath, screenshot.thumbnailPath);
  }
  return paths;
}

/** Returns the id of the leaf that takes the screenshots of `leaf`. */
async function restoreLeafRow(
  transaction: SqlConnection,
  leaf: Leaf,
  plan: RestorePlan,
  now: number,
): Promise<{ leafId: string; outcome: LeafOutcome }> {
  const stored = await findLeaf(transaction, plan.leafIdsByBackupId.get(leaf.id) ?? leaf.id);
  if (stored === null) {
    await writeLeaf(transaction, leaf, now);
    return { leafId: leaf.id, outcome: 'added' };
  }
  const leaves = mergeCopies(stored, leaf, now);
  for (const mergedLeaf of leaves) {
    if (!isSameValue(mergedLeaf, stored)) await writeLeaf(transaction, mergedLeaf, now);
  }
  // A group that only this phone has follows its leaf into the backup's group.
  if (stored.tripGroupId && leaf.tripGroupId && !plan.tripGroupIds.has(stored.tripGroupId)) {
    await mergeTripGroups(transaction, stored.tripGroupId, leaf.tripGroupId, now);
  }
  if (leaves.length > 1) return { leafId: leaf.id, outcome: 'added' };
  const isUpdated =
    leaves[0].isSensitive !== stored.isSensitive ||
    listChangedFields({ original: stored, edited: leaves[0] }).length > 0;
  return { leafId: stored.id, outcome: isUpdated ? 'updated' : 'unchanged' };
}

/** Adds each leaf of `page`, or merges it with its stored copy. */
export async function restoreRows(
  transaction: SqlConnection,
  page: BackupPage & { images: StagedImage[] },
  plan: RestorePlan,
  now: number,
): Promise<LeafOutcome[]> {
  const branchIds = await mergeBranches(transaction, page.branches);
  for (const tripGroup of page.tripGroups) await insertTripGroup(transaction, tripGroup);
  const imagesById = new Map(page.images.map((image) => [image.backupScreenshot.id, image]));
  const outcomes: LeafOutcome[] = [];
  for (const record of page.records) {
    const images = record.screenshots.flatMap(({ id }) => imagesById.get(id) ?? []);
    const { branchId, similarLeafIds } = record.leaf;
    const leaf = {
      ...replaceFilePaths(record.leaf, mapFilePaths(images)),
      branchId: branchId && (branchIds.get(branchId) ?? null),
      similarLeafIds: similarLeafIds.flatMap((id) => plan.leafIdsByBackupId.get(id) ?? []),
    };
    const { leafId, outcome } = await restoreLeafRow(transaction, leaf, plan, now);
    for (const { screenshot } of images) await linkScreenshot(transaction, leafId, screenshot, now);
    outcomes.push(outcome);
  }
  return outcomes;
}
