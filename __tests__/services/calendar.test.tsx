import { Platform } from 'react-native';

import { createDeviceCalendar, type CalendarEvent } from '@/services/calendar';

const mockOpenEditor = jest.fn();
jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { done: 'done', saved: 'saved' },
  createEventInCalendarAsync: (event: unknown) => mockOpenEditor(event),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const ALL_DAY_EVENT: CalendarEvent = {
  title: 'Festival',
  start: { date: '2027-03-12', time: null, timeZone: 'Asia/Tokyo' },
  end: { date: '2027-03-14', time: null, timeZone: 'Asia/Tokyo' },
  location: null,
  notes: null,
};
const calendar = createDeviceCalendar();

function setPlatform(platform: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setPlatform('ios', '18.0');
  mockOpenEditor.mockResolvedValue({ action: 'saved' });
});

it('gives iOS whole days in the device zone, with an inclusive end', async () => {
  await calendar.presentEventForm(ALL_DAY_EVENT);

  expect(mockOpenEditor.mock.lastCall[0]).toMatchObject({
    allDay: true,
    startDate: new Date(2027, 2, 12),
    endDate: new Date(2027, 2, 14, 23, 59, 59),
  });
});

it('gives Android whole days in UTC, with an exclusive end', async () => {
  setPlatform('android', 34);
  await calendar.presentEventForm(ALL_DAY_EVENT);

  expect(mockOpenEditor.mock.lastCall[0]).toMatchObject({
    allDay: true,
    startDate: new Date('2027-03-12T00:00:00Z'),
    endDate: new Date('2027-03-15T00:00:00Z'),
    timeZone: 'UTC',
  });
});

it('converts the start and the end of a timed event each in its own zone', async () => {
  await calendar.presentEventForm({
    ...ALL_DAY_EVENT,
    start: { date: '2027-03-12', time: '21:30', timeZone: 'America/New_York' },
    end: { date: '2027-03-13', time: '09:35', timeZone: 'Europe/London' },
  });

  expect(mockOpenEditor.mock.lastCall[0]).toMatchObject({
    allDay: false,
    startDate: new Date('2027-03-13T02:30:00Z'),
    endDate: new Date('2027-03-13T09:35:00Z'),
    timeZone: 'America/New_York',
  });
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'cancelled'],
  ['done', 'unknown'],
])('reports the editor action %s as %s', async (action, expected) => {
  mockOpenEditor.mockResolvedValue({ action });
  expect(await calendar.presentEventForm(ALL_DAY_EVENT)).toBe(expected);
});

it('requires calendar permission on iOS 16', async () => {
  setPlatform('ios', '16.7');
  expect(await calendar.presentEventForm(ALL_DAY_EVENT)).toBe('denied');
});
