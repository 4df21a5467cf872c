import {
  countArchivedLeaves,
  findAutoArchivedLeaves,
  listArchivedLeavesWithFreeAccess,
  selectArchivedReferences,
  selectArchivePage,
  type ArchiveCursor,
  type ArchivePage,
  type LeafReference,
} from '@/database/archive-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaf, summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

export interface ArchiveNotice {
  leafCount: number;
  latestLeaf: LeafSummary;
}

export async function getArchivePage(
  context: WorkflowContext,
  cursor: ArchiveCursor | null,
): Promise<ArchivePage<LeafSummary>> {
  requirePro(context);
  const page = await selectArchivePage(context.database, cursor, context.services.clock.getTime());
  return { ...page, leaves: summarizeLeaves(context, page.leaves) };
}

export function getArchivedCount({ database, services }: WorkflowContext): Promise<number> {
  return countArchivedLeaves(database, services.clock.getTime());
}

export function listArchivedReferences({
  database,
  services,
}: WorkflowContext): Promise<LeafReference[]> {
  return selectArchivedReferences(database, services.clock.getTime());
}

/** Returns the archived leaves that Home lists on the free tier. Pro has the archive instead. */
export async function listFreeArchivedSummaries(context: WorkflowContext): Promise<LeafSummary[]> {
  const { isPro, now } = getTierContext(context);
  if (isPro) return [];
  return summarizeLeaves(context, await listArchivedLeavesWithFreeAccess(context.database, now));
}

/** Returns null when time has archived no leaf since `lastVisitAt`. */
export async function getArchiveNotice(
  context: WorkflowContext,
  lastVisitAt: number,
): Promise<ArchiveNotice | null> {
  const now = context.services.clock.getTime();
  const result = await findAutoArchivedLeaves(context.database, lastVisitAt, now);
  return result && { ...result, latestLeaf: summarizeLeaf(context, result.latestLeaf) };
}
