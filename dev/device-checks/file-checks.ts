import { hexToBytes } from '@noble/hashes/utils.js';

import {
  assertEqual,
  CHECK_PATHS,
  writeChunks,
  type DeviceChecks,
} from '@/dev/device-checks/device-check';
import type { FileStore } from '@/services/file-store';

const { source, destination } = CHECK_PATHS;
const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
/** The bytes 1, 2, 3 under a zero key and nonce, with the additional data 9. */
const SEALED_HEX = '000000000000000000000000cfa54346b961318a7bb5702269a92f015ab83c';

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
  'the cipher reads and writes the AES-GCM layout of a backup': async ({ createCipher }) => {
    const cipher = await createCipher(new Uint8Array(32));
    const additionalData = Uint8Array.of(9);
    const sealedBytes = await cipher.encryptBytes(Uint8Array.of(1, 2, 3), additionalData);
    assertEqual(sealedBytes.length, hexToBytes(SEALED_HEX).length);
    for (const bytes of [sealedBytes, hexToBytes(SEALED_HEX)]) {
      assertEqual([...(await cipher.decryptBytes(bytes, additionalData))], [1, 2, 3]);
    }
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
