import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { DAY_MS } from '@/domain/time/duration';
import { CHALLENGES, listChallengeLeaves } from '@/domain/weekly-challenge';
import { buildSummary } from '@/test/leaf-builders';

const NOTE = buildSummary({ kind: 'note' });
const NOW = NOTE.importedAt;

describe('listChallengeLeaves', () => {
  it('offers a plain note for archiving', () => {
    expect(listChallengeLeaves(CHALLENGES.archiveNotes, [NOTE], NOW)).toEqual([NOTE]);
  });

  it.each<[string, Partial<LeafSummary>]>([
    ['on a custom branch', { branchId: 'documents' }],
    ['with automatic archiving disabled', { isAutoArchiveDisabled: true }],
    ['with a deadline', { dueAt: NOW + DAY_MS }],
    ['with a reminder', { customReminderAt: NOW + DAY_MS }],
  ])('does not offer a note %s', (_description, overrides) => {
    expect(listChallengeLeaves(CHALLENGES.archiveNotes, [{ ...NOTE, ...overrides }], NOW)).toEqual(
      [],
    );
  });
});
