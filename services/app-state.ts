import { AppState } from 'react-native';

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  addStatusListener(listener: (status: AppStatus) => void): () => void;
}

function parseAppStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createDeviceAppState(): AppStateMonitor {
  return {
    getStatus: () => parseAppStatus(AppState.currentState),
    addStatusListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(parseAppStatus(state)),
      );
      return () => subscription.remove();
    },
  };
}
