import { MapIcon } from '@solar-icons/react-native/bold/map';
import { useState } from 'react';

import { ERROR_MESSAGES, type ErrorMessage } from '@/components/feedback/error-messages';
import { useAction } from '@/components/feedback/use-action';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

type MapStatus = 'hidden' | 'visible' | 'offline' | 'failed';

const CONSENT_DIALOG = {
  title: 'Load the map?',
  message:
    'Maps come from Mapbox. It sees your IP address and the area you look at, and counts the visit ' +
    'with an identifier and your device’s model. Your leaves stay on this device.',
  confirmLabel: 'Load the map',
  cancelLabel: 'Not now',
  icon: MapIcon,
};

const FAILURE_MESSAGES: Partial<Record<MapStatus, ErrorMessage>> = {
  offline: {
    ...ERROR_MESSAGES.offline,
    message: 'The map needs a connection. Everything else here works.',
  },
  failed: { title: 'The map didn’t load', message: 'Check your connection and try again.' },
};

interface MapVisibility {
  /** False in a build without a map. */
  isSupported: boolean;
  isVisible: boolean;
  failure: ErrorMessage | undefined;
  showMap(): void;
  hideMap(): void;
  reportLoadError(): void;
}

/** Rendering the map contacts its provider, so it becomes visible only on request, after consent. */
export function useMapVisibility(): MapVisibility {
  const { MapView, network } = useServices();
  const hasMapConsent = useSetting('hasMapConsent');
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useConfirmation();
  const [status, setStatus] = useState<MapStatus>('hidden');
  const [showMap] = useAction(async () => {
    if (!hasMapConsent) {
      if (!(await requestConfirmation(CONSENT_DIALOG))) return;
      updateSettings({ hasMapConsent: true });
    }
    setStatus((await network.isOnline()) ? 'visible' : 'offline');
  });
  return {
    isSupported: MapView !== null,
    isVisible: status === 'visible',
    failure: FAILURE_MESSAGES[status],
    showMap,
    hideMap: () => setStatus('hidden'),
    reportLoadError: () => setStatus('failed'),
  };
}
