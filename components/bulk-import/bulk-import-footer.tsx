import type { ReactNode } from 'react';

import { BulkProgress } from '@/components/bulk-import/bulk-progress';
import type { BulkStatus } from '@/components/bulk-import/use-bulk-status';
import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { closeBulkImport, resumeBulkImport, stopBulkImport } from '@/workflows/import/bulk-import';

const STOP_MESSAGES = {
  user: null,
  storageFull: 'This device is full. Free up some space, then carry on.',
  accessMissing: 'Allow full access to photos in Settings, then carry on.',
};

export function BulkImportFooter({ status }: { status: BulkStatus }): ReactNode {
  const navigation = useAppNavigation();
  const stopMessage = STOP_MESSAGES[useSetting('bulkImportStopReason') ?? 'user'];
  const stopImport = useWorkflow(stopBulkImport);
  const resumeImport = useWorkflow(resumeBulkImport);
  const closeImport = useWorkflow(closeBulkImport);
  const [startClosing] = useAction(async () => {
    navigation.goBack();
    await closeImport();
  });

  switch (status) {
    case 'running':
      return (
        <ScreenFooter>
          <BulkProgress isRunning />
          <TextButton label="Stop" color="textSecondary" onPress={stopImport} />
        </ScreenFooter>
      );
    case 'stopped':
      return (
        <ScreenFooter>
          {stopMessage !== null && (
            <AppText accessibilityRole="alert" variant="detail" color="danger">
              {stopMessage}
            </AppText>
          )}
          <BulkProgress isRunning={false} />
          <PrimaryButton label="Carry on" onPress={resumeImport} />
          <TextButton label="Leave the rest" color="textSecondary" onPress={startClosing} />
        </ScreenFooter>
      );
    case 'finished':
      return (
        <ScreenFooter>
          <PrimaryButton label="Done" onPress={navigation.goBack} />
        </ScreenFooter>
      );
    case 'none':
      return null;
  }
}
