import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  previewUpdate,
  type UpdatePreview,
  type UpdateQuery,
} from '@/workflows/updates/preview-update';
import { listSimilarLeafViews, type SimilarLeafView } from '@/workflows/updates/similar-leaves';

const updateApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    previewUpdate: build.query<UpdatePreview, UpdateQuery>({
      queryFn: createQueryFn(previewUpdate),
      serializeQueryArgs: ({ queryArgs }) => [queryArgs.screenshot.id, queryArgs.draft],
      providesTags: ['Database'],
    }),
    listSimilarLeafViews: build.query<SimilarLeafView[], string>({
      queryFn: createQueryFn(listSimilarLeafViews),
      providesTags: ['Database'],
    }),
  }),
});

export const { usePreviewUpdateQuery, useListSimilarLeafViewsQuery } = updateApi;
