import { authenticateAsync } from 'expo-local-authentication';

import { createDeviceAuthenticator } from '@/services/authenticator';

const mockItems = new Map<string, string>();
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockItems.set(key, value),
}));

const authenticator = createDeviceAuthenticator();

beforeEach(() => mockItems.clear());

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
  [{ success: false, error: 'not_available' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('maps the result %j to "%s"', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);
  expect(await authenticator.authenticateUser('Unlock')).toBe(expected);
});

it('has no lock on a new installation', async () => {
  expect(await authenticator.isLockEnabled()).toBe(false);
});

it('keeps the lock flag for a later process', async () => {
  await authenticator.enableLock();
  expect(await createDeviceAuthenticator().isLockEnabled()).toBe(true);
});
