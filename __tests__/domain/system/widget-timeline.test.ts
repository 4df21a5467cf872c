import { createWidgetTimeline } from '@/domain/system/widget-timeline';
import { HOUR_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME } from '@/test/leaf-builders';
import { SAMPLE_FLIGHT, TICKET_END_AT, TICKET_START_AT } from '@/test/system-fixtures';

const FLIGHT = buildSummary(SAMPLE_FLIGHT);

function listHeadlines(leaves = [FLIGHT], now = TEST_TIME.now) {
  return createWidgetTimeline(leaves, { ...TEST_TIME, now }).map(({ startAt, content }) => [
    startAt,
    content.headline,
  ]);
}

test('shows the date, then the gate from 4 hours before departure until arrival', () => {
  expect(listHeadlines()).toEqual([
    [TEST_TIME.now, 'Wed, Mar 10'],
    [TICKET_START_AT, 'Gate B22 · Seat 14A'],
    [TICKET_END_AT, 'No trips coming up'],
  ]);
});

test('starts with the gate at the first instant of the ticket window', () => {
  expect(listHeadlines([FLIGHT], TICKET_START_AT)).toEqual([
    [TICKET_START_AT, 'Gate B22 · Seat 14A'],
    [TICKET_END_AT, 'No trips coming up'],
  ]);
});

test('switches to a connecting flight when its window opens, once the first one has left', () => {
  const departAt = buildDate('2027-03-11T09:00', 'Europe/London');
  const connection = buildSummary({ kind: 'trip', fields: { departAt, gate: 'A3' } });

  const entries = listHeadlines([connection, FLIGHT]);

  expect(entries.find(([, headline]) => headline === 'Gate A3')?.[0]).toBe(
    connection.dueAt! - 4 * HOUR_MS,
  );
});

test('ignores a stay', () => {
  const stay = buildSummary({ kind: 'trip', fields: { ...SAMPLE_FLIGHT.fields, mode: 'stay' } });

  expect(listHeadlines([stay])).toEqual([[TEST_TIME.now, 'No trips coming up']]);
});

test('contains no null for a trip that has only a date', () => {
  const trip = buildSummary({ kind: 'trip', fields: { departAt: buildDate('2027-03-12') } });

  expect(JSON.stringify(createWidgetTimeline([trip], TEST_TIME))).not.toContain('null');
});
