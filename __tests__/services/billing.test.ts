import type { StorePurchase } from '@/modules/billing';
import { createDeviceBilling } from '@/services/billing';
import { createTestLogger, takeLoggedOperations } from '@/test/test-logger';

const mockStore = {
  getDisplayPrice: jest.fn(),
  getPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
};
jest.mock('@/modules/billing', () => ({ getBillingModule: () => mockStore }));

const MONTHLY: StorePurchase = {
  productId: 'nableaf.pro.monthly',
  token: 'monthly-token',
  state: 'active',
  isFinished: false,
};
const LIFETIME: StorePurchase = { ...MONTHLY, productId: 'nableaf.pro.lifetime' };
const billing = createDeviceBilling(createTestLogger());

function setPurchases(...purchases: StorePurchase[]) {
  mockStore.getPurchases.mockResolvedValue(purchases);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockStore.finishPurchase.mockResolvedValue(undefined);
});

describe('getProducts', () => {
  it('returns the other product when one is missing', async () => {
    mockStore.getDisplayPrice.mockRejectedValueOnce(new Error('ProductNotFound'));
    mockStore.getDisplayPrice.mockResolvedValueOnce('$29.99');
    expect(await billing.getProducts()).toEqual([{ id: 'lifetime', displayPrice: '$29.99' }]);
    expect(takeLoggedOperations()).toEqual(['getProduct']);
  });

  it('rejects when both are missing', async () => {
    mockStore.getDisplayPrice.mockRejectedValue(new Error('ProductNotFound'));
    await expect(billing.getProducts()).rejects.toThrow('no product');
    expect(takeLoggedOperations()).toEqual(['getProduct']);
  });
});

describe('getEntitlement', () => {
  it.each<[string, string, StorePurchase[]]>([
    ['none', 'no purchases', []],
    ['monthly', 'an active subscription', [MONTHLY]],
    ['lifetime', 'both products', [MONTHLY, LIFETIME]],
    ['none', 'a purchase that awaits payment', [{ ...LIFETIME, state: 'pending' }]],
    ['none', 'an ended subscription', [{ ...MONTHLY, state: 'ended' }]],
    ['none', 'an unknown product', [{ ...MONTHLY, productId: 'other' }]],
  ])('returns %s for %s', async (expected, _description, purchases) => {
    setPurchases(...purchases);
    expect(await billing.getEntitlement()).toBe(expected);
  });

  it('rejects when the only purchase is unverified', async () => {
    setPurchases({ ...LIFETIME, state: 'unverified' });
    await expect(billing.getEntitlement()).rejects.toThrow('failed verification');
  });

  it('finishes only paid, verified purchases that are not finished yet', async () => {
    setPurchases(
      { ...MONTHLY, token: 'active' },
      { ...MONTHLY, token: 'ended', state: 'ended' },
      { ...MONTHLY, token: 'pending', state: 'pending' },
      { ...MONTHLY, token: 'unverified', state: 'unverified' },
      { ...MONTHLY, token: 'finished', isFinished: true },
    );
    await billing.getEntitlement();
    expect(mockStore.finishPurchase.mock.calls).toEqual([['active'], ['ended']]);
  });

  it('grants the entitlement when finishing fails', async () => {
    setPurchases(LIFETIME);
    mockStore.finishPurchase.mockRejectedValue(new Error('Network error'));
    expect(await billing.getEntitlement()).toBe('lifetime');
    expect(takeLoggedOperations()).toEqual(['finishPurchase']);
  });
});

describe('purchaseProduct', () => {
  it.each<[string, string, StorePurchase['state']]>([
    ['purchased', 'completed', 'active'],
    ['purchased', 'alreadyOwned', 'active'],
    ['pending', 'completed', 'pending'],
    ['pending', 'alreadyOwned', 'pending'],
    ['cancelled', 'cancelled', 'ended'],
  ])(
    'returns %s when the store reports %s and the state is %s',
    async (expected, result, state) => {
      mockStore.purchaseProduct.mockResolvedValue(result);
      setPurchases({ ...MONTHLY, state });
      expect(await billing.purchaseProduct('monthly')).toBe(expected);
    },
  );

  it('finishes a completed purchase before it resolves', async () => {
    mockStore.purchaseProduct.mockResolvedValue('completed');
    setPurchases(MONTHLY);
    await billing.purchaseProduct('monthly');
    expect(mockStore.finishPurchase).toHaveBeenCalledWith(MONTHLY.token);
  });
});

describe('restorePurchases', () => {
  it('returns an entitlement that appears only after synchronisation', async () => {
    setPurchases();
    mockStore.syncPurchases.mockImplementation(async () => setPurchases(LIFETIME));
    expect(await billing.restorePurchases()).toBe('lifetime');
  });
});
