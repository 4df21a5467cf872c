import { Directory, Paths } from 'expo-file-system';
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

export interface SqlFileConnection extends SqlConnection {
  /** Closes the database and renames its directory. The next statement creates an empty one. */
  quarantineDatabase(directoryName: string): Promise<void>;
}

const DATABASE_NAME = 'nableaf.db';
/** expo-sqlite's directory, below the documents directory on both platforms. */
const DIRECTORY_NAME = 'SQLite';

/** Opens the database at the first statement, and again at the next one if that failed. */
export function createDeviceSqlConnection(databaseName = DATABASE_NAME): SqlFileConnection {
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
    async quarantineDatabase(directoryName) {
      await (await databasePromise)?.closeAsync();
      databasePromise = null;
      // One rename keeps the database and its write-ahead log together.
      new Directory(Paths.document, DIRECTORY_NAME).rename(directoryName);
    },
  };
}
