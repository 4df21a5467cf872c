import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ArchiveList } from '@/components/archive/archive-list';
import { ProGate } from '@/components/pro/pro-gate';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TabHeader } from '@/components/ui/tab-header';
import type { TabParamList } from '@/constants/routes';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useGetArchivedCountQuery } from '@/store/api/archive-api';

export function ArchiveScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Archive'>): ReactNode {
  const [inputText, setInputText] = useState('');
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { data: archivedCount = 0 } = useGetArchivedCountQuery();
  const shouldFocusSearch = route.params?.shouldFocusSearch;

  useEffect(() => {
    if (!shouldFocusSearch) return;
    inputRef.current?.focus();
    navigation.setParams({ shouldFocusSearch: false });
  }, [shouldFocusSearch, navigation]);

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
            ref={inputRef}
            placeholder="Search all leaves"
            value={inputText}
            onChangeText={setInputText}
          />
        </View>
        <ArchiveList inputText={inputText} onSuggestionSelect={setInputText} />
      </ProGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
