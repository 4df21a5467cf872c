import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase } from '@/database/database';
import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, restartContext, type TestContext } from '@/test/create-test-context';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import {
  createBackupBytes,
  listDocumentPaths,
  readStoredData,
  restoreBytes,
} from '@/test/stored-data';
import { initializeStorage, replaceDatabase } from '@/workflows/initialize-storage';
import { QUARANTINE_DAY_COUNT } from '@/workflows/quarantine';

const DAMAGED_CONTENT = 'damaged '.repeat(200);

describe('a file that is not a database', () => {
  let directory: string;
  let original: TestContext;
  let context: TestContext;

  beforeEach(async () => {
    original = await createTestContext();
    await addLeaf(original, { kind: 'note' });
    directory = mkdtempSync(path.join(tmpdir(), 'nableaf-'));
    writeFileSync(path.join(directory, 'test.db'), DAMAGED_CONTENT);
    const sqlConnection = createNodeSqlConnection(path.join(directory, 'test.db'));
    const services = { ...original.services, sqlConnection };
    context = { ...original, services, database: createDatabase(sqlConnection, services.logger) };
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('is reported as databaseUnreadable', async () => {
    await expect(initializeStorage(context)).rejects.toMatchObject({ code: 'databaseUnreadable' });
  });

  it('is kept when it is replaced', async () => {
    await replaceDatabase(context);

    expect(readFileSync(path.join(directory, 'test.db.damaged'), 'utf8')).toBe(DAMAGED_CONTENT);
  });

  it('can be replaced by the restore of a backup', async () => {
    await replaceDatabase(context);

    await restoreBytes(context, await createBackupBytes(original));

    expect(await readStoredData(context)).toEqual(await readStoredData(original));
  });
});

describe('a quarantined database', () => {
  let context: TestContext;
  let backupBytes: Uint8Array;

  beforeEach(async () => {
    context = await createTestContext();
    await addLeaf(context, { kind: 'note' });
    backupBytes = await createBackupBytes(context);
    const { fileStore, sqlConnection } = context.services;
    const quarantineDatabase = jest.spyOn(sqlConnection, 'quarantineDatabase');
    await replaceDatabase(context);
    // The test connection keeps its file outside the fake file store.
    const [[directoryName]] = quarantineDatabase.mock.calls;
    fileStore.writeDocument(`${directoryName}/nableaf.db`, Buffer.from(DAMAGED_CONTENT));
  });

  function restartAfterDays(dayCount: number) {
    context.services.clock.advanceTime(dayCount * DAY_MS);
    return restartContext(context);
  }

  it('stays with its images until it expires', async () => {
    const expectedPaths = listDocumentPaths(context);

    expect(listDocumentPaths(await restartAfterDays(QUARANTINE_DAY_COUNT - 1))).toEqual(
      expectedPaths,
    );
  });

  it('is deleted with its images and exports when it expires', async () => {
    expect(listDocumentPaths(await restartAfterDays(QUARANTINE_DAY_COUNT))).toEqual([]);
  });

  it('leaves the images of restored and new leaves when it expires', async () => {
    await restoreBytes(context, backupBytes);
    await addLeaf(context, { kind: 'note' });
    const expectedData = await readStoredData(context);

    expect(await readStoredData(await restartAfterDays(QUARANTINE_DAY_COUNT))).toEqual(
      expectedData,
    );
  });
});
