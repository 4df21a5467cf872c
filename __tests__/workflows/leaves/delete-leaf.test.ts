import { findLeaf } from '@/database/leaf-repository';
import { MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { buildDraft } from '@/test/leaf-builders';
import { prepareImport, type PendingImport } from '@/workflows/import/prepare-import';
import { saveImport, type SavedImport } from '@/workflows/import/save-import';
import {
  deleteLeaves,
  finalizeExpiredDeletions,
  undoDeletion,
} from '@/workflows/leaves/delete-leaf';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const hasFile = (path: string) =>
  context.services.fileStore.files.has(context.services.fileStore.getUri(path));

function expireUndo() {
  context.services.clock.advanceTime(MINUTE_MS);
  return finalizeExpiredDeletions(context);
}

async function addTwoLegs() {
  const source = addScreenshot(context.services, { lines: ['Two legs'] });
  const { screenshot } = (await prepareImport(context, source)) as PendingImport;
  const drafts = [buildDraft({ kind: 'trip' }), buildDraft({ kind: 'trip' })];
  const { leaves } = (await saveImport(context, screenshot, drafts)) as SavedImport;
  return { imagePath: screenshot.imagePath, leafIds: leaves.map(({ leafId }) => leafId) };
}

describe('deleteLeaves', () => {
  it('restores the whole leaf and keeps its image after undo', async () => {
    const leaf = await addLeaf(context, { kind: 'note' });
    await deleteLeaves(context, [leaf.id]);

    await undoDeletion(context, [leaf.id]);
    await expireUndo();

    expect(await findLeaf(context.database, leaf.id)).toEqual(leaf);
    expect(hasFile(leaf.imagePath)).toBe(true);
  });

  it('removes the files once undo has expired', async () => {
    const leaf = await addLeaf(context, { kind: 'note' });

    await deleteLeaves(context, [leaf.id]);
    await expireUndo();

    expect([leaf.imagePath, leaf.thumbnailPath].filter(hasFile)).toEqual([]);
  });

  it('keeps the original in the photo library', async () => {
    await deleteLeaves(context, [(await addLeaf(context, { kind: 'note' })).id]);
    await expireUndo();

    expect(await context.services.photoLibrary.listScreenshots({})).toHaveLength(1);
  });

  it('keeps an image that another leg uses', async () => {
    const { imagePath, leafIds } = await addTwoLegs();

    await deleteLeaves(context, [leafIds[0]]);
    await expireUndo();

    expect(hasFile(imagePath)).toBe(true);
  });

  it('keeps an image that a later deletion can still restore', async () => {
    const { imagePath, leafIds } = await addTwoLegs();
    await deleteLeaves(context, [leafIds[0]]);
    context.services.clock.advanceTime(MINUTE_MS);

    await deleteLeaves(context, [leafIds[1]]);
    await finalizeExpiredDeletions(context);

    expect(hasFile(imagePath)).toBe(true);
  });
});
