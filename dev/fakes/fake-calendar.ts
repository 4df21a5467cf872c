import type { Calendar, CalendarEvent, CalendarResult } from '@/services/calendar';

export interface FakeCalendar extends Calendar {
  formResult: CalendarResult;
  presentedEvents: CalendarEvent[];
}

export function createFakeCalendar(): FakeCalendar {
  const calendar: FakeCalendar = {
    formResult: 'saved',
    presentedEvents: [],
    async presentEventForm(event) {
      if (calendar.formResult !== 'denied') calendar.presentedEvents.push(event);
      return calendar.formResult;
    },
  };
  return calendar;
}
