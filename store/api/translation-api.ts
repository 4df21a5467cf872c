import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';
import { translateLeaf } from '@/workflows/leaf-actions/translate-leaf';

const translationApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    translateLeaf: build.query<string, string>({
      queryFn: createQueryFn(translateLeaf),
      // The result can be the text of a sensitive leaf.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useTranslateLeafQuery } = translationApi;
