import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SPACING } from '@/constants/theme';

export function NoteDetails({ text }: { text: string }): ReactNode {
  return (
    <SettingsGroup>
      <AppText selectable color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {text || 'This leaf has no text, only its screenshot.'}
      </AppText>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.gap },
});
