import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppText } from '@/components/ui/app-text';
import { StatusTag } from '@/components/ui/status-tag';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { UncertainField } from '@/domain/leaves/draft';

interface UncertaintyNoteProps {
  editor: LeafEditor;
  uncertainField: UncertainField;
  /** The source text is omitted when it equals this. */
  input: unknown;
  canClear: boolean;
  canConfirm: boolean;
}

export function UncertaintyNote({
  editor,
  uncertainField: { fieldName, sourceText },
  input,
  canClear,
  canConfirm,
}: UncertaintyNoteProps): ReactNode {
  const { confirmedFields } = editor.selectedEntry.values;
  return (
    <View style={styles.row}>
      <StatusTag label="Check this" />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.source}>
        {sourceText && sourceText !== input ? `From “${sourceText}”` : ''}
      </AppText>
      {canClear && (
        <TextButton label="Leave empty" onPress={() => editor.setInputs({ [fieldName]: '' })} />
      )}
      {canConfirm && (
        <TextButton
          label="Looks right"
          onPress={() => editor.setInputs({ confirmedFields: [...confirmedFields, fieldName] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: 2,
  },
  source: { flex: 1 },
});
