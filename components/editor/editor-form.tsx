import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldControl } from '@/components/editor/field-control';
import { LinePickerHint } from '@/components/editor/line-picker/line-picker-button';
import { SuggestionChips } from '@/components/editor/suggestion-chips';
import { UncertaintyNote } from '@/components/editor/uncertainty-note';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { Screenshot } from '@/domain/images/screenshot';
import type { LeafContent, UncertainField } from '@/domain/leaves/draft';
import { useFontScale } from '@/hooks/use-font-scale';
import { listEditorFields, type EditorField } from '@/workflows/editing/editor-fields';
import { isBlankInput, readFormContent } from '@/workflows/editing/leaf-form';

/** Scales with the text, so that fields that share a row wrap before their values are cut off. */
const MIN_FIELD_WIDTH = 92;

interface EditorFormProps {
  editor: LeafEditor;
  /** The images that "Pick from screenshot" shows. */
  screenshots: Screenshot[];
  /** Puts empty minor fields behind "More details". */
  isCompact?: boolean;
  /** Offers "Looks right" beside each uncertain value. */
  canConfirmFields: boolean;
}

function hasCoordinates({ fields }: LeafContent): boolean {
  return 'coordinates' in fields && fields.coordinates !== null;
}

function FormFields({
  editor,
  screenshots,
  isCompact = false,
  canConfirmFields,
}: EditorFormProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
  const { original, values } = editor.selectedEntry;
  const content = readFormContent(original, values);
  const fields = listEditorFields(values);

  // A field that was uncertain or has had a value stays visible, also while its text is replaced.
  const [shownNames, setShownNames] = useState(() =>
    original.uncertainFields.map(({ fieldName }) => fieldName),
  );
  const newlyFilledNames = fields
    .map(({ name }) => name)
    .filter((name) => !shownNames.includes(name) && !isBlankInput(values, name));
  if (newlyFilledNames.length > 0) setShownNames([...shownNames, ...newlyFilledNames]);
  const visibleFields = fields.filter(
    ({ name, isMinor }) => isExpanded || !isMinor || shownNames.includes(name),
  );
  const isPinRemoved =
    values.coordinates !== '' && hasCoordinates(original) && !hasCoordinates(content);

  function renderField(field: EditorField): ReactNode {
    const hasName = ({ fieldName }: UncertainField): boolean => fieldName === field.name;
    const uncertainField = content.uncertainFields.find(hasName);
    // The note needs a whole row, which the field keeps after it is confirmed.
    const width = original.uncertainFields.some(hasName) ? undefined : field.width;
    return (
      <View key={field.name} style={[styles.field, width && styles[width], { minWidth }]}>
        <FieldControl editor={editor} field={field} screenshots={screenshots} />
        {uncertainField && (
          <UncertaintyNote
            editor={editor}
            uncertainField={uncertainField}
            input={values[field.name]}
            canClear={field.type === 'name' || field.type === 'uppercase'}
            canConfirm={canConfirmFields}
          />
        )}
        {field.name === 'coordinates' && isPinRemoved && (
          <AppText variant="caption" color="textSecondary">
            The place has changed, so saving removes this pin.
          </AppText>
        )}
        <SuggestionChips editor={editor} field={field} />
      </View>
    );
  }

  return (
    <View style={styles.form}>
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
      <View style={styles.field}>
        <LinePickerHint screenshots={screenshots} />
      </View>
    </View>
  );
}

export function EditorForm(props: EditorFormProps): ReactNode {
  const { selectedEntry, selectedIndex } = props.editor;
  // The key registers the controls again after the form is reset.
  return <FormFields key={`${selectedEntry.original.kind} ${selectedIndex}`} {...props} />;
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.gap },
  field: { flexGrow: 1, width: '100%', gap: SPACING.xs },
  twoThirds: { width: '60%' },
  half: { width: '45%' },
  third: { width: '28%' },
  moreButton: { alignSelf: 'flex-start', margin: -SPACING.sm },
});
