import { DAY_MS } from '@/domain/time/duration';

/** Neither store reports a declined approval or an unpaid order, so the state expires. */
const PENDING_PURCHASE_TIMEOUT_MS = 3 * DAY_MS;

export function isPurchasePending(pendingPurchaseAt: number | null, now: number): boolean {
  return pendingPurchaseAt !== null && now - pendingPurchaseAt < PENDING_PURCHASE_TIMEOUT_MS;
}
