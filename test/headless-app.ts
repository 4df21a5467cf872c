import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { leafApi } from '@/store/api/leaf-api';
import { databaseApi } from '@/store/api/database-api';
import { type AppStore } from '@/store/create-app-store';
import { subscribeToDevice } from '@/store/device-events';
import { PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import type { TestServices } from '@/test/create-test-services';
import { createTestStore } from '@/test/create-test-store';

export interface HeadlessApp {
  context: TestContext;
  store: AppStore;
  /** Reads the cache that Home renders, so a missed invalidation shows as a stale result. */
  getHomeLeaves(): LeafSummary[];
  closeApp(): void;
}

/** The fakes and SQLite resolve in microtasks, which all run before the next macrotask. */
export function waitForIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the real store, listeners and reconcilers as Pro, without screens. */
export async function launchHeadlessApp(services: TestServices): Promise<HeadlessApp> {
  services.billing.entitlement = 'lifetime';
  const store = await createTestStore(services, PRO_SETTINGS);
  const context = store.dispatch((_dispatch, _getState, extra) => extra.context);
  await store.dispatch(databaseApi.endpoints.initializeStorage.initiate()).unwrap();
  const closeApp = store.dispatch(subscribeToDevice());
  const { initiate, select } = leafApi.endpoints.listActiveLeaves;
  await store.dispatch(initiate());
  await waitForIdle();
  return {
    context: { ...context, services },
    store,
    getHomeLeaves: () => select()(store.getState()).data ?? [],
    closeApp,
  };
}
