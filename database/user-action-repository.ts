import type { UserAction } from '@/domain/user-action';
import type { SqlConnection } from '@/services/sql-connection';

export function insertUserAction(
  connection: SqlConnection,
  { type, leaf, performedAt }: UserAction,
): Promise<void> {
  return connection.runStatement(
    'INSERT INTO user_actions (type, leaf_id, leaf_kind, performed_at) VALUES (?, ?, ?, ?)',
    [type, leaf?.id ?? null, leaf?.kind ?? null, performedAt],
  );
}

export async function countAllUserActions(connection: SqlConnection): Promise<number> {
  const [{ actionCount }] = await connection.selectRows<{ actionCount: number }>(
    'SELECT count(*) AS actionCount FROM user_actions',
    [],
  );
  return actionCount;
}
