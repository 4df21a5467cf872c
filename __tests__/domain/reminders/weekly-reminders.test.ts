import { planWeeklyReminders } from '@/domain/reminders/weekly-reminders';
import { DAY_MS } from '@/domain/time/duration';
import { buildSummary, TEST_TIME } from '@/test/leaf-builders';

const leaves = [buildSummary({ kind: 'place', lastOpenedAt: TEST_TIME.now - 12 * DAY_MS })];

describe('planWeeklyReminders', () => {
  it.each([
    ['nableaf://cleanup', '2027-03-14T10:00-04:00'],
    ['nableaf://challenge', '2027-03-15T18:00-04:00'],
  ])('plans %s for four weeks from %s', (url, firstInstant) => {
    const reminders = planWeeklyReminders(leaves, null, TEST_TIME);

    expect(
      reminders.filter((reminder) => reminder.url === url).map(({ fireAt }) => fireAt),
    ).toEqual([0, 7, 14, 21].map((dayCount) => Date.parse(firstInstant) + dayCount * DAY_MS));
  });

  it('counts the leaves that will be stale when the reminder fires', () => {
    expect(planWeeklyReminders(leaves, null, TEST_TIME)[0].body).toBe(
      'Take ten minutes to sort 1 stale leaf.',
    );
  });

  it('moves to the next Sunday once the reminder has fired', () => {
    const time = { ...TEST_TIME, now: Date.parse('2027-03-14T10:00-04:00') };

    expect(planWeeklyReminders(leaves, null, time)[0].fireAt).toBe(time.now + 7 * DAY_MS);
  });

  it('omits only the next cleanup reminder after a cleanup on Saturday', () => {
    const now = Date.parse('2027-03-13T12:00-05:00');

    const [reminder] = planWeeklyReminders(leaves, now, { ...TEST_TIME, now });

    expect(reminder.fireAt).toBe(Date.parse('2027-03-21T10:00-04:00'));
  });

  it('plans nothing without leaves', () => {
    expect(planWeeklyReminders([], null, TEST_TIME)).toEqual([]);
  });
});
