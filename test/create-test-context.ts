import { createDatabase } from '@/database/database';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { initializeStorage } from '@/workflows/initialize-storage';
import { createProcessState } from '@/workflows/process-state';
import type { WorkflowContext } from '@/workflows/workflow-context';

export interface TestContext extends WorkflowContext {
  services: TestServices;
}

export const PRO_SETTINGS: Partial<Settings> = { isPro: true, purchaseType: 'lifetime' };

/** Creates a context with a migrated database and no store, so nothing is reconciled by itself. */
export async function createTestContext(
  initialSettings: Partial<Settings> = {},
  services: TestServices = createTestServices(),
): Promise<TestContext> {
  let settings = { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true, ...initialSettings };
  const unlockedLeafIds: string[] = [];
  services.billing.entitlement = settings.purchaseType;
  const context: TestContext = {
    services,
    database: createDatabase(services.sqlConnection, services.logger),
    state: createProcessState(),
    getSettings: () => settings,
    updateSettings: (changes) => (settings = { ...settings, ...changes }),
    getUnlockedLeafIds: () => unlockedLeafIds,
    markLeafUnlocked: (leafId) => unlockedLeafIds.push(leafId),
    notifyDataChanged: () => {},
  };
  await initializeStorage(context);
  return context;
}

/** Returns the context of a new process, which has only what `context` has persisted. */
export function restartContext(context: TestContext): Promise<TestContext> {
  return createTestContext(context.getSettings(), context.services);
}
