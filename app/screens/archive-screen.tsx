import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArchiveList } from '@/components/archive/archive-list';
import { ProGate } from '@/components/pro/pro-gate';
import { SearchResults } from '@/components/search/search-results';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TabHeader } from '@/components/ui/tab-header';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useGetArchivedCountQuery } from '@/store/api/archive-api';

export function ArchiveScreen(): ReactNode {
  const [inputText, setInputText] = useState('');
  const { data: archivedCount = 0 } = useGetArchivedCountQuery();
  const countText = archivedCount > 0 && (
    <AppText variant="label" color="textSecondary">
      {formatLeafCount(archivedCount)}
    </AppText>
  );
  return (
    <Screen isFullWidth>
      <View style={CONTENT_COLUMN}>
        <TabHeader title="The ground" trailing={countText} />
      </View>
      <ProGate feature="archive">
        <View style={styles.search}>
          <SearchField
            placeholder="Search all leaves"
            value={inputText}
            onChangeText={setInputText}
          />
        </View>
        <SearchResults inputText={inputText}>
          <ArchiveList onSuggestionSelect={setInputText} />
        </SearchResults>
      </ProGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
