import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';

const ANDROID_OVERRIDES = {
  appIcon: null,
  directoryWatcher: null,
  mascotActivity: null,
  ticketWidget: null,
  hasAppIntents: false,
  hasHardwareTriggers: false,
};

async function openSettings(context: TestContext) {
  const store = await renderApp(context);
  await pressControl('Settings', 'tab');
  return { store, system: context.services.system };
}

test('a free user can switch on the mascot activity', async () => {
  const { system } = await openSettings(await createTestContext());

  await pressControl(/Lock screen chameleon/, 'switch');

  await waitFor(() => expect(system.mascotActivity.isVisible).toBe(true));
});

test('a Pro user can change the app icon', async () => {
  const { system } = await openSettings(await createTestContext(PRO_SETTINGS));
  await pressControl(/^Appearance/);

  await pressControl('Night', 'radio');

  await waitFor(() => expect(system.appIcon.icon).toBe('night'));
});

test('a free user cannot change the app icon', async () => {
  const { store } = await openSettings(await createTestContext());
  await pressControl(/^Appearance/);

  await pressControl('Night', 'radio');

  expect(store.getState().settings.appIcon).toBe('default');
});

test('a chosen directory is watched until the user stops it', async () => {
  const { system } = await openSettings(await createTestContext(PRO_SETTINGS));

  await pressControl(/Watched folder/);
  await waitFor(() => expect(system.directoryWatcher.watchedBookmark).toBe('file:///desktop/'));
  await pressControl(/Desktop/);
  await pressControl('Stop watching');

  await waitFor(() => expect(system.directoryWatcher.watchedBookmark).toBeNull());
});

test('an unreadable directory is reported in its row', async () => {
  const watchedDirectory = { name: 'Desktop', bookmark: 'file:///desktop/', selectedAt: 0 };
  const context = await createTestContext({ ...PRO_SETTINGS, watchedDirectory });
  context.services.system.directoryWatcher.isDirectoryMissing = true;

  await openSettings(context);

  expect(await screen.findByText(/can’t open this folder/)).toBeOnTheScreen();
  expect(takeLoggedOperations()).toEqual(expect.arrayContaining(['scanWatchedDirectory']));
});

test('controls are hidden for surfaces that the device lacks', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  Object.assign(context.services.system, ANDROID_OVERRIDES);

  await openSettings(context);

  expect(await screen.findByText('System search')).toBeOnTheScreen();
  expect(screen.queryByText(/Lock screen chameleon|Watched folder/)).toBeNull();
});

test('the icon picker is hidden on a device that cannot change its icon', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  Object.assign(context.services.system, ANDROID_OVERRIDES);
  await openSettings(context);

  await pressControl(/^Appearance/);

  expect(await screen.findByText('Season')).toBeOnTheScreen();
  expect(screen.queryByText('App icon')).toBeNull();
});

test('the guides cover only the entry points that the device has', async () => {
  const context = await createTestContext();
  Object.assign(context.services.system, ANDROID_OVERRIDES);
  await openSettings(context);

  await pressControl(/Ways to catch/);

  expect(await screen.findByText('App shortcut')).toBeOnTheScreen();
  expect(screen.queryByText(/Siri|Back Tap|Ticket widget/)).toBeNull();
});
