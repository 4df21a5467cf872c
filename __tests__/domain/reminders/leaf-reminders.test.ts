import { listLeafReminders } from '@/domain/reminders/leaf-reminders';
import type { ReminderType } from '@/domain/reminders/reminder';
import { buildDate, buildSummary, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';

const DATE_FIELDS = {
  event: 'start',
  trip: 'departAt',
  parcel: 'expectedDate',
  code: 'expiresAt',
  note: 'deadline',
};
const start = buildDate('2027-03-20T20:00');
type DatedKind = keyof typeof DATE_FIELDS;
type ReminderCase = [type: ReminderType, kind: DatedKind, localTime: string, expected: string];

function listReminders(options: LeafOptions) {
  return listLeafReminders(buildSummary(options), null, TEST_TIME).map(
    ({ fireAt, completeReminder }) => completeReminder({ ...TEST_TIME, now: fireAt }),
  );
}

function findReminder(type: ReminderType, options: LeafOptions) {
  return listReminders(options).find((reminder) => reminder.type === type);
}

function buildDatedOptions(kind: DatedKind, localTime: string, timeZone?: string): LeafOptions {
  return { kind, fields: { [DATE_FIELDS[kind]]: buildDate(localTime, timeZone) } };
}

/** Some ICU versions put a narrow no-break space before "PM". */
function getBody(type: ReminderType, options: LeafOptions) {
  return findReminder(type, options)?.body.replace(/\s/g, ' ');
}

describe.each<[string, ReminderCase[]]>([
  [
    'on an ordinary day',
    [
      ['before', 'event', '2027-03-12T20:00', '2027-03-12T19:00-05:00'],
      ['leave', 'event', '2027-03-12T20:00', '2027-03-12T19:20-05:00'],
      ['before', 'event', '2027-03-12', '2027-03-11T09:00-05:00'],
      ['before', 'trip', '2027-03-12T21:30', '2027-03-11T21:30-05:00'],
      ['ticket', 'trip', '2027-03-12T01:30', '2027-03-11T21:30-05:00'],
      ['before', 'parcel', '2027-03-12', '2027-03-11T09:00-05:00'],
      ['codeExpiry', 'code', '2027-03-12T18:00', '2027-03-11T18:00-05:00'],
      ['deadline', 'note', '2027-03-12', '2027-03-11T09:00-05:00'],
      ['deadline', 'note', '2027-03-12T17:00', '2027-03-11T17:00-05:00'],
    ],
  ],
  [
    'at the edges of the quiet hours',
    [
      ['codeExpiry', 'code', '2027-03-12', '2027-03-11T21:00-05:00'],
      ['codeExpiry', 'code', '2027-03-12T21:59', '2027-03-11T21:59-05:00'],
      ['codeExpiry', 'code', '2027-03-12T22:00', '2027-03-11T21:00-05:00'],
      ['deadline', 'note', '2027-03-13T07:59', '2027-03-11T21:00-05:00'],
      ['deadline', 'note', '2027-03-13T08:00', '2027-03-12T08:00-05:00'],
    ],
  ],
  [
    'when DST starts',
    [
      ['before', 'event', '2027-03-14T03:30', '2027-03-14T01:30-05:00'],
      ['leave', 'event', '2027-03-14T03:30', '2027-03-14T01:50-05:00'],
      ['before', 'event', '2027-03-15', '2027-03-14T09:00-04:00'],
      ['before', 'trip', '2027-03-14T06:00', '2027-03-13T05:00-05:00'],
      ['ticket', 'trip', '2027-03-14T06:00', '2027-03-14T01:00-05:00'],
      ['codeExpiry', 'code', '2027-03-14', '2027-03-13T21:00-05:00'],
    ],
  ],
  [
    'when DST ends',
    [
      ['before', 'event', '2027-11-07T02:00', '2027-11-07T01:00-05:00'],
      ['leave', 'event', '2027-11-07T02:00', '2027-11-07T01:20-05:00'],
      ['before', 'event', '2027-11-08', '2027-11-07T09:00-05:00'],
      ['before', 'trip', '2027-11-07T04:00', '2027-11-06T05:00-04:00'],
      ['ticket', 'trip', '2027-11-07T04:00', '2027-11-07T01:00-04:00'],
      ['codeExpiry', 'code', '2027-11-07', '2027-11-06T21:00-04:00'],
    ],
  ],
])('%s', (_description, cases) => {
  test.each(cases)(
    'the %s reminder of the %s on %s fires at %s',
    (type, kind, localTime, expected) => {
      expect(findReminder(type, buildDatedOptions(kind, localTime))?.fireAt).toBe(
        Date.parse(expected),
      );
    },
  );
});

test('a date-only reminder fires at 09:00 in the zone of the date', () => {
  const reminder = findReminder('before', buildDatedOptions('event', '2027-03-20', 'Asia/Tokyo'));

  expect(reminder?.fireAt).toBe(Date.parse('2027-03-19T09:00+09:00'));
});

test.each<[string, LeafOptions, ReminderType[]]>([
  ['a code', buildDatedOptions('code', '2027-03-20'), ['codeExpiry']],
  ['an all-day event', buildDatedOptions('event', '2027-03-20'), ['before']],
  [
    'a stay',
    { kind: 'trip', fields: { mode: 'stay', departAt: buildDate('2027-03-20T15:00') } },
    ['before'],
  ],
  ['an undated event', { kind: 'event' }, []],
  ['a note', { kind: 'note' }, []],
  ['a deadline', buildDatedOptions('note', '2027-03-20'), ['deadline', 'deadline']],
  [
    'an online event',
    { kind: 'event', fields: { start, venue: 'Zoom' }, isSensitive: true },
    ['before'],
  ],
  ['a recipe with a reminder', { kind: 'recipe', customReminderAt: TEST_TIME.now }, ['custom']],
])('%s gets only the reminder types that apply to it', (_description, options, expectedTypes) => {
  expect(listReminders(options).map(({ type }) => type)).toEqual(expectedTypes);
});

test('a ticket reminder links to the ticket, and other reminders to the leaf', () => {
  const urls = listReminders(buildDatedOptions('trip', '2027-03-20T10:00')).map(({ url }) => url);

  expect(urls).toEqual(['nableaf://leaf/test-leaf', 'nableaf://ticket/test-leaf']);
});

test.each<[string | undefined, LeafOptions]>([
  ['complete', buildDatedOptions('note', '2027-03-20')],
  ['maps', { kind: 'event', fields: { start, venue: 'Lupa' } }],
  ['join', { kind: 'event', fields: { start, meetingUrl: 'https://meet.example/1' } }],
  [undefined, { kind: 'event', fields: { start, venue: 'Lupa' }, isSensitive: true }],
])('the action of a reminder is %s for %j', (expected, options) => {
  expect(listReminders(options)[0].actionType).toBe(expected);
});

test('a weekly event has a reminder for each coming occurrence, at the same local time', () => {
  const fields = {
    start: buildDate('2027-03-04T18:00'),
    repeatWeekdays: [4],
    repeatUntil: buildDate('2027-03-18'),
  };

  const reminders = listReminders({ kind: 'event', fields }).filter(
    ({ type }) => type === 'before',
  );

  expect(reminders.map(({ fireAt }) => fireAt)).toEqual(
    ['2027-03-11T17:00-05:00', '2027-03-18T17:00-04:00'].map(Date.parse),
  );
});

describe('the body', () => {
  test.each<ReminderCase>([
    ['before', 'event', '2027-03-20T20:00', 'Starts tonight at 8:00 PM'],
    ['before', 'event', '2027-03-20T00:30', 'Starts tomorrow at 12:30 AM'],
    ['before', 'trip', '2027-03-20T08:05', 'Departs tomorrow at 8:05 AM'],
    ['before', 'trip', '2027-03-15T00:30', 'Departs on Mon, Mar 15 at 12:30 AM'],
    ['before', 'trip', '2027-11-07T23:30', 'Departs tonight at 11:30 PM'],
    ['before', 'parcel', '2027-03-20', 'Expected tomorrow'],
    [
      'leave',
      'event',
      '2027-03-20T13:00',
      'Time to leave. It starts today at 1:00 PM, an estimated 30 min away.',
    ],
    ['codeExpiry', 'code', '2027-03-20T18:00', 'This code expires tomorrow at 6:00 PM.'],
    ['deadline', 'note', '2027-03-20', 'Due tomorrow.'],
    ['codeExpiry', 'code', '2027-03-14', 'The last day to use this code is tomorrow.'],
  ])(
    'of the %s reminder of the %s on %s is relative to fireAt',
    (type, kind, localTime, expected) => {
      expect(getBody(type, buildDatedOptions(kind, localTime))).toBe(expected);
    },
  );

  test('names a zone that differs from the device’s', () => {
    const trip = buildDatedOptions('trip', '2027-03-20T12:00', 'Europe/Athens');

    expect(getBody('before', trip)).toBe('Departs tomorrow at 12:00 PM Athens time');
  });

  test('does not call a boarding time a departure', () => {
    const fields = { boardingAt: buildDate('2027-03-20T07:25'), flightNumber: 'BA 178' };

    expect(getBody('before', { kind: 'trip', fields })).toBe('Boards tomorrow at 7:25 AM · BA 178');
  });

  test('of a ticket reminder has the gate and seat but no booking reference', () => {
    const fields = {
      departAt: buildDate('2027-03-20T08:05'),
      gate: 'B22',
      seat: '22A',
      bookingReference: 'K7Q2ZD',
    };

    expect(getBody('ticket', { kind: 'trip', fields })).toBe(
      'Departs 8:05 AM · Gate B22 · Seat 22A',
    );
  });
});

describe('a sensitive leaf', () => {
  const secret = 'hunter2';
  const date = buildDate('2027-03-20T20:00');

  test.each<LeafOptions>([
    { kind: 'event', fields: { start: date, venue: secret } },
    { kind: 'trip', fields: { departAt: date, flightNumber: secret, gate: secret } },
    { kind: 'parcel', fields: { expectedDate: date, carrier: secret } },
    { kind: 'code', fields: { expiresAt: date, codeText: secret } },
  ])('of kind $kind has no title or field in its reminders', (options) => {
    const reminders = listReminders({ ...options, title: secret, isSensitive: true });

    expect(reminders[0].title).toBe('Private leaf');
    expect(JSON.stringify(reminders)).not.toContain(secret);
  });
});
