import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeBilling } from '@/dev/fakes/fake-billing';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { pressControl, renderApp, restartApp } from '@/test/render-app';
import { takeLoggedOperations } from '@/test/test-logger';

const SUBSCRIBE_LABEL = 'Subscribe for $2.99 a month';

async function openPaywall(billingOverrides: Partial<FakeBilling> = {}) {
  const context = await createTestContext();
  const store = await renderApp(context);
  await pressControl('Settings', 'tab');
  const billing = Object.assign(context.services.billing, billingOverrides);
  await pressControl('Get Nableaf Pro');
  return { billing, context, store, linkOpener: context.services.linkOpener };
}

test('buying the selected product closes the paywall and shows the Pro status', async () => {
  await openPaywall();

  await pressControl('Lifetime, $29.99 paid once', 'radio');
  await pressControl('Buy once for $29.99');

  expect(await screen.findByText(/Yours for life/)).toBeOnTheScreen();
  expect(screen.queryByText('Everything in Pro')).toBeNull();
});

test('the headline names the feature that opened the paywall', async () => {
  await renderApp(await createTestContext());
  await pressControl('Settings', 'tab');
  await pressControl(/^Appearance/);

  await pressControl('Keep this look with Pro');

  expect(await screen.findByRole('header', { name: 'Make it yours' })).toBeOnTheScreen();
});

test('the paywall links to the terms of use', async () => {
  const { linkOpener } = await openPaywall();

  await pressControl('Terms of Use');

  expect(linkOpener.hasOpenedTermsOfUse).toBe(true);
});

test('a cancelled purchase returns to the paywall without a message', async () => {
  await openPaywall({ purchaseResult: 'cancelled' });

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL, busy: false })).toBeEnabled();
  expect(screen.queryByText(/Store unavailable|Waiting for approval|Welcome/)).toBeNull();
});

test('Settings shows a pending purchase after a restart', async () => {
  const { context } = await openPaywall({ purchaseResult: 'pending' });
  await pressControl(SUBSCRIBE_LABEL);
  await screen.findByText(/Waiting for approval/);

  await restartApp(context);
  await pressControl('Settings', 'tab');

  expect(await screen.findByText(/Waiting for approval/)).toBeOnTheScreen();
});

test('a pending purchase unlocks when the store approves it', async () => {
  const { billing } = await openPaywall({ purchaseResult: 'pending' });
  await pressControl(SUBSCRIBE_LABEL);
  await screen.findByText(/Waiting for approval/);

  await act(async () => billing.setEntitlement('monthly'));

  expect(await screen.findByText(/Monthly subscription/)).toBeOnTheScreen();
});

test('a slow purchase shows a spinner until the timeout', async () => {
  const { billing } = await openPaywall();
  const button = await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
  billing.connection = 'slow';

  await pressControl(SUBSCRIBE_LABEL);
  expect(button).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(button).not.toBeBusy();
  expect(screen.getByText(/The store hasn’t answered yet/)).toBeOnTheScreen();
  expect(takeLoggedOperations()).toEqual(['runAction']);
});

test('a purchase from an unreachable store says so and keeps the free tier', async () => {
  const { billing, store } = await openPaywall();
  await screen.findByText('$2.99');
  billing.connection = 'unreachable';

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/Store unavailable/)).toBeOnTheScreen();
  expect(store.getState().settings.isPro).toBe(false);
  expect(takeLoggedOperations()).toEqual(['runAction']);
});

test('prices that failed to load can be requested again', async () => {
  const { billing } = await openPaywall({ connection: 'unreachable' });
  await screen.findByText('Store unavailable');
  billing.connection = 'normal';

  await pressControl('Try again');

  expect(await screen.findByText('$2.99')).toBeOnTheScreen();
  expect(takeLoggedOperations()).toEqual(['runQuery']);
});

test('restoring an earlier purchase unlocks Pro', async () => {
  await openPaywall({ entitlement: 'lifetime' });

  await pressControl('Restore purchases');

  expect(await screen.findByText(/Yours for life/)).toBeOnTheScreen();
});

test('restoring without a purchase says that there is none', async () => {
  await openPaywall();

  await pressControl('Restore purchases');

  expect(await screen.findByText('This store account has no Pro purchase.')).toBeOnTheScreen();
});

test('a subscriber who buys lifetime is led to cancel the subscription', async () => {
  const context = await createTestContext({ isPro: true, purchaseType: 'monthly' });
  await renderApp(context);
  await pressControl('Settings', 'tab');
  await pressControl('Switch to Lifetime');

  await pressControl('Buy once for $29.99');
  await screen.findByText(/subscription is not cancelled for you/);
  await pressControl('Open subscriptions');

  await waitFor(() => expect(context.services.linkOpener.openedSettings).toEqual(['subscription']));
});

test('Pro stays active after a launch with an unreachable store', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  await renderApp(context);

  await restartApp(context, () => (context.services.billing.connection = 'unreachable'));
  await pressControl('Settings', 'tab');

  expect(await screen.findByText(/Yours for life/)).toBeOnTheScreen();
  expect(takeLoggedOperations()).toEqual(['refreshEntitlement']);
});

test('a lapse is applied on foreground', async () => {
  const context = await createTestContext(PRO_SETTINGS);
  const { appState, billing } = context.services;
  await renderApp(context);
  await pressControl('Settings', 'tab');
  await act(async () => appState.setStatus('background'));
  billing.entitlement = 'none';

  await act(async () => appState.setStatus('active'));

  expect(await screen.findByText('Nableaf Free')).toBeOnTheScreen();
});
