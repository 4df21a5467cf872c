import { MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { launchHeadlessApp, waitForIdle, type HeadlessApp } from '@/test/headless-app';
import { buildDate } from '@/test/leaf-builders';
import { SAMPLE_FLIGHT, TICKET_END_AT, TICKET_START_AT } from '@/test/system-fixtures';
import { takeLoggedOperations } from '@/test/test-logger';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { MAX_RECONCILE_INTERVAL_MS } from '@/workflows/reconcile-outputs';

let services: TestServices;
let app: HeadlessApp;

async function advanceTime(durationMs: number): Promise<void> {
  services.clock.advanceTime(durationMs);
  await waitForIdle();
}

function advanceToMinuteBefore(timestamp: number): Promise<void> {
  return advanceTime(timestamp - MINUTE_MS - services.clock.getTime());
}

beforeEach(async () => {
  services = createTestServices();
  app = await launchHeadlessApp(services);
  await addLeaf(app.context, SAMPLE_FLIGHT);
  await waitForIdle();
});
afterEach(() => app.closeApp());

describe('a clock tick', () => {
  it.each([
    [0, MAX_RECONCILE_INTERVAL_MS - 1],
    [1, MAX_RECONCILE_INTERVAL_MS],
  ])('reconciles %i times after %i ms without a change', async (expectedCount, durationMs) => {
    const setTickets = jest.spyOn(services.system.ticketActivity, 'setTickets');

    await advanceTime(durationMs);

    expect(setTickets).toHaveBeenCalledTimes(expectedCount);
  });

  it('shows a ticket when its window starts', async () => {
    services.notifier.permission = 'denied';
    await advanceToMinuteBefore(TICKET_START_AT);

    await advanceTime(MINUTE_MS);

    expect(services.system.ticketActivity.tickets).toHaveLength(1);
  });

  it('refills the scheduled reminders after one has fired', async () => {
    const fields = { start: buildDate('2027-03-10T13:00'), repeatWeekdays: [3] };
    await addLeaf(app.context, { kind: 'event', fields });
    await advanceToMinuteBefore(Date.parse('2027-03-10T12:00-05:00'));

    await advanceTime(MINUTE_MS);

    expect(services.notifier.scheduledReminders).toHaveLength(60);
  });

  it('updates Home when another reader saw the transition first', async () => {
    await advanceToMinuteBefore(TICKET_END_AT);
    services.clock.offsetMs += MINUTE_MS;
    await listActiveSummaries(app.context);

    await advanceTime(0);

    expect(app.getHomeLeaves()).toEqual([]);
  });

  it('retries a reconciler that failed', async () => {
    jest.spyOn(services.system.search, 'setEntries').mockRejectedValueOnce(new Error());
    app.context.updateSettings({ isSystemSearchEnabled: false });
    await waitForIdle();

    await advanceTime(MINUTE_MS);

    expect(services.system.search.entries).toEqual([]);
    expect(takeLoggedOperations()).toEqual(['reconcileSearch']);
  });

  it('retries the cancellation of a reminder that failed', async () => {
    jest.spyOn(services.notifier, 'cancelReminder').mockRejectedValueOnce(new Error());
    app.context.updateSettings({ disabledReminderTypes: ['ticket'] });
    await waitForIdle();

    await advanceTime(MINUTE_MS);

    expect(services.notifier.scheduledReminders.map(({ type }) => type)).not.toContain('ticket');
    expect(takeLoggedOperations()).toEqual(['updateReminder']);
  });
});
