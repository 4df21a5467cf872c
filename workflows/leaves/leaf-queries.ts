import { listActiveLeaves } from '@/database/leaf-repository';
import type { Leaf } from '@/domain/leaf';
import { getLeafAccess, type LeafAccess } from '@/domain/leaf-access';
import { redactLeaf, type LeafSummary } from '@/domain/leaf-summary';
import { compareByUrgency } from '@/domain/lifecycle';
import type { Screenshot } from '@/domain/screenshot';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import { getAccessContext } from '@/workflows/leaves/leaf-authorization';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

export interface GrantedLeafView {
  access: 'granted';
  summary: LeafSummary;
  leaf: Leaf;
  /** Oldest capture first. */
  screenshots: Screenshot[];
}

export type LeafView =
  GrantedLeafView | { access: Exclude<LeafAccess, 'granted'>; summary: LeafSummary };

export function summarizeLeaves(context: WorkflowContext, leaves: Leaf[]): LeafSummary[] {
  const tier = getTierContext(context);
  return leaves.map((leaf) => redactLeaf(leaf, tier));
}

/** Returns the leaves that are not archived, most urgent first. */
export async function listActiveSummaries(context: WorkflowContext): Promise<LeafSummary[]> {
  const leaves = await listActiveLeaves(context.database, context.services.clock.getTime());
  return summarizeLeaves(context, leaves).sort(compareByUrgency);
}

/** Returns as much of a leaf as the user may see now. It never prompts. */
export async function getLeafView(context: WorkflowContext, leafId: string): Promise<LeafView> {
  const leaf = await requireLeaf(context.database, leafId);
  const accessContext = await getAccessContext(context);
  const access = getLeafAccess(leaf, accessContext);
  const summary = redactLeaf(leaf, accessContext);
  if (access !== 'granted') return { access, summary };
  const screenshots = await listLeafScreenshots(context.database, leafId);
  return { access, summary, leaf, screenshots };
}
