import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeMapView } from '@/dev/fakes/fake-map-view';
import type { Leaf } from '@/domain/leaves/leaf';
import { DAY_MS } from '@/domain/time/duration';
import { createRevision } from '@/domain/updates/revision';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, buildLeaf, type DraftOptions } from '@/test/leaf-builders';
import { enterText, pressControl, renderApp, waitForQueries } from '@/test/render-app';
import { renderNavigableApp } from '@/test/render-navigable-app';
import { stallNextCall } from '@/test/stall-next-call';
import { createBackupBytes } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';
import { runBulkImport, startBulkImport } from '@/workflows/import/bulk-import';
import { reconcileLock } from '@/workflows/leaves/leaf-authorization';
import { updateLeaf } from '@/workflows/leaves/write-leaf';

const SECRET = 'Xyzzy';
// Every leaf here is sensitive, so any stored image on screen is also a leak.
const LEAK_PATTERN = /xyzzy|documents\/(images|thumbnails)/i;
const TAB_NAMES = ['Home', 'Archive', 'Question', 'Settings'];
const coordinates = { latitude: 40.73, longitude: -74 };

// The app opens 15 days after these imports, on 25 March at 11:00.
const DRAFTS: DraftOptions[] = [
  {
    kind: 'trip',
    fields: { departAt: buildDate('2027-03-25T13:00'), destinationName: SECRET, gate: SECRET },
    isTicket: true,
  },
  { kind: 'event', fields: { start: buildDate('2027-03-25T20:00'), venue: SECRET } },
  { kind: 'event', fields: { start: buildDate('2027-03-24T20:00'), venue: SECRET } },
  { kind: 'note', fields: { text: SECRET } },
  { kind: 'place', fields: { address: SECRET, coordinates } },
  { kind: 'product', fields: { storeUrl: `https://${SECRET}.example/item`, isPriceWatched: true } },
  { kind: 'parcel', fields: { carrier: SECRET, expectedDate: buildDate('2027-03-26') } },
  { kind: 'recipe', fields: { ingredients: [SECRET], steps: [SECRET] } },
  { kind: 'article', fields: { url: `https://${SECRET}.example/story` } },
  { kind: 'code', fields: { codeText: SECRET, expiresAt: buildDate('2027-03-28') } },
  { kind: 'custom', fields: { text: SECRET } },
];

const SECRET_SCREENS = [
  [`Password: ${SECRET}`],
  ['Wi-Fi network: Attic', `Password: ${SECRET}2291`],
  ['Team call on Friday at 3pm', `Password: ${SECRET}`],
  ['Reservation notes', `Passcode: ${SECRET}12`],
];

/** Gives `leaf` the secret in an uncertain value, two revisions and the content of another kind. */
function addSecretHistory(leaf: Leaf): Leaf {
  const uncertainFields = [{ fieldName: 'venue', sourceText: SECRET, alternatives: [SECRET] }];
  const content = { ...leaf, uncertainFields };
  return {
    ...content,
    revisions: [leaf.imagePath, 'images/update.png'].map((imagePath) =>
      createRevision({ imagePath, statedAt: leaf.capturedAt, content }),
    ),
    otherKindContents: [buildLeaf({ kind: 'custom', title: SECRET, fields: { text: SECRET } })],
  };
}

/** Unlike `DRAFTS`, these go through extraction and detection, which give them visible labels. */
async function importSecretsInBulk(context: TestContext): Promise<void> {
  const sources = SECRET_SCREENS.map((lines) => addScreenshot(context.services, { lines }));
  await startBulkImport(context, sources);
  await runBulkImport(context);
}

async function renderWithSecrets(isPro = true) {
  const context = await createTestContext(PRO_SETTINGS);
  const { services } = context;
  const leafIds: string[] = [];
  for (const draft of DRAFTS) {
    const { id } = await addLeaf(context, { ...draft, title: SECRET, isSensitive: true });
    await updateLeaf(context, id, addSecretHistory);
    leafIds.push(id);
  }
  await reconcileLock(context);
  services.billing.entitlement = isPro ? 'lifetime' : 'none';
  context.updateSettings({ isPro, lastHomeVisitAt: services.clock.getTime() });
  services.clock.advanceTime(15 * DAY_MS);
  await importSecretsInBulk(context);
  services.authenticator.authenticationResult = 'cancelled';
  services.MapView = jest.fn(FakeMapView);
  return {
    ...(await renderNavigableApp(context)),
    context,
    services,
    tripId: leafIds[0],
    eventId: leafIds[1],
  };
}

/** Serialises every host element with its props, which include labels and image sources. */
function readScreen(): string {
  return JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith('_') ? undefined : value));
}

/** Opens each route, tab and collection. Returns what each one rendered, by name. */
async function readAllScreens(app: Awaited<ReturnType<typeof renderWithSecrets>>) {
  const params = {
    leafId: app.tripId,
    tripGroupId: app.tripId,
    branchId: 'main',
    screenshotIndex: 0,
    filterName: 'undated',
  };
  const routes = [
    ...TAB_NAMES.map((tabName) => ({ name: 'Tabs', params: { screen: tabName } })),
    ...app.routeNames.map((name) => ({ name, params })),
    ...DRAFTS.map(({ kind }) => ({ name: 'Branch', params: { branchId: kind } })),
  ];
  const screens = [];
  for (const route of routes) {
    await app.openRoute(route.name, route.params);
    screens.push({ route, content: readScreen() });
  }
  return screens;
}

