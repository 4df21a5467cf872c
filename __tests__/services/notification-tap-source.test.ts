import * as Notifications from 'expo-notifications';

import { createNotificationTapSource } from '@/services/notification-tap-source';
import { createTestLogger } from '@/test/test-logger';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(),
}));

const NOW = Date.parse('2027-03-12T12:00:00Z');
const REMINDER = { id: 'cleanup', url: 'nableaf://cleanup' };
const library = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

describe('a launch from a notification', () => {
  const listener = jest.fn();

  function createTap(deliveredAt: number) {
    const data: Record<string, unknown> = { url: REMINDER.url };
    const notification = {
      date: deliveredAt,
      request: { identifier: REMINDER.id, content: { data } },
    };
    return { notification } as Notifications.NotificationResponse;
  }

  function emitTap(deliveredAt: number) {
    library.addNotificationResponseReceivedListener.mock.calls[0][0](createTap(deliveredAt));
  }

  beforeEach(() => {
    library.getLastNotificationResponse.mockReturnValue(createTap(NOW));
    createNotificationTapSource(createTestLogger())(listener);
  });

  it('reports the link of the tapped notification', () => {
    expect(listener.mock.calls).toEqual([[{ type: 'link', url: REMINDER.url }]]);
  });

  it('ignores the same tap when it also arrives as an event', () => {
    emitTap(NOW);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a pressed button, and dismisses its notification', () => {
    const response = { ...createTap(NOW + 1), actionIdentifier: 'snooze' };

    library.addNotificationResponseReceivedListener.mock.calls[0][0](response);

    expect(listener.mock.lastCall[0].notificationAction).toBe('snooze');
    expect(library.dismissNotificationAsync.mock.calls).toEqual([[REMINDER.id]]);
  });

  it('reports a tap on a later delivery of the same reminder', () => {
    emitTap(NOW + 1);
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
