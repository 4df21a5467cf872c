import { listActiveRevisions } from '@/database/leaf-repository';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import {
  getLeafAccess,
  isUpgradeRequired,
  type LeafAccess,
  type TierContext,
} from '@/domain/leaves/leaf-access';
import { redactLeaf, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { getCurrentOccurrence } from '@/domain/leaves/recurrence';
import { hasUrgencyChange, sortByUrgency } from '@/domain/leaves/urgency';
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

/** Time changes the summary of an unchanged leaf when its free access or an occurrence ends. */
function isSummaryCurrent(summary: LeafSummary, tier: TierContext): boolean {
  if (summary.isUpgradeRequired !== isUpgradeRequired(summary, tier)) return false;
  const { recurrence, period } = summary;
  if (recurrence === null) return true;
  return getCurrentOccurrence(recurrence, tier.now).start.date === period?.start.date;
}

/**
 * Returns the leaves that are not archived, most urgent first. An unchanged leaf gives the same
 * object as before, so it is not parsed again and its row does not render again.
 */
export async function listActiveSummaries(context: WorkflowContext): Promise<LeafSummary[]> {
  const tier = getTierContext(context);
  const knownSummaries = new Map<string, LeafSummary>();
  context.state.summariesByRevision.forEach((summary, revision) => {
    if (isSummaryCurrent(summary, tier)) knownSummaries.set(revision, summary);
  });

  const rows = await listActiveRevisions(context.database, [...knownSummaries.keys()], tier.now);
  const summaries = new Map<string, LeafSummary>();
  for (const { revision, leaf } of rows) {
    summaries.set(revision, leaf ? redactLeaf(leaf, tier) : knownSummaries.get(revision)!);
  }
  context.state.summariesByRevision = summaries;
  return sortByUrgency(summaries.values(), tier.now);
}

/** True when time reorders the last listed leaves, or ends an occurrence, in (startAt, endAt]. */
export function hasOrderTransition(
  { state }: WorkflowContext,
  startAt: number,
  endAt: number,
): boolean {
  const summaries = [...state.summariesByRevision.values()];
  return summaries.some((summary) => hasUrgencyChange(summary, startAt, endAt));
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
