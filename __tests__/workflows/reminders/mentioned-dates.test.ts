import { listLeafScreenshots } from '@/database/screenshot-repository';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext } from '@/test/create-test-context';
import { buildDate, buildEventOptions, buildLeaf } from '@/test/leaf-builders';
import { listMentionedDates } from '@/workflows/reminders/mentioned-dates';

it('lists the future dates of a screenshot, without the date of its leaf', async () => {
  const context = await createTestContext();
  const lines = [
    'Invited on March 1, 2027.',
    'Printed on March 10, 2027.',
    'The party is on March 27 at 7pm.',
    'RSVP by March 20.',
  ];
  const leaf = await addLeaf(context, { ...buildEventOptions('2027-03-27T19:00'), lines });
  const screenshots = await listLeafScreenshots(context.database, leaf.id);

  expect(listMentionedDates(context, leaf, screenshots)).toEqual([
    { value: buildDate('2027-03-20'), sourceText: 'RSVP by March 20.' },
  ]);
});

it('lists the calendar dates that the user typed', async () => {
  const fields = { text: 'Ask Sam tomorrow\nRenew by April 2' };
  const leaf = buildLeaf({ kind: 'note', fields, editedFields: ['text'] });

  expect(listMentionedDates(await createTestContext(), leaf, [])).toEqual([
    { value: buildDate('2027-04-02'), sourceText: 'Renew by April 2' },
  ]);
});
