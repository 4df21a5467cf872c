import { sumDeclinedPrices } from '@/database/product-repository';
import type { Money } from '@/domain/money';
import type { WorkflowContext } from '@/workflows/workflow-context';

export function getSavedTotals({ database, services }: WorkflowContext): Promise<Money[]> {
  return sumDeclinedPrices(database, services.clock.getTime());
}
