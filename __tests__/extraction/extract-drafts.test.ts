import { createFields, LEAF_KINDS } from '@/domain/leaves/leaf-fields';
import {
  extractDrafts,
  extractDraftsAsKind,
  getReadingOrderText,
} from '@/extraction/extract-drafts';
import { eventExtractor } from '@/extraction/extractors/event-extractor';
import { createInputFromText } from '@/test/screen-text';

const DINNER_TEXT = 'Dinner Friday at 8pm';

const onError = jest.fn();

afterEach(() => jest.restoreAllMocks());

describe('extractDrafts', () => {
  it('returns an empty note for an image without text', () => {
    expect(extractDrafts(createInputFromText(''))).toEqual([
      {
        kind: 'note',
        title: 'Screenshot',
        fields: { text: '', deadline: null },
        suggestions: {},
        uncertainFields: [],
        isSensitive: false,
        isTicket: false,
      },
    ]);
  });

  it('returns a note with the text when an extractor throws', () => {
    jest.spyOn(eventExtractor, 'extractDrafts').mockImplementation(() => {
      throw new Error('injected failure');
    });
    expect(extractDrafts(createInputFromText(DINNER_TEXT), { onError })).toMatchObject([
      { kind: 'note', fields: { text: DINNER_TEXT } },
    ]);
  });

  it('returns a note when an event ends before it starts', () => {
    const start = { date: '2027-03-05', time: '20:00', timeZone: 'UTC' };
    const fields = createFields('event', { start, end: { ...start, date: '2027-03-01' } });
    jest
      .spyOn(eventExtractor, 'extractDrafts')
      .mockReturnValue([{ kind: 'event', title: 'Dinner', fields, uncertainFields: [] }]);
    expect(extractDrafts(createInputFromText(DINNER_TEXT), { onError })).toMatchObject([
      { kind: 'note' },
    ]);
  });

  it('returns a note with the text when the time zone is unknown', () => {
    const input = createInputFromText(DINNER_TEXT, { timeZone: 'Nowhere/Unknown' });
    expect(extractDrafts(input, { onError })).toMatchObject([
      { kind: 'note', fields: { text: DINNER_TEXT } },
    ]);
  });

  it('passes the error to onError', () => {
    const listener = jest.fn();
    extractDrafts(createInputFromText(DINNER_TEXT, { timeZone: 'Nowhere/Unknown' }), {
      onError: listener,
    });
    expect(listener).toHaveBeenCalledWith(expect.any(RangeError));
  });

  it.each([
    ['Password\n# correcthorse7', 'correcthorse7'],
    ['# Card 4111 1111 1111 1111', '1111'],
    ['Meeting on 14 March at 3pm\nRSVP to Ana\nPassword:\n# correcthorse7', 'correcthorse7'],
  ])('keeps the secret of %j out of the title', (text, secret) => {
    expect(extractDrafts(createInputFromText(text))).toMatchObject([
      { isSensitive: true, title: expect.not.stringContaining(secret) },
    ]);
  });

  it('keeps the title of a sensitive event that does not reveal the secret', () => {
    const input = createInputFromText(
      '# Budget review\nMeeting on 14 March at 3pm\nPassword: correcthorse7',
    );
    expect(extractDrafts(input)).toMatchObject([{ isSensitive: true, title: 'Budget review' }]);
  });
});

describe('extractDraftsAsKind', () => {
  it.each(LEAF_KINDS)('returns a %s for text that shows none', (kind) => {
    expect(extractDraftsAsKind(createInputFromText('Hello there'), kind)).toMatchObject([{ kind }]);
  });

  it('reads the date of a cancelled plan when the kind is event', () => {
    const input = createInputFromText('Dinner Friday at 8pm is cancelled');
    expect(extractDraftsAsKind(input, 'event')).toMatchObject([
      { fields: { start: { date: '2027-03-05', time: '20:00' } } },
    ]);
  });
});

describe('getReadingOrderText', () => {
  it('returns every line by row, the status bar included', () => {
    const input = createInputFromText('@statusBar 9:41 | > 82%\nGate | Seat\nB22 | 14C');
    expect(getReadingOrderText({ ...input, lines: [...input.lines].reverse() })).toBe(
      '9:41 82%\nGate Seat\nB22 14C',
    );
  });
});

describe('a chat extracted as a place', () => {
  it('is titled with the venue that it names', () => {
    const input = createInputFromText('> I miss you!\nLunch at Casa Verde on Friday?\niMessage');
    expect(extractDraftsAsKind(input, 'place')).toMatchObject([{ title: 'Casa Verde' }]);
  });
});

it('ignores a notice that would put the departure after the arrival', () => {
  const input = createInputFromText(
    "We've delivered your parcel to your porch.\n\nYour parcel JV620553954GB is due tomorrow.",
  );

  expect(extractDraftsAsKind(input, 'trip')).toMatchObject([{ fields: { arriveAt: null } }]);
});
