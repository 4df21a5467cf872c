import type { ReactNode } from 'react';

import { SetupGuideCard } from '@/components/settings/setup-guide-card';
import { SETUP_GUIDES } from '@/components/settings/setup-guides';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SecondaryButton } from '@/components/ui/secondary-button';
import type { RootScreenProps } from '@/constants/routes';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';

export function ShortcutsScreen({ navigation }: RootScreenProps<'Shortcuts'>): ReactNode {
  const { system } = useServices();
  const isPro = useSetting('isPro');
  return (
    <ScrollScreen header={<ScreenHeader title="Ways to catch" />}>
      {SETUP_GUIDES.filter((guide) => guide.isSupported(system)).map((guide) => (
        <SetupGuideCard key={guide.title} guide={guide} />
      ))}
      {!isPro && (
        <SecondaryButton
          label="See Nableaf Pro"
          onPress={() => navigation.navigate('Paywall', { feature: 'shortcuts' })}
        />
      )}
    </ScrollScreen>
  );
}
