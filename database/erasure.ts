import { hasRows } from '@/database/select-helpers';
import type { SqlConnection } from '@/services/sql-connection';

// `secure_delete` zeroes a deleted row, but not its older copies. Call these outside a transaction.

/**
 * Counts the updated and deleted rows, whose old versions the write-ahead log keeps. The count
 * starts at 1, for whatever the last process and the start-up have deleted.
 */
export async function startOverwriteCount(connection: SqlConnection): Promise<void> {
  // Each import deletes from `temporary_files`, but only the start-up deletes a path with a title.
  const tables = await connection.selectRows<{ name: string }>(
    `SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table'
     AND name NOT LIKE 'sqlite%' AND name != 'temporary_files'`,
  );
  const triggers = tables.flatMap(({ name }) =>
    ['update', 'delete'].map(
      (event) => `
        CREATE TEMP TRIGGER IF NOT EXISTS count_${name}_${event} AFTER ${event} ON main.${name}
        BEGIN UPDATE overwrites SET row_count = row_count + 1; END;`,
    ),
  );
  await connection.executeScript(`
    CREATE TEMP TABLE IF NOT EXISTS overwrites AS SELECT 1 AS row_count, 0 AS erased_count;
    ${triggers.join('')}`);
}

/** Returns false when a reader prevented it. */
export async function truncateWriteAheadLog(connection: SqlConnection): Promise<boolean> {
  const [{ busy }] = await connection.selectRows<{ busy: number }>(
    'PRAGMA wal_checkpoint(TRUNCATE)',
  );
  return busy === 0;
}

/** A checkpoint waits for the disk, so this skips it while the log has only new rows. */
export async function truncateLogAfterOverwrite(connection: SqlConnection): Promise<void> {
  const [overwrites] = await connection.selectRows<{ rowCount: number }>(
    'SELECT row_count AS rowCount FROM overwrites WHERE row_count > erased_count',
  );
  if (overwrites === undefined || !(await truncateWriteAheadLog(connection))) return;
  await connection.runStatement('UPDATE overwrites SET erased_count = ?', [overwrites.rowCount]);
}

/** Removes the copies that SQLite leaves in a page's unused space when it moves a row. */
export async function vacuumAfterDeletion(connection: SqlConnection): Promise<void> {
  if (!(await hasRows(connection, 'SELECT 1 FROM pending_vacuum', []))) return;
  await connection.executeScript('VACUUM; DELETE FROM pending_vacuum');
}
