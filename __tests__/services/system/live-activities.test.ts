import { AppState } from 'react-native';

import type { TicketContent } from '@/domain/system/ticket-content';
import { HOUR_MS } from '@/domain/time/duration';
import { createTicketLiveActivity } from '@/services/system/live-activities';
import { SAMPLE_TICKET } from '@/test/system-fixtures';

/** The content of each running activity, by activity id. */
const mockActivities = new Map<string, TicketContent>();

jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@/widgets/mascot-activity', () => ({}));
jest.mock('@/widgets/ticket-activity', () => ({}));
jest.mock('expo-widgets', () => {
  const getActivity = (id: string) => ({
    getId: () => id,
    update: async (ticket: TicketContent) => mockActivities.set(id, ticket),
    end: async () => mockActivities.delete(id),
  });
  const factory = {
    getInstances: () => [...mockActivities.keys()].map(getActivity),
    start(ticket: TicketContent) {
      const id = crypto.randomUUID();
      mockActivities.set(id, ticket);
      return getActivity(id);
    },
  };
  return { createLiveActivity: () => factory };
});

const UPDATED_TICKET = { ...SAMPLE_TICKET, summary: 'Gate B31 · Seat 14A' };
const { setTickets } = createTicketLiveActivity();

beforeEach(() => {
  mockActivities.clear();
  AppState.currentState = 'active';
});

test('updates a recent activity without restarting it', async () => {
  await setTickets([SAMPLE_TICKET]);
  const [activityId] = mockActivities.keys();

  await setTickets([UPDATED_TICKET]);

  expect([...mockActivities]).toEqual([[activityId, UPDATED_TICKET]]);
});

test('restarts an old activity to renew its time limit', async () => {
  await setTickets([SAMPLE_TICKET]);
  const [activityId] = mockActivities.keys();
  jest.advanceTimersByTime(3 * HOUR_MS);

  await setTickets([SAMPLE_TICKET]);

  expect(mockActivities.has(activityId)).toBe(false);
  expect([...mockActivities.values()]).toEqual([SAMPLE_TICKET]);
});

test('updates but never starts an activity in the background', async () => {
  mockActivities.set('earlier-process', SAMPLE_TICKET);
  AppState.currentState = 'background';

  await setTickets([UPDATED_TICKET, SAMPLE_TICKET]);

  expect([...mockActivities]).toEqual([['earlier-process', UPDATED_TICKET]]);
});

test('ends an activity from an earlier process when no ticket remains', async () => {
  mockActivities.set('earlier-process', SAMPLE_TICKET);

  await setTickets([]);

  expect(mockActivities.size).toBe(0);
});
