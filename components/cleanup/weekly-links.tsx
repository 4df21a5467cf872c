import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { findStaleLeaves } from '@/domain/cleanup';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWeeklyChallenge } from '@/hooks/use-weekly-challenge';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

/** Two chips, for a row that the caller provides. */
export function WeeklyLinks({ maxFontScale }: { maxFontScale?: number }): ReactNode {
  const navigation = useAppNavigation();
  const { data: leaves = [] } = useListActiveLeavesQuery();
  const staleCount = useTimeSelector(({ now }) => findStaleLeaves(leaves, now).length);
  const isCompleted = useWeeklyChallenge().data?.isCompleted;
  return (
    <>
      <Chip
        label={isCompleted ? 'Dare ✓' : 'Dare'}
        accessibilityLabel={isCompleted ? 'Dare done' : 'Weekly dare'}
        maxFontScale={maxFontScale}
        onPress={() => navigation.navigate('WeeklyChallenge')}
      />
      <Chip
        label="Tidy"
        count={staleCount > 0 ? staleCount : undefined}
        accessibilityLabel={`Tidy, ${formatCount(staleCount, 'stale leaf', 'stale leaves')}`}
        maxFontScale={maxFontScale}
        onPress={() => navigation.navigate('Cleanup')}
      />
    </>
  );
}
