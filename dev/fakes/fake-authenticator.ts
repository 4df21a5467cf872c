import type { AuthenticationResult, Authenticator } from '@/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  authenticationResult: AuthenticationResult;
  hasLockFlag: boolean;
  promptMessages: string[];
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    authenticationResult: 'success',
    hasLockFlag: false,
    promptMessages: [],
    async authenticateUser(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return authenticator.authenticationResult;
    },
    isLockEnabled: async () => authenticator.hasLockFlag,
    async enableLock() {
      authenticator.hasLockFlag = true;
    },
  };
  return authenticator;
}
