import type { Leaf } from '@/domain/leaves/leaf';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { createBackupBytes, readStoredData, restoreBytes } from '@/test/stored-data';
import { exportBackup } from '@/workflows/backup/export-backup';
import { importScreenshot } from '@/workflows/import/import-screenshot';

let context: TestContext;
let leaf: Leaf;
let intactBackup: Uint8Array;
let intactData: Awaited<ReturnType<typeof readStoredData>>;

beforeEach(async () => {
  context = await createTestContext();
  leaf = await addLeaf(context, { kind: 'note', title: 'Paint' });
  intactBackup = await createBackupBytes(context);
  intactData = await readStoredData(context);
});

async function truncateImage(): Promise<void> {
  const { fileStore } = context.services;
  fileStore.writeDocument(
    leaf.imagePath,
    await fileStore.readBytes(fileStore.getUri(leaf.imagePath), 0, 40),
  );
}

describe.each([
  ['missing', () => context.services.fileStore.deleteFile(leaf.imagePath)],
  ['truncated', truncateImage],
])('a %s image', (_name, damageImage) => {
  beforeEach(() => damageImage());

  it('is reported by an export', async () => {
    expect(await exportBackup(context, () => {}, null)).toMatchObject({
      damagedLeafTitles: ['Paint'],
    });
  });

  it('is reported by the restore of that export', async () => {
    const summary = await restoreBytes(await createTestContext(), await createBackupBytes(context));

    expect(summary).toMatchObject({ addedCount: 1, damagedImageCount: 1 });
  });

  it('is repaired by a restore', async () => {
    expect(await restoreBytes(context, intactBackup)).toMatchObject({ repairedImageCount: 1 });
    expect(await readStoredData(context)).toEqual(intactData);
  });

  it('is repaired by a new import of its screenshot', async () => {
    const [{ id, uri, capturedAt }] = context.services.photoLibrary.assets;

    await importScreenshot(context, { assetId: id, uri, capturedAt });

    expect(await readStoredData(context)).toEqual(intactData);
  });

  it('does not replace the intact image of another phone', async () => {
    const target = await createTestContext();
    await restoreBytes(target, intactBackup);

    await restoreBytes(target, await createBackupBytes(context));

    expect(await readStoredData(target)).toEqual(intactData);
  });
});

it('renders a thumbnail that the backup lacks', async () => {
  await context.services.fileStore.deleteFile(leaf.thumbnailPath);
  const target = await createTestContext();

  await restoreBytes(target, await createBackupBytes(context));

  expect(await readStoredData(target)).toEqual(intactData);
});
