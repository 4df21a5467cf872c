import { type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArchiveEmptyState } from '@/components/archive/archive-empty-state';
import { ArchiveRow } from '@/components/archive/archive-row';
import { SearchSuggestions } from '@/components/archive/search-suggestions';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { LeafSectionList } from '@/components/leaf/leaf-section-list';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import {
  getArchiveSectionTitle,
  getSearchSectionTitle,
  type SectionRow,
} from '@/domain/presentation/leaf-sections';
import { useArchiveResults } from '@/hooks/use-archive-results';
import { useSectionRows } from '@/hooks/use-section-rows';

function renderRow({ item: row }: ListRenderItemInfo<SectionRow>): ReactElement {
  return (
    <View style={styles[row.type]}>
      {row.type === 'heading' ? (
        <SectionHeading title={row.title} />
      ) : (
        <ArchiveRow leaf={row.leaf} />
      )}
    </View>
  );
}

interface ArchiveListProps {
  inputText: string;
  onSuggestionSelect: (query: string) => void;
}

export function ArchiveList({ inputText, onSuggestionSelect }: ArchiveListProps): ReactNode {
  const { query, leaves, isLoading, isError, fetchNextPage, refetch } =
    useArchiveResults(inputText);
  const isSearching = query !== null;
  const rows = useSectionRows(leaves, isSearching ? getSearchSectionTitle : getArchiveSectionTitle);

  if (isError) return <ErrorState onRetry={refetch} />;
  return (
    <LeafSectionList
      data={rows}
      scrollResetKey={query}
      paddingHorizontal={SPACING.md}
      renderItem={renderRow}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={isSearching ? null : <SearchSuggestions onSelect={onSuggestionSelect} />}
      ListEmptyComponent={
        isLoading ? <LoadingState /> : <ArchiveEmptyState isSearching={isSearching} />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  leaf: { paddingBottom: LEAF_CARD_GAP },
});
