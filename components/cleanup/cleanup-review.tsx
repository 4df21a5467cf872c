import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { CleanupTimer } from '@/components/cleanup/cleanup-timer';
import { DecisionFooter } from '@/components/cleanup/decision-footer';
import { DoubleTapGuard } from '@/components/cleanup/double-tap-guard';
import { LeafPreview } from '@/components/cleanup/leaf-preview';
import { LeafCard } from '@/components/leaf/leaf-card';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { CleanupDecision, CleanupSession } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatTimeSince } from '@/domain/time/relative-time';
import { useTimeSelector } from '@/hooks/use-time-selector';

interface CleanupReviewProps {
  session: CleanupSession;
  leaf: LeafSummary;
  /** Includes `leaf`. */
  remainingCount: number;
  onDecision: (leafId: string, decision: CleanupDecision) => void;
  /** Null unless the latest decision archived a leaf. */
  onUndo: (() => void) | null;
  onStop: () => void;
}

export function CleanupReview({
  session,
  leaf,
  remainingCount,
  onDecision,
  onUndo,
  onStop,
}: CleanupReviewProps): ReactNode {
  const status = useTimeSelector(
    (time) => `Last opened ${formatTimeSince(leaf.lastOpenedAt, time)}`,
  );
  const leafCount = session.leafIds.length;
  const decidedCount = leafCount - remainingCount;

  const footer = (
    <DoubleTapGuard key={leaf.id}>
      <DecisionFooter leaf={leaf} onDecision={(decision) => onDecision(leaf.id, decision)} />
    </DoubleTapGuard>
  );
  return (
    <CleanupPage footer={footer}>
      <View style={styles.status}>
        <View style={styles.row}>
          <CleanupTimer endAt={session.endAt} />
          <View style={styles.spacer} />
          {onUndo !== null && (
            <TextButton label="Undo" accessibilityLabel="Undo drop" onPress={onUndo} />
          )}
          <TextButton label="Finish" onPress={onStop} />
        </View>
        <View style={styles.row}>
          <View style={styles.spacer}>
            <ProgressBar progress={decidedCount / leafCount} accessibilityLabel="Leaves sorted" />
          </View>
          <AppText variant="label" color="textSecondary" style={styles.position}>
            {`${decidedCount + 1} of ${leafCount}`}
          </AppText>
        </View>
      </View>
      <View aria-live="polite">
        <LeafCard leaf={leaf} status={status} />
      </View>
      <LeafPreview leaf={leaf} />
    </CleanupPage>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spacer: { flex: 1 },
  position: { paddingHorizontal: SPACING.sm },
});
