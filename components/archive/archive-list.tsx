import { useMemo, type ReactNode } from 'react';

import { ArchiveEmptyState } from '@/components/archive/archive-empty-state';
import { ArchiveRow } from '@/components/archive/archive-row';
import { LeafSectionList } from '@/components/leaf/leaf-section-list';
import { SearchSuggestions } from '@/components/search/search-suggestions';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { SPACING } from '@/constants/theme';
import { getArchiveSectionTitle } from '@/domain/presentation/leaf-sections';
import { useSectionRows } from '@/hooks/use-section-rows';
import { useListArchivePagesInfiniteQuery } from '@/store/api/archive-api';

interface ArchiveListProps {
  onSuggestionSelect: (query: string) => void;
}

export function ArchiveList({ onSuggestionSelect }: ArchiveListProps): ReactNode {
  const { data, isLoading, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListArchivePagesInfiniteQuery();
  const leaves = useMemo(() => data?.pages.flatMap((page) => page.leaves) ?? [], [data]);
  const rows = useSectionRows(leaves, getArchiveSectionTitle);

  if (isError) return <ErrorState onRetry={refetch} />;
  return (
    <LeafSectionList
      isArchive
      data={rows}
      paddingHorizontal={SPACING.md}
      renderItem={({ item: row }) => <ArchiveRow row={row} />}
      onEndReached={hasNextPage && !isFetching ? fetchNextPage : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={<SearchSuggestions onSelect={onSuggestionSelect} />}
      ListEmptyComponent={
        isLoading ? (
          <LoadingState />
        ) : (
          <ArchiveEmptyState
            title="Nothing on the ground"
            message="When a plan is over, its leaf lands here. You can always find it and restore it."
          />
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
