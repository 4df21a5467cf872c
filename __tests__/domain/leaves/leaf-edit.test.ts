import { applyEdit } from '@/domain/leaves/leaf-edit';
import { listRevisions } from '@/domain/updates/apply-update';
import { resolveRevisions } from '@/domain/updates/resolve-revisions';
import { buildDate, buildDraft, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const EDITED_AT = TEST_TIME.now + 1000;

describe('applyEdit', () => {
  const trip = buildLeaf({ kind: 'trip', fields: { gate: 'B22' } });
  const seatEdit = {
    original: trip,
    edited: buildDraft({ kind: 'trip', fields: { gate: 'B22', seat: '9C' } }),
  };

  it('returns the same leaf for an unchanged form', () => {
    expect(applyEdit(trip, { original: trip, edited: { ...trip } }, EDITED_AT)).toBe(trip);
  });

  it('records the edited fields', () => {
    expect(applyEdit(trip, seatEdit, EDITED_AT).editedFields).toEqual(['seat']);
  });

  it('renews lastOpenedAt', () => {
    expect(applyEdit(trip, seatEdit, EDITED_AT).lastOpenedAt).toBe(EDITED_AT);
  });

  it('keeps an update that arrived while the form was open', () => {
    const updatedTrip = buildLeaf({ kind: 'trip', fields: { gate: 'B31' } });

    const { fields } = applyEdit(updatedTrip, seatEdit, EDITED_AT);

    expect(fields).toMatchObject({ gate: 'B31', seat: '9C' });
  });

  it('clears the uncertainty of an edited field', () => {
    const uncertainFields = [{ fieldName: 'start', sourceText: null, alternatives: [] }];
    const event = buildLeaf({ kind: 'event', uncertainFields });
    const fields = { start: buildDate('2027-03-12') };
    const edited = buildDraft({ kind: 'event', fields, uncertainFields });

    expect(applyEdit(event, { original: event, edited }, EDITED_AT).uncertainFields).toEqual([]);
  });

  it('marks the leaf sensitive when a card number is entered', () => {
    const note = buildLeaf({ kind: 'note' });
    const edited = buildDraft({ kind: 'note', fields: { text: '4111 1111 1111 1111' } });

    expect(applyEdit(note, { original: note, edited }, EDITED_AT).isSensitive).toBe(true);
  });

  it('replaces every field when the kind changes', () => {
    const edited = buildDraft({ kind: 'note', fields: { text: 'Gate B22' } });

    const { fields } = applyEdit(trip, { original: trip, edited }, EDITED_AT);

    expect(fields).toEqual({ text: 'Gate B22', deadline: null });
  });

  it('keeps the content of the former kind', () => {
    const editedTrip = applyEdit(trip, seatEdit, EDITED_AT);
    const edit = { original: editedTrip, edited: buildDraft({ kind: 'note' }) };

    expect(applyEdit(editedTrip, edit, EDITED_AT).otherKindContents).toMatchObject([
      { kind: 'trip', fields: { seat: '9C' }, editedFields: ['seat'] },
    ]);
  });

  it('keeps no former content of the current kind', () => {
    const note = applyEdit(
      trip,
      { original: trip, edited: buildDraft({ kind: 'note' }) },
      EDITED_AT,
    );

    const { otherKindContents } = applyEdit(note, { original: note, edited: trip }, EDITED_AT);

    expect(otherKindContents).toMatchObject([{ kind: 'note' }]);
  });

  it('keeps a cancellation in the revisions when the kind changes', () => {
    const event = { ...buildLeaf({ kind: 'event' }), cancelledAt: TEST_TIME.now };
    const edited = buildDraft({ kind: 'trip' });

    const leaf = applyEdit(event, { original: event, edited }, EDITED_AT);

    expect(resolveRevisions(listRevisions(leaf)).isCancelled).toBe(true);
  });
});

describe('map pin', () => {
  const coordinates = { latitude: 40.7, longitude: -74 };
  const newCoordinates = { latitude: 51.5, longitude: -0.1 };

  it.each([
    [{ venue: 'Carbone' }, null],
    [{ address: '181 Thompson St' }, null],
    [{ venue: 'Carbone', coordinates: newCoordinates }, newCoordinates],
    [{ travelMinutes: 20 }, coordinates],
  ])('after the change %j is %j', (changes, expectedCoordinates) => {
    const fields = { venue: 'Lupa', coordinates };
    const event = buildLeaf({ kind: 'event', fields });
    const edited = buildDraft({ kind: 'event', fields: { ...fields, ...changes } });

    expect(applyEdit(event, { original: event, edited }, EDITED_AT).fields).toMatchObject({
      coordinates: expectedCoordinates,
    });
  });
});
