import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { createInputFromText } from '@/test/screen-text';

function getUncertainFields(text: string, isCaptureTimeEstimated = false) {
  return extractDraftsAsKind(createInputFromText(text, { isCaptureTimeEstimated }), 'event')[0]
    .uncertainFields;
}

describe('uncertain fields of an event', () => {
  it('are empty when the activity settles am or pm', () => {
    expect(getUncertainFields('Dinner Friday at 8')).toEqual([]);
  });

  it('offer the morning when nothing settles am or pm', () => {
    expect(getUncertainFields('See you Friday at 8')).toEqual([
      {
        fieldName: 'start',
        sourceText: 'Friday at 8',
        alternatives: [{ date: '2027-03-05', time: '08:00', timeZone: 'America/New_York' }],
      },
    ]);
  });

  it('offer the next day for a time without a day', () => {
    expect(getUncertainFields('Dinner at 8?\n> Perfect\nMessage')).toMatchObject([
      { alternatives: [{ date: '2027-03-04', time: '20:00' }] },
    ]);
  });

  it('offer the second of two undecided options', () => {
    expect(getUncertainFields('Dinner Friday at 7 or 8?')).toMatchObject([
      { alternatives: [{ time: '20:00' }] },
    ]);
  });

  it.each([
    ['Dinner Friday or Saturday at 7?', { date: '2027-03-06', time: '19:00' }],
    ['Dinner at 7 or 8 on Friday?', { date: '2027-03-05', time: '20:00' }],
  ])('give both options of "%s" the part that is stated once', (text, alternative) => {
    expect(getUncertainFields(text)).toMatchObject([{ alternatives: [alternative] }]);
  });

  it('are empty after a reply chooses one of two days', () => {
    expect(getUncertainFields('Dinner Friday or Saturday at 7?\n> Friday works\nMessage')).toEqual(
      [],
    );
  });

  it.each([
    'the Thursday before Christmas',
    'a Friday in June',
    'the following Friday',
    'bank holiday Monday',
    'a month from today',
    'tomorrow week',
  ])('include "%s", of which only the day is read', (day) => {
    expect(getUncertainFields(`Dinner ${day} at 8pm`)).toMatchObject([{ fieldName: 'start' }]);
  });

  it.each([
    ['is past', 'February 20 at 7pm'],
    ['prints one time outside its list', '7pm\nJune 5 - The Owls\nJune 12 - Fox Trio'],
    ['was repaired', 'Aprll 9\n7pm'],
    ['has unread digits and no time', 'April 9 6:3OOn'],
  ])('include the start of a poster that %s', (_, date) => {
    expect(getUncertainFields(`# Lantern Walk\nElm Park\n${date}`)).toMatchObject([
      { fieldName: 'start' },
    ]);
  });

  it.each([
    ['repeats its weekday with the time', '10 April\nFree entry\nSaturday, 7pm'],
    ['has its last day beside it', '10 April | 28 June'],
    ['has a dotted time', '10 April\n19.00'],
  ])('omit the start of a poster that %s', (_, date) => {
    expect(getUncertainFields(`# Lantern Walk\nElm Park\n${date}`)).toEqual([]);
  });

  it('include a relative date when the capture time is estimated', () => {
    expect(getUncertainFields('Dinner tomorrow at 8pm', true)).toEqual([
      { fieldName: 'start', sourceText: 'tomorrow at 8pm', alternatives: [] },
    ]);
  });

  it('omit a calendar date when the capture time is estimated', () => {
    expect(getUncertainFields('Dinner on 14 March at 8pm', true)).toEqual([]);
  });
});
