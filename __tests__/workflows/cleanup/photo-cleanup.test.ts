import type { FakeAsset } from '@/dev/fakes/fake-photo-library';
import type { Leaf } from '@/domain/leaves/leaf';
import { MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { takeLoggedOperations } from '@/test/test-logger';
import {
  deleteOriginals,
  findDeletableOriginals,
  MAX_BATCH_SIZE,
} from '@/workflows/cleanup/photo-cleanup';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';

let context: TestContext;
let leaf: Leaf;
let asset: FakeAsset;

async function listOfferedTitles(): Promise<string[]> {
  return (await findDeletableOriginals(context)).originals.map(({ title }) => title);
}

async function addNewerNotes(noteCount: number): Promise<void> {
  context.services.clock.advanceTime(MINUTE_MS);
  for (let index = 0; index < noteCount; index++) await addLeaf(context, { kind: 'note' });
}

function getCopyUri(): string {
  return context.services.fileStore.getUri(leaf.imagePath);
}

const VERIFICATION_FAILURES: [
  description: string,
  causeFailure: () => unknown,
  loggedOperations: string[],
][] = [
  ['was edited', () => context.services.fileStore.writeFile(asset.uri, Uint8Array.of(1)), []],
  ['is only in the cloud', () => (asset.isInCloud = true), []],
  [
    'has a damaged copy',
    () => context.services.fileStore.writeFile(getCopyUri(), Uint8Array.of(1)),
    [],
  ],
  ['has no copy', () => context.services.fileStore.removeFile(getCopyUri()), ['verifyOriginal']],
];

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  leaf = await addLeaf(context, { kind: 'note', title: 'Paint' });
  [asset] = context.services.photoLibrary.assets;
});

describe('findDeletableOriginals', () => {
  it('offers only imported screenshots', async () => {
    addScreenshot(context.services, { lines: ['Not imported'] });

    expect(await listOfferedTitles()).toEqual(['Paint']);
  });

  it('ignores an original that is no longer in the library', async () => {
    await context.services.photoLibrary.deleteAssets([asset.id]);

    expect(await findDeletableOriginals(context)).toMatchObject({
      originals: [],
      unverifiedCount: 0,
    });
  });

  it.each(VERIFICATION_FAILURES)(
    'skips an original that %s',
    async (_description, causeFailure, loggedOperations) => {
      causeFailure();

      expect(await findDeletableOriginals(context)).toMatchObject({
        originals: [],
        unverifiedCount: 1,
      });
      expect(takeLoggedOperations()).toEqual(loggedOperations);
    },
  );

  it('skips upcoming tickets', async () => {
    const start = buildDate('2027-03-12T20:00');
    await addLeaf(context, { kind: 'trip', fields: { departAt: start } });
    await addLeaf(context, { kind: 'event', fields: { start }, lines: ['Your Ticket'] });

    expect(await listOfferedTitles()).toEqual(['Paint']);
  });

  it('skips the barcode of an active leaf', async () => {
    await importScreenshot(
      context,
      addScreenshot(context.services, { lines: ['Gym'], barcodes: ['A1B2'] }),
    );

    expect(await listOfferedTitles()).toEqual(['Paint']);
  });

  it('offers the ticket of a past trip', async () => {
    await addLeaf(context, {
      kind: 'trip',
      title: 'Oslo',
      fields: { departAt: buildDate('2027-02-01') },
    });

    expect(await listOfferedTitles()).toContain('Oslo');
  });

  it('redacts the original of a sensitive leaf', async () => {
    await setLeafPrivacy(context, leaf.id, { isSensitive: true, visibleLabel: null });
    const { originals } = await findDeletableOriginals(context);

    expect(originals).toMatchObject([{ title: 'Private leaf', thumbnailPath: null }]);
  });

  it('hashes only the files of one batch', async () => {
    await addNewerNotes(MAX_BATCH_SIZE);
    const computeHash = jest.spyOn(context.services.fileStore, 'computeHash');

    expect(await listOfferedTitles()).toHaveLength(MAX_BATCH_SIZE);
    expect(computeHash).toHaveBeenCalledTimes(2 * MAX_BATCH_SIZE);
  });

  it('offers older originals after a full batch that the user keeps', async () => {
    await addNewerNotes(MAX_BATCH_SIZE);
    const { nextCursor } = await findDeletableOriginals(context);
    const { originals } = await findDeletableOriginals(context, nextCursor);

    expect(originals).toMatchObject([{ title: 'Paint' }]);
  });

  it('has no next cursor when the last original fills the batch', async () => {
    await addNewerNotes(MAX_BATCH_SIZE - 1);

    expect((await findDeletableOriginals(context)).nextCursor).toBeNull();
  });
});

describe('deleteOriginals', () => {
  it('deletes the original and keeps the copy', async () => {
    expect(await deleteOriginals(context, [asset.id])).toEqual({
      deletedCount: 1,
      isRefused: false,
    });
    expect(context.services.photoLibrary.assets).toEqual([]);
    expect(context.services.fileStore.files.has(getCopyUri())).toBe(true);
  });

  it('sets lastCleanupAt', async () => {
    await deleteOriginals(context, [asset.id]);

    expect(context.getSettings().lastCleanupAt).toBe(TEST_TIME.now);
  });

  it.each(VERIFICATION_FAILURES)(
    'keeps an offered original that %s by then',
    async (_description, causeFailure, loggedOperations) => {
      await findDeletableOriginals(context);
      causeFailure();
      await deleteOriginals(context, [asset.id]);

      expect(context.services.photoLibrary.assets).toEqual([asset]);
      expect(takeLoggedOperations()).toEqual(loggedOperations);
    },
  );

  it('resolves when the user refuses the system confirmation', async () => {
    context.services.photoLibrary.isDeletionRefused = true;

    expect(await deleteOriginals(context, [asset.id])).toEqual({
      deletedCount: 0,
      isRefused: true,
    });
  });

  it('keeps the original of a sensitive leaf when authentication is cancelled', async () => {
    await setLeafPrivacy(context, leaf.id, { isSensitive: true, visibleLabel: null });
    context.services.authenticator.authenticationResult = 'cancelled';

    await expect(deleteOriginals(context, [asset.id])).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
    expect(context.services.photoLibrary.assets).toEqual([asset]);
  });
});
