import { createDatabase } from '@/database/database';
import { findLeaf, selectLeaves } from '@/database/leaf-repository';
import { INITIAL_SCHEMA } from '@/database/migrations/001-initial-schema';
import { UPGRADE_PAGE_SIZE } from '@/database/migrations/002-upgrade-records';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { createTestServices } from '@/test/create-test-services';
import { buildLeaf } from '@/test/leaf-builders';
import { searchLeaves } from '@/workflows/search-leaves';

const NOTE = { ...buildLeaf({ kind: 'note', id: 'note', title: 'Paint' }), fields: { text: '' } };
const INVALID_NOTE = { ...NOTE, id: 'invalid', title: 7 };

/** Stores `records` in a version 1 database, without search entries, and opens it. */
async function upgradeDatabase(records: { id: string }[], table = 'leaves') {
  const services = createTestServices();
  const database = createDatabase(services.sqlConnection, services.logger);
  await database.executeScript(`${INITIAL_SCHEMA} PRAGMA user_version = 1;`);
  for (const record of records) {
    const sql = `INSERT INTO ${table} (id, data) VALUES (?, ?)`;
    await database.runStatement(sql, [record.id, JSON.stringify(record)]);
  }
  return createTestContext(PRO_SETTINGS, services);
}

describe('the upgrade to version 2', () => {
  it('adds the defaults of new fields to the leaves of every page', async () => {
    const length = UPGRADE_PAGE_SIZE + 1;
    const notes = Array.from({ length }, (_, index) => ({ ...NOTE, id: `note-${index}` }));

    const { database } = await upgradeDatabase(notes);

    expect(await selectLeaves(database, '', [])).toMatchObject(
      notes.map(() => ({ fields: { deadline: null } })),
    );
  });

  it('converts a stay', async () => {
    const stay = buildLeaf({ kind: 'trip', fields: { mode: 'stay', destinationName: 'Plaka' } });

    const { database } = await upgradeDatabase([stay]);

    expect(await findLeaf(database, stay.id)).toMatchObject({ fields: { providerName: 'Plaka' } });
  });

  it('rebuilds the search entries', async () => {
    const context = await upgradeDatabase([NOTE]);

    expect((await searchLeaves(context, 'paint')).leaves).toMatchObject([{ id: NOTE.id }]);
  });

  it('upgrades the leaves after an invalid row', async () => {
    const { database } = await upgradeDatabase([INVALID_NOTE, NOTE]);

    expect(await findLeaf(database, NOTE.id)).toMatchObject({ fields: { deadline: null } });
  });

  it.each(['leaves', 'screenshots'])('keeps an invalid row of %s unchanged', async (table) => {
    const { database } = await upgradeDatabase([INVALID_NOTE], table);

    expect(await database.selectRows(`SELECT data FROM ${table}`)).toEqual([
      { data: JSON.stringify(INVALID_NOTE) },
    ]);
  });
});
