import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';
import { readPosition } from '@/workflows/reminders/position';

const locationApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPosition: build.query<Coordinates | null, void>({
      queryFn: createQueryFn(readPosition),
      providesTags: ['Device'],
    }),
  }),
});

export const { useGetPositionQuery } = locationApi;
