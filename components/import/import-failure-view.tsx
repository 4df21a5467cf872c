import { CloudDownloadIcon } from '@solar-icons/react-native/bold/cloud-download';
import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { GalleryRemoveIcon } from '@solar-icons/react-native/bold/gallery-remove';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { SsdRoundIcon } from '@solar-icons/react-native/bold/ssd-round';
import type { Icon } from '@solar-icons/react-native/lib/types';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import type { ImportSession } from '@/components/import/use-import-session';
import type { ButtonAction } from '@/components/ui/button-props';
import { EmptyState } from '@/components/ui/empty-state';
import { hideToast } from '@/components/ui/toast';
import type { AppErrorCode } from '@/domain/app-error';
import { useRequestImport } from '@/hooks/use-request-import';
import { useServices } from '@/hooks/use-services';

type ActionName = 'settings' | 'picker' | 'retry' | 'close';

interface Recovery {
  icon: Icon;
  primary: ActionName;
  secondary: ActionName;
}

const ACCESS_RECOVERY: Recovery = {
  icon: LockKeyholeIcon,
  primary: 'settings',
  secondary: 'picker',
};
const FILE_RECOVERY: Recovery = { icon: GalleryRemoveIcon, primary: 'picker', secondary: 'close' };
const DEFAULT_RECOVERY: Recovery = { icon: DangerCircleIcon, primary: 'retry', secondary: 'close' };

const RECOVERIES: Partial<Record<AppErrorCode, Recovery>> = {
  photoAccessDenied: ACCESS_RECOVERY,
  photoAccessLimited: ACCESS_RECOVERY,
  noScreenshots: { ...FILE_RECOVERY, icon: GalleryIcon },
  assetInCloud: { icon: CloudDownloadIcon, primary: 'retry', secondary: 'picker' },
  storageFull: { ...DEFAULT_RECOVERY, icon: SsdRoundIcon },
  fileTooLarge: FILE_RECOVERY,
  imageTooLarge: FILE_RECOVERY,
  unsupportedFile: FILE_RECOVERY,
  corruptImage: FILE_RECOVERY,
  fileNotFound: FILE_RECOVERY,
};

interface ImportFailureViewProps {
  code: AppErrorCode;
  session: ImportSession;
}

export function ImportFailureView({ code, session }: ImportFailureViewProps): ReactNode {
  const { appState } = useServices();
  const requestImport = useRequestImport();
  const openSettingsAction = useOpenSettingsAction();
  const { icon, primary, secondary } = RECOVERIES[code] ?? DEFAULT_RECOVERY;

  // An earlier toast would cover the primary action.
  useEffect(hideToast, []);

  // The user leaves the app to grant access or to take a screenshot.
  const shouldRetryOnForeground = primary === 'settings' || code === 'noScreenshots';
  const retryRequest = useEffectEvent(session.retryRequest);
  useEffect(() => {
    if (!shouldRetryOnForeground) return;
    return appState.addStatusListener((status) => status === 'active' && retryRequest());
  }, [appState, shouldRetryOnForeground]);

  function openPicker(): void {
    session.closeSession();
    requestImport({ type: 'picker' });
  }

  const actions: Record<ActionName, ButtonAction> = {
    settings: openSettingsAction,
    picker: { label: 'Choose a screenshot', onPress: openPicker },
    retry: { label: 'Try again', onPress: session.retryRequest },
    close: { label: 'Not now', onPress: session.closeSession },
  };
  return (
    <EmptyState
      {...ERROR_MESSAGES[code]}
      icon={icon}
      action={actions[primary]}
      secondaryAction={actions[secondary]}
    />
  );
}
