import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { previewUpdate, type SavedLeaf, type UpdateQuery } from '@/workflows/import/save-import';

const importApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    previewUpdate: build.query<SavedLeaf | null, UpdateQuery>({
      queryFn: createQueryFn(previewUpdate),
      providesTags: ['Database'],
    }),
  }),
});

export const { usePreviewUpdateQuery } = importApi;
