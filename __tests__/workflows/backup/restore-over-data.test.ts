import { listBranches } from '@/database/branch-repository';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES, ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { addPickedFile, createBackupBytes, readStoredData } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { createBranch, moveLeaf } from '@/workflows/branches/branch-commands';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

let source: TestContext;
let target: TestContext;

beforeEach(async () => {
  source = await createTestContext(PRO_SETTINGS);
  target = await createTestContext(PRO_SETTINGS);
});

async function restoreToTarget() {
  await restoreBackup(target, addPickedFile(target, await createBackupBytes(source)), () => {});
}

async function importOnBothPhones(lines: string[]) {
  const asset = addScreenshot(source.services, { lines });
  await importScreenshot(source, asset);
  const bytes = await source.services.fileStore.readBytes(asset.uri, 0, Infinity);
  await importScreenshot(target, target.services.photoLibrary.addAsset(bytes));
}

describe('restoreBackup over existing data', () => {
  it('adds leaves to the custom branch that has the same name', async () => {
    const note = await addLeaf(source, { kind: 'note' });
    await moveLeaf(source, note.id, (await createBranch(source, 'Documents')).id);
    const branch = await createBranch(target, 'documents');

    await restoreToTarget();

    expect(await listBranches(target.database)).toEqual([branch]);
    expect(await listStoredLeaves(target)).toMatchObject([{ branchId: branch.id }]);
  });

  it('skips the leaves of a screenshot that was imported again', async () => {
    await importOnBothPhones(ITINERARY_LINES);
    const expectedData = await readStoredData(target);

    await restoreToTarget();

    expect(await readStoredData(target)).toEqual(expectedData);
  });

  it('keeps both versions when the leaf in the backup was edited', async () => {
    await importOnBothPhones(EVENT_LINES);
    const [original] = await listStoredLeaves(source);
    await editLeaf(source, original.id, { original, edited: { ...original, title: 'Birthday' } });

    await restoreToTarget();

    expect(await listStoredLeaves(target)).toHaveLength(2);
  });
});
