import { hasRows } from '@/database/select-helpers';
import type { SqlConnection } from '@/services/sql-connection';

export function hasLockFlag(connection: SqlConnection): Promise<boolean> {
  return hasRows(connection, 'SELECT 1 FROM privacy_lock', []);
}

export function insertLockFlag(connection: SqlConnection): Promise<void> {
  return connection.runStatement('INSERT OR IGNORE INTO privacy_lock (id) VALUES (1)');
}
