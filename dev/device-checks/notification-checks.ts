import {
  assertEqual,
  type CheckContext,
  type DeviceChecks,
} from '@/dev/device-checks/device-check';
import { formatAppLink } from '@/domain/app-link';
import type { Reminder } from '@/domain/reminders/reminder';
import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';

/** The runner cancels this reminder after each check. */
export const CHECK_REMINDER_ID = 'device-check';

async function scheduleReminder(
  { clock, notifier }: CheckContext,
  delayMs: number,
): Promise<Reminder> {
  const reminder: Reminder = {
    id: CHECK_REMINDER_ID,
    type: 'before',
    leafId: null,
    fireAt: clock.getTime() + delayMs,
    title: 'Device check',
    body: 'A scheduled notification was delivered.',
    url: formatAppLink({ target: 'home' }),
  };
  await notifier.scheduleReminder(reminder);
  return reminder;
}

async function listReminders({ notifier }: CheckContext): Promise<Reminder[]> {
  return (await notifier.listScheduledReminders()).filter(({ id }) => id === CHECK_REMINDER_ID);
}

export const NOTIFICATION_CHECKS: DeviceChecks = {
  'permission is granted': async ({ notifier }) => {
    assertEqual(await notifier.getPermission(), 'granted');
  },
  'the same id replaces a reminder': async (context) => {
    await scheduleReminder(context, HOUR_MS);
    const replacement = await scheduleReminder(context, 2 * HOUR_MS);
    assertEqual(await listReminders(context), [replacement]);
  },
  'a cancelled reminder is not listed': async (context) => {
    await scheduleReminder(context, HOUR_MS);
    await context.notifier.cancelReminder(CHECK_REMINDER_ID);
    assertEqual(await listReminders(context), []);
  },
  'a reminder is listed until its time': async (context) => {
    const reminder = await scheduleReminder(context, 3 * SECOND_MS);
    assertEqual(await listReminders(context), [reminder]);
    await context.waitForClock(10 * SECOND_MS);
    assertEqual(await listReminders(context), []);
  },
};
