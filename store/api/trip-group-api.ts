import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  getTripGroupView,
  listActiveTripGroups,
  type TripGroupView,
} from '@/workflows/trips/trip-groups';

const tripGroupApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getTripGroup: build.query<TripGroupView, string>({
      queryFn: createQueryFn(getTripGroupView),
      providesTags: ['Database'],
    }),
    listActiveTripGroups: build.query<TripGroupView[], void>({
      queryFn: createQueryFn(listActiveTripGroups),
      providesTags: ['Database'],
    }),
  }),
});

export const { useGetTripGroupQuery, useListActiveTripGroupsQuery } = tripGroupApi;
