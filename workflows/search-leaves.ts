import {
  SEARCH_PAGE_SIZE,
  selectIndexedTerms,
  selectMatchingLines,
  selectSearchMatches,
} from '@/database/search-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  listCloseQueries,
  listCorrections,
  mergeTerms,
  removeStopWords,
} from '@/domain/search/close-query';
import type { MatchingLine } from '@/domain/search/matching-line';
import {
  createExactQuery,
  parseSearchTerms,
  type SearchQuery,
  type SearchTerm,
} from '@/domain/search/search-query';
import { requirePro } from '@/workflows/leaves/leaf-authorization';
import { summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Correcting one word takes several hundred index lookups. */
const MAX_CORRECTED_TERM_COUNT = 2;

export interface SearchResult extends LeafSummary {
  /** Null when only the title or the kind matches, which is always so for a sensitive leaf. */
  matchingLine: MatchingLine | null;
}

/** Holds the query that the first page used, so that later pages continue the same list. */
export interface SearchCursor {
  query: SearchQuery;
  isCloseMatch: boolean;
  offset: number;
}

export interface SearchPage {
  text: string;
  leaves: SearchResult[];
  /** True when no leaf matches `text` exactly. */
  isCloseMatch: boolean;
  /** Null on the last page. */
  nextCursor: SearchCursor | null;
}

async function readPage(
  context: WorkflowContext,
  text: string,
  cursor: SearchCursor,
): Promise<SearchPage> {
  const { query, offset, isCloseMatch } = cursor;
  const now = context.services.clock.getTime();
  const { leaves, isPageFull } = await selectSearchMatches(context.database, {
    query,
    offset,
    now,
  });
  if (leaves.length === 0) return { text, leaves: [], isCloseMatch, nextCursor: null };
  const lines = await selectMatchingLines(context.database, query, leaves);
  return {
    text,
    leaves: summarizeLeaves(context, leaves).map((leaf) => ({
      ...leaf,
      matchingLine: lines.get(leaf.id) ?? null,
    })),
    isCloseMatch,
    nextCursor: isPageFull ? { ...cursor, offset: offset + SEARCH_PAGE_SIZE } : null,
  };
}

/** Replaces each term that no leaf has with its corrections, or omits it when there are none. */
async function correctTerms(
  { database }: WorkflowContext,
  terms: SearchTerm[],
): Promise<SearchTerm[]> {
  const indexedTerms = await selectIndexedTerms(database, terms);
  const unknownTerms = terms.filter((term) => !indexedTerms.includes(term));
  for (const term of unknownTerms.slice(0, MAX_CORRECTED_TERM_COUNT)) {
    const corrections = await selectIndexedTerms(database, listCorrections(term));
    if (corrections.length > 0) indexedTerms.push(mergeTerms(corrections));
  }
  return indexedTerms;
}

/** Searches active and archived leaves. Without an exact match, it returns the close matches. */
export async function searchLeaves(
  context: WorkflowContext,
  text: string,
  cursor: SearchCursor | null = null,
): Promise<SearchPage> {
  requirePro(context);
  if (cursor !== null) return readPage(context, text, cursor);
  const terms = parseSearchTerms(text);
  const exactPage = await readPage(context, text, {
    query: createExactQuery(terms),
    isCloseMatch: false,
    offset: 0,
  });
  if (exactPage.leaves.length > 0) return exactPage;

  const significantTerms = removeStopWords(terms);
  const correctedTerms = await correctTerms(context, significantTerms);
  for (const query of listCloseQueries(correctedTerms, significantTerms.length)) {
    const page = await readPage(context, text, { query, isCloseMatch: true, offset: 0 });
    if (page.leaves.length > 0) return page;
  }
  return exactPage;
}
