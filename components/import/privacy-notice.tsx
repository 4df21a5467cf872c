import { EyeIcon } from '@solar-icons/react-native/bold/eye';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import type { ReactNode } from 'react';

import type { ReviewPrivacy } from '@/components/import/use-review-privacy';
import { NoticeBanner } from '@/components/ui/notice-banner';
import type { Screenshot } from '@/domain/images/screenshot';

interface PrivacyNoticeProps {
  privacy: ReviewPrivacy;
  screenshot: Screenshot;
  /** False when the image already belongs to a sensitive leaf. */
  canOverride?: boolean;
}

export function PrivacyNotice({
  privacy,
  screenshot,
  canOverride = true,
}: PrivacyNoticeProps): ReactNode {
  if (privacy.isSensitive) {
    const action = { label: 'Not private', onPress: () => privacy.markNotSensitive(screenshot) };
    return (
      <NoticeBanner
        icon={EyeClosedIcon}
        title="This leaf will be private"
        message="Lists, search and alerts show only a label."
        action={canOverride ? action : undefined}
      />
    );
  }
  return (
    privacy.isOverridden && (
      <NoticeBanner
        icon={EyeIcon}
        title="This leaf won’t be private"
        message="Its picture and text can appear in lists, search and alerts."
        action={{ label: 'Keep it private', onPress: privacy.clearOverride }}
      />
    )
  );
}
