import { selectLeaves } from '@/database/leaf-repository';
import { hasRows } from '@/database/select-helpers';
import type { Branch } from '@/domain/branches/branch';
import type { Leaf } from '@/domain/leaves/leaf';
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

export function updateBranchName(
  connection: SqlConnection,
  branchId: string,
  name: string,
): Promise<void> {
  return connection.runStatement('UPDATE branches SET name = ? WHERE id = ?', [name, branchId]);
}

export async function deleteBranchRow(connection: SqlConnection, branchId: string): Promise<void> {
  // The caller has moved the valid leaves. An invalid row would fail the foreign key.
  await connection.runStatement(
    `UPDATE leaves SET data = json_set(data, '$.branchId', NULL) WHERE branch_id = ?`,
    [branchId],
  );
  await connection.runStatement('DELETE FROM branches WHERE id = ?', [branchId]);
}

/** Returns the leaves whose `branchId` is set to it, including archived ones. */
export function listBranchLeaves(connection: SqlConnection, branchId: string): Promise<Leaf[]> {
  return selectLeaves(connection, 'WHERE branch_id = ?', [branchId]);
}

export function hasSensitiveBranchLeaf(
  connection: SqlConnection,
  branchId: string,
): Promise<boolean> {
  return hasRows(connection, 'SELECT 1 FROM leaves WHERE branch_id = ? AND is_sensitive', [
    branchId,
  ]);
}
