import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import { hasRows } from '@/database/select-helpers';
import type { Reminder } from '@/domain/reminders/reminder';
import type { SqlConnection } from '@/services/sql-connection';

export function hasActiveLeafWithCoordinates(
  connection: SqlConnection,
  now: number,
): Promise<boolean> {
  return hasRows(
    connection,
    `SELECT 1 FROM leaves WHERE kind IN ('event', 'place') AND ${IS_ACTIVE_SQL}
     AND data ->> '$.fields.coordinates' IS NOT NULL`,
    [now],
  );
}

/** Returns `fireAt` by reminder id. A time that has passed means that the reminder was delivered. */
export async function getDeliveryTimes(connection: SqlConnection): Promise<Map<string, number>> {
  const rows = await connection.selectRows<Pick<Reminder, 'id' | 'fireAt'>>(
    'SELECT reminder_id AS id, fire_at AS fireAt FROM reminder_deliveries',
    [],
  );
  return new Map(rows.map(({ id, fireAt }) => [id, fireAt]));
}

export function upsertDelivery(connection: SqlConnection, { id, fireAt }: Reminder): Promise<void> {
  return connection.runStatement(
    'INSERT OR REPLACE INTO reminder_deliveries (reminder_id, fire_at) VALUES (?, ?)',
    [id, fireAt],
  );
}

export function deleteDelivery(connection: SqlConnection, reminderId: string): Promise<void> {
  return connection.runStatement('DELETE FROM reminder_deliveries WHERE reminder_id = ?', [
    reminderId,
  ]);
}
