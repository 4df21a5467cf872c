import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** Parses the `data` column of each row. Records are validated when they are written. */
export async function selectRecords<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<Value[]> {
  const rows = await connection.selectRows<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data) as Value);
}

export async function hasRows(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<boolean> {
  const rows = await connection.selectRows(`${sql} LIMIT 1`, parameters);
  return rows.length > 0;
}
