import { createEmitter } from '@/dev/fakes/emitter';
import type { AppStateMonitor, AppStatus } from '@/services/app-state';

export interface FakeAppState extends AppStateMonitor {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const statusChanges = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    addStatusListener: statusChanges.addListener,
    setStatus(status) {
      if (status === currentStatus) return;
      currentStatus = status;
      statusChanges.emitEvent(status);
    },
  };
}
