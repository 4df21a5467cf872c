import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { AltArrowUpIcon } from '@solar-icons/react-native/linear/alt-arrow-up';
import { PenIcon } from '@solar-icons/react-native/linear/pen';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { StatusTag } from '@/components/ui/status-tag';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING } from '@/constants/theme';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { formatPeriod } from '@/domain/presentation/leaf-subtitle';
import { formatCount, joinTextParts } from '@/domain/presentation/text-format';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { getEditedContent, type EditorEntry } from '@/workflows/editing/editor-entry';

interface DraftChecklistProps {
  editor: LeafEditor;
  /** Renders below the row of each included entry. */
  renderDetails: (index: number) => ReactNode;
}

/** The legs or events of one screenshot. Each ticked row becomes a leaf. */
export function DraftChecklist({ editor, renderDetails }: DraftChecklistProps): ReactNode {
  const time = useCurrentTime();
  const { colors } = useTheme();
  const styles = useStyles();
  const { entries, selectedEntry } = editor;
  const isEveryEntryIncluded = entries.every(({ isIncluded }) => isIncluded);
  const noun = selectedEntry.original.kind === 'trip' ? 'leg' : 'date';

  function renderRow(entry: EditorEntry, index: number): ReactNode {
    const { values, isIncluded } = entry;
    const content = getEditedContent(entry);
    const period = getLeafPeriod(content);
    // An overnight leg shows its departure time instead of two days.
    const end = content.kind === 'trip' ? null : (period?.end ?? null);
    const subtitle = joinTextParts([
      period ? formatPeriod({ ...period, end }, time) : 'Needs a date',
      values.flightNumber || values.serviceNumber || values.venue,
    ]);
    const isExpanded = editor.isEntryExpanded && index === editor.selectedIndex;
    return (
      <Fragment key={index}>
        <View style={[styles.row, isIncluded && styles.includedRow]}>
          <AppPressable
            accessibilityRole="checkbox"
            aria-checked={isIncluded}
            onPress={() => editor.setIncluded([index], !isIncluded)}
            style={styles.summary}
          >
            {isIncluded ? (
              <CheckCircleIcon size={24} color={colors.primary} />
            ) : (
              <View style={styles.emptyCheck} />
            )}
            <View style={styles.text}>
              <AppText variant="button" numberOfLines={2}>
                {content.title}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            </View>
            {isIncluded && content.uncertainFields.length > 0 && <StatusTag label="Check" />}
          </AppPressable>
          <IconButton
            icon={isExpanded ? AltArrowUpIcon : PenIcon}
            variant="plain"
            accessibilityLabel={isExpanded ? 'Hide details' : `Edit ${content.title}`}
            onPress={() => (isExpanded ? editor.collapseEntry() : editor.expandEntry(index))}
          />
        </View>
        {isIncluded && renderDetails(index)}
      </Fragment>
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{formatCount(entries.length, noun)} found</AppText>
          <AppText variant="caption" color="textSecondary">
            Each ticked one becomes a leaf.
          </AppText>
        </View>
        <TextButton
          label={isEveryEntryIncluded ? 'Untick all' : 'Tick all'}
          onPress={() => editor.setIncluded([...entries.keys()], !isEveryEntryIncluded)}
        />
      </View>
      {entries.map(renderRow)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  includedRow: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 6,
    paddingStart: SPACING.gap,
  },
  emptyCheck: {
    width: 20,
    height: 20,
    margin: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  text: { flex: 1 },
}));
