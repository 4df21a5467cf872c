import { upsertLeaf } from '@/database/leaf-repository';
import { upgradeLeaf, version1LeafSchema } from '@/domain/leaves/leaf-upgrade';
import { parseJson } from '@/domain/parse-json';
import type { SqlConnection } from '@/services/sql-connection';

export const UPGRADE_PAGE_SIZE = 200;

/** The changes to tables and indexes. They run before `upgradeRecords`. */
export const VERSION_2_SCHEMA = `
  DROP INDEX leaves_by_archive_time;
  ALTER TABLE leaves DROP COLUMN revision;
  CREATE INDEX leaves_by_archive_time ON leaves (archive_at, row_id);

  -- Its rowid is leaves.row_id. It stores its text, because secure-delete erases nothing from a
  -- table that uses contentless_delete. body is the normalised form of display_lines, line by line.
  DROP TABLE leaf_search;
  CREATE VIRTUAL TABLE leaf_search USING fts5 (
    title, body, kind_names, display_lines UNINDEXED,
    columnsize = 0, prefix = '1 2 3', tokenize = 'unicode61 remove_diacritics 2'
  );
  INSERT INTO leaf_search (leaf_search, rank) VALUES ('secure-delete', 1);

  -- Has one row from the deletion of a leaf until the next VACUUM.
  CREATE TABLE pending_vacuum (id INTEGER PRIMARY KEY CHECK (id = 1));
  CREATE TRIGGER request_vacuum AFTER DELETE ON leaves
  BEGIN INSERT OR IGNORE INTO pending_vacuum (id) VALUES (1); END;

  -- Has one row once sensitive leaves need authentication. Unlike secure storage, it moves with them.
  CREATE TABLE privacy_lock (id INTEGER PRIMARY KEY CHECK (id = 1));

  -- These find the leaves and screenshots that a new screenshot can update or continue.
  CREATE INDEX leaves_with_revisions ON leaves (archive_at, due_at, is_sensitive)
    WHERE json_array_length(data, '$.revisions') > 0;
  CREATE INDEX screenshots_by_capture_time ON screenshots (captured_at);

  CREATE INDEX leaves_awaiting_recognition ON leaves (id)
    WHERE data ->> 'recognitionFailureCount' = 1;

  -- Assets from before automatic import was enabled, and those that it can never import.
  CREATE TABLE auto_import_exclusions (asset_id TEXT PRIMARY KEY) WITHOUT ROWID;

  -- The images of the current bulk import. uri is null for an asset of the photo library.
  CREATE TABLE bulk_import_items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    asset_id TEXT UNIQUE,
    uri TEXT,
    file_name TEXT,
    captured_at INTEGER,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    -- Null while pending, then 'saved', 'duplicate' or an error code.
    outcome TEXT,
    -- A JSON array of the leaves that it created.
    leaf_ids TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX bulk_import_items_by_outcome ON bulk_import_items (outcome, captured_at);
`;

/**
 * Rewrites each leaf through its current schema, in pages. `upsertLeaf` rebuilds the search entry.
 * A row that the schema rejects stays as it is.
 */
export async function upgradeRecords(transaction: SqlConnection): Promise<void> {
  let lastRowId = 0;
  while (true) {
    const rows = await transaction.selectRows<{ rowId: number; data: string }>(
      `SELECT row_id AS rowId, data FROM leaves
       WHERE row_id > ? ORDER BY row_id LIMIT ?`,
      [lastRowId, UPGRADE_PAGE_SIZE],
    );
    if (rows.length === 0) return;
    for (const { rowId, data } of rows) {
      const leaf = parseJson(data, version1LeafSchema);
      if (leaf !== null) await upsertLeaf(transaction, upgradeLeaf(leaf));
      lastRowId = rowId;
    }
  }
}
