import { deleteLeafRow } from '@/database/leaf-repository';
import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { openLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

describe('a repeated read of the active leaves', () => {
  let context: TestContext;
  let leafId: string;

  async function readSummary() {
    return (await listActiveSummaries(context)).find(({ id }) => id === leafId);
  }

  beforeEach(async () => {
    context = await createTestContext();
    leafId = (await addLeaf(context, { kind: 'note', title: 'Paint colours' })).id;
    await readSummary();
  });

  it('returns the same object for a leaf that has not changed', async () => {
    const summary = await readSummary();
    await addLeaf(context, { kind: 'recipe' });
    expect(await readSummary()).toBe(summary);
  });

  it('returns the same array when nothing has changed', async () => {
    expect(await listActiveSummaries(context)).toBe(await listActiveSummaries(context));
  });

  it('keeps the order of equally urgent leaves when one is opened', async () => {
    const secondLeaf = await addLeaf(context, { kind: 'recipe' });
    await readSummary();
    await openLeaf(context, leafId);
    expect(await listActiveSummaries(context)).toMatchObject([
      { id: leafId },
      { id: secondLeaf.id },
    ]);
  });

  it('shows a write that follows a rolled back one', async () => {
    const failure = context.database.runTransaction(async (transaction) => {
      await deleteLeafRow(transaction, leafId);
      throw new Error('Injected failure');
    });
    await expect(failure).rejects.toThrow('Injected failure');
    await readSummary();
    await addLeaf(context, { kind: 'recipe' });
    expect(await listActiveSummaries(context)).toHaveLength(2);
  });

  it('redacts a leaf that became sensitive', async () => {
    await setLeafPrivacy(context, leafId, { isSensitive: true, visibleLabel: null });
    expect(await readSummary()).toMatchObject({ title: 'Private leaf', details: null });
  });

  it('removes the details when free access ends', async () => {
    context.services.clock.advanceTime(DAY_MS);
    expect(await readSummary()).toMatchObject({ isUpgradeRequired: true, details: null });
  });

  it('returns the details again after an upgrade', async () => {
    context.services.clock.advanceTime(DAY_MS);
    await readSummary();
    context.updateSettings(PRO_SETTINGS);
    expect(await readSummary()).toMatchObject({ details: { kind: 'note' } });
  });

  it('includes a leaf that is active again because the clock was set back', async () => {
    context.services.clock.advanceTime(30 * DAY_MS);
    expect(await readSummary()).toBeUndefined();
    context.services.clock.advanceTime(-30 * DAY_MS);
    expect(await readSummary()).toMatchObject({ title: 'Paint colours' });
  });
});
