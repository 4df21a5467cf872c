import { del, entries, set } from 'idb-keyval';

import {
  createFakeFileStore,
  type FakeFile,
  type FakeFileStore,
} from '@/dev/fakes/fake-file-store';
import type { Clock } from '@/services/clock';

export interface BrowserFileStore extends FakeFileStore {
  /** Returns a URL that the browser can load, and that this store accepts in place of `uri`. */
  getObjectUrl(uri: string): string;
}

/** An object URL carries its file's URI as a fragment, which the browser ignores. */
function getFileUri(uri: string): string {
  return uri.startsWith('blob:') ? uri.slice(uri.indexOf('#') + 1) : uri;
}

async function persistFiles({ files, addChangeListener }: FakeFileStore): Promise<void> {
  for (const [key, file] of await entries<string, FakeFile>()) {
    if (key.startsWith('file:')) files.set(key, file);
  }
  addChangeListener((uri) => void (files.has(uri) ? set(uri, files.get(uri)) : del(uri)));
}

/** Opens the in-memory file store, with a copy in IndexedDB and URIs that work in an image. */
export async function openBrowserFileStore(clock: Clock): Promise<BrowserFileStore> {
  const fileStore = createFakeFileStore(clock);
  const { getUri, getFileSize, readFile } = fileStore;
  const objectUrls = new Map<string, string>();
  await persistFiles(fileStore);

  fileStore.addChangeListener((uri) => {
    URL.revokeObjectURL(objectUrls.get(uri) ?? '');
    objectUrls.delete(uri);
  });

  function getObjectUrl(uri: string): string {
    if (!fileStore.files.has(uri)) return uri;
    if (!objectUrls.has(uri)) objectUrls.set(uri, URL.createObjectURL(new Blob([readFile(uri)])));
    return `${objectUrls.get(uri)}#${uri}`;
  }

  return Object.assign(fileStore, {
    getObjectUrl,
    getUri: (path: string) => getObjectUrl(getUri(path)),
    getFileSize: (uri: string) => getFileSize(getFileUri(uri)),
    readFile: (uri: string) => readFile(getFileUri(uri)),
  });
}
