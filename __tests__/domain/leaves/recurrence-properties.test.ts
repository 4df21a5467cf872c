import fc from 'fast-check';

import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { addDays, getWeekday } from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import { buildLeaf, TEST_TIME } from '@/test/leaf-builders';

// The 70 days from the test time hold a clock change in each of these zones but Kolkata.
const seriesArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Asia/Kolkata',
    'Pacific/Auckland',
  ),
  startTime: fc.constantFrom(null, '00:00', '02:30', '18:00', '23:30'),
  endTime: fc.constantFrom(null, '01:00', '20:00'),
  repeatWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  dayCount: fc.integer({ min: 7, max: 60 }),
  elapsedHours: fc.integer({ min: -100, max: 70 * 24 }),
});

test('a weekly event behaves as the first active one of the equivalent single events', () => {
  const property = fc.property(seriesArbitrary, (series) => {
    const { timeZone, startTime, endTime, repeatWeekdays } = series;
    const now = TEST_TIME.now + series.elapsedHours * HOUR_MS;
    const dates = Array.from({ length: series.dayCount }, (_, index) =>
      addDays('2027-03-10', index),
    );
    const getFields = (date: string) => ({
      start: { date, time: startTime, timeZone },
      end: startTime && endTime ? { date, time: endTime, timeZone } : null,
    });
    const singleEvents = dates
      .filter((date) => repeatWeekdays.includes(getWeekday(date)))
      .map((date) => buildLeaf({ kind: 'event', fields: getFields(date) }));
    const expected =
      singleEvents.find((event) => getLeafState(event, now) !== 'archived') ?? singleEvents.at(-1)!;

    const repeatUntil = { date: dates.at(-1)!, time: null, timeZone };
    const fields = { ...getFields(dates[0]), repeatWeekdays, repeatUntil };
    const summary = redactLeaf(buildLeaf({ kind: 'event', fields }), { now, isPro: true });

    expect(summary.dueAt).toBe(expected.dueAt);
    expect(getLeafState(summary, now)).toBe(getLeafState(expected, now));
  });

  fc.assert(property, { numRuns: 500 });
});
