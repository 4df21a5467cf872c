import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

import type { SqlFileConnection, SqlValue } from '@/services/sql-connection';

// Metro cannot bundle this module, so the browser loads it.
const SQLITE_MODULE_URL = '/vendor/index.mjs';
const SNAPSHOT_KEY = 'database';

async function openDatabase({ capi, oo1, wasm }: Sqlite3Static): Promise<Database> {
  const database = new oo1.DB();
  const snapshot = await get<Uint8Array>(SNAPSHOT_KEY);
  if (snapshot === undefined) return database;
  const pointer = wasm.allocFromTypedArray(snapshot);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const { length } = snapshot;
  return database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, length, length, flags),
  );
}

/** Opens an in-memory SQLite database with FTS5, and copies it to IndexedDB after each commit. */
export async function openBrowserSqlConnection(): Promise<SqlFileConnection> {
  const { default: initializeSqlite } = await import(/* @metro-ignore */ SQLITE_MODULE_URL);
  const sqlite: Sqlite3Static = await initializeSqlite();
  let database = await openDatabase(sqlite);

  async function executeSql(sql: string, parameters: SqlValue[] = []): Promise<void> {
    database.exec({ sql, bind: parameters });
    const isInTransaction = sqlite.capi.sqlite3_get_autocommit(database) === 0;
    if (!isInTransaction) await set(SNAPSHOT_KEY, sqlite.capi.sqlite3_js_db_export(database));
  }

  return {
    executeScript: executeSql,
    runStatement: executeSql,
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      database
        .exec({ sql, bind: parameters, rowMode: 'object', returnValue: 'resultRows' })
        .map((row) => ({ ...row }) as Row),
    async quarantineDatabase() {
      await set(`damaged-${SNAPSHOT_KEY}`, await get(SNAPSHOT_KEY));
      database.close();
      database = new sqlite.oo1.DB();
    },
  };
}
