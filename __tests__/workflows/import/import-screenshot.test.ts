import { listLeafScreenshots } from '@/database/screenshot-repository';
import { DAY_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { listDocumentPaths } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import {
  discardImport,
  prepareImport,
  type PendingImport,
} from '@/workflows/import/prepare-import';
import { initializeStorage } from '@/workflows/initialize-storage';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const addNoteImage = () => addScreenshot(context.services, { lines: ['Paint the hall green'] });

async function getStoredScreenshot() {
  const [leaf] = await listActiveSummaries(context);
  const [screenshot] = await listLeafScreenshots(context.database, leaf.id);
  return screenshot;
}

describe('importScreenshot', () => {
  it('keeps a byte-identical copy of the image', async () => {
    const { fileStore } = context.services;
    const source = addNoteImage();

    await importScreenshot(context, source);

    const { imagePath } = await getStoredScreenshot();
    expect(fileStore.readFile(fileStore.getUri(imagePath))).toEqual(fileStore.readFile(source.uri));
  });

  it('recognises the same content under another asset id', async () => {
    const source = addNoteImage();
    await importScreenshot(context, source);

    const result = await importScreenshot(context, { ...source, assetId: null });

    expect(result.status).toBe('duplicate');
  });

  it('recognises the same asset id with edited content', async () => {
    const { assetId } = addNoteImage();
    await importScreenshot(context, { ...addNoteImage(), assetId });

    const result = await importScreenshot(context, { ...addNoteImage(), assetId });

    expect(result.status).toBe('duplicate');
  });

  it('stores one leaf and one copy for two simultaneous imports', async () => {
    const source = addNoteImage();

    await Promise.all([importScreenshot(context, source), importScreenshot(context, source)]);

    expect(await listActiveSummaries(context)).toHaveLength(1);
    expect(listDocumentPaths(context)).toHaveLength(2);
  });

  it.each(['failed', 'empty'] as const)('saves a note when recognition is %s', async (result) => {
    context.services.imageAnalyzer.recognitionResult = result;

    await importScreenshot(context, addNoteImage());

    const [{ details }] = await listActiveSummaries(context);
    expect(details).toEqual({ kind: 'note', fields: { text: '', deadline: null } });
    expect(takeLoggedOperations()).toEqual(result === 'failed' ? ['recognizeText'] : []);
  });

  it('saves a note when recognition times out', async () => {
    context.services.imageAnalyzer.recognitionResult = 'stalled';
    const onProgress = () => void jest.advanceTimersByTimeAsync(30_000);

    await importScreenshot(context, addNoteImage(), { onProgress });

    expect(await listActiveSummaries(context)).toMatchObject([{ kind: 'note' }]);
    expect(takeLoggedOperations()).toEqual(['recognizeText']);
  });

  it('reads each line of a scrolling screenshot once', async () => {
    const lines = Array.from({ length: 200 }, (_, index) => `Line ${index}`);

    await importScreenshot(context, addScreenshot(context.services, { lines }));

    expect((await getStoredScreenshot()).lines.map(({ text }) => text)).toEqual(lines);
  });

  it('marks the capture time as estimated when the source has none', async () => {
    await importScreenshot(context, { ...addNoteImage(), capturedAt: null });

    expect((await getStoredScreenshot()).isCaptureTimeEstimated).toBe(true);
  });

  it('rejects a truncated image and keeps no file', async () => {
    const { fileStore, photoLibrary } = context.services;
    const source = photoLibrary.addAsset(fileStore.readFile(addNoteImage().uri).slice(0, 60));

    await expect(importScreenshot(context, source)).rejects.toMatchObject({ code: 'corruptImage' });
    expect(listDocumentPaths(context)).toEqual([]);
  });

  it('rejects an image when the device is full', async () => {
    const source = addNoteImage();
    context.services.fileStore.availableBytes = 0;

    await expect(importScreenshot(context, source)).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('a discarded screenshot', () => {
  async function addDiscardedImage() {
    const source = addNoteImage();
    const { screenshot } = (await prepareImport(context, source)) as PendingImport;
    await discardImport(context, screenshot);
    return source;
  }

  it('has its files deleted', async () => {
    await addDiscardedImage();

    expect(listDocumentPaths(context)).toEqual([]);
  });

  it('is skipped by automatic import', async () => {
    const result = await importScreenshot(context, await addDiscardedImage(), {
      isAutomatic: true,
    });

    expect(result.status).toBe('dismissed');
  });

  it('can be imported on request', async () => {
    expect((await importScreenshot(context, await addDiscardedImage())).status).toBe('saved');
  });
});

describe('a process that ends during an import', () => {
  it('has only the unsaved files removed at a start-up more than 24 hours later', async () => {
    await importScreenshot(context, addNoteImage());
    const savedPaths = listDocumentPaths(context);
    await prepareImport(context, addNoteImage());

    context.services.clock.advanceTime(DAY_MS + 1);
    await initializeStorage(context);

    expect(listDocumentPaths(context)).toEqual(savedPaths);
  });
});
