import { HOUR_MS } from '@/domain/time/duration';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { buildChat, importScreen, listAllLeaves } from '@/test/update-builders';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { keepBothLeaves, mergeSimilarLeaves } from '@/workflows/updates/similar-leaves';

const MOVE = buildChat('Wren', 'Can we move dinner to Saturday? Same time', '> Sure');
const MOVED_DINNER = { fields: { start: buildDate('2027-03-13T20:00'), venue: 'Osteria Nove' } };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  await importScreen(
    context,
    buildChat('Wren', 'Dinner at Osteria Nove on Friday at 8pm?', '> Yes'),
  );
  context.services.clock.advanceTime(HOUR_MS);
});

describe('a reviewed import', () => {
  it('moves the day and keeps the time', async () => {
    await importScreen(context, MOVE);

    expect(await listAllLeaves(context)).toMatchObject([MOVED_DINNER]);
  });

  it.each([
    ['another person’s dinner', buildChat('Otto', 'Dinner is cancelled', '> Oh no')],
    ['another activity', buildChat('Wren', 'Tennis is cancelled', '> Oh no')],
    ['another day', buildChat('Wren', 'Dinner on March 26 is cancelled', '> Oh no')],
    ['something that is no plan', buildChat('Wren', 'I cancelled the subscription', '> Good')],
  ])('does not cancel the dinner for %s', async (_name, chat) => {
    await importScreen(context, chat);

    expect((await listAllLeaves(context))[0]).toMatchObject({ cancelledAt: null, revisions: [] });
  });
});

describe('an import without review', () => {
  let leafIds: string[];
  beforeEach(async () => {
    await importScreen(context, MOVE, { isReviewed: false });
    leafIds = (await listAllLeaves(context)).map(({ id }) => id);
  });

  async function listCheckFlags(): Promise<boolean[]> {
    return (await listActiveSummaries(context)).map(({ hasUncertainFields }) => hasUncertainFields);
  }

  it('marks both leaves to check', async () => {
    expect(await listCheckFlags()).toEqual([true, true]);
  });

  it('leaves one updated leaf when the user confirms the match', async () => {
    await mergeSimilarLeaves(context, leafIds[1], leafIds[0]);

    expect(await listAllLeaves(context)).toMatchObject([
      { ...MOVED_DINNER, id: leafIds[0], similarLeafIds: [] },
    ]);
  });

  it('asks no more after "Keep both"', async () => {
    await keepBothLeaves(context, leafIds[0], leafIds[1]);

    expect(await listAllLeaves(context)).toMatchObject([
      { similarLeafIds: [] },
      { similarLeafIds: [] },
    ]);
  });

  it('asks no more when the other leaf is deleted', async () => {
    await deleteLeaves(context, [leafIds[1]]);

    expect(await listCheckFlags()).toEqual([false]);
  });
});
