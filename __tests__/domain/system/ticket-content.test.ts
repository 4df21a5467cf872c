import assert from 'node:assert';

import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { createTicketContent } from '@/domain/system/ticket-content';
import { getTicketWindow } from '@/domain/trips/ticket-window';
import { buildDate, buildSummary } from '@/test/leaf-builders';
import { SAMPLE_FLIGHT, SAMPLE_TICKET } from '@/test/system-fixtures';

function buildContent(changes: Partial<LeafFields<'trip'>> = {}, title = SAMPLE_FLIGHT.title) {
  const fields = { ...SAMPLE_FLIGHT.fields, ...changes };
  const window = getTicketWindow(buildSummary({ id: 'flight', kind: 'trip', title, fields }));
  assert(window);
  return createTicketContent(window, 'en-GB');
}

test('shows the gate, seat and local times, without the booking reference or name', () => {
  expect(buildContent()).toEqual(SAMPLE_TICKET);
});

test('labels the gate of a train as its platform', () => {
  expect(buildContent({ mode: 'train', gate: '4' }).summary).toBe('Platform 4 · Seat 14A');
});

test('labels the gate of a coach as its bay', () => {
  expect(buildContent({ mode: 'coach', gate: '4' }).summary).toBe('Bay 4 · Seat 14A');
});

test('shows the terminal until the gate is known', () => {
  expect(buildContent({ gate: null, terminal: '8' }).summary).toBe('Seat 14A · Terminal 8');
});

test('offers the ticket when no field is known', () => {
  expect(buildContent({ gate: null, seat: null }).summary).toBe('Tap for your ticket');
});

test('does not present the boarding time as the departure', () => {
  expect(buildContent({ departAt: buildDate('2027-03-10') }).schedule).toBe('Boards 18:45');
});

test('does not repeat a flight number that the title contains', () => {
  expect(buildContent({}, 'Flight BA 178').title).toBe('Flight BA 178');
});

test('stays under the Live Activity size limit for very long text', () => {
  const text = '🛫'.repeat(5000);

  const content = buildContent({ flightNumber: text, gate: text, seat: text, terminal: text });

  expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(4096);
});
