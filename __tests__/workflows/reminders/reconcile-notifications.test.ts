import { getDeliveryTimes } from '@/database/reminder-repository';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { ReminderType } from '@/domain/reminders/reminder';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import {
  createTestContext,
  PRO_SETTINGS,
  restartContext,
  type TestContext,
} from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { deleteLeaves, undoDeletion } from '@/workflows/leaves/delete-leaf';
import { archiveLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { updateLeaf } from '@/workflows/leaves/write-leaf';
import {
  reconcileNotifications,
  requestExactAlarms,
} from '@/workflows/reminders/reconcile-notifications';

const VENUE = { latitude: 40.7, longitude: -74 };
const DISTANT_POSITION = { latitude: 40.8, longitude: -74 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  setDisabledTypes([]);
});

function setDisabledTypes(types: ReminderType[]) {
  context.updateSettings({ disabledReminderTypes: ['cleanup', 'weeklyChallenge', ...types] });
}

async function runReconciler(time?: string) {
  if (time !== undefined) context.services.clock.setTime(time);
  await reconcileNotifications(context, await listActiveSummaries(context));
}

async function restartProcess() {
  context = await restartContext(context);
}

async function addReconciledEvent() {
  const fields = { start: buildDate('2027-03-12T20:00'), venue: 'Lupa', coordinates: VENUE };
  const leaf = await addLeaf(context, { kind: 'event', title: 'Dinner at Lupa', fields });
  await runReconciler();
  return leaf.id;
}

async function addReconciledTrip(departureTime: string) {
  const leaf = await addLeaf(context, {
    kind: 'trip',
    fields: { departAt: buildDate(departureTime) },
  });
  await runReconciler();
  return leaf.id;
}

async function editFields(
  leafId: string,
  changes: Partial<LeafFields<'event'> | LeafFields<'trip'>>,
) {
  await updateLeaf(
    context,
    leafId,
    (leaf) => ({ ...leaf, fields: { ...leaf.fields, ...changes } }) as Leaf,
  );
  await runReconciler();
}

function listFireTimes() {
  return context.services.notifier.scheduledReminders.map(({ fireAt }) => fireAt);
}

function countDeliveries(type: ReminderType) {
  return context.services.notifier.deliveredReminders.filter((reminder) => reminder.type === type)
    .length;
}

describe('the schedule', () => {
  test('follows an edit', async () => {
    await editFields(await addReconciledEvent(), { start: buildDate('2027-03-13T13:00') });

    expect(listFireTimes()).toEqual(
      ['2027-03-13T12:00-05:00', '2027-03-13T12:20-05:00'].map(Date.parse),
    );
  });

  test.each<[string, (leafId: string) => unknown]>([
    ['archiving', (leafId) => archiveLeaf(context, leafId)],
    ['deletion', (leafId) => deleteLeaves(context, [leafId])],
    ['removing the date', (leafId) => editFields(leafId, { start: null })],
    ['disabling the types', () => setDisabledTypes(['before', 'leave'])],
    ['a lapse', () => context.updateSettings({ isPro: false })],
    ['a revoked permission', () => (context.services.notifier.permission = 'denied')],
  ])('is emptied by %s', async (_description, applyChange) => {
    await applyChange(await addReconciledEvent());

    await runReconciler();

    expect(listFireTimes()).toEqual([]);
  });

  test('loses the text of a leaf that is marked sensitive', async () => {
    await setLeafPrivacy(context, await addReconciledEvent(), {
      isSensitive: true,
      visibleLabel: null,
    });

    await runReconciler();

    expect(listFireTimes()).toHaveLength(2);
    expect(JSON.stringify(context.services.notifier.scheduledReminders)).not.toContain('Lupa');
  });

  test('is not written when nothing changed', async () => {
    await addReconciledEvent();
    const writeSpies = [
      jest.spyOn(context.services.notifier, 'scheduleReminder'),
      jest.spyOn(context.services.notifier, 'cancelReminder'),
      jest.spyOn(context.database, 'runStatement'),
    ];

    await runReconciler('2027-03-11T10:01-05:00');

    for (const spy of writeSpies) expect(spy).not.toHaveBeenCalled();
  });

  test.each([
    ['a restart', restartProcess],
    ['exact alarms are allowed', () => requestExactAlarms(context)],
  ])('is submitted again after %s', async (_description, applyChange) => {
    await addReconciledEvent();
    const scheduleReminder = jest.spyOn(context.services.notifier, 'scheduleReminder');

    await applyChange();
    await runReconciler();

    expect(scheduleReminder).toHaveBeenCalledTimes(2);
  });

  test('keeps an overdue reminder that the system has yet to deliver', async () => {
    const { notifier } = context.services;
    await addReconciledEvent();
    jest.spyOn(notifier, 'listScheduledReminders').mockResolvedValue(notifier.scheduledReminders);
    const cancelReminder = jest.spyOn(notifier, 'cancelReminder');

    await runReconciler('2027-03-12T19:20-05:00');

    expect(cancelReminder).not.toHaveBeenCalled();
  });

  test('does not prompt for permission', async () => {
    context.services.notifier.permission = 'undetermined';

    await addReconciledEvent();

    expect(context.services.notifier.permission).toBe('undetermined');
  });
});

