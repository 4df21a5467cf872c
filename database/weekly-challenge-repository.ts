import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import { insertUserAction } from '@/database/user-action-repository';
import type { Week } from '@/domain/time/week';
import type { ChallengeDefinition, ChallengeType } from '@/domain/weekly-challenge';
import type { SqlConnection } from '@/services/sql-connection';

export interface ChallengeRecord {
  type: ChallengeType;
  /** When the user first saw the challenge, or the start of the week if that was not recorded. */
  startedAt: number;
}

export async function findChallenge(
  connection: SqlConnection,
  week: Week,
): Promise<ChallengeRecord | null> {
  const rows = await connection.selectRows<ChallengeRecord>(
    `SELECT type, (
       SELECT coalesce(min(performed_at), ?2) FROM user_actions
       WHERE performed_at >= ?2 AND user_actions.type = 'challengeStart') AS startedAt
     FROM weekly_challenges WHERE week_start_date = ?1`,
    [week.startDate, week.startAt],
  );
  return rows.at(0) ?? null;
}

/** Returns the type of the latest challenge before `week`. */
export async function findPreviousChallengeType(
  connection: SqlConnection,
  week: Week,
): Promise<ChallengeType | null> {
  const rows = await connection.selectRows<{ type: ChallengeType }>(
    'SELECT type FROM weekly_challenges WHERE week_start_date < ? ORDER BY week_start_date DESC LIMIT 1',
    [week.startDate],
  );
  return rows.at(0)?.type ?? null;
}

export async function insertChallenge(
  transaction: SqlConnection,
  week: Week,
  { type, startedAt }: ChallengeRecord,
): Promise<void> {
  await transaction.runStatement(
    'INSERT OR IGNORE INTO weekly_challenges (week_start_date, type) VALUES (?, ?)',
    [week.startDate, type],
  );
  await insertUserAction(transaction, {
    type: 'challengeStart',
    leaf: null,
    performedAt: startedAt,
  });
}

/** Counts each leaf once, and not at all when its archiving was undone. */
export async function countChallengeActions(
  connection: SqlConnection,
  { actionType, leafKind }: ChallengeDefinition,
  { startAt, endAt }: Pick<Week, 'startAt' | 'endAt'>,
  now: number,
): Promise<number> {
  const [{ leafCount }] = await connection.selectRows<{ leafCount: number }>(
    `SELECT count(DISTINCT leaf_id) AS leafCount FROM user_actions
     WHERE performed_at >= ? AND performed_at < ? AND type = ? AND leaf_kind = coalesce(?, leaf_kind)
     AND NOT (type = 'archive' AND EXISTS (SELECT 1 FROM leaves WHERE id = leaf_id AND ${IS_ACTIVE_SQL}))`,
    [startAt, endAt, actionType, leafKind, now],
  );
  return leafCount;
}
