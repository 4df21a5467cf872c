// Only the legacy entry point opens the editor without calendar access.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
  type Event,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addDays, getStartTimestamp, type DateValue } from '@/domain/time/date-value';

export interface CalendarEvent {
  title: string;
  /** Both have a time or neither has. For whole days, `end` is the last day. */
  start: DateValue;
  end: DateValue;
  location: string | null;
  notes: string | null;
}

/** Android does not report the outcome, so it is always `unknown` there. */
export type CalendarResult = 'saved' | 'cancelled' | 'denied' | 'unknown';

export interface Calendar {
  /** Opens the system's event editor, filled in. */
  presentEventForm(event: CalendarEvent): Promise<CalendarResult>;
}

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function convertEventDates({ start, end }: CalendarEvent): Partial<Event> {
  if (start.time !== null) {
    return {
      allDay: false,
      startDate: new Date(getStartTimestamp(start)),
      endDate: new Date(getStartTimestamp(end)),
      timeZone: start.timeZone,
    };
  }
  if (Platform.OS === 'ios') {
    // EventKit reads whole days in the device's zone, and includes the day of `endDate`.
    return {
      allDay: true,
      startDate: new Date(`${start.date}T00:00:00`),
      endDate: new Date(`${end.date}T23:59:59`),
    };
  }
  // CalendarContract reads whole days as midnights in UTC, with an exclusive end.
  return {
    allDay: true,
    startDate: new Date(`${start.date}T00:00:00Z`),
    endDate: new Date(`${addDays(end.date, 1)}T00:00:00Z`),
    timeZone: 'UTC',
  };
}

async function requestEditorAccess(): Promise<boolean> {
  const isPermissionRequired =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !isPermissionRequired || (await requestCalendarPermissionsAsync()).granted;
}

export function createDeviceCalendar(): Calendar {
  return {
    async presentEventForm(event) {
      if (!(await requestEditorAccess())) return 'denied';
      const { action } = await createEventInCalendarAsync({
        title: event.title,
        location: event.location ?? '',
        notes: event.notes ?? '',
        ...convertEventDates(event),
      });
      if (action === CalendarDialogResultActions.done) return 'unknown';
      return action === CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
    },
  };
}
