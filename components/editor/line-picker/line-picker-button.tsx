import { ScannerIcon } from '@solar-icons/react-native/linear/scanner';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDateField, type EditorField } from '@/components/editor/editor-fields';
import { encodeFieldValues, FIELD_LOOKUPS } from '@/components/editor/leaf-form';
import { LinePickerSheet } from '@/components/editor/line-picker/line-picker-sheet';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { getDefaultDate } from '@/domain/editing/dependent-fields';
import type { FieldValues } from '@/domain/editing/kind-change';
import type { Screenshot } from '@/domain/images/screenshot';
import type { DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';

interface LinePickerButtonProps {
  editor: LeafEditor;
  field: EditorField;
  screenshots: Screenshot[];
  /** The icon fits inside a field. */
  variant?: 'icon' | 'text';
  /** Supplies the day or time that a line omits. Defaults to the field's value. */
  baseDate?: DateValue;
  onApplied?: () => void;
}

/** "Pick from screenshot": fills `field` from the recognised lines that the user taps. */
export function LinePickerButton({
  editor,
  field,
  screenshots,
  variant = 'icon',
  baseDate,
  onApplied,
}: LinePickerButtonProps): ReactNode {
  const time = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const { values } = editor.selectedEntry;
  if (screenshots.every(({ lines }) => lines.length === 0)) return null;

  function getBaseDate(): DateValue {
    const fieldValue = isDateField(field) ? values[field.name] : null;
    return (
      baseDate ??
      fieldValue ?? { ...getDefaultDate(field.name, values, time, FIELD_LOOKUPS), time: null }
    );
  }

  function applyValues(fieldValues: FieldValues): void {
    const inputs = encodeFieldValues(fieldValues);
    // A long text is extended, since replacing it would lose what the user typed.
    const { name, type } = field;
    editor.setInputs(
      type === 'multiline' ? { [name]: `${values[name]}\n${inputs[name]}`.trim() } : inputs,
    );
    setIsOpen(false);
    onApplied?.();
  }

  const buttonProps = { icon: ScannerIcon, onPress: () => setIsOpen(true) };
  return (
    <>
      {variant === 'text' ? (
        <TextButton {...buttonProps} label="Pick from screenshot" />
      ) : (
        <View style={styles.icon}>
          <IconButton
            {...buttonProps}
            variant="plain"
            accessibilityLabel={`Pick from screenshot: ${field.label}`}
          />
        </View>
      )}
      {isOpen && (
        <LinePickerSheet
          field={field}
          screenshots={screenshots}
          baseDate={getBaseDate()}
          onSelect={applyValues}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the field's padding and gap, which leaves a narrow field room for its value.
  icon: { marginStart: -SPACING.sm, marginEnd: -14 },
});
