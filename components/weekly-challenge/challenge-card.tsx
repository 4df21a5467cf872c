import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MascotHeading } from '@/components/mascot/mascot-heading';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import type { TimeContext } from '@/domain/time/date-value';
import { getDayOffset } from '@/domain/time/relative-time';
import { getCurrentWeek } from '@/domain/time/week';
import type { WeeklyChallenge } from '@/domain/weekly-challenge';
import { useTimeSelector } from '@/hooks/use-time-selector';

function formatRemainingDays(time: TimeContext): string {
  const dayCount = getDayOffset(getCurrentWeek(time).endAt, time);
  return dayCount === 1 ? 'Ends tonight' : `${dayCount} days left`;
}

export function ChallengeCard({ challenge }: { challenge: WeeklyChallenge }): ReactNode {
  const { title, instruction, completedCount, targetCount, isCompleted } = challenge;
  const remainingText = useTimeSelector(formatRemainingDays);
  return (
    <View style={styles.card}>
      <MascotHeading
        pose={isCompleted ? 'pleased' : 'idle'}
        title={title}
        message={isCompleted ? 'You did it. A new dare arrives on Monday.' : instruction}
      />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{`${completedCount} of ${targetCount}`}</AppText>
        <AppText variant="label" color={isCompleted ? 'primary' : 'textSecondary'}>
          {isCompleted ? 'Done' : remainingText}
        </AppText>
      </View>
      <ProgressBar progress={completedCount / targetCount} accessibilityLabel="Dare progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
  },
});
