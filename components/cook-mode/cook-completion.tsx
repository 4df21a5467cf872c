import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRecordRecipeMade } from '@/components/cook-mode/use-record-recipe-made';
import { useAction } from '@/components/feedback/use-action';
import { MascotScene } from '@/components/mascot/mascot-scene';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';

export function CookCompletion({
  leafId,
  onBack,
}: {
  leafId: string;
  onBack: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { season } = useAppearance();
  const recordRecipeMade = useRecordRecipeMade();
  const [confirmRecipeMade] = useAction(async () => {
    await recordRecipeMade(leafId);
    navigation.goBack();
  });
  // Neither answer is where "Finish" was, so a double tap on it cannot answer the question.
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<MascotScene outfit="chefHat" season={season} pose="pleased" />}
          title="Made it?"
          message="Your cookbook keeps count."
          action={{ label: 'Yes, I made it', onPress: confirmRecipeMade }}
          secondaryAction={{ label: 'Not this time', onPress: navigation.goBack }}
        />
      </ScrollView>
      <ScreenFooter>
        <TextButton label="Back to the last step" onPress={onBack} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
