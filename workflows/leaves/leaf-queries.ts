import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafAccess, type LeafAccess } from '@/domain/leaves/leaf-access';
import { redactLeaf, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { refreshActiveLeaves } from '@/workflows/leaves/active-leaves';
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

export function summarizeLeaf(context: WorkflowContext, leaf: Leaf): LeafSummary {
  return redactLeaf(leaf, getTierContext(context));
}

export function summarizeLeaves(context: WorkflowContext, leaves: Leaf[]): LeafSummary[] {
  const tier = getTierContext(context);
  return leaves.map((leaf) => redactLeaf(leaf, tier));
}

/**
 * Returns the leaves that are not archived, most urgent first. An unchanged leaf gives the same
 * object as before, so its row does not render again.
 */
export async function listActiveSummaries(context: WorkflowContext): Promise<LeafSummary[]> {
  await refreshActiveLeaves(context);
  return context.state.activeLeaves.summaries;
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
