import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { ITINERARY_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { createBranch } from '@/workflows/branch-commands';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { changeLeaves, revertLeaves } from '@/workflows/leaves/batch-commands';
import { countMissingOriginals, deleteLeafOriginals } from '@/workflows/leaves/leaf-originals';

let context: TestContext;
let leafIds: string[];

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  for (const line of ['Paint', 'Tiles']) {
    await importScreenshot(context, addScreenshot(context.services, { lines: [line] }), {
      isBulk: true,
    });
  }
  leafIds = (await listStoredLeaves(context)).map(({ id }) => id);
  context.services.clock.advanceTime(1000);
});

describe('changeLeaves', () => {
  it('makes kept notes reviewed and permanent', async () => {
    await changeLeaves(context, leafIds, { type: 'keep' });
    const expected = { isReviewed: true, archiveAt: null };
    expect(await listStoredLeaves(context)).toMatchObject([expected, expected]);
  });

  it.each(['keep', 'archive', 'move'] as const)('is undone exactly after "%s"', async (type) => {
    const { id: branchId } = await createBranch(context, 'House');
    const expectedLeaves = await listStoredLeaves(context);
    const previousStates = await changeLeaves(context, leafIds, { type, branchId });
    expect(await listStoredLeaves(context)).not.toEqual(expectedLeaves);

    await revertLeaves(context, previousStates);
    expect(await listStoredLeaves(context)).toEqual(expectedLeaves);
  });

  it('prompts once for several sensitive leaves', async () => {
    const addSecret = async () => (await addLeaf(context, { kind: 'note', isSensitive: true })).id;
    const authenticateUser = jest.spyOn(context.services.authenticator, 'authenticateUser');
    await changeLeaves(context, [await addSecret(), await addSecret()], { type: 'archive' });
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('the originals of leaves', () => {
  it('count as missing once they have left the photo library', async () => {
    await context.services.photoLibrary.deleteAssets(['asset-1']);
    expect(await countMissingOriginals(context, leafIds)).toBe(1);
  });

  it('are not deleted when edited since the import', async () => {
    const { fileStore, photoLibrary } = context.services;
    const [editedAsset] = photoLibrary.assets;
    fileStore.writeFile(editedAsset.uri, new Uint8Array(8));
    await deleteLeafOriginals(context, leafIds);
    expect(photoLibrary.assets).toEqual([editedAsset]);
  });

  it('are not deleted while another leaf has the image', async () => {
    await importScreenshot(context, addScreenshot(context.services, { lines: ITINERARY_LINES }));
    const [firstLeg] = await listStoredLeaves(context);
    expect(await deleteLeafOriginals(context, [firstLeg.id])).toBe(0);
  });
});
