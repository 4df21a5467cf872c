import { listBranches } from '@/database/branch-repository';
import { findTripGroup } from '@/database/trip-group-repository';
import type { LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import {
  EVENT_LINES,
  EVENT_LIST_LINES,
  ITINERARY_LINES,
  listStoredLeaves,
} from '@/test/import-fixtures';
import { buildDate, buildDraft } from '@/test/leaf-builders';
import {
  createBackupBytes,
  listDocumentPaths,
  readStoredData,
  restoreBytes,
} from '@/test/stored-data';
import { createBranch, moveLeaf } from '@/workflows/branch-commands';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { updateLeaf } from '@/workflows/leaves/write-leaf';
import { renameTripGroup, setLeafTripGroup } from '@/workflows/trips/trip-groups';

const NOTE_LINES = ['Buy two tins of white paint'];

let source: TestContext;
let target: TestContext;

beforeEach(async () => {
  source = await createTestContext(PRO_SETTINGS);
  target = await createTestContext(PRO_SETTINGS);
  target.services.clock.advanceTime(HOUR_MS);
});

const PHONES = [
  ['source', () => source],
  ['target', () => target],
] as const;

async function restoreToTarget(): Promise<Leaf[]> {
  await restoreBytes(target, await createBackupBytes(source));
  return listStoredLeaves(target);
}

async function importOnBothPhones(lines: string[]) {
  const asset = addScreenshot(source.services, { lines });
  await importScreenshot(source, asset);
  const bytes = source.services.fileStore.readFile(asset.uri);
  await importScreenshot(target, target.services.photoLibrary.addAsset(bytes));
}

async function editFirstLeaf(context: TestContext, { title, ...fields }: Record<string, string>) {
  const [original] = await listStoredLeaves(context);
  const edited = {
    ...original,
    title: title ?? original.title,
    fields: { ...original.fields, ...fields },
  };
  context.services.clock.advanceTime(1000);
  await editLeaf(context, original.id, { original, edited: edited as LeafContent });
}

async function markFirstLeafSensitive(context: TestContext) {
  const [{ id }] = await listStoredLeaves(context);
  await updateLeaf(context, id, (leaf) => ({ ...leaf, isSensitive: true, visibleLabel: 'Plan' }));
}

function addFlight(context: TestContext, fields: object = {}) {
  const flight = { flightNumber: 'BA 178', departAt: buildDate('2027-03-12T21:30') };
  return addLeaf(context, { kind: 'trip', fields: { ...flight, ...fields } });
}

const listGroupIds = (leaves: Leaf[]) => [...new Set(leaves.map((leaf) => leaf.tripGroupId))];

it('adds leaves to the custom branch that has the same name', async () => {
  const note = await addLeaf(source, { kind: 'note' });
  await moveLeaf(source, note.id, (await createBranch(source, 'Documents')).id);
  const branch = await createBranch(target, 'documents');

  expect(await restoreToTarget()).toMatchObject([{ branchId: branch.id }]);
  expect(await listBranches(target.database)).toEqual([branch]);
});

it('restores a branch that has no leaves', async () => {
  const branch = await createBranch(source, 'Documents');

  await restoreToTarget();

  expect(await listBranches(target.database)).toEqual([branch]);
});

describe('a screenshot that both phones imported', () => {
  it.each([[NOTE_LINES], [ITINERARY_LINES], [EVENT_LIST_LINES]])(
    'adds no leaf and no file: %#',
    async (lines) => {
      await importOnBothPhones(lines);
      const expectedLeaves = (await listStoredLeaves(target)).map(({ id, fields }) => ({
        id,
        fields,
      }));
      const expectedPaths = listDocumentPaths(target);

      expect(await restoreToTarget()).toMatchObject(expectedLeaves);
      expect(listDocumentPaths(target)).toEqual(expectedPaths);
    },
  );

  it.each(PHONES)('gives the copy that was edited on the %s', async (_name, getPhone) => {
    await importOnBothPhones(EVENT_LINES);
    await editFirstLeaf(getPhone(), { title: 'Birthday' });

    await restoreToTarget();

    expect((await readStoredData(target)).leaves).toMatchObject([{ leaf: { title: 'Birthday' } }]);
  });

  it('gives the copy whose kind was changed', async () => {
    await importOnBothPhones(EVENT_LINES);
    const [original] = await listStoredLeaves(source);
    await editLeaf(source, original.id, { original, edited: buildDraft({ kind: 'place' }) });

    expect(await restoreToTarget()).toMatchObject([{ kind: 'place' }]);
  });

  it('keeps both copies when they were edited differently', async () => {
    await importOnBothPhones(EVENT_LINES);
    await editFirstLeaf(source, { title: 'Birthday' });
    await editFirstLeaf(target, { title: 'Party' });

    expect((await restoreToTarget()).map(({ title }) => title).sort()).toEqual([
      'Birthday',
      'Party',
    ]);
  });

  it('gives one leaf when an edited copy is restored twice', async () => {
    await importOnBothPhones(EVENT_LINES);
    await editFirstLeaf(source, { title: 'Birthday' });
    await restoreToTarget();

    expect(await restoreToTarget()).toMatchObject([{ title: 'Birthday' }]);
  });

  it.each(PHONES)('is sensitive when its copy on the %s is', async (_name, getPhone) => {
    await importOnBothPhones(NOTE_LINES);
    await markFirstLeafSensitive(getPhone());

    expect(await restoreToTarget()).toMatchObject([{ isSensitive: true, visibleLabel: 'Plan' }]);
  });

  it('takes the branch of its copy', async () => {
    await importOnBothPhones(NOTE_LINES);
    const { id: branchId } = await createBranch(source, 'House');
    await moveLeaf(source, (await listStoredLeaves(source))[0].id, branchId);

    expect(await restoreToTarget()).toMatchObject([{ branchId }]);
  });

  it('gives both legs when each phone deleted another one', async () => {
    await importOnBothPhones(ITINERARY_LINES);
    await deleteLeaves(source, [(await listStoredLeaves(source))[0].id]);
    await deleteLeaves(target, [(await listStoredLeaves(target))[1].id]);

    expect(await restoreToTarget()).toHaveLength(2);
  });
});

describe('a flight that each phone imported from another screenshot', () => {
  it('gives one leaf with the newest values of both', async () => {
    await addFlight(source, { gate: 'B22', seat: '14A' });
    await addFlight(target, { gate: 'B31' });

    expect(await restoreToTarget()).toMatchObject([{ fields: { gate: 'B31', seat: '14A' } }]);
  });

  it('keeps an edit over the later screenshot', async () => {
    await addFlight(source, { gate: 'B22' });
    await editFirstLeaf(source, { gate: 'B23', title: 'Home' });
    await addFlight(target, { gate: 'B22' });

    expect(await restoreToTarget()).toMatchObject([{ title: 'Home', fields: { gate: 'B23' } }]);
  });

  it('is unchanged by a second restore', async () => {
    await addFlight(source, { gate: 'B22' });
    await editFirstLeaf(source, { title: 'Home' });
    await addFlight(target, { gate: 'B31' });
    const expectedLeaves = await restoreToTarget();

    expect(await restoreToTarget()).toEqual(expectedLeaves);
  });

  it('keeps the leaves of two passengers', async () => {
    await addFlight(source, { passengerName: 'Ana Silva', seat: '14A' });
    await addFlight(target, { passengerName: 'Tom Okafor', seat: '14B' });

    expect(await restoreToTarget()).toHaveLength(2);
  });

  it('joins the groups of both phones under the stored name', async () => {
    await importScreenshot(source, addScreenshot(source.services, { lines: ITINERARY_LINES }));
    const groupId = (await listStoredLeaves(source))[0].tripGroupId!;
    await renameTripGroup(source, groupId, 'Greece');
    const { tripGroupId } = await addFlight(target);
    await setLeafTripGroup(target, (await addLeaf(target, { kind: 'place' })).id, tripGroupId);

    const leaves = await restoreToTarget();

    expect(leaves).toHaveLength(3);
    expect(listGroupIds(leaves)).toEqual([groupId]);
    expect(await findTripGroup(target.database, groupId)).toMatchObject({ name: 'Greece' });
  });
});

it('combines the edits that two phones made to a leaf after an earlier restore', async () => {
  await addFlight(source);
  await restoreToTarget();
  await editFirstLeaf(source, { gate: 'B23' });
  await editFirstLeaf(target, { seat: '14A' });

  expect(await restoreToTarget()).toMatchObject([{ fields: { gate: 'B23', seat: '14A' } }]);
});

it('keeps the later of two edits when an older backup is restored', async () => {
  await addFlight(source);
  await editFirstLeaf(source, { title: 'Home' });
  const bytes = await createBackupBytes(source);
  await editFirstLeaf(source, { title: 'Going home' });

  await restoreBytes(source, bytes);

  expect(await listStoredLeaves(source)).toMatchObject([{ title: 'Going home' }]);
});
