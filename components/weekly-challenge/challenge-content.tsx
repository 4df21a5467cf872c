import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryGate } from '@/components/feedback/query-gate';
import { LeafList } from '@/components/leaf/leaf-list';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { ChallengeCard } from '@/components/weekly-challenge/challenge-card';
import { SPACING } from '@/constants/theme';
import { getCurrentWeek } from '@/domain/time/week';
import { listChallengeLeaves, type WeeklyChallenge } from '@/domain/weekly-challenge';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequestImport } from '@/hooks/use-request-import';
import { useListActiveLeavesQuery, useStartWeeklyChallengeQuery } from '@/store/api/leaf-api';

function ImportPrompt({ challenge }: { challenge: WeeklyChallenge }): ReactNode {
  const { actionType, leafKind } = challenge;
  const requestImport = useRequestImport();
  return (
    <>
      {actionType !== 'import' && (
        <NoticeBanner message={`No ${leafKind} is left for this dare. Catch one to carry on.`} />
      )}
      <PrimaryButton label="Catch a screenshot" onPress={() => requestImport({ type: 'latest' })} />
    </>
  );
}

export function ChallengeContent(): ReactNode {
  const time = useCurrentTime();
  const challengeQuery = useStartWeeklyChallengeQuery({
    weekStartDate: getCurrentWeek(time).startDate,
  });
  const { data: activeLeaves } = useListActiveLeavesQuery();

  function renderChallenge(challenge: WeeklyChallenge): ReactNode {
    const leaves = listChallengeLeaves(challenge, activeLeaves ?? [], time.now);
    const isImportRequired =
      activeLeaves !== undefined && leaves.length === 0 && !challenge.isCompleted;
    const header = (
      <View style={styles.header}>
        <ChallengeCard challenge={challenge} />
        {leaves.length > 0 && (
          <SectionHeading title={challenge.isCompleted ? 'Fancy another?' : 'Leaves that count'} />
        )}
        {isImportRequired && <ImportPrompt challenge={challenge} />}
      </View>
    );
    return <LeafList leaves={leaves} header={header} />;
  }

  return <QueryGate query={challengeQuery}>{renderChallenge}</QueryGate>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
