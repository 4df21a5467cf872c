import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
  type PersistState,
} from 'redux-persist';

import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { settingsSlice } from '@/store/settings-slice';

/** A new setting needs only a default. Renaming or retyping one needs a version and a migration. */
const SETTINGS_VERSION = 1;

interface SettingsPersistence {
  reducer: Reducer<Settings & { _persist: PersistState }>;
  /** Puts the stored settings in `store` once. After a rejection, the next call reads again. */
  loadSettings(store: Store): Promise<void>;
  /** Writes the pending changes, which otherwise wait for a timer. */
  flushSettings(): Promise<void>;
}

/**
 * When its own read fails, redux-persist overwrites the stored settings with the defaults. It
 * therefore starts only after a successful read.
 */
export function createSettingsPersistence({
  logger,
  settingsStorage,
}: Services): SettingsPersistence {
  const config: PersistConfig<Settings> = {
    key: 'settings',
    version: SETTINGS_VERSION,
    storage: settingsStorage,
    timeout: 0,
    writeFailHandler: (error) => logger.logError('writeSettings', error),
  };
  let storedSettings: Partial<Settings> | undefined;
  let persistor: Persistor | null = null;
  let rehydration: Promise<void> | null = null;

  async function readSettings(): Promise<Partial<Settings> | undefined> {
    try {
      return await getStoredState(config);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      // No retry can repair invalid JSON. The user may have switched system search off.
      logger.logError('parseSettings', error);
      return { isSystemSearchEnabled: false };
    }
  }

  async function rehydrateStore(store: Store): Promise<void> {
    storedSettings = await readSettings();
    await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
  }

  return {
    reducer: persistReducer(
      { ...config, getStoredState: async () => storedSettings as PersistedState },
      settingsSlice.reducer,
    ),
    loadSettings(store) {
      rehydration ??= rehydrateStore(store).catch((error: unknown) => {
        rehydration = null;
        throw error;
      });
      return rehydration;
    },
    async flushSettings() {
      await persistor?.flush();
    },
  };
}
