import { createMoney } from '@/domain/money';
import { getFreeAccessText } from '@/domain/presentation/leaf-status';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';

const flightFields = { flightNumber: 'BA 178', departAt: buildDate('2027-03-11T08:05') };

test.each<[string, LeafOptions]>([
  ['Tonight, 8:00 PM', { kind: 'event', fields: { start: buildDate('2027-03-10T20:00') } }],
  ['Thu, Mar 11', { kind: 'event', fields: { start: buildDate('2027-03-11') } }],
  [
    'Fri, Mar 19 – Sun, Mar 21',
    { kind: 'event', fields: { start: buildDate('2027-03-19'), end: buildDate('2027-03-21') } },
  ],
  [
    'Fri, Mar 12, 8:00 PM London time',
    { kind: 'event', fields: { start: buildDate('2027-03-12T20:00', 'Europe/London') } },
  ],
  ['BA 178 · Tomorrow, 8:05 AM', { kind: 'trip', fields: flightFields }],
  [
    'UPS · Fri, Mar 12',
    { kind: 'parcel', fields: { carrier: 'UPS', expectedDate: buildDate('2027-03-12') } },
  ],
  [
    '2 ingredients · 1 step',
    { kind: 'recipe', fields: { ingredients: ['Orzo', 'Lemon'], steps: ['Boil'] } },
  ],
  [
    '$18',
    {
      kind: 'product',
      fields: { price: createMoney(20, 'USD'), lastPrice: createMoney(18, 'USD') },
    },
  ],
  ['Wi-Fi', { kind: 'code', fields: { codeType: 'wifi', codeText: 'hunter22' } }],
  ['Thu, Mar 11, 7:30 PM', { kind: 'event', fields: { start: buildDate('2027-03-11T19:30') } }],
  [
    'Tue, Mar 16, 6:00 PM · Weekly',
    { kind: 'event', fields: { start: buildDate('2027-03-02T18:00'), repeatWeekdays: [2] } },
  ],
  [
    'Milk · Eggs',
    { kind: 'note', title: 'Shopping', fields: { text: 'Shopping\n- Milk\n\nEggs' } },
  ],
  [
    'Mon, Mar 15',
    { kind: 'note', fields: { text: 'Paid $90, owed $84', deadline: buildDate('2027-03-15') } },
  ],
  [
    '$84.20 · Mon, Mar 15',
    { kind: 'note', fields: { text: 'You owe $84.20.', deadline: buildDate('2027-03-15') } },
  ],
  ['Caught today', { kind: 'recipe' }],
  ['Caught 27 days ago', { kind: 'note', importedAt: TEST_TIME.now - 27 * DAY_MS }],
  ['Caught on Sat, Jan 9', { kind: 'note', importedAt: TEST_TIME.now - 60 * DAY_MS }],
])('getLeafSubtitle returns "%s"', (expected, options) => {
  expect(getLeafSubtitle(buildSummary(options), TEST_TIME)).toBe(expected);
});

test('the subtitle of a sensitive leaf has its date and none of its details', () => {
  const leaf = buildSummary({ kind: 'trip', fields: flightFields, isSensitive: true });
  expect(getLeafSubtitle(leaf, TEST_TIME)).toBe('Tomorrow, 8:05 AM');
});

test.each([
  [0, 'Locks tomorrow at 10:00 AM'],
  [DAY_MS - 1, 'Locks today at 10:00 AM'],
  [DAY_MS, 'Locked. Opens with Pro'],
])('%d ms after an import, the free access text is "%s"', (elapsedMs, expected) => {
  const time = { ...TEST_TIME, now: TEST_TIME.now + elapsedMs };
  expect(getFreeAccessText(buildSummary({ kind: 'note' }), time)).toBe(expected);
});
