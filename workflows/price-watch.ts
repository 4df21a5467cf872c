import type { Leaf } from '@/domain/leaves/leaf';
import { isWebUrl } from '@/domain/leaves/primary-action';
import {
  comparePrices,
  formatPriceChange,
  isPriceDrop,
  type PriceCheck,
  type SuccessfulPriceCheck,
} from '@/domain/price-watch/price-check';
import { isHomePageUrl, listMatchingProducts } from '@/domain/price-watch/product-match';
import { parseStorePage, type StorePage } from '@/domain/price-watch/store-page';
import { createLeafReminder } from '@/domain/reminders/leaf-reminders';
import { isReminderTypeEnabled } from '@/domain/settings';
import { SECOND_MS } from '@/domain/time/duration';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaf } from '@/workflows/leaves/leaf-queries';
import { requireLeaf, updateLeaf, writeLeaf } from '@/workflows/leaves/write-leaf';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

const PAGE_LIMITS = { timeoutMs: 10 * SECOND_MS, maxBytes: 2_000_000 };

/** Reads the leaf again, because an edit or another check can finish during the request. */
function savePrice(
  context: WorkflowContext,
  leafId: string,
  url: string,
  page: StorePage,
): Promise<PriceCheck> {
  return commitChanges(context, async (transaction, now): Promise<PriceCheck> => {
    const leaf = await requireLeaf(transaction, leafId);
    if (leaf.kind !== 'product' || leaf.fields.storeUrl !== url) return { status: 'unreadable' };
    const pagePrices = listMatchingProducts(page, leaf).flatMap(({ prices }) => prices);
    const check = comparePrices(pagePrices, leaf.fields.lastPrice ?? leaf.fields.price);
    if (check.status !== 'read') return check;
    const fields = { ...leaf.fields, lastPrice: check.price };
    await writeLeaf(transaction, { ...leaf, fields }, now);
    return check;
  });
}

async function notifyPriceDrop(
  context: WorkflowContext,
  leafId: string,
  check: SuccessfulPriceCheck,
): Promise<void> {
  const { clock, notifier } = context.services;
  if (!isReminderTypeEnabled(context.getSettings(), 'priceDrop')) return;
  if ((await notifier.getPermission()) !== 'granted') return;
  const summary = summarizeLeaf(context, await requireLeaf(context.database, leafId));
  const body = summary.isSensitive
    ? 'The price has dropped'
    : formatPriceChange(check, clock.getLocale());
  const fireAt = clock.getTime();
  await notifier.presentReminder(createLeafReminder(summary, { type: 'priceDrop', fireAt, body }));
}

async function refreshPrice(context: WorkflowContext, leaf: Leaf): Promise<PriceCheck> {
  const { logger, network } = context.services;
  if (leaf.kind !== 'product') throw new TypeError(`kind is "${leaf.kind}", expected "product"`);
  const { storeUrl: url, isPriceWatched } = leaf.fields;
  if (url === null || !isWebUrl(url)) return { status: 'unreadable' };
  if (isHomePageUrl(url)) return { status: 'productNotFound' };
  if (!(await network.isOnline())) return { status: 'offline' };

  const pagePromise = network.fetchPage({ url, ...PAGE_LIMITS }).then(parseStorePage);
  const page = await logger.logRejection('fetchPage', pagePromise);
  if (page === null) return { status: (await network.isOnline()) ? 'unreadable' : 'offline' };
  if (page.products.length === 0) return { status: 'unreadable' };
  const check = await savePrice(context, leaf.id, url, page);
  if (isPriceWatched && check.status === 'read' && isPriceDrop(check)) {
    await logger.logRejection('notifyPriceDrop', notifyPriceDrop(context, leaf.id, check));
  }
  return check;
}

/** Fetches the store page. Every status other than "read" keeps `lastPrice`. */
export async function checkPrice(context: WorkflowContext, leafId: string): Promise<PriceCheck> {
  requirePro(context);
  return refreshPrice(context, await authorizeLeaf(context, leafId));
}

/** Does nothing unless the already authorised `leaf` is a watched product. It never rejects. */
export async function checkWatchedPrice(context: WorkflowContext, leaf: Leaf): Promise<void> {
  const isWatched = leaf.kind === 'product' && leaf.fields.isPriceWatched;
  if (isWatched && context.getSettings().isPro)
    await context.services.logger.logRejection('refreshPrice', refreshPrice(context, leaf));
}

export async function setPriceWatched(
  context: WorkflowContext,
  leafId: string,
  isPriceWatched: boolean,
): Promise<void> {
  requirePro(context);
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf) =>
    leaf.kind === 'product' ? { ...leaf, fields: { ...leaf.fields, isPriceWatched } } : leaf,
  );
}
