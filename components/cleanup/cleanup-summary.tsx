import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { DoubleTapGuard } from '@/components/cleanup/double-tap-guard';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { AppText } from '@/components/ui/app-text';
import { FactTile } from '@/components/ui/fact-tile';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { countDecisions, type CleanupSession } from '@/domain/cleanup';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkflow } from '@/hooks/use-workflow';
import { completeCleanup } from '@/workflows/cleanup/complete-cleanup';

interface CleanupSummaryProps {
  session: CleanupSession;
  remainingCount: number;
  /** Null unless the latest decision archived a leaf. */
  onUndo: (() => void) | null;
}

export function CleanupSummary({
  session,
  remainingCount,
  onUndo,
}: CleanupSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const recordCompletion = useWorkflow(completeCleanup);
  const archivedCount = countDecisions(session, 'archived');
  // The queue can also empty on another screen, so no press handler can record this.
  useEffect(() => void recordCompletion(), [recordCompletion]);

  const footer = (
    <DoubleTapGuard>
      <ScreenFooter>
        <PrimaryButton
          label="Clear out photos"
          onPress={() => navigation.navigate('PhotoCleanup')}
        />
        <TextButton label="Done" onPress={navigation.goBack} />
      </ScreenFooter>
    </DoubleTapGuard>
  );
  return (
    <CleanupPage footer={footer}>
      <MascotHeading
        pose="pleased"
        title={remainingCount === 0 ? 'All tidy' : 'That’ll do for today'}
        message={
          remainingCount === 0
            ? 'Every stale leaf is sorted.'
            : `${formatLeafCount(remainingCount)} can wait until next time.`
        }
      />
      <View style={styles.tiles}>
        <FactTile label="Kept" value={String(countDecisions(session, 'kept'))} />
        <FactTile label="Dropped" value={String(archivedCount)} />
        <FactTile label="Acted on" value={String(countDecisions(session, 'acted'))} />
      </View>
      {onUndo !== null && <TextButton label="Undo last drop" onPress={onUndo} />}
      {archivedCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          You can restore dropped leaves from the ground.
        </AppText>
      )}
    </CleanupPage>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
