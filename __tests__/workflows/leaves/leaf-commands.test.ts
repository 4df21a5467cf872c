import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { ITINERARY_LINES } from '@/test/import-fixtures';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { reconcileLock } from '@/workflows/leaves/leaf-authorization';
import {
  archiveLeaf,
  editLeaf,
  openLeaf,
  restoreLeaf,
  setLeafPrivacy,
} from '@/workflows/leaves/leaf-commands';
import { getLeafView, listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { resolveProduct } from '@/workflows/product-resolution';
import { searchLeaves } from '@/workflows/search-leaves';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addAgedNote(dayCount: number, isSensitive = false) {
  const { id } = await addLeaf(context, { kind: 'note', isSensitive });
  context.services.clock.advanceTime(dayCount * DAY_MS);
  return id;
}

async function getArchiveDay(leafId: string) {
  const { archiveAt } = await requireLeaf(context.database, leafId);
  return (archiveAt! - TEST_TIME.now) / DAY_MS;
}

describe('openLeaf', () => {
  it('postpones the archiving of a note', async () => {
    const leafId = await addAgedNote(20);

    await openLeaf(context, leafId);

    expect(await getArchiveDay(leafId)).toBe(50);
  });

  it('does not advance the archiving of a note while the clock is set back', async () => {
    const leafId = await addAgedNote(-365);

    await openLeaf(context, leafId);

    expect(await getArchiveDay(leafId)).toBe(30);
  });

  it('does not restore an archived note', async () => {
    const leafId = await addAgedNote(31);

    await openLeaf(context, leafId);

    expect(await getArchiveDay(leafId)).toBe(30);
  });

  it('renews nothing when the prompt is cancelled', async () => {
    const leafId = await addAgedNote(20, true);
    context.services.authenticator.authenticationResult = 'cancelled';

    await expect(openLeaf(context, leafId)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
    expect(await getArchiveDay(leafId)).toBe(30);
  });

  it('renews nothing after free access has ended', async () => {
    const leafId = await addAgedNote(20);
    context.updateSettings({ isPro: false });

    await expect(openLeaf(context, leafId)).rejects.toMatchObject({ code: 'upgradeRequired' });
    expect(await getArchiveDay(leafId)).toBe(30);
  });
});

describe('archiveLeaf and restoreLeaf', () => {
  it('archives a leaf after its free access has ended', async () => {
    const leafId = await addAgedNote(2);
    context.updateSettings({ isPro: false });

    await archiveLeaf(context, leafId);

    expect(await listActiveSummaries(context)).toEqual([]);
  });

  it('gives a restored note another 30 days', async () => {
    const leafId = await addAgedNote(40);

    await restoreLeaf(context, leafId);

    expect(await getArchiveDay(leafId)).toBe(70);
  });
});

describe('a sensitive leaf', () => {
  it.each([
    archiveLeaf,
    restoreLeaf,
    (target: TestContext, leafId: string) => deleteLeaves(target, [leafId]),
  ])('requires authentication for %p', async (command) => {
    const leafId = await addAgedNote(0, true);
    context.services.authenticator.authenticationResult = 'failed';

    await expect(command(context, leafId)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
  });

  it('stays locked after Pro lapses', async () => {
    const leafId = await addAgedNote(0, true);
    await reconcileLock(context);

    context.updateSettings({ isPro: false });

    expect((await getLeafView(context, leafId)).access).toBe('authenticationRequired');
  });
});

describe('editLeaf', () => {
  it('keeps an uncertain field that an update added while the form was open', async () => {
    const fields = { flightNumber: 'BA 178', departAt: buildDate('2027-03-12T21:30') };
    const uncertainFields = [{ fieldName: 'gate', sourceText: null, alternatives: ['831'] }];
    const original = await addLeaf(context, { kind: 'trip', fields });
    await addLeaf(context, { kind: 'trip', fields: { ...fields, gate: 'B31' }, uncertainFields });

    await editLeaf(context, original.id, { original, edited: { ...original, title: 'Home' } });

    expect(await requireLeaf(context.database, original.id)).toMatchObject({ uncertainFields });
  });
});

describe('resolveProduct', () => {
  it('archives a product that was resolved while the clock ran ahead', async () => {
    const { id } = await addLeaf(context, { kind: 'product' });
    context.services.clock.advanceTime(DAY_MS);
    await resolveProduct(context, id, 'purchased');
    context.services.clock.setTime(TEST_TIME.now);

    await resolveProduct(context, id, 'purchased');

    expect(await listActiveSummaries(context)).toEqual([]);
  });
});

describe('setLeafPrivacy', () => {
  it('also hides the other legs that show the same screenshot and text', async () => {
    await importScreenshot(context, addScreenshot(context.services, { lines: ITINERARY_LINES }));
    const [{ id }] = await listActiveSummaries(context);

    await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: null });

    expect((await searchLeaves(context, 'K7Q2ZD')).leaves).toEqual([]);
  });
});
