import { createEmitter } from '@/dev/fakes/emitter';
import { AppError } from '@/domain/app-error';
import type { Clock } from '@/services/clock';
import type { FileStore, FileWriter } from '@/services/file-store';

const DOCUMENTS_URI = 'file:///documents/';
export const PICKER_CACHE_URI = 'file:///cache/picker/';
export const DEFAULT_AVAILABLE_BYTES = 32 * 1024 ** 3;

export interface FakeFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
}

export interface FakeFileStore extends FileStore {
  /** The whole device's files by URI, including those outside the app. */
  files: Map<string, FakeFile>;
  /** The app's writes are rejected when they are larger than this. */
  availableBytes: number;
  /** Throws when the file does not exist. */
  readFile(uri: string): Uint8Array<ArrayBuffer>;
  /** Writes to any URI and ignores `availableBytes`. */
  writeFile(uri: string, bytes: Uint8Array): void;
  /** Writes to a path in the app's documents directory. Throws when storage is full. */
  writeDocument(path: string, bytes: Uint8Array): void;
  removeFile(uri: string): void;
  addChangeListener(listener: (uri: string) => void): () => void;
}

function getUri(path: string): string {
  return DOCUMENTS_URI + path;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createFakeFileStore(clock: Clock): FakeFileStore {
  const files = new Map<string, FakeFile>();
  const changes = createEmitter<string>();

  function assertSpaceAvailable(byteCount: number): void {
    if (byteCount > fileStore.availableBytes) {
      throw new AppError('storageFull', `byteCount ${byteCount} exceeds availableBytes`);
    }
  }

  /** Returns the paths of the files below `directory`, relative to it. */
  function listRelativePaths(directory: string): string[] {
    const prefix = getUri(directory && `${directory}/`);
    return [...files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  async function openWriter(path: string): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    fileStore.writeFile(getUri(path), new Uint8Array());
    return {
      async writeBytes(bytes) {
        assertSpaceAvailable(bytes.length);
        chunks.push(new Uint8Array(bytes));
      },
      closeFile: async () => fileStore.writeFile(getUri(path), concatenateChunks(chunks)),
    };
  }

  const fileStore: FakeFileStore = {
    files,
    availableBytes: DEFAULT_AVAILABLE_BYTES,
    readFile(uri) {
      const file = files.get(uri);
      if (file === undefined) throw new Error(`ENOENT: No such file: ${uri}`);
      return file.bytes;
    },
    writeFile(uri, bytes) {
      files.set(uri, { bytes: new Uint8Array(bytes), modifiedAt: clock.getTime() });
      changes.emitEvent(uri);
    },
    writeDocument(path, bytes) {
      assertSpaceAvailable(bytes.length);
      fileStore.writeFile(getUri(path), bytes);
    },
    removeFile(uri) {
      if (files.delete(uri)) changes.emitEvent(uri);
    },
    addChangeListener: changes.addListener,
    getUri,
    getAvailableBytes: async () => fileStore.availableBytes,
    getFileSize: async (uri) => files.get(uri)?.bytes.length ?? null,
    readBytes: async (uri, offset, length) =>
      fileStore.readFile(uri).slice(offset, offset + length),
    computeHash: async (uri) => computeSha256(fileStore.readFile(uri)),
    copyFile: async (sourceUri, destinationPath) =>
      fileStore.writeDocument(destinationPath, fileStore.readFile(sourceUri)),
    async moveFile(sourcePath, destinationPath) {
      const bytes = fileStore.readFile(getUri(sourcePath));
      fileStore.removeFile(getUri(sourcePath));
      fileStore.writeFile(getUri(destinationPath), bytes);
    },
    openWriter,
    deleteFile: async (path) => fileStore.removeFile(getUri(path)),
    listDirectory: async (path) => [
      ...new Set(listRelativePaths(path).map((relativePath) => relativePath.split('/')[0])),
    ],
    async deleteDirectory(path) {
      for (const relativePath of listRelativePaths(path))
        fileStore.removeFile(getUri(`${path}/${relativePath}`));
    },
    async deletePickerCopy(uri) {
      if (uri.startsWith(PICKER_CACHE_URI)) fileStore.removeFile(uri);
    },
    async deleteAllPickerCopies() {
      await Promise.all([...files.keys()].map(fileStore.deletePickerCopy));
    },
  };
  return fileStore;
}
