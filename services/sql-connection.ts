import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { runStorageWrite } from '@/services/storage-write';

export type SqlValue = string | number | null;

/** One SQLite connection. `createDatabase` adds serial access and transactions. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

const DATABASE_NAME = 'nableaf.db';

/** Opens the database at the first statement, and again at the next one if that failed. */
export function createDeviceSqlConnection(databaseName = DATABASE_NAME): SqlConnection {
  let databasePromise: Promise<SQLiteDatabase> | null = null;

  function getDatabase(): Promise<SQLiteDatabase> {
    databasePromise ??= openDatabaseAsync(databaseName).catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    executeScript: (sql) => runStorageWrite(async () => (await getDatabase()).execAsync(sql)),
    async runStatement(sql, parameters = []) {
      await runStorageWrite(async () => (await getDatabase()).runAsync(sql, parameters));
    },
    selectRows: async (sql, parameters = []) => (await getDatabase()).getAllAsync(sql, parameters),
  };
}
