import type { Leaf } from '@/domain/leaves/leaf';
import { createFields } from '@/domain/leaves/leaf-fields';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import {
  getTripGroupView,
  listActiveTripGroups,
  renameTripGroup,
  setLeafTripGroup,
} from '@/workflows/trips/trip-groups';

let context: TestContext;
let tripGroupId: string;
let outboundId: string;

async function addLeg(originName: string, destinationName: string, date: string): Promise<string> {
  const fields = {
    originName,
    destinationName,
    departAt: buildDate(date),
    bookingReference: 'K7Q2ZD',
  };
  return (await addLeaf(context, { kind: 'trip', title: `To ${destinationName}`, fields })).id;
}

async function listTitles(): Promise<string[]> {
  return (await getTripGroupView(context, tripGroupId)).leaves.map(({ title }) => title);
}

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  tripGroupId = await addLeg('Athens', 'London', '2027-03-20');
  outboundId = await addLeg('London', 'Athens', '2027-03-12');
});

test('legs are in departure order and include archived ones', async () => {
  context.services.clock.setTime('2027-03-18T12:00:00Z');

  expect(await listTitles()).toEqual(['To Athens', 'To London']);
});

test('a group is listed only while it has an active leg', async () => {
  expect(await listActiveTripGroups(context)).toMatchObject([{ id: tripGroupId }]);
  context.services.clock.setTime('2027-04-01T12:00:00Z');

  expect(await listActiveTripGroups(context)).toEqual([]);
});

test('a custom name replaces the derived one', async () => {
  await renameTripGroup(context, tripGroupId, 'Honeymoon');

  expect((await getTripGroupView(context, tripGroupId)).name).toBe('Honeymoon');
});

test('a blank name restores the derived one', async () => {
  await renameTripGroup(context, tripGroupId, 'Honeymoon');
  await renameTripGroup(context, tripGroupId, ' ');

  expect((await getTripGroupView(context, tripGroupId)).name).toBe('Trip to Athens');
});

test('an added event is on the timeline between the legs', async () => {
  const event = await addEvent(context, 'Dinner', '2027-03-14T20:00');

  await setLeafTripGroup(context, event.id, tripGroupId);

  expect(await listTitles()).toEqual(['To Athens', 'Dinner', 'To London']);
});

test('a stay follows the journey of its check-in day', async () => {
  const fields = { mode: 'stay', departAt: buildDate('2027-03-12') } as const;
  const stay = await addLeaf(context, { kind: 'trip', title: 'Hotel', fields });

  await setLeafTripGroup(context, stay.id, tripGroupId);

  expect(await listTitles()).toEqual(['To Athens', 'Hotel', 'To London']);
});

test('a removed place is not listed in its group', async () => {
  const place = await addLeaf(context, { kind: 'place' });
  await setLeafTripGroup(context, place.id, tripGroupId);

  await setLeafTripGroup(context, place.id, null);

  expect(await listTitles()).toEqual(['To Athens', 'To London']);
});

test('the leg that started a group can leave it', async () => {
  await setLeafTripGroup(context, tripGroupId, null);

  expect(await listTitles()).toEqual(['To Athens']);
});

test('the group keeps its name when the outbound leg is deleted', async () => {
  await deleteLeaves(context, [outboundId]);

  expect((await getTripGroupView(context, tripGroupId)).name).toBe('Trip to Athens');
});

test('adding a place is rejected on the free tier', async () => {
  const place = await addLeaf(context, { kind: 'place' });
  context.updateSettings({ isPro: false });

  await expect(setLeafTripGroup(context, place.id, tripGroupId)).rejects.toMatchObject({
    code: 'upgradeRequired',
  });
});

describe('a change of kind', () => {
  async function changeToNote(leafId: string): Promise<{ trip: Leaf; note: Leaf }> {
    const trip = await requireLeaf(context.database, leafId);
    const note: Leaf = { ...trip, kind: 'note', fields: createFields('note', {}) };
    await editLeaf(context, leafId, { original: trip, edited: note });
    return { trip, note };
  }

  test('removes a leg that becomes a note from the timeline', async () => {
    await changeToNote(outboundId);

    expect(await listTitles()).toEqual(['To London']);
  });

  test.each(['first', 'second'])('restores the %s leg when it is reversed', async (leg) => {
    const { trip, note } = await changeToNote(leg === 'first' ? tripGroupId : outboundId);

    await editLeaf(context, trip.id, { original: note, edited: trip });

    expect(await listTitles()).toEqual(['To Athens', 'To London']);
  });
});
