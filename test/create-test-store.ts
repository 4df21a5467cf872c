import type { Settings } from '@/domain/settings';
import { createAppStore, type AppStore } from '@/store/create-app-store';
import { settingsUpdated } from '@/store/settings-slice';
import type { TestServices } from '@/test/create-test-services';

/** Applies `settings` after rehydration, which would otherwise overwrite them. */
export async function createTestStore(
  services: TestServices,
  settings: Partial<Settings>,
): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch((_dispatch, _getState, extra) => extra.waitForSettings());
  store.dispatch(settingsUpdated(settings));
  return store;
}
