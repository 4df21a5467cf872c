import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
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
  if (questions.length === 0) return null;
  return (
    <SettingsGroup>
      {questions.map((question) => (
        <SettingsRow key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </SettingsGroup>
  );
}
