import { getLeafState } from '@/domain/leaves/lifecycle';
import { archiveIfOutdated } from '@/domain/leaves/outdated-import';
import { getLeafStatusText } from '@/domain/presentation/leaf-status';
import { getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, buildSummary, TEST_TIME } from '@/test/leaf-builders';

const BILL = { kind: 'note', fields: { deadline: buildDate('2027-03-15') } } as const;
const DEADLINE_AT = getStartTimestamp(buildDate('2027-03-16'));

describe('a note with a deadline', () => {
  it.each([
    ['2027-03-10T10:00', 'pending', 'Due in 5 days'],
    ['2027-03-15T00:00', 'due', 'Due today'],
    ['2027-03-15T23:59', 'due', 'Due today'],
    ['2027-03-16T00:00', 'due', 'Overdue'],
    ['2027-04-14T23:59', 'due', 'Overdue'],
    ['2027-04-15T00:00', 'archived', 'Unopened for 30 days'],
  ])('at %s is %s and says "%s"', (localTime, expectedState, expectedText) => {
    const [summary, now] = [buildSummary(BILL), getStartTimestamp(buildDate(localTime))];

    expect(getLeafState(summary, now)).toBe(expectedState);
    expect(getLeafStatusText(summary, { ...TEST_TIME, now })).toBe(expectedText);
  });

  it('stays for 30 days after an opening that follows the deadline', () => {
    const lastOpenedAt = DEADLINE_AT + 5 * DAY_MS;

    expect(buildLeaf({ ...BILL, lastOpenedAt }).archiveAt).toBe(lastOpenedAt + 30 * DAY_MS);
  });

  it('is archived when it is completed', () => {
    const summary = buildSummary({ ...BILL, completedAt: TEST_TIME.now });

    expect(getLeafStatusText(summary, TEST_TIME)).toBe('Done');
  });

  it('is pending after a restore that follows the deadline', () => {
    const restoredAt = DEADLINE_AT + DAY_MS;

    expect(getLeafState(buildLeaf({ ...BILL, restoredAt }), restoredAt)).toBe('pending');
  });

  it('becomes due but is never archived by time when isAutoArchiveDisabled', () => {
    const leaf = buildLeaf({ ...BILL, isAutoArchiveDisabled: true });

    expect(leaf).toMatchObject({ dueAt: DEADLINE_AT, archiveAt: null });
  });

  it.each([
    ['before', DEADLINE_AT - 1, 'due'],
    ['after', DEADLINE_AT, 'archived'],
  ])('in a bulk import %s the deadline', (_name, importedAt, expectedState) => {
    const leaf = archiveIfOutdated(buildLeaf({ ...BILL, importedAt }));

    expect(getLeafState(leaf, importedAt)).toBe(expectedState);
  });
});

it('restarts the inactivity timeout at a custom reminder', () => {
  const customReminderAt = TEST_TIME.now + 45 * DAY_MS;

  const { archiveAt } = buildLeaf({ kind: 'note', customReminderAt });

  expect(archiveAt).toBe(customReminderAt + 30 * DAY_MS);
});
