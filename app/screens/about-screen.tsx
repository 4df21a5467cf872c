import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import type { ReactNode } from 'react';

import appConfig from '@/app.json';
import { ABOUT_SECTIONS } from '@/components/settings/about-sections';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { RootScreenProps } from '@/constants/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy and credits" onBack={navigation.goBack} />}>
      <EmptyState
        icon={ShieldCheckIcon}
        title="Your leaves are yours"
        message="Nableaf has no account, no server and no analytics. We never see what you catch."
      />
      {ABOUT_SECTIONS.map(({ title, rows }) => (
        <SettingsGroup key={title} title={title}>
          {rows.map((row) => (
            <SettingsRow key={row.label} {...row} />
          ))}
        </SettingsGroup>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        Nableaf {appConfig.expo.version}
      </AppText>
    </ScrollScreen>
  );
}
