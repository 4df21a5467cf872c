import { DisketteIcon } from '@solar-icons/react-native/bold/diskette';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import type { ReactNode } from 'react';

import { AutoImportRow } from '@/components/import/auto-import-row';
import { MapConsentRow } from '@/components/map/map-consent-row';
import { FeatureRow } from '@/components/settings/feature-row';
import { ProStatusCard } from '@/components/settings/pro-status-card';
import { PurchasesSection } from '@/components/settings/purchases-section';
import { ShareLogRow } from '@/components/settings/share-log-row';
import { SystemSection } from '@/components/settings/system-section';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TabHeader } from '@/components/ui/tab-header';
import { KIND_COLORS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import { useGetPermissionsQuery } from '@/store/api/permission-api';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useSetting('isPro');
  const hasMapConsent = useSetting('hasMapConsent');
  const { data: permissions } = useGetPermissionsQuery();
  const areRemindersBlocked = isPro && permissions && permissions.notifications !== 'granted';
  return (
    <ScrollScreen hasTabBar header={<TabHeader title="Settings" />}>
      <ProStatusCard />
      <SettingsGroup title="Your leaves">
        <AutoImportRow />
        <FeatureRow
          feature="reminders"
          label="Reminders"
          value={areRemindersBlocked ? 'Off' : undefined}
        />
        <FeatureRow feature="tree" label="Branches" />
        <FeatureRow feature="quickAccess" label="Codes and Wi-Fi" />
        <FeatureRow feature="appearance" label="Appearance" />
      </SettingsGroup>
      <SettingsGroup title="Every week">
        <FeatureRow feature="cleanup" label="Sunday tidy" />
        <FeatureRow feature="weeklyChallenge" label="Weekly dare" />
      </SettingsGroup>
      <SystemSection />
      <PurchasesSection />
      <SettingsGroup title="Your data" footnote="No account, no upload and no data collection.">
        <SettingsRow
          label="Backup"
          icon={DisketteIcon}
          iconColor={KIND_COLORS.article}
          onPress={() => navigation.navigate('Backup')}
        />
        {hasMapConsent && <MapConsentRow />}
        <ShareLogRow />
        <SettingsRow
          label="Privacy policy and credits"
          icon={ShieldCheckIcon}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
