import { setImmediate } from 'node:timers/promises';

import type { LeafOfKind } from '@/domain/leaves/leaf';
import { createMoney } from '@/domain/money';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { takeLoggedOperations } from '@/test/test-logger';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';
import { editLeaf, setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { checkPrice, setPriceWatched } from '@/workflows/price-watch';

const STORE_URL = 'https://shop.example.com/boots';

let context: TestContext;
let leafId: string;

function setStorePrices(prices: number[], priceCurrency = 'USD', name = 'Boots'): void {
  const product = {
    '@type': 'Product',
    name,
    offers: prices.map((price) => ({ price, priceCurrency })),
  };
  const html = `<script type="application/ld+json">${JSON.stringify(product)}</script>`;
  context.services.network.htmlByUrl[STORE_URL] = html;
}

async function openStorePage(): Promise<void> {
  await performPrimaryAction(context, leafId, { type: 'link', label: 'Open', url: STORE_URL });
  // The action does not await the price check.
  await setImmediate();
}

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  const fields = { price: createMoney(100, 'USD'), storeUrl: STORE_URL, isPriceWatched: true };
  leafId = (await addLeaf(context, { kind: 'product', title: 'Boots', fields })).id;
});

describe('checkPrice', () => {
  it.each([
    [99, ['Down to $99 from $100']],
    [99.01, []],
    [120, []],
  ])(
    'notifies of a change from 100 to %d only if it is a drop of 1%%',
    async (price, expectedBodies) => {
      setStorePrices([price]);
      await checkPrice(context, leafId);

      expect(context.services.notifier.deliveredReminders.map(({ body }) => body)).toEqual(
        expectedBodies,
      );
    },
  );

  it('notifies once when two checks overlap', async () => {
    setStorePrices([80]);
    await Promise.all([checkPrice(context, leafId), checkPrice(context, leafId)]);

    expect(context.services.notifier.deliveredReminders).toHaveLength(1);
  });

  it('does not take a cheaper variant for a drop', async () => {
    setStorePrices([60, 100]);

    expect(await checkPrice(context, leafId)).toMatchObject({ price: createMoney(100, 'USD') });
  });

  it.each([
    ['offline', () => (context.services.network.isOffline = true), []],
    ['unreadable', () => (context.services.network.htmlByUrl = {}), ['fetchPage']],
    ['unreadable', () => (context.services.network.htmlByUrl[STORE_URL] = '<p>Sold out</p>'), []],
    ['currencyMismatch', () => setStorePrices([50], 'EUR'), []],
    ['productNotFound', () => setStorePrices([12], 'USD', 'Wool Socks'), []],
    ['ambiguous', () => setStorePrices([50, 150]), []],
  ])(
    'keeps the last price when the status is %s',
    async (status, causeFailure, loggedOperations) => {
      setStorePrices([90]);
      await checkPrice(context, leafId);
      causeFailure();

      expect(await checkPrice(context, leafId)).toEqual({ status });
      const { fields } = await requireLeaf(context.database, leafId);
      expect(fields).toMatchObject({ lastPrice: createMoney(90, 'USD') });
      expect(takeLoggedOperations()).toEqual(loggedOperations);
    },
  );

  it('reports JSON-LD that is nested too deeply as unreadable', async () => {
    const json = `${'{"@graph":'.repeat(100_000)}1${'}'.repeat(100_000)}`;
    context.services.network.htmlByUrl[STORE_URL] =
      `<script type="application/ld+json">${json}</script>`;

    expect(await checkPrice(context, leafId)).toEqual({ status: 'unreadable' });
    expect(takeLoggedOperations()).toEqual(['fetchPage']);
  });

  it('sends no request for a link to a home page', async () => {
    const fields = { storeUrl: 'https://shop.example.com' };
    const { id } = await addLeaf(context, { kind: 'product', title: 'Coat', fields });

    expect(await checkPrice(context, id)).toEqual({ status: 'productNotFound' });
    expect(context.services.network.requestedUrls).toEqual([]);
  });

  it('discards the checked price when the link is edited', async () => {
    setStorePrices([80]);
    await checkPrice(context, leafId);
    const original = (await requireLeaf(context.database, leafId)) as LeafOfKind<'product'>;
    const fields = { ...original.fields, storeUrl: 'https://other.example.com/boots' };
    await editLeaf(context, leafId, { original, edited: { ...original, fields } });

    expect((await requireLeaf(context.database, leafId)).fields).toMatchObject({ lastPrice: null });
  });

  it('does not notify when the reminder type is disabled', async () => {
    context.updateSettings({ disabledReminderTypes: ['priceDrop'] });
    setStorePrices([80]);
    await checkPrice(context, leafId);

    expect(context.services.notifier.deliveredReminders).toEqual([]);
  });

  it('redacts the notification of a sensitive leaf', async () => {
    await setLeafPrivacy(context, leafId, { isSensitive: true, visibleLabel: null });
    setStorePrices([80]);
    await checkPrice(context, leafId);

    expect(context.services.notifier.deliveredReminders).toMatchObject([
      { title: 'Private leaf', body: 'The price has dropped' },
    ]);
  });

  it('rejects on the free tier', async () => {
    context.updateSettings({ isPro: false });

    await expect(checkPrice(context, leafId)).rejects.toMatchObject({ code: 'upgradeRequired' });
  });
});

describe('opening the store page', () => {
  it('checks a watched product', async () => {
    setStorePrices([80]);
    await openStorePage();

    expect(context.services.notifier.deliveredReminders).toMatchObject([
      { type: 'priceDrop', leafId },
    ]);
  });

  it('sends no request for an unwatched product', async () => {
    await setPriceWatched(context, leafId, false);
    await openStorePage();

    expect(context.services.network.requestedUrls).toEqual([]);
  });
});
