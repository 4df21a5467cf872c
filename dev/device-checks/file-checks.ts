import {
  assertEqual,
  CHECK_PATHS,
  writeChunks,
  type DeviceChecks,
} from '@/dev/device-checks/device-check';
import type { FileStore } from '@/services/file-store';

const { source, destination } = CHECK_PATHS;
const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

function getFileSizes(fileStore: FileStore, ...paths: string[]): Promise<(number | null)[]> {
  return Promise.all(paths.map((path) => fileStore.getFileSize(fileStore.getUri(path))));
}

export const FILE_CHECKS: DeviceChecks = {
  'a range is read across written chunks': async ({ fileStore }) => {
    const uri = await writeChunks(fileStore, source, [1, 2], [255, 4]);
    assertEqual([...(await fileStore.readBytes(uri, 1, 2))], [2, 255]);
  },
  'a read stops at the end of the file': async ({ fileStore }) => {
    const uri = await writeChunks(fileStore, source, [1, 2, 3]);
    assertEqual([...(await fileStore.readBytes(uri, 2, 100))], [3]);
  },
  'a writer truncates an existing file': async ({ fileStore }) => {
    await writeChunks(fileStore, source, [1, 2, 3]);
    await writeChunks(fileStore, source, [4]);
    assertEqual(await getFileSizes(fileStore, source), [1]);
  },
  'the hash is SHA-256': async ({ fileStore }) => {
    const uri = await writeChunks(fileStore, source, new TextEncoder().encode('abc'));
    assertEqual(await fileStore.computeHash(uri), SHA_256_OF_ABC);
  },
  'a copy keeps its source': async ({ fileStore }) => {
    await fileStore.copyFile(await writeChunks(fileStore, source, [1, 2]), destination);
    assertEqual(await getFileSizes(fileStore, source, destination), [2, 2]);
  },
  'a move replaces its destination': async ({ fileStore }) => {
    await writeChunks(fileStore, source, [1, 2]);
    await writeChunks(fileStore, destination, [3]);
    await fileStore.moveFile(source, destination);
    assertEqual(await getFileSizes(fileStore, source, destination), [null, 2]);
  },
  'a deletion is idempotent': async ({ fileStore }) => {
    await writeChunks(fileStore, source, [1]);
    await fileStore.deleteFile(source);
    await fileStore.deleteFile(source);
    assertEqual(await getFileSizes(fileStore, source), [null]);
  },
  'the available space is positive': async ({ fileStore }) => {
    assertEqual((await fileStore.getAvailableBytes()) > 0, true);
  },
};
