import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { SerializedAppError } from '@/domain/app-error';

/** Caches database reads. Every write invalidates the one tag, so no screen can go stale. */
export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ['Database'],
  // A local read is fast, and an unused entry could hold an unlocked leaf.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
