import { PICKER_CACHE_URI } from '@/dev/fakes/fake-file-store';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, restartContext, type TestContext } from '@/test/create-test-context';
import { createBackupBytes } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { runBulkImport } from '@/workflows/import/bulk-import';
import { startImportRequest } from '@/workflows/import/import-request';

const COPY_URI = `${PICKER_CACHE_URI}copy`;

describe("a picker's copy", () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext();
    context.services.fileStore.writeFile(COPY_URI, new Uint8Array(10));
  });

  const hasCopy = () => context.services.fileStore.files.has(COPY_URI);

  it('is deleted once the image has been read', async () => {
    const { fileStore, photoLibrary } = context.services;
    const source = addScreenshot(context.services, { lines: ['Buy paint'] });
    fileStore.writeFile(COPY_URI, fileStore.readFile(source.uri));
    photoLibrary.pickerSelection = [{ ...source, uri: COPY_URI }];

    const outcome = await startImportRequest(context, { type: 'picker' }, () => {}).outcome;

    expect(outcome.status).toBe('ready');
    expect(hasCopy()).toBe(false);
  });

  it.each([1, 2])(
    'is deleted once it has been imported as one of %i shared images',
    async (count) => {
      const { fileStore } = context.services;
      const [source, other] = ['Paint', 'Tiles'].map((line) =>
        addScreenshot(context.services, { lines: [line] }),
      );
      fileStore.writeFile(COPY_URI, fileStore.readFile(source.uri));
      const sources = [{ ...source, uri: COPY_URI }, other].slice(0, count);

      const request = startImportRequest(context, { type: 'images', sources });
      await request.outcome;
      await request.closeRequest();
      await runBulkImport(context);

      expect(hasCopy()).toBe(false);
    },
  );

  it('is deleted after a restore', async () => {
    context.services.fileStore.writeFile(COPY_URI, await createBackupBytes(context));

    await restoreBackup(context, COPY_URI, () => {});

    expect(hasCopy()).toBe(false);
  });

  it('is deleted after a failed restore', async () => {
    await expect(restoreBackup(context, COPY_URI, () => {})).rejects.toThrow();

    expect(hasCopy()).toBe(false);
  });

  it('is deleted at the next launch when the process ended first', async () => {
    await restartContext(context);

    expect(hasCopy()).toBe(false);
  });
});
