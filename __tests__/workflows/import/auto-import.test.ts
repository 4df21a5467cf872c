import type { AssetOptions } from '@/dev/fakes/fake-photo-library';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { addNonImageAsset, listStoredLeaves } from '@/test/import-fixtures';
import { TEST_TIME } from '@/test/leaf-builders';
import { stallNextCall } from '@/test/stall-next-call';
import { takeLoggedOperations } from '@/test/test-logger';
import { purchaseProduct } from '@/workflows/billing';
import { importNewScreenshots, setAutoImportEnabled } from '@/workflows/import/auto-import';
import { startImportRequest } from '@/workflows/import/import-request';
import { AUTOMATIC_IMPORT_TIMEOUT_MS } from '@/workflows/import/import-screenshot';
import { discardImport } from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { refreshInputs } from '@/workflows/refresh-inputs';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  await setAutoImportEnabled(context, true);
});

function addNote(text: string, options?: AssetOptions) {
  context.services.clock.advanceTime(MINUTE_MS);
  return addScreenshot(context.services, { lines: [text], ...options });
}

async function importAndListTitles() {
  await importNewScreenshots(context);
  return (await listStoredLeaves(context)).map(({ title }) => title).sort();
}

async function openReview() {
  const request = startImportRequest(context, { type: 'latest' });
  const outcome = await request.outcome;
  if (outcome.status !== 'ready') throw new Error(`Import status is ${outcome.status}`);
  return { ...outcome, closeReview: request.closeRequest };
}

describe('importNewScreenshots', () => {
  it('imports only screenshots captured after it was enabled', async () => {
    addNote('Paint', { capturedAt: TEST_TIME.now - 1 });
    addNote('Tiles');
    expect(await importAndListTitles()).toEqual(['Tiles']);
  });

  it('runs when inputs are refreshed', async () => {
    addNote('Paint');
    await refreshInputs(context);
    expect(await listStoredLeaves(context)).toHaveLength(1);
  });

  it.each([{ isPro: false }, { isAutoImportEnabled: false }])(
    'imports nothing with %j',
    async (settings) => {
      context.updateSettings(settings);
      addNote('Paint');
      expect(await importAndListTitles()).toEqual([]);
    },
  );

  it('resumes from a renewal, without the screenshots captured during the lapse', async () => {
    context.updateSettings({ isPro: false, purchaseType: 'none' });
    addNote('Paint');
    context.services.clock.advanceTime(DAY_MS);
    await purchaseProduct(context, 'monthly');
    addNote('Tiles');
    expect(await importAndListTitles()).toEqual(['Tiles']);
  });

  it('continues after a clock that ran ahead is corrected', async () => {
    context.services.clock.advanceTime(7 * DAY_MS);
    addNote('Paint');
    await importNewScreenshots(context);
    context.services.clock.setTime(TEST_TIME.now);
    addNote('Tiles');
    expect(await importAndListTitles()).toEqual(['Paint', 'Tiles']);
  });

  it('does not import older screenshots while the clock is set back', async () => {
    addNote('Paint', { capturedAt: TEST_TIME.now - DAY_MS });
    context.services.clock.advanceTime(-365 * DAY_MS);
    expect(await importAndListTitles()).toEqual([]);
  });

  it('does not prompt for photo access', async () => {
    context.services.photoLibrary.permission = 'undetermined';
    await importNewScreenshots(context);
    expect(context.services.photoLibrary.permission).toBe('undetermined');
  });

  it('continues after a transient failure and retries it on the next run', async () => {
    addNote('Paint', { isInCloud: true });
    addNote('Tiles');
    context.services.photoLibrary.downloadResult = 'failed';
    expect(await importAndListTitles()).toEqual(['Tiles']);

    context.services.photoLibrary.downloadResult = 'downloaded';
    expect(await importAndListTitles()).toEqual(['Paint', 'Tiles']);
    expect(takeLoggedOperations()).toEqual(['importAsset']);
  });

  it('does not retry a file that can never be imported', async () => {
    addNonImageAsset(context);
    await importNewScreenshots(context);
    expect(takeLoggedOperations()).toEqual(['importAsset']);

    await importNewScreenshots(context);
    expect(takeLoggedOperations()).toEqual([]);
  });

  it('imports a screenshot that reaches the library after a newer one', async () => {
    addNote('Tiles');
    await importNewScreenshots(context);
    addNote('Paint', { capturedAt: TEST_TIME.now + 1 });
    expect(await importAndListTitles()).toEqual(['Paint', 'Tiles']);
  });

  it('does not bring back a deleted screenshot', async () => {
    addNote('Paint');
    await importNewScreenshots(context);
    await deleteLeaves(context, [(await listStoredLeaves(context))[0].id]);
    expect(await importAndListTitles()).toEqual([]);
  });

  it('continues from the cursor of version 1 settings', async () => {
    addNote('Paint');
    const autoImportCursor = addNote('Tiles').capturedAt;
    context = await createTestContext(
      { ...PRO_SETTINGS, isAutoImportEnabled: true, autoImportCursor },
      context.services,
    );
    expect(await importAndListTitles()).toEqual(['Tiles']);
  });

  it('does not skip later screenshots after one dated in the future', async () => {
    addNote('Paint', { capturedAt: TEST_TIME.now + DAY_MS });
    await importNewScreenshots(context);
    addNote('Tiles');
    expect(await importAndListTitles()).toEqual(['Paint', 'Tiles']);
  });
});

