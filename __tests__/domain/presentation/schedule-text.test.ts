import { listScheduleSteps } from '@/domain/presentation/schedule-steps';
import { describeDraftSchedule, describeSchedule } from '@/domain/presentation/schedule-text';
import {
  buildDate,
  buildDraft,
  buildEventOptions,
  buildLeaf,
  TEST_TIME,
  type DraftOptions,
  type LeafOptions,
} from '@/test/leaf-builders';

const departAt = buildDate('2027-03-11T08:05');
const arriveAt = buildDate('2027-03-11T19:45', 'Europe/London');
const weeklyFields = { start: buildDate('2027-03-02T18:00'), repeatWeekdays: [2] };

describe('describeDraftSchedule', () => {
  test.each<[string, DraftOptions, string, string]>([
    [
      'a due event',
      buildEventOptions('2027-03-10T20:00'),
      'Ripe now. Falls tonight at 10:00 PM.',
      'It ripens a day ahead and falls 2 hours after it starts.',
    ],
    [
      'a pending event',
      buildEventOptions('2027-03-12T20:00'),
      'Ripens tomorrow at 8:00 PM. Falls on Fri, Mar 12 at 10:00 PM.',
      'It ripens a day ahead and falls 2 hours after it starts.',
    ],
    [
      'an all-day event',
      buildEventOptions('2027-03-12'),
      'Ripens tomorrow. Falls at the end of Fri, Mar 12.',
      'It ripens a day ahead and falls when its day ends.',
    ],
    [
      'a past event',
      buildEventOptions('2027-03-09T20:00'),
      'Falls as soon as you save it.',
      'Its date has passed.',
    ],
    [
      'an undated event',
      { kind: 'event' },
      'Needs a date. Falls on Fri, Apr 9 unless you open it again.',
      'It falls after 30 days unopened.',
    ],
    [
      'a flight',
      { kind: 'trip', fields: { departAt, arriveAt } },
      'Ripe now. Falls tomorrow at 7:45 PM London time.',
      'It ripens a day ahead and falls on landing.',
    ],
    [
      'a flight without an arrival',
      { kind: 'trip', fields: { departAt } },
      'Ripe now. Falls on Fri, Mar 12 at 8:05 AM.',
      'It ripens a day ahead and falls a day after it starts.',
    ],
    [
      'a note',
      { kind: 'note' },
      'Falls on Fri, Apr 9 unless you open it again.',
      'It falls after 30 days unopened.',
    ],
    [
      'a deadline',
      { kind: 'note', fields: { deadline: buildDate('2027-03-18') } },
      'Ripens on Thu, Mar 18. Falls when you mark it as done.',
      'It ripens a day ahead and falls when you mark it as done.',
    ],
    [
      'a weekly event that has begun',
      { kind: 'event', fields: { ...weeklyFields, repeatUntil: buildDate('2027-04-20') } },
      'Ripens on Mon, Mar 15 at 6:00 PM. Falls on Tue, Apr 20 at 8:00 PM.',
      'It ripens a day ahead and falls after the last one.',
    ],
    [
      'a weekly event without a last date',
      { kind: 'event', fields: weeklyFields },
      'Ripens on Mon, Mar 15 at 6:00 PM. Stays until you let it fall.',
      'It does not fall by itself.',
    ],
    [
      'a recipe',
      { kind: 'recipe' },
      'Stays until you let it fall.',
      'It does not ripen or fall by itself.',
    ],
  ])('gives the times and the reason for %s', (_description, options, text, reason) => {
    expect(describeDraftSchedule(buildDraft(options), TEST_TIME)).toMatchObject({ text, reason });
  });
});

describe('describeSchedule', () => {
  const leaf = buildLeaf(buildEventOptions('2027-03-12T20:00'));

  test.each([
    ['2027-03-11T19:59:59.999-05:00', 'Ripens tonight at 8:00 PM. Falls tomorrow at 10:00 PM.'],
    ['2027-03-11T20:00:00.000-05:00', 'Ripe now. Falls tomorrow at 10:00 PM.'],
    ['2027-03-12T21:59:59.999-05:00', 'Ripe now. Falls tonight at 10:00 PM.'],
    ['2027-03-12T22:00:00.000-05:00', 'Fell tonight at 10:00 PM.'],
  ])('at %s the text is "%s"', (instant, expected) => {
    expect(describeSchedule(leaf, { ...TEST_TIME, now: Date.parse(instant) }).text).toBe(expected);
  });

  test('a note in a custom branch has no archive time', () => {
    const note = buildLeaf({ kind: 'note', branchId: 'documents' });
    expect(describeSchedule(note, TEST_TIME).text).toBe('Stays until you let it fall.');
  });
});

describe('listScheduleSteps', () => {
  function listStepTexts(options: LeafOptions): string[] {
    return listScheduleSteps(buildLeaf(options), TEST_TIME).map(
      ({ title, caption }) => `${title}: ${caption}`,
    );
  }

  test('a due flight counts down to its departure and is archived on landing', () => {
    const texts = listStepTexts({ kind: 'trip', fields: { departAt, arriveAt } });
    expect(texts).toEqual(['Caught: Today', 'Ripe now: Departs in 22 hours', 'Falls: On landing']);
  });

  test('a boarding time is not called a departure', () => {
    expect(listStepTexts({ kind: 'trip', fields: { boardingAt: departAt } })).toContain(
      'Ripe now: Boards in 22 hours',
    );
  });

  test('a due event counts down to its start', () => {
    expect(listStepTexts(buildEventOptions('2027-03-10T20:00'))).toContain(
      'Ripe now: Starts in 10 hours',
    );
  });

  test('an all-day event just after a clock change becomes due on a day, not at a time', () => {
    expect(listStepTexts(buildEventOptions('2027-03-15'))).toContain('Ripens: Sun, Mar 14');
  });

  test('an undated leaf has no due step', () => {
    expect(listStepTexts({ kind: 'note' })).toEqual([
      'Caught: Today',
      'Falls: Fri, Apr 9, if unopened',
    ]);
  });

  test('a leaf archived before it became due has no due step', () => {
    const texts = listStepTexts({
      ...buildEventOptions('2027-03-20T20:00'),
      manuallyArchivedAt: TEST_TIME.now,
    });
    expect(texts).toEqual(['Caught: Today', 'Fell: Today']);
  });
});

test('the reason of an archived leaf is in the past tense', () => {
  const leaf = buildLeaf({ kind: 'event', fields: { start: buildDate('2027-03-01T20:00') } });
  expect(describeSchedule(leaf, TEST_TIME).reason).toBe('It fell 2 hours after it started.');
});
