import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** The lock flag is in secure storage, so that editing the settings file cannot clear it. */
  isLockEnabled(): Promise<boolean>;
  enableLock(): Promise<void>;
}

const LOCK_KEY = 'isLockEnabled';
// Background tasks read the flag while the device is locked.
const LOCK_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// `not_available` counts as a failure, because Android also reports it for a busy sensor.
const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export function createDeviceAuthenticator(): Authenticator {
  return {
    async authenticateUser(promptMessage) {
      const result = await authenticateAsync({ promptMessage });
      return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
    isLockEnabled: async () => (await SecureStore.getItemAsync(LOCK_KEY, LOCK_OPTIONS)) !== null,
    enableLock: () => SecureStore.setItemAsync(LOCK_KEY, 'true', LOCK_OPTIONS),
  };
}
