import type { TicketContent } from '@/domain/system/ticket-content';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';

/** Departs at 19:30 New York time on the test clock's day. */
export const SAMPLE_FLIGHT = {
  kind: 'trip',
  title: 'New York to London',
  fields: {
    flightNumber: 'BA 178',
    bookingReference: 'X7KQ2M',
    passengerName: 'Ada Moreno',
    boardingAt: buildDate('2027-03-10T18:45'),
    departAt: buildDate('2027-03-10T19:30'),
    arriveAt: buildDate('2027-03-11T07:30', 'Europe/London'),
    gate: 'B22',
    seat: '14A',
  },
} satisfies DraftOptions;

export const TICKET_START_AT = Date.parse('2027-03-10T15:30:00-05:00');
export const TICKET_END_AT = Date.parse('2027-03-11T07:30:00Z');

/** The content for `SAMPLE_FLIGHT` in the en-GB locale. */
export const SAMPLE_TICKET: TicketContent = {
  leafId: 'flight',
  url: 'nableaf://ticket/flight',
  title: 'BA 178 · New York to London',
  symbolName: 'airplane',
  fields: [
    { label: 'Gate', value: 'B22' },
    { label: 'Seat', value: '14A' },
  ],
  summary: 'Gate B22 · Seat 14A',
  schedule: 'Boards 18:45 · Departs 19:30',
  endAt: TICKET_END_AT,
};
