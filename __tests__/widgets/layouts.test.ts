import { runInNewContext } from 'node:vm';

import { FREE_TIER_CONTENT } from '@/domain/system/widget-timeline';
import { SAMPLE_TICKET } from '@/test/system-fixtures';
import { renderMascotActivity } from '@/widgets/mascot-activity';
import { renderTicketActivity } from '@/widgets/ticket-activity';
import { renderTicketNotification } from '@/widgets/ticket-notification';
import { renderTicketWidget } from '@/widgets/ticket-widget';

jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

/** The widget runtime defines these as globals. Any other free identifier throws. */
const RUNTIME_GLOBAL_NAMES = [
  ...['_jsx', '_jsxs', '_jsxDEV', '_jsxFileName'],
  ...['Column', 'HStack', 'Image', 'Spacer', 'Text', 'VStack'],
  ...['containerBackground', 'font', 'frame', 'lineLimit', 'minimumScaleFactor'],
  ...['opacity', 'padding', 'resizable', 'widgetURL'],
];

/** Evaluates the string that Babel compiled `layout` to, and returns its element tree as JSON. */
function evaluateLayout(layout: unknown, props: object, environment: object = {}): string {
  const globals = RUNTIME_GLOBAL_NAMES.map((name) => [name, (...values: unknown[]) => values]);
  const renderLayout = runInNewContext(`"use strict"; (${layout})`, Object.fromEntries(globals));
  return JSON.stringify(renderLayout(props, environment));
}

test.each(['B22', '14A', 'nableaf://ticket/flight'])('the ticket activity contains %s', (text) => {
  expect(evaluateLayout(renderTicketActivity, SAMPLE_TICKET)).toContain(text);
});

test('a stale ticket activity hides the gate', () => {
  const tree = evaluateLayout(renderTicketActivity, SAMPLE_TICKET, { isStale: true });

  expect(tree).toContain('This trip has ended');
  expect(tree).not.toContain('B22');
});

test('the ticket notification shows the gate and seat', () => {
  expect(evaluateLayout(renderTicketNotification, SAMPLE_TICKET)).toContain('Gate B22 · Seat 14A');
});

test.each(['accessoryRectangular', 'systemSmall'])(
  'the %s widget shows its content',
  (widgetFamily) => {
    expect(evaluateLayout(renderTicketWidget, FREE_TIER_CONTENT, { widgetFamily })).toContain(
      'Part of Nableaf Pro',
    );
  },
);

test('the mascot activity opens its link', () => {
  const props = { url: 'nableaf://import', imageUri: 'file:///mascot.png' };

  expect(evaluateLayout(renderMascotActivity, props)).toContain('nableaf://import');
});
