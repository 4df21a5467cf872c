import { Mutex } from 'async-mutex';

import type { Logger } from '@/services/logger';
import type { SqlConnection } from '@/services/sql-connection';

export interface Database extends SqlConnection {
  /** Statements inside `task` must use its argument: calling the database itself would deadlock. */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Serialises access, because a statement on a shared connection joins any open transaction. */
export function createDatabase(connection: SqlConnection, logger: Logger): Database {
  const mutex = new Mutex();
  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
          await logger.logRejection('rollBackTransaction', connection.executeScript('ROLLBACK'));
          throw error;
        }
      }),
  };
}
