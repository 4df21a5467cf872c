import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { SAMPLE_FLIGHT, TICKET_END_AT, TICKET_START_AT } from '@/test/system-fixtures';
import { takeLoggedOperations } from '@/test/test-logger';
import { archiveLeaf, openLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { chooseWatchedDirectory } from '@/workflows/system/directory-import';

const SECRET = 'hunter2';

/** A Pro user with one flight, reconciled at the start of its ticket window. */
async function setUpFlight() {
  const context = await createTestContext(PRO_SETTINGS);
  const flight = await addLeaf(context, SAMPLE_FLIGHT);
  context.services.clock.setTime(TICKET_START_AT);
  await reconcileOutputs(context);
  return { context, flight, system: context.services.system };
}

describe('the lock-screen ticket', () => {
  test.each([
    ['is absent 1 ms before its window', TICKET_START_AT - 1, 0],
    ['is shown 4 hours before departure', TICKET_START_AT, 1],
    ['is shown 1 ms before arrival', TICKET_END_AT - 1, 1],
    ['ends on arrival', TICKET_END_AT, 0],
  ])('%s', async (_title, now, expectedCount) => {
    const { context, system } = await setUpFlight();

    context.services.clock.setTime(now);
    await reconcileOutputs(context);

    expect(system.ticketActivity.tickets).toHaveLength(expectedCount);
  });

  test('shows the gate from a later screenshot on every surface', async () => {
    const { context, system } = await setUpFlight();

    await addLeaf(context, { ...SAMPLE_FLIGHT, fields: { ...SAMPLE_FLIGHT.fields, gate: 'B31' } });
    await reconcileOutputs(context);

    const expectedSummary = 'Gate B31 · Seat 14A';
    expect(system.ticketActivity.tickets).toMatchObject([{ summary: expectedSummary }]);
    expect(system.ticketWidget.entries[0].content.headline).toBe(expectedSummary);
    expect(system.watch.snapshot?.upcomingLeaves).toMatchObject([{ detail: expectedSummary }]);
  });

  test('ends when the user archives the trip', async () => {
    const { context, flight, system } = await setUpFlight();

    await archiveLeaf(context, flight.id);
    await reconcileOutputs(context);

    expect(system.ticketActivity.tickets).toEqual([]);
    expect(system.ticketWidget.entries).toMatchObject([
      { content: { headline: 'No trips coming up' } },
    ]);
  });

  test('ends when ticket reminders are disabled', async () => {
    const { context, system } = await setUpFlight();

    context.updateSettings({ disabledReminderTypes: ['ticket'] });
    await reconcileOutputs(context);

    expect(system.ticketActivity.tickets).toEqual([]);
  });
});

describe('the tier', () => {
  async function setUpAllSurfaces() {
    const { context, system } = await setUpFlight();
    context.updateSettings({ appIcon: 'night', isMascotActivityEnabled: true });
    await chooseWatchedDirectory(context);
    await reconcileOutputs(context);
    return { context, system };
  }

  test('Pro enables every surface', async () => {
    const { system } = await setUpAllSurfaces();

    expect(system).toMatchObject({
      appIcon: { icon: 'night' },
      directoryWatcher: { watchedBookmark: 'file:///desktop/' },
      launcherShortcut: { isVisible: true },
      mascotActivity: { isVisible: true },
      search: { entries: [{ title: SAMPLE_FLIGHT.title }] },
      watch: { snapshot: { upcomingLeaves: [{ title: SAMPLE_FLIGHT.title }] } },
    });
  });

  test('a lapse withdraws every surface except the mascot', async () => {
    const { context, system } = await setUpAllSurfaces();

    context.updateSettings({ isPro: false });
    await reconcileOutputs(context);

    expect(system).toMatchObject({
      appIcon: { icon: 'default' },
      directoryWatcher: { watchedBookmark: null },
      launcherShortcut: { isVisible: false },
      mascotActivity: { isVisible: true },
      search: { entries: [] },
      ticketActivity: { tickets: [] },
      ticketWidget: { entries: [{ content: { caption: 'Part of Nableaf Pro' } }] },
      watch: { snapshot: { upcomingLeaves: [], recipes: [] } },
    });
  });
});

test('disabling system search empties the index', async () => {
  const { context, system } = await setUpFlight();

  context.updateSettings({ isSystemSearchEnabled: false });
  await reconcileOutputs(context);

  expect(system.search.entries).toEqual([]);
});

test('the app icon is not changed in the background', async () => {
  const context = await createTestContext({ ...PRO_SETTINGS, appIcon: 'night' });
  context.services.appState.setStatus('background');

  await reconcileOutputs(context);

  expect(context.services.system.appIcon.icon).toBe('default');
});

test('a failing surface does not stop the others', async () => {
  const { context, system } = await setUpFlight();
  system.ticketActivity.setTickets = () => {
    throw new Error('Live Activities are disabled');
  };

  await addLeaf(context, { kind: 'recipe', fields: { steps: ['Chop.'] } });
  await reconcileOutputs(context);

  expect(system.search.entries).toHaveLength(2);
  expect(system.watch.snapshot?.recipes).toHaveLength(1);
  expect(takeLoggedOperations()).toEqual(['reconcileTickets']);
});

test.each(['ticketActivity', 'ticketWidget', 'search', 'watch'] as const)(
  'a secret is removed from the %s payload when its leaves become sensitive',
  async (surfaceName) => {
    const context = await createTestContext(PRO_SETTINGS);
    const surface = context.services.system[surfaceName];
    context.services.clock.setTime(TICKET_START_AT);
    const leaves = [
      await addLeaf(context, {
        kind: 'trip',
        title: SECRET,
        fields: { ...SAMPLE_FLIGHT.fields, seat: SECRET },
      }),
      await addLeaf(context, { kind: 'recipe', title: SECRET, fields: { steps: [SECRET] } }),
    ];
    await reconcileOutputs(context);
    expect(JSON.stringify(surface)).toContain(SECRET);

    for (const { id } of leaves) {
      await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: SECRET });
    }
    await reconcileOutputs(context);

    expect(JSON.stringify(surface)).not.toContain(SECRET);
  },
);

describe('the entries of the system search', () => {
  test('are not submitted again when a leaf is opened', async () => {
    const { context, flight, system } = await setUpFlight();
    const setEntries = jest.spyOn(system.search, 'setEntries');

    await openLeaf(context, flight.id);
    await reconcileOutputs(context);

    expect(setEntries).not.toHaveBeenCalled();
  });

  test('name the zone of a leaf after the device changes zone', async () => {
    const { context, system } = await setUpFlight();

    context.services.clock.setTimeZone('America/Chicago');
    await reconcileOutputs(context);

    expect(system.search.entries[0].subtitle).toContain('New York time');
  });
});
