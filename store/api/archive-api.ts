import type { ArchiveCursor, ArchivePage, LeafReference } from '@/database/archive-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  getArchivedCount,
  getArchiveNotice,
  getArchivePage,
  listArchivedReferences,
  listFreeArchivedSummaries,
  type ArchiveNotice,
} from '@/workflows/leaves/archive-queries';
import { searchLeaves, type SearchCursor, type SearchPage } from '@/workflows/search-leaves';

export const archiveApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listArchivePages: build.infiniteQuery<ArchivePage<LeafSummary>, void, ArchiveCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn((context, { pageParam }: { pageParam: ArchiveCursor | null }) =>
        getArchivePage(context, pageParam),
      ),
      providesTags: ['Database'],
    }),
    searchLeaves: build.infiniteQuery<SearchPage, string, SearchCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(
        (context, request: { queryArg: string; pageParam: SearchCursor | null }) =>
          searchLeaves(context, request.queryArg, request.pageParam),
      ),
      providesTags: ['Database'],
    }),
    getArchiveNotice: build.query<ArchiveNotice | null, number>({
      queryFn: createQueryFn(getArchiveNotice),
      providesTags: ['Database'],
    }),
    getArchivedCount: build.query<number, void>({
      queryFn: createQueryFn(getArchivedCount),
      providesTags: ['Database'],
    }),
    listArchivedReferences: build.query<LeafReference[], void>({
      queryFn: createQueryFn(listArchivedReferences),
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
  useSearchLeavesInfiniteQuery,
  useGetArchiveNoticeQuery,
  useGetArchivedCountQuery,
  useListArchivedReferencesQuery,
  useListFreeArchivedLeavesQuery,
} = archiveApi;
