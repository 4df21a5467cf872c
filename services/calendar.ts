import type { DateValue } from '@/domain/date-value';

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
