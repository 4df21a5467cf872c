import {
  createLexicon,
  createPhrasePattern,
  findCategories,
  tokenizeText,
} from '@/extraction/lexicon/lexicon';

const LEXICON = createLexicon({
  purchase: 'add to cart/bag',
  container: 'bag(s)',
  stay: '# night(s)',
  venue: 'cafe',
});

describe('tokenizeText', () => {
  it('separates letters from digits', () => {
    expect(tokenizeText('APR3 7pm').map(({ word }) => word)).toEqual(['apr', '3', '7', 'pm']);
  });

  it('keeps the printed offsets of a word whose accents it removes', () => {
    expect(tokenizeText('· März')).toMatchObject([{ word: 'marz', index: 2, endIndex: 6 }]);
  });
});

describe('findCategories', () => {
  it.each([
    ['an alternative word', 'Add to cart', 'purchase'],
    ['an optional ending', 'Two bags', 'container'],
    ['any number', '12 nights', 'stay'],
    ['an accented word', 'CAFÉ', 'venue'],
    ['a phrase without its spaces', 'AddtoCart', 'purchase'],
    ['only the longest of overlapping phrases', 'Add to bag', 'purchase'],
  ])('finds %s', (_, text, category) => {
    expect([...findCategories(LEXICON, tokenizeText(text))]).toEqual([category]);
  });
});

describe('createPhrasePattern', () => {
  it('prefers the longer phrase', () => {
    expect(createPhrasePattern('quiz, quiz night').exec('Pub Quiz Night')?.[0]).toBe('Quiz Night');
  });

  it('does not match part of a word', () => {
    expect(createPhrasePattern('art').test('party')).toBe(false);
  });
});
