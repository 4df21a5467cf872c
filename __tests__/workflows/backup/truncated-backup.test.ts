import { describeRestore } from '@/components/backup/backup-text';
import { TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { listStoredLeaves } from '@/test/import-fixtures';
import { createBackupBytes, readStoredData, restoreBytes } from '@/test/stored-data';

let source: TestContext;
let target: TestContext;
let bytes: Buffer;

beforeEach(async () => {
  source = await createTestContext();
  target = await createTestContext();
  await addLeaf(source, { kind: 'note', title: 'Paint' });
  await addLeaf(source, { kind: 'note', isSensitive: true });
  bytes = Buffer.from(await createBackupBytes(source));
});

/** Ends the file `offset` bytes after the start of the first header with `entryName`. */
function restoreTruncatedFile(entryName: string, offset = TAR_BLOCK_BYTES + 1) {
  return restoreBytes(target, bytes.subarray(0, bytes.indexOf(entryName) + offset));
}

describe('a truncated backup', () => {
  it.each([
    ['between two entries', 0],
    ['in a header', 100],
    ['in a page', TAR_BLOCK_BYTES + 1],
  ])('restores the earlier leaves when it ends %s', async (_position, offset) => {
    await restoreTruncatedFile('private/leaves-', offset);

    expect(await listStoredLeaves(target)).toMatchObject([{ title: 'Paint' }]);
  });

  it('states how many of its leaves were read', async () => {
    const { warnings } = describeRestore(await restoreTruncatedFile('private/leaves-'), false);

    expect(warnings[0]).toBe(
      'The end of this file is missing, and 1 of its 2 leaves could be read.',
    );
  });

  it('reports an image that it lacks', async () => {
    expect(await restoreTruncatedFile('private/images/')).toMatchObject({
      addedCount: 2,
      damagedImageCount: 1,
    });
  });

  it('restores everything when it lacks only the checksums', async () => {
    await restoreTruncatedFile('checksums.json');

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });

  it.each(['private/leaves-', 'private/images/'])(
    'that ends in %s is completed by the whole file',
    async (entryName) => {
      await restoreTruncatedFile(entryName);

      await restoreBytes(target, bytes);

      expect(await readStoredData(target)).toEqual(await readStoredData(source));
    },
  );
});
