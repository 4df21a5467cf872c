import type { AppStateMonitor, AppStatus } from '@/services/app-state';

interface ActiveTimeoutOptions {
  appState: AppStateMonitor;
  timeoutMs: number;
  timeoutError: Error;
}

/** Settles as `promise` does, or rejects once the app has been active for `timeoutMs` in total. */
export function applyActiveTimeout<Result>(
  promise: Promise<Result>,
  { appState, timeoutMs, timeoutError }: ActiveTimeoutOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let remainingMs = timeoutMs;
    let activeSince: number | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateTimer(status: AppStatus): void {
      clearTimeout(timer);
      if (activeSince !== null) remainingMs -= performance.now() - activeSince;
      activeSince = status === 'active' ? performance.now() : null;
      if (activeSince !== null) timer = setTimeout(() => reject(timeoutError), remainingMs);
    }

    updateTimer(appState.getStatus());
    const removeListener = appState.addStatusListener(updateTimer);
    void promise.then(resolve, reject).finally(() => {
      removeListener();
      clearTimeout(timer);
    });
  });
}
