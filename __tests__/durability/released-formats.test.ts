import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { selectLeaves } from '@/database/leaf-repository';
import { createAppStore } from '@/store/create-app-store';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { createTestServices } from '@/test/create-test-services';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import { addPickedFile, readStoredData } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { searchLeaves } from '@/workflows/search-leaves';

import expectedData from './version-1/expected-data.json';
import expectedSettings from './version-1/expected-settings.json';

const SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const getFixturePath = (fileName: string) => path.join(__dirname, 'version-1', fileName);

describe('a version 1 database', () => {
  let temporaryDirectory: string;
  beforeEach(() => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'nableaf-'));
  });
  afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

  function openFixture() {
    const databasePath = path.join(temporaryDirectory, 'database.sqlite');
    copyFileSync(getFixturePath('database.sqlite'), databasePath);
    const sqlConnection = createNodeSqlConnection(databasePath);
    return createTestContext(PRO_SETTINGS, { ...createTestServices(), sqlConnection });
  }

  it('opens with every leaf whole', async () => {
    const { database } = await openFixture();

    const leaves = await selectLeaves(database, 'ORDER BY id', []);

    expect(leaves).toMatchObject(expectedData.leaves.map(({ leaf }) => leaf));
  });

  it('is searchable', async () => {
    const { leaves } = await searchLeaves(await openFixture(), 'cafe');

    expect(leaves).toMatchObject([{ title: 'Café Luz' }]);
  });

  it('migrates to the schema of a new installation', async () => {
    const [migrated, created] = [await openFixture(), await createTestContext()];

    expect(await migrated.database.selectRows(SCHEMA_SQL)).toEqual(
      await created.database.selectRows(SCHEMA_SQL),
    );
  });
});

describe('a version 1 backup', () => {
  it('restores every leaf, image, branch and trip group', async () => {
    const context = await createTestContext();
    const uri = addPickedFile(context, readFileSync(getFixturePath('backup.tar')));

    await restoreBackup(context, uri, () => {});

    expect(await readStoredData(context)).toMatchObject(expectedData);
  });
});

describe('version 1 settings', () => {
  it('load with every value', async () => {
    const services = createTestServices();
    await services.settingsStorage.setItem(
      'persist:settings',
      readFileSync(getFixturePath('settings.json'), 'utf8'),
    );

    const store = createAppStore(services);
    await store.dispatch((_dispatch, _getState, extra) => extra.waitForSettings());

    expect(store.getState().settings).toMatchObject(expectedSettings);
  });
});
