import { useMemo } from 'react';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  useListArchivePagesInfiniteQuery,
  useSearchLeavesInfiniteQuery,
} from '@/store/api/archive-api';

interface ArchiveResults {
  /** The query that `leaves` answers, which trails the input. Null when they are the archive. */
  query: string | null;
  leaves: LeafSummary[];
  isLoading: boolean;
  isError: boolean;
  fetchNextPage(): void;
  refetch(): void;
}

/** Returns the archive, or the matches of `inputText`. The last results stay until the next arrive. */
export function useArchiveResults(inputText: string): ArchiveResults {
  const query = inputText.trim();
  const archive = useListArchivePagesInfiniteQuery();
  const search = useSearchLeavesInfiniteQuery(query);
  // The empty query runs too, so that its result replaces those of an earlier search.
  const resultQuery = search.data?.pages[0].query || null;
  const source = resultQuery !== null || search.isError ? search : archive;
  const pages = source.data?.pages;
  const leaves = useMemo(() => pages?.flatMap((page) => page.leaves) ?? [], [pages]);
  return {
    query: resultQuery,
    leaves,
    isLoading: source.isLoading,
    isError: source.isError,
    fetchNextPage() {
      if (source.hasNextPage && !source.isFetching) void source.fetchNextPage();
    },
    refetch: source.refetch,
  };
}
