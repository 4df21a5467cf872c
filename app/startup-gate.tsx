import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { DatabaseRecovery } from '@/components/backup/database-recovery';
import { ERROR_MESSAGES, type ErrorMessage } from '@/components/feedback/error-messages';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { FONT_SOURCES } from '@/constants/fonts';
import { useServices } from '@/hooks/use-services';
import { useInitializeStorageQuery } from '@/store/api/database-api';

function getStartupErrorMessage(code: string | undefined): ErrorMessage {
  if (code === 'databaseVersionUnsupported' || code === 'storageFull') return ERROR_MESSAGES[code];
  return ERROR_MESSAGES.databaseUnreadable;
}

interface StartupGateProps {
  /** `isDatabaseReplaced` is true when the user has just set an unreadable database aside. */
  children: (isDatabaseReplaced: boolean) => ReactNode;
}

/** Keeps the splash screen up until the fonts, the settings and the database are ready. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const { logger } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isSuccess, error, refetch } = useInitializeStorageQuery();
  const [isDatabaseReplaced, setIsDatabaseReplaced] = useState(false);
  const isSettled = (areFontsLoaded || fontError !== null) && (isSuccess || error !== undefined);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  useEffect(() => {
    if (fontError !== null) logger.logError('loadFonts', fontError);
  }, [fontError, logger]);

  function openReplacement(): void {
    setIsDatabaseReplaced(true);
    void refetch();
  }

  if (!isSettled) return null;
  if (isSuccess) return children(isDatabaseReplaced);
  return (
    <Screen>
      {error?.code === 'databaseUnreadable' ? (
        <DatabaseRecovery onRetry={refetch} onReplaced={openReplacement} />
      ) : (
        <ErrorState {...getStartupErrorMessage(error?.code)} onRetry={refetch} />
      )}
    </Screen>
  );
}
