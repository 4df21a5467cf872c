import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  REMINDER_TYPES,
  type NotificationAction,
  type Reminder,
  type ReminderType,
} from '@/domain/reminders/reminder';
import { SECOND_MS } from '@/domain/time/duration';
import type { Logger } from '@/services/logger';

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
  /** Returns the delivered reminders that the system still shows. */
  listPresentedReminders(): Promise<Reminder[]>;
  dismissReminder(reminderId: string): Promise<void>;
  /** False on Android 12 and later until the user allows exact alarms. Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
}

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';
// iOS truncates the delay to whole seconds and rejects zero.
const MIN_DELAY_MS = 2 * SECOND_MS;

const { HIGH, DEFAULT } = Notifications.AndroidImportance;
const CHANNELS: Record<ReminderType, Notifications.NotificationChannelInput> = {
  before: { name: 'Coming up', importance: HIGH },
  leave: { name: 'Time to leave', importance: HIGH },
  ticket: { name: 'Day-of tickets', importance: HIGH },
  codeExpiry: { name: 'Codes about to expire', importance: DEFAULT },
  deadline: { name: 'Deadlines', importance: HIGH },
  custom: { name: 'Reminders you set', importance: HIGH },
  priceDrop: { name: 'Price drops', importance: DEFAULT },
  nearby: { name: 'Places nearby', importance: DEFAULT },
  cleanup: { name: 'Sunday tidy', importance: DEFAULT },
  weeklyChallenge: { name: 'Weekly dare', importance: DEFAULT },
};

const BUTTON_TITLES: Record<NotificationAction, string> = {
  snooze: 'Snooze',
  complete: 'Done',
  maps: 'Directions',
  join: 'Join',
};

/** Registers the buttons of a leaf's reminder, and returns the content that selects them. */
async function createCategory({
  leafId,
  actionType,
}: Reminder): Promise<Notifications.NotificationContentInput> {
  if (leafId === null) return {};
  const identifiers: NotificationAction[] = actionType ? [actionType, 'snooze'] : ['snooze'];
  const actions = identifiers.map((identifier) => ({
    identifier,
    buttonTitle: BUTTON_TITLES[identifier],
    // iOS drops a background action when the app is not running.
    options: { opensAppToForeground: true },
  }));
  const [categoryIdentifier] = identifiers;
  await Notifications.setNotificationCategoryAsync(categoryIdentifier, actions);
  return { categoryIdentifier };
}

async function createChannel(type: ReminderType): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(type, CHANNELS[type]);
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  // Android 13 and later report the same values before the first request as after one refusal.
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
    ? 'undetermined'
    : 'denied';
}

async function requestPermission(logger: Logger): Promise<NotificationPermission> {
  // Android shows its prompt only once a channel exists.
  await Promise.all(REMINDER_TYPES.map(createChannel));
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  try {
    return (await Notifications.requestPermissionsAsync()).status;
  } catch (error) {
    // A refusal on a Mac rejects.
    logger.logError('requestNotificationPermission', error);
    return 'denied';
  }
}

async function submitReminder(
  reminder: Reminder,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, type, title, body, url } = reminder;
  await createChannel(type);
  // iOS returns a date trigger as an interval, so the reminder is read back from `data`.
  const data = { url, reminderJson: JSON.stringify(reminder) };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data, ...(await createCategory(reminder)) },
    trigger,
  });
}

function parseReminders(requests: Notifications.NotificationRequest[]): Reminder[] {
  return requests
    .map(({ content }) => content.data?.reminderJson)
    .filter((reminderJson) => typeof reminderJson === 'string')
    .map((reminderJson): Reminder => JSON.parse(reminderJson));
}

export function createDeviceNotifier(logger: Logger): Notifier {
  return {
    getPermission,
    requestPermission: () => requestPermission(logger),
    listScheduledReminders: async () =>
      parseReminders(await Notifications.getAllScheduledNotificationsAsync()),
    scheduleReminder: (reminder) =>
      submitReminder(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(reminder.fireAt, Date.now() + MIN_DELAY_MS),
        channelId: reminder.type,
      }),
    presentReminder: (reminder) => submitReminder(reminder, { channelId: reminder.type }),
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    async listPresentedReminders() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return parseReminders(notifications.map(({ request }) => request));
    },
    dismissReminder: Notifications.dismissNotificationAsync,
    canScheduleExactAlarms: async () =>
      (await Notifications.getExactAlarmPermissionsAsync()).granted,
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
  };
}
