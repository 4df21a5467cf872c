import { findLinks, getHostName } from '@/extraction/parsers/link-parser';

describe('findLinks', () => {
  it.each([
    ['See http://example.com/a?b=1.', 'http://example.com/a?b=1'],
    ['shop.example.co.uk/lamp', 'https://shop.example.co.uk/lamp'],
    ['HTTPS://EXAMPLE.COM/Lamp', 'https://example.com/Lamp'],
    ['example.com/lighting/des…', 'https://example.com'],
  ])('reads %j as %j', (text, expected) => {
    expect(findLinks(text)).toEqual([expected]);
  });

  it.each(['nora@example.com', 'ftp://example.com/a', 'notes.md', '4.5 stars'])(
    'finds no web link in %j',
    (text) => {
      expect(findLinks(text)).toEqual([]);
    },
  );
});

describe('getHostName', () => {
  it('omits the scheme, "www." and the path', () => {
    expect(getHostName('https://www.example.com/a?b=1')).toBe('example.com');
  });
});
