import {
  selectBulkProgress,
  selectBulkResults,
  type BulkSource,
} from '@/database/bulk-import-repository';
import { PICKER_CACHE_URI } from '@/dev/fakes/fake-file-store';
import { DAY_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, restartContext, type TestContext } from '@/test/create-test-context';
import {
  addNonImageAsset,
  EVENT_LINES,
  GATE_CHANGE_LINES,
  ITINERARY_LINES,
  listStoredLeaves,
} from '@/test/import-fixtures';
import { buildDate, buildDraft, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';
import { takeLoggedOperations } from '@/test/test-logger';
import {
  MAX_ATTEMPT_COUNT,
  resumeBulkImport,
  runBulkImport,
  startBulkImport,
  stopBulkImport,
} from '@/workflows/import/bulk-import';
import { saveWithoutReview } from '@/workflows/import/import-screenshot';
import { prepareImport, type PendingImport } from '@/workflows/import/prepare-import';
import { BATCH_NOTIFICATION_INTERVAL_MS } from '@/workflows/import/run-batch';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { refreshInputs } from '@/workflows/refresh-inputs';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function addAsset(lines: string[], capturedAt = TEST_TIME.now): BulkSource {
  return { ...addScreenshot(context.services, { lines, capturedAt }), uri: null };
}

/** Returns three sources, oldest first. */
function addNotes(): BulkSource[] {
  return ['Oldest idea', 'Middle idea', 'Newest idea'].map((text, index) =>
    addAsset([text], TEST_TIME.now - (3 - index) * DAY_MS),
  );
}

async function importSources(sources: BulkSource[]) {
  await startBulkImport(context, sources);
  await runBulkImport(context);
  return selectBulkResults(context.database);
}

function runDuringNextRecognition(task: () => unknown): void {
  jest.spyOn(context.services.imageAnalyzer, 'detectBarcodes').mockImplementationOnce(async () => {
    await task();
    return [];
  });
}

/** Starts `task`, which never gets past reading its next file, and then starts a new process. */
async function crashDuring(task: () => unknown): Promise<void> {
  await new Promise<void>((resolve) => {
    jest.spyOn(context.services.fileStore, 'readBytes').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    task();
  });
  context = await restartContext(context);
}

describe('a bulk import', () => {
  it('counts duplicates', async () => {
    const sources = addNotes();
    await importSources(sources.slice(1));
    expect(await importSources(sources)).toMatchObject({ savedCount: 1, duplicateCount: 2 });
  });

  it('records a failure and continues', async () => {
    expect(await importSources([...addNotes(), addNonImageAsset(context)])).toMatchObject({
      savedCount: 3,
      failures: [{ code: 'unsupportedFile' }],
    });
    expect(takeLoggedOperations()).toEqual(['importBulkItem']);
  });

  it('merges an undated gate change with the older confirmation of its flight', async () => {
    await importSources([
      addAsset(ITINERARY_LINES),
      addAsset(GATE_CHANGE_LINES, TEST_TIME.now + 2 * DAY_MS),
    ]);
    expect(await listStoredLeaves(context)).toMatchObject([
      { title: 'New York to London', fields: { gate: 'B31' } },
      { title: 'London to Athens' },
    ]);
  });

  it.each([
    ['a plain note', true, ['Such a good dog']],
    ['an event', false, EVENT_LINES],
    ['a sensitive note', false, ['Password: hunter2-x9']],
  ])('marks %s as an unreviewed note: %s', async (_name, isUnreviewedNote, lines) => {
    await importSources([addAsset(lines)]);
    expect(await listActiveSummaries(context)).toMatchObject([{ isUnreviewedNote }]);
  });

  it.each<[string, DraftOptions]>([
    ['a passed deadline', { kind: 'note', fields: { deadline: buildDate('2027-03-01') } }],
    [
      'an old weekly event without a last date',
      { kind: 'event', fields: { start: buildDate('2026-11-02T18:00'), repeatWeekdays: [1] } },
    ],
  ])('archives %s at once', async (_name, options) => {
    const source = addScreenshot(context.services, {
      lines: [],
      capturedAt: TEST_TIME.now - 130 * DAY_MS,
    });
    const preparation = (await prepareImport(context, source)) as PendingImport;
    const result = await saveWithoutReview(
      context,
      { ...preparation, drafts: [buildDraft(options)] },
      { isBulk: true },
    );
    expect(result).toMatchObject({ leaves: [{ isArchived: true }] });
  });

  it.each([
    [0, 2],
    [BATCH_NOTIFICATION_INTERVAL_MS, 3],
  ])('that takes %i ms reports %i data changes', async (durationMs, expectedCount) => {
    const notifyDataChanged = jest.spyOn(context, 'notifyDataChanged');
    runDuringNextRecognition(() => context.services.clock.advanceTime(durationMs));
    await importSources(addNotes());
    expect(notifyDataChanged).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['storageFull', () => (context.services.fileStore.availableBytes = 0), ['importBulkItem']],
    ['accessMissing', () => (context.services.photoLibrary.permission = 'denied'), []],
  ])(
    'stops with every item pending for the reason %s',
    async (expectedReason, injectFailure, expectedLog) => {
      injectFailure();
      await importSources(addNotes());
      expect(context.getSettings().bulkImportStopReason).toBe(expectedReason);
      expect(await selectBulkProgress(context.database)).toEqual({
        processedCount: 0,
        totalCount: 3,
      });
      expect(takeLoggedOperations()).toEqual(expectedLog);
    },
  );
});

describe('a bulk import that is stopped during its first screenshot', () => {
  beforeEach(async () => {
    runDuringNextRecognition(() => stopBulkImport(context));
    await importSources(addNotes());
  });

  it('has imported only the newest, also after a restart', async () => {
    await refreshInputs(await restartContext(context));
    expect(await listStoredLeaves(context)).toMatchObject([{ title: 'Newest idea' }]);
  });

  it('imports the rest when it is resumed', async () => {
    resumeBulkImport(context);
    await runBulkImport(context);
    expect(await listStoredLeaves(context)).toHaveLength(3);
  });

  it('is replaced by a new one', async () => {
    await importSources([addAsset(['Paint'])]);
    expect(await listStoredLeaves(context)).toHaveLength(2);
  });
});

describe('a bulk import whose process ends', () => {
  it('continues at the next launch', async () => {
    await crashDuring(() => startBulkImport(context, addNotes()));
    await refreshInputs(context);
    expect(await listStoredLeaves(context)).toHaveLength(3);
  });

  it("still has the picker's copies at the next launch", async () => {
    const { fileStore } = context.services;
    const uri = `${PICKER_CACHE_URI}copy`;
    fileStore.writeFile(
      uri,
      fileStore.readFile(addScreenshot(context.services, { lines: ['Paint'] }).uri),
    );
    await crashDuring(() => startBulkImport(context, [{ uri, assetId: null, capturedAt: null }]));
    await refreshInputs(context);
    expect(await listStoredLeaves(context)).toHaveLength(1);
  });

  it('skips an image that ends the process every time', async () => {
    await crashDuring(() => startBulkImport(context, addNotes()));
    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await crashDuring(() => runBulkImport(context));
    }
    await runBulkImport(context);
    expect(await listStoredLeaves(context)).toHaveLength(2);
    expect(takeLoggedOperations()).toEqual(['importBulkItem']);
  });
});
