import { z } from 'zod';

import { listBranches } from '@/database/branch-repository';
import { selectRecords } from '@/database/select-helpers';
import { findTripGroup } from '@/database/trip-group-repository';
import { backupRecordSchema, type BackupPage } from '@/domain/backup/backup-format';
import { recoverRecord } from '@/domain/backup/recover-record';
import type { Branch } from '@/domain/branches/branch';
import type { Screenshot } from '@/domain/images/screenshot';
import { parseJson } from '@/domain/parse-json';
import type { SqlConnection } from '@/services/sql-connection';

const PAGE_SIZE = 100;

// A leaf that shares an image with a sensitive one is encrypted too, because it holds that image.
const RECORDS_SQL = `
  SELECT id, data AS leafJson,
    (SELECT group_concat(screenshots.data, ',' ORDER BY captured_at, leaf_screenshots.rowid)
     FROM leaf_screenshots JOIN screenshots ON screenshots.id = screenshot_id
     WHERE leaf_id = leaves.id) AS screenshotsJson,
    EXISTS (
      SELECT 1 FROM leaf_screenshots AS link
      JOIN screenshots AS image ON image.id = link.screenshot_id
      JOIN screenshots AS copy ON copy.content_hash = image.content_hash
      JOIN leaf_screenshots AS copy_link ON copy_link.screenshot_id = copy.id
      JOIN leaves AS linked_leaf ON linked_leaf.id = copy_link.leaf_id
      WHERE link.leaf_id = leaves.id AND linked_leaf.is_sensitive) AS hasSensitiveImage
  FROM leaves WHERE id > ? ORDER BY id LIMIT ${PAGE_SIZE}`;

interface RecordRow {
  id: string;
  leafJson: string;
  screenshotsJson: string | null;
  hasSensitiveImage: number;
}

interface BackupBatch {
  plainPage: BackupPage;
  sensitivePage: BackupPage;
  /** Includes the unrecoverable rows, which are in neither page. Empty after the last leaf. */
  leafIds: string[];
  recoveredCount: number;
}

export async function countLeaves(connection: SqlConnection): Promise<number> {
  const sql = 'SELECT count(*) AS leafCount FROM leaves';
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(sql);
  return leafCount;
}

export async function listLeafIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>('SELECT id FROM leaves');
  return rows.map(({ id }) => id);
}

/** Returns the size of the records as a backup holds them, and the paths of their files. */
export async function measureRecords(
  connection: SqlConnection,
): Promise<{ byteCount: number; paths: string[] }> {
  const [{ byteCount }] = await connection.selectRows<{ byteCount: number }>(
    `SELECT (SELECT total(octet_length(data)) FROM leaves) + total(octet_length(data)) AS byteCount
     FROM screenshots JOIN leaf_screenshots ON screenshot_id = id`,
  );
  return { byteCount, paths: await listScreenshotPaths(connection) };
}

/** Returns the path of every stored image and thumbnail. */
export async function listScreenshotPaths(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ path: string }>(
    `SELECT value AS path FROM screenshots, json_each(data)
     WHERE json_valid(data) AND key IN ('imagePath', 'thumbnailPath') AND type = 'text'`,
  );
  return rows.map(({ path }) => path);
}

/** Omits a branch whose leaves are all sensitive, because its name describes them. */
export async function listPlainBranches(connection: SqlConnection): Promise<Branch[]> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT branch_id AS id FROM leaves WHERE branch_id IS NOT NULL
     GROUP BY branch_id HAVING min(is_sensitive)`,
  );
  const branches = await listBranches(connection);
  return branches.filter((branch) => !rows.some(({ id }) => id === branch.id));
}

/** Returns the next leaves in id order. */
export async function readBackupBatch(
  transaction: SqlConnection,
  afterLeafId: string,
): Promise<BackupBatch> {
  const rows = await transaction.selectRows<RecordRow>(RECORDS_SQL, [afterLeafId]);
  const branches = await listBranches(transaction);
  const plainPage: BackupPage = { branches: [], tripGroups: [], records: [] };
  const sensitivePage: BackupPage = { branches: [], tripGroups: [], records: [] };
  let recoveredCount = 0;
  for (const { leafJson, screenshotsJson, hasSensitiveImage } of rows) {
    const json = `{"leaf":${leafJson},"screenshots":[${screenshotsJson ?? ''}]}`;
    const value = parseJson(json, z.unknown());
    const validRecord = backupRecordSchema.safeParse(value).data;
    const record = validRecord ?? recoverRecord(value);
    if (record === null) continue;
    if (validRecord === undefined) recoveredCount += 1;
    const { isSensitive, branchId, tripGroupId } = record.leaf;
    const page = isSensitive || hasSensitiveImage ? sensitivePage : plainPage;
    page.records.push(record);
    const branch = branches.find(({ id }) => id === branchId);
    if (branch && !page.branches.includes(branch)) page.branches.push(branch);
    const tripGroup = tripGroupId && (await findTripGroup(transaction, tripGroupId));
    if (tripGroup) page.tripGroups.push(tripGroup);
  }
  return { plainPage, sensitivePage, leafIds: rows.map(({ id }) => id), recoveredCount };
}

export function listScreenshotsByContentHash(
  connection: SqlConnection,
  contentHashes: string[],
): Promise<Screenshot[]> {
  const sql = 'SELECT data FROM screenshots WHERE content_hash IN (SELECT value FROM json_each(?))';
  return selectRecords<Screenshot>(connection, sql, [JSON.stringify(contentHashes)]);
}
