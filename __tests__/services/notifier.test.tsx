import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { createDeviceNotifier } from '@/services/notifier';
import { createTestLogger } from '@/test/test-logger';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOW = Date.parse('2027-03-12T12:00:00Z');
const REMINDER: Reminder = {
  id: 'cleanup',
  type: 'cleanup',
  leafId: null,
  fireAt: Date.parse('2027-03-14T10:00:00Z'),
  title: 'Sunday tidy',
  body: 'Ten minutes?',
  url: 'nableaf://cleanup',
};
const library = jest.mocked(Notifications);
const notifier = createDeviceNotifier(createTestLogger());

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  await AsyncStorage.clear();
});

describe('scheduling', () => {
  async function getScheduledRequest(reminder: Reminder) {
    await notifier.scheduleReminder(reminder);
    return library.scheduleNotificationAsync.mock.calls[0][0] as Notifications.NotificationRequest;
  }

  it('lists a scheduled reminder unchanged', async () => {
    const request = await getScheduledRequest(REMINDER);
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expect(await notifier.listScheduledReminders()).toEqual([REMINDER]);
  });

  it('does not list a notification that is not a reminder', async () => {
    const request = { content: { data: {} } } as Notifications.NotificationRequest;
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expect(await notifier.listScheduledReminders()).toEqual([]);
  });

  it('triggers at fireAt on the channel of the reminder type', async () => {
    const { trigger } = await getScheduledRequest(REMINDER);
    expect(trigger).toEqual({ type: 'date', date: REMINDER.fireAt, channelId: 'cleanup' });
  });

  it('creates the channel on Android only', async () => {
    await notifier.scheduleReminder(REMINDER);
    const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.select({ ios: [], android: ['cleanup'] }));
  });

  it('gives the reminder of a leaf its action and a snooze, which open the app', async () => {
    const { content } = await getScheduledRequest({ ...REMINDER, leafId: 'a', actionType: 'maps' });
    const options = { opensAppToForeground: true };
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
      { identifier: 'maps', buttonTitle: 'Directions', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
    ]);
  });

  it('delays an imminent reminder by two seconds', async () => {
    const { trigger } = await getScheduledRequest({ ...REMINDER, fireAt: NOW + 1 });
    expect(trigger).toMatchObject({ date: NOW + 2000 });
  });
});

describe('a denied status that allows another request', () => {
  it('is undetermined before the first request', async () => {
    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it('is denied after a refusal', async () => {
    await notifier.requestPermission();
    expect(await notifier.getPermission()).toBe('denied');
  });
});
