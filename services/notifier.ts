import type { Reminder } from '@/domain/reminder';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the reminders that have not fired yet. */
  listScheduledReminders(): Promise<Reminder[]>;
  /** Replaces the reminder with the same id. `fireAt` must be in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Shows the reminder now and ignores `fireAt`. */
  presentReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** False on Android 12 and later until the user allows exact alarms. Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
}
