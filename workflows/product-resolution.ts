import { sumDeclinedPrices } from '@/database/product-repository';
import type { Money } from '@/domain/money';
import { authorizeLeaf } from '@/workflows/leaves/leaf-authorization';
import { updateLeaf, type LeafUpdater } from '@/workflows/leaves/write-leaf';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type ProductResolution = 'purchased' | 'declined';

/** Archives a product with either resolution. `restoreLeaf` reverts it. */
export async function resolveProduct(
  context: WorkflowContext,
  leafId: string,
  resolution: ProductResolution,
): Promise<void> {
  await authorizeLeaf(context, leafId);
  const applyResolution: LeafUpdater = (leaf, now) => {
    if (leaf.kind !== 'product') return leaf;
    const fields = { ...leaf.fields, isPurchased: resolution === 'purchased' };
    return { ...leaf, fields, manuallyArchivedAt: Math.min(leaf.manuallyArchivedAt ?? now, now) };
  };
  await updateLeaf(context, leafId, applyResolution, 'archive');
}

export function getSavedTotals({ database, services }: WorkflowContext): Promise<Money[]> {
  return sumDeclinedPrices(database, services.clock.getTime());
}
