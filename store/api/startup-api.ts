import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { initializeStorage } from '@/workflows/initialize-storage';

/** A query, so that the app and a background task share one run and a failure can be retried. */
export const startupApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    initializeStorage: build.query<null, void>({
      queryFn: createQueryFn(async (context) => {
        await initializeStorage(context);
        return null;
      }),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useInitializeStorageQuery } = startupApi;
