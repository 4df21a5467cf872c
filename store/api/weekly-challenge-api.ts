import type { WeeklyChallenge } from '@/domain/weekly-challenge';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { getWeeklyChallenge } from '@/workflows/weekly-challenge';

interface WeekKey {
  /** Only part of the cache key, so that a new week refetches. */
  weekStartDate: string;
}

export const weeklyChallengeApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getWeeklyChallenge: build.query<WeeklyChallenge, WeekKey>({
      queryFn: createQueryFn<WeeklyChallenge, WeekKey>(getWeeklyChallenge),
      providesTags: ['Database'],
    }),
  }),
});

export const { useGetWeeklyChallengeQuery } = weeklyChallengeApi;
