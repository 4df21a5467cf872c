import { listBranches } from '@/database/branch-repository';
import { selectLeaves } from '@/database/leaf-repository';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import { selectRecords } from '@/database/select-helpers';
import { findTripGroup } from '@/database/trip-group-repository';
import type { BackupPage } from '@/domain/backup/backup-format';
import type { Screenshot } from '@/domain/images/screenshot';
import type { SqlConnection } from '@/services/sql-connection';

const PAGE_SIZE = 100;

export async function countLeaves(connection: SqlConnection): Promise<number> {
  const sql = 'SELECT count(*) AS leafCount FROM leaves';
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(sql);
  return leafCount;
}

/** Returns the next leaves in id order. The page after the last leaf has no records. */
export async function readBackupPage(
  transaction: SqlConnection,
  afterLeafId: string,
): Promise<BackupPage> {
  const clauses = 'WHERE id > ? ORDER BY id LIMIT ?';
  const leaves = await selectLeaves(transaction, clauses, [afterLeafId, PAGE_SIZE]);
  const branches = await listBranches(transaction);
  const page: BackupPage = { branches, tripGroups: [], records: [] };
  for (const leaf of leaves) {
    page.records.push({ leaf, screenshots: await listLeafScreenshots(transaction, leaf.id) });
    const tripGroup = leaf.tripGroupId && (await findTripGroup(transaction, leaf.tripGroupId));
    if (tripGroup) page.tripGroups.push(tripGroup);
  }
  return page;
}

export function listScreenshotsByContentHash(
  connection: SqlConnection,
  contentHashes: string[],
): Promise<Screenshot[]> {
  const sql = 'SELECT data FROM screenshots WHERE content_hash IN (SELECT value FROM json_each(?))';
  return selectRecords<Screenshot>(connection, sql, [JSON.stringify(contentHashes)]);
}
