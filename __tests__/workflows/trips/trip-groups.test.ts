import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import {
  getTripGroupView,
  listActiveTripGroups,
  renameTripGroup,
  setPlaceTripGroup,
} from '@/workflows/trips/trip-groups';

let context: TestContext;
let tripGroupId: string;

async function addLeg(originName: string, destinationName: string, date: string): Promise<string> {
  const fields = {
    originName,
    destinationName,
    departAt: buildDate(date),
    bookingReference: 'K7Q2ZD',
  };
  return (await addLeaf(context, { kind: 'trip', title: `To ${destinationName}`, fields })).id;
}

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  tripGroupId = await addLeg('Athens', 'London', '2027-03-20');
  await addLeg('London', 'Athens', '2027-03-12');
});

test('legs are in departure order and include archived ones', async () => {
  context.services.clock.setTime('2027-03-18T12:00:00Z');
  const { legs } = await getTripGroupView(context, tripGroupId);

  expect(legs.map(({ title }) => title)).toEqual(['To Athens', 'To London']);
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

test('an added place is listed in its group', async () => {
  const place = await addLeaf(context, { kind: 'place' });
  await setPlaceTripGroup(context, place.id, tripGroupId);
  expect((await getTripGroupView(context, tripGroupId)).places).toMatchObject([{ id: place.id }]);
});

test('a removed place is not listed in its group', async () => {
  const place = await addLeaf(context, { kind: 'place' });
  await setPlaceTripGroup(context, place.id, tripGroupId);
  await setPlaceTripGroup(context, place.id, null);

  expect((await getTripGroupView(context, tripGroupId)).places).toEqual([]);
});

test('adding a place is rejected on the free tier', async () => {
  const place = await addLeaf(context, { kind: 'place' });
  context.updateSettings({ isPro: false });

  await expect(setPlaceTripGroup(context, place.id, tripGroupId)).rejects.toMatchObject({
    code: 'upgradeRequired',
  });
});
