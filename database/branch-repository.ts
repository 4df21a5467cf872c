import { hasRows } from '@/database/select-helpers';
import type { Branch } from '@/domain/branch';
import type { SqlConnection } from '@/services/sql-connection';

export function listBranches(connection: SqlConnection): Promise<Branch[]> {
  return connection.selectRows<Branch>(
    'SELECT id, name, kind, created_at AS createdAt FROM branches ORDER BY created_at, rowid',
  );
}

export function hasBranch(connection: SqlConnection, branchId: string): Promise<boolean> {
  return hasRows(connection, 'SELECT 1 FROM branches WHERE id = ?', [branchId]);
}

/** Does nothing when a branch with that id exists. */
export function insertBranch(connection: SqlConnection, branch: Branch): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO branches (id, name, kind, created_at) VALUES (?, ?, ?, ?)',
    [branch.id, branch.name, branch.kind, branch.createdAt],
  );
}
