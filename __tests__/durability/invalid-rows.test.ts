import { hasBranch } from '@/database/branch-repository';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import { BACKUP_MANIFEST, MANIFEST_NAME } from '@/domain/backup/backup-format';
import type { Leaf } from '@/domain/leaves/leaf';
import { addEvent } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { createBackupBytes, restoreBytes } from '@/test/stored-data';
import { createBackupWriter } from '@/workflows/backup/backup-writer';
import { exportBackup } from '@/workflows/backup/export-backup';
import { createBranch, deleteBranch, moveLeaf } from '@/workflows/branch-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { searchLeaves } from '@/workflows/search-leaves';
import { writeTemporaryFile } from '@/workflows/temporary-files';

let context: TestContext;
let validLeaf: Leaf;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  validLeaf = await addEvent(context, 'Dinner with Ana', '2027-03-12T19:30');
});

describe.each([
  `json_remove(data, '$.fields')`,
  `json_set(data, '$.kind', 'unknown')`,
  `json_set(data, '$.fields.start.date', 'soon')`,
])('beside a row that became %s', (expression) => {
  let invalidLeaf: Leaf;
  let earlierBackup: Uint8Array;

  beforeEach(async () => {
    invalidLeaf = await addEvent(context, 'Dinner with Tom', '2027-03-13T19:30');
    earlierBackup = await createBackupBytes(context);
    await context.database.runStatement(`UPDATE leaves SET data = ${expression} WHERE id = ?`, [
      invalidLeaf.id,
    ]);
  });

  it('Home lists the other leaf', async () => {
    expect(await listActiveSummaries(context)).toMatchObject([{ id: validLeaf.id }]);
  });

  it('the other leaf has its reminder', async () => {
    const scheduleReminder = jest.spyOn(context.services.notifier, 'scheduleReminder');

    await reconcileOutputs(context);

    expect(JSON.stringify(scheduleReminder.mock.calls)).toContain(validLeaf.title);
  });

  it('search finds the other leaf', async () => {
    expect((await searchLeaves(context, 'dinner')).leaves).toMatchObject([{ id: validLeaf.id }]);
  });

  it('an export reports the row', async () => {
    expect(await exportBackup(context, () => {}, null)).toMatchObject({
      recoveredCount: 1,
      invalidCount: 0,
    });
  });

  it('a backup restores both leaves', async () => {
    const summary = await restoreBytes(await createTestContext(), await createBackupBytes(context));

    expect(summary).toMatchObject({ addedCount: 2, damagedImageCount: 0 });
  });

  it('a new backup brings the leaf back with its title and image', async () => {
    const { id, title, imagePath } = invalidLeaf;

    await restoreBytes(context, await createBackupBytes(context));

    expect(await requireLeaf(context.database, id)).toMatchObject({ title, imagePath });
  });

  it('the row stays as it is through reconciliation and export', async () => {
    const selectRows = () => context.database.selectRows('SELECT data FROM leaves');
    const expectedRows = await selectRows();

    await reconcileOutputs(context);
    await createBackupBytes(context);

    expect(await selectRows()).toEqual(expectedRows);
  });

  it('an earlier backup repairs the row', async () => {
    await restoreBytes(context, earlierBackup);

    expect(await requireLeaf(context.database, invalidLeaf.id)).toEqual(invalidLeaf);
  });
});

describe('a recovered leaf', () => {
  async function restoreDamagedLeaf(table: string, expression: string): Promise<Leaf> {
    await context.database.runStatement(`UPDATE ${table} SET data = ${expression}`);
    const newContext = await createTestContext();
    await restoreBytes(newContext, await createBackupBytes(context));
    return requireLeaf(newContext.database, validLeaf.id);
  }

  it.each([
    ['leaves', `json_set(data, '$.fields.venue', 7)`],
    ['leaves', `json_set(data, '$.revisions', json('[7]'))`],
    ['leaves', `json_set(data, '$.imagePath', 'images/other.png')`],
    ['screenshots', `json_set(data, '$.lines', 7)`],
  ])('keeps every valid value when a row of %s became %s', async (table, expression) => {
    expect(await restoreDamagedLeaf(table, expression)).toEqual(validLeaf);
  });

  it('is sensitive when its flag was lost', async () => {
    const leaf = await restoreDamagedLeaf('leaves', `json_remove(data, '$.isSensitive')`);

    expect(leaf.isSensitive).toBe(true);
  });
});

it('deletes a branch that has an invalid row', async () => {
  const branch = await createBranch(context, 'Friends');
  await moveLeaf(context, validLeaf.id, branch.id);
  await context.database.runStatement(`UPDATE leaves SET data = json_remove(data, '$.fields')`);

  await deleteBranch(context, branch.id);

  expect(await hasBranch(context.database, branch.id)).toBe(false);
});

it('restores the valid and recoverable records of a page that also has an unrecoverable one', async () => {
  const { fileStore } = context.services;
  const screenshots = await listLeafScreenshots(context.database, validLeaf.id);
  const records = [
    { leaf: { id: 'unrecoverable' }, screenshots: [] },
    { leaf: { id: 'recoverable', isSensitive: false }, screenshots },
    { leaf: validLeaf, screenshots },
  ];
  await writeTemporaryFile(context, 'backup.tar', async (fileWriter) => {
    const writer = createBackupWriter(context, fileWriter, null);
    await writer.addJson(MANIFEST_NAME, BACKUP_MANIFEST);
    await writer.addJson('leaves-0.json', { branches: [], tripGroups: [], records });
    await writer.finishBackup();
  });

  const summary = await restoreBytes(
    await createTestContext(),
    fileStore.readFile(fileStore.getUri('backup.tar')),
  );

  expect(summary).toMatchObject({ addedCount: 2, invalidCount: 1 });
});
