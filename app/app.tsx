import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from '@/app/app-shell';
import { StartupGate } from '@/app/startup-gate';
import { RootErrorBoundary } from '@/components/ui/root-error-boundary';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/create-app-store';

interface AppProps {
  services: Services;
  /** Created by the entry point from the same services, because background tasks also use it. */
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactNode {
  return (
    <RootErrorBoundary logger={services.logger}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <Provider store={store}>
                <StartupGate>
                  {(isDatabaseReplaced) => <AppShell startsAtBackup={isDatabaseReplaced} />}
                </StartupGate>
              </Provider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RootErrorBoundary>
  );
}
