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

export function deleteArchiveActions(
  connection: SqlConnection,
  ...leafIds: string[]
): Promise<void> {
  return connection.runStatement(
    `DELETE FROM user_actions WHERE type = 'archive' AND leaf_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(leafIds)],
  );
}

/** Opening the weekly challenge completes nothing, so it is not counted. */
export async function countCompletedActions(connection: SqlConnection): Promise<number> {
  const [{ actionCount }] = await connection.selectRows<{ actionCount: number }>(
    `SELECT count(*) AS actionCount FROM user_actions WHERE type != 'challengeStart'`,
    [],
  );
  return actionCount;
}
