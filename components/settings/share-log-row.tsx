import { BugIcon } from '@solar-icons/react-native/bold/bug';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import { useWorkflow } from '@/hooks/use-workflow';
import { shareLog } from '@/workflows/share-log';

export function ShareLogRow(): ReactNode {
  const runShareLog = useWorkflow(shareLog);
  const [startSharing, isSharing] = useAction(async () => {
    const isShared = await runShareLog();
    if (!isShared) showToast({ type: 'info', message: 'No errors so far, so the log is empty.' });
  });

  return (
    <SettingsRow
      label="Share error log"
      description="What went wrong, with nothing from your screenshots."
      icon={BugIcon}
      iconColor={KIND_COLORS.parcel}
      trailing={null}
      isLoading={isSharing}
      onPress={() => startSharing()}
    />
  );
}
