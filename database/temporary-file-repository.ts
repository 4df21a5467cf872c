import type { SqlConnection, SqlValue } from '@/services/sql-connection';

const PATH_IN_LIST_SQL = 'path IN (SELECT value FROM json_each(?))';

async function selectPaths(
  connection: SqlConnection,
  condition: string,
  parameter: SqlValue,
): Promise<string[]> {
  const sql = `SELECT path FROM temporary_files WHERE ${condition}`;
  const rows = await connection.selectRows<{ path: string }>(sql, [parameter]);
  return rows.map((row) => row.path);
}

/** Call this before writing the files, so that a crash cannot leave one that is never removed. */
export function registerTemporaryFiles(
  connection: SqlConnection,
  paths: string[],
  now: number,
): Promise<void> {
  return connection.runStatement(
    'INSERT OR REPLACE INTO temporary_files (path, registered_at) SELECT value, ? FROM json_each(?)',
    [now, JSON.stringify(paths)],
  );
}

export function unregisterTemporaryFiles(
  connection: SqlConnection,
  paths: string[],
): Promise<void> {
  const sql = `DELETE FROM temporary_files WHERE ${PATH_IN_LIST_SQL}`;
  return connection.runStatement(sql, [JSON.stringify(paths)]);
}

export function filterTemporaryFiles(
  connection: SqlConnection,
  paths: string[],
): Promise<string[]> {
  return selectPaths(connection, PATH_IN_LIST_SQL, JSON.stringify(paths));
}

export function listTemporaryFilesBefore(
  connection: SqlConnection,
  timestamp: number,
): Promise<string[]> {
  return selectPaths(connection, 'registered_at < ?', timestamp);
}

export function listTemporaryFilesWithPrefix(
  connection: SqlConnection,
  prefix: string,
): Promise<string[]> {
  return selectPaths(connection, 'instr(path, ?) = 1', prefix);
}