describe('importNewScreenshots with a screenshot from before it was enabled', () => {
  beforeEach(async () => {
    addNote('Paint');
    context.services.clock.advanceTime(5 * MINUTE_MS);
    await setAutoImportEnabled(context, true);
  });

  it.each([-2 * MINUTE_MS, -7 * DAY_MS, 7 * DAY_MS])(
    'imports only the later screenshots after the clock moves by %i ms',
    async (offsetMs) => {
      context.services.clock.advanceTime(offsetMs);
      addNote('Tiles');
      expect(await importAndListTitles()).toEqual(['Tiles']);
    },
  );

  it('imports a screenshot taken days before the first run after a clock correction', async () => {
    context.services.clock.advanceTime(-7 * DAY_MS);
    addNote('Tiles');
    context.services.clock.advanceTime(3 * DAY_MS);
    expect(await importAndListTitles()).toEqual(['Tiles']);
  });

  it('imports a screenshot taken while the clock was behind once it has caught up', async () => {
    context.services.clock.advanceTime(-DAY_MS);
    await importNewScreenshots(context);
    addNote('Tiles');
    context.services.clock.advanceTime(2 * DAY_MS);
    expect(await importAndListTitles()).toEqual(['Tiles']);
  });

  it('skips an old screenshot that arrives while the clock is set back', async () => {
    context.services.clock.advanceTime(-DAY_MS);
    addNote('Grout', { capturedAt: TEST_TIME.now - 30 * DAY_MS });
    expect(await importAndListTitles()).toEqual([]);
  });

  it('skips an earlier screenshot that is dated in the future', async () => {
    addNote('Grout', { capturedAt: TEST_TIME.now + DAY_MS });
    await setAutoImportEnabled(context, true);
    context.services.clock.advanceTime(2 * DAY_MS);
    expect(await importAndListTitles()).toEqual([]);
  });
});

describe('importNewScreenshots and an open review', () => {
  it('keeps the edits of the review', async () => {
    addNote('Paint');
    const { screenshot, drafts, closeReview } = await openReview();
    await importNewScreenshots(context);
    await saveImport(context, screenshot, [{ ...drafts[0], title: 'Hall paint' }]);
    await closeReview();
    expect(await importAndListTitles()).toEqual(['Hall paint']);
  });

  it('imports a screenshot whose review was closed', async () => {
    addNote('Paint');
    await (await openReview()).closeReview();
    expect(await importAndListTitles()).toEqual(['Paint']);
  });

  it('skips a screenshot whose review was discarded', async () => {
    addNote('Paint');
    const { screenshot, closeReview } = await openReview();
    await discardImport(context, screenshot);
    await closeReview();
    expect(await importAndListTitles()).toEqual([]);
  });
});

describe('an automatic import with a stalled file call', () => {
  let resumeCall: () => void;

  beforeEach(async () => {
    addNote('Paint');
    resumeCall = stallNextCall(context.services.fileStore, 'getFileSize');
    void importNewScreenshots(context);
    await jest.advanceTimersByTimeAsync(0);
  });

  it('does not block a review', async () => {
    expect((await openReview()).drafts).toMatchObject([{ title: 'Paint' }]);
  });

  it('keeps the edits of a review when it resumes', async () => {
    const { screenshot, drafts, closeReview } = await openReview();
    resumeCall();
    await saveImport(context, screenshot, [{ ...drafts[0], title: 'Hall paint' }]);
    await closeReview();
    expect(await importAndListTitles()).toEqual(['Hall paint']);
  });

  it('is retried after its timeout', async () => {
    await jest.advanceTimersByTimeAsync(AUTOMATIC_IMPORT_TIMEOUT_MS);
    expect(await importAndListTitles()).toEqual(['Paint']);
    expect(takeLoggedOperations()).toEqual(['importAsset']);
  });
});

test('an automatic import skips a screenshot that was discarded during its recognition', async () => {
  addNote('Paint');
  jest.spyOn(context.services.imageAnalyzer, 'detectBarcodes').mockImplementationOnce(async () => {
    const { screenshot, closeReview } = await openReview();
    await discardImport(context, screenshot);
    await closeReview();
    return [];
  });

  expect(await importAndListTitles()).toEqual([]);
});
