import { act, screen } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import { HOUR_MS } from '@/domain/time/duration';
import type { AppStatus } from '@/services/app-state';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

const CARD_NUMBER = /4111 1111 1111 1111/;
const BOOKING_REFERENCE = 'K7Q2ZD';
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const LINK_TARGETS = ['leaf', 'ticket'] as const;

let context: TestContext;
let leafId: string;

async function openLink(target: 'leaf' | 'ticket'): Promise<void> {
  await act(() => context.services.externalRequests.openLink(formatAppLink({ target, leafId })));
}

async function setAppStatus(status: AppStatus): Promise<void> {
  await act(() => context.services.appState.setStatus(status));
}

describe('a free leaf imported 25 hours ago', () => {
  beforeEach(async () => {
    context = await createTestContext();
    const fields = { bookingReference: BOOKING_REFERENCE, departAt: buildDate('2027-03-20T09:00') };
    leafId = (await addLeaf(context, { kind: 'trip', title: 'New York to London', fields })).id;
    context.services.clock.advanceTime(25 * HOUR_MS);
    await renderApp(context);
  });

  test('acceptance 3: opening it shows the locked preview and the upgrade prompt', async () => {
    await pressControl(/^New York to London, Trip/);

    expect(await screen.findByText('This leaf is locked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open it with Pro' })).toBeOnTheScreen();
    expect(screen.queryByText(BOOKING_REFERENCE, INCLUDE_HIDDEN)).toBeNull();
  });

  test.each(LINK_TARGETS)('stays locked when a %s link opens it', async (target) => {
    await openLink(target);

    expect(await screen.findByText('This leaf is locked')).toBeOnTheScreen();
    expect(screen.queryByText(BOOKING_REFERENCE, INCLUDE_HIDDEN)).toBeNull();
  });

  test('unlocks on screen when the user upgrades', async () => {
    await openLink('leaf');
    await screen.findByText('This leaf is locked');
    await act(() => context.services.billing.setEntitlement('lifetime'));

    expect(await screen.findByText(BOOKING_REFERENCE)).toBeOnTheScreen();
  });

  test('can still be saved to the photo library', async () => {
    await openLink('leaf');
    await pressControl('Save original to Photos');

    expect(await screen.findByText('1 screenshot saved to Photos')).toBeOnTheScreen();
    expect(context.services.photoLibrary.savedImageUris).toHaveLength(1);
  });
});

describe('a Pro leaf that contains a card number', () => {
  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
    const lines = ['My Visa', '4111 1111 1111 1111'];
    await importScreenshot(context, addScreenshot(context.services, { lines }));
    leafId = (await listActiveSummaries(context))[0].id;
    context.services.clock.advanceTime(HOUR_MS);
    await renderApp(context);
  });

  test('acceptance 9: opening it prompts once, and cancelling keeps it locked', async () => {
    context.services.authenticator.authenticationResult = 'cancelled';
    await openLink('leaf');

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(context.services.authenticator.promptMessages).toHaveLength(1);
    expect(screen.queryByText(CARD_NUMBER, INCLUDE_HIDDEN)).toBeNull();
  });

  test.each(LINK_TARGETS)(
    'draws no image when the prompt of a %s link is cancelled',
    async (target) => {
      context.services.authenticator.authenticationResult = 'cancelled';
      await openLink(target);

      expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
      expect(screen.queryByLabelText(/Your ticket|View screenshot/, INCLUDE_HIDDEN)).toBeNull();
    },
  );

  test('opens when Unlock succeeds after a cancelled prompt', async () => {
    context.services.authenticator.authenticationResult = 'cancelled';
    await openLink('leaf');
    await screen.findByRole('button', { name: 'Unlock' });
    context.services.authenticator.authenticationResult = 'success';
    await pressControl('Unlock');

    expect(await screen.findByText(CARD_NUMBER)).toBeOnTheScreen();
  });

  test('renews lastOpenedAt when it opens', async () => {
    await openLink('leaf');
    await screen.findByText(CARD_NUMBER);

    expect((await requireLeaf(context.database, leafId)).lastOpenedAt).toBe(
      TEST_TIME.now + HOUR_MS,
    );
  });

  test('explains that a device without a passcode cannot open it', async () => {
    context.services.authenticator.authenticationResult = 'unavailable';
    await openLink('leaf');

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });

  test('is covered, with its open sheet, while the app is inactive', async () => {
    await openLink('leaf');
    await pressControl('More actions');
    await pressControl('Translate');
    await screen.findByText(/^\[en\]/);
    await setAppStatus('inactive');

    expect(screen.queryByText(CARD_NUMBER)).toBeNull();
  });

  test('prevents screen capture until it is closed', async () => {
    const { display } = context.services;
    await openLink('leaf');
    await screen.findByText(CARD_NUMBER);
    expect(display.isScreenCapturePrevented()).toBe(true);

    await pressControl('Back');

    expect(display.isScreenCapturePrevented()).toBe(false);
  });

  test('locks again in the background', async () => {
    await openLink('leaf');
    await screen.findByText(CARD_NUMBER);
    await setAppStatus('background');
    await setAppStatus('active');

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByText(CARD_NUMBER, INCLUDE_HIDDEN)).toBeNull();
  });
});

test('making an open leaf sensitive keeps its screen mounted', async () => {
  context = await createTestContext(PRO_SETTINGS);
  leafId = (await addLeaf(context, { kind: 'note', fields: { text: 'Buy the ring' } })).id;
  await renderApp(context);
  await openLink('leaf');
  const textElement = await screen.findByText('Buy the ring');
  await pressControl('More actions');
  await pressControl('Make private');
  await enterText('Visible label', 'Errand');
  await pressControl('Make private');
  await screen.findByText('Lists now show it as “Errand”');

  expect(textElement).toBeOnTheScreen();
});
