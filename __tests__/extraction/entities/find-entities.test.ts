import { findLabelledTexts } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { findNames } from '@/extraction/entities/names';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

const createDocument = (text: string) => buildDocument(createInputFromText(text));

describe('findEntities', () => {
  it.each([
    ['amounts', 'Only $12.50 each', '$12.50'],
    ['addresses', 'Elm Hall, 8 Mill Road', '8 Mill Road'],
    ['links', 'See example.com/fair today', 'example.com/fair'],
    ['phoneNumbers', 'Call (503) 555-0142', '(503) 555-0142'],
    ['codes', 'Quote HQ7T2M at the desk', 'HQ7T2M'],
  ] as const)('finds %s', (type, text, expectedText) => {
    expect(createDocument(text)[type]).toMatchObject([{ text: expectedText }]);
  });

  it.each([
    ['stacked', '^ SAT\n^ # 17\n^ APRIL\n^ 2027'],
    ['in columns', '^ SATURDAY | ^ # 17 | ^ APRIL'],
    ['in another language', '^ # 17\n^ AVRIL'],
  ])('joins the parts of a date that is %s', (_, text) => {
    expect(createDocument(text).dates).toMatchObject([{ date: '2027-04-17' }]);
  });

  it('joins an hour with the "PM" under it', () => {
    expect(createDocument('^ # 6\n^ PM').dates).toMatchObject([{ time: '18:00' }]);
  });

  it("omits a lock screen's clock and date", () => {
    expect(createDocument('^ Wednesday, March 3\n^ # 12:00').dates).toEqual([]);
  });
});

describe('the label of an entity', () => {
  it.each([
    ['before it', 'Doors open at 7pm'],
    ['in the cell to its left', 'Doors | 7pm'],
    ['over it', '~ DOORS | ~ SHOW\n7pm | 8pm'],
  ])('can be %s', (_, text) => {
    expect(hasLabel(createDocument(text).dates[0], 'entry')).toBe(true);
  });

  it('is not that of the value before it', () => {
    expect(createDocument('Doors 7pm / 8pm').dates[1].label).toBeNull();
  });
});

describe('findLabelledTexts', () => {
  it.each(['Venue: Elm Hall', 'Venue\nElm Hall'])('reads %j', (text) => {
    expect(findLabelledTexts(createDocument(text), 'venue')).toMatchObject([{ text: 'Elm Hall' }]);
  });
});

describe('findNames', () => {
  it('finds a name between its cue and a date', () => {
    expect(findNames(createDocument('dinner at casa verde friday 8pm'))).toContainEqual(
      expect.objectContaining({ text: 'casa verde', cues: ['at'] }),
    );
  });
});
