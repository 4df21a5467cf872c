import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MascotScene } from '@/components/mascot/mascot-scene';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';

interface CookCompletionProps {
  voiceStatus: ReactNode;
  onConfirm: () => void;
  onBack: () => void;
}

export function CookCompletion({ voiceStatus, onConfirm, onBack }: CookCompletionProps): ReactNode {
  const navigation = useAppNavigation();
  const { season } = useAppearance();
  // Neither answer is where "Finish" was, so a double tap on it cannot answer the question.
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<MascotScene outfit="chefHat" season={season} pose="pleased" />}
          title="Made it?"
          message="Your cookbook keeps count."
          action={{ label: 'Yes, I made it', onPress: onConfirm }}
          secondaryAction={{ label: 'Not this time', onPress: navigation.goBack }}
        />
        <View style={styles.voiceStatus}>{voiceStatus}</View>
      </ScrollView>
      <ScreenFooter>
        <TextButton label="Back to the last step" onPress={onBack} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  voiceStatus: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
