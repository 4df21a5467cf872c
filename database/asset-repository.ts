import type { SqlConnection } from '@/services/sql-connection';

const IS_NEW_SQL = `NOT EXISTS (SELECT 1 FROM screenshots WHERE asset_id = value)
  AND NOT EXISTS (SELECT 1 FROM dismissed_screenshots WHERE asset_id = value)`;

/** Returns one row, because each row costs a conversion between native code and JavaScript. */
async function filterAssetIds(
  connection: SqlConnection,
  assetIds: string[],
  condition: string,
): Promise<Set<string>> {
  const [{ json }] = await connection.selectRows<{ json: string }>(
    `SELECT json_group_array(value) AS json FROM json_each(?) WHERE ${condition}`,
    [JSON.stringify(assetIds)],
  );
  return new Set(JSON.parse(json) as string[]);
}

/** Returns those of `assetIds` that were never imported or dismissed. */
export function filterNewAssetIds(
  connection: SqlConnection,
  assetIds: string[],
): Promise<Set<string>> {
  return filterAssetIds(connection, assetIds, IS_NEW_SQL);
}

/** Like `filterNewAssetIds`, without those passed to `excludeFromAutoImport`. */
export function filterAutoImportAssetIds(
  connection: SqlConnection,
  assetIds: string[],
): Promise<Set<string>> {
  const condition = `value NOT IN (SELECT asset_id FROM auto_import_exclusions) AND ${IS_NEW_SQL}`;
  return filterAssetIds(connection, assetIds, condition);
}

export function excludeFromAutoImport(
  connection: SqlConnection,
  assetIds: string[],
): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO auto_import_exclusions (asset_id) SELECT value FROM json_each(?)',
    [JSON.stringify(assetIds)],
  );
}

/** Dismisses assets that were never read, so their `content_hash` is empty. */
export function insertAssetDismissals(
  connection: SqlConnection,
  assetIds: string[],
): Promise<void> {
  return connection.runStatement(
    `INSERT INTO dismissed_screenshots (content_hash, asset_id) SELECT '', value FROM json_each(?)`,
    [JSON.stringify(assetIds)],
  );
}

export function deleteAssetDismissals(
  connection: SqlConnection,
  assetIds: string[],
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM dismissed_screenshots WHERE asset_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(assetIds)],
  );
}

/** Records `assetId` as the original of the screenshot with `contentHash`. A former one is dismissed. */
export async function linkAsset(
  transaction: SqlConnection,
  contentHash: string,
  assetId: string,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO dismissed_screenshots (content_hash, asset_id)
     SELECT '', asset_id FROM screenshots WHERE content_hash = ? AND asset_id != ?`,
    [contentHash, assetId],
  );
  await transaction.runStatement(
    `UPDATE screenshots SET data = json_set(data, '$.assetId', ?2)
     WHERE content_hash = ?1 AND asset_id IS NOT ?2`,
    [contentHash, assetId],
  );
}
