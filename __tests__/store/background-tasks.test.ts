import { DAY_MS } from '@/domain/time/duration';
import {
  handleGeofenceEntry,
  HEADLESS_TASK_TIMEOUT_MS,
  runBackgroundTasks,
} from '@/store/background-tasks';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { createTestStore } from '@/test/create-test-store';
import { buildDate } from '@/test/leaf-builders';
import { stallNextCall } from '@/test/stall-next-call';
import { takeLoggedOperations } from '@/test/test-logger';

test('a geofence entry presents a reminder for the place that was entered', async () => {
  const context = await createTestContext({ ...PRO_SETTINGS, disabledReminderTypes: [] });
  context.services.location.permission = 'background';
  const fields = { coordinates: { latitude: 40, longitude: -74 } };
  await addLeaf(context, { kind: 'place', title: 'Bakery', fields });
  const { id } = await addLeaf(context, { kind: 'place', title: 'Lupa', fields });
  context.services.clock.advanceTime(DAY_MS);
  const store = await createTestStore(context.services, context.getSettings());

  await store.dispatch(handleGeofenceEntry(id));

  expect(context.services.notifier.deliveredReminders).toMatchObject([
    { type: 'nearby', title: 'Lupa', url: `nableaf://leaf/${id}` },
  ]);
});

test('the periodic task withdraws the reminders after a lapse', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  const { billing, notifier } = context.services;
  await addLeaf(context, { kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } });
  const store = await createTestStore(context.services, context.getSettings());
  await store.dispatch(runBackgroundTasks());
  expect(notifier.scheduledReminders).not.toEqual([]);
  billing.entitlement = 'none';

  await store.dispatch(runBackgroundTasks());

  expect(notifier.scheduledReminders).toEqual([]);
});

test('a task has written the settings when it ends', async () => {
  const { services } = await createTestContext();
  const store = await createTestStore(services, {});
  services.billing.entitlement = 'lifetime';

  await store.dispatch(runBackgroundTasks());

  expect((await createTestStore(services, {})).getState().settings.isPro).toBe(true);
});

test('a task reconciles the outputs although an input stalls', async () => {
  const context = await createTestContext({
    ...PRO_SETTINGS,
    isAutoImportEnabled: true,
    autoImportCursor: 0,
  });
  await addEvent(context, 'Dinner', '2027-03-12T20:00');
  const store = await createTestStore(context.services, context.getSettings());
  stallNextCall(context.services.photoLibrary, 'listScreenshots');

  await Promise.all([
    store.dispatch(runBackgroundTasks()),
    jest.advanceTimersByTimeAsync(HEADLESS_TASK_TIMEOUT_MS),
  ]);

  expect(context.services.notifier.scheduledReminders).not.toEqual([]);
  expect(takeLoggedOperations()).toEqual(['runHeadlessTask']);
});
