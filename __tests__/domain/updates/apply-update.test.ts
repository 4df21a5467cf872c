import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { HOUR_MS } from '@/domain/time/duration';
import { applyUpdate, recordEdit, revertUpdate } from '@/domain/updates/apply-update';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const buildTrip = (fields: Partial<LeafFields<'trip'>>, hourOffset = 1) =>
  buildLeaf({
    kind: 'trip',
    fields,
    imagePath: `images/${hourOffset}.png`,
    importedAt: TEST_TIME.now + hourOffset * HOUR_MS,
  });

const updateLeaf = (target: Leaf, source: Leaf) => applyUpdate(target, source, source.importedAt);

function editLeaf(leaf: Leaf, fields: Partial<LeafFields<'trip'>>, hourOffset: number) {
  const edited = { ...leaf, fields: { ...leaf.fields, ...fields } } as Leaf;
  return recordEdit(leaf, edited, TEST_TIME.now + hourOffset * HOUR_MS);
}

const departAt = buildDate('2027-03-13T12:15', 'Europe/London');
const arriveAt = buildDate('2027-03-13T18:00', 'Europe/Athens');
const existing = buildTrip(
  { originCode: 'LHR', departAt, arriveAt, gate: 'B22', ticketImagePath: 'images/pass.png' },
  0,
);

describe('applyUpdate', () => {
  it('takes a newer value and erases nothing with blanks', () => {
    const { fields } = updateLeaf(existing, buildTrip({ gate: 'B31' }));

    expect(fields).toEqual({ ...existing.fields, gate: 'B31' });
  });

  it('only fills blanks from an older capture', () => {
    const { fields } = updateLeaf(existing, buildTrip({ gate: 'A1', seat: '22A' }, -1));

    expect(fields).toMatchObject({ gate: 'B22', seat: '22A' });
  });

  it('gives the same fields in either import order', () => {
    const [second, third] = [buildTrip({ gate: 'B31' }, 1), buildTrip({ seat: '9C' }, 2)];

    expect(updateLeaf(updateLeaf(existing, third), second).fields).toEqual(
      updateLeaf(updateLeaf(existing, second), third).fields,
    );
  });

  it.each([
    ['before', 1, 'C5'],
    ['after', 3, 'B31'],
  ])('gives a capture %s an edit the later value', (_order, hourOffset, gate) => {
    const edited = editLeaf(existing, { gate: 'C5' }, 2);

    expect(updateLeaf(edited, buildTrip({ gate: 'B31' }, hourOffset)).fields).toMatchObject({
      gate,
    });
  });

  it('keeps a name when the newer capture has a shorter form', () => {
    const destinationName = 'Bristol Temple Meads';

    const leaf = updateLeaf(
      buildTrip({ destinationName }, 0),
      buildTrip({ destinationName: 'Bristol' }),
    );

    expect(leaf.fields).toMatchObject({ destinationName });
  });

  it('keeps a departure time when the newer capture has only the date', () => {
    const { fields } = updateLeaf(existing, buildTrip({ departAt: buildDate('2027-03-13') }));

    expect(fields).toMatchObject({ departAt });
  });

  it('reads a departure without an airport in the zone of the known origin', () => {
    const { fields } = updateLeaf(existing, buildTrip({ departAt: buildDate('2027-03-13T14:15') }));

    expect(fields).toMatchObject({ departAt: { ...departAt, time: '14:15' } });
  });

  it('moves the arrival with a delayed departure', () => {
    const { fields } = updateLeaf(
      existing,
      buildTrip({ departAt: { ...departAt, time: '14:15' } }),
    );

    expect(fields).toMatchObject({ arriveAt: { ...arriveAt, time: '20:00' } });
  });

  it('renews free access', () => {
    expect(updateLeaf(existing, buildTrip({}, 30)).lastImportedAt).toBe(
      TEST_TIME.now + 30 * HOUR_MS,
    );
  });

  it('becomes sensitive when the new screenshot is', () => {
    expect(updateLeaf(existing, { ...buildTrip({}), isSensitive: true }).isSensitive).toBe(true);
  });
});

describe('revertUpdate', () => {
  const update = buildTrip({ gate: 'B31', seat: '22A' });
  const updated = updateLeaf(existing, update);

  it('restores the previous fields', () => {
    expect(revertUpdate(updated, update.imagePath, TEST_TIME.now).fields).toEqual(existing.fields);
  });

  it('keeps a value that was edited after the update', () => {
    const edited = editLeaf(updated, { gate: 'C5' }, 2);

    const { fields } = revertUpdate(edited, update.imagePath, TEST_TIME.now);

    expect(fields).toMatchObject({ gate: 'C5', seat: null });
  });
});
