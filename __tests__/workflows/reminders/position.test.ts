import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { refreshPosition } from '@/workflows/reminders/position';

const PREVIOUS_POSITION = { latitude: 40.7, longitude: -74 };

let context: TestContext;
let leafId: string;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, lastPosition: PREVIOUS_POSITION });
  context.services.location.permission = 'foreground';
  const fields = { start: buildDate('2027-03-12T20:00'), coordinates: PREVIOUS_POSITION };
  leafId = (await addLeaf(context, { kind: 'event', fields })).id;
});

test('a new fix replaces the last position', async () => {
  await refreshPosition(context);

  expect(context.getSettings().lastPosition).toEqual(context.services.location.position);
});

test('a missing fix keeps the last position', async () => {
  context.services.location.position = null;

  await refreshPosition(context);

  expect(context.getSettings().lastPosition).toEqual(PREVIOUS_POSITION);
});

test.each<[string, () => unknown]>([
  ['the permission is revoked', () => (context.services.location.permission = 'denied')],
  ['no active leaf has coordinates', () => archiveLeaf(context, leafId)],
])('the last position is cleared when %s', async (_description, applyChange) => {
  await applyChange();

  await refreshPosition(context);

  expect(context.getSettings().lastPosition).toBeNull();
});

test('the position is not read when no enabled reminder type uses it', async () => {
  const getPosition = jest.spyOn(context.services.location, 'getPosition');
  context.updateSettings({ disabledReminderTypes: ['leave', 'nearby'] });

  await refreshPosition(context);

  expect(getPosition).not.toHaveBeenCalled();
});

test('reconciling schedules the leave reminder without reading the position', async () => {
  const getPosition = jest.spyOn(context.services.location, 'getPosition');

  await reconcileOutputs(context);

  expect(context.services.notifier.scheduledReminders.map(({ type }) => type)).toContain('leave');
  expect(getPosition).not.toHaveBeenCalled();
});
