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

  it('keeps its images through orphan removal', async () => {
    const expectedPaths = listDocumentPaths(context);
    await replaceDatabase(context);
    context.services.clock.advanceTime(2 * DAY_MS);

    expect(listDocumentPaths(await restartContext(context))).toEqual(expectedPaths);
  });

  it('can be replaced by the restore of a backup', async () => {
    await replaceDatabase(context);

    await restoreBytes(context, await createBackupBytes(original));

    expect(await readStoredData(context)).toEqual(await readStoredData(original));
  });
});
