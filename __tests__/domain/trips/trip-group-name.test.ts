import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { deriveTripGroupName } from '@/domain/trips/trip-group-name';
import { buildDate, buildSummary } from '@/test/leaf-builders';

function buildLeg(originName: string, destinationName: string, date: string): LeafSummary {
  return buildSummary({
    kind: 'trip',
    fields: { originName, destinationName, departAt: buildDate(date) },
  });
}

const OUTBOUND_LEGS = [
  buildLeg('New York', 'London', '2027-03-12'),
  buildLeg('London', 'Athens', '2027-03-13'),
];

test('a one-way journey is named after its final destination', () => {
  expect(deriveTripGroupName(OUTBOUND_LEGS)).toBe('Trip to Athens');
});

test('a round trip is named after its longest stopover', () => {
  const returnLegs = [
    buildLeg('Athens', 'Paris', '2027-03-20'),
    buildLeg('Paris', 'New York', '2027-03-20'),
  ];

  expect(deriveTripGroupName([...OUTBOUND_LEGS, ...returnLegs])).toBe('Trip to Athens');
});

test('a stay alone is named after its property', () => {
  const stay = buildSummary({
    kind: 'trip',
    fields: { mode: 'stay', providerName: 'Hotel Plaka' },
  });

  expect(deriveTripGroupName([stay])).toBe('Stay at Hotel Plaka');
});

test('a sensitive leg does not reveal its destination', () => {
  const leg = buildSummary({
    kind: 'trip',
    isSensitive: true,
    fields: { destinationName: 'Zurich' },
  });

  expect(deriveTripGroupName([leg])).toBe('Your trip');
});
