import type { ReactNode } from 'react';

import { BackupOffer } from '@/components/cleanup/backup-offer';
import { PhotoCleanupContent } from '@/components/cleanup/photo-cleanup-content';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/constants/routes';

export function PhotoCleanupScreen({ navigation }: RootScreenProps<'PhotoCleanup'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Clear out photos" onBack={navigation.goBack} />}>
      <ProGate feature="cleanup">
        <BackupOffer>
          <PhotoCleanupContent />
        </BackupOffer>
      </ProGate>
    </Screen>
  );
}
