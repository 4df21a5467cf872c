import type { NoticeChange } from '@/domain/updates/notice';
import { extractDrafts, extractDraftsAsKind } from '@/extraction/extract-drafts';
import { buildChat, createScreenInput } from '@/test/update-builders';

function formatChange(change: NoticeChange): string {
  if (change.type === 'time')
    return [change.role, change.date?.slice(5), change.time].filter(Boolean).join(' ');
  if (change.type === 'shift') return `${change.role} by ${change.minutes}`;
  return change.type === 'text' ? `${change.fieldName} ${change.value}` : change.type;
}

/** The messages are captured on Wednesday 3 March 2027. */
function readChanges(...messages: string[]): string[] {
  const draft = extractDrafts(createScreenInput(buildChat('Sender', ...messages))).at(-1);
  return draft?.notice?.changes.map(formatChange) ?? [];
}

describe('a company’s message', () => {
  it.each([
    ['KL 1008 now departs at 18:40.', ['departure 18:40']],
    ['KL 1008 is delayed: 18:05 → 18:40', ['start 18:40']],
    ['KL 1008 is delayed. Departure 18:05 → 18:40', ['departure 18:40']],
    ['KL 1008 is running 45 minutes late.', ['start by 45']],
    ['KL 1008 is back on schedule.', ['start by 0']],
    ['KL 1008 will now depart at 17:05 instead of 19:40.', ['departure 17:05']],
    ['KL 1008 is now expected to land at 21:10 at gate D4.', ['arrival 21:10']],
    ['Gate change for KL 1008: now gate D7 (was D4).', ['gate D7']],
    ['Flight KL 1008. Gate: 7 (previously 4).', ['gate 7']],
    ['Your seat on KL 1008 has changed from 9C to 14F.', ['seat 14F']],
    ['Your seat on KL 1008 has changed from 9C to 18H.', ['seat 18H']],
    ['Delay alert: KL 1008. Was 6:30 PM, now 7:20 PM.', ['start 19:20']],
    ['Your train now leaves from platform 8 instead of platform 7.', ['gate 8']],
    ['Your stay has been extended by two nights.', ['end by 2880']],
    ['Your appointment has moved from March 9 to March 16.', ['start 03-16']],
    ['Your booking has moved to Elm Hall.', ['venue Elm Hall']],
    ['Your parcel was delivered.', ['arrival 03-03', 'delivery']],
    ["We tried to deliver your parcel. We'll try again tomorrow.", ['start 03-04']],
    ['KL 1008 now departs at 18:40. Arrives 20:05.', ['departure 18:40', 'arrival 20:05']],
    ['Your stay now ends on March 9.', ['end 03-09']],
    ['Your parcel was rescheduled from 03/05 to 03/08.', ['start 03-08']],
    ['Snow has delayed your parcel by two days.', ['start by 2880']],
    ['Your stay will now run until March 9.', ['end 03-09']],
    ['Your booking was cancelled free of charge.', ['cancellation']],
    ['Your flight will not operate.', ['cancellation']],
    ['Your ticket is cancelled. A refund is due by March 20.', ['cancellation']],
  ])('"%s" states %j', (message, expectedChanges) => {
    expect(readChanges(message)).toEqual(expectedChanges);
  });

  it.each([
    'KL 1008 may be delayed or cancelled.',
    'If your booking is cancelled, one night is charged.',
    'Your booking will be cancelled unless you pay today.',
    'Your ticket cannot be cancelled.',
    'Your booking can be amended or cancelled until noon.',
    'Your appointment is soon. Visits cancelled with no notice are charged.',
    'Your parcel is on its way. We will write once it has been delivered.',
    'KL 1008 is boarding 15 minutes early.',
    'Your appointment is on Friday. Come 15 minutes early.',
    'Please arrive 30 minutes earlier than usual for KL 1008.',
    'Some trains have been cancelled today.',
    'Your parcel could not be delivered.',
  ])('"%s" changes nothing', (message) => {
    expect(readChanges(message)).toEqual([]);
  });

  it('does not read the timestamp above it as a value', () => {
    expect(readChanges('^ ~ Today 11:40 AM', 'KL 1008 now departs from gate D7.')).toEqual([
      'gate D7',
    ]);
  });

  it('ignores a delivery above a parcel that is still to come', () => {
    expect(readChanges('Your parcel was delivered.', 'Your parcel is due tomorrow.')).not.toContain(
      'delivery',
    );
  });

  it('ignores the cancellation of an earlier plan further up the thread', () => {
    const messages = [
      '^ ~ Feb 8 at 9:00 AM',
      'Your appointment was cancelled.',
      '^ ~ Today 9:00 AM',
      'Your appointment is on March 9 at 10:20 AM.',
    ];

    expect(readChanges(...messages)).toEqual([]);
  });
});

