import { listReminderOptions, type MentionedDate } from '@/domain/reminders/reminder-options';
import {
  buildDate,
  buildEventOptions,
  buildLeaf,
  TEST_TIME,
  type LeafOptions,
} from '@/test/leaf-builders';

function listOptions(options: LeafOptions, mentionedDates: MentionedDate[] = []) {
  return listReminderOptions(buildLeaf(options), mentionedDates, TEST_TIME);
}

it('omits the times at which the leaf is already archived', () => {
  const labels = listOptions(buildEventOptions('2027-03-10T20:00')).map(({ label }) => label);

  expect(labels).toEqual(['In 10 minutes', 'In an hour']);
});

it.each([
  ['2027-06-01', '2027-06-01T09:00-04:00'],
  ['2027-06-01T17:00', '2027-06-01T16:00-04:00'],
])('offers a note’s mentioned date %s at %s, beyond its inactivity timeout', (date, expected) => {
  const [option] = listOptions({ kind: 'note' }, [{ value: buildDate(date), sourceText: 'RSVP' }]);

  expect(option).toEqual({ label: 'RSVP', fireAt: Date.parse(expected) });
});
