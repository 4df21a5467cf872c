import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { ERROR_MESSAGES, type ErrorMessage } from '@/components/feedback/error-messages';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { FONT_SOURCES } from '@/constants/fonts';
import { useServices } from '@/hooks/use-services';
import { useInitializeStorageQuery } from '@/store/api/database-api';

function getStartupErrorMessage(code: string | undefined): ErrorMessage {
  if (code === 'databaseVersionUnsupported' || code === 'storageFull') return ERROR_MESSAGES[code];
  return {
    title: 'Your leaves didn’t open',
    message: 'They are still on this device and have not been changed. Try again, or restart it.',
  };
}

/** Keeps the splash screen up until the fonts, the settings and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { logger } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isSuccess, error, refetch } = useInitializeStorageQuery();
  const isSettled = (areFontsLoaded || fontError !== null) && (isSuccess || error !== undefined);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  useEffect(() => {
    if (fontError !== null) logger.logError('loadFonts', fontError);
  }, [fontError, logger]);

  if (!isSettled) return null;
  if (isSuccess) return children;
  return (
    <Screen>
      <ErrorState {...getStartupErrorMessage(error?.code)} onRetry={refetch} />
    </Screen>
  );
}
