import { SEARCH_PAGE_SIZE, selectSearchMatches } from '@/database/search-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import type { WorkflowContext } from '@/workflows/workflow-context';

export interface SearchPage {
  query: string;
  leaves: LeafSummary[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** Searches active and archived leaves. Sensitive leaves are not in the index. */
export async function searchLeaves(
  context: WorkflowContext,
  query: string,
  offset = 0,
): Promise<SearchPage> {
  requirePro(context);
  const now = context.services.clock.getTime();
  const leaves = await selectSearchMatches(context.database, { query, offset, now });
  return {
    query,
    leaves: summarizeLeaves(context, leaves),
    nextOffset: leaves.length === SEARCH_PAGE_SIZE ? offset + SEARCH_PAGE_SIZE : null,
  };
}
