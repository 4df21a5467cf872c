import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDueCardAction } from '@/components/home/due-card-action';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { KindBadge } from '@/components/ui/kind-badge';
import { RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafTone } from '@/domain/presentation/leaf-status';
import { formatNextTime, listNextLeaves } from '@/domain/presentation/next-leaves';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';

function NextRow({ leaf, hasDivider }: { leaf: LeafSummary; hasDivider: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const action = useDueCardAction(leaf);
  const { isDue, timeText } = useTimeSelector((time) => ({
    isDue: getLeafTone(leaf, time.now) === 'due',
    timeText: formatNextTime(leaf, time),
  }));
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <AppPressable
        accessibilityLabel={`Coming up: ${leaf.title}, ${timeText}`}
        onPress={() => navigation.navigate('Leaf', { leafId: leaf.id })}
        style={styles.link}
      >
        <KindBadge kind={leaf.kind} size={26} />
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={1}>
            {leaf.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" tone={isDue ? 'due' : undefined}>
            {timeText}
          </AppText>
        </View>
      </AppPressable>
      {action}
    </View>
  );
}

/** One compact row with a time for each of `leaves`. */
export function TimedRows({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  const styles = useStyles();
  if (leaves.length === 0) return null;
  return (
    <View style={styles.card}>
      {leaves.map((leaf, index) => (
        <NextRow key={leaf.id} leaf={leaf} hasDivider={index > 0} />
      ))}
    </View>
  );
}

/** The next dated ones of `leaves`, above the tree. */
export function NextRows({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  return <TimedRows leaves={useTimeSelector(({ now }) => listNextLeaves(leaves, now))} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  text: { flex: 1 },
}));
