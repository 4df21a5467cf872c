import { insertBranch, listBranches } from '@/database/branch-repository';
import { findLeaf } from '@/database/leaf-repository';
import { listLeavesByContentHash } from '@/database/screenshot-repository';
import type { BackupRecord } from '@/domain/backup/backup-format';
import type { Branch } from '@/domain/branches/branch';
import type { Leaf } from '@/domain/leaves/leaf';
import { listChangedFields } from '@/domain/leaves/leaf-edit';
import type { SqlConnection } from '@/services/sql-connection';

function isEquivalentLeaf(first: Leaf, second: Leaf): boolean {
  return (
    first.isSensitive === second.isSensitive &&
    first.branchId === second.branchId &&
    // Each import stores its image under a new path.
    listChangedFields({ original: first, edited: second }).every(
      (name) => name === 'ticketImagePath',
    )
  );
}

/** True when its id is stored, or its screenshots were imported again into an equivalent leaf. */
export async function isRecordPresent(
  connection: SqlConnection,
  { leaf, screenshots }: BackupRecord,
): Promise<boolean> {
  if ((await findLeaf(connection, leaf.id)) !== null) return true;
  for (const { contentHash } of screenshots) {
    const storedLeaves = await listLeavesByContentHash(connection, contentHash);
    if (!storedLeaves.some((storedLeaf) => isEquivalentLeaf(storedLeaf, leaf))) return false;
  }
  return true;
}

/** Inserts each branch whose id and name are both new. Returns the stored ids by backup id. */
export async function mergeBranches(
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
