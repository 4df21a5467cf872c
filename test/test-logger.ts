import type { Storage } from 'redux-persist';

import { createFakeSettingsStorage } from '@/dev/fakes/fake-settings-storage';
import { createLogger, type Logger } from '@/services/logger';

interface LoggedError {
  operation: string;
  error: unknown;
}

const loggedErrors: LoggedError[] = [];

/** Creates the real logger. A test fails if it ends without having taken each logged error. */
export function createTestLogger(
  storage: Storage = createFakeSettingsStorage(),
  clock = { getTime: () => 0 },
): Logger {
  return createLogger(storage, clock, (operation, error) =>
    loggedErrors.push({ operation, error }),
  );
}

/** Returns the errors logged since the previous call, which marks them as expected. */
export function takeLoggedErrors(): LoggedError[] {
  return loggedErrors.splice(0);
}

/** Like `takeLoggedErrors`, but returns only the distinct operation names. */
export function takeLoggedOperations(): string[] {
  return [...new Set(takeLoggedErrors().map(({ operation }) => operation))];
}
