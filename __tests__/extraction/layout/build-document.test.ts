import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

function buildFromText(text: string) {
  return buildDocument(createInputFromText(text));
}

describe('interface noise', () => {
  it('drops the status bar', () => {
    expect(buildFromText('@statusBar 9:41 | > 5G 82%\nHello').text).toBe('Hello');
  });

  it('keeps a time at the top of a cropped image', () => {
    const input = createInputFromText('@statusBar 7:30 PM\nHello', { height: 500 });
    expect(buildDocument(input).text).toBe('7:30 PM\nHello');
  });

  it('drops a tab bar', () => {
    const input = createInputFromText('Hello\n~ Home | ~ Search | ~ Profile', { height: 420 });
    expect(buildDocument(input).text).toBe('Hello');
  });

  it('drops a keyboard', () => {
    const input = createInputFromText(
      'Hello\nq | w | e | r | t | y | u | i | o | p\n123 | space | return',
      { height: 700 },
    );
    expect(buildDocument(input).text).toBe('Hello');
  });

  it('drops icons that were recognised as symbols', () => {
    expect(buildFromText('® | [J | Hello').text).toBe('Hello');
  });
});

describe('text', () => {
  it.each([
    ['Cafe\u0301', 'Café'],
    ['7\u20139\u202fpm', '7-9 pm'],
    ['| can\u2019t', "I can't"],
  ])('normalises %j to %j', (text, expectedText) => {
    const input = createInputFromText('Hello');
    expect(buildDocument({ ...input, lines: [{ ...input.lines[0], text }] }).text).toBe(
      expectedText,
    );
  });
});

describe('paragraphs', () => {
  it('joins a wrapped line', () => {
    expect(buildFromText('The quick brown fox jumps over the lazy\n+ dog').text).toBe(
      'The quick brown fox jumps over the lazy dog',
    );
  });

  it('keeps short stacked lines apart', () => {
    expect(buildFromText('Milk\n+ Eggs').text).toBe('Milk\nEggs');
  });

  it('reads a date across a line break', () => {
    expect(
      buildFromText('The annual general meeting is on 14\n+ March at 7pm').dates,
    ).toMatchObject([{ date: '2027-03-14', time: '19:00' }]);
  });
});

describe('chats', () => {
  const CHAT =
    '^ ~ Monday 9:02 AM\nfree tomorrow? | > ~ 9:03 AM\n> yes I am\n> ~ Delivered\niMessage';

  it('gives each message its side', () => {
    expect(buildFromText(CHAT).messages).toMatchObject([
      { side: 'incoming', paragraph: { text: 'free tomorrow?' } },
      { side: 'outgoing', paragraph: { text: 'yes I am' } },
    ]);
  });

  it('reads dates from the day of the separator, and omits timestamps', () => {
    expect(buildFromText(CHAT).dates).toMatchObject([{ text: 'tomorrow', date: '2027-03-02' }]);
  });

  it('does not take a "Message" button for a message field', () => {
    expect(buildFromText('# Corner Cafe\nCall | Message | Share').messages).toEqual([]);
  });
});
