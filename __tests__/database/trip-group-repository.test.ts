import { findLastTrip } from '@/database/trip-group-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { writeLeaf } from '@/workflows/leaves/write-leaf';

const INTERVAL = { startAt: Date.parse('2027-03-12'), endAt: Date.parse('2027-03-20') };

let context: TestContext;

function addTrip(departAt: string): Promise<Leaf> {
  return addLeaf(context, { kind: 'trip', fields: { departAt: buildDate(departAt) } });
}

describe('findLastTrip', () => {
  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
  });

  test('returns the latest departure, not the latest import', async () => {
    const { id } = await addTrip('2027-03-18T09:00');
    await addTrip('2027-03-13T09:00');

    expect(await findLastTrip(context.database, INTERVAL)).toMatchObject({ id });
  });

  test('skips a cancelled trip', async () => {
    const { now } = TEST_TIME;
    const { id } = await addTrip('2027-03-13T09:00');
    const laterTrip = await addTrip('2027-03-18T09:00');
    await writeLeaf(context.database, { ...laterTrip, cancelledAt: INTERVAL.startAt }, now);

    expect(await findLastTrip(context.database, INTERVAL)).toMatchObject({ id });
  });

  test('returns null when no trip starts in the interval', async () => {
    await addTrip('2027-03-25T09:00');

    expect(await findLastTrip(context.database, INTERVAL)).toBeNull();
  });
});
