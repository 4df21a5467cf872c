import { memo, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LeafThumbnail } from '@/components/leaf/leaf-thumbnail';
import { MatchingLineText } from '@/components/search/matching-line-text';
import { SelectionMark } from '@/components/selection/selection-mark';
import { SwipeToArchive } from '@/components/selection/swipe-to-archive';
import { SelectionContext } from '@/components/selection/use-selection';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { ProTag } from '@/components/ui/pro-tag';
import { StatusTag } from '@/components/ui/status-tag';
import { KIND_LABELS } from '@/constants/kind-labels';
import { LEAF_CORNERS, RADII, SPACING, type Tone } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import {
  getFreeAccessText,
  getLeafStatusText,
  getLeafTone,
} from '@/domain/presentation/leaf-status';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import type { MatchingLine } from '@/domain/search/matching-line';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFontScale } from '@/hooks/use-font-scale';
import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';

const UNCERTAIN_LABEL = 'Check this';
const SELECTION_ACTIONS = [{ name: 'select', label: 'Select' }];
/** Larger text needs the width of the thumbnail. */
const MAX_THUMBNAIL_FONT_SCALE = 1.6;
/** In a narrower window, a card has no room for both its thumbnail and a trailing control. */
const MIN_FULL_CARD_WINDOW_WIDTH = 350;

interface LeafCardProps {
  leaf: LeafSummary;
  /** These three replace the values derived from the leaf. */
  subtitle?: string;
  status?: string;
  tone?: Tone;
  /** The line that a search matched. */
  matchingLine?: MatchingLine | null;
  /** Rendered beside the pressable area, so a control here is a separate accessibility element. */
  trailing?: ReactNode;
}

/** Keeps "9:30 PM" and "Athens time" on one line with a no-break space. */
function preventTimeWrapping(text: string): string {
  return text.replace(/ (?=[ap]m\b|time$)/gi, '\u00a0');
}

export const LeafCard = memo(function LeafCard(props: LeafCardProps): ReactNode {
  const { leaf, matchingLine, trailing } = props;
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  const isPro = useSetting('isPro');
  const isNarrow = useWindowDimensions().width < MIN_FULL_CARD_WINDOW_WIDTH;
  const hasThumbnail = useFontScale() <= MAX_THUMBNAIL_FONT_SCALE && !(isNarrow && trailing);
  const { tone, subtitle, status, accessText, isArchived } = useTimeSelector((time) => ({
    tone: props.tone ?? getLeafTone(leaf, time.now),
    subtitle: props.subtitle ?? getLeafSubtitle(leaf, time),
    status: props.status ?? getLeafStatusText(leaf, time),
    accessText: isPro ? null : getFreeAccessText(leaf, time),
    isArchived: getLeafState(leaf, time.now) === 'archived',
  }));
  const selection = use(SelectionContext);
  const isSelecting = selection !== null && selection.isActive;
  const isSelected = isSelecting && selection.selectedIds.has(leaf.id);
  const toggleSelection = (): void => selection?.toggleId(leaf.id);
  const openLeaf = (): void => navigation.navigate('Leaf', { leafId: leaf.id });
  const uncertainLabel = leaf.hasUncertainFields && UNCERTAIN_LABEL;
  const labels = [leaf.title, KIND_LABELS[leaf.kind], subtitle, status, uncertainLabel, accessText];

  const card = (
    <View
      style={[styles.card, { backgroundColor: tones[tone].fill, borderColor: tones[tone].outline }]}
    >
      <AppPressable
        accessibilityLabel={[...labels, matchingLine?.text].filter(Boolean).join(', ')}
        accessibilityRole={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={selection ? SELECTION_ACTIONS : undefined}
        onAccessibilityAction={toggleSelection}
        onPress={isSelecting ? toggleSelection : openLeaf}
        onLongPress={selection ? toggleSelection : undefined}
        style={styles.content}
      >
        {hasThumbnail && <LeafThumbnail leaf={leaf} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {leaf.title}
          </AppText>
          {matchingLine && <MatchingLineText line={matchingLine} />}
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {preventTimeWrapping(subtitle)}
          </AppText>
          <View style={styles.status}>
            <AppText variant="captionStrong" tone={tone}>
              {preventTimeWrapping(status)}
            </AppText>
            {leaf.isUpgradeRequired && <ProTag />}
            {uncertainLabel && (
              <View style={[styles.tag, { borderColor: tones.due.outline }]}>
                <StatusTag label={uncertainLabel} />
              </View>
            )}
          </View>
          {accessText !== null && !leaf.isUpgradeRequired && (
            <AppText variant="caption" color="textSecondary">
              {preventTimeWrapping(accessText)}
            </AppText>
          )}
        </View>
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </AppPressable>
      {trailing && !isSelecting && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
  if (selection === null) return card;
  return (
    <SwipeToArchive leafId={leaf.id} isEnabled={!isArchived && !isSelecting}>
      {card}
    </SwipeToArchive>
  );
});

const styles = StyleSheet.create({
  card: { ...LEAF_CORNERS, flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingHorizontal: 14,
  },
  text: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  tag: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.sm },
  trailing: { marginStart: -SPACING.sm, paddingEnd: SPACING.gap },
});
