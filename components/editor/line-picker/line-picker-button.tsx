import { ScannerIcon } from '@solar-icons/react-native/linear/scanner';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinePickerSheet } from '@/components/editor/line-picker/line-picker-sheet';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { getDefaultDate } from '@/domain/editing/dependent-fields';
import type { FieldValues } from '@/domain/editing/kind-change';
import type { Screenshot } from '@/domain/images/screenshot';
import type { DateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useTheme } from '@/hooks/use-theme';
import { isDateField, type EditorField } from '@/workflows/editing/editor-fields';
import { encodeFieldValues, FIELD_LOOKUPS } from '@/workflows/editing/leaf-form';

const ICON_SIZE = 20;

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

function hasLines(screenshots: Screenshot[]): boolean {
  return screenshots.some(({ lines }) => lines.length > 0);
}

/** Explains the icon in the fields. A screen reader has the label of each button instead. */
export function LinePickerHint({ screenshots }: { screenshots: Screenshot[] }): ReactNode {
  const { colors } = useTheme();
  if (!hasLines(screenshots)) return null;
  return (
    <View aria-hidden style={styles.hint}>
      <ScannerIcon size={ICON_SIZE} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.hintText}>
        Tap this in any field to pick from the screenshot.
      </AppText>
    </View>
  );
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
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { values } = editor.selectedEntry;
  if (!hasLines(screenshots)) return null;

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

  const openPicker = (): void => setIsOpen(true);
  return (
    <>
      {variant === 'text' ? (
        <TextButton icon={ScannerIcon} onPress={openPicker} label="Pick from screenshot" />
      ) : (
        <AppPressable
          accessibilityLabel={`Pick from screenshot: ${field.label}`}
          onPress={openPicker}
          style={styles.icon}
        >
          <ScannerIcon size={ICON_SIZE} color={colors.textSecondary} />
        </AppPressable>
      )}
      {isOpen && (
        <LinePickerSheet
          field={field}
          screenshots={screenshots}
          formValues={values}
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
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -SPACING.sm,
    marginEnd: -14,
  },
  hint: { flexDirection: 'row', gap: SPACING.sm },
  hintText: { flex: 1 },
});
