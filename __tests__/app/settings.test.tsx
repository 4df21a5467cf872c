import { act, screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { pressControl, renderApp, restartApp } from '@/test/render-app';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  await addLeaf(context, { kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } });
});

async function openSettingsPage(name: RegExp) {
  await renderApp(context);
  await pressControl('Settings', 'tab');
  await pressControl(name);
}

function listScheduledTypes() {
  return context.services.notifier.scheduledReminders.map(({ type }) => type);
}

describe('reminder settings', () => {
  test('a switch withdraws only the reminders of its type', async () => {
    await openSettingsPage(/^Reminders/);

    await pressControl(/^Time to leave/, 'switch');

    await waitFor(() => expect(listScheduledTypes()).not.toContain('leave'));
    expect(listScheduledTypes()).toContain('before');
  });

  test('allowing notifications schedules the reminders', async () => {
    context.services.notifier.permission = 'undetermined';
    await openSettingsPage(/^Reminders/);

    await pressControl('Allow notifications');

    await waitFor(() => expect(listScheduledTypes()).toContain('leave'));
  });

  test('a refusal hides the switches and links to the system settings without a prompt', async () => {
    context.services.notifier.permission = 'denied';
    const requestPermission = jest.spyOn(context.services.notifier, 'requestPermission');
    await openSettingsPage(/^Reminders/);

    await pressControl('Open Settings');

    expect(screen.queryByRole('switch')).toBeNull();
    expect(context.services.linkOpener.openedSettings).toEqual(['system']);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('the exact alarm notice disappears once the permission is granted', async () => {
    context.services.notifier.hasExactAlarmPermission = false;
    await openSettingsPage(/^Reminders/);

    await pressControl('Allow alarms');

    await waitFor(() => expect(screen.queryByText('Reminders may arrive late')).toBeNull());
  });
});

describe('the nearby switch', () => {
  beforeEach(async () => {
    await addLeaf(context, {
      kind: 'place',
      fields: { coordinates: { latitude: 40, longitude: -74 } },
    });
    await openSettingsPage(/^Reminders/);
    await pressControl(/^Places nearby/, 'switch');
  });

  test('registers geofences once background location is granted', async () => {
    await pressControl('Continue');

    await screen.findByRole('switch', { name: /^Places nearby/, checked: true });
    await waitFor(() => expect(context.services.location.geofences).toHaveLength(1));
  });

  test('requests no permission when the disclosure is declined', async () => {
    await pressControl('Not now');

    expect(context.services.location.permission).toBe('undetermined');
  });

  test('stays off and says why when location is denied', async () => {
    context.services.location.promptResult = 'denied';

    await pressControl('Continue');

    expect(await screen.findByText(/This stays off until/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Places nearby/ })).not.toBeChecked();
  });
});

describe('a notification tap', () => {
  function tapLatestNotification(time: string) {
    const { clock, externalRequests, notifier } = context.services;
    clock.setTime(time);
    const [{ url }] = notifier.deliveredReminders.slice(-1);
    externalRequests.openLink(url);
  }

  test('opens the leaf while the app runs', async () => {
    await renderApp(context);
    await waitFor(() => expect(listScheduledTypes()).toContain('leave'));

    await act(async () => tapLatestNotification('2027-03-12T19:20-05:00'));

    expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  });

  test('opens the ticket from a cold start', async () => {
    const fields = { departAt: buildDate('2027-03-11T16:00'), gate: 'B22' };
    await addLeaf(context, { kind: 'trip', fields, isTicket: true });
    await renderApp(context);
    await waitFor(() => expect(listScheduledTypes()).toContain('ticket'));

    await restartApp(context, () => tapLatestNotification('2027-03-11T12:00-05:00'));

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(await screen.findByText('B22')).toBeOnTheScreen();
  });
});

test('the chosen outfit and season survive a restart', async () => {
  await openSettingsPage(/^Appearance/);
  await pressControl('Scarf', 'radio');
  await pressControl('Winter', 'radio');

  const store = await restartApp(context);

  expect(store.getState().settings).toMatchObject({ outfit: 'scarf', season: 'winter' });
});

test('the credits name each source that requires attribution', async () => {
  await openSettingsPage(/^Privacy policy and credits/);

  for (const credit of [
    /480 Design, CC BY 4.0/,
    /IBM Plex Sans/,
    /Open Travel Data, CC BY/,
    /© Mapbox/,
  ]) {
    expect(await screen.findByText(credit)).toBeOnTheScreen();
  }
});
