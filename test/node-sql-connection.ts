import { renameSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { SqlFileConnection, SqlValue } from '@/services/sql-connection';

const MEMORY_PATH = ':memory:';

export function createNodeSqlConnection(path = MEMORY_PATH): SqlFileConnection {
  // expo-sqlite opens a connection with foreign keys off, and node:sqlite with them on.
  const options = { enableForeignKeyConstraints: false };
  let database = new DatabaseSync(path, options);
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => void database.prepare(sql).run(...parameters),
    // The copy gives rows this realm's prototypes, which Jest's strict equality compares.
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      Array.from(database.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row),
    async quarantineDatabase() {
      database.close();
      if (path !== MEMORY_PATH) renameSync(path, `${path}.damaged`);
      database = new DatabaseSync(path, options);
    },
  };
}
