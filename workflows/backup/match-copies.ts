import { listLeafIds } from '@/database/backup-repository';
import { listLeavesByContentHash } from '@/database/screenshot-repository';
import { listUpdateCandidates } from '@/database/update-repository';
import { COPY_PREDICATES } from '@/domain/backup/leaf-copies';
import type { Leaf } from '@/domain/leaves/leaf';
import { findUpdateTarget } from '@/domain/updates/find-update-target';
import type { SqlConnection } from '@/services/sql-connection';

export interface BackupLeaf {
  leaf: Leaf;
  contentHashes: string[];
}

interface Matching {
  storedIdsByBackupId: Map<string, string>;
  unmatchedStoredIds: Set<string>;
}

function addMatch(matching: Matching, backupId: string, storedId: string): void {
  matching.storedIdsByBackupId.set(backupId, storedId);
  matching.unmatchedStoredIds.delete(storedId);
}

/** Pairs the leaves that one image has in the backup with those that it has on this phone. */
function matchImageLeaves(matching: Matching, backupLeaves: Leaf[], storedLeaves: Leaf[]): void {
  for (const isCopy of COPY_PREDICATES) {
    const leaves = backupLeaves.filter(({ id }) => !matching.storedIdsByBackupId.has(id));
    for (const leaf of leaves) {
      const candidates = storedLeaves.filter(({ id }) => matching.unmatchedStoredIds.has(id));
      const isOnlyPair = leaves.length === 1 && candidates.length === 1;
      const copy = candidates.find((candidate) => isCopy(leaf, candidate, isOnlyPair));
      if (copy !== undefined) addMatch(matching, leaf.id, copy.id);
    }
  }
}

/**
 * Returns, by backup id, the id of each leaf's stored copy: the one with the same id, else the same
 * image, else the same identifier. A stored leaf is the copy of at most one.
 */
export async function matchCopies(
  connection: SqlConnection,
  backupLeaves: BackupLeaf[],
): Promise<Map<string, string>> {
  const storedIdsByBackupId = new Map<string, string>();
  const unmatchedStoredIds = new Set(await listLeafIds(connection));
  const matching = { storedIdsByBackupId, unmatchedStoredIds };
  const listUnmatchedLeaves = (): BackupLeaf[] =>
    backupLeaves.filter(
      ({ leaf }) => unmatchedStoredIds.size > 0 && !storedIdsByBackupId.has(leaf.id),
    );

  for (const { leaf } of backupLeaves) {
    if (unmatchedStoredIds.has(leaf.id)) addMatch(matching, leaf.id, leaf.id);
  }

  const leavesByHash = new Map<string, Leaf[]>();
  for (const { leaf, contentHashes } of listUnmatchedLeaves()) {
    for (const hash of new Set(contentHashes)) {
      leavesByHash.set(hash, [...(leavesByHash.get(hash) ?? []), leaf]);
    }
  }
  for (const [hash, leaves] of leavesByHash) {
    matchImageLeaves(matching, leaves, await listLeavesByContentHash(connection, hash));
  }

  for (const { leaf } of listUnmatchedLeaves()) {
    const storedLeaves = await listUpdateCandidates(connection, leaf);
    const candidates = storedLeaves.filter(({ id }) => unmatchedStoredIds.has(id));
    const copy = findUpdateTarget(candidates, leaf, 'certain');
    if (copy !== null) addMatch(matching, leaf.id, copy.id);
  }
  return storedIdsByBackupId;
}
