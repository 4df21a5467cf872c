import type { CustomNotificationOptions } from 'expo-widgets';

import { HOUR_MS } from '@/domain/time/duration';
import { createTicketNotification } from '@/services/system/ticket-notification';
import { SAMPLE_TICKET } from '@/test/system-fixtures';

const mockNotifications = new Map<string | undefined, CustomNotificationOptions>();
const mockPermission = { granted: true };

jest.mock('@/widgets/ticket-notification', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: async () => mockPermission,
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-widgets', () => ({
  createCustomNotification: () => ({
    post: async (_props: object, options: CustomNotificationOptions) =>
      mockNotifications.set(options.id, options),
    getActive: async () =>
      [...mockNotifications.keys()].map((id) => ({
        id,
        cancel: async () => mockNotifications.delete(id),
      })),
  }),
}));

const { setTickets } = createTicketNotification();

beforeEach(() => {
  jest.setSystemTime(SAMPLE_TICKET.endAt - 9 * HOUR_MS);
  mockNotifications.clear();
  mockPermission.granted = true;
});

test('posts an ongoing notification that times out on arrival', async () => {
  await setTickets([SAMPLE_TICKET]);

  expect([...mockNotifications.values()]).toMatchObject([
    { ongoing: true, timeoutAfter: 9 * HOUR_MS, url: SAMPLE_TICKET.url },
  ]);
});

test('cancels only the notification of a removed ticket', async () => {
  const secondTicket = { ...SAMPLE_TICKET, leafId: 'second-leg' };
  await setTickets([SAMPLE_TICKET, secondTicket]);

  await setTickets([secondTicket]);

  expect([...mockNotifications.keys()]).toEqual(['second-leg']);
});

test('posts nothing without notification permission', async () => {
  mockPermission.granted = false;

  await setTickets([SAMPLE_TICKET]);

  expect(mockNotifications.size).toBe(0);
});
