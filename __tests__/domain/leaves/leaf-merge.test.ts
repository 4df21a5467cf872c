import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { mergeLeaf, revertLastUpdate } from '@/domain/leaves/leaf-merge';
import { HOUR_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const buildTrip = (fields: Partial<LeafFields<'trip'>>, hourOffset = 1) =>
  buildLeaf({ kind: 'trip', fields, importedAt: TEST_TIME.now + hourOffset * HOUR_MS });

const departAt = buildDate('2027-03-13T12:15', 'Europe/London');
const arriveAt = buildDate('2027-03-13T18:00', 'Europe/Athens');
const existing = buildTrip(
  { originCode: 'LHR', departAt, arriveAt, gate: 'B22', ticketImagePath: 'images/pass.png' },
  0,
);

describe('mergeLeaf', () => {
  it('takes a newer value and erases nothing with blanks', () => {
    const { fields } = mergeLeaf(existing, buildTrip({ gate: 'B31' }));

    expect(fields).toEqual({ ...existing.fields, gate: 'B31' });
  });

  it('records what changed', () => {
    expect(mergeLeaf(existing, buildTrip({ gate: 'B31' })).lastUpdate?.changes).toEqual([
      { fieldName: 'gate', previousValue: 'B22', value: 'B31' },
    ]);
  });

  it('only fills blanks from an older capture', () => {
    const { fields } = mergeLeaf(existing, buildTrip({ gate: 'A1', seat: '22A' }, -1));

    expect(fields).toMatchObject({ gate: 'B22', seat: '22A' });
  });

  it('gives the same fields in either import order', () => {
    const [second, third] = [buildTrip({ gate: 'B31' }, 1), buildTrip({ seat: '9C' }, 2)];

    expect(mergeLeaf(mergeLeaf(existing, third), second).fields).toEqual(
      mergeLeaf(mergeLeaf(existing, second), third).fields,
    );
  });

  it('keeps a value that the user edited', () => {
    const merged = mergeLeaf({ ...existing, editedFields: ['gate'] }, buildTrip({ gate: 'B31' }));

    expect(merged.fields).toMatchObject({ gate: 'B22' });
  });

  it('keeps a departure time when the newer capture has only the date', () => {
    const { fields } = mergeLeaf(existing, buildTrip({ departAt: buildDate('2027-03-13') }));

    expect(fields).toMatchObject({ departAt });
  });

  it('reads a departure without an airport in the zone of the known origin', () => {
    const { fields } = mergeLeaf(existing, buildTrip({ departAt: buildDate('2027-03-13T14:15') }));

    expect(fields).toMatchObject({ departAt: { ...departAt, time: '14:15' } });
  });

  it('moves the arrival with a delayed departure', () => {
    const { fields } = mergeLeaf(existing, buildTrip({ departAt: { ...departAt, time: '14:15' } }));

    expect(fields).toMatchObject({ arriveAt: { ...arriveAt, time: '20:00' } });
  });

  it('renews free access', () => {
    expect(mergeLeaf(existing, buildTrip({}, 30)).lastImportedAt).toBe(
      TEST_TIME.now + 30 * HOUR_MS,
    );
  });

  it('becomes sensitive when the new screenshot is', () => {
    expect(mergeLeaf(existing, { ...buildTrip({}), isSensitive: true }).isSensitive).toBe(true);
  });
});

describe('revertLastUpdate', () => {
  it('restores the previous fields', () => {
    const merged = mergeLeaf(existing, buildTrip({ gate: 'B31', seat: '22A' }));

    expect(revertLastUpdate(merged).fields).toEqual(existing.fields);
  });

  it('keeps a value that was edited after the update', () => {
    const { lastUpdate } = mergeLeaf(existing, buildTrip({ gate: 'B31' }));

    const { fields } = revertLastUpdate({ ...buildTrip({ gate: 'C5' }), lastUpdate });

    expect(fields).toMatchObject({ gate: 'C5' });
  });
});
