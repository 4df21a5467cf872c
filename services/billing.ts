import type { PurchaseType } from '@/domain/settings';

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
  getProducts(): Promise<BillingProduct[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restorePurchases(): Promise<PurchaseType>;
  /** Resolves to `none` only on a definite answer from the store. */
  getEntitlement(): Promise<PurchaseType>;
  /** Calls `listener` when a purchase completes or is revoked outside `purchaseProduct`. */
  addPurchaseListener(listener: () => void): () => void;
}
