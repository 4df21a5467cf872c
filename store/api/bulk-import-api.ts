import {
  selectBulkProgress,
  selectBulkResults,
  type BulkProgress,
  type BulkResults,
} from '@/database/bulk-import-repository';
import { countSensitiveLeaves } from '@/database/photo-original-repository';
import type { PhotoAsset } from '@/services/screenshot-query';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { canPreviewAsset } from '@/workflows/import/asset-preview';
import { filterNewScreenshots, listLibraryScreenshots } from '@/workflows/import/new-screenshots';

interface LibrarySnapshot {
  /** Replaces `assets` in a cache key. */
  id: string;
  assets: PhotoAsset[];
}

interface PreviewRequest extends PhotoAsset {
  /** Only part of the cache key, so that a new sensitive leaf repeats the check. */
  sensitiveLeafCount: number;
}

// The library is listed apart from the database, so that a write does not list it again.
const libraryApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    getLibrarySnapshot: build.query<LibrarySnapshot, void>({
      queryFn: createQueryFn(async (context) => ({
        id: context.services.createUuid(),
        assets: await listLibraryScreenshots(context),
      })),
      structuralSharing: false,
      providesTags: ['Device'],
    }),
    canPreviewAsset: build.query<boolean, PreviewRequest>({
      queryFn: createQueryFn(canPreviewAsset),
    }),
  }),
});

const bulkImportApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listNewScreenshots: build.query<PhotoAsset[], LibrarySnapshot>({
      queryFn: createQueryFn((context, { assets }: LibrarySnapshot) =>
        filterNewScreenshots(context, assets),
      ),
      serializeQueryArgs: ({ queryArgs }) => ({ id: queryArgs.id }),
      structuralSharing: false,
      providesTags: ['Database'],
    }),
    countSensitiveLeaves: build.query<number, void>({
      queryFn: createQueryFn(({ database }) => countSensitiveLeaves(database)),
      providesTags: ['Database'],
    }),
    getBulkProgress: build.query<BulkProgress, void>({
      queryFn: createQueryFn(({ database }) => selectBulkProgress(database)),
      providesTags: ['Database'],
    }),
    getBulkResults: build.query<BulkResults, void>({
      queryFn: createQueryFn(({ database }) => selectBulkResults(database)),
      providesTags: ['Database'],
    }),
  }),
});

export const { useGetLibrarySnapshotQuery, useCanPreviewAssetQuery } = libraryApi;
export const {
  useListNewScreenshotsQuery,
  useCountSensitiveLeavesQuery,
  useGetBulkProgressQuery,
  useGetBulkResultsQuery,
} = bulkImportApi;
