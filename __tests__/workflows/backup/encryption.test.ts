import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { listStoredLeaves } from '@/test/import-fixtures';
import {
  addPickedFile,
  createBackupBytes,
  readStoredData,
  restoreBytes,
  TEST_PASSPHRASE,
} from '@/test/stored-data';
import { unlockBackup } from '@/workflows/backup/backup-encryption';
import { readManifest } from '@/workflows/backup/backup-reader';
import { exportBackup } from '@/workflows/backup/export-backup';
import { CHUNK_BYTES } from '@/workflows/backup/file-streams';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { createBranch, moveLeaf } from '@/workflows/branch-commands';
import { renameTripGroup } from '@/workflows/trips/trip-groups';

let source: TestContext;
let target: TestContext;
let leaf: Leaf;

beforeEach(async () => {
  source = await createTestContext(PRO_SETTINGS);
  target = await createTestContext();
  await addLeaf(source, { kind: 'note', title: 'Paint' });
  leaf = await addLeaf(source, {
    kind: 'trip',
    title: 'Zanzibar',
    lines: ['Quokka lodge'],
    isSensitive: true,
  });
  await moveLeaf(source, leaf.id, (await createBranch(source, 'Surprises')).id);
  await renameTripGroup(source, leaf.id, 'Honeymoon');
});

/** Flips one bit of the first entry whose name starts with `namePrefix`. */
async function createAlteredBackup(namePrefix: string): Promise<Buffer> {
  const file = Buffer.from(await createBackupBytes(source));
  file[file.indexOf(namePrefix) + 540] ^= 1;
  return file;
}

async function unlockWith(passphrase: string) {
  const { encryption } = await readManifest(
    target,
    addPickedFile(target, await createBackupBytes(source)),
  );
  return unlockBackup(target, encryption!, passphrase);
}

describe('a backup with a sensitive leaf', () => {
  it('holds none of its text, image, hash, branch or group in the clear', async () => {
    const [{ contentHash }] = await listLeafScreenshots(source.database, leaf.id);
    const file = Buffer.from(await createBackupBytes(source));
    const { fileStore } = source.services;
    const image = fileStore.readFile(fileStore.getUri(leaf.imagePath));
    const values = [
      'Paint',
      'Zanzibar',
      'Quokka',
      'Surprises',
      'Honeymoon',
      leaf.id,
      contentHash,
      image,
    ];

    expect(values.filter((value) => file.includes(value))).toEqual(['Paint']);
  });

  it('is not written without a passphrase', async () => {
    await expect(exportBackup(source, () => {}, null)).rejects.toThrow('requires a passphrase');
    expect(source.services.documents.sharedFiles).toEqual([]);
  });

  it('restores the other leaves without the passphrase', async () => {
    await restoreBackup(target, addPickedFile(target, await createBackupBytes(source)), () => {});

    expect(await listStoredLeaves(target)).toMatchObject([{ title: 'Paint' }]);
  });

  it('restores the sensitive leaf later with the passphrase', async () => {
    const bytes = await createBackupBytes(source);
    await restoreBackup(target, addPickedFile(target, bytes), () => {});

    await restoreBytes(target, bytes);

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });

  it('gives no cipher for a wrong passphrase', async () => {
    expect(await unlockWith('otter lantern cafe')).toBeNull();
  });

  it('accepts the passphrase with decomposed accents and a trailing space', async () => {
    expect(await unlockWith(`${TEST_PASSPHRASE.normalize('NFD')} `)).not.toBeNull();
  });

  it.each([CHUNK_BYTES, CHUNK_BYTES + 1])('restores a file of %i bytes', async (byteCount) => {
    source.services.fileStore.writeDocument(leaf.thumbnailPath, Buffer.alloc(byteCount, 'abc'));

    await restoreBytes(target, await createBackupBytes(source));

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });

  it('restores every leaf, and reports the image, when an encrypted image was altered', async () => {
    const file = await createAlteredBackup('private/images/');

    expect(await restoreBytes(target, file)).toMatchObject({ addedCount: 2, damagedImageCount: 1 });
  });

  it('changes nothing when an encrypted page was altered', async () => {
    const file = await createAlteredBackup('private/leaves-');

    await expect(restoreBytes(target, file)).rejects.toMatchObject({ code: 'backupCorrupt' });
    expect(await listStoredLeaves(target)).toEqual([]);
  });
});
