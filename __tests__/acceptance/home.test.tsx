import { act, screen, waitFor } from '@testing-library/react-native';

import * as leafThumbnail from '@/components/leaf/leaf-thumbnail';
import { DEFAULT_AVAILABLE_BYTES } from '@/dev/fakes/fake-file-store';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { EXIT_DURATION_MS } from '@/hooks/use-displayed-leaves';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { findLeafCard, listLeafCardTitles, queryLeafCard } from '@/test/leaf-card-queries';
import { enterText, pressControl, renderApp, restartApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';
import { setAutoImportEnabled } from '@/workflows/import/auto-import';

function createProListContext(): Promise<TestContext> {
  return createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
}

function advanceTime(context: TestContext, durationMs: number): Promise<void> {
  return act(async () => context.services.clock.advanceTime(durationMs));
}

test('acceptance 1: a new installation shows the empty branch prompt and no leaves', async () => {
  await renderApp(await createTestContext());

  expect(await screen.findByText('Take a screenshot, then tap Catch')).toBeVisible();
  expect(listLeafCardTitles()).toEqual([]);
});

test('acceptance 4: an event that ended 3 h ago is not on Home, and search finds it in the archive', async () => {
  const context = await createProListContext();
  await addEvent(context, 'Dinner at Lupa', '2027-03-10T20:00');
  await addEvent(context, 'Dentist', '2027-03-10T11:00');
  await addEvent(context, 'Concert', '2027-03-13T20:00');
  context.services.clock.setTime('2027-03-11T01:00-05:00');
  await renderApp(context);

  await findLeafCard('Concert');
  expect(queryLeafCard('Dinner at Lupa')).toBeNull();
  await pressControl('The ground', 'tab');
  await waitFor(() => expect(listLeafCardTitles()).toEqual(['Dinner at Lupa', 'Dentist']));
  await enterText('Search all leaves', 'lup');
  await waitFor(() => expect(listLeafCardTitles()).toEqual(['Dinner at Lupa']));
  expect(queryLeafCard('Dinner at Lupa')).toHaveTextContent(/Event ended/);
});

describe('Home', () => {
  test('orders leaves as in progress, due, pending, then undated', async () => {
    const context = await createTestContext();
    await addLeaf(context, { kind: 'note', title: 'Paint' });
    await addEvent(context, 'Dinner', '2027-03-10T20:00');
    await addEvent(context, 'Concert', '2027-03-13T20:00');
    await addEvent(context, 'Workshop', '2027-03-10T09:00');
    await renderApp(context);

    await waitFor(() =>
      expect(listLeafCardTitles()).toEqual(['Workshop', 'Dinner', 'Concert', 'Paint']),
    );
  });

  test('keeps a newly archived leaf for its exit animation, then shows the notice', async () => {
    const context = await createProListContext();
    await addEvent(context, 'Workshop', '2027-03-10T09:00');
    await renderApp(context);
    await findLeafCard('Workshop');

    await advanceTime(context, HOUR_MS);
    await act(() => jest.advanceTimersByTimeAsync(EXIT_DURATION_MS - 1));
    expect(listLeafCardTitles()).toEqual(['Workshop']);

    expect(await screen.findByText('1 leaf fell')).toBeVisible();
    expect(listLeafCardTitles()).toEqual([]);
  });

  test('announces once the leaves that were archived while the app was closed', async () => {
    const context = await createProListContext();
    await addEvent(context, 'Lunch', '2027-03-10T12:00');
    await addEvent(context, 'Dinner', '2027-03-10T20:00');
    await renderApp(context);
    await findLeafCard('Lunch');

    await restartApp(context, () => context.services.clock.advanceTime(DAY_MS));
    await pressControl(/^2 leaves fell/);
    await findLeafCard('Lunch');
    await pressControl('Home', 'tab');
    expect(screen.queryByText('2 leaves fell')).toBeNull();
  });

  test('announces an archived leaf after a clock that ran ahead is corrected', async () => {
    const context = await createProListContext();
    context.updateSettings({ lastHomeVisitAt: context.services.clock.getTime() + 365 * DAY_MS });
    await addEvent(context, 'Lunch', '2027-03-10T12:00');
    await renderApp(context);
    await findLeafCard('Lunch');

    await restartApp(context, () => context.services.clock.advanceTime(DAY_MS));

    expect(await screen.findByText('1 leaf fell')).toBeVisible();
  });

  test('re-renders on a clock tick only the card whose text changes', async () => {
    const context = await createProListContext();
    await addEvent(context, 'Call', '2027-03-10T10:30');
    await addEvent(context, 'Concert', '2027-03-13T20:00');
    const renderSpy = jest.spyOn(leafThumbnail, 'LeafThumbnail');
    await renderApp(context);
    await findLeafCard('Concert');

    renderSpy.mockClear();
    await advanceTime(context, MINUTE_MS);
    expect(renderSpy.mock.calls.map(([{ leaf }]) => leaf.title)).toEqual(['Call']);
  });

  test('marks the card of a leaf that has an uncertain field', async () => {
    const context = await createTestContext();
    const uncertainFields = [{ fieldName: 'start', sourceText: null, alternatives: [] }];
    await addLeaf(context, { kind: 'event', title: 'Dinner', uncertainFields });
    await renderApp(context);

    expect(await findLeafCard('Dinner')).toHaveTextContent(/Check this/);
  });

  test('opens the ticket screen from the ticket card', async () => {
    const context = await createTestContext(PRO_SETTINGS);
    const fields = { departAt: buildDate('2027-03-10T13:00') };
    await addLeaf(context, { kind: 'trip', title: 'Boston to Rome', fields, isTicket: true });
    await renderApp(context);

    await pressControl('Ticket for Boston to Rome, Departs 1:00 PM');
    await waitFor(() => expect(context.services.display.isBrightnessMaximized()).toBe(true));
  });

  test('omits the weekly links above the tree while a ticket is shown', async () => {
    const context = await createTestContext(PRO_SETTINGS);
    await addLeaf(context, { kind: 'trip', fields: { departAt: buildDate('2027-03-10T13:00') } });
    await renderApp(context);
    await screen.findByRole('button', { name: /^Ticket for/ });

    expect(screen.queryByText('Weekly dare')).toBeNull();
  });

  test('lists an archived leaf on the free tier until its free access ends', async () => {
    const context = await createTestContext();
    await addEvent(context, 'Breakfast', '2027-03-10T07:00');
    await renderApp(context);

    expect(await findLeafCard('Breakfast')).toHaveTextContent(/Locks tomorrow at 10:00 AM/);
    expect(screen.getByText('Just fell')).toBeVisible();
    await advanceTime(context, DAY_MS);
    await waitFor(() => expect(screen.queryByText('Just fell')).toBeNull());
  });

  test('keeps the title, date and state of a leaf whose free access has ended', async () => {
    const context = await createTestContext();
    await addEvent(context, 'Dinner', '2027-03-11T20:00');
    context.services.clock.advanceTime(DAY_MS);
    await renderApp(context);

    expect(await findLeafCard('Dinner')).toHaveAccessibleName(
      'Dinner, Event, Tonight, 8:00 PM, In 10 hours, Locked. Opens with Pro',
    );
  });
});

describe('the automatic import notice', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createProListContext();
    context.services.photoLibrary.permission = 'granted';
    await setAutoImportEnabled(context, true);
    addScreenshot(context.services, { lines: ['Paint'] });
  });

  test('asks for photo access after it is revoked', async () => {
    context.services.photoLibrary.permission = 'limited';
    await renderApp(context);

    expect(await screen.findByText(/^Allow full access to photos/)).toBeVisible();
  });

  test('asks for space until the screenshot is imported', async () => {
    const { appState, fileStore } = context.services;
    fileStore.availableBytes = 0;
    await renderApp(context);
    await screen.findByText(/^Free up some space/);

    await act(() => appState.setStatus('background'));
    fileStore.availableBytes = DEFAULT_AVAILABLE_BYTES;
    await act(() => appState.setStatus('active'));
    await screen.findByText('1 other screenshot');
    expect(screen.queryByText('Auto-catch is paused')).toBeNull();
    expect(takeLoggedOperations()).toEqual(['importAsset']);
  });
});

describe('search', () => {
  async function openSearch(): Promise<TestContext> {
    const context = await createProListContext();
    await addEvent(context, 'Dinner at Lupa', '2027-03-12T20:00');
    await addEvent(context, 'Dentist', '2027-03-01T11:00');
    await renderApp(context);
    await findLeafCard('Dinner at Lupa');
    await pressControl('Search');
    return context;
  }

  test('a suggestion fills in the query and shows its result', async () => {
    await openSearch();
    await pressControl('Search for Lupa');

    await waitFor(() => expect(listLeafCardTitles()).toEqual(['Dinner at Lupa']));
    expect(screen.getByLabelText('Search all leaves')).toHaveDisplayValue('Lupa');
  });

  test('the previous results stay while the next query waits for the database', async () => {
    const context = await openSearch();
    await enterText('Search all leaves', 'lu');
    await findLeafCard('Dinner at Lupa');

    jest.spyOn(context.services.sqlConnection, 'selectRows').mockReturnValue(new Promise(() => {}));
    await enterText('Search all leaves', 'lup');
    expect(listLeafCardTitles()).toEqual(['Dinner at Lupa']);
  });
});
