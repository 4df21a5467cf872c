import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import type { Week } from '@/domain/time/week';
import type { ChallengeDefinition, ChallengeType } from '@/domain/weekly-challenge';
import type { SqlConnection } from '@/services/sql-connection';

export async function findChallengeType(
  connection: SqlConnection,
  week: Week,
): Promise<ChallengeType | null> {
  const rows = await connection.selectRows<{ type: ChallengeType }>(
    'SELECT type FROM weekly_challenges WHERE week_start_date = ?',
    [week.startDate],
  );
  return rows.at(0)?.type ?? null;
}

export function insertChallenge(
  connection: SqlConnection,
  week: Week,
  type: ChallengeType,
): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO weekly_challenges (week_start_date, type) VALUES (?, ?)',
    [week.startDate, type],
  );
}

/** Counts each leaf once, and not at all when its archiving was undone. */
export async function countChallengeActions(
  connection: SqlConnection,
  { actionType, leafKind }: ChallengeDefinition,
  week: Week,
  now: number,
): Promise<number> {
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(
    `SELECT count(DISTINCT leaf_id) AS leafCount FROM user_actions
     WHERE performed_at >= ? AND performed_at < ? AND type = ? AND leaf_kind = coalesce(?, leaf_kind)
     AND NOT (type = 'archive' AND EXISTS (SELECT 1 FROM leaves WHERE id = leaf_id AND ${IS_ACTIVE_SQL}))`,
    [week.startAt, week.endAt, actionType, leafKind, now],
  );
  return leafCount;
}
