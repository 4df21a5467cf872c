import type { Storage } from 'redux-persist';

export interface FakeSettingsStorage extends Storage {
  items: Record<string, string | undefined>;
}

export function createFakeSettingsStorage(): FakeSettingsStorage {
  const storage: FakeSettingsStorage = {
    items: {},
    getItem: async (key: string) => storage.items[key] ?? null,
    async setItem(key: string, value: string) {
      storage.items[key] = value;
    },
    async removeItem(key: string) {
      delete storage.items[key];
    },
  };
  return storage;
}
