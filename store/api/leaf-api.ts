import { listBranches } from '@/database/branch-repository';
import type { Branch } from '@/domain/branches/branch';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Money } from '@/domain/money';
import type { WeeklyChallenge } from '@/domain/weekly-challenge';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { isDeviceBackupPromptDue } from '@/workflows/backup/device-backup';
import { getLeafView, listActiveSummaries, type LeafView } from '@/workflows/leaves/leaf-queries';
import { getSavedTotals } from '@/workflows/product-resolution';
import {
  getTripGroupView,
  listActiveTripGroups,
  type TripGroupView,
} from '@/workflows/trips/trip-groups';
import {
  previewUpdate,
  type UpdatePreview,
  type UpdateQuery,
} from '@/workflows/updates/preview-update';
import { listSimilarLeafViews, type SimilarLeafView } from '@/workflows/updates/similar-leaves';
import { getWeeklyChallenge, startWeeklyChallenge } from '@/workflows/weekly-challenge';

interface LeafViewKey {
  leafId: string;
  /** Only part of the cache key: relocking switches entries, which evicts the unlocked one. */
  isUnlocked: boolean;
}

interface WeekKey {
  /** Only part of the cache key, so that a new week refetches. */
  weekStartDate: string;
}

export const leafApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listActiveLeaves: build.query<LeafSummary[], void>({
      queryFn: createQueryFn(listActiveSummaries),
      // It compares by index, so one inserted leaf would replace every later summary with a copy.
      structuralSharing: false,
      providesTags: ['Database'],
    }),
    getLeafView: build.query<LeafView, LeafViewKey>({
      queryFn: createQueryFn((context, { leafId }: LeafViewKey) => getLeafView(context, leafId)),
      providesTags: ['Database'],
    }),
    listBranches: build.query<Branch[], void>({
      queryFn: createQueryFn(({ database }) => listBranches(database)),
      providesTags: ['Database'],
    }),
    getSavedTotals: build.query<Money[], void>({
      queryFn: createQueryFn(getSavedTotals),
      providesTags: ['Database'],
    }),
    isDeviceBackupPromptDue: build.query<boolean, void>({
      queryFn: createQueryFn(isDeviceBackupPromptDue),
      providesTags: ['Database'],
    }),
    getWeeklyChallenge: build.query<WeeklyChallenge | null, WeekKey>({
      queryFn: createQueryFn<WeeklyChallenge | null, WeekKey>(getWeeklyChallenge),
      providesTags: ['Database'],
    }),
    // A query, because it is idempotent and must refetch the progress after each write.
    startWeeklyChallenge: build.query<WeeklyChallenge, WeekKey>({
      queryFn: createQueryFn<WeeklyChallenge, WeekKey>(startWeeklyChallenge),
      providesTags: ['Database'],
    }),
    getTripGroup: build.query<TripGroupView, string>({
      queryFn: createQueryFn(getTripGroupView),
      providesTags: ['Database'],
    }),
    listActiveTripGroups: build.query<TripGroupView[], void>({
      queryFn: createQueryFn(listActiveTripGroups),
      providesTags: ['Database'],
    }),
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

export const {
  useListActiveLeavesQuery,
  useGetLeafViewQuery,
  useListBranchesQuery,
  useGetSavedTotalsQuery,
  useIsDeviceBackupPromptDueQuery,
  useGetWeeklyChallengeQuery,
  useStartWeeklyChallengeQuery,
  useGetTripGroupQuery,
  useListActiveTripGroupsQuery,
  usePreviewUpdateQuery,
  useListSimilarLeafViewsQuery,
} = leafApi;
