import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useListExampleQuestionsQuery } from '@/store/api/question-api';

export function ExampleQuestions({
  onSelect,
}: {
  onSelect: (question: string) => void;
}): ReactNode {
  // The tab stays mounted, and would otherwise answer every example again after each write.
  const { data: questions = [] } = useListExampleQuestionsQuery(undefined, {
    skip: !useIsFocused(),
  });
  return (
    <View style={styles.chips}>
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
