import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useDisplayOverride } from '@/hooks/use-display-override';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import { exportBackup } from '@/workflows/backup/export-backup';
import { restoreBackup, type RestoreSummary } from '@/workflows/backup/restore-backup';

function formatRestoreSummary({ addedCount, skippedCount }: RestoreSummary): string {
  if (addedCount + skippedCount === 0) return 'That backup has no leaves';
  if (addedCount === 0) return 'Everything in that backup is already here';
  const addedText = `${formatLeafCount(addedCount)} restored`;
  return skippedCount === 0 ? addedText : `${addedText}, ${skippedCount} already here`;
}

function BackupProgress({ label, percentage }: { label: string; percentage: number }): ReactNode {
  useDisplayOverride('keepScreenAwake');
  return (
    <ScreenFooter>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar progress={percentage / 100} accessibilityLabel={label} />
      <AppText variant="caption" color="textSecondary">
        Keep Nableaf open until it finishes.
      </AppText>
    </ScreenFooter>
  );
}

export function BackupFooter(): ReactNode {
  const { documents } = useServices();
  const runExport = useWorkflow(exportBackup);
  const runRestore = useWorkflow(restoreBackup);
  // A whole number, so that a backup of thousands of files renders at most 100 times.
  const [percentage, setPercentage] = useState(0);
  const updateProgress = (fraction: number): void => setPercentage(Math.round(fraction * 100));

  const [startExport, isExporting] = useAction(async () => {
    updateProgress(0);
    await runExport(updateProgress);
  });
  const [startRestore, isRestoring] = useAction(async () => {
    updateProgress(0);
    const uri = await documents.pickFile();
    if (uri === null) return;
    showToast({ message: formatRestoreSummary(await runRestore(uri, updateProgress)) });
  });

  if (isExporting) return <BackupProgress label="Packing your leaves" percentage={percentage} />;
  if (isRestoring) return <BackupProgress label="Restoring your leaves" percentage={percentage} />;
  return (
    <ScreenFooter>
      <PrimaryButton label="Save a backup" onPress={startExport} />
      <TextButton label="Restore a backup" onPress={startRestore} />
    </ScreenFooter>
  );
}
