import { extractDrafts } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

function extractDraft(text: string) {
  return summarizeDraft(extractDrafts(createInputFromText(text))[0]);
}

describe('an event in a sentence', () => {
  it.each([
    ['The wedding is on June 12', '2027-06-12', null],
    ['In 2028 the gala is on May 6', '2028-05-06', null],
    ['The summit runs May 4-6', '2027-05-04', '2027-05-06'],
  ])('reads "%s" as whole days', (text, start, end) => {
    expect(extractDraft(text).fields).toMatchObject({ start, end });
  });

  it.each([
    'Book a 90-minute call on Friday at 2pm',
    'Book 1 hour 30 minutes starting at 2pm on Friday',
    'Hold a 90 minute slot on Friday at 2pm',
    'The tour begins on Friday at 2pm and lasts an hour and a half',
    "I'm away on Friday 2-3:30pm",
    "I'm at the library on Friday from 2 to 3:30pm",
    'Make some time on Friday between 2 and 3:30pm',
    'The class starts at 2pm and ends at 3:30pm on Friday',
  ])('reads the end of "%s"', (text) => {
    expect(extractDraft(text).fields).toMatchObject({
      start: '2027-03-05T14:00-05:00',
      end: '2027-03-05T15:30-05:00',
    });
  });

  it("does not take another activity's end", () => {
    expect(extractDraft('Dinner Friday at 7, work finishes at 6').fields.end).toBeNull();
  });

  it('does not take a travel time as the duration', () => {
    expect(
      extractDraft('Dinner is Friday at 7pm and it takes 20 minutes to walk').fields.end,
    ).toBeNull();
  });

  it.each([
    ['Call me in a quarter of an hour', '2027-03-03T12:15-05:00'],
    ['Call me in three quarters of an hour', '2027-03-03T12:45-05:00'],
    ['Call me in two and a half hours', '2027-03-03T14:30-05:00'],
    ['Meeting at 1645 tomorrow', '2027-03-04T16:45-05:00'],
    ['Drinks Friday 7pm at Lost Lake', '2027-03-05T19:00-05:00'],
    ['Does 2 to 4 on Friday work?', '2027-03-05T14:00-05:00'],
  ])('reads the start of "%s"', (text, start) => {
    expect(extractDraft(text).fields.start).toBe(start);
  });

  it('keeps an appointment whose reminder asks "Can\'t make it?"', () => {
    const { kind } = extractDraft(
      "See you for your eye test on Friday at 2pm.\nCan't make it? Call us\nMessage",
    );
    expect(kind).toBe('event');
  });

  it('starts a range across twelve in the morning', () => {
    expect(extractDraft('Open day on Saturday from 9 to 1').fields.start).toBe(
      '2027-03-06T09:00-05:00',
    );
  });

  it('reads a number after an objection as the new time', () => {
    expect(extractDraft('Breakfast Saturday at 8?\n> Too early, 9\nOk\nMessage').fields.start).toBe(
      '2027-03-06T09:00-05:00',
    );
  });

  it.each([
    'The gym is closed April 3-5',
    'Rent goes up on March 20',
    "I'm working Friday 5-11pm",
    'We won 3 to 1 on Saturday',
    'Are you around Mon-Wed?\n> yes\nMessage',
  ])('leaves "%s" as a note', (text) => {
    expect(extractDraft(text).kind).toBe('note');
  });
});
