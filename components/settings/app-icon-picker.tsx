import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OptionGrid } from '@/components/settings/option-grid';
import { RADII } from '@/constants/theme';
import { APP_ICONS, type AppIcon } from '@/domain/settings';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const ICON_LABELS: Record<AppIcon, string> = {
  default: 'Classic',
  autumn: 'Autumn',
  night: 'Night',
  blossom: 'Blossom',
};

const ICON_SOURCES: Record<AppIcon, number> = {
  default: require('@/assets/images/icon.png'),
  autumn: require('@/assets/images/icon-autumn.png'),
  night: require('@/assets/images/icon-night.png'),
  blossom: require('@/assets/images/icon-blossom.png'),
};

/** Renders nothing on a device that cannot change its icon. */
export function AppIconPicker(): ReactNode {
  const { system } = useServices();
  const requirePro = useRequirePro();
  const updateSettings = useUpdateSettings();
  const isPro = useSetting('isPro');
  const storedIcon = useSetting('appIcon');
  const selectedIcon = isPro ? storedIcon : 'default';
  if (system.appIcon === null) return null;

  function selectIcon(icon: AppIcon): void {
    if (icon !== selectedIcon && requirePro('appearance')) updateSettings({ appIcon: icon });
  }

  return (
    <OptionGrid
      title="App icon"
      values={APP_ICONS}
      labels={ICON_LABELS}
      selectedValue={selectedIcon}
      maxColumnCount={4}
      onSelect={selectIcon}
      renderPreview={(icon) => <Image source={ICON_SOURCES[icon]} style={styles.image} />}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: RADII.md },
});
