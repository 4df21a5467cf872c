/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** The lock flag is in secure storage, so that editing the settings file cannot clear it. */
  isLockEnabled(): Promise<boolean>;
  enableLock(): Promise<void>;
}
