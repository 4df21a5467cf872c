import { createEmitter } from '@/dev/fakes/emitter';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { DirectoryWatcher } from '@/services/system/system-services';

const DESKTOP_URI = 'file:///desktop/';

/** A bookmark is the URI of a directory in the fake file store. */
export interface FakeDirectoryWatcher extends DirectoryWatcher {
  isDirectoryMissing: boolean;
  watchedBookmark: string | null;
  /** Writes to the directory that the picker returns. */
  addFile(name: string, bytes: Uint8Array): void;
}

export function createFakeDirectoryWatcher(fileStore: FakeFileStore): FakeDirectoryWatcher {
  const changes = createEmitter();
  const watcher: FakeDirectoryWatcher = {
    isDirectoryMissing: false,
    watchedBookmark: null,
    addFile(name, bytes) {
      fileStore.writeFile(DESKTOP_URI + name, bytes);
      if (watcher.watchedBookmark === DESKTOP_URI) changes.emitEvent();
    },
    pickDirectory: async () => ({ name: 'Desktop', bookmark: DESKTOP_URI }),
    async listFiles(bookmark) {
      if (watcher.isDirectoryMissing) throw new Error(`ENOENT: No such directory: ${bookmark}`);
      return [...fileStore.files]
        .filter(([uri]) => uri.startsWith(bookmark))
        .map(([uri, { bytes, modifiedAt }]) => ({
          uri,
          name: uri.slice(bookmark.length),
          size: bytes.length,
          modifiedAt,
        }));
    },
    async setDirectory(bookmark) {
      if (bookmark === watcher.watchedBookmark) return;
      watcher.watchedBookmark = bookmark;
      if (bookmark !== null) changes.emitEvent();
    },
    addChangeListener: changes.addListener,
  };
  return watcher;
}
