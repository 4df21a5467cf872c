import { skipToken } from '@reduxjs/toolkit/query/react';
import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { FolderIcon } from '@solar-icons/react-native/bold/folder';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { ActionSheet } from '@/components/ui/action-sheet';
import { SettingsRow } from '@/components/ui/settings-row';
import { KIND_COLORS } from '@/constants/theme';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useWorkflow } from '@/hooks/use-workflow';
import { useCheckDirectoryAccessQuery } from '@/store/api/device-api';
import { chooseWatchedDirectory } from '@/workflows/system/directory-import';

export function WatchedDirectoryRow(): ReactNode {
  const isPro = useSetting('isPro');
  const storedDirectory = useSetting('watchedDirectory');
  const directory = isPro ? storedDirectory : null;
  const { isError } = useCheckDirectoryAccessQuery(directory?.bookmark ?? skipToken);
  const [chooseDirectory, isChoosing] = useAction(useWorkflow(chooseWatchedDirectory));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const requirePro = useRequirePro();
  const updateSettings = useUpdateSettings();

  function handlePress(): void {
    if (directory !== null) setIsMenuOpen(true);
    else if (requirePro('autoImport')) chooseDirectory();
  }

  return (
    <>
      <SettingsRow
        label="Watched folder"
        value={directory?.name}
        description={
          isError
            ? 'Nableaf can’t open this folder. Choose it again.'
            : 'Catches new images saved there'
        }
        icon={FolderIcon}
        iconColor={KIND_COLORS.article}
        hasProTag={!isPro}
        isDestructive={isError}
        isLoading={isChoosing}
        onPress={handlePress}
      />
      <ActionSheet
        title="Watched folder"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Choose a folder',
            icon: FolderIcon,
            iconColor: KIND_COLORS.article,
            onPress: chooseDirectory,
          },
          {
            label: 'Stop watching',
            icon: CloseCircleIcon,
            isDestructive: true,
            onPress: () => updateSettings({ watchedDirectory: null }),
          },
        ]}
      />
    </>
  );
}
