import { AppError } from '@/domain/app-error';
import type { PurchaseType } from '@/domain/settings';
import { SECOND_MS } from '@/domain/time/duration';
import type { BillingProduct, ProductId, PurchaseResult } from '@/services/billing';
import { applyActiveTimeout } from '@/workflows/active-timeout';
import type { WorkflowContext } from '@/workflows/workflow-context';

const STORE_TIMEOUT_MS = 15 * SECOND_MS;
const ENTITLEMENT_RANKS: Record<PurchaseType, number> = { none: 0, monthly: 1, lifetime: 2 };

/**
 * The timeout excludes time in the store's payment or sign-in sheet, when the app is not active.
 * It only ends the wait: `request` continues, so a late response still takes effect.
 */
function callStore<Result>(
  { services }: WorkflowContext,
  request: () => Promise<Result>,
): Promise<Result> {
  const response = request().catch((cause: unknown) => {
    throw new AppError('storeUnavailable', 'The store request failed', { cause });
  });
  return applyActiveTimeout(response, {
    appState: services.appState,
    timeoutMs: STORE_TIMEOUT_MS,
    timeoutError: new AppError('storeTimeout', `No store response within ${STORE_TIMEOUT_MS} ms`),
  });
}

/** Automatic import is off during a lapse, so a renewal must not import that period. */
function resetImportCursors(context: WorkflowContext): void {
  const { isAutoImportEnabled, watchedDirectory } = context.getSettings();
  const now = context.services.clock.getTime();
  context.updateSettings({
    autoImportCursor: isAutoImportEnabled ? now : null,
    hasAutoImportBaseline: false,
    watchedDirectory: watchedDirectory && { ...watchedDirectory, selectedAt: now },
  });
}

function setEntitlement(context: WorkflowContext, purchaseType: PurchaseType): void {
  if (!context.getSettings().isPro) resetImportCursors(context);
  context.updateSettings({ isPro: purchaseType !== 'none', purchaseType });
  if (purchaseType !== 'none') context.updateSettings({ pendingPurchaseAt: null });
}

function syncEntitlement(
  context: WorkflowContext,
  queryEntitlement: () => Promise<PurchaseType>,
): Promise<PurchaseType> {
  const initialType = context.getSettings().purchaseType;
  return callStore(context, async () => {
    const purchaseType = await queryEntitlement();
    const isDowngrade = ENTITLEMENT_RANKS[purchaseType] < ENTITLEMENT_RANKS[initialType];
    if (isDowngrade && !(await context.services.network.isOnline())) {
      throw new AppError('offline', `purchaseType "${purchaseType}" cannot be confirmed offline`);
    }
    // A purchase that completed during the query is newer than its response.
    const isStale = context.getSettings().purchaseType !== initialType;
    if (!isStale && purchaseType !== initialType) setEntitlement(context, purchaseType);
    return context.getSettings().purchaseType;
  });
}

export function listProducts(context: WorkflowContext): Promise<BillingProduct[]> {
  return callStore(context, () => context.services.billing.getProducts());
}

export function purchaseProduct(
  context: WorkflowContext,
  productId: ProductId,
): Promise<PurchaseResult> {
  return callStore(context, async () => {
    const result = await context.services.billing.purchaseProduct(productId);
    if (result === 'purchased') setEntitlement(context, productId);
    if (result === 'pending') {
      context.updateSettings({ pendingPurchaseAt: context.services.clock.getTime() });
    }
    return result;
  });
}

export function restorePurchases(context: WorkflowContext): Promise<PurchaseType> {
  return syncEntitlement(context, () => context.services.billing.restorePurchases());
}

/** An unreachable or slow store is normal offline, and leaves the stored entitlement as it is. */
export async function refreshEntitlement(context: WorkflowContext): Promise<void> {
  const { billing, logger } = context.services;
  const synchronization = syncEntitlement(context, () => billing.getEntitlement());
  await logger.logRejection('refreshEntitlement', synchronization);
}

export function subscribeToPurchases(context: WorkflowContext): () => void {
  return context.services.billing.addPurchaseListener(() => void refreshEntitlement(context));
}
