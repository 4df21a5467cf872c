import { listUpdateCandidates, MAX_CANDIDATE_COUNT } from '@/database/update-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { HOUR_MS } from '@/domain/time/duration';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, buildLeaf } from '@/test/leaf-builders';
import { buildChat, importScreen } from '@/test/update-builders';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

let context: TestContext;

function buildEvent(title: string, start: string): Leaf {
  return buildLeaf({ kind: 'event', title, fields: { start: buildDate(start) } });
}

async function listCandidateIds(leaf: Leaf): Promise<string[]> {
  return (await listUpdateCandidates(context.database, leaf)).map(({ id }) => id);
}

describe('with more plans than an import compares', () => {
  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
    for (let index = 0; index <= MAX_CANDIDATE_COUNT; index += 1) {
      await addEvent(context, 'Dinner', '2027-03-11T20:00');
    }
  });

  test('the number of candidates is limited', async () => {
    const candidateIds = await listCandidateIds(buildEvent('Dinner', '2027-03-11T20:00'));

    expect(candidateIds.length).toBeLessThanOrEqual(MAX_CANDIDATE_COUNT);
  });

  test('the nearest plan is a candidate', async () => {
    const { id } = await addEvent(context, 'Dinner', '2027-03-15T20:00');

    expect(await listCandidateIds(buildEvent('Supper', '2027-03-15T20:00'))).toContain(id);
  });

  test('a distant plan that shares an uncommon word is a candidate', async () => {
    const { id } = await addEvent(context, 'Dinner at Lupa', '2027-03-15T20:00');

    expect(await listCandidateIds(buildEvent('"Lupa" OR (', '2027-03-11T20:00'))).toContain(id);
  });

  test('a distant sensitive plan is a candidate', async () => {
    const { id } = await addEvent(context, 'Dinner', '2027-03-15T20:00');
    await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: null });

    expect(await listCandidateIds(buildEvent('Dinner', '2027-03-11T20:00'))).toContain(id);
  });

  test('a message without a date cancels the distant plan that it names', async () => {
    const fields = { start: buildDate('2027-05-15T20:00'), venue: 'Lupa' };
    const { id } = await addLeaf(context, { kind: 'event', title: 'Dinner at Lupa', fields });
    context.services.clock.advanceTime(HOUR_MS);

    await importScreen(context, buildChat('Sam', 'Dinner at Lupa is cancelled.'));

    expect(await requireLeaf(context.database, id)).toMatchObject({ archiveReason: 'cancelled' });
  });
});
