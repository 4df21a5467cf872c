import type { ReactNode } from 'react';

import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ChallengeContent } from '@/components/weekly-challenge/challenge-content';

export function WeeklyChallengeScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Weekly dare" />}>
      <ProGate feature="weeklyChallenge">
        <ChallengeContent />
      </ProGate>
    </Screen>
  );
}
