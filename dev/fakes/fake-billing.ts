import { createEmitter } from '@/dev/fakes/emitter';
import type { PurchaseType } from '@/domain/settings';
import type { Billing, BillingProduct, ProductId, PurchaseResult } from '@/services/billing';

const PRODUCTS: BillingProduct[] = [
  { id: 'monthly', displayPrice: '$2.99' },
  { id: 'lifetime', displayPrice: '$29.99' },
];

export interface FakeBilling extends Billing {
  /** What the store account owns. Assigning it does not notify the app. */
  entitlement: PurchaseType;
  purchaseResult: PurchaseResult;
  pendingProductId: ProductId | null;
  /** `slow` delays each response by `slowResponseMs`. `unreachable` rejects each call. */
  connection: 'normal' | 'slow' | 'unreachable';
  slowResponseMs: number;
  /** Grants, approves or revokes a purchase outside the app, and notifies the listeners. */
  setEntitlement(entitlement: PurchaseType): void;
}

export function createFakeBilling(): FakeBilling {
  const purchaseUpdates = createEmitter();

  async function connectToStore(): Promise<void> {
    if (billing.connection === 'unreachable') throw new Error('The store is unreachable');
    if (billing.connection === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, billing.slowResponseMs));
    }
  }

  const billing: FakeBilling = {
    entitlement: 'none',
    purchaseResult: 'purchased',
    pendingProductId: null,
    connection: 'normal',
    slowResponseMs: 20_000,
    setEntitlement(entitlement) {
      billing.entitlement = entitlement;
      billing.pendingProductId = null;
      purchaseUpdates.emitEvent();
    },
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchaseProduct(productId) {
      await connectToStore();
      if (billing.purchaseResult === 'purchased') billing.entitlement = productId;
      if (billing.purchaseResult === 'pending') billing.pendingProductId = productId;
      return billing.purchaseResult;
    },
    restorePurchases: () => billing.getEntitlement(),
    async getEntitlement() {
      await connectToStore();
      return billing.entitlement;
    },
    addPurchaseListener: purchaseUpdates.addListener,
  };
  return billing;
}
