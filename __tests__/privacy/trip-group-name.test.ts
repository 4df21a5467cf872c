import { findTripGroup } from '@/database/trip-group-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { addScreenshot } from '@/test/add-screenshot';
import {
  createTestContext,
  PRO_SETTINGS,
  restartContext,
  type TestContext,
} from '@/test/create-test-context';
import { ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { listActiveTripGroups, renameTripGroup } from '@/workflows/trips/trip-groups';

let context: TestContext;
let legs: Leaf[];

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  await importScreenshot(context, addScreenshot(context.services, { lines: ITINERARY_LINES }));
  legs = await listStoredLeaves(context);
});

describe('the group of a leg that becomes sensitive', () => {
  const markFirstLegSensitive = () =>
    setLeafPrivacy(context, legs[0].id, { isSensitive: true, visibleLabel: null });

  it('loses the derived name that it kept when the other leg was deleted', async () => {
    await deleteLeaves(context, [legs[1].id]);

    await markFirstLegSensitive();

    expect(await listActiveTripGroups(context)).toMatchObject([{ name: 'Your trip' }]);
  });

  it('keeps the name that the user gave it', async () => {
    await renameTripGroup(context, legs[0].tripGroupId!, 'Athens with Ana');

    await markFirstLegSensitive();

    expect(await listActiveTripGroups(context)).toMatchObject([{ name: 'Athens with Ana' }]);
  });
});

it('a group whose leaves were all deleted is removed at the next launch', async () => {
  await renameTripGroup(context, legs[0].tripGroupId!, 'Athens with Ana');
  await deleteLeaves(
    context,
    legs.map(({ id }) => id),
  );

  const { database } = await restartContext(context);

  expect(await findTripGroup(database, legs[0].tripGroupId!)).toBeNull();
});
