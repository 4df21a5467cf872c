import { IS_ACTIVE_SQL, selectLeaves } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { TripGroup } from '@/domain/trips/trip-group';
import type { SqlConnection } from '@/services/sql-connection';

const MAX_LISTED_GROUPS = 20;

/** Does nothing when a group with that id exists. */
export function insertTripGroup(connection: SqlConnection, group: TripGroup): Promise<void> {
  const sql = 'INSERT OR IGNORE INTO trip_groups (id, name) VALUES (?, ?)';
  return connection.runStatement(sql, [group.id, group.name]);
}

export function updateTripGroup(connection: SqlConnection, group: TripGroup): Promise<void> {
  const sql = 'UPDATE trip_groups SET name = ? WHERE id = ?';
  return connection.runStatement(sql, [group.name, group.id]);
}

export async function findTripGroup(
  connection: SqlConnection,
  tripGroupId: string,
): Promise<TripGroup | null> {
  const sql = 'SELECT id, name FROM trip_groups WHERE id = ?';
  return (await connection.selectRows<TripGroup>(sql, [tripGroupId])).at(0) ?? null;
}

/** Includes archived leaves. */
export function listTripGroupLeaves(
  connection: SqlConnection,
  tripGroupId: string,
): Promise<Leaf[]> {
  return selectLeaves(connection, 'WHERE trip_group_id = ?', [tripGroupId]);
}

/** Returns the next groups that have an active leg, soonest first. */
export async function listActiveTripGroupIds(
  connection: SqlConnection,
  now: number,
): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT trip_group_id AS id FROM leaves WHERE kind = 'trip' AND ${IS_ACTIVE_SQL}
     GROUP BY trip_group_id ORDER BY min(due_at) NULLS LAST LIMIT ?`,
    [now, MAX_LISTED_GROUPS],
  );
  return rows.map(({ id }) => id);
}

/** Returns the last trip that starts in the interval and is not cancelled. It can be archived. */
export async function findLastTrip(
  connection: SqlConnection,
  { startAt, endAt }: { startAt: number; endAt: number },
): Promise<Leaf | null> {
  const clauses = `WHERE row_id = (
    SELECT row_id FROM leaves WHERE kind = 'trip' AND archive_at >= ?1 AND due_at BETWEEN ?1 AND ?2
    AND data ->> 'cancelledAt' IS NULL ORDER BY due_at DESC, archive_at DESC LIMIT 1)`;
  const trips = await selectLeaves(connection, clauses, [startAt, endAt]);
  return trips.at(0) ?? null;
}

/** A group's name can quote a deleted leaf. Call this only when no deletion can be undone. */
export function deleteEmptyTripGroups(connection: SqlConnection): Promise<void> {
  return connection.runStatement(
    `DELETE FROM trip_groups
     WHERE NOT EXISTS (SELECT 1 FROM leaves WHERE trip_group_id = trip_groups.id)`,
  );
}
