import { formatTitle } from '@/extraction/layout/title';

describe('formatTitle', () => {
  it('removes surrounding symbols', () => {
    expect(formatTitle('‹ Planting plan ·')).toBe('Planting plan');
  });

  it('shortens a long title at a word boundary', () => {
    expect(formatTitle('tomatoes '.repeat(20))).toBe(`${'tomatoes '.repeat(8).trim()}…`);
  });
});
