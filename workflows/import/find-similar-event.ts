import { listActiveEvents } from '@/database/leaf-repository';
import type { LeafContent } from '@/domain/leaves/draft';
import { isSimilarEvent } from '@/domain/leaves/event-match';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Ignores sensitive leaves, because a match would reveal their content. */
export async function findSimilarEvent(
  context: WorkflowContext,
  content: LeafContent,
): Promise<LeafSummary | null> {
  if (content.kind !== 'event') return null;
  const leaves = await listActiveEvents(context.database, context.services.clock.getTime());
  const matches = leaves.filter((leaf) => !leaf.isSensitive && isSimilarEvent(leaf, content));
  return summarizeLeaves(context, matches).at(0) ?? null;
}
