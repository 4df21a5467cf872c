import { DisketteIcon } from '@solar-icons/react-native/bold/diskette';
import { DownloadMinimalisticIcon } from '@solar-icons/react-native/bold/download-minimalistic';
import { UploadMinimalisticIcon } from '@solar-icons/react-native/bold/upload-minimalistic';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import type { RootScreenProps } from '@/constants/routes';
import { formatLeafCount } from '@/domain/text-format';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import { exportBackup } from '@/workflows/backup/export-backup';
import { restoreBackup, type RestoreSummary } from '@/workflows/backup/restore-backup';

function formatRestoreSummary({ addedCount, skippedCount }: RestoreSummary): string {
  if (addedCount === 0) return 'Everything in that backup is already here';
  const addedText = `${formatLeafCount(addedCount)} restored`;
  return skippedCount === 0 ? addedText : `${addedText}, ${skippedCount} already here`;
}

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const { display, documents } = useServices();
  const runExport = useWorkflow(exportBackup);
  const runRestore = useWorkflow(restoreBackup);
  const [percentage, setPercentage] = useState(0);
  const updateProgress = (fraction: number): void => setPercentage(Math.round(fraction * 100));

  async function pickAndRestoreBackup(): Promise<void> {
    const uri = await documents.pickFile();
    if (uri === null) return;
    showToast({ message: formatRestoreSummary(await runRestore(uri, updateProgress)) });
  }

  const [startTask, isRunning] = useAction(async (task: () => Promise<void>) => {
    setPercentage(0);
    const allowScreenSleep = display.keepScreenAwake();
    await task().finally(allowScreenSleep);
  });

  return (
    <ScrollScreen header={<ScreenHeader title="Backup" onBack={navigation.goBack} />}>
      <EmptyState
        icon={DisketteIcon}
        title="Keep a copy of your leaves"
        message="They are only on this phone, and not in its cloud backup. Save a file before you change phones."
      />
      {isRunning && (
        <ProgressBar progress={percentage / 100} accessibilityLabel="Backup progress" />
      )}
      <SettingsGroup footnote="The file isn’t encrypted and includes your private leaves, so keep it somewhere safe.">
        <SettingsRow
          label="Save a backup"
          description="Every leaf and image, in one file"
          icon={UploadMinimalisticIcon}
          onPress={() => startTask(() => runExport(updateProgress))}
        />
        <SettingsRow
          label="Restore a backup"
          description="Adds missing leaves and deletes nothing"
          icon={DownloadMinimalisticIcon}
          onPress={() => startTask(pickAndRestoreBackup)}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
