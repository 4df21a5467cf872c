import { extractDrafts } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

function extractDraft(text: string) {
  return summarizeDraft(extractDrafts(createInputFromText(text))[0]);
}

describe('an event in a sentence', () => {
  it.each([
    ['The wedding is on June 12', '2027-06-12', null],
    ['The summit runs May 4-6', '2027-05-04', '2027-05-06'],
  ])('reads "%s" as whole days', (text, start, end) => {
    expect(extractDraft(text).fields).toMatchObject({ start, end });
  });

  it.each([
    'Book a 90-minute call on Friday at 2pm',
    'Book 1 hour 30 minutes starting at 2pm on Friday',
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
    'Are you around Mon-Wed?\n> yes\nMessage',
  ])('leaves "%s" as a note', (text) => {
    expect(extractDraft(text).kind).toBe('note');
  });
});
