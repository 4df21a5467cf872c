import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import type { ReactNode } from 'react';

import { ImportIllustration } from '@/components/import/import-illustration';
import { ScreenshotImage } from '@/components/import/screenshot-image';
import { OnboardingPage } from '@/components/onboarding/onboarding-page';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TabHeader } from '@/components/ui/tab-header';
import { KIND_COLORS } from '@/constants/theme';

export function IntroductionPage({ onContinue }: { onContinue: () => void }): ReactNode {
  return (
    <OnboardingPage
      header={<TabHeader title="Nableaf" color="primary" />}
      illustration={
        <ImportIllustration>
          <ScreenshotImage imagePath={null} />
        </ImportIllustration>
      }
      title={'Screenshots,\nripe on time'}
      message="The dinner, the flight, the parcel: each comes back when it matters."
      button={<PrimaryButton label="Get started" onPress={onContinue} />}
    >
      <SettingsGroup>
        <SettingsRow
          icon={GalleryIcon}
          iconColor={KIND_COLORS.event}
          label="Catch a screenshot"
          description="It becomes a leaf with the key details and one next step."
        />
        <SettingsRow
          icon={LeafIcon}
          label="Leaves ripen, then fall"
          description="What’s next rises to the top. What’s over clears itself away."
        />
        <SettingsRow
          icon={ShieldCheckIcon}
          iconColor={KIND_COLORS.trip}
          label="Read on this device"
          description="No account, no upload and no data collection."
        />
      </SettingsGroup>
    </OnboardingPage>
  );
}
