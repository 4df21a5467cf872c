import type { AppErrorCode } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { SqlConnection } from '@/services/sql-connection';

export interface BulkSource extends Omit<ScreenshotSource, 'uri'> {
  /** Null for an asset of the photo library, whose file is requested when it is dequeued. */
  uri: string | null;
}

export interface BulkItem extends BulkSource {
  id: number;
  attemptCount: number;
}

export interface BulkProgress {
  processedCount: number;
  totalCount: number;
}

export interface BulkFailure extends Pick<BulkSource, 'capturedAt' | 'fileName'> {
  code: AppErrorCode;
}

export interface BulkResults {
  /** The created leaves that still exist, active or archived. */
  leafIds: string[];
  savedCount: number;
  /** The saved screenshots that only updated other leaves. */
  updateCount: number;
  duplicateCount: number;
  failures: BulkFailure[];
}

/** An asset that is already in the queue is not added twice. */
export function insertBulkItems(connection: SqlConnection, sources: BulkSource[]): Promise<void> {
  return connection.runStatement(
    `INSERT OR REPLACE INTO bulk_import_items (asset_id, uri, file_name, captured_at)
     SELECT value ->> 'assetId', value ->> 'uri', value ->> 'fileName', value ->> 'capturedAt'
     FROM json_each(?)`,
    [JSON.stringify(sources)],
  );
}

/** Returns the newest pending item. */
export async function findNextBulkItem(connection: SqlConnection): Promise<BulkItem | null> {
  const items = await connection.selectRows<BulkItem>(
    `SELECT id, asset_id AS assetId, uri, file_name AS fileName, captured_at AS capturedAt,
       attempt_count AS attemptCount
     FROM bulk_import_items WHERE outcome IS NULL ORDER BY captured_at DESC LIMIT 1`,
  );
  return items.at(0) ?? null;
}

export function updateAttemptCount(
  connection: SqlConnection,
  itemId: number,
  attemptCount: number,
): Promise<void> {
  const sql = 'UPDATE bulk_import_items SET attempt_count = ? WHERE id = ?';
  return connection.runStatement(sql, [attemptCount, itemId]);
}

export function completeBulkItem(
  connection: SqlConnection,
  itemId: number,
  outcome: 'saved' | 'duplicate' | AppErrorCode,
  leafIds: string[] = [],
): Promise<void> {
  const sql = 'UPDATE bulk_import_items SET outcome = ?, leaf_ids = ? WHERE id = ?';
  return connection.runStatement(sql, [outcome, JSON.stringify(leafIds), itemId]);
}

/** Returns the picked and shared files that are still to be imported. */
export async function listPendingUris(connection: SqlConnection): Promise<string[]> {
  const sql = 'SELECT uri FROM bulk_import_items WHERE outcome IS NULL AND uri IS NOT NULL';
  return (await connection.selectRows<{ uri: string }>(sql)).map(({ uri }) => uri);
}

export function deleteBulkItems(
  connection: SqlConnection,
  { keepsPendingFiles = false } = {},
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM bulk_import_items WHERE NOT (? AND outcome IS NULL AND uri IS NOT NULL)',
    [Number(keepsPendingFiles)],
  );
}

export async function selectBulkProgress(connection: SqlConnection): Promise<BulkProgress> {
  const [progress] = await connection.selectRows<BulkProgress>(
    'SELECT count(outcome) AS processedCount, count(*) AS totalCount FROM bulk_import_items',
  );
  return progress;
}

export async function selectBulkResults(connection: SqlConnection): Promise<BulkResults> {
  const [counts] = await connection.selectRows<Omit<BulkResults, 'leafIds' | 'failures'>>(
    `SELECT count(*) FILTER (WHERE outcome = 'saved') AS savedCount,
       count(*) FILTER (WHERE outcome = 'saved' AND leaf_ids = '[]') AS updateCount,
       count(*) FILTER (WHERE outcome = 'duplicate') AS duplicateCount
     FROM bulk_import_items`,
  );
  const [{ leafIdsJson }] = await connection.selectRows<{ leafIdsJson: string }>(
    `SELECT json_group_array(value) AS leafIdsJson FROM bulk_import_items, json_each(leaf_ids)
     WHERE value IN (SELECT id FROM leaves)`,
  );
  const failures = await connection.selectRows<BulkFailure>(
    `SELECT outcome AS code, captured_at AS capturedAt, file_name AS fileName
     FROM bulk_import_items WHERE outcome NOT IN ('saved', 'duplicate')`,
  );
  return { ...counts, leafIds: JSON.parse(leafIdsJson) as string[], failures };
}
