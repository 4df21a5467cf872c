import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listEditorFields, type EditorField } from '@/components/editor/editor-fields';
import { FieldAlternatives } from '@/components/editor/field-alternatives';
import { FieldControl } from '@/components/editor/field-control';
import { encodeFields, isBlankInput, readFormContent } from '@/components/editor/leaf-form';
import { TextControl } from '@/components/editor/text-control';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { StatusTag } from '@/components/ui/status-tag';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';

/** Scales with the text, so that fields that share a row wrap before their labels do. */
const MIN_FIELD_WIDTH = 76;

interface EditorFormProps {
  editor: LeafEditor;
  /** Puts empty minor fields behind "More details". */
  isCompact?: boolean;
  /** Offers "Looks right" beside each uncertain value. */
  canConfirmFields: boolean;
}

export function EditorForm({
  editor,
  isCompact = false,
  canConfirmFields,
}: EditorFormProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
  const { original, values } = editor.selectedEntry;
  const { uncertainFields: unconfirmedFields } = readFormContent(original, values);
  const initialInputs = encodeFields(original.fields);
  const fields = listEditorFields(values);
  const visibleFields = fields.filter(
    ({ name, isMinor }) => isExpanded || !isMinor || !isBlankInput(initialInputs, name),
  );

  function renderField(field: EditorField): ReactNode {
    const uncertainField = original.uncertainFields.find(
      ({ fieldName }) => fieldName === field.name,
    );
    const isUnconfirmed = unconfirmedFields.some(({ fieldName }) => fieldName === field.name);
    // The tag and the alternatives need a whole row.
    const width = uncertainField === undefined ? field.width : undefined;
    return (
      <View key={field.name} style={[styles.field, width && styles[width], { minWidth }]}>
        <FieldControl
          editor={editor}
          field={field}
          trailing={isUnconfirmed && <StatusTag label="Check this" />}
        />
        {uncertainField && (
          <FieldAlternatives
            editor={editor}
            name={field.name}
            uncertainField={uncertainField}
            canConfirm={canConfirmFields && isUnconfirmed}
          />
        )}
      </View>
    );
  }

  return (
    // The key registers the controls again after the form is reset.
    <View key={`${original.kind} ${editor.selectedIndex}`} style={styles.form}>
      <View style={styles.field}>
        <TextControl editor={editor} name="title" type="title" label="Title" />
      </View>
      {visibleFields.map(renderField)}
      {visibleFields.length < fields.length && (
        <View style={styles.field}>
          <TextButton
            label="More details"
            icon={AltArrowDownIcon}
            onPress={() => setIsExpanded(true)}
            style={styles.moreButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.gap },
  field: { flexGrow: 1, width: '100%', gap: SPACING.xs },
  twoThirds: { width: '60%' },
  half: { width: '45%' },
  third: { width: '28%' },
  moreButton: { alignSelf: 'flex-start', margin: -SPACING.sm },
});
