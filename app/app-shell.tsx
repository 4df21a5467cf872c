import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ExternalRequestRouter } from '@/app/external-request-router';
import { RootNavigator } from '@/app/root-navigator';
import { ImportSheet } from '@/components/import/import-sheet';
import { OverlayProvider } from '@/components/ui/overlay-provider';
import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';
import { subscribeToDevice } from '@/store/device-events';

const BACKUP_STATE = { routes: [{ name: 'Tabs' }, { name: 'Backup' }] };

export function AppShell({ startsAtBackup = false }: { startsAtBackup?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => dispatch(subscribeToDevice()), [dispatch]);

  return (
    <NavigationContainer
      initialState={startsAtBackup ? BACKUP_STATE : undefined}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <StatusBar style="auto" />
      <OverlayProvider>
        <RootNavigator />
        {/* A request that launched the app waits until Home exists, so Back returns there. */}
        {isNavigationReady && hasCompletedOnboarding && <ExternalRequestRouter />}
        <ImportSheet />
      </OverlayProvider>
    </NavigationContainer>
  );
}
