import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { findUpdateTarget } from '@/domain/updates/find-update-target';
import { buildDate, buildLeaf } from '@/test/leaf-builders';

const flightNumber = 'BA 178';

function isSameFlight(existing: Leaf, incoming: Leaf) {
  return findUpdateTarget([existing], incoming, 'certain') !== null;
}

describe('findUpdateTarget for one flight number', () => {
  const departAt = buildDate('2027-03-12T21:30');
  const existing = buildLeaf({
    kind: 'trip',
    fields: {
      flightNumber,
      departAt,
      originCode: 'JFK',
      destinationCode: 'LHR',
      passengerName: 'José A Smith',
    },
  });

  it.each<[string, Partial<LeafFields<'trip'>>, boolean]>([
    ['the same date without a time', { departAt: buildDate('2027-03-12') }, true],
    ['another date', { departAt: buildDate('2027-03-13') }, false],
    ['another origin', { departAt, originCode: 'BOS' }, false],
    ['another destination', { departAt, destinationCode: 'LGW' }, false],
    ['the same passenger in airline format', { departAt, passengerName: 'SMITH/JOSE MR' }, true],
    ['another passenger', { departAt, passengerName: 'Maria Smith' }, false],
    [
      'a passenger who shares only a middle initial',
      { departAt, passengerName: 'Anna Smith' },
      false,
    ],
  ])('compares %s', (_name, fields, expected) => {
    expect(
      isSameFlight(existing, buildLeaf({ kind: 'trip', fields: { flightNumber, ...fields } })),
    ).toBe(expected);
  });

  it.each([
    ['2027-03-13T00:00Z', true],
    ['2027-03-10T00:00Z', false],
  ])('compares an undated notice by its capture time %s', (captureTime, expected) => {
    const notice = buildLeaf({
      kind: 'trip',
      fields: { flightNumber },
      capturedAt: Date.parse(captureTime),
    });

    expect(isSameFlight(existing, notice)).toBe(expected);
  });

  it('matches a notice whose date was assumed from a capture on the evening before', () => {
    const notice = buildLeaf({
      kind: 'trip',
      fields: { flightNumber, departAt: buildDate('2027-03-11') },
      uncertainFields: [{ fieldName: 'departAt', sourceText: null, alternatives: [] }],
      capturedAt: Date.parse('2027-03-12T03:00Z'),
    });

    expect(isSameFlight(existing, notice)).toBe(true);
  });
});
