import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import { AppText } from '@/components/ui/app-text';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { useLocale } from '@/hooks/use-locale';
import { splitTextLinks, type TextSegment } from '@/workflows/leaf-actions/text-links';

export function NoteDetails({ leaf }: { leaf: LeafOfKind<'note' | 'custom'> }): ReactNode {
  const { text } = leaf.fields;
  const locale = useLocale();
  const segments = useMemo(() => splitTextLinks(text, locale), [text, locale]);
  const [startAction] = useActionRunner(leaf.id);

  function renderSegment({ text: segmentText, action }: TextSegment, index: number): ReactNode {
    if (action === null) return segmentText;
    return (
      <AppText
        key={index}
        accessibilityRole="link"
        color="primary"
        onPress={() => startAction(action)}
        style={styles.link}
      >
        {segmentText}
      </AppText>
    );
  }

  return (
    <SettingsGroup>
      <AppText selectable color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {text ? segments.map(renderSegment) : 'This leaf has no text, only its screenshot.'}
      </AppText>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.gap },
  link: { textDecorationLine: 'underline' },
});
