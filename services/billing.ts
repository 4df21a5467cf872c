import type { PurchaseType } from '@/domain/settings';
import { getBillingModule, type StoreProductType, type StorePurchase } from '@/modules/billing';
import type { Logger } from '@/services/logger';

export type ProductId = Exclude<PurchaseType, 'none'>;

export interface BillingProduct {
  id: ProductId;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

/** `pending` awaits approval or payment, and may complete later. */
export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

/** Each call rejects when the store is unreachable. None has a timeout of its own. */
export interface Billing {
  /** Omits a product that the store does not sell. */
  getProducts(): Promise<BillingProduct[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restorePurchases(): Promise<PurchaseType>;
  /** Offline, the stores answer from a cache that can lack a renewal. */
  getEntitlement(): Promise<PurchaseType>;
  /** Calls `listener` when a purchase completes or is revoked outside `purchaseProduct`. */
  addPurchaseListener(listener: () => void): () => void;
}

const PRODUCT_IDS: ProductId[] = ['monthly', 'lifetime'];
const STORE_PRODUCTS: Record<ProductId, { id: string; type: StoreProductType }> = {
  monthly: { id: 'nableaf.pro.monthly', type: 'subs' },
  lifetime: { id: 'nableaf.pro.lifetime', type: 'inapp' },
};

async function getProduct(productId: ProductId): Promise<BillingProduct> {
  const { id, type } = STORE_PRODUCTS[productId];
  return { id: productId, displayPrice: await getBillingModule().getDisplayPrice(id, type) };
}

async function getProducts(logger: Logger): Promise<BillingProduct[]> {
  const results = await Promise.all(
    PRODUCT_IDS.map((productId) => logger.logRejection('getProduct', getProduct(productId))),
  );
  const products = results.filter((product) => product !== null);
  if (products.length === 0) throw new Error('The store returned no product');
  return products;
}

/** Google refunds a purchase that is not finished within three days, so every query retries. */
async function queryAndFinishPurchases(logger: Logger): Promise<StorePurchase[]> {
  const purchases = await getBillingModule().getPurchases();
  await Promise.all(
    purchases
      .filter(({ state, isFinished }) => !isFinished && (state === 'active' || state === 'ended'))
      .map(({ token }) =>
        logger.logRejection('finishPurchase', getBillingModule().finishPurchase(token)),
      ),
  );
  return purchases;
}

function hasActivePurchase(purchases: StorePurchase[], productId: ProductId): boolean {
  const { id } = STORE_PRODUCTS[productId];
  return purchases.some((purchase) => purchase.productId === id && purchase.state === 'active');
}

async function getEntitlement(logger: Logger): Promise<PurchaseType> {
  const purchases = await queryAndFinishPurchases(logger);
  if (hasActivePurchase(purchases, 'lifetime')) return 'lifetime';
  if (hasActivePurchase(purchases, 'monthly')) return 'monthly';
  // A wrong device clock can fail verification, so this is not a definite "none".
  const unverifiedPurchase = purchases.find(({ state }) => state === 'unverified');
  if (unverifiedPurchase !== undefined) {
    throw new Error(`Purchase of productId "${unverifiedPurchase.productId}" failed verification`);
  }
  return 'none';
}

async function purchaseProduct(logger: Logger, productId: ProductId): Promise<PurchaseResult> {
  const { id, type } = STORE_PRODUCTS[productId];
  const result = await getBillingModule().purchaseProduct(id, type);
  if (result === 'cancelled' || result === 'pending') return result;
  // Google also reports `completed` and `alreadyOwned` for a purchase that awaits payment.
  return hasActivePurchase(await queryAndFinishPurchases(logger), productId)
    ? 'purchased'
    : 'pending';
}

export function createDeviceBilling(logger: Logger): Billing {
  return {
    getProducts: () => getProducts(logger),
    purchaseProduct: (productId) => purchaseProduct(logger, productId),
    async restorePurchases() {
      await getBillingModule().syncPurchases();
      return getEntitlement(logger);
    },
    getEntitlement: () => getEntitlement(logger),
    addPurchaseListener(listener) {
      const subscription = getBillingModule().addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
