import { applyEdit } from '@/domain/leaves/leaf-edit';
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
});
