import type { ReactNode } from 'react';

import { BackupOffer } from '@/components/cleanup/backup-offer';
import { PhotoCleanupContent } from '@/components/cleanup/photo-cleanup-content';
import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PhotoCleanupScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Clear out photos" />}>
      <ProGate feature="cleanup">
        <BackupOffer>
          <PhotoCleanupContent />
        </BackupOffer>
      </ProGate>
    </Screen>
  );
}