describe('a secret in a sensitive leaf, before authentication', () => {
  it.each([true, false])('is on no screen or label when isPro is %s', async (isPro) => {
    const screens = await readAllScreens(await renderWithSecrets(isPro));

    const leakingRoutes = screens.filter(({ content }) => LEAK_PATTERN.test(content));
    expect(screens[0].content).toContain('Private leaf');
    expect(leakingRoutes.map(({ route }) => route)).toEqual([]);
  });

  it('is not in the list view of Home', async () => {
    await renderWithSecrets();

    await pressControl(/List/i);

    await screen.findByText('Ripe now');
    expect(readScreen()).not.toMatch(LEAK_PATTERN);
  });

  it('gives no search result', async () => {
    const { openRoute, store } = await renderWithSecrets();
    await openRoute('Tabs', { screen: 'Archive' });

    await enterText('Search all leaves', SECRET.slice(0, 3));
    await waitForQueries(store);

    expect(screen.queryAllByRole('button', { name: /Private leaf/ })).toEqual([]);
    expect(readScreen()).not.toMatch(LEAK_PATTERN);
  });

  it('is not in a search result that its visible label gives', async () => {
    const { openRoute, store } = await renderWithSecrets();
    await openRoute('Tabs', { screen: 'Archive' });

    await enterText('Search all leaves', 'attic');
    await waitForQueries(store);

    expect(screen.getByLabelText(/Attic Wi-Fi/)).toBeOnTheScreen();
    expect(readScreen()).not.toMatch(LEAK_PATTERN);
  });

  it('is not on the screen of a visible leaf that refers to it', async () => {
    const { context, openRoute, tripId, eventId } = await renderWithSecrets();
    const { id } = await act(() => addEvent(context, 'Dinner', '2027-03-25T19:00'));
    const references = { tripGroupId: tripId, similarLeafIds: [eventId] };
    await updateLeaf(context, id, (leaf) => ({ ...leaf, ...references }));

    await openRoute('Leaf', { leafId: id });

    await screen.findAllByText(/Private leaf/);
    expect(readScreen()).not.toMatch(/xyzzy/i);
  });

  it.each(['what is my gate?', 'what’s next?', 'xyzzy'])(
    'does not answer "%s"',
    async (question) => {
      const { openRoute } = await renderWithSecrets();
      await openRoute('Tabs', { screen: 'Question' });

      await enterText('Ask your leaves', question);
      await fireEvent(screen.getByLabelText('Ask your leaves'), 'submitEditing');

      expect(await screen.findByText('No leaves match')).toBeVisible();
    },
  );

  it('is in no notification, widget, Live Activity, system search or watch payload', async () => {
    const { services } = await renderWithSecrets();
    await act(() => services.clock.advanceTime(60_000));

    expect(JSON.stringify(services.notifier)).toContain('Private leaf');
    expect(JSON.stringify([services.notifier, services.system])).not.toMatch(LEAK_PATTERN);
  });
});

describe('a secret outside the screens', () => {
  it('is not in the clear in a backup', async () => {
    const context = await createTestContext();
    const { id } = await addLeaf(context, { ...DRAFTS[0], isSensitive: true });
    await updateLeaf(context, id, addSecretHistory);
    await importSecretsInBulk(context);

    expect(new TextDecoder().decode(await createBackupBytes(context))).not.toMatch(LEAK_PATTERN);
  });

  it('is not in the error log when an error quotes it', async () => {
    const { services } = await createTestContext();

    services.logger.logError('extractDrafts', new Error(`Cannot parse "${SECRET}"\n at ${SECRET}`));

    expect(takeLoggedOperations()).toEqual(['extractDrafts']);
    expect(JSON.stringify(await services.logger.listEntries())).not.toMatch(LEAK_PATTERN);
  });
});

describe('a screenshot that is being recognised', () => {
  it('is covered while the app is inactive', async () => {
    const context = await createTestContext();
    const { appState, imageAnalyzer } = context.services;
    addScreenshot(context.services, { lines: SECRET_SCREENS[0] });
    const resumeRecognition = stallNextCall(imageAnalyzer, 'recognizeText');
    await renderApp(context);
    await pressControl('Catch');
    await screen.findByText('Reading the text…');

    await act(async () => appState.setStatus('inactive'));

    expect(screen.queryByText('Reading the text…')).toBeNull();
    resumeRecognition();
    await screen.findByText('This leaf will be private', { hidden: true });
  });
});

describe('a secret in a sensitive leaf, after authentication', () => {
  it('is on the leaf screen', async () => {
    const { openRoute, services, tripId } = await renderWithSecrets();
    services.authenticator.authenticationResult = 'success';

    await openRoute('Leaf', { leafId: tripId });

    await screen.findAllByText(SECRET);
    expect(readScreen()).toMatch(LEAK_PATTERN);
  });
});

describe('opening every screen', () => {
  it('fetches no page and loads no map', async () => {
    const app = await renderWithSecrets();
    app.services.authenticator.authenticationResult = 'success';

    await readAllScreens(app);

    expect(app.services.network.requestedUrls).toEqual([]);
    expect(app.services.MapView).not.toHaveBeenCalled();
  });
});
