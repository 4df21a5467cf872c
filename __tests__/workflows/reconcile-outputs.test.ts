import { getDeliveryTimes } from '@/database/reminder-repository';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { stallNextCall } from '@/test/stall-next-call';
import { SAMPLE_FLIGHT } from '@/test/system-fixtures';
import { takeLoggedOperations } from '@/test/test-logger';
import { updateLeaf } from '@/workflows/leaves/write-leaf';
import { reconcileOutputs, RECONCILER_TIMEOUT_MS } from '@/workflows/reconcile-outputs';

let context: TestContext;
let leafId: string;

beforeEach(async () => {
  context = await createTestContext({
    ...PRO_SETTINGS,
    disabledReminderTypes: ['cleanup', 'weeklyChallenge', 'nearby'],
  });
  leafId = (await addEvent(context, 'Dinner', '2027-03-12T20:00')).id;
});

async function reconcileFor(durationMs: number): Promise<void> {
  void reconcileOutputs(context);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function renameEvent(): Promise<void> {
  return updateLeaf(context, leafId, (leaf) => ({ ...leaf, title: 'Supper' }));
}

function listReminderTitles(): string[] {
  return [...new Set(context.services.notifier.scheduledReminders.map(({ title }) => title))];
}

describe('a stalled system search', () => {
  let resumeCall: () => void;

  beforeEach(async () => {
    resumeCall = stallNextCall(context.services.system.search, 'setEntries');
    await reconcileFor(0);
    await renameEvent();
  });

  it('does not delay the reminders', async () => {
    await reconcileFor(0);

    expect(listReminderTitles()).toEqual(['Supper']);
  });

  it('is updated after its timeout', async () => {
    await reconcileFor(RECONCILER_TIMEOUT_MS);

    expect(context.services.system.search.entries).toMatchObject([{ title: 'Supper' }]);
    expect(takeLoggedOperations()).toEqual(['reconcileSearch']);
  });

  it('is corrected when the outdated call ends late', async () => {
    await reconcileFor(RECONCILER_TIMEOUT_MS);

    resumeCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(context.services.system.search.entries).toMatchObject([{ title: 'Supper' }]);
    expect(takeLoggedOperations()).toEqual(['reconcileSearch']);
  });
});

test('a reconciler that always ends late is not repeated without a change', async () => {
  const setEntries = jest
    .spyOn(context.services.system.search, 'setEntries')
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1.5 * RECONCILER_TIMEOUT_MS)),
    );

  await reconcileFor(10 * RECONCILER_TIMEOUT_MS);

  expect(setEntries).toHaveBeenCalledTimes(1);
  expect(takeLoggedOperations()).toEqual(['reconcileSearch']);
});

describe('reminders', () => {
  it('are scheduled after one that stalls', async () => {
    await addEvent(context, 'Lunch', '2027-03-20T13:00');
    stallNextCall(context.services.notifier, 'scheduleReminder');

    await reconcileFor(0);

    expect(listReminderTitles()).toContain('Lunch');
  });

  it('are scheduled after one that is rejected', async () => {
    await addEvent(context, 'Lunch', '2027-03-20T13:00');
    jest.spyOn(context.services.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error());

    await reconcileOutputs(context);

    expect(listReminderTitles()).toContain('Lunch');
    expect(takeLoggedOperations()).toEqual(['scheduleReminder']);
  });

  it('lose an outdated title when their replacement is rejected', async () => {
    await reconcileOutputs(context);
    await renameEvent();
    jest.spyOn(context.services.notifier, 'scheduleReminder').mockRejectedValue(new Error());

    await reconcileOutputs(context);

    expect(listReminderTitles()).toEqual([]);
    expect(takeLoggedOperations()).toEqual(['scheduleReminder']);
  });

  it('do not count as delivered when they are rejected', async () => {
    await addLeaf(context, SAMPLE_FLIGHT);
    jest.spyOn(context.services.notifier, 'scheduleReminder').mockRejectedValue(new Error());

    await reconcileOutputs(context);

    expect(await getDeliveryTimes(context.database)).toEqual(new Map());
    expect(takeLoggedOperations()).toEqual(['scheduleReminder']);
  });

  it('are not planned from outdated leaves after a late read', async () => {
    const { notifier } = context.services;
    const resumeCall = stallNextCall(notifier, 'getPermission');
    await reconcileFor(RECONCILER_TIMEOUT_MS);
    await renameEvent();

    resumeCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(listReminderTitles()).not.toContain('Dinner');
    expect(takeLoggedOperations()).toEqual(['reconcileNotifications']);
  });
});
