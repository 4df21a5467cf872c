import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '@/components/pro/option-card';
import { AppText } from '@/components/ui/app-text';
import { ProTag } from '@/components/ui/pro-tag';
import { SectionHeading } from '@/components/ui/section-heading';
import { RADII, SPACING } from '@/constants/theme';
import { APP_ICONS, type AppIcon } from '@/domain/settings';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const ICON_OPTIONS: Record<AppIcon, { label: string; source: number }> = {
  default: { label: 'Classic', source: require('@/assets/images/icon.png') },
  autumn: { label: 'Autumn', source: require('@/assets/images/icon-autumn.png') },
  night: { label: 'Night', source: require('@/assets/images/icon-night.png') },
  blossom: { label: 'Blossom', source: require('@/assets/images/icon-blossom.png') },
};

/** Renders nothing on a device that cannot change its icon. */
export function AppIconPicker(): ReactNode {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const isPro = useSetting('isPro');
  const storedIcon = useSetting('appIcon');
  const selectedIcon = isPro ? storedIcon : 'default';
  if (system.appIcon === null) return null;

  function selectIcon(icon: AppIcon): void {
    if (isPro) updateSettings({ appIcon: icon });
    else if (icon !== 'default') navigation.navigate('Paywall', { feature: 'appearance' });
  }

  return (
    <View style={styles.section}>
      <SectionHeading title="App icon" />
      <View accessibilityRole="radiogroup" accessibilityLabel="App icon" style={styles.options}>
        {APP_ICONS.map((icon) => (
          <OptionCard
            key={icon}
            accessibilityLabel={`${ICON_OPTIONS[icon].label} icon`}
            isSelected={icon === selectedIcon}
            style={styles.option}
            onPress={() => selectIcon(icon)}
          >
            <Image source={ICON_OPTIONS[icon].source} style={styles.image} />
            <AppText variant={icon === selectedIcon ? 'captionStrong' : 'caption'}>
              {ICON_OPTIONS[icon].label}
            </AppText>
            {!isPro && icon !== 'default' && <ProTag />}
          </OptionCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.gap,
  },
  image: { width: 56, height: 56, borderRadius: RADII.md },
});
