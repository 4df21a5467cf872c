import { parseLeafRows, selectLeaves } from '@/database/leaf-repository';
import { hasRows, selectRecords } from '@/database/select-helpers';
import {
  registerTemporaryFiles,
  unregisterTemporaryFiles,
} from '@/database/temporary-file-repository';
import { getFilePaths, type Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import type { SqlConnection } from '@/services/sql-connection';

/** Two images are the same when either value is equal. Null matches nothing. */
interface ScreenshotIdentity {
  assetId: string | null;
  contentHash: string | null;
}

/** Returns a leaf of that screenshot: the next active one when there are several. */
export async function findImportedLeafId(
  connection: SqlConnection,
  { assetId, contentHash }: ScreenshotIdentity,
  now: number,
): Promise<string | null> {
  const rows = await connection.selectRows<{ data: string }>(
    `SELECT leaves.data FROM screenshots
     JOIN leaf_screenshots ON screenshot_id = screenshots.id
     JOIN leaves ON leaves.id = leaf_id
     WHERE asset_id = ? OR content_hash = ?
     ORDER BY archive_at <= ?, due_at LIMIT 1`,
    [assetId, contentHash, now],
  );
  return parseLeafRows(rows).at(0)?.id ?? null;
}

export function listLeavesByContentHash(
  connection: SqlConnection,
  contentHash: string,
): Promise<Leaf[]> {
  const clauses = `WHERE id IN (
    SELECT leaf_id FROM screenshots JOIN leaf_screenshots ON screenshot_id = screenshots.id
    WHERE content_hash = ?)`;
  return selectLeaves(connection, clauses, [contentHash]);
}

/** Returns the other leaves that share an image with `leafId`. A restore can store one twice. */
export function listLinkedLeaves(connection: SqlConnection, leafId: string): Promise<Leaf[]> {
  const clauses = `WHERE id != ?1 AND id IN (
    SELECT leaf_id FROM screenshots JOIN leaf_screenshots ON screenshot_id = screenshots.id
    WHERE content_hash IN (
      SELECT content_hash FROM screenshots JOIN leaf_screenshots ON screenshot_id = screenshots.id
      WHERE leaf_id = ?1))`;
  return selectLeaves(connection, clauses, [leafId]);
}

/** Returns the screenshots of a leaf, oldest capture first. */
export function listLeafScreenshots(
  connection: SqlConnection,
  leafId: string,
): Promise<Screenshot[]> {
  return selectRecords<Screenshot>(
    connection,
    `SELECT data FROM screenshots JOIN leaf_screenshots ON screenshot_id = id
     WHERE leaf_id = ? ORDER BY captured_at, leaf_screenshots.rowid`,
    [leafId],
  );
}

/** Returns the screenshots of each of `leafIds`, in the order in which they were linked. */
export async function listScreenshotsByLeafId(
  connection: SqlConnection,
  leafIds: string[],
): Promise<Map<string, Screenshot[]>> {
  const rows = await connection.selectRows<{ leafId: string; data: string }>(
    `SELECT leaf_id AS leafId, data FROM screenshots JOIN leaf_screenshots ON screenshot_id = id
     WHERE leaf_id IN (SELECT value FROM json_each(?)) ORDER BY leaf_screenshots.rowid`,
    [JSON.stringify(leafIds)],
  );
  const screenshotsByLeafId = new Map(leafIds.map((leafId) => [leafId, [] as Screenshot[]]));
  for (const { leafId, data } of rows) screenshotsByLeafId.get(leafId)?.push(JSON.parse(data));
  return screenshotsByLeafId;
}

export type StoredImage = Pick<Screenshot, 'assetId' | 'contentHash' | 'imagePath'>;

/** Returns the images of `leafIds` that no other leaf has. */
export function listExclusiveImages(
  connection: SqlConnection,
  leafIds: string[],
): Promise<StoredImage[]> {
  return connection.selectRows<StoredImage>(
    `WITH selection AS (SELECT value FROM json_each(?))
     SELECT asset_id AS assetId, content_hash AS contentHash, data ->> 'imagePath' AS imagePath
     FROM screenshots
     WHERE id IN (SELECT screenshot_id FROM leaf_screenshots WHERE leaf_id IN selection)
     AND NOT EXISTS (
       SELECT 1 FROM leaf_screenshots WHERE screenshot_id = id AND leaf_id NOT IN selection)`,
    [JSON.stringify(leafIds)],
  );
}

/** Inserts the screenshot if it is new, which makes its files permanent, and links it. */
export async function attachScreenshot(
  transaction: SqlConnection,
  leafId: string,
  screenshot: Screenshot,
): Promise<void> {
  await transaction.runStatement('INSERT OR IGNORE INTO screenshots (id, data) VALUES (?, ?)', [
    screenshot.id,
    JSON.stringify(screenshot),
  ]);
  await unregisterTemporaryFiles(transaction, getFilePaths(screenshot));
  await transaction.runStatement(
    'INSERT OR IGNORE INTO leaf_screenshots (leaf_id, screenshot_id) VALUES (?, ?)',
    [leafId, screenshot.id],
  );
}

export function updateScreenshot(connection: SqlConnection, screenshot: Screenshot): Promise<void> {
  const sql = 'UPDATE screenshots SET data = ? WHERE id = ?';
  return connection.runStatement(sql, [JSON.stringify(screenshot), screenshot.id]);
}

/** Deletes and dismisses each of `screenshots` that no leaf refers to. Its files become temporary. */
export async function deleteUnusedScreenshots(
  transaction: SqlConnection,
  screenshots: Screenshot[],
  now: number,
): Promise<void> {
  const clauses = `FROM screenshots WHERE id IN (SELECT value FROM json_each(?))
    AND NOT EXISTS (SELECT 1 FROM leaf_screenshots WHERE screenshot_id = screenshots.id)`;
  const parameters = [JSON.stringify(screenshots.map(({ id }) => id))];
  const rows = await transaction.selectRows<{ id: string }>(`SELECT id ${clauses}`, parameters);
  await transaction.runStatement(
    `INSERT INTO dismissed_screenshots (content_hash, asset_id)
     SELECT content_hash, asset_id ${clauses}`,
    parameters,
  );
  await transaction.runStatement(`DELETE ${clauses}`, parameters);
  const deletedIds = new Set(rows.map(({ id }) => id));
  const paths = screenshots.filter(({ id }) => deletedIds.has(id)).flatMap(getFilePaths);
  await registerTemporaryFiles(transaction, paths, now);
}

export function dismissScreenshot(
  connection: SqlConnection,
  { assetId, contentHash }: Pick<Screenshot, 'assetId' | 'contentHash'>,
): Promise<void> {
  return connection.runStatement(
    'INSERT INTO dismissed_screenshots (content_hash, asset_id) VALUES (?, ?)',
    [contentHash, assetId],
  );
}

export function isScreenshotDismissed(
  connection: SqlConnection,
  { assetId, contentHash }: ScreenshotIdentity,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM dismissed_screenshots WHERE asset_id = ? OR content_hash = ?';
  return hasRows(connection, sql, [assetId, contentHash]);
}
