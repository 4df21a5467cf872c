import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { selectLeaves } from '@/database/leaf-repository';
import { createAppStore } from '@/store/create-app-store';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { createTestServices } from '@/test/create-test-services';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import { addPickedFile, readStoredData, restoreBytes } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { searchLeaves } from '@/workflows/search-leaves';

import version1Data from './version-1/expected-data.json';
import version1Settings from './version-1/expected-settings.json';
import version2Data from './version-2/expected-data.json';
import version2Settings from './version-2/expected-settings.json';

const SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const FIXTURES = [
  { version: 1, expectedData: version1Data, expectedSettings: version1Settings },
  { version: 2, expectedData: version2Data, expectedSettings: version2Settings },
];

function getFixturePath(version: number, fileName: string) {
  return path.join(__dirname, `version-${version}`, fileName);
}

describe.each(FIXTURES)('a version $version database', ({ version, expectedData }) => {
  let temporaryDirectory: string;
  beforeEach(() => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'nableaf-'));
  });
  afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

  function openFixture() {
    const databasePath = path.join(temporaryDirectory, 'database.sqlite');
    copyFileSync(getFixturePath(version, 'database.sqlite'), databasePath);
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

describe.each(FIXTURES)('a version $version backup', ({ version, expectedData }) => {
  it('restores every leaf, image, branch and trip group', async () => {
    const context = await createTestContext();

    await restoreBytes(context, readFileSync(getFixturePath(version, 'backup.tar')));

    expect(await readStoredData(context)).toMatchObject(expectedData);
  });
});

it('a version 2 backup restores all but its sensitive leaf without the passphrase', async () => {
  const context = await createTestContext();
  const uri = addPickedFile(context, readFileSync(getFixturePath(2, 'backup.tar')));

  await restoreBackup(context, uri, () => {});

  const { leaves } = await readStoredData(context);
  expect(leaves).toHaveLength(version2Data.leaves.length - 1);
  expect(leaves).toMatchObject(version2Data.leaves.filter(({ leaf }) => !leaf.isSensitive));
});

describe.each(FIXTURES)('version $version settings', ({ version, expectedSettings }) => {
  it('load with every value', async () => {
    const services = createTestServices();
    await services.settingsStorage.setItem(
      'persist:settings',
      readFileSync(getFixturePath(version, 'settings.json'), 'utf8'),
    );

    const store = createAppStore(services);
    await store.dispatch((_dispatch, _getState, extra) => extra.waitForSettings());

    expect(store.getState().settings).toMatchObject(expectedSettings);
  });
});
