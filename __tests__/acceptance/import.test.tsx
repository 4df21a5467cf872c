import { act, screen } from '@testing-library/react-native';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext } from '@/test/create-test-context';
import { EVENT_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { buildDate } from '@/test/leaf-builders';
import { pressControl, renderApp } from '@/test/render-app';

const ACCESS_EXPLAINER = 'Nableaf can’t see your screenshots';

async function importLatestScreenshot() {
  await pressControl('Catch');
  await pressControl('Save leaf');
  await screen.findByRole('button', { name: /^Dinner at Lupa/ });
}

describe('importing the latest screenshot', () => {
  it('acceptance 2: creates an event with its time, whose primary action adds it to the calendar', async () => {
    const context = await createTestContext();
    addScreenshot(context.services, { lines: EVENT_LINES });
    await renderApp(context);

    await importLatestScreenshot();
    await pressControl(/^Dinner at Lupa/);

    expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeVisible();
    expect(await listStoredLeaves(context)).toMatchObject([
      { kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } },
    ]);
  });

  it('acceptance 10: explains denied photo access and links to the system settings', async () => {
    const context = await createTestContext();
    context.services.photoLibrary.permission = 'denied';
    await renderApp(context);

    await pressControl('Catch');
    await pressControl('Open Settings');

    expect(screen.getByText(ACCESS_EXPLAINER)).toBeOnTheScreen();
    expect(context.services.linkOpener.openedSettings).toEqual(['system']);
  });

  it('acceptance 11: opens the existing leaf for a duplicate and creates no other', async () => {
    const context = await createTestContext();
    addScreenshot(context.services, { lines: EVENT_LINES });
    await renderApp(context);
    await importLatestScreenshot();

    await pressControl('Catch');

    expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeVisible();
    expect(await listStoredLeaves(context)).toHaveLength(1);
  });

  it('resumes after access is granted in the system settings', async () => {
    const context = await createTestContext();
    const { appState, photoLibrary } = context.services;
    addScreenshot(context.services, { lines: EVENT_LINES });
    photoLibrary.permission = 'denied';
    await renderApp(context);
    await pressControl('Catch');
    await pressControl('Open Settings');

    await act(async () => {
      appState.setStatus('background');
      photoLibrary.permission = 'granted';
      appState.setStatus('active');
    });

    expect(await screen.findByDisplayValue('Dinner at Lupa')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function openPermissionsPage() {
    const context = await createTestContext({ hasCompletedOnboarding: false });
    const { services } = context;
    services.photoLibrary.permission = 'undetermined';
    services.notifier.permission = 'undetermined';
    services.location.permission = 'undetermined';
    await renderApp(context);
    await pressControl('Get started');
    return services;
  }

  it('requests photos and notifications, but not location, by default', async () => {
    const { photoLibrary, notifier, location } = await openPermissionsPage();

    await pressControl('Continue');
    await screen.findByRole('button', { name: 'Catch' });

    const permissions = [photoLibrary.permission, notifier.permission, location.permission];
    expect(permissions).toEqual(['granted', 'granted', 'undetermined']);
  });

  it('requests location when the user opts in', async () => {
    const { location } = await openPermissionsPage();

    await pressControl(/^Location/, 'switch');
    await pressControl('Continue');
    await screen.findByRole('button', { name: 'Catch' });

    expect(location.permission).toBe('foreground');
  });

  it('reaches Home after photo access is refused, where an import explains it', async () => {
    const { photoLibrary } = await openPermissionsPage();
    photoLibrary.promptResult = 'denied';

    await pressControl('Continue');
    await pressControl('Catch');

    expect(await screen.findByText(ACCESS_EXPLAINER)).toBeOnTheScreen();
  });
});
