import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { ArchiveEmptyState } from '@/components/archive/archive-empty-state';
import { ArchiveRow } from '@/components/archive/archive-row';
import { LeafSectionList } from '@/components/leaf/leaf-section-list';
import { AppText } from '@/components/ui/app-text';
import { ErrorState } from '@/components/ui/error-state';
import { SPACING } from '@/constants/theme';
import { getSearchSectionTitle } from '@/domain/presentation/leaf-sections';
import { useSectionRows } from '@/hooks/use-section-rows';
import { useSearchLeavesInfiniteQuery } from '@/store/api/archive-api';

/** Shows the matches of `inputText`, or `children` while it is empty. Results stay until the next arrive. */
export function SearchResults({
  inputText,
  children,
}: PropsWithChildren<{ inputText: string }>): ReactNode {
  // The empty text is searched too, so that its result replaces those of an earlier search.
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useSearchLeavesInfiniteQuery(inputText.trim());
  const leaves = useMemo(() => data?.pages.flatMap((page) => page.leaves) ?? [], [data]);
  const rows = useSectionRows(leaves, getSearchSectionTitle);
  const firstPage = data?.pages[0];

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!firstPage?.text) return children;
  const matchingLines = new Map(leaves.map(({ id, matchingLine }) => [id, matchingLine]));
  return (
    <LeafSectionList
      data={rows}
      scrollResetKey={firstPage.text}
      paddingHorizontal={SPACING.md}
      renderItem={({ item: row }) => (
        <ArchiveRow row={row} matchingLine={matchingLines.get(row.key)} />
      )}
      onEndReached={hasNextPage && !isFetching ? fetchNextPage : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        firstPage.isCloseMatch ? (
          <AppText variant="label" color="textSecondary" accessibilityLiveRegion="polite">
            No exact match. These are close.
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <ArchiveEmptyState
          title="No leaves match"
          message="Try any word from the screenshot. A private leaf is found only by its label."
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
