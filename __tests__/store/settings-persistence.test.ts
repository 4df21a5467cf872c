import { runBackgroundTasks } from '@/store/background-tasks';
import { createAppStore } from '@/store/create-app-store';
import { PRO_SETTINGS } from '@/test/create-test-context';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { createTestStore } from '@/test/create-test-store';
import { takeLoggedOperations } from '@/test/test-logger';

const STORED_SETTINGS = { ...PRO_SETTINGS, isSystemSearchEnabled: false };

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  services.billing.entitlement = 'lifetime';
  await createTestStore(services, STORED_SETTINGS);
  await jest.runAllTimersAsync();
});

async function launchWithFailedRead() {
  jest.spyOn(services.settingsStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const store = createAppStore(services);
  await expect(store.dispatch(runBackgroundTasks())).rejects.toMatchObject({ message: 'Locked' });
  expect(takeLoggedOperations()).toEqual(['runQuery']);
  await jest.runOnlyPendingTimersAsync();
  return store;
}

test('a failed read leaves the stored settings unchanged', async () => {
  await launchWithFailedRead();

  const store = await createTestStore(services, {});

  expect(store.getState().settings).toMatchObject(STORED_SETTINGS);
});

test('the next start-up attempt of the process reads the settings again', async () => {
  const store = await launchWithFailedRead();

  await store.dispatch(runBackgroundTasks());

  expect(store.getState().settings).toMatchObject(STORED_SETTINGS);
});

test('invalid stored settings give the defaults with system search off', async () => {
  await services.settingsStorage.setItem('persist:settings', '{"isPro":');

  const store = await createTestStore(services, {});

  expect(store.getState().settings).toMatchObject({ isPro: false, isSystemSearchEnabled: false });
  expect(takeLoggedOperations()).toEqual(['parseSettings']);
});
