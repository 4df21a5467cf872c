import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Reminder } from '@/domain/reminders/reminder';
import { planReminders } from '@/domain/reminders/reminder-plan';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { addDays } from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME } from '@/test/leaf-builders';

const SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  isPro: true,
  disabledReminderTypes: ['cleanup', 'weeklyChallenge'],
};
const EVENT = buildSummary({ kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } });
const LEAVE_AT = Date.parse('2027-03-12T19:20-05:00');
const TRIP = buildSummary({
  kind: 'trip',
  id: 'trip',
  fields: { departAt: buildDate('2027-03-12T16:00'), arriveAt: buildDate('2027-03-12T19:00') },
});
const WINDOW_START_AT = Date.parse('2027-03-12T12:00-05:00');
const ARRIVAL_AT = Date.parse('2027-03-12T19:00-05:00');

function createPlan(
  leaves: LeafSummary[],
  { now = TEST_TIME.now, settings = SETTINGS, deliveryTimes = new Map<string, number>() } = {},
) {
  return planReminders({ leaves, settings, time: { ...TEST_TIME, now }, deliveryTimes });
}

function listTypes(reminders: Reminder[]) {
  return reminders.map(({ type }) => type);
}

test('the free tier has no reminders', () => {
  const plan = createPlan([EVENT, TRIP], { now: WINDOW_START_AT, settings: DEFAULT_SETTINGS });

  expect(plan).toEqual({ scheduledReminders: [], immediateReminders: [] });
});

test('a reminder is still scheduled 1 ms before it fires', () => {
  expect(listTypes(createPlan([EVENT], { now: LEAVE_AT - 1 }).scheduledReminders)).toEqual([
    'leave',
  ]);
});

describe('after its time has passed', () => {
  const start = buildDate('2027-03-12T20:00');
  const onlineEvent = buildSummary({ kind: 'event', fields: { start, venue: 'Zoom' } });
  const code = buildSummary({ kind: 'code', fields: { expiresAt: start } });
  const bill = buildSummary({ kind: 'note', fields: { deadline: buildDate('2027-03-12') } });

  test.each([
    [['leave'], '2027-03-12T19:25-05:00', EVENT],
    [[], '2027-03-12T20:00-05:00', EVENT],
    [['before'], '2027-03-12T19:25-05:00', onlineEvent],
    [['codeExpiry'], '2027-03-12T12:00-05:00', code],
    [['deadline'], '2027-03-12T12:00-05:00', bill],
    [[], '2027-03-13T12:00-05:00', bill],
  ])('%j is immediate at %s', (expectedTypes, instant, leaf) => {
    const plan = createPlan([leaf], { now: Date.parse(instant) });

    expect(listTypes(plan.immediateReminders)).toEqual(expectedTypes);
  });

  test('an expiry reminder waits for the end of the quiet hours', () => {
    expect(createPlan([code], { now: Date.parse('2027-03-12T02:59-05:00') })).toMatchObject({
      scheduledReminders: [{ fireAt: Date.parse('2027-03-12T08:00-05:00') }],
      immediateReminders: [],
    });
  });
});

test('only the soonest 60 reminders are scheduled, in order', () => {
  const parcels = Array.from({ length: 70 }, (_, index) =>
    buildSummary({
      kind: 'parcel',
      id: `parcel-${index}`,
      fields: { expectedDate: buildDate(addDays('2027-04-01', index)) },
    }),
  );

  const { scheduledReminders } = createPlan([...parcels].reverse());

  expect(scheduledReminders.map(({ leafId }) => leafId)).toEqual(
    parcels.slice(0, 60).map(({ id }) => id),
  );
});

test.each([
  [
    'a reminder that the user set',
    buildSummary({ kind: 'recipe', customReminderAt: TEST_TIME.now + HOUR_MS }),
  ],
  [
    'a travel time of days',
    buildSummary({
      kind: 'event',
      fields: { start: buildDate('2027-03-16T20:00'), travelMinutes: 5 * 24 * 60 },
    }),
  ],
])('a full plan still takes a less urgent leaf with %s', (_description, leaf) => {
  const events = Array.from({ length: 40 }, (_, index) => ({ ...EVENT, id: `event-${index}` }));

  const { scheduledReminders } = createPlan([...events, leaf]);

  expect(scheduledReminders[0].leafId).toBe(leaf.id);
});

test('two weekly events share a full plan equally', () => {
  const leaves = ['first', 'second'].map((id) =>
    buildSummary({
      kind: 'event',
      id,
      fields: { start: buildDate('2027-03-12T20:00'), repeatWeekdays: [1, 5] },
    }),
  );

  const { scheduledReminders } = createPlan(leaves);

  expect(scheduledReminders.filter(({ leafId }) => leafId === 'second')).toHaveLength(30);
});

describe('the ticket reminder', () => {
  test.each([
    ['is scheduled 1 ms before the window', WINDOW_START_AT - 1, ['ticket'], []],
    ['is immediate at the start of the window', WINDOW_START_AT, [], ['ticket']],
    ['is immediate 1 ms before the arrival', ARRIVAL_AT - 1, [], ['ticket']],
    ['is absent at the arrival', ARRIVAL_AT, [], []],
  ])('%s', (_description, now, scheduledTypes, immediateTypes) => {
    const plan = createPlan([TRIP], { now });

    expect(listTypes(plan.scheduledReminders)).toEqual(scheduledTypes);
    expect(listTypes(plan.immediateReminders)).toEqual(immediateTypes);
  });

  test('is not immediate at the instant at which the scheduled one fires', () => {
    const deliveryTimes = new Map([['ticket:trip', WINDOW_START_AT]]);

    expect(createPlan([TRIP], { now: WINDOW_START_AT, deliveryTimes }).immediateReminders).toEqual(
      [],
    );
  });

  test.each([
    ['is not repeated when the window moves by less than 12 hours', 12 * HOUR_MS - 1, []],
    ['is repeated when the window moves by 12 hours', 12 * HOUR_MS, ['ticket']],
  ])('%s', (_description, delayMs, expectedTypes) => {
    const now = WINDOW_START_AT - delayMs;

    const plan = createPlan([TRIP], { now, deliveryTimes: new Map([['ticket:trip', now]]) });

    expect(listTypes(plan.scheduledReminders)).toEqual(expectedTypes);
  });
});
