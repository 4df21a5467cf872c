import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { deleteAllPickerCopies, deletePickerCopy } from '@/services/picker-copies';
import { runStorageWrite } from '@/services/storage-write';

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/**
 * A `path` is relative to the app's documents directory, whose location can change on update.
 * A `uri` is absolute and may point outside the app. Writing creates parent directories.
 */
export interface FileStore {
  getUri(path: string): string;
  getAvailableBytes(): Promise<number>;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  computeHash(uri: string): Promise<string>;
  copyFile(sourceUri: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the names of its files and directories, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes an existing directory with its contents. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copy that a system picker made. Does nothing when `uri` is the user's own file. */
  deletePickerCopy(uri: string): Promise<void>;
  deleteAllPickerCopies(): Promise<void>;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function moveIntoStore(sourceUri: string, destinationPath: string): Promise<void> {
  return runStorageWrite(() =>
    new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true }),
  );
}

function copyFile(sourceUri: string, destinationPath: string): Promise<void> {
  return runStorageWrite(() =>
    new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true }),
  );
}

async function readBytes(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function openWriter(path: string): Promise<FileWriter> {
  const handle = await runStorageWrite(async () => {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    writeBytes: (bytes) => runStorageWrite(() => handle.writeBytes(bytes)),
    closeFile: async () => handle.close(),
  };
}

export function createDeviceFileStore(): FileStore {
  const documentsUri = Paths.document.uri;
  return {
    getUri: (path) => Paths.join(documentsUri, path),
    getAvailableBytes: async () => Paths.availableDiskSpace,
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes,
    computeHash: async (uri) => new File(uri).digest('SHA-256'),
    copyFile,
    moveFile: (sourcePath, destinationPath) =>
      moveIntoStore(getFile(sourcePath).uri, destinationPath),
    openWriter,
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    deleteDirectory: async (path) => new Directory(Paths.document, path).delete(),
    deletePickerCopy,
    deleteAllPickerCopies,
  };
}
