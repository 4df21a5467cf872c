import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryGate } from '@/components/feedback/query-gate';
import { LeafList } from '@/components/leaf/leaf-list';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { ChallengeCard } from '@/components/weekly-challenge/challenge-card';
import { SPACING } from '@/constants/theme';
import { listChallengeLeaves, type WeeklyChallenge } from '@/domain/weekly-challenge';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequestImport } from '@/hooks/use-request-import';
import { useWeeklyChallenge } from '@/hooks/use-weekly-challenge';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

function ImportPrompt({ leafKind }: Pick<WeeklyChallenge, 'leafKind'>): ReactNode {
  const requestImport = useRequestImport();
  return (
    <>
      {leafKind !== null && (
        <NoticeBanner message={`No ${leafKind} is left for this dare. Catch one to carry on.`} />
      )}
      <PrimaryButton label="Catch a screenshot" onPress={() => requestImport({ type: 'latest' })} />
    </>
  );
}

export function ChallengeContent(): ReactNode {
  const { now } = useCurrentTime();
  const challengeQuery = useWeeklyChallenge();
  const { data: activeLeaves } = useListActiveLeavesQuery();

  function renderChallenge(challenge: WeeklyChallenge): ReactNode {
    const leaves = listChallengeLeaves(challenge, activeLeaves ?? [], now);
    const isImportRequired =
      activeLeaves !== undefined && leaves.length === 0 && !challenge.isCompleted;
    const header = (
      <View style={styles.header}>
        <ChallengeCard challenge={challenge} />
        {leaves.length > 0 && (
          <SectionHeading title={challenge.isCompleted ? 'Fancy another?' : 'Leaves that count'} />
        )}
        {isImportRequired && <ImportPrompt leafKind={challenge.leafKind} />}
      </View>
    );
    return <LeafList leaves={leaves} header={header} />;
  }

  return <QueryGate query={challengeQuery}>{renderChallenge}</QueryGate>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
