import { splitMatchingLine } from '@/domain/search/matching-line';

describe('splitMatchingLine', () => {
  it('marks a matched word with its punctuation', () => {
    expect(splitMatchingLine({ text: 'Total $1,249.00', matchedWords: ['1249'] })).toEqual([
      { text: 'Total ', isMatch: false },
      { text: '$1,249.00', isMatch: true },
    ]);
  });

  it('shortens a long start before the first match', () => {
    const text = 'Leave the spare key with Jo if the plumber is late';

    const segments = splitMatchingLine({ text, matchedWords: ['plumber'] });

    expect(segments.map((segment) => segment.text).join('')).toBe(
      '…with Jo if the plumber is late',
    );
  });
});
