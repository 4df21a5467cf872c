import type { Reminder } from '@/domain/reminders/reminder';
import type { Clock } from '@/services/clock';
import type { NotificationPermission, Notifier } from '@/services/notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptResult: 'granted' | 'denied';
  hasExactAlarmPermission: boolean;
  /** In order of `fireAt`. */
  scheduledReminders: Reminder[];
  deliveredReminders: Reminder[];
  /** The delivered reminders that have not been dismissed. */
  presentedReminders: Reminder[];
}

/** Delivers a reminder when `clock` passes its `fireAt`, or drops it without permission. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  function deliverReminder(reminder: Reminder): void {
    if (notifier.permission !== 'granted') return;
    notifier.deliveredReminders.push(reminder);
    notifier.presentedReminders.push(reminder);
  }

  function removeReminder(reminderId: string): void {
    notifier.scheduledReminders = notifier.scheduledReminders.filter(({ id }) => id !== reminderId);
  }

  function deliverDueReminders(): void {
    const now = clock.getTime();
    for (const reminder of notifier.scheduledReminders.filter(({ fireAt }) => fireAt <= now)) {
      removeReminder(reminder.id);
      deliverReminder(reminder);
    }
  }

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptResult: 'granted',
    hasExactAlarmPermission: true,
    scheduledReminders: [],
    deliveredReminders: [],
    presentedReminders: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    async listScheduledReminders() {
      deliverDueReminders();
      return [...notifier.scheduledReminders];
    },
    async scheduleReminder(reminder) {
      if (reminder.fireAt <= clock.getTime()) {
        throw new RangeError(`fireAt ${reminder.fireAt} of "${reminder.id}" is not in the future`);
      }
      removeReminder(reminder.id);
      notifier.scheduledReminders.push(reminder);
      notifier.scheduledReminders.sort((first, second) => first.fireAt - second.fireAt);
    },
    presentReminder: async (reminder) => deliverReminder(reminder),
    cancelReminder: async (reminderId) => removeReminder(reminderId),
    async listPresentedReminders() {
      deliverDueReminders();
      return [...notifier.presentedReminders];
    },
    async dismissReminder(reminderId) {
      notifier.presentedReminders = notifier.presentedReminders.filter(
        ({ id }) => id !== reminderId,
      );
    },
    canScheduleExactAlarms: async () => notifier.hasExactAlarmPermission,
    async requestExactAlarmPermission() {
      notifier.hasExactAlarmPermission = notifier.promptResult === 'granted';
    },
  };
  clock.addTickListener(deliverDueReminders);
  return notifier;
}
