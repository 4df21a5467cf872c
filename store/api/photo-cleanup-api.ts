import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';
import { findDeletableOriginals, type OriginalBatch } from '@/workflows/cleanup/photo-cleanup';

const photoCleanupApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    findDeletableOriginals: build.query<OriginalBatch, string | null>({
      queryFn: createQueryFn(findDeletableOriginals),
      providesTags: ['Device'],
    }),
  }),
});

export const { useFindDeletableOriginalsQuery } = photoCleanupApi;
