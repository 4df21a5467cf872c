import fc from 'fast-check';

import { splitTextLinks } from '@/workflows/leaf-actions/text-links';

function listActions(text: string) {
  return splitTextLinks(text, 'en-US').flatMap(({ action }) => action ?? []);
}

it('finds each link and phone number in order', () => {
  const text = 'Call (212) 555-0134 or +44 20 7946 0958.\nPay at example.com/bill.';

  expect(listActions(text)).toMatchObject([
    { phoneNumber: '(212) 555-0134' },
    { phoneNumber: '+44 20 7946 0958' },
    { url: 'https://example.com/bill' },
  ]);
});

it.each(['Order 2125550134', 'nableaf://import', 'notes.md', 'Total 1,204.50 on 03/15/2027'])(
  'finds nothing in "%s"',
  (text) => expect(listActions(text)).toEqual([]),
);

it('keeps every character', () => {
  const part = fc.oneof(fc.string(), fc.constantFrom('212-555-0134', 'example.com', ' ', '\n'));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const segments = splitTextLinks(parts.join(''), 'en-US');
      expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
  );
});
