import { buildDocument } from '@/extraction/layout/build-document';
import { findTitle, formatTitle } from '@/extraction/layout/title';
import { createInputFromText } from '@/test/screen-text';

function findTitleOfText(text: string) {
  return findTitle(buildDocument(createInputFromText(text)));
}

describe('findTitle', () => {
  it('prefers the largest text', () => {
    expect(findTitleOfText('My garden\n# Planting plan\nTomatoes by the wall')).toBe(
      'Planting plan',
    );
  });

  it.each(['Back', '9:41', 'Friday 5 March', 'www.example.com'])(
    'skips the heading "%s"',
    (heading) => {
      expect(findTitleOfText(`# ${heading}\nPlanting plan\nTomatoes`)).toBe('Planting plan');
    },
  );

  it('returns null when no line has a word', () => {
    expect(findTitleOfText('12 34')).toBeNull();
  });
});

describe('formatTitle', () => {
  it('removes surrounding symbols', () => {
    expect(formatTitle('‹ Planting plan ·')).toBe('Planting plan');
  });

  it('shortens a long title at a word boundary', () => {
    expect(formatTitle('tomatoes '.repeat(20))).toBe(`${'tomatoes '.repeat(8).trim()}…`);
  });
});
