import { MapIcon } from '@solar-icons/react-native/bold/map';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function MapConsentRow(): ReactNode {
  const updateSettings = useUpdateSettings();

  function withdrawConsent(): void {
    updateSettings({ hasMapConsent: false });
    showToast({ message: 'Nableaf will ask before it loads a map' });
  }

  return (
    <SettingsRow
      label="Stop using Mapbox maps"
      icon={MapIcon}
      iconColor={KIND_COLORS.place}
      trailing={null}
      onPress={withdrawConsent}
    />
  );
}
