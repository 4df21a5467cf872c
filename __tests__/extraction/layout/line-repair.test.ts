import { joinLineFragments, normalizeText, removeIcons } from '@/extraction/layout/line-repair';

const CHARACTER_WIDTH = 0.02;

function createBox(text: string, left = 0) {
  return { text, left, right: left + text.length * CHARACTER_WIDTH, top: 0, bottom: 0.04 };
}

describe('normalizeText', () => {
  it.each([
    ['Sat13 March', 'Sat 13 March'],
    ['Jun 19at5:45 PM', 'Jun 19 at 5:45 PM'],
    ['3/9/27,10:25 PM', '3/9/27, 10:25 PM'],
    ['Lunch at1?', 'Lunch at 1?'],
  ])('restores the lost space in %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it.each(['Use code FRIDAY20', 'Booking 4ON7TO', '$1,299'])('does not split %j', (text) => {
    expect(normalizeText(text)).toBe(text);
  });
});

describe('removeIcons', () => {
  it.each(['© Elm Hall', 'Q Elm Hall', '[J Elm Hall', 'Elm Hall >'])(
    'removes the icon from %j',
    (text) => {
      expect(removeIcons(createBox(text)).text).toBe('Elm Hall');
    },
  );

  it.each(['Q & A', '[ ] 2 eggs', '@ 7pm'])('keeps %j', (text) => {
    expect(removeIcons(createBox(text)).text).toBe(text);
  });
});

describe('joinLineFragments', () => {
  it('joins cells that are one space apart', () => {
    expect(joinLineFragments([createBox('Elm'), createBox('Hall', 0.07)])).toMatchObject([
      { text: 'Elm Hall' },
    ]);
  });

  it('keeps columns separate', () => {
    expect(joinLineFragments([createBox('Gate'), createBox('Seat', 0.2)])).toHaveLength(2);
  });
});
