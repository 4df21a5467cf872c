import { hasRows } from '@/database/select-helpers';
import type { SqlConnection } from '@/services/sql-connection';

// `secure_delete` zeroes a deleted row, but not its older copies. Call these outside a transaction.

/** Removes the old versions of pages that the write-ahead log keeps. */
export function truncateWriteAheadLog(connection: SqlConnection): Promise<void> {
  return connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes the copies that SQLite leaves in a page's unused space when it moves a row. */
export async function vacuumAfterDeletion(connection: SqlConnection): Promise<void> {
  if (!(await hasRows(connection, 'SELECT 1 FROM pending_vacuum', []))) return;
  await connection.executeScript('VACUUM; DELETE FROM pending_vacuum');
}
