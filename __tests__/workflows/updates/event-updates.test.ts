import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';

const DINNER = {
  start: buildDate('2027-03-12T18:00'),
  end: buildDate('2027-03-12T20:00'),
  venue: 'Lupa',
  coordinates: { latitude: 40.73, longitude: -74 },
};

async function updateDinner(fields: Partial<LeafFields<'event'>>) {
  const context = await createTestContext();
  const { id } = await addLeaf(context, { kind: 'event', fields: DINNER });
  return (await addLeaf(context, { kind: 'event', fields, targetLeafId: id })).fields;
}

describe('updating an event from a later screenshot', () => {
  it.each([
    ['2027-03-12T20:30', '2027-03-12T22:30'],
    ['2027-03-11T18:00', '2027-03-11T20:00'],
  ])('moves the end with a start of %s', async (start, expectedEnd) => {
    expect(await updateDinner({ start: buildDate(start) })).toMatchObject({
      end: buildDate(expectedEnd),
    });
  });

  it('takes a new day that has no time', async () => {
    const start = buildDate('2027-03-19');

    expect(await updateDinner({ start })).toMatchObject({ start });
  });

  it('keeps the time when only the same day is given', async () => {
    expect(await updateDinner({ start: buildDate('2027-03-12') })).toMatchObject(DINNER);
  });

  it.each([
    ['Carbone', null],
    ['Lupa Osteria', DINNER.coordinates],
  ])('for the venue %s has the coordinates %j', async (venue, coordinates) => {
    expect(await updateDinner({ venue })).toMatchObject({ coordinates });
  });
});
