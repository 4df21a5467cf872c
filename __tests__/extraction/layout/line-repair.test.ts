import { joinLineFragments, normalizeText, removeIcons } from '@/extraction/layout/line-repair';

const CHARACTER_WIDTH = 0.02;

function createBox(text: string, left = 0) {
  return { text, left, right: left + text.length * CHARACTER_WIDTH, top: 0, bottom: 0.04 };
}

describe('normalizeText', () => {
  it.each([
    ['7：30  PM', '7:30 PM'],
    ['May 3–5', 'May 3-5'],
  ])('writes %j with plain characters', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it('repairs a capital I in a label, but not in its value', () => {
    expect(normalizeText('WIFl: ABCl23')).toBe('WIFI: ABCl23');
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
