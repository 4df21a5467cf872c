import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeMapView } from '@/dev/fakes/fake-map-view';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { createMoney } from '@/domain/money';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { enterText, pressControl, renderApp } from '@/test/render-app';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function openCollection(name: RegExp): Promise<void> {
  await renderApp(context);
  await pressControl('All branches');
  await pressControl(name);
}

describe('products', () => {
  beforeEach(async () => {
    await addLeaf(context, {
      kind: 'product',
      title: 'Mug',
      fields: { price: createMoney(20, 'USD') },
    });
    await addLeaf(context, {
      kind: 'product',
      title: 'Lamp',
      fields: { price: createMoney(30, 'USD') },
    });
    await openCollection(/^Wishlist/);
  });

  it('acceptance 7: prices of 20 and 30 total 50', async () => {
    expect(await screen.findByLabelText('Total, $50')).toBeOnTheScreen();
  });

  it('moves a declined price from the total to the saved amount', async () => {
    await pressControl('Decide Lamp');
    await pressControl(/^Don’t want it/);
    expect(await screen.findByLabelText('Saved, $30')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Total, $20')).toBeOnTheScreen();
  });
});

describe('places', () => {
  let leafId: string;

  beforeEach(async () => {
    context.services.MapView = FakeMapView;
    context.services.clock.setTime('2027-03-11T01:00:00-05:00');
    const hours = [{ day: 3, open: '18:00', close: '02:00' }];
    leafId = (await addLeaf(context, { kind: 'place', title: 'Night Owl', fields: { hours } })).id;
  });

  async function expectSavedPin(coordinates: Coordinates | null): Promise<void> {
    await pressControl('Save');
    await screen.findByRole('radio', { name: 'Map' });
    expect((await requireLeaf(context.database, leafId)).fields).toMatchObject({ coordinates });
  }

  it('acceptance 8: hours of 18:00 to 02:00 are open at 01:00', async () => {
    await openCollection(/^Places/);
    expect(await screen.findByRole('button', { name: /^Night Owl.*Open now/ })).toBeOnTheScreen();
  });

  it('filters out a place with unknown hours', async () => {
    await addLeaf(context, { kind: 'place', title: 'Bakery' });
    await openCollection(/^Places/);
    await screen.findByText('Hours unknown');
    await pressControl(/^Open now\s*1/);
    expect(screen.queryByText('Bakery')).toBeNull();
  });

  it('renders the map only after consent', async () => {
    await openCollection(/^Places/);
    await pressControl('Map', 'radio');
    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
    await pressControl('Load the map');
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  it('asks for consent again after it is withdrawn', async () => {
    context.updateSettings({ hasMapConsent: true });
    await renderApp(context);
    await pressControl('Settings', 'tab');
    await pressControl('Stop using Mapbox maps');
    await pressControl('Branches');
    await pressControl(/^Places/);
    await pressControl('Map', 'radio');
    expect(await screen.findByText('Load the map?')).toBeOnTheScreen();
  });

  it('offers no map in a build without one', async () => {
    context.services.MapView = null;
    await openCollection(/^Places/);
    await screen.findByText('Night Owl');
    expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
  });

  it('passes the position to the map once location is permitted', async () => {
    const MapView = jest.fn(FakeMapView);
    context.services.MapView = MapView;
    context.updateSettings({ hasMapConsent: true });
    await openCollection(/^Places/);
    await pressControl('Map', 'radio');
    await pressControl('Show where I am');
    const { position } = context.services.location;
    await waitFor(() => expect(MapView.mock.lastCall?.[0].userPosition).toEqual(position));
    expect(MapView.mock.calls[0][0].userPosition).toBeNull();
  });

  it('keeps the list when offline', async () => {
    context.updateSettings({ hasMapConsent: true });
    context.services.network.isOffline = true;
    await openCollection(/^Places/);
    await pressControl('Map', 'radio');
    await screen.findByText('You’re offline');
    expect(screen.getByText('Night Owl')).toBeOnTheScreen();
  });

  it('returns to the list when the map fails to load', async () => {
    context.updateSettings({ hasMapConsent: true });
    await openCollection(/^Places/);
    await pressControl('Map', 'radio');
    await pressControl('Simulate load error');
    expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
  });

  it('saves the coordinates of a map link', async () => {
    await openCollection(/^Places/);
    await pressControl('Pin Night Owl');
    await enterText('Map link or coordinates', 'https://maps.apple.com/?ll=51.5074,-0.1278');
    await expectSavedPin({ latitude: 51.5074, longitude: -0.1278 });
  });

  it('says that nearby reminders are off for a new pin', async () => {
    await openCollection(/^Places/);
    await pressControl('Pin Night Owl');
    await pressControl('I’m here now');
    expect(await screen.findByText(/^Nearby nudges are off/)).toBeOnTheScreen();
  });

  it('saves the current position', async () => {
    await openCollection(/^Places/);
    await pressControl('Pin Night Owl');
    await pressControl('I’m here now');
    await screen.findByText('Remove pin');
    await expectSavedPin(context.services.location.position);
  });

  it('shows an error for a link without coordinates', async () => {
    await openCollection(/^Places/);
    await pressControl('Pin Night Owl');
    await enterText('Map link or coordinates', 'https://maps.app.goo.gl/abc');
    await pressControl('Save');
    expect(await screen.findByText(/no position in that/)).toBeOnTheScreen();
  });
});

describe('codes', () => {
  beforeEach(async () => {
    await addLeaf(context, { kind: 'code', title: 'Sale', fields: { codeText: 'SAVE20' } });
    const fields = { codeType: 'wifi', codeText: 'otter-42' } as const;
    await addLeaf(context, { kind: 'code', isSensitive: true, fields });
    await openCollection(/^Codes and Wi-Fi/);
  });

  it('copies a discount code with one press', async () => {
    await pressControl('Copy Sale');
    await waitFor(() => expect(context.services.clipboard.copiedTexts).toEqual(['SAVE20']));
  });

  it('hides a sensitive code when authentication is cancelled', async () => {
    context.services.authenticator.authenticationResult = 'cancelled';
    await pressControl('Unlock Wi-Fi password');
    await waitFor(() => expect(context.services.authenticator.promptMessages).toHaveLength(1));
    expect(screen.queryByText('otter-42')).toBeNull();
  });

  it('covers an unlocked code while the app is inactive', async () => {
    await pressControl('Unlock Wi-Fi password');
    await screen.findByText('otter-42');
    await act(() => context.services.appState.setStatus('inactive'));
    expect(screen.queryByText('otter-42')).toBeNull();
  });

  it('hides an unlocked code in the background', async () => {
    await pressControl('Unlock Wi-Fi password');
    await screen.findByText('otter-42');
    await act(() => context.services.appState.setStatus('background'));
    expect(screen.queryByText('otter-42', { includeHiddenElements: true })).toBeNull();
  });
});
