import type { SqlConnection } from '@/services/sql-connection';

/** Logs the row id of each leaf that any statement writes or deletes, until the connection closes. */
export function startLeafChangeLog(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS leaf_changes (leaf_row_id INTEGER NOT NULL);
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_insert AFTER INSERT ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (new.row_id); END;
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_update AFTER UPDATE ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (new.row_id); END;
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_delete AFTER DELETE ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (old.row_id); END;
  `);
}

/** Returns one row id for each logged change after the first `knownChangeCount`. */
export async function listChangedRowIds(
  connection: SqlConnection,
  knownChangeCount: number,
): Promise<number[]> {
  const rows = await connection.selectRows<{ rowId: number }>(
    'SELECT leaf_row_id AS rowId FROM leaf_changes WHERE rowid > ?',
    [knownChangeCount],
  );
  return rows.map(({ rowId }) => rowId);
}
