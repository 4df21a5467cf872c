import type { StoreReview } from '@/services/store-review';

export interface FakeStoreReview extends StoreReview {
  requestCount: number;
}

export function createFakeStoreReview(): FakeStoreReview {
  const storeReview: FakeStoreReview = {
    requestCount: 0,
    async requestReview() {
      storeReview.requestCount += 1;
    },
  };
  return storeReview;
}
