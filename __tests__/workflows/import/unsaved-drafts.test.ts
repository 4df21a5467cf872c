import type { Leaf } from '@/domain/leaves/leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import {
  EVENT_LINES,
  EVENT_LIST_LINES,
  ITINERARY_LINES,
  listStoredLeaves,
} from '@/test/import-fixtures';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { findUnsavedDrafts, saveAdditionalLeaves } from '@/workflows/import/unsaved-drafts';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { updateLeaf } from '@/workflows/leaves/write-leaf';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function importLines(lines: string[]) {
  await importScreenshot(context, addScreenshot(context.services, { lines }));
  return listStoredLeaves(context);
}

async function listOfferedDrafts({ id }: Leaf) {
  return (await findUnsavedDrafts(context, { leafId: id, contentHash: null }))?.drafts ?? [];
}

async function saveFirstOfferedDraft(leaf: Leaf) {
  const [draft] = await listOfferedDrafts(leaf);
  await saveAdditionalLeaves(context, { leafId: leaf.id, contentHash: null }, [draft]);
  return listStoredLeaves(context);
}

describe('event list imported without review', () => {
  it('is saved as one marked note', async () => {
    expect(await importLines(EVENT_LIST_LINES)).toMatchObject([
      { kind: 'note', uncertainFields: [{ fieldName: 'eventList' }] },
    ]);
  });

  it('offers each date that is not past', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    const expectedDates = ['2027-03-13', '2027-03-20', '2027-03-30'];
    expect(await listOfferedDrafts(note)).toMatchObject(
      expectedDates.map((date) => ({ fields: { start: { date } } })),
    );
  });

  it('is replaced by the chosen event', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    expect(await saveFirstOfferedDraft(note)).toMatchObject([
      { kind: 'event', imagePath: note.imagePath },
    ]);
  });

  it('stays without its mark when the user has edited it', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    await editLeaf(context, note.id, { original: note, edited: { ...note, title: 'Season' } });
    expect(await saveFirstOfferedDraft(note)).toMatchObject([
      { kind: 'event' },
      { title: 'Season', uncertainFields: [] },
    ]);
  });

  it('gives a second chosen date its own leaf', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    const [event] = await saveFirstOfferedDraft(note);
    expect(await saveFirstOfferedDraft(event)).toMatchObject([
      { fields: { start: { date: '2027-03-13' } } },
      { fields: { start: { date: '2027-03-20' } } },
    ]);
  });

  it('offers nothing while it is locked', async () => {
    const [note] = await importLines(EVENT_LIST_LINES);
    await updateLeaf(context, note.id, (leaf) => ({ ...leaf, isSensitive: true }));
    expect(await listOfferedDrafts(note)).toEqual([]);
  });
});

describe('stored screenshot', () => {
  it.each([
    ['one event', EVENT_LINES],
    ['two saved legs', ITINERARY_LINES],
  ])('with %s offers nothing', async (_description, lines) => {
    const [leaf] = await importLines(lines);
    expect(await listOfferedDrafts(leaf)).toEqual([]);
  });

  it('returns a deleted leg to its trip group without a booking reference', async () => {
    const [firstLeg, secondLeg] = await importLines(ITINERARY_LINES.slice(1));
    await deleteLeaves(context, [firstLeg.id]);
    expect(await saveFirstOfferedDraft(secondLeg)).toMatchObject([
      { fields: firstLeg.fields, tripGroupId: secondLeg.tripGroupId },
      { id: secondLeg.id },
    ]);
  });
});
