import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { KIND_COLORS, RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatCalendarDay } from '@/domain/time/date-format';
import { groupTimelineDays } from '@/domain/trips/trip-timeline';
import { useCurrentTime } from '@/hooks/use-current-time';
import { createThemedStyles } from '@/hooks/use-theme';

const DOT_SIZE = 10;
const LINE_WIDTH = 2;

/** `leaves` are in timeline order. */
export function TripGroupTimeline({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  const time = useCurrentTime();
  const styles = useStyles();
  return (
    <View>
      {groupTimelineDays(leaves).map((day) => (
        <View key={day.leaves[0].id}>
          <View style={styles.heading}>
            <View style={styles.dot} />
            <SectionHeading title={day.date ? formatCalendarDay(day.date, time) : 'Any day'} />
          </View>
          <View style={styles.leaves}>
            {day.leaves.map((leaf) => (
              <LeafCard key={leaf.id} leaf={leaf} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: KIND_COLORS.trip,
  },
  leaves: {
    gap: LEAF_CARD_GAP,
    marginStart: (DOT_SIZE - LINE_WIDTH) / 2,
    paddingStart: SPACING.gap,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.gap,
    borderStartWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
}));
