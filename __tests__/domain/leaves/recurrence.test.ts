import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { archiveIfOutdated } from '@/domain/leaves/outdated-import';
import { getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

// New York's clocks go forward on 14 March 2027.
const TUESDAY_CLASS = {
  start: buildDate('2027-03-02T18:00'),
  end: buildDate('2027-03-02T20:00'),
  repeatWeekdays: [2],
  repeatUntil: buildDate('2027-04-22'),
};

const getTimestamp = (localTime: string) => getStartTimestamp(buildDate(localTime));

function buildClass(fields: Partial<LeafFields<'event'>> = {}): Leaf {
  return buildLeaf({ kind: 'event', fields: { ...TUESDAY_CLASS, ...fields } });
}

function summarizeAt(leaf: Leaf, localTime: string) {
  return redactLeaf(leaf, { now: getTimestamp(localTime), isPro: true });
}

it.each([
  ['2027-02-01T12:00', '2027-03-02T18:00', 'pending'],
  ['2027-03-09T19:59', '2027-03-09T18:00', 'due'],
  ['2027-03-09T20:00', '2027-03-16T18:00', 'pending'],
  ['2027-03-15T18:00', '2027-03-16T18:00', 'due'],
  ['2027-04-10T12:00', '2027-04-13T18:00', 'pending'],
  ['2027-04-20T20:00', '2027-04-20T18:00', 'archived'],
])('at %s the current occurrence starts at %s and is %s', (localTime, start, expectedState) => {
  const summary = summarizeAt(buildClass(), localTime);

  expect(summary).toMatchObject({
    dueAt: getTimestamp(start),
    period: { start: buildDate(start) },
  });
  expect(getLeafState(summary, getTimestamp(localTime))).toBe(expectedState);
});

it('keeps an occurrence that runs past midnight until it ends', () => {
  const leaf = buildClass({ start: buildDate('2027-03-02T23:00'), end: null });

  expect(summarizeAt(leaf, '2027-03-10T00:30').period?.start.date).toBe('2027-03-09');
});

it('starts on the first repeated weekday when `start` is on another day', () => {
  expect(buildClass({ repeatWeekdays: [4, 1] }).dueAt).toBe(getTimestamp('2027-03-04T18:00'));
});

it('is a single event when `repeatUntil` precedes the first occurrence', () => {
  const leaf = buildClass({ repeatUntil: buildDate('2027-03-01') });

  expect(leaf.archiveAt).toBe(getTimestamp('2027-03-02T20:00'));
});

it('is never archived by time without `repeatUntil`', () => {
  expect(buildClass({ repeatUntil: null }).archiveAt).toBeNull();
});

it('keeps the occurrence that was current when the user archived it', () => {
  const leaf = buildLeaf({
    kind: 'event',
    fields: TUESDAY_CLASS,
    manuallyArchivedAt: TEST_TIME.now,
  });

  expect(summarizeAt(leaf, '2027-04-10T12:00').period?.start.date).toBe('2027-03-16');
});

it.each([
  [90, null, null],
  [91, null, 'outdated'],
  [91, TUESDAY_CLASS.repeatUntil, 'eventEnded'],
])('bulk import after %i days with repeatUntil %j gives %s', (dayCount, repeatUntil, expected) => {
  const leaf = { ...buildClass({ repeatUntil }), capturedAt: TEST_TIME.now - dayCount * DAY_MS };

  expect(archiveIfOutdated(leaf).archiveReason).toBe(expected);
});
