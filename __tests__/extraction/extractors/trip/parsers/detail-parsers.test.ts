import { DETAIL_QUERIES } from '@/extraction/extractors/trip/parsers/detail-parsers';

describe('parseValue', () => {
  it.each([
    ['gate', 'b22', 'B22'],
    ['gate', 'A 7', 'A7'],
    ['gate', '42B, boarding soon', '42B'],
    ['gate', 'closes 20:10', null],
    ['gate', '20:10', null],
    ['gate', 'N/A', null],
    ['gate', '30 minutes before', null],
    ['seat', '07F', '7F'],
    ['seat', '17 C', '17C'],
    ['seat', 'l2A', '12A'],
    ['seat', '3OC', '30C'],
    ['seat', '31A, 31B', '31A'],
    ['seat', 'not selected', null],
    ['seat', '12 Mar', null],
    ['terminal', 'T5', '5'],
    ['terminal', '2E', '2E'],
    ['terminal', 'B, Gate 4', 'B'],
    ['terminal', 'NORTH', 'North'],
    ['terminal', 'N/A', null],
    ['terminal', 'information', null],
  ] as const)('reads the %s %j as %s', (name, text, expected) => {
    expect(DETAIL_QUERIES[name].parseValue(text)).toBe(expected);
  });
});

describe('parseSentence', () => {
  it.each([
    'Your gate has changed from B22 to B31.',
    'BA178 has moved from gate B22 to gate B31',
    'Gate B22 is closed. New gate: B31',
    'The gate was B22 and is now B31',
    'Now departing from Gate B31 (was B22)',
    'Gate B22 → B31',
  ])('reads the new gate in %j', (text) => {
    expect(DETAIL_QUERIES.gate.parseSentence(text)).toBe('B31');
  });

  it.each(['Gate B22. Departure changed to 22:45', 'Gate B22. Your seat has changed to 14C'])(
    'finds no new gate in %j',
    (text) => {
      expect(DETAIL_QUERIES.gate.parseSentence(text)).toBeNull();
    },
  );
});
