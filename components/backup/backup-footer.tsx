import { useState, type ReactNode } from 'react';

import {
  describeExport,
  describeRestore,
  type BackupResult,
} from '@/components/backup/backup-text';
import { NewPassphraseSheet } from '@/components/backup/new-passphrase-sheet';
import { UnlockBackupSheet } from '@/components/backup/unlock-backup-sheet';
import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { useDisplayOverride } from '@/hooks/use-display-override';
import { useWorkflow } from '@/hooks/use-workflow';
import type { Cipher } from '@/services/cipher';
import { exportBackup, isPassphraseRequired } from '@/workflows/backup/export-backup';
import {
  discardPickedBackup,
  pickBackup,
  restoreBackup,
  type PickedBackup,
} from '@/workflows/backup/restore-backup';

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

export function BackupFooter({
  onResult,
}: {
  onResult: (result: BackupResult) => void;
}): ReactNode {
  const checkPassphraseRequired = useWorkflow(isPassphraseRequired);
  const runExport = useWorkflow(exportBackup);
  const runPicker = useWorkflow(pickBackup);
  const runDiscard = useWorkflow(discardPickedBackup);
  const runRestore = useWorkflow(restoreBackup);
  const [isPassphraseSheetOpen, setIsPassphraseSheetOpen] = useState(false);
  const [lockedBackup, setLockedBackup] = useState<PickedBackup | null>(null);
  // A whole number, so that a backup of thousands of files renders at most 100 times.
  const [percentage, setPercentage] = useState(0);
  const updateProgress = (fraction: number): void => setPercentage(Math.round(fraction * 100));

  const [startExport, isExporting] = useAction(async (passphrase: string | null) => {
    setIsPassphraseSheetOpen(false);
    updateProgress(0);
    onResult(describeExport(await runExport(updateProgress, passphrase)));
  });
  const [requestExport] = useAction(async () => {
    if (await checkPassphraseRequired()) setIsPassphraseSheetOpen(true);
    else startExport(null);
  });
  const [startRestore, isRestoring] = useAction(
    async (backup: PickedBackup, cipher: Cipher | null) => {
      setLockedBackup(null);
      updateProgress(0);
      const summary = await runRestore(backup.uri, updateProgress, cipher);
      const result = describeRestore(summary, backup.encryption !== null && cipher === null);
      if (result.warnings.length === 0) showToast({ message: result.title });
      onResult(result);
    },
  );
  const [requestRestore, isPicking] = useAction(async () => {
    const backup = await runPicker();
    if (backup?.encryption === null) startRestore(backup, null);
    else setLockedBackup(backup);
  });

  function cancelRestore({ uri }: PickedBackup): void {
    setLockedBackup(null);
    void runDiscard(uri);
  }

  if (isExporting) return <BackupProgress label="Packing your leaves" percentage={percentage} />;
  if (isRestoring) return <BackupProgress label="Restoring your leaves" percentage={percentage} />;
  return (
    <ScreenFooter>
      <PrimaryButton label="Save a backup" isDisabled={isPicking} onPress={requestExport} />
      <TextButton label="Restore a backup" isLoading={isPicking} onPress={requestRestore} />
      <NewPassphraseSheet
        isOpen={isPassphraseSheetOpen}
        onSubmit={startExport}
        onClose={() => setIsPassphraseSheetOpen(false)}
      />
      {lockedBackup?.encryption && (
        <UnlockBackupSheet
          encryption={lockedBackup.encryption}
          onRestore={(cipher) => startRestore(lockedBackup, cipher)}
          onClose={() => cancelRestore(lockedBackup)}
        />
      )}
    </ScreenFooter>
  );
}
