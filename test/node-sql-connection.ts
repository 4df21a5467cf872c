import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

export function createNodeSqlConnection(path = ':memory:'): SqlConnection {
  // expo-sqlite opens a connection with foreign keys off, and node:sqlite with them on.
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => void database.prepare(sql).run(...parameters),
    // The copy gives rows this realm's prototypes, which Jest's strict equality compares.
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      Array.from(database.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row),
  };
}