describe('the leave reminder', () => {
  test('is not repeated when the user gets closer', async () => {
    await addReconciledEvent();
    context.updateSettings({ lastPosition: VENUE });

    await runReconciler('2027-03-12T19:30-05:00');
    await runReconciler('2027-03-12T19:59-05:00');

    expect(countDeliveries('leave')).toBe(1);
  });

  test('is presented at once when a longer estimate moves it into the past', async () => {
    await addReconciledEvent();
    context.updateSettings({ lastPosition: DISTANT_POSITION });

    await runReconciler('2027-03-12T19:10-05:00');

    expect(countDeliveries('leave')).toBe(1);
    expect(listFireTimes()).toEqual([]);
  });

  test('is presented once for an event imported after its leave time', async () => {
    context.services.clock.setTime('2027-03-12T19:30-05:00');

    await addReconciledEvent();
    await runReconciler('2027-03-12T19:31-05:00');

    expect(countDeliveries('leave')).toBe(1);
  });

  test('is scheduled again for a new start time', async () => {
    const leafId = await addReconciledEvent();
    context.services.clock.setTime('2027-03-12T19:35-05:00');

    await editFields(leafId, { start: buildDate('2027-03-12T20:30') });

    expect(listFireTimes()).toEqual([Date.parse('2027-03-12T19:50-05:00')]);
  });
});

describe('the ticket reminder is delivered once', () => {
  test('for a trip imported inside its window, across a restart', async () => {
    await addReconciledTrip('2027-03-10T12:00');
    context.services.clock.advanceTime(MINUTE_MS);

    await restartProcess();
    await runReconciler();

    expect(countDeliveries('ticket')).toBe(1);
  });

  test('when it fired while the app was closed', async () => {
    await addReconciledTrip('2027-03-12T16:00');

    await restartProcess();
    await runReconciler('2027-03-12T13:00-05:00');

    expect(countDeliveries('ticket')).toBe(1);
  });

  test('when a delay moves the window into the future again', async () => {
    await editFields(await addReconciledTrip('2027-03-10T12:00'), {
      departAt: buildDate('2027-03-10T17:00'),
    });

    await runReconciler('2027-03-10T14:00-05:00');

    expect(countDeliveries('ticket')).toBe(1);
  });

  test('when a deletion is undone', async () => {
    const leafId = await addReconciledTrip('2027-03-10T12:00');
    await deleteLeaves(context, [leafId]);
    await runReconciler();

    await undoDeletion(context, [leafId]);
    await runReconciler();

    expect(countDeliveries('ticket')).toBe(1);
  });

  test('when it was withdrawn before the window and enabled inside it', async () => {
    await addReconciledTrip('2027-03-10T15:00');
    setDisabledTypes(['ticket']);
    await runReconciler();
    context.services.clock.advanceTime(2 * HOUR_MS);

    setDisabledTypes([]);
    await runReconciler();

    expect(countDeliveries('ticket')).toBe(1);
  });
});

test('a delivery record is deleted after 30 days', async () => {
  await addReconciledTrip('2027-03-10T12:00');
  context.services.clock.advanceTime(30 * DAY_MS + 1);

  await runReconciler();

  expect(await getDeliveryTimes(context.database)).toEqual(new Map());
});

describe('an inexact alarm that is overdue', () => {
  const privacy = { isSensitive: true, visibleLabel: null };

  it.each<[string, boolean, (leafId: string) => Promise<void>]>([
    ['unchanged', false, async () => {}],
    ['deleted', true, (leafId) => deleteLeaves(context, [leafId])],
    ['made sensitive', true, (leafId) => setLeafPrivacy(context, leafId, privacy)],
  ])('for a leaf that was %s is cancelled: %s', async (_name, expected, changeLeaf) => {
    const { notifier } = context.services;
    const leafId = await addReconciledEvent();
    const [reminder] = notifier.scheduledReminders;
    jest.spyOn(notifier, 'listScheduledReminders').mockResolvedValue([reminder]);
    const cancelSpy = jest.spyOn(notifier, 'cancelReminder');
    await changeLeaf(leafId);

    await runReconciler(new Date(reminder.fireAt + MINUTE_MS).toISOString());

    expect(cancelSpy).toHaveBeenCalledTimes(expected ? 1 : 0);
  });
});
