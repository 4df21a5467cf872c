import type { Reminder } from '@/domain/reminders/reminder';
import { HOUR_MS } from '@/domain/time/duration';
import { createTestServices } from '@/test/create-test-services';

function buildReminder(fireAt: number): Reminder {
  const url = 'nableaf://cleanup';
  return { id: 'cleanup', type: 'cleanup', leafId: null, fireAt, title: 'Tidy', body: '', url };
}

it('rejects a fireAt that is not in the future', async () => {
  const { notifier, clock } = createTestServices();

  await expect(notifier.scheduleReminder(buildReminder(clock.getTime()))).rejects.toThrow('fireAt');
});

it('delivers a reminder once when the clock passes its fireAt', async () => {
  const { notifier, clock } = createTestServices();
  const reminder = buildReminder(clock.getTime() + HOUR_MS);
  await notifier.scheduleReminder(reminder);

  clock.advanceTime(HOUR_MS);
  clock.advanceTime(HOUR_MS);

  expect(notifier.deliveredReminders).toEqual([reminder]);
  expect(notifier.scheduledReminders).toEqual([]);
});
