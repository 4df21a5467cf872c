import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { AddCircleIcon } from '@solar-icons/react-native/linear/add-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readFormContent } from '@/components/editor/leaf-form';
import type { EditorEntry, LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { StatusTag } from '@/components/ui/status-tag';
import { RADII, SPACING } from '@/constants/theme';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { joinTextParts } from '@/domain/presentation/text-format';
import { formatDateValue } from '@/domain/time/date-format';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

export function LegList({ editor }: { editor: LeafEditor }): ReactNode {
  const time = useCurrentTime();
  const { colors } = useTheme();
  const styles = useStyles();
  const { entries, selectedIndex } = editor;
  const includedCount = entries.filter(({ isIncluded }) => isIncluded).length;

  function renderLeg({ original, values, isIncluded }: EditorEntry, index: number): ReactNode {
    const content = readFormContent(original, values);
    const start = getLeafPeriod(content)?.start;
    const subtitle = joinTextParts([
      values.flightNumber,
      start ? formatDateValue(start, time) : 'Needs a date',
    ]);
    const isSelected = index === selectedIndex;
    const StateIcon = isIncluded ? CheckCircleIcon : AddCircleIcon;
    return (
      <View key={index} style={[styles.leg, isSelected && styles.selectedLeg]}>
        <AppPressable
          accessibilityRole="checkbox"
          accessibilityLabel={`Include ${content.title}`}
          aria-checked={isIncluded}
          isDisabled={isIncluded && includedCount === 1}
          onPress={() => (isIncluded ? editor.excludeEntry(index) : editor.selectEntry(index))}
          style={styles.checkbox}
        >
          <StateIcon size={24} color={isIncluded ? colors.primary : colors.textSecondary} />
        </AppPressable>
        <AppPressable
          aria-selected={isSelected}
          accessibilityHint="Shows this leg’s details below"
          onPress={() => editor.selectEntry(index)}
          style={styles.summary}
        >
          <View style={styles.text}>
            <AppText
              variant="button"
              color={isIncluded ? 'text' : 'textSecondary'}
              numberOfLines={2}
            >
              {content.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {isIncluded ? subtitle : 'Left out'}
            </AppText>
          </View>
          {isIncluded && content.uncertainFields.length > 0 && <StatusTag label="Check" />}
        </AppPressable>
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <AppText variant="caption" color="textSecondary">
        Each ticked leg becomes a leaf. Tap one to edit it.
      </AppText>
      {entries.map(renderLeg)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 6 },
  leg: { flexDirection: 'row', borderRadius: RADII.md, borderWidth: 1, borderColor: colors.border },
  selectedLeg: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingEnd: SPACING.gap,
  },
  text: { flex: 1 },
}));
