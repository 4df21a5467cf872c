import type { Money } from '@/domain/money';
import type { SqlConnection } from '@/services/sql-connection';

/** Sums by currency the archived products that were not purchased, except sensitive ones. */
export function sumDeclinedPrices(connection: SqlConnection, now: number): Promise<Money[]> {
  return connection.selectRows<Money>(
    `SELECT data ->> '$.fields.price.currency' AS currency,
       sum(data ->> '$.fields.price.minorUnits') AS minorUnits
     FROM leaves
     WHERE kind = 'product' AND archive_at <= ? AND NOT is_sensitive
       AND NOT data ->> '$.fields.isPurchased' AND currency IS NOT NULL
     GROUP BY currency ORDER BY currency`,
    [now],
  );
}
