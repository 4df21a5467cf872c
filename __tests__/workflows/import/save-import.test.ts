import { listBranches } from '@/database/branch-repository';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { buildDate } from '@/test/leaf-builders';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { getTripGroupView, renameTripGroup, setLeafTripGroup } from '@/workflows/trips/trip-groups';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const addFlight = (fields: Partial<LeafFields<'trip'>>, isTicket = false) =>
  addLeaf(context, {
    kind: 'trip',
    fields: { flightNumber: 'BA 178', departAt: buildDate('2027-03-12T21:30'), ...fields },
    isTicket,
  });

describe('saveImport', () => {
  it('updates the leaf of the same flight', async () => {
    const { id } = await addFlight({ gate: 'B22' });

    const leaf = await addFlight({ flightNumber: 'ba178', gate: 'B31' });

    expect(leaf).toMatchObject({ id, fields: { gate: 'B31' } });
  });

  it('uses a later boarding pass as the ticket image', async () => {
    const confirmation = await addFlight({});

    const { fields } = await addFlight({}, true);

    expect(fields).toMatchObject({ ticketImagePath: expect.stringMatching(/^images\//) });
    expect(fields).not.toMatchObject({ ticketImagePath: confirmation.imagePath });
  });

  it('groups legs that share a booking reference', async () => {
    const outbound = await addFlight({ bookingReference: 'K7Q2ZD' });

    const inbound = await addFlight({ flightNumber: 'BA 179', bookingReference: 'K7Q2ZD' });

    expect(inbound.tripGroupId).toBe(outbound.id);
  });

  it('joins the groups of legs that were imported before their confirmation', async () => {
    const { id: tripGroupId } = await addFlight({}, true);
    await addFlight({ flightNumber: 'BA 632', departAt: buildDate('2027-03-13T12:15') }, true);

    await importScreenshot(context, addScreenshot(context.services, { lines: ITINERARY_LINES }));

    expect(await listStoredLeaves(context)).toMatchObject([{ tripGroupId }, { tripGroupId }]);
  });

  it('keeps the name and places of a group that joins another', async () => {
    context.updateSettings(PRO_SETTINGS);
    await addFlight({});
    const { id } = await addFlight({ flightNumber: 'BA 179', bookingReference: 'K7Q2ZD' });
    const place = await addLeaf(context, { kind: 'place' });
    await setLeafTripGroup(context, place.id, id);
    await renameTripGroup(context, id, 'Easter');

    const { tripGroupId } = await addFlight({ bookingReference: 'K7Q2ZD' });

    expect(await getTripGroupView(context, tripGroupId!)).toMatchObject({
      name: 'Easter',
      leaves: [{ kind: 'trip' }, { kind: 'trip' }, { id: place.id }],
    });
  });

  it('gives unrelated trips their own groups', async () => {
    const first = await addFlight({});

    const second = await addFlight({ flightNumber: 'AA 100' });

    expect(second.tripGroupId).not.toBe(first.tripGroupId);
  });

  it('marks the other legs sensitive when a confirmation updates a sensitive leg', async () => {
    const fields = { flightNumber: 'BA 178', departAt: buildDate('2027-03-12T21:30') };
    await addLeaf(context, { kind: 'trip', fields, isSensitive: true });

    await importScreenshot(context, addScreenshot(context.services, { lines: ITINERARY_LINES }));

    const leaves = await listStoredLeaves(context);
    expect(leaves.length).toBeGreaterThan(1);
    expect(leaves.filter(({ isSensitive }) => !isSensitive)).toEqual([]);
  });

  it.each([
    [4, []],
    [5, ['Recipes']],
  ])('after %i recipes has the branches %j', async (leafCount, expectedNames) => {
    for (let index = 0; index < leafCount; index += 1) await addLeaf(context, { kind: 'recipe' });

    const branches = await listBranches(context.database);

    expect(branches.map(({ name }) => name)).toEqual(expectedNames);
  });
});
