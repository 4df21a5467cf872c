import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRO_FEATURES } from '@/components/pro/pro-features';
import { Chip } from '@/components/ui/chip';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/theme';
import { findStaleLeaves } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWeeklyChallenge } from '@/hooks/use-weekly-challenge';

export function WeeklyLinks({ leaves }: { leaves: readonly LeafSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  const staleCount = useTimeSelector(({ now }) => findStaleLeaves(leaves, now).length);
  const isCompleted = useWeeklyChallenge().data?.isCompleted;
  const { cleanup, weeklyChallenge } = PRO_FEATURES;
  return (
    <View style={styles.row}>
      <Chip
        label={isCompleted ? 'Dare done' : 'Weekly dare'}
        leading={
          <IconBadge icon={weeklyChallenge.icon} color={weeklyChallenge.iconColor} size={22} />
        }
        onPress={() => navigation.navigate('WeeklyChallenge')}
      />
      <Chip
        label="Tidy"
        count={staleCount > 0 ? staleCount : undefined}
        accessibilityLabel={`Tidy, ${formatCount(staleCount, 'stale leaf', 'stale leaves')}`}
        leading={<IconBadge icon={cleanup.icon} color={cleanup.iconColor} size={22} />}
        onPress={() => navigation.navigate('Cleanup')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: SPACING.sm },
});
