import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  previewUpdate,
  type UpdatePreview,
  type UpdateQuery,
} from '@/workflows/updates/preview-update';
import { listUpdateQuestions, type UpdateQuestion } from '@/workflows/updates/update-questions';

const updateApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    previewUpdate: build.query<UpdatePreview, UpdateQuery>({
      queryFn: createQueryFn(previewUpdate),
      serializeQueryArgs: ({ queryArgs }) => [queryArgs.screenshot.id, queryArgs.draft],
      providesTags: ['Database'],
    }),
    listUpdateQuestions: build.query<UpdateQuestion[], string>({
      queryFn: createQueryFn(listUpdateQuestions),
      providesTags: ['Database'],
    }),
  }),
});

export const { usePreviewUpdateQuery, useListUpdateQuestionsQuery } = updateApi;
