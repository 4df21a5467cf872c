import { ARCHIVE_PAGE_SIZE } from '@/database/archive-repository';
import { DAY_MS } from '@/domain/time/duration';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import {
  getArchivedCount,
  getArchiveNotice,
  getArchivePage,
  listFreeArchivedSummaries,
} from '@/workflows/leaves/archive-queries';
import { archiveLeaf, restoreLeaf } from '@/workflows/leaves/leaf-commands';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

describe('getArchivePage', () => {
  test.each([
    ['2027-03-10T21:59:59.999-05:00', 0],
    ['2027-03-10T22:00:00.000-05:00', 1],
  ])(
    'at %s the archive holds %d of an event that ends at 22:00',
    async (instant, expectedCount) => {
      await addEvent(context, 'Dinner', '2027-03-10T20:00');
      context.services.clock.setTime(instant);
      expect((await getArchivePage(context, null)).leaves).toHaveLength(expectedCount);
      expect(await getArchivedCount(context)).toBe(expectedCount);
    },
  );

  test('lists the most recently archived leaf first', async () => {
    await addEvent(context, 'Monday', '2027-03-08T20:00');
    await addEvent(context, 'Tuesday', '2027-03-09T20:00');
    await addEvent(context, 'Sunday', '2027-03-07T20:00');
    const { leaves } = await getArchivePage(context, null);
    expect(leaves.map(({ title }) => title)).toEqual(['Tuesday', 'Monday', 'Sunday']);
  });

  test('a restore between pages skips none of the leaves that share an archive time', async () => {
    const oldestLeaf = await addLeaf(context, { kind: 'note' });
    for (let index = 0; index < ARCHIVE_PAGE_SIZE; index += 1)
      await addLeaf(context, { kind: 'note' });
    context.services.clock.advanceTime(31 * DAY_MS);
    const firstPage = await getArchivePage(context, null);
    await restoreLeaf(context, firstPage.leaves[0].id);
    const secondPage = await getArchivePage(context, firstPage.nextCursor);
    expect(secondPage).toMatchObject({ leaves: [{ id: oldestLeaf.id }], nextCursor: null });
  });

  test('requires Pro', async () => {
    context.updateSettings({ isPro: false });
    await expect(getArchivePage(context, null)).rejects.toMatchObject({ code: 'upgradeRequired' });
  });
});

describe('getArchiveNotice', () => {
  test('counts the leaves archived after the last visit and names the latest', async () => {
    const lunch = await addEvent(context, 'Lunch', '2027-03-10T12:00');
    await addEvent(context, 'Dinner', '2027-03-10T20:00');
    await addEvent(context, 'Tea', '2027-03-10T16:00');
    context.services.clock.advanceTime(DAY_MS);
    const notice = await getArchiveNotice(context, lunch.archiveAt);
    expect(notice).toMatchObject({ leafCount: 2, latestLeaf: { title: 'Dinner' } });
  });

  test('ignores a leaf that the user archived', async () => {
    const { id } = await addLeaf(context, { kind: 'note' });
    context.services.clock.advanceTime(DAY_MS);
    await archiveLeaf(context, id);
    expect(await getArchiveNotice(context, 0)).toBeNull();
  });

  test('ignores a leaf that was already past when it was imported', async () => {
    await addEvent(context, 'Dinner', '2027-03-09T20:00');
    expect(await getArchiveNotice(context, 0)).toBeNull();
  });

  test('redacts the title of a sensitive leaf', async () => {
    await addLeaf(context, { kind: 'note', title: 'Safe combination', isSensitive: true });
    context.services.clock.advanceTime(30 * DAY_MS);
    expect((await getArchiveNotice(context, 0))?.latestLeaf.title).toBe('Private leaf');
  });
});

describe('listFreeArchivedSummaries', () => {
  test.each([
    { isPro: false, elapsedMs: DAY_MS - 1, expectedCount: 1 },
    { isPro: false, elapsedMs: DAY_MS, expectedCount: 0 },
    { isPro: true, elapsedMs: DAY_MS - 1, expectedCount: 0 },
  ])(
    'lists $expectedCount at $elapsedMs ms after the import when isPro is $isPro',
    async ({ isPro, elapsedMs, expectedCount }) => {
      context.updateSettings({ isPro });
      await addEvent(context, 'Lunch', '2027-03-10T12:00');
      context.services.clock.advanceTime(elapsedMs);
      expect(await listFreeArchivedSummaries(context)).toHaveLength(expectedCount);
    },
  );
});
