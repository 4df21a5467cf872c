import { Directory, File, type WatchSubscription } from 'expo-file-system';

import { createDirectoryBookmark, resolveDirectoryBookmark } from '@/modules/file-access';
import type { DirectoryWatcher } from '@/services/system/system-services';

async function openDirectory(bookmark: string): Promise<Directory> {
  return new Directory(await resolveDirectoryBookmark(bookmark));
}

export function createDirectoryWatcher(): DirectoryWatcher {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  let watch: { bookmark: string; subscription: WatchSubscription } | null = null;

  return {
    async pickDirectory() {
      try {
        const { name, uri } = await Directory.pickDirectoryAsync();
        return { name, bookmark: await createDirectoryBookmark(uri) };
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_FILE_PICKING_CANCELLED') return null;
        throw error;
      }
    },
    async listFiles(bookmark) {
      return (await openDirectory(bookmark))
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ uri, name, size, lastModified }) => ({
          uri,
          name,
          size,
          modifiedAt: lastModified ?? 0,
        }));
    },
    async setDirectory(bookmark) {
      if (bookmark === watch?.bookmark) return;
      watch?.subscription.remove();
      watch = null;
      if (bookmark === null) return;
      watch = { bookmark, subscription: (await openDirectory(bookmark)).watch(notifyListeners) };
      notifyListeners();
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
