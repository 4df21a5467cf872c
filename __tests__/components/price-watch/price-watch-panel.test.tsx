import { screen } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
});

async function openWatchedProduct(storeUrl = 'https://shop.example/boots'): Promise<void> {
  await addLeaf(context, {
    kind: 'product',
    title: 'Boots',
    fields: { storeUrl, isPriceWatched: true },
  });
  await renderApp(context);
  await pressControl(/^Boots, /);
}

it('says that alerts are off when the reminder type is disabled', async () => {
  context.updateSettings({ disabledReminderTypes: ['priceDrop'] });
  await openWatchedProduct();
  expect(await screen.findByText(/^Price drop alerts are off/)).toBeOnTheScreen();
});

it('says that alerts are off when notifications are denied', async () => {
  context.services.notifier.permission = 'denied';
  await openWatchedProduct();
  expect(await screen.findByText(/^Price drop alerts are off/)).toBeOnTheScreen();
});

it('offers no price check for a link to a home page', async () => {
  await openWatchedProduct('https://shop.example');
  await screen.findByText(/only the shop’s home page/);
  expect(screen.queryByText('Check price')).toBeNull();
});
