import type { PurchaseType, Settings } from '@/domain/settings';
import { createTestContext } from '@/test/create-test-context';
import { takeLoggedOperations } from '@/test/test-logger';
import {
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
  subscribeToPurchases,
} from '@/workflows/billing';

const FREE: Partial<Settings> = { isPro: false, purchaseType: 'none' };
const MONTHLY: Partial<Settings> = { isPro: true, purchaseType: 'monthly' };

describe('purchaseProduct', () => {
  test.each(['monthly', 'lifetime'] as const)(
    'grants Pro for the %s product',
    async (productId) => {
      const context = await createTestContext();

      await purchaseProduct(context, productId);

      expect(context.getSettings()).toMatchObject({ isPro: true, purchaseType: productId });
    },
  );

  test.each(['cancelled', 'pending'] as const)(
    'grants nothing for a %s purchase',
    async (result) => {
      const context = await createTestContext();
      context.services.billing.purchaseResult = result;

      expect(await purchaseProduct(context, 'monthly')).toBe(result);
      expect(context.getSettings()).toMatchObject(FREE);
    },
  );

  test('rejects with storeUnavailable when the store is unreachable', async () => {
    const context = await createTestContext();
    context.services.billing.connection = 'unreachable';

    await expect(purchaseProduct(context, 'monthly')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
    expect(context.getSettings()).toMatchObject(FREE);
  });

  test('times out at exactly 15 s and keeps the previous entitlement', async () => {
    const context = await createTestContext(MONTHLY);
    context.services.billing.connection = 'slow';
    const handleError = jest.fn();
    purchaseProduct(context, 'lifetime').catch(handleError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storeTimeout' }));
    expect(context.getSettings()).toMatchObject(MONTHLY);
  });

  test.each(['inactive', 'background'] as const)(
    'pauses the timeout while the app status is %s',
    async (status) => {
      const context = await createTestContext();
      const { appState, billing } = context.services;
      Object.assign(billing, { connection: 'slow', slowResponseMs: 100_000 });
      const handleError = jest.fn();
      purchaseProduct(context, 'monthly').catch(handleError);

      await jest.advanceTimersByTimeAsync(5000);
      appState.setStatus(status);
      await jest.advanceTimersByTimeAsync(60_000);
      appState.setStatus('active');
      await jest.advanceTimersByTimeAsync(9999);
      expect(handleError).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);

      expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storeTimeout' }));
    },
  );

  test('grants Pro for a purchase that completes after the timeout', async () => {
    const context = await createTestContext();
    context.services.billing.connection = 'slow';
    purchaseProduct(context, 'monthly').catch(() => {});

    await jest.advanceTimersByTimeAsync(context.services.billing.slowResponseMs);

    expect(context.getSettings()).toMatchObject(MONTHLY);
  });
});

describe('refreshEntitlement', () => {
  test('downgrades on a definite answer', async () => {
    const context = await createTestContext(MONTHLY);
    context.services.billing.entitlement = 'none';

    await refreshEntitlement(context);

    expect(context.getSettings()).toMatchObject(FREE);
  });

  test('does not downgrade offline', async () => {
    const context = await createTestContext(MONTHLY);
    context.services.billing.entitlement = 'none';
    context.services.network.isOffline = true;

    await refreshEntitlement(context);

    expect(context.getSettings()).toMatchObject(MONTHLY);
    expect(takeLoggedOperations()).toEqual(['refreshEntitlement']);
  });

  test('upgrades offline', async () => {
    const context = await createTestContext();
    context.services.billing.entitlement = 'monthly';
    context.services.network.isOffline = true;

    await refreshEntitlement(context);

    expect(context.getSettings()).toMatchObject(MONTHLY);
  });

  test.each([
    ['none', 1000],
    ['monthly', null],
  ] as const)(
    'with the entitlement %s, leaves pendingPurchaseAt %s',
    async (entitlement, expected) => {
      const context = await createTestContext({ pendingPurchaseAt: 1000 });
      context.services.billing.entitlement = entitlement;

      await refreshEntitlement(context);

      expect(context.getSettings().pendingPurchaseAt).toBe(expected);
    },
  );

  test.each(['unreachable', 'slow'] as const)(
    'keeps Pro when the store is %s',
    async (connection) => {
      const context = await createTestContext(MONTHLY);
      Object.assign(context.services.billing, { entitlement: 'none', connection });

      await Promise.all([refreshEntitlement(context), jest.advanceTimersByTimeAsync(15_000)]);

      expect(context.getSettings()).toMatchObject(MONTHLY);
      expect(takeLoggedOperations()).toEqual(['refreshEntitlement']);
    },
  );

  test('ignores a response that was requested before a purchase completed', async () => {
    const context = await createTestContext();
    const staleResponse = new Promise<PurchaseType>((resolve) =>
      setTimeout(() => resolve('none'), 1000),
    );
    jest.spyOn(context.services.billing, 'getEntitlement').mockReturnValue(staleResponse);
    void refreshEntitlement(context);

    await purchaseProduct(context, 'monthly');
    await jest.runAllTimersAsync();

    expect(context.getSettings()).toMatchObject(MONTHLY);
  });
});

test('restorePurchases grants what the store account owns', async () => {
  const context = await createTestContext();
  context.services.billing.entitlement = 'monthly';

  expect(await restorePurchases(context)).toBe('monthly');
  expect(context.getSettings()).toMatchObject(MONTHLY);
});

test('the purchase listener applies a refund', async () => {
  const context = await createTestContext(MONTHLY);
  subscribeToPurchases(context);

  context.services.billing.setEntitlement('none');
  await jest.runAllTimersAsync();

  expect(context.getSettings()).toMatchObject(FREE);
});
