import type { ReactNode } from 'react';

import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ChallengeContent } from '@/components/weekly-challenge/challenge-content';
import type { RootScreenProps } from '@/constants/routes';

export function WeeklyChallengeScreen({
  navigation,
}: RootScreenProps<'WeeklyChallenge'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Weekly dare" onBack={navigation.goBack} />}>
      <ProGate feature="weeklyChallenge">
        <ChallengeContent />
      </ProGate>
    </Screen>
  );
}
