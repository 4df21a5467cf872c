import { AppState, Platform } from 'react-native';

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  addStatusListener(listener: (status: AppStatus) => void): () => void;
}

function getStatus(): AppStatus {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

function addStatusListener(listener: (status: AppStatus) => void): () => void {
  let reportedStatus = getStatus();

  function reportStatus(status: AppStatus): void {
    if (status === reportedStatus) return;
    reportedStatus = status;
    listener(status);
  }

  const subscriptions = [AppState.addEventListener('change', () => reportStatus(getStatus()))];
  // Android has no inactive state. An app that is visible in Recents only loses window focus.
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener('focus', () => reportStatus(getStatus())),
      AppState.addEventListener('blur', () => {
        if (getStatus() === 'active') reportStatus('inactive');
      }),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDeviceAppState(): AppStateMonitor {
  return { getStatus, addStatusListener };
}
