import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ProGate } from '@/components/pro/pro-gate';
import { SearchResults } from '@/components/search/search-results';
import { SearchSuggestions } from '@/components/search/search-suggestions';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { RootScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useSetting } from '@/hooks/use-setting';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactNode {
  const [inputText, setInputText] = useState('');
  const isPro = useSetting('isPro');
  const header = (
    <View style={styles.header}>
      <IconButton icon={AltArrowLeftIcon} accessibilityLabel="Back" onPress={navigation.goBack} />
      {isPro && (
        <View style={styles.field}>
          <SearchField
            autoFocus
            placeholder="Search all leaves"
            value={inputText}
            onChangeText={setInputText}
          />
        </View>
      )}
    </View>
  );
  return (
    <Screen header={header}>
      <ProGate feature="archive">
        <SearchResults inputText={inputText}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <SearchSuggestions onSelect={setInputText} />
            <EmptyState
              icon={MagnifierIcon}
              title="Find any leaf"
              message="Type a name, a number or any word from the screenshot. Fallen leaves count too."
            />
          </ScrollView>
        </SearchResults>
      </ProGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.md },
});
