import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import { hasRows, selectRecords } from '@/database/select-helpers';
import type { Screenshot } from '@/domain/images/screenshot';
import { MINUTE_MS } from '@/domain/time/duration';
import type { SqlConnection } from '@/services/sql-connection';

/** An imported screenshot that has an asset in the photo library. */
export interface ImportedAsset extends Pick<
  Screenshot,
  'contentHash' | 'imagePath' | 'thumbnailPath'
> {
  assetId: string;
  /** One of its leaves: a sensitive one, if there is one. */
  leafId: string;
}

/** An editor saves a crop to the library within this time of its original. */
const EDITED_COPY_WINDOW_MS = 10 * MINUTE_MS;
const MAX_COPY_CANDIDATE_COUNT = 50;

const LINKED_LEAVES_SQL =
  'leaf_screenshots JOIN leaves ON leaves.id = leaf_id WHERE screenshot_id = screenshots.id';

// Barcode detection can fail, so an event whose text mentions a ticket counts as one.
const IS_TICKET_SQL = `(
  kind = 'trip'
  OR json_array_length(screenshots.data, '$.barcodes') > 0
  OR (kind = 'event' AND leaves.data ->> 'rawText' LIKE '%ticket%'))`;

/** Returns the imported ones of `assetIds`, in that order, except the tickets of active leaves. */
export function listImportedAssets(
  connection: SqlConnection,
  assetIds: string[],
  now: number,
): Promise<ImportedAsset[]> {
  return connection.selectRows<ImportedAsset>(
    `SELECT asset_id AS assetId, content_hash AS contentHash,
       data ->> 'imagePath' AS imagePath, data ->> 'thumbnailPath' AS thumbnailPath,
       (SELECT leaf_id FROM ${LINKED_LEAVES_SQL} ORDER BY is_sensitive DESC) AS leafId
     FROM json_each(?) AS assets CROSS JOIN screenshots ON asset_id = assets.value
     WHERE NOT EXISTS (SELECT 1 FROM ${LINKED_LEAVES_SQL} AND ${IS_ACTIVE_SQL} AND ${IS_TICKET_SQL})
     ORDER BY assets.key`,
    [JSON.stringify(assetIds), now],
  );
}

export function hasScreenshotWithoutAsset(connection: SqlConnection): Promise<boolean> {
  return hasRows(connection, 'SELECT 1 FROM screenshots WHERE asset_id IS NULL', []);
}

export function hasSensitiveScreenshotWithoutAsset(connection: SqlConnection): Promise<boolean> {
  return hasRows(
    connection,
    `SELECT 1 FROM screenshots
     WHERE asset_id IS NULL AND EXISTS (SELECT 1 FROM ${LINKED_LEAVES_SQL} AND is_sensitive)`,
    [],
  );
}

export async function countSensitiveLeaves(connection: SqlConnection): Promise<number> {
  const sql = 'SELECT count(*) AS leafCount FROM leaves WHERE is_sensitive';
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(sql);
  return leafCount;
}

/**
 * Returns the sensitive screenshots that can be a version of an asset from `capturedAt`, oldest
 * first. A shared image can be a copy of any earlier asset.
 */
export function listSensitiveCopyCandidates(
  connection: SqlConnection,
  capturedAt: number,
): Promise<Screenshot[]> {
  return selectRecords<Screenshot>(
    connection,
    `SELECT data FROM screenshots
     WHERE (captured_at BETWEEN ?1 - ?2 AND ?1 + ?2 OR (asset_id IS NULL AND +captured_at > ?1))
       AND EXISTS (SELECT 1 FROM ${LINKED_LEAVES_SQL} AND is_sensitive)
     ORDER BY +captured_at LIMIT ?3`,
    [capturedAt, EDITED_COPY_WINDOW_MS, MAX_COPY_CANDIDATE_COUNT],
  );
}

/** Returns those of `assetIds` that no screenshot refers to. */
export async function filterUnlinkedAssetIds(
  connection: SqlConnection,
  assetIds: string[],
): Promise<string[]> {
  const rows = await connection.selectRows<{ assetId: string }>(
    `SELECT value AS assetId FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM screenshots WHERE asset_id = value)`,
    [JSON.stringify(assetIds)],
  );
  return rows.map(({ assetId }) => assetId);
}

/** Gives each asset id to one screenshot that has its hash and no asset id. */
export function linkAssets(
  connection: SqlConnection,
  assetIdsByHash: Record<string, string>,
): Promise<void> {
  return connection.runStatement(
    `UPDATE screenshots SET data = json_set(data, '$.assetId', assets.value)
     FROM json_each(?) AS assets WHERE screenshots.rowid = (
       SELECT rowid FROM screenshots WHERE content_hash = assets.key AND +asset_id IS NULL)`,
    [JSON.stringify(assetIdsByHash)],
  );
}

export function clearAssetIds(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`
    UPDATE screenshots SET data = json_set(data, '$.assetId', NULL) WHERE asset_id IS NOT NULL;
    UPDATE dismissed_screenshots SET asset_id = NULL WHERE asset_id IS NOT NULL;
    DELETE FROM auto_import_exclusions;
    DELETE FROM bulk_import_items;
  `);
}
