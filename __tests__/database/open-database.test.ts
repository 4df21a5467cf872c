import { createDatabase } from '@/database/database';
import { migrateDatabase } from '@/database/open-database';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import { createTestLogger } from '@/test/test-logger';

const FIRST_MIGRATION = {
  sql: "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first');",
};
const SECOND_MIGRATION = { sql: "INSERT INTO items VALUES ('second');" };

async function createVersionOneDatabase() {
  const database = createDatabase(createNodeSqlConnection(), createTestLogger());
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const database = await createVersionOneDatabase();

    await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await database.selectRows('SELECT name FROM items')).toEqual([
      { name: 'first' },
      { name: 'second' },
    ]);
  });

  it('keeps the data and version unchanged when a migration fails', async () => {
    const database = await createVersionOneDatabase();

    const opening = migrateDatabase(database, [
      FIRST_MIGRATION,
      { sql: `${SECOND_MIGRATION.sql} INVALID SQL;` },
    ]);

    await expect(opening).rejects.toMatchObject({ message: expect.stringContaining('syntax') });
    expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'first' }]);
    expect(await database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  });

  it('rolls back the SQL of a migration whose data step fails', async () => {
    const database = await createVersionOneDatabase();
    const migrateData = () => Promise.reject(new Error('migrateData failed'));

    const opening = migrateDatabase(database, [
      FIRST_MIGRATION,
      { ...SECOND_MIGRATION, migrateData },
    ]);

    await expect(opening).rejects.toThrow('migrateData failed');
    expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'first' }]);
  });
});
