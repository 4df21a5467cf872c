import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { getLeafView, listActiveSummaries, type LeafView } from '@/workflows/leaves/leaf-queries';

interface LeafViewKey {
  leafId: string;
  /** Only part of the cache key: relocking switches entries, which evicts the unlocked one. */
  isUnlocked: boolean;
}

export const leafApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listActiveLeaves: build.query<LeafSummary[], void>({
      queryFn: createQueryFn(listActiveSummaries),
      // It compares by index, so one inserted leaf would replace every later summary with a copy.
      structuralSharing: false,
      providesTags: ['Database'],
    }),
    getLeafView: build.query<LeafView, LeafViewKey>({
      queryFn: createQueryFn((context, { leafId }: LeafViewKey) => getLeafView(context, leafId)),
      providesTags: ['Database'],
    }),
  }),
});

export const { useListActiveLeavesQuery, useGetLeafViewQuery } = leafApi;
