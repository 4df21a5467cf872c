import { planWeeklyReminders } from '@/domain/reminders/weekly-reminders';
import { DAY_MS } from '@/domain/time/duration';
import { buildSummary, TEST_TIME } from '@/test/leaf-builders';

const leaves = [buildSummary({ kind: 'place', lastOpenedAt: TEST_TIME.now - 12 * DAY_MS })];

describe('planWeeklyReminders', () => {
  it('plans Sunday morning and Monday evening in local time, across the start of DST', () => {
    expect(planWeeklyReminders(leaves, null, TEST_TIME)).toMatchObject([
      { type: 'cleanup', fireAt: Date.parse('2027-03-14T10:00-04:00'), url: 'nableaf://cleanup' },
      {
        type: 'weeklyChallenge',
        fireAt: Date.parse('2027-03-15T18:00-04:00'),
        url: 'nableaf://challenge',
      },
    ]);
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

  it('omits the cleanup reminder after a cleanup on Saturday', () => {
    const now = Date.parse('2027-03-13T12:00-05:00');

    expect(planWeeklyReminders(leaves, now, { ...TEST_TIME, now })).toMatchObject([
      { type: 'weeklyChallenge' },
    ]);
  });

  it('plans nothing without leaves', () => {
    expect(planWeeklyReminders([], null, TEST_TIME)).toEqual([]);
  });
});
