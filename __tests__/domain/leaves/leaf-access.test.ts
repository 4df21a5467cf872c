import { getLeafAccess } from '@/domain/leaves/leaf-access';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const FREE_TIER = { now: TEST_TIME.now, isPro: false, isLockEnabled: false, unlockedLeafIds: [] };
const PRO_TIER = { ...FREE_TIER, isPro: true, isLockEnabled: true };
const FREE_ACCESS_END_AT = TEST_TIME.now + DAY_MS;

const note = buildLeaf({ kind: 'note' });
const sensitiveNote = buildLeaf({
  kind: 'note',
  title: 'hunter2',
  fields: { text: 'hunter2' },
  rawText: 'hunter2',
  isSensitive: true,
});

describe('getLeafAccess', () => {
  it('ends free access exactly 24 hours after the import', () => {
    expect(getLeafAccess(note, { ...FREE_TIER, now: FREE_ACCESS_END_AT - 1 })).toBe('granted');
    expect(getLeafAccess(note, { ...FREE_TIER, now: FREE_ACCESS_END_AT })).toBe('upgradeRequired');
  });

  it('grants Pro access after 24 hours', () => {
    expect(getLeafAccess(note, { ...PRO_TIER, now: FREE_ACCESS_END_AT })).toBe('granted');
  });

  it('requires authentication for a sensitive leaf when another leaf is unlocked', () => {
    const context = { ...PRO_TIER, unlockedLeafIds: ['another-leaf'] };

    expect(getLeafAccess(sensitiveNote, context)).toBe('authenticationRequired');
  });

  it('grants access to an unlocked sensitive leaf', () => {
    const context = { ...PRO_TIER, unlockedLeafIds: [sensitiveNote.id] };

    expect(getLeafAccess(sensitiveNote, context)).toBe('granted');
  });

  it('grants access to a sensitive leaf when the lock was never enabled', () => {
    expect(getLeafAccess(sensitiveNote, FREE_TIER)).toBe('granted');
  });
});

describe('redactLeaf', () => {
  it.each([FREE_TIER, PRO_TIER])('omits sensitive text and images when isPro is $isPro', (tier) => {
    expect(JSON.stringify(redactLeaf(sensitiveNote, tier))).not.toMatch(/hunter2|\.png|\.jpg/);
  });

  it('uses the visible label as the title of a sensitive leaf', () => {
    expect(redactLeaf({ ...sensitiveNote, visibleLabel: 'Bank' }, PRO_TIER).title).toBe('Bank');
  });

  it('keeps the title and date but not the details after free access ends', () => {
    const start = buildDate('2027-03-20T19:00');
    const event = buildLeaf({ kind: 'event', title: 'Dinner', fields: { start, venue: 'Lupa' } });

    const summary = redactLeaf(event, { ...FREE_TIER, now: FREE_ACCESS_END_AT });

    expect(summary).toMatchObject({ title: 'Dinner', period: { start }, details: null });
  });
});
