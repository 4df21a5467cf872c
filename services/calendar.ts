// Only the legacy entry point opens the editor without calendar access.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  Frequency,
  requestCalendarPermissionsAsync,
  type Event,
  type RecurrenceRule,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Recurrence } from '@/domain/leaves/recurrence';
import {
  addDays,
  getStartTimestamp,
  getWeekday,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { findSupportedTimeZone } from '@/domain/time/time-zone';
import { DAYS_PER_WEEK } from '@/domain/time/week';

export interface CalendarEvent {
  title: string;
  /** Both have a time or neither has. For whole days, `end` is the last day. */
  start: DateValue;
  end: DateValue;
  /** Null unless the event repeats weekly. */
  recurrence: Pick<Recurrence, 'weekdays' | 'lastDate'> | null;
  location: string | null;
  notes: string | null;
}

/** Android does not report the outcome, so it is always `unknown` there. */
export type CalendarResult = 'saved' | 'cancelled' | 'denied' | 'unknown';

export interface Calendar {
  /** Opens the system's event editor, filled in. On Android, once for each repeated weekday. */
  presentEventForm(event: CalendarEvent): Promise<CalendarResult>;
}

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function convertEventDates({ start, end }: Pick<CalendarEvent, 'start' | 'end'>): Partial<Event> {
  if (start.time !== null) {
    return {
      allDay: false,
      startDate: new Date(getStartTimestamp(start)),
      endDate: new Date(getStartTimestamp(end)),
      // iOS rejects a zone that it lacks. Without one, the event keeps its instants.
      timeZone: findSupportedTimeZone(start.timeZone) ?? undefined,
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

function convertRecurrence({ start, recurrence }: CalendarEvent): RecurrenceRule | undefined {
  if (recurrence === null) return undefined;
  const { weekdays, lastDate } = recurrence;
  // `DayOfTheWeek` starts at 1 for Sunday.
  const daysOfTheWeek = weekdays.map((weekday) => ({ dayOfTheWeek: weekday + 1 }));
  const rule = { frequency: Frequency.WEEKLY, daysOfTheWeek };
  if (lastDate === null) return rule;
  // Both platforms include an occurrence that starts at `endDate`.
  const lastStart = { ...start, date: lastDate };
  return { ...rule, endDate: convertEventDates({ start: lastStart, end: lastStart }).startDate };
}

/** On Android, expo-calendar ignores `daysOfTheWeek`, so a rule repeats only its start's weekday. */
function splitByWeekday(event: CalendarEvent): CalendarEvent[] {
  if (event.recurrence === null) return [event];
  const { weekdays, lastDate } = event.recurrence;
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayCount) => ({
    ...event,
    start: shiftDate(event.start, dayCount),
    end: shiftDate(event.end, dayCount),
  }))
    .filter(({ start }) => weekdays.includes(getWeekday(start.date)))
    .filter(({ start }) => lastDate === null || start.date <= lastDate);
}

async function presentForm(event: CalendarEvent, isLast: boolean): Promise<CalendarResult> {
  const { action } = await createEventInCalendarAsync(
    {
      title: event.title,
      location: event.location ?? '',
      notes: event.notes ?? '',
      recurrenceRule: convertRecurrence(event),
      ...convertEventDates(event),
    },
    // In a new task, the call resolves before the user has left the form.
    { startNewActivityTask: isLast },
  );
  if (action === CalendarDialogResultActions.done) return 'unknown';
  return action === CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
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
      const events = Platform.OS === 'android' ? splitByWeekday(event) : [event];
      for (const earlierEvent of events.slice(0, -1)) await presentForm(earlierEvent, false);
      return presentForm(events[events.length - 1], true);
    },
  };
}
