import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { SerializedAppError } from '@/domain/app-error';
import { createQueryFn } from '@/store/api/create-query-fn';
import { initializeStorage } from '@/workflows/initialize-storage';

/** Caches database reads. Every write invalidates the one tag, so no screen can go stale. */
export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ['Database'],
  // A local read is fast, and an unused entry could hold an unlocked leaf.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    /** A query, so that the app and a background task share one run and a failure can be retried. */
    initializeStorage: build.query<null, void>({
      queryFn: createQueryFn(async (context) => {
        await initializeStorage(context);
        return null;
      }),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useInitializeStorageQuery } = databaseApi;
