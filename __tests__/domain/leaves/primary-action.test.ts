import { getPrimaryAction } from '@/domain/leaves/primary-action';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';

const WEB_URL = 'https://shop.example/item?id=1';

test.each<[string, LeafOptions]>([
  ['Add to calendar', { kind: 'event', fields: { start: buildDate('2027-03-12') } }],
  ['Add a date', { kind: 'event' }],
  ['Open in maps', { kind: 'place' }],
  ['Open store page', { kind: 'product', fields: { storeUrl: WEB_URL } }],
  ['Track parcel', { kind: 'parcel', fields: { trackingUrl: WEB_URL } }],
  ['Read', { kind: 'article', fields: { url: WEB_URL } }],
  ['Add link', { kind: 'article' }],
  ['Start cooking', { kind: 'recipe', fields: { steps: ['Boil'] } }],
  ['Add steps', { kind: 'recipe' }],
  ['Copy', { kind: 'code', fields: { codeText: 'SAVE10' } }],
  ['Copy', { kind: 'note', fields: { text: 'Milk' } }],
])('the action is "%s" for %j', (expectedLabel, options) => {
  expect(getPrimaryAction(buildLeaf(options), TEST_TIME.now).label).toBe(expectedLabel);
});

test('a trip changes from the calendar to the ticket at the instant it becomes due', () => {
  const leaf = buildLeaf({
    kind: 'trip',
    fields: { departAt: buildDate('2027-03-12T12:00', 'UTC') },
  });
  const dueWindowStartAt = Date.parse('2027-03-12T12:00:00Z') - DAY_MS;

  expect(getPrimaryAction(leaf, dueWindowStartAt - 1).type).toBe('calendar');
  expect(getPrimaryAction(leaf, dueWindowStartAt).type).toBe('ticket');
});

test.each([
  'tel:5550100',
  'javascript:alert(1)//https://a.example',
  'nableaf://import',
  'https://',
])('the link %s does not open', (url) => {
  const leaf = buildLeaf({ kind: 'article', fields: { url } });

  expect(getPrimaryAction(leaf, TEST_TIME.now).label).toBe('Add link');
});
