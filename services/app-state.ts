export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  addStatusListener(listener: (status: AppStatus) => void): () => void;
}
