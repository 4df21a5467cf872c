import type { ArchiveCursor, ArchivePage } from '@/database/archive-repository';
import type { LeafSummary } from '@/domain/leaf-summary';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  getArchivedCount,
  getArchivePage,
  listFreeArchivedSummaries,
} from '@/workflows/archive/archive-queries';

const archiveApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listArchivePages: build.infiniteQuery<ArchivePage<LeafSummary>, void, ArchiveCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn((context, { pageParam }: { pageParam: ArchiveCursor | null }) =>
        getArchivePage(context, pageParam),
      ),
      providesTags: ['Database'],
    }),
    getArchivedCount: build.query<number, void>({
      queryFn: createQueryFn(getArchivedCount),
      providesTags: ['Database'],
    }),
    listFreeArchivedLeaves: build.query<LeafSummary[], void>({
      queryFn: createQueryFn(listFreeArchivedSummaries),
      providesTags: ['Database'],
    }),
  }),
});

export const {
  useListArchivePagesInfiniteQuery,
  useGetArchivedCountQuery,
  useListFreeArchivedLeavesQuery,
} = archiveApi;
