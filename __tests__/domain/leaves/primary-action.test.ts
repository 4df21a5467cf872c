import { getPrimaryAction, listLeafActions, type LeafAction } from '@/domain/leaves/primary-action';
import { getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';

const WEB_URL = 'https://shop.example/item?id=1';
const start = buildDate('2027-03-12T12:00');
const START_AT = getStartTimestamp(start);

function getLabel(options: LeafOptions, now = TEST_TIME.now) {
  return getPrimaryAction(buildSummary(options), now)?.label;
}

test.each<[string, LeafOptions]>([
  ['Add to calendar', { kind: 'event', fields: { start } }],
  ['Copy details', { kind: 'event', fields: { start }, calendarEntryStartAt: START_AT }],
  ['Copy details', { kind: 'trip', fields: { departAt: start }, cancelledAt: TEST_TIME.now }],
  ['Add a date', { kind: 'event' }],
  ['Open in maps', { kind: 'place' }],
  ['Open store page', { kind: 'product', fields: { storeUrl: WEB_URL } }],
  ['Track parcel', { kind: 'parcel', fields: { trackingUrl: WEB_URL } }],
  ['Read', { kind: 'article', fields: { url: WEB_URL } }],
  ['Search for this', { kind: 'article' }],
  ['Start cooking', { kind: 'recipe', fields: { steps: ['Boil'] } }],
  ['Add steps', { kind: 'recipe' }],
  ['Copy', { kind: 'code', fields: { codeText: 'SAVE10' } }],
  ['Copy', { kind: 'note', fields: { text: 'Milk' } }],
  ['Done', { kind: 'note', fields: { deadline: start } }],
  ['Copy', { kind: 'note', fields: { text: 'Pay', deadline: start }, completedAt: 0 }],
])('the action is "%s" for %j', (expectedLabel, options) => {
  expect(getLabel(options)).toBe(expectedLabel);
});

test.each<[string, number, LeafOptions]>([
  ['Show ticket', DAY_MS, { kind: 'trip', fields: { departAt: start } }],
  [
    'Directions',
    DAY_MS,
    { kind: 'trip', fields: { mode: 'stay', departAt: start, address: '4 Rua Nova' } },
  ],
  ['Directions', HOUR_MS, { kind: 'event', fields: { start, venue: 'Lupa' } }],
  ['Join', HOUR_MS, { kind: 'event', fields: { start, venue: 'Zoom', meetingUrl: WEB_URL } }],
  ['Show ticket', HOUR_MS, { kind: 'event', fields: { start, venue: 'Apollo' }, isTicket: true }],
])('"%s" replaces the calendar %i ms before the start', (expectedLabel, leadTimeMs, options) => {
  expect(getLabel(options, START_AT - leadTimeMs - 1)).toBe('Add to calendar');
  expect(getLabel(options, START_AT - leadTimeMs)).toBe(expectedLabel);
});

test('an online event without a link has no directions', () => {
  const leaf = buildSummary({ kind: 'event', fields: { start, venue: 'Zoom' } });

  expect(listLeafActions(leaf, START_AT).map(({ type }) => type)).toEqual(['calendar']);
});

test('a note offers its link, then its phone number, then a copy', () => {
  const leaf = buildSummary({ kind: 'note', fields: { text: 'Plumber' } });
  const textLinkActions: LeafAction[] = [
    { type: 'call', label: 'Call', phoneNumber: '212 555 0134' },
    { type: 'link', label: 'Open link', url: WEB_URL },
  ];

  const actions = listLeafActions(leaf, TEST_TIME.now, textLinkActions);

  expect(actions.map(({ label }) => label)).toEqual(['Open link', 'Call', 'Copy']);
});

test('a redacted leaf has no action', () => {
  expect(getLabel({ kind: 'place', isSensitive: true })).toBeUndefined();
});

test.each([
  'tel:5550100',
  'javascript:alert(1)//https://a.example',
  'nableaf://import',
  'https://',
])('the link %s does not open', (url) => {
  expect(getLabel({ kind: 'article', fields: { url } })).toBe('Search for this');
});
