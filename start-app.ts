import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { registerBackgroundTasks } from '@/services/background-tasks';
import type { Services } from '@/services/services';
import { logUncaughtErrors } from '@/services/uncaught-errors';
import { handleGeofenceEntry, runBackgroundTasks } from '@/store/background-tasks';
import { createAppStore } from '@/store/create-app-store';

/** Call this at the entry point's module scope: a background launch mounts no component. */
export function startApp(services: Services): void {
  logUncaughtErrors(services.logger);
  // StartupGate hides the splash screen.
  void services.logger.logRejection('keepSplashScreen', preventAutoHideAsync());

  const store = createAppStore(services);
  registerBackgroundTasks(services.logger, {
    onPeriodicRun: () => store.dispatch(runBackgroundTasks()),
    onGeofenceEntry: (leafId) => store.dispatch(handleGeofenceEntry(leafId)),
  });
  registerRootComponent(() => createElement(App, { services, store }));
}
