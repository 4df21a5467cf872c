import { createDatabase } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { createTestServices } from '@/test/create-test-services';
import { collectFailureOutcomes, FAILURE_MODES, runWithFailure } from '@/test/failure-injection';
import { buildDate } from '@/test/leaf-builders';
import {
  addPickedFile,
  createBackupBytes,
  listDocumentPaths,
  readLeavesWithHashes,
} from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { deleteOriginals } from '@/workflows/cleanup/photo-cleanup';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import {
  deleteLeaves,
  finalizeExpiredDeletions,
  undoDeletion,
} from '@/workflows/leaves/delete-leaf';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

const NO_LEAF = { gates: [], fileCount: 0, searchEntryCount: 0 };
const ORIGINAL_LEAF = { gates: ['B22'], fileCount: 2, searchEntryCount: 1 };
const UPDATED_LEAF = { gates: ['B31'], fileCount: 4, searchEntryCount: 1 };

const addFlight = (context: TestContext, gate: string) =>
  addLeaf(context, {
    kind: 'trip',
    fields: { flightNumber: 'BA 178', departAt: buildDate('2027-06-12T21:30'), gate },
  });

async function createContextWithFlight() {
  const context = await createTestContext(PRO_SETTINGS);
  await addFlight(context, 'B22');
  return context;
}

/** Returns the distinct states in order. Rejects when a leaf has lost one of its files. */
async function listDistinctStates(contexts: TestContext[]) {
  const states = new Set<string>();
  for (const context of contexts) {
    const leaves = await readLeavesWithHashes(context);
    const gates = leaves.map(({ leaf }) => (leaf.kind === 'trip' ? leaf.fields.gate : null));
    const searchEntries = await context.database.selectRows('SELECT rowid FROM leaf_search');
    const fileCount = listDocumentPaths(context).length;
    states.add(JSON.stringify({ gates, fileCount, searchEntryCount: searchEntries.length }));
  }
  return [...states].map((state) => JSON.parse(state));
}

function deleteAllOriginals(context: TestContext) {
  // The original of an upcoming trip is never deleted.
  context.services.clock.setTime('2027-07-01T00:00:00Z');
  const assetIds = context.services.photoLibrary.assets.map(({ id }) => id);
  return deleteOriginals(context, assetIds);
}

function listDistinctOriginalCounts(contexts: TestContext[]) {
  return [...new Set(contexts.map(({ services }) => services.photoLibrary.assets.length))];
}

describe.each(FAILURE_MODES)('after an injected %s at any step', (mode) => {
  it('an import gives a whole leaf or none', async () => {
    const lines = ['Flight BA 178', 'JFK to LHR', '12 June 2027 21:30', 'Gate B22'];

    const outcomes = await collectFailureOutcomes(mode, createTestContext, (context) =>
      importScreenshot(context, addScreenshot(context.services, { lines })),
    );

    expect(await listDistinctStates(outcomes)).toEqual([NO_LEAF, ORIGINAL_LEAF]);
  });

  it('a trip update applies completely or not at all', async () => {
    const outcomes = await collectFailureOutcomes(mode, createContextWithFlight, (context) =>
      addFlight(context, 'B31'),
    );

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF, UPDATED_LEAF]);
  });

  it('a deletion keeps the whole leaf or nothing of it', async () => {
    const outcomes = await collectFailureOutcomes(
      mode,
      createContextWithFlight,
      async (context) => {
        await deleteLeaves(context, [(await listActiveSummaries(context))[0].id]);
        context.services.clock.advanceTime(60_000);
        await finalizeExpiredDeletions(context);
      },
    );

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF, NO_LEAF]);
  });

  it('an undone deletion keeps the whole leaf or nothing of it', async () => {
    const outcomes = await collectFailureOutcomes(
      mode,
      createContextWithFlight,
      async (context) => {
        const [{ id }] = await listActiveSummaries(context);
        await deleteLeaves(context, [id]);
        await undoDeletion(context, [id]);
      },
    );

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF, NO_LEAF]);
  });

  it('a backup restore gives a whole leaf or none', async () => {
    const source = await createContextWithFlight();
    await addFlight(source, 'B31');
    const bytes = await createBackupBytes(source);

    const outcomes = await collectFailureOutcomes(mode, createTestContext, (context) =>
      restoreBackup(context, addPickedFile(context, bytes), () => {}),
    );

    expect(await listDistinctStates(outcomes)).toEqual([NO_LEAF, UPDATED_LEAF]);
  });

  it('a backup and its restore over the same leaves change nothing', async () => {
    const outcomes = await collectFailureOutcomes(mode, createContextWithFlight, async (context) =>
      restoreBackup(context, addPickedFile(context, await createBackupBytes(context)), () => {}),
    );

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF]);
  });

  it('a photo clean-up keeps the whole leaf', async () => {
    const outcomes = await collectFailureOutcomes(
      mode,
      createContextWithFlight,
      deleteAllOriginals,
    );

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF]);
    expect(listDistinctOriginalCounts(outcomes)).toEqual([1, 0]);
  });

  it('a photo clean-up keeps an original whose copy is damaged', async () => {
    const outcomes = await collectFailureOutcomes(mode, createContextWithFlight, (context) => {
      const [imagePath] = listDocumentPaths(context);
      context.services.fileStore.writeDocument(imagePath, new Uint8Array(100));
      return deleteAllOriginals(context);
    });

    expect(listDistinctOriginalCounts(outcomes)).toEqual([1]);
  });

  it('a migration completes at the next start-up', async () => {
    const outcomes: TestContext[] = [];
    let hasFailed = true;
    while (hasFailed) {
      const services = createTestServices();
      const failure = { mode, failingIndex: outcomes.length };
      hasFailed = await runWithFailure({ services }, failure, () =>
        openDatabase(createDatabase(services.sqlConnection, services.logger)),
      );
      const context = await createTestContext({}, services);
      await addFlight(context, 'B22');
      outcomes.push(context);
    }

    expect(await listDistinctStates(outcomes)).toEqual([ORIGINAL_LEAF]);
  });
});
