import { isAvailableAsync, requestReview } from 'expo-store-review';

export interface StoreReview {
  /** The system decides whether to show its prompt. */
  requestReview(): Promise<void>;
}

export function createDeviceStoreReview(): StoreReview {
  return {
    async requestReview() {
      if (await isAvailableAsync()) await requestReview();
    },
  };
}
