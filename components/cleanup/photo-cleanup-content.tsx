import { StackActions } from '@react-navigation/native';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { OriginalPicker } from '@/components/cleanup/original-picker';
import { formatExclusions } from '@/components/cleanup/photo-cleanup-text';
import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { useAction } from '@/components/feedback/use-action';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { useFindDeletableOriginalsQuery } from '@/store/api/photo-cleanup-api';

function QueryFailure({ code, onRetry }: { code?: string; onRetry: () => void }): ReactNode {
  const { linkOpener } = useServices();
  const [openSettings] = useAction(() => linkOpener.openSystemSettings());
  if (code !== 'photoAccessDenied' && code !== 'photoAccessLimited')
    return <ErrorState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={GalleryIcon}
      title={ERROR_MESSAGES[code].title}
      message="Allow full access to photos in Settings, so that it can find the screenshots you have caught."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}

export function PhotoCleanupContent(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { data: batch, error, refetch } = useFindDeletableOriginalsQuery();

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
  if (batch.originals.length > 0) return <OriginalPicker batch={batch} onLibraryChange={refetch} />;

  const footer = (
    <ScreenFooter>
      <PrimaryButton label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
    </ScreenFooter>
  );
  return (
    <CleanupPage footer={footer}>
      <MascotHeading
        pose="pleased"
        title="Nothing left to clear"
        message={formatExclusions(batch.unverifiedCount)}
      />
    </CleanupPage>
  );
}
