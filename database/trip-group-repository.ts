import type { TripGroup } from '@/domain/trip-group';
import type { SqlConnection } from '@/services/sql-connection';

/** Does nothing when a group with that id exists. */
export function insertTripGroup(connection: SqlConnection, group: TripGroup): Promise<void> {
  const sql = 'INSERT OR IGNORE INTO trip_groups (id, name) VALUES (?, ?)';
  return connection.runStatement(sql, [group.id, group.name]);
}
