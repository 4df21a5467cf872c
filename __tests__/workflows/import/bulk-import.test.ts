import { DAY_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import {
  addNonImageAsset,
  EVENT_LINES,
  GATE_CHANGE_LINES,
  ITINERARY_LINES,
  listStoredLeaves,
} from '@/test/import-fixtures';
import { TEST_TIME } from '@/test/leaf-builders';
import { takeLoggedOperations } from '@/test/test-logger';
import { importInBulk } from '@/workflows/import/bulk-import';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Returns three sources, oldest first. */
function addNotes() {
  return ['Oldest idea', 'Middle idea', 'Newest idea'].map((text, index) =>
    addScreenshot(context.services, { lines: [text], capturedAt: TEST_TIME.now - DAY_MS + index }),
  );
}

describe('importInBulk', () => {
  it('imports only the newest screenshot when cancelled during the first', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const summary = await importInBulk(context, addNotes(), options);

    expect(summary).toMatchObject({ createdCount: 1, remainingCount: 2 });
    expect(await listStoredLeaves(context)).toMatchObject([{ title: 'Newest idea' }]);
  });

  it('skips duplicates', async () => {
    const sources = addNotes();
    await importInBulk(context, sources.slice(1));

    expect(await importInBulk(context, sources)).toMatchObject({
      createdCount: 1,
      duplicateCount: 2,
    });
  });

  it('records a failure and continues', async () => {
    expect(await importInBulk(context, [...addNotes(), addNonImageAsset(context)])).toMatchObject({
      createdCount: 3,
      failures: [{ code: 'unsupportedFile', sourceIndex: 3 }],
    });
    expect(takeLoggedOperations()).toEqual(['importInBulk']);
  });

  it('stops when storage is full', async () => {
    context.services.fileStore.availableBytes = 0;

    expect(await importInBulk(context, addNotes())).toMatchObject({
      isStorageFull: true,
      remainingCount: 3,
      failures: [],
    });
    expect(takeLoggedOperations()).toEqual(['importInBulk']);
  });

  it('merges an undated gate change with the older confirmation of its flight', async () => {
    const capturedAt = TEST_TIME.now + 2 * DAY_MS;
    await importInBulk(context, [
      addScreenshot(context.services, { lines: ITINERARY_LINES }),
      addScreenshot(context.services, { lines: GATE_CHANGE_LINES, capturedAt }),
    ]);

    expect(await listStoredLeaves(context)).toMatchObject([
      { title: 'New York to London', fields: { gate: 'B31' } },
      { title: 'London to Athens' },
    ]);
  });

  it('counts a past event as archived', async () => {
    const capturedAt = TEST_TIME.now - 14 * DAY_MS;
    const source = addScreenshot(context.services, { lines: EVENT_LINES, capturedAt });

    expect(await importInBulk(context, [source])).toMatchObject({ archivedCount: 1 });
  });

  it('reports a data change once for the whole batch', async () => {
    const notifyDataChanged = jest.spyOn(context, 'notifyDataChanged');

    await importInBulk(context, addNotes());

    expect(notifyDataChanged).toHaveBeenCalledTimes(1);
  });
});
