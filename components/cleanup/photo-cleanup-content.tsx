import { StackActions } from '@react-navigation/native';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { OriginalPicker } from '@/components/cleanup/original-picker';
import { formatExclusions } from '@/components/cleanup/photo-cleanup-text';
import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { useFindDeletableOriginalsQuery } from '@/store/api/device-api';

function QueryFailure({ code, onRetry }: { code?: string; onRetry: () => void }): ReactNode {
  const openSettingsAction = useOpenSettingsAction();
  if (code !== 'photoAccessDenied' && code !== 'photoAccessLimited')
    return <ErrorState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={GalleryIcon}
      title={ERROR_MESSAGES[code].title}
      message="Allow full access to photos in Settings, so that it can find the screenshots you have caught."
      action={openSettingsAction}
    />
  );
}

export function PhotoCleanupContent(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const [cursor, setCursor] = useState<string | null>(null);
  const { currentData: batch, error, refetch } = useFindDeletableOriginalsQuery(cursor);

  if (error !== undefined) {
    return (
      <CleanupPage>
        <QueryFailure code={error.code} onRetry={refetch} />
      </CleanupPage>
    );
  }
  if (batch === undefined) {
    return (
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.primary} />}
        title="Checking your copies"
        message="Each screenshot is compared with the copy in its leaf."
      />
    );
  }

  const nextBatchButton = batch.nextCursor !== null && (
    <SecondaryButton label="Show older screenshots" onPress={() => setCursor(batch.nextCursor)} />
  );
  if (batch.originals.length > 0) {
    return (
      <OriginalPicker batch={batch} nextBatchButton={nextBatchButton} onLibraryChange={refetch} />
    );
  }

  const footer = (
    <ScreenFooter>
      <PrimaryButton label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
    </ScreenFooter>
  );
  return (
    <CleanupPage footer={footer}>
      <MascotHeading
        pose="pleased"
        title={batch.nextCursor === null ? 'Nothing left to clear' : 'Nothing to clear so far'}
        message={formatExclusions(batch.unverifiedCount)}
      />
      {nextBatchButton}
    </CleanupPage>
  );
}
