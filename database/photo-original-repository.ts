import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import type { Screenshot } from '@/domain/screenshot';
import type { SqlConnection } from '@/services/sql-connection';

/** An imported screenshot that has an asset in the photo library. */
export interface ImportedAsset extends Pick<
  Screenshot,
  'contentHash' | 'imagePath' | 'thumbnailPath'
> {
  assetId: string;
  /** One of its leaves: a sensitive one if it has any. */
  leafId: string;
}

const LINKED_LEAVES_SQL =
  'leaf_screenshots JOIN leaves ON leaves.id = leaf_id WHERE screenshot_id = screenshots.id';

// Barcode detection can fail, so an event whose text mentions a ticket counts as one.
const IS_TICKET_SQL = `(
  kind = 'trip'
  OR json_array_length(screenshots.data, '$.barcodes') > 0
  OR (kind = 'event' AND leaves.data ->> 'rawText' LIKE '%ticket%'))`;

/** Returns the imported ones of `assetIds`, newest first, except the tickets of active leaves. */
export function listImportedAssets(
  connection: SqlConnection,
  assetIds: string[],
  now: number,
): Promise<ImportedAsset[]> {
  return connection.selectRows<ImportedAsset>(
    `SELECT asset_id AS assetId, content_hash AS contentHash,
       data ->> 'imagePath' AS imagePath, data ->> 'thumbnailPath' AS thumbnailPath,
       (SELECT leaf_id FROM ${LINKED_LEAVES_SQL} ORDER BY is_sensitive DESC) AS leafId
     FROM screenshots WHERE asset_id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM ${LINKED_LEAVES_SQL} AND ${IS_ACTIVE_SQL} AND ${IS_TICKET_SQL})
     ORDER BY captured_at DESC`,
    [JSON.stringify(assetIds), now],
  );
}
