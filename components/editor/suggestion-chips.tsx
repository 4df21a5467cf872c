import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { ChipRow } from '@/components/ui/chip-row';
import { RADII, SPACING } from '@/constants/theme';
import {
  formatSuggestion,
  listCandidateValues,
  MAX_SHOWN_SUGGESTION_COUNT,
} from '@/domain/editing/suggestions';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles } from '@/hooks/use-theme';
import type { EditorField } from '@/workflows/editing/editor-fields';
import { encodeFieldValues } from '@/workflows/editing/leaf-form';

interface SuggestionChipsProps {
  editor: LeafEditor;
  field: EditorField;
  leading?: ReactNode;
  onApplied?: () => void;
}

/** One row of other values for `field`. Once the value changes, the initial one is among them. */
export function SuggestionChips({
  editor,
  field,
  leading,
  onApplied,
}: SuggestionChipsProps): ReactNode {
  const time = useCurrentTime();
  const styles = useStyles();
  const { original, values } = editor.selectedEntry;
  const { name, type, label } = field;
  if (type === 'multiline' || type === 'choice') return null;
  const options = listCandidateValues(original, name)
    .map((value) => ({ value, inputs: encodeFieldValues({ [name]: value }) }))
    .filter(({ inputs }) => !isSameValue(inputs[name], values[name]))
    .slice(0, MAX_SHOWN_SUGGESTION_COUNT);
  if (options.length === 0 && leading === undefined) return null;

  return (
    <View style={styles.row}>
      <ChipRow isInset>
        {leading}
        {options.map(({ value, inputs }, index) => (
          <AppPressable
            key={index}
            accessibilityHint={`Use for ${label}`}
            onPress={() => {
              editor.setInputs(inputs);
              onApplied?.();
            }}
            style={styles.target}
          >
            <View style={styles.chip}>
              <AppText variant="caption" align="center" numberOfLines={1}>
                {formatSuggestion(value, name, values, time)}
              </AppText>
            </View>
          </AppPressable>
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The touch targets are taller than the chips, and extend into the gaps around the row.
  row: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  target: { justifyContent: 'center', maxWidth: 260 },
  chip: {
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
