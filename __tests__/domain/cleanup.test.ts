import {
  createCleanupSession,
  findStaleLeaves,
  formatRemainingTime,
  listUndecidedLeaves,
} from '@/domain/cleanup';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME } from '@/test/leaf-builders';

const { now } = TEST_TIME;
const STALE_TIME = now - 14 * DAY_MS;
const staleLeaf = buildSummary({ kind: 'place', lastOpenedAt: STALE_TIME });

describe('findStaleLeaves', () => {
  it('includes an undated leaf from exactly 14 days unopened', () => {
    expect(findStaleLeaves([staleLeaf], now - 1)).toEqual([]);
    expect(findStaleLeaves([staleLeaf], now)).toEqual([staleLeaf]);
  });

  it('excludes a dated leaf', () => {
    const fields = { start: buildDate('2027-06-01') };

    expect(
      findStaleLeaves([buildSummary({ kind: 'event', fields, lastOpenedAt: STALE_TIME })], now),
    ).toEqual([]);
  });
});

test('a session starts with the least recently opened leaf', () => {
  const olderLeaf = { ...staleLeaf, id: 'older', lastOpenedAt: STALE_TIME - 1 };

  expect(createCleanupSession([staleLeaf, olderLeaf], now).leafIds).toEqual([
    'older',
    staleLeaf.id,
  ]);
});

describe('listUndecidedLeaves', () => {
  const session = createCleanupSession([staleLeaf], now);

  it('keeps a leaf that was opened during the session', () => {
    expect(listUndecidedLeaves(session, [{ ...staleLeaf, lastOpenedAt: now }])).toHaveLength(1);
  });

  it('omits a leaf that is no longer active', () => {
    expect(listUndecidedLeaves(session, [])).toEqual([]);
  });
});

describe('formatRemainingTime', () => {
  it.each([
    [600_000, '10:00'],
    [64_001, '1:05'],
    [0, null],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatRemainingTime(remainingMs)).toBe(expectedText);
  });
});
