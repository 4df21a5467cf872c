import type { Database } from '@/database/database';
import { startOverwriteCount } from '@/database/erasure';
import { startLeafChangeLog } from '@/database/leaf-changes';
import { INITIAL_SCHEMA } from '@/database/migrations/001-initial-schema';
import { upgradeRecords, VERSION_2_SCHEMA } from '@/database/migrations/002-upgrade-records';
import { AppError } from '@/domain/app-error';
import type { SqlConnection } from '@/services/sql-connection';

interface Migration {
  sql: string;
  /** Runs after `sql`, in the same transaction. */
  migrateData?(transaction: SqlConnection): Promise<void>;
}

/** The schema version is the number of applied migrations. Append only: never edit a released one. */
const MIGRATIONS: readonly Migration[] = [
  { sql: INITIAL_SCHEMA },
  { sql: VERSION_2_SCHEMA, migrateData: upgradeRecords },
];

/** Applies each pending migration in a transaction, so a failure leaves the data unchanged. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: version }] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    const message = `user_version ${version} exceeds the supported version ${migrations.length}`;
    throw new AppError('databaseVersionUnsupported', message);
  }
  await database.executeScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);
  for (let index = version; index < migrations.length; index += 1) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(migrations[index].sql);
      await migrations[index].migrateData?.(transaction);
      await transaction.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openDatabase(database: Database): Promise<void> {
  await migrateDatabase(database, MIGRATIONS);
  await startLeafChangeLog(database);
  await startOverwriteCount(database);
}
