import type { SqlConnection } from '@/services/sql-connection';

/** Logs the id of each leaf that any statement writes or deletes, until the connection closes. */
export function startLeafChangeLog(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS leaf_changes (leaf_id TEXT NOT NULL);
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_insert AFTER INSERT ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (new.id); END;
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_update AFTER UPDATE ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (new.id); END;
    CREATE TEMP TRIGGER IF NOT EXISTS log_leaf_delete AFTER DELETE ON main.leaves
    BEGIN INSERT INTO leaf_changes VALUES (old.id); END;
  `);
}

/** Returns one leaf id for each logged change after the first `knownChangeCount`. */
export async function listChangedLeafIds(
  connection: SqlConnection,
  knownChangeCount: number,
): Promise<string[]> {
  const rows = await connection.selectRows<{ leafId: string }>(
    'SELECT leaf_id AS leafId FROM leaf_changes WHERE rowid > ?',
    [knownChangeCount],
  );
  return rows.map(({ leafId }) => leafId);
}
