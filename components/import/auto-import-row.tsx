import { MagicWand3Icon } from '@solar-icons/react-native/bold/magic-wand-3';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { AUTO_IMPORT_PAUSE_MESSAGES } from '@/components/import/import-text';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAutoImportStatus } from '@/hooks/use-auto-import-status';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { useRequestPhotoPermissionMutation } from '@/store/api/permission-api';
import { setAutoImportEnabled } from '@/workflows/import/auto-import';

export function AutoImportRow(): ReactNode {
  const { linkOpener } = useServices();
  const isPro = useSetting('isPro');
  const status = useAutoImportStatus();
  const [requestPhotoPermission] = useRequestPhotoPermissionMutation();
  const requirePro = useRequirePro();
  const requestConfirmation = useConfirmation();
  const setEnabled = useWorkflow(setAutoImportEnabled);
  const pauseMessage = AUTO_IMPORT_PAUSE_MESSAGES[status];

  const [handleValueChange] = useAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) return setEnabled(false);
    if (!requirePro('autoImport')) return;
    if ((await requestPhotoPermission().unwrap()) === 'granted') return setEnabled(true);
    const shouldOpenSettings = await requestConfirmation({
      title: 'Auto-catch needs your photos',
      message: 'Allow full access to photos in Settings, so that Nableaf sees new screenshots.',
      confirmLabel: 'Open Settings',
      icon: MagicWand3Icon,
    });
    if (shouldOpenSettings) await linkOpener.openSystemSettings();
  });

  return (
    <SwitchRow
      label="Auto-catch"
      description={
        pauseMessage ? `Paused. ${pauseMessage}` : 'New screenshots become leaves by themselves'
      }
      icon={MagicWand3Icon}
      hasProTag={!isPro}
      value={status !== 'disabled'}
      onValueChange={handleValueChange}
    />
  );
}