test('a page that prints the plan twice states the times of its new section', () => {
  const rows = [
    '# Your flight KL 1008 has changed',
    '## New schedule',
    'Departs | > 14:50',
    'Arrives | > 17:15',
    '## Previous schedule',
    'Departs | > 16:10',
    'Arrives | > 18:35',
  ];

  const [{ notice }] = extractDrafts(createScreenInput(rows.join('\n')));

  expect(notice?.changes.map(formatChange)).toEqual(['departure 14:50', 'arrival 17:15']);
});

test.each([
  'Your parking pass was cancelled and refunded.',
  'The show is cancelled in bad weather.',
  'The show is cancelled if it rains.',
  'Nothing Is Off Limits Tour',
  'Cancelled (0)',
])('"%s" does not cancel the event that its page prints', (sentence) => {
  const rows = ['# Jazz Night', 'Friday, April 9 at 8pm', 'Elm Hall', sentence];

  const [{ notice }] = extractDraftsAsKind(createScreenInput(rows.join('\n')), 'event');

  expect(notice?.changes ?? []).toEqual([]);
});

test('a change is found below a paragraph that ends with a neutral phrase', () => {
  const rows = [
    'This page about your visit was last updated.',
    '',
    'KL 1008 is delayed by 2 hours.',
  ];

  const [{ notice }] = extractDrafts(createScreenInput(rows.join('\n')));

  expect(notice?.changes.map(formatChange)).toEqual(['start by 120']);
});

test('the top notification of a lock screen is the newest', () => {
  const input = createScreenInput(
    'KL 1008 now departs from gate D9.\n\nKL 1008 now departs from gate D4.',
  );
  const clockLines = [
    { text: 'Wednesday, March 3', frame: { left: 230, top: 100, width: 320, height: 36 } },
    { text: '12:00', frame: { left: 220, top: 140, width: 340, height: 130 } },
  ];

  const [{ notice }] = extractDrafts({ ...input, lines: [...clockLines, ...input.lines] });

  expect(notice?.changes.map(formatChange)).toEqual(['gate D4', 'gate D9']);
});

describe('a conversation', () => {
  it.each([
    ['an accepted proposal', ['can we make it 8?', '> sure'], ['start 08:00']],
    ['a refused proposal', ['can we move it to Sunday?', "> sorry, I can't"], []],
    ['an unanswered proposal', ['can we move it to Sunday?'], []],
    [
      'a counter-proposal',
      ['can we move it to Sunday at 6?', '> 6 is too early, 6:30?', 'ok then'],
      ['start 03-07 06:00', 'start 06:30'],
    ],
    ['a withdrawn change', ["let's make it 9", '> ok', 'never mind'], []],
    ['a shift', ['could we do an hour earlier tomorrow?', '> yes'], ['start by -60']],
    ['a shift with its result', ['an hour later, so 8:30. ok?', '> yes'], ['start 08:30']],
    [
      'a time with its shift',
      ['we start at 7pm, an hour later than planned', '> ok'],
      ['start 19:00'],
    ],
    ['a cancellation without a pronoun', ['need to cancel tonight', '> ok'], ['cancellation']],
    ['a question about a cancellation', ['is it cancelled?', '> no'], []],
    ['one of a group who declines', ["sorry all, I can't make it", '> shame'], []],
    ['a new suggestion', ['How about tennis on Sunday at 4pm?', '> yes'], []],
  ])('reads %s', (_name, messages, expectedChanges) => {
    expect(readChanges(...messages)).toEqual(expectedChanges);
  });
});
