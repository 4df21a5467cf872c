import type { ReactNode } from 'react';

import { MascotScene } from '@/components/mascot/mascot-scene';
import { AppIconPicker } from '@/components/settings/app-icon-picker';
import { OutfitPicker, SeasonPicker } from '@/components/settings/appearance-pickers';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import type { RootScreenProps } from '@/constants/routes';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

/** The free tier can preview and store a choice. `useAppearance` applies it only with Pro. */
export function AppearanceScreen({ navigation }: RootScreenProps<'Appearance'>): ReactNode {
  const updateSettings = useUpdateSettings();
  const isPro = useSetting('isPro');
  const outfit = useSetting('outfit');
  const season = useSetting('season');
  const upgradeFooter = (
    <ScreenFooter>
      <PrimaryButton
        label="Keep this look with Pro"
        onPress={() => navigation.navigate('Paywall', { feature: 'appearance' })}
      />
    </ScreenFooter>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Appearance" />} footer={!isPro && upgradeFooter}>
      <MascotScene outfit={outfit} season={season} />
      <OutfitPicker
        selectedValue={outfit}
        onSelect={(value) => updateSettings({ outfit: value })}
      />
      <SeasonPicker
        selectedValue={season}
        onSelect={(value) => updateSettings({ season: value })}
      />
      <AppIconPicker />
    </ScrollScreen>
  );
}
