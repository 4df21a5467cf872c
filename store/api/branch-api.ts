import { listBranches } from '@/database/branch-repository';
import type { Branch } from '@/domain/branches/branch';
import type { Money } from '@/domain/money';
import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import { getSavedTotals } from '@/workflows/products/saved-totals';

export const branchApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listBranches: build.query<Branch[], void>({
      queryFn: createQueryFn(({ database }) => listBranches(database)),
      providesTags: ['Database'],
    }),
    getSavedTotals: build.query<Money[], void>({
      queryFn: createQueryFn(getSavedTotals),
      providesTags: ['Database'],
    }),
  }),
});

export const { useListBranchesQuery, useGetSavedTotalsQuery } = branchApi;
