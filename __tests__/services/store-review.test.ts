import { isAvailableAsync, requestReview } from 'expo-store-review';

import { createDeviceStoreReview } from '@/services/store-review';

jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 1],
  [false, 0],
])('with availability %s, makes %i requests', async (isAvailable, expectedCount) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);
  await createDeviceStoreReview().requestReview();
  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
