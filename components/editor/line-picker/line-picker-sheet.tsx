import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineList } from '@/components/editor/line-picker/line-list';
import { LineOverlay } from '@/components/editor/line-picker/line-overlay';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { FieldValues } from '@/domain/editing/kind-change';
import { formatSuggestion, isFieldValue } from '@/domain/editing/suggestions';
import type { RecognizedLine, Screenshot } from '@/domain/images/screenshot';
import type { DateValue } from '@/domain/time/date-value';
import { parseSelectedText } from '@/extraction/selected-text';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { EditorField } from '@/workflows/editing/editor-fields';
import type { LeafFormValues } from '@/workflows/editing/leaf-form';

const LAYOUT_OPTIONS = [
  { value: 'image', label: 'Picture' },
  { value: 'list', label: 'List' },
] as const;

/** What a line must hold, by field name or else by field type. */
const VALUE_NOUNS: Partial<Record<EditorField['name'] | EditorField['type'], string>> = {
  dateTime: 'date or time',
  date: 'date',
  price: 'price',
  link: 'link',
  phone: 'phone number',
  airport: 'airport code',
  integer: 'length of time',
  hours: 'opening hours',
  coordinates: 'map position',
  flightNumber: 'flight number',
  trackingNumber: 'tracking number',
};

interface LineSelection {
  screenshot: Screenshot;
  lines: RecognizedLine[];
  /** Null until the lines are parsed. */
  options: FieldValues[] | null;
}

interface LinePickerSheetProps {
  field: EditorField;
  screenshots: Screenshot[];
  formValues: LeafFormValues;
  baseDate: DateValue;
  onSelect: (fieldValues: FieldValues) => void;
  onClose: () => void;
}

export function LinePickerSheet({
  field,
  screenshots,
  formValues,
  baseDate,
  onSelect,
  onClose,
}: LinePickerSheetProps): ReactNode {
  const time = useCurrentTime();
  const [layout, setLayout] = useState<'image' | 'list'>('image');
  const [isJoining, setIsJoining] = useState(field.type === 'hours');
  const [selection, setSelection] = useState<LineSelection>({
    screenshot: screenshots[0],
    lines: [],
    options: null,
  });
  const { lines, options } = selection;
  const Lines = layout === 'image' ? LineOverlay : LineList;

  function submitLines(screenshot: Screenshot, selectedLines: RecognizedLine[]): void {
    const parsedOptions = parseSelectedText(field.name, {
      input: screenshot,
      lines: selectedLines,
      baseDate,
    });
    setSelection({ screenshot, lines: selectedLines, options: parsedOptions });
    if (parsedOptions.length === 1) onSelect(parsedOptions[0]);
  }

  function handleLinePress(screenshot: Screenshot, line: RecognizedLine): void {
    if (!isJoining) return submitLines(screenshot, [line]);
    const nextLines = lines.includes(line)
      ? lines.filter((other) => other !== line)
      : [...lines, line];
    setSelection({ screenshot, lines: nextLines, options: null });
  }

  function startJoining(): void {
    setIsJoining(true);
    setSelection({ ...selection, options: null });
  }

  function getStatusText(): string {
    const quotedText = `“${lines.map(({ text }) => text).join(' ')}”`;
    const noun = VALUE_NOUNS[field.name] ?? VALUE_NOUNS[field.type] ?? 'text';
    if (options?.length === 0) return `No ${noun} in ${quotedText}. Try another line.`;
    if (options !== null && options.length > 1) return 'Which one is it?';
    if (lines.length > 0) return quotedText;
    return isJoining
      ? `Tap each line for “${field.label}”, in order.`
      : `Tap the line for “${field.label}”.`;
  }

  function renderOption(option: FieldValues, index: number): ReactNode {
    const value = option[field.name];
    return (
      isFieldValue(value) && (
        <Chip
          key={index}
          label={formatSuggestion(
            value,
            field.name,
            { ...formValues, [field.name]: baseDate },
            time,
          )}
          onPress={() => onSelect(option)}
        />
      )
    );
  }

  const footer = (
    <>
      <View style={styles.status}>
        <AppText
          aria-live="polite"
          variant="detail"
          color={options?.length === 0 ? 'danger' : 'text'}
          numberOfLines={3}
          style={styles.statusText}
        >
          {getStatusText()}
        </AppText>
        {!isJoining && <TextButton label="Join lines" onPress={startJoining} />}
      </View>
      {options !== null && options.length > 1 && <ChipRow>{options.map(renderOption)}</ChipRow>}
      {isJoining && options === null && (
        <PrimaryButton
          label="Use these lines"
          isDisabled={lines.length === 0}
          onPress={() => submitLines(selection.screenshot, lines)}
        />
      )}
    </>
  );

  return (
    <Sheet isOpen isFullHeight title="Pick from screenshot" footer={footer} onClose={onClose}>
      <SegmentedControl
        accessibilityLabel="Show lines as"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
      {screenshots.map((screenshot) => (
        <Lines
          key={screenshot.id}
          screenshot={screenshot}
          selectedLines={lines}
          onPressLine={(line) => handleLinePress(screenshot, line)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  statusText: { flex: 1 },
});
