import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { ImportIllustration } from '@/components/import/import-illustration';
import { OnboardingPage } from '@/components/onboarding/onboarding-page';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { KIND_COLORS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import {
  useRequestLocationPermissionMutation,
  useRequestNotificationPermissionMutation,
  useRequestPhotoPermissionMutation,
} from '@/store/api/permission-api';

export function PermissionsPage({ onBack }: { onBack: () => void }): ReactNode {
  const updateSettings = useUpdateSettings();
  const [requestPhotoPermission] = useRequestPhotoPermissionMutation();
  const [requestNotificationPermission] = useRequestNotificationPermissionMutation();
  const [requestLocationPermission] = useRequestLocationPermissionMutation();
  const [shouldRequestLocation, setShouldRequestLocation] = useState(false);
  useBackHandler(onBack);

  // The results are ignored: each feature explains a missing permission when it is used.
  const [completeOnboarding, isRequesting] = useAction(async () => {
    await requestPhotoPermission();
    await requestNotificationPermission();
    if (shouldRequestLocation) await requestLocationPermission('foreground');
    updateSettings({ hasCompletedOnboarding: true });
  });

  return (
    <OnboardingPage
      header={<ScreenHeader onBack={onBack} />}
      illustration={<ImportIllustration pose="pleased" />}
      title={'Before your\nfirst catch'}
      message="Your device will ask about each of these. You can change your mind in Settings."
      button={
        <PrimaryButton label="Continue" isLoading={isRequesting} onPress={completeOnboarding} />
      }
    >
      <SettingsGroup>
        <SettingsRow
          icon={GalleryIcon}
          iconColor={KIND_COLORS.event}
          label="Photos"
          description="Catch needs full access to find your newest screenshot."
        />
        <SettingsRow
          icon={BellIcon}
          iconColor={KIND_COLORS.recipe}
          label="Notifications"
          description="With Pro, a nudge when it’s time to leave or a code is about to expire."
        />
        <SwitchRow
          icon={MapPointIcon}
          iconColor={KIND_COLORS.place}
          label="Location (optional)"
          description="For travel times and saved places nearby."
          value={shouldRequestLocation}
          onValueChange={setShouldRequestLocation}
        />
      </SettingsGroup>
    </OnboardingPage>
  );
}
