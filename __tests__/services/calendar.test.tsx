import { Platform } from 'react-native';

import { createDeviceCalendar, type CalendarEvent } from '@/services/calendar';

const mockOpenEditor = jest.fn();
jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { done: 'done', saved: 'saved' },
  Frequency: { WEEKLY: 'weekly' },
  createEventInCalendarAsync: (...parameters: unknown[]) => mockOpenEditor(...parameters),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const ALL_DAY_EVENT: CalendarEvent = {
  title: 'Festival',
  start: { date: '2027-03-12', time: null, timeZone: 'Asia/Tokyo' },
  end: { date: '2027-03-14', time: null, timeZone: 'Asia/Tokyo' },
  recurrence: null,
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
  mockOpenEditor.mockReset().mockResolvedValue({ action: 'saved' });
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

describe('an event on Fridays and Mondays', () => {
  const event: CalendarEvent = {
    ...ALL_DAY_EVENT,
    start: { date: '2027-03-12', time: '18:00', timeZone: 'America/New_York' },
    end: { date: '2027-03-12', time: '20:00', timeZone: 'America/New_York' },
    recurrence: { weekdays: [1, 5], lastDate: '2027-04-19' },
  };

  it('is one rule on iOS', async () => {
    await calendar.presentEventForm(event);

    expect(mockOpenEditor.mock.calls.map(([form]) => form.recurrenceRule)).toEqual([
      {
        frequency: 'weekly',
        daysOfTheWeek: [{ dayOfTheWeek: 2 }, { dayOfTheWeek: 6 }],
        endDate: new Date('2027-04-19T18:00-04:00'),
      },
    ]);
  });

  it('is one form after another on Android, at the same local time', async () => {
    setPlatform('android', 34);
    await calendar.presentEventForm(event);

    expect(mockOpenEditor.mock.calls).toMatchObject([
      [{ startDate: new Date('2027-03-12T18:00-05:00') }, { startNewActivityTask: false }],
      [{ startDate: new Date('2027-03-15T18:00-04:00') }, { startNewActivityTask: true }],
    ]);
  });
});

it('omits a time zone that the device lacks, and keeps the instant', async () => {
  const start = { date: '2027-03-12', time: '20:00', timeZone: 'GMT+05:30' };

  await calendar.presentEventForm({ ...ALL_DAY_EVENT, start, end: start });

  expect(mockOpenEditor.mock.lastCall[0]).toMatchObject({
    startDate: new Date('2027-03-12T20:00+05:30'),
    timeZone: undefined,
  });
});
