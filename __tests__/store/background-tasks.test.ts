import { DAY_MS } from '@/domain/duration';
import { handleGeofenceEntry, runBackgroundTasks } from '@/store/background-tasks';
import { createAppStore } from '@/store/create-app-store';
import { settingsUpdated } from '@/store/settings-slice';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';

async function createHeadlessStore(context: TestContext) {
  const store = createAppStore(context.services);
  await store.dispatch((_dispatch, _getState, extra) => extra.waitForSettings());
  store.dispatch(settingsUpdated(context.getSettings()));
  return store;
}

test('a geofence entry presents a reminder for the place that was entered', async () => {
  const context = await createTestContext({ ...PRO_SETTINGS, disabledReminderTypes: [] });
  context.services.location.permission = 'background';
  const fields = { coordinates: { latitude: 40, longitude: -74 } };
  await addLeaf(context, { kind: 'place', title: 'Bakery', fields });
  const { id } = await addLeaf(context, { kind: 'place', title: 'Lupa', fields });
  context.services.clock.advanceTime(DAY_MS);
  const store = await createHeadlessStore(context);

  await store.dispatch(handleGeofenceEntry(id));

  expect(context.services.notifier.deliveredReminders).toMatchObject([
    { type: 'nearby', title: 'Lupa', url: `nableaf://leaf/${id}` },
  ]);
});

test('the periodic task withdraws the reminders after a lapse', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  const { billing, notifier } = context.services;
  await addLeaf(context, { kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } });
  const store = await createHeadlessStore(context);
  await store.dispatch(runBackgroundTasks());
  expect(notifier.scheduledReminders).not.toEqual([]);
  billing.entitlement = 'none';

  await store.dispatch(runBackgroundTasks());

  expect(notifier.scheduledReminders).toEqual([]);
});
