import { IS_ACTIVE_SQL } from '@/database/leaf-repository';
import { hasRows } from '@/database/select-helpers';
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
