import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { SerializedAppError } from '@/domain/app-error';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { BillingProduct } from '@/services/billing';
import { createQueryFn } from '@/store/api/create-query-fn';
import { listProducts } from '@/workflows/billing';
import { findDeletableOriginals, type OriginalBatch } from '@/workflows/cleanup/photo-cleanup';
import { translateLeaf } from '@/workflows/leaf-actions/translate-leaf';
import { readPosition } from '@/workflows/reminders/position';

/**
 * Caches permissions, the position and store products, and is invalidated on foreground. It is
 * apart from `databaseApi` because a slow query delays every invalidation of its API.
 */
export const deviceApi = createApi({
  reducerPath: 'deviceApi',
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ['Device'],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    /** Fails when the directory of `bookmark` cannot be read. */
    checkDirectoryAccess: build.query<null, string>({
      queryFn: createQueryFn(async ({ services }, bookmark: string) => {
        await services.system.directoryWatcher?.listFiles(bookmark);
        return null;
      }),
      providesTags: ['Device'],
    }),
    getPosition: build.query<Coordinates | null, void>({
      queryFn: createQueryFn(readPosition),
      providesTags: ['Device'],
    }),
    findDeletableOriginals: build.query<OriginalBatch, string | null>({
      queryFn: createQueryFn(findDeletableOriginals),
      providesTags: ['Device'],
    }),
    canScheduleExactAlarms: build.query<boolean, void>({
      queryFn: createQueryFn(({ services }) => services.notifier.canScheduleExactAlarms()),
      providesTags: ['Device'],
    }),
    translateLeaf: build.query<string, string>({
      queryFn: createQueryFn(translateLeaf),
      // The result can be the text of a sensitive leaf.
      keepUnusedDataFor: 0,
    }),
    // No tag: closing the store's payment sheet is a foreground, which must not reload the prices.
    listProducts: build.query<BillingProduct[], void>({ queryFn: createQueryFn(listProducts) }),
  }),
});

export const {
  useCheckDirectoryAccessQuery,
  useGetPositionQuery,
  useFindDeletableOriginalsQuery,
  useCanScheduleExactAlarmsQuery,
  useTranslateLeafQuery,
  useListProductsQuery,
} = deviceApi;
