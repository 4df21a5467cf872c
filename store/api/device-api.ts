import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { SerializedAppError } from '@/domain/app-error';

/**
 * Caches permissions, the position and store products, and is invalidated on foreground. It is
 * apart from `databaseApi` because a slow query delays every invalidation of its API.
 */
export const deviceApi = createApi({
  reducerPath: 'deviceApi',
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: ['Device'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
