import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { registerBackgroundTasks } from '@/services/background-tasks';
import { createDeviceServices } from '@/services/create-device-services';
import { handleGeofenceEntry, runBackgroundTasks } from '@/store/background-tasks';
import { createAppStore } from '@/store/create-app-store';

// StartupGate hides the splash screen.
void preventAutoHideAsync();

const services = createDeviceServices();
const store = createAppStore(services);

registerBackgroundTasks({
  onPeriodicRun: () => store.dispatch(runBackgroundTasks()),
  onGeofenceEntry: (leafId) => store.dispatch(handleGeofenceEntry(leafId)),
});
registerRootComponent(() => createElement(App, { services, store }));
