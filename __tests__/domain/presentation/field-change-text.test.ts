import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { listChangeTexts } from '@/domain/presentation/field-change-text';
import { applyUpdate } from '@/domain/updates/apply-update';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

type TripFields = Partial<LeafFields<'trip'>>;

function describeUpdate(existing: TripFields, incoming: TripFields) {
  const previous = buildLeaf({ kind: 'trip', fields: existing });
  const leaf = applyUpdate(previous, buildLeaf({ kind: 'trip', fields: incoming }), TEST_TIME.now);
  return listChangeTexts(previous, leaf, { ...TEST_TIME, locale: 'en-GB' });
}

describe('listChangeTexts', () => {
  it('lists replaced values before added ones', () => {
    expect(describeUpdate({ seat: '22A' }, { gate: 'B31', seat: '3C' })).toEqual([
      'Seat 22A → 3C',
      'Gate B31',
    ]);
  });

  it('uses the labels of the trip’s mode', () => {
    expect(describeUpdate({ mode: 'train', gate: '4' }, { gate: '9' })).toEqual(['Platform 4 → 9']);
  });

  it.each([
    ['2027-03-10T22:15', 'Departs 21:30 → 22:15'],
    ['2027-03-11T10:15', 'Departs Tonight, 21:30 → Tomorrow, 10:15'],
  ])('describes a departure moved to %s as "%s"', (departure, expectedText) => {
    const existing = { departAt: buildDate('2027-03-10T21:30') };
    expect(describeUpdate(existing, { departAt: buildDate(departure) })).toEqual([expectedText]);
  });

  it('omits the day of a boarding time added on the departure day', () => {
    const existing = { departAt: buildDate('2027-03-12T21:30') };
    const incoming = { boardingAt: buildDate('2027-03-12T20:45') };
    expect(describeUpdate(existing, incoming)).toEqual(['Boards 20:45']);
  });

  it('names the zone of an arrival after the destination', () => {
    const incoming = { arriveAt: buildDate('2027-03-12T20:45', 'America/Chicago') };
    expect(describeUpdate({ destinationName: 'Austin' }, incoming)).toEqual([
      'Lands Fri 12 Mar, 20:45 Austin time',
    ]);
  });

  it('does not show the path of a ticket image', () => {
    expect(describeUpdate({}, { ticketImagePath: 'images/a.png' })).toEqual(['Ticket added']);
  });
});
