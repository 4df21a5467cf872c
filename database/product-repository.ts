import type { Money } from '@/domain/money';
import type { SqlConnection } from '@/services/sql-connection';

/** Sums by currency the archived products that were not purchased, except sensitive ones. */
export function sumDeclinedPrices(connection: SqlConnection, now: number): Promise<Money[]> {
  return connection.selectRows<Money>(
    `SELECT price ->> 'currency' AS currency, sum(price ->> 'minorUnits') AS minorUnits
     FROM (
       SELECT coalesce(data ->> '$.fields.price', data ->> '$.fields.lastPrice') AS price
       FROM leaves
       WHERE kind = 'product' AND archive_at <= ? AND NOT is_sensitive
         AND NOT data ->> '$.fields.isPurchased')
     WHERE price IS NOT NULL
     GROUP BY currency ORDER BY currency`,
    [now],
  );
}
