import { createDatabase } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import { assertEqual, type DeviceChecks } from '@/dev/device-checks/device-check';

export const SQL_CHECKS: DeviceChecks = {
  'the migrations apply': async ({ logger, sqlConnection }) => {
    await openDatabase(createDatabase(sqlConnection, logger));
    assertEqual(await sqlConnection.selectRows('PRAGMA integrity_check'), [
      { integrity_check: 'ok' },
    ]);
  },
  'parameters keep their values': async ({ sqlConnection }) => {
    const parameters = ["Joe's café 🌿", 1_804_690_800_123, 0.5, null];
    const [row] = await sqlConnection.selectRows<object>(
      'SELECT ? AS a, ? AS b, ? AS c, ? AS d',
      parameters,
    );
    assertEqual(Object.values(row), parameters);
  },
  'a failed transaction is rolled back': async ({ logger, sqlConnection }) => {
    await sqlConnection.executeScript(`
      DROP TABLE IF EXISTS numbers;
      CREATE TABLE numbers (value UNIQUE);
      INSERT INTO numbers VALUES (1);
    `);
    const [{ status }] = await Promise.allSettled([
      createDatabase(sqlConnection, logger).runTransaction(async (transaction) => {
        await transaction.runStatement('INSERT INTO numbers VALUES (?)', [2]);
        await transaction.runStatement('INSERT INTO numbers VALUES (?)', [1]);
      }),
    ]);
    assertEqual(status, 'rejected');
    assertEqual(await sqlConnection.selectRows('SELECT value FROM numbers'), [{ value: 1 }]);
  },
  'FTS5 matches a prefix without its accent': async ({ sqlConnection }) => {
    await sqlConnection.executeScript(`
      DROP TABLE IF EXISTS texts;
      CREATE VIRTUAL TABLE texts USING fts5 (text, tokenize = 'unicode61 remove_diacritics 2');
    `);
    await sqlConnection.runStatement('INSERT INTO texts VALUES (?), (?)', ['Crème', 'Milk']);
    const rows = await sqlConnection.selectRows('SELECT text FROM texts WHERE texts MATCH ?', [
      '"crem"*',
    ]);
    assertEqual(rows, [{ text: 'Crème' }]);
  },
};
