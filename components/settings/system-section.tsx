import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { MagnifierIcon } from '@solar-icons/react-native/bold/magnifier';
import { SmartphoneIcon } from '@solar-icons/react-native/bold/smartphone';
import type { ReactNode } from 'react';

import { WatchedDirectoryRow } from '@/components/settings/watched-directory-row';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { KIND_COLORS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function SystemSection(): ReactNode {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const requirePro = useRequirePro();
  const isPro = useSetting('isPro');
  const isMascotActivityEnabled = useSetting('isMascotActivityEnabled');
  const isSystemSearchEnabled = useSetting('isSystemSearchEnabled');

  function setSystemSearchEnabled(isEnabled: boolean): void {
    if (requirePro('shortcuts')) updateSettings({ isSystemSearchEnabled: isEnabled });
  }

  return (
    <SettingsGroup title="Outside the app">
      <SettingsRow
        label="Ways to catch"
        description={
          system.hasAppIntents
            ? 'Siri, shortcuts and the share sheet'
            : 'The app shortcut and the share sheet'
        }
        icon={BoltIcon}
        iconColor={KIND_COLORS.recipe}
        onPress={() => navigation.navigate('Shortcuts')}
      />
      {system.mascotActivity !== null && (
        <SwitchRow
          label="Lock screen chameleon"
          description="Tap it to catch. It stays for up to 8 hours after you open Nableaf."
          icon={SmartphoneIcon}
          value={isMascotActivityEnabled}
          onValueChange={(isEnabled) => updateSettings({ isMascotActivityEnabled: isEnabled })}
        />
      )}
      {system.search !== null && (
        <SwitchRow
          label="System search"
          description="Never shows private leaves"
          icon={MagnifierIcon}
          iconColor={KIND_COLORS.product}
          hasProTag={!isPro}
          value={isPro && isSystemSearchEnabled}
          onValueChange={setSystemSearchEnabled}
        />
      )}
      {system.directoryWatcher !== null && <WatchedDirectoryRow />}
    </SettingsGroup>
  );
}
