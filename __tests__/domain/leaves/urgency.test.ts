import { getNextTransitionAt, sortByUrgency } from '@/domain/leaves/urgency';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildEventOptions, buildSummary, TEST_TIME } from '@/test/leaf-builders';

it('orders leaves: in progress, due, running for days, overdue, pending, then undated', () => {
  const leaves = [
    buildSummary({ ...buildEventOptions('2027-03-10T09:30'), title: 'in progress' }),
    buildSummary({ ...buildEventOptions('2027-03-10'), title: 'all day' }),
    buildSummary({ ...buildEventOptions('2027-03-10T20:00'), title: 'due' }),
    buildSummary({ ...buildEventOptions('2027-03-02', '2027-04-20'), title: 'multi-day' }),
    buildSummary({ kind: 'note', fields: { deadline: buildDate('2027-03-01') }, title: 'overdue' }),
    buildSummary({ ...buildEventOptions('2027-04-01'), title: 'pending' }),
    buildSummary({ kind: 'note', title: 'new' }),
    buildSummary({ kind: 'recipe', title: 'old', importedAt: TEST_TIME.now - DAY_MS }),
  ];

  const sortedLeaves = sortByUrgency([...leaves].reverse(), TEST_TIME.now);

  expect(sortedLeaves.map(({ title }) => title)).toEqual(leaves.map(({ title }) => title));
});

it.each([
  ['becomes due', '2027-03-10T23:00:00Z', true],
  ['starts', '2027-03-11T23:00:00Z', true],
  ['is running', '2027-03-12T00:00:00Z', false],
  ['ends', '2027-03-12T01:00:00Z', true],
])('getNextTransitionAt when an occurrence %s', (_name, instant, expected) => {
  const fields = { start: buildDate('2027-03-04T18:00'), repeatWeekdays: [4] };
  const now = Date.parse(instant);

  const transitionAt = getNextTransitionAt(buildSummary({ kind: 'event', fields }), now - 1);

  expect(transitionAt === now).toBe(expected);
});
