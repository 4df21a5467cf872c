import { execFileSync } from 'node:child_process';

import { BACKUP_MANIFEST } from '@/domain/backup/backup-format';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import {
  createBackupBytes,
  listDocumentPaths,
  readStoredData,
  restoreBytes,
} from '@/test/stored-data';
import { deleteLeaves, undoDeletion } from '@/workflows/leaves/delete-leaf';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

const EMPTY_DATA = { leaves: [], branches: [], tripGroups: [] };

let source: TestContext;
let target: TestContext;
let noteId: string;

beforeEach(async () => {
  source = await createTestContext(PRO_SETTINGS);
  target = await createTestContext();
  const flight = { flightNumber: 'BA 178', departAt: buildDate('2027-03-12T21:30') };
  await addLeaf(source, { kind: 'trip', fields: flight });
  await addLeaf(source, { kind: 'trip', fields: { ...flight, gate: 'B22' }, isTicket: true });
  await addLeaf(source, { kind: 'event', fields: { start: buildDate('2027-01-01') } });
  await addLeaf(source, { kind: 'note', isSensitive: true });
  noteId = (await addLeaf(source, { kind: 'note', title: 'Café ☕ paint' })).id;
});

function replaceText(bytes: Uint8Array, text: string, replacement: string) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, replacement), 'latin1');
}

describe('exportBackup', () => {
  it('writes a file that tar can list', async () => {
    const names = execFileSync('tar', ['-tf', '-'], { input: await createBackupBytes(source) });

    expect(String(names).match(/^images\//gm)).toHaveLength(4);
  });

  it('keeps only the latest exported file', async () => {
    for (let index = 0; index < 3; index += 1) await createBackupBytes(source);

    expect(listDocumentPaths(source).filter((path) => path.endsWith('.tar'))).toHaveLength(1);
  });

  it('writes nothing when the free space is less than the images need', async () => {
    const { fileStore } = source.services;
    fileStore.writeDocument(listDocumentPaths(source)[0], new Uint8Array(6_000_000));
    fileStore.availableBytes = 10_000_000;
    const openWriter = jest.spyOn(fileStore, 'openWriter');

    await expect(createBackupBytes(source)).rejects.toMatchObject({ code: 'storageFull' });
    expect(openWriter).not.toHaveBeenCalled();
  });

  it('shares nothing when authentication is cancelled', async () => {
    source.services.authenticator.authenticationResult = 'cancelled';

    await expect(createBackupBytes(source)).rejects.toMatchObject({
      code: 'authenticationRequired',
    });
    expect(source.services.documents.sharedFiles).toEqual([]);
  });
});

describe('restoreBackup', () => {
  it('gives an empty app equal leaves and identical images', async () => {
    await restoreBytes(target, await createBackupBytes(source));

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });

  it('restores more leaves than one page holds', async () => {
    for (let index = 0; index < 120; index += 1) await addLeaf(source, { kind: 'recipe' });

    await restoreBytes(target, await createBackupBytes(source));

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });

  it('restores every leaf when one image file was missing at export', async () => {
    await source.services.fileStore.deleteFile(listDocumentPaths(source)[0]);

    const summary = await restoreBytes(target, await createBackupBytes(source));

    expect(summary.addedCount).toBe(4);
  });

  it('writes nothing when the free space is less than the entries need', async () => {
    source.services.fileStore.writeDocument(
      listDocumentPaths(source)[0],
      new Uint8Array(6_000_000),
    );
    const bytes = await createBackupBytes(source);
    target.services.fileStore.availableBytes = 10_000_000;
    const openWriter = jest.spyOn(target.services.fileStore, 'openWriter');

    await expect(restoreBytes(target, bytes)).rejects.toMatchObject({ code: 'storageFull' });
    expect(openWriter).not.toHaveBeenCalled();
  });

  it('removes the file of an earlier export and its own work files', async () => {
    const expectedPaths = listDocumentPaths(source);

    await restoreBytes(source, await createBackupBytes(source));

    expect(listDocumentPaths(source)).toEqual(expectedPaths);
  });

  it('keeps the undo of an unrelated deletion', async () => {
    const leaf = await addLeaf(target, { kind: 'note' });
    await deleteLeaves(target, [leaf.id]);
    await restoreBytes(target, await createBackupBytes(source));

    await undoDeletion(target, [leaf.id]);

    expect(await requireLeaf(target.database, leaf.id)).toEqual(leaf);
  });

  it('does not grant Pro', async () => {
    await restoreBytes(target, await createBackupBytes(source));

    expect(target.getSettings().isPro).toBe(false);
  });

  it('keeps leaves that were changed or added after the backup', async () => {
    const bytes = await createBackupBytes(source);
    await archiveLeaf(source, noteId);
    await addLeaf(source, { kind: 'note' });
    const expectedData = await readStoredData(source);

    await restoreBytes(source, bytes);

    expect(await readStoredData(source)).toEqual(expectedData);
  });

  it('adds a leaf that was deleted after the backup', async () => {
    const bytes = await createBackupBytes(source);
    await deleteLeaves(source, [noteId]);

    expect(await restoreBytes(source, bytes)).toMatchObject({ addedCount: 1, unchangedCount: 3 });
  });

  it('restores every leaf, and reports the image, when one image in the file was changed', async () => {
    const bytes = replaceText(await createBackupBytes(source), 'IHDR', 'XXXX');

    expect(await restoreBytes(target, bytes)).toMatchObject({
      addedCount: 4,
      damagedImageCount: 1,
    });
  });

  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['an empty file', () => new Uint8Array()],
    ['a file of another type', () => Buffer.alloc(2000, 'text')],
    ['a file that ends in its first page', (bytes) => bytes.slice(0, 2000)],
    ['a changed title', (bytes) => replaceText(bytes, 'paint', 'point')],
    [
      'an entry outside the backup directories',
      (bytes) => replaceText(bytes, 'leaves-0.json', '../../ab.json'),
    ],
  ])('changes nothing for %s', async (_name, corruptBytes) => {
    const bytes = corruptBytes(await createBackupBytes(source));

    await expect(restoreBytes(target, bytes)).rejects.toMatchObject({ code: 'backupCorrupt' });
    expect(await readStoredData(target)).toEqual(EMPTY_DATA);
    expect(listDocumentPaths(target)).toEqual([]);
  });

  it.each([
    [1, { providerName: 'Plaka', destinationName: null }],
    [2, { providerName: null, destinationName: 'Plaka' }],
  ])('reads the destinationName of a version %i stay as %j', async (version, expectedFields) => {
    const fields = { mode: 'stay', destinationName: 'Plaka' } as const;
    const { id } = await addLeaf(source, { kind: 'trip', fields });
    const manifest: { version: number } = BACKUP_MANIFEST;
    const replacedVersion = jest.replaceProperty(manifest, 'version', version);
    const bytes = await createBackupBytes(source);
    replacedVersion.restore();

    await restoreBytes(target, bytes);

    expect((await requireLeaf(target.database, id)).fields).toMatchObject(expectedFields);
  });

  it('rejects a newer format version', async () => {
    const bytes = replaceText(await createBackupBytes(source), '"version":2', '"version":3');

    await expect(restoreBytes(target, bytes)).rejects.toMatchObject({
      code: 'backupVersionUnsupported',
    });
  });
});
