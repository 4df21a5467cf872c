import { readFileSync } from 'node:fs';

import { createWatchSnapshot } from '@/domain/system/watch-snapshot';
import { buildDate, buildSummary, TEST_TIME } from '@/test/leaf-builders';
import { SAMPLE_FLIGHT, TICKET_END_AT } from '@/test/system-fixtures';

const FLIGHT = buildSummary(SAMPLE_FLIGHT);

function buildRecipe(title: string, steps: string[]) {
  return buildSummary({ id: title, kind: 'recipe', title, fields: { steps } });
}

test('lists dated leaves, soonest first', () => {
  const fields = { start: buildDate('2027-03-10T12:30'), venue: 'Lupa' };
  const leaves = [
    buildSummary({ kind: 'note' }),
    FLIGHT,
    buildSummary({ kind: 'event', title: 'Lunch', fields }),
  ];

  expect(createWatchSnapshot(leaves, TEST_TIME).upcomingLeaves).toMatchObject([
    { title: 'Lunch', detail: 'Lupa' },
    { title: 'New York to London', detail: 'Gate B22 · Seat 14A', archiveAt: TICKET_END_AT },
  ]);
});

test('omits a past event that was restored', () => {
  const fields = { start: buildDate('2027-03-01T12:30') };
  const event = buildSummary({ kind: 'event', fields, restoredAt: TEST_TIME.now });

  expect(createWatchSnapshot([event], TEST_TIME).upcomingLeaves).toEqual([]);
});

test('lists each coming occurrence of a weekly event until that occurrence ends', () => {
  const start = buildDate('2027-03-02T18:00');
  const fields = { start, repeatWeekdays: [2], repeatUntil: buildDate('2027-03-23') };

  const snapshot = createWatchSnapshot([buildSummary({ kind: 'event', fields })], TEST_TIME);

  expect(snapshot.upcomingLeaves.map(({ archiveAt }) => archiveAt)).toEqual([
    Date.parse('2027-03-16T20:00-04:00'),
    Date.parse('2027-03-23T20:00-04:00'),
  ]);
});

test('lists at most 20 dated leaves', () => {
  expect(createWatchSnapshot(Array(21).fill(FLIGHT), TEST_TIME).upcomingLeaves).toHaveLength(20);
});

test('includes only recipes that have steps', () => {
  const leaves = [buildRecipe('Soup', ['Chop.', 'Simmer.']), buildRecipe('Salad', [])];

  expect(createWatchSnapshot(leaves, TEST_TIME).recipes).toEqual([
    { id: 'Soup', title: 'Soup', steps: ['Chop.', 'Simmer.'] },
  ]);
});

test('skips a recipe that exceeds the remaining size and keeps a later one that fits', () => {
  const longSteps = ['Stir. '.repeat(5000)];
  const leaves = [
    buildRecipe('Stew', longSteps),
    buildRecipe('Ragu', longSteps),
    buildRecipe('Toast', ['Toast.']),
  ];

  const { recipes } = createWatchSnapshot(leaves, TEST_TIME);

  expect(recipes.map(({ title }) => title)).toEqual(['Stew', 'Toast']);
});

test('has the version and property names that the watch app decodes', () => {
  const swiftSource = readFileSync('targets/watch/Snapshot.swift', 'utf8');
  const decodedNames = [...swiftSource.matchAll(/let (\w+):/g)].map(([, name]) => name);

  const snapshot = createWatchSnapshot([FLIGHT, buildRecipe('Soup', ['Chop.'])], TEST_TIME);

  expect(swiftSource).toContain(`supportedVersion = ${snapshot.version}`);
  expect([snapshot, ...snapshot.upcomingLeaves, ...snapshot.recipes].flatMap(Object.keys)).toEqual(
    decodedNames,
  );
});
