import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES, ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { buildLeaf } from '@/test/leaf-builders';
import { takeLoggedOperations } from '@/test/test-logger';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { retryRecognition } from '@/workflows/import/retry-recognition';
import { editLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { refreshInputs } from '@/workflows/refresh-inputs';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function runWithFailingRecognition(task: () => Promise<unknown>): Promise<void> {
  context.services.imageAnalyzer.recognitionResult = 'failed';
  await task();
  context.services.imageAnalyzer.recognitionResult = 'recognized';
  expect(takeLoggedOperations()).toEqual(['recognizeText']);
}

async function addUnreadNote(lines: string[]): Promise<{ note: Leaf; source: ScreenshotSource }> {
  const source = addScreenshot(context.services, { lines });
  await runWithFailingRecognition(() => importScreenshot(context, source));
  return { note: (await listStoredLeaves(context))[0], source };
}

describe('a failed recognition', () => {
  it('is retried by the next import of that screenshot, in the same leaf', async () => {
    const { note, source } = await addUnreadNote(EVENT_LINES);
    await importScreenshot(context, source);
    expect(await listStoredLeaves(context)).toMatchObject([
      { id: note.id, kind: 'event', recognitionFailureCount: 0 },
    ]);
  });

  it('is retried when inputs are refreshed', async () => {
    await addUnreadNote(ITINERARY_LINES);
    await refreshInputs(context);
    expect(await listStoredLeaves(context)).toMatchObject([{ kind: 'trip' }, { kind: 'trip' }]);
  });

  it('is retried automatically only once', async () => {
    await addUnreadNote(EVENT_LINES);
    await runWithFailingRecognition(() => refreshInputs(context));
    await refreshInputs(context);
    expect(await listStoredLeaves(context)).toMatchObject([{ recognitionFailureCount: 2 }]);
  });

  it('is not recorded for an image without text', async () => {
    await importScreenshot(context, addScreenshot(context.services, { lines: [] }));
    expect(await listStoredLeaves(context)).toMatchObject([{ recognitionFailureCount: 0 }]);
  });

  it('is assumed for a version 1 note without text', () => {
    expect(upgradeLeaf(buildLeaf({ kind: 'note', rawText: '' })).recognitionFailureCount).toBe(1);
  });
});

describe('retryRecognition', () => {
  async function renameAndRetry(lines: string[]): Promise<Leaf[]> {
    const { note } = await addUnreadNote(lines);
    await editLeaf(context, note.id, { original: note, edited: { ...note, title: 'From Sam' } });
    await retryRecognition(context, note.id);
    return listStoredLeaves(context);
  }

  it('keeps an edit and adds the text', async () => {
    expect(await renameAndRetry(EVENT_LINES)).toMatchObject([
      { title: 'From Sam', rawText: EVENT_LINES[0] },
    ]);
  });

  it('detects a secret in the text of an edited leaf', async () => {
    expect(await renameAndRetry(['Password: hunter2-x9'])).toMatchObject([{ isSensitive: true }]);
  });

  it('keeps a leaf sensitive', async () => {
    const { note } = await addUnreadNote(EVENT_LINES);
    const privacy = { isSensitive: true, visibleLabel: 'Surprise' };
    await setLeafPrivacy(context, note.id, privacy);
    await retryRecognition(context, note.id);
    expect(await listStoredLeaves(context)).toMatchObject([{ kind: 'event', ...privacy }]);
  });
});
