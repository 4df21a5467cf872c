import { mapEditedValues } from '@/domain/editing/kind-change';
import { buildDate, buildDraft, type DraftOptions } from '@/test/leaf-builders';

const START = buildDate('2027-03-12T20:00');

/** Every field that `source` names counts as edited. */
function mapValues(source: DraftOptions, target: DraftOptions) {
  const editedFields = Object.keys(source.fields ?? {});
  return mapEditedValues({ ...buildDraft(source), editedFields }, buildDraft(target));
}

describe('mapEditedValues', () => {
  it.each([
    ['trip', { departAt: START, destinationName: 'Lupa' }],
    ['note', { deadline: START }],
    ['place', { address: 'Lupa' }],
    ['parcel', { expectedDate: buildDate('2027-03-12') }],
    ['recipe', {}],
  ] as const)('maps the start and venue of an event to a %s', (kind, expectedValues) => {
    expect(mapValues({ kind: 'event', fields: { start: START, venue: 'Lupa' } }, { kind })).toEqual(
      expectedValues,
    );
  });

  it('omits values that the user did not edit', () => {
    const source = {
      ...buildDraft({ kind: 'event', title: 'Dinner', fields: { start: START } }),
      editedFields: ['title'],
    };
    expect(mapEditedValues(source, buildDraft({ kind: 'note' }))).toEqual({ title: 'Dinner' });
  });

  it('prefers the field with the same name', () => {
    const fields = { venue: 'Lupa', address: '170 Thompson St' };
    expect(mapValues({ kind: 'event', fields }, { kind: 'place' })).toEqual({
      address: '170 Thompson St',
    });
  });

  it('does not replace the address of a place with a venue', () => {
    expect(
      mapValues(
        { kind: 'event', fields: { venue: 'Lupa' } },
        { kind: 'place', fields: { address: '170 Thompson St' } },
      ),
    ).toEqual({});
  });

  it('does not copy a value that an equivalent field already has', () => {
    expect(
      mapValues(
        { kind: 'place', fields: { address: 'Lupa' } },
        { kind: 'event', fields: { venue: 'Lupa' } },
      ),
    ).toEqual({});
  });

  it('keeps the time of the target when the source field has none', () => {
    const fields = { expectedDate: buildDate('2027-03-14') };
    expect(
      mapValues({ kind: 'parcel', fields }, { kind: 'event', fields: { start: START } }),
    ).toEqual({ start: buildDate('2027-03-14T20:00') });
  });
});
